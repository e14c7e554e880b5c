import { SECOND } from '@/constants/durations';
import { Failure } from '@/lib/rules/failure';

const SILENCE = 10 * SECOND;
// Fetch tells nothing of a request on its way out, so a long one is given the time that one bar of signal needs.
const SLOWEST_CHARACTERS_A_SECOND = 3000;

/** Calls `onSilence` once `heard` has not been called for `limit`. */
export function watchSilence(onSilence: () => void, limit = SILENCE): { heard: () => void; stop: () => void } {
  let timer = setTimeout(onSilence, limit);
  const stop = (): void => clearTimeout(timer);
  return {
    stop,
    heard() {
      stop();
      timer = setTimeout(onSilence, limit);
    },
  };
}

/** Races as well as aborts, since not every SDK call heeds a signal. `heard` starts the limit afresh. */
export function withTimeout<Result>(
  work: (signal: AbortSignal, heard: () => void) => Promise<Result>,
  limit: number,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const { heard, stop } = watchSilence(() => {
      reject(new Failure('unreachable'));
      controller.abort();
    }, limit);
    work(controller.signal, heard).then(resolve, reject).finally(stop);
  });
}

async function readText(body: NonNullable<Response['body']>, heard: () => void): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    heard();
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

/** A fetch for text replies that is given up after a silence, and never while the reply is arriving. */
export const fetchUntilSilent =
  (silence = SILENCE): typeof fetch =>
  (input, init) => {
    const length = typeof init?.body === 'string' ? init.body.length : 0;
    return withTimeout(
      async (signal, heard) => {
        const response = await fetch(input, { ...init, signal });
        heard();
        const { status, headers, body } = response;
        return new Response((body && (await readText(body, heard))) || null, { status, headers });
      },
      silence + Math.floor(length / SLOWEST_CHARACTERS_A_SECOND) * SECOND,
    );
  };
