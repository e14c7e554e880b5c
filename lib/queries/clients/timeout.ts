import { SECOND } from '@/constants/durations';
import { Failure } from '@/lib/rules/failure';

/** Races as well as aborts, since not every SDK call heeds a signal. */
export function withTimeout<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  limit = 10 * SECOND,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Failure('unreachable'));
      controller.abort();
    }, limit);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
