import { isInForeground } from '@/lib/device/foreground';
import { storage, storageKey } from '@/lib/device/storage';
import type { Answer } from '@/lib/queries/clients/reply';
import { askForDashboard } from '@/lib/queries/dashboardRequest';
import { topics } from '@/lib/rules/topics';
import type { ReadAhead } from './persistence/persisted';

const SAVED_LAUNCH_SLICES = [...topics, 'clock', 'seen'];

export type HeadStart = {
  readAhead: ReadAhead;
  /** The server's answer to a new install. Any other launch has something to draw first, and a hash to send. */
  answer: Promise<Answer | undefined>;
  /** Resolves when other code can run without holding it up. */
  taken: Promise<unknown>;
};

/** Sets the disk and the network going before the store's code is loaded, so that their waits overlap with it. */
export function takeHeadStart(): HeadStart {
  const readAhead = new Map(SAVED_LAUNCH_SLICES.map((name) => [name, storage.read(storageKey(name))]));
  const shouldAsk = Promise.all(readAhead.values()).then(
    (texts) => texts.every((text) => text === null) && isInForeground(),
    () => false,
  );
  return {
    readAhead,
    answer: shouldAsk.then((asks) => (asks ? askForDashboard(null) : undefined)),
    // The SDK sends after several promises of its own, all of which come before a timer.
    taken: shouldAsk.then((asks) => asks && new Promise<unknown>((resolve) => setTimeout(resolve))),
  };
}
