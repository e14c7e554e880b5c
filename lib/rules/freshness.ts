import { MINUTE, SECOND } from '@/constants/durations';
import { asFailure } from './failure';

export type ReadFailure = 'unreachable' | 'server' | 'outdated' | 'app';
export type Problem = ReadFailure | 'offline' | 'slow';

export type Freshness = {
  /** The server's time at the last success; null when there has been none. */
  checkedAt: number | null;
  problem: Problem | null;
};

const REFRESH_EVERY = 20 * SECOND;
// With its jitter, still under a minute.
const LONGEST_BACKOFF = 54 * SECOND;
const RECENT = 2 * MINUTE;

export function readFailureOf(error: unknown): ReadFailure {
  const failure = asFailure(error);
  if (failure.kind === 'app') return 'app';
  if (failure.reason === 'outdated') return 'outdated';
  return failure.hasResponse ? 'server' : 'unreachable';
}

/** Whether "there is nothing" may be said in the present tense. */
export const isRecent = ({ checkedAt, problem }: Freshness, now: number): boolean =>
  checkedAt !== null && problem === null && Math.abs(now - checkedAt) <= RECENT;

/** Jitter keeps a town that opened the app together from asking together. `chance` is 0 to 1. */
const jittered = (delay: number, chance: number): number => delay * (0.9 + 0.2 * chance);

export const refreshDelay = (failuresInARow: number, chance: number): number =>
  jittered(Math.min(REFRESH_EVERY * 2 ** failuresInARow, LONGEST_BACKOFF), chance);
