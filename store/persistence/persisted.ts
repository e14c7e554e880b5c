import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import * as v from 'valibot';
import { SECOND } from '@/constants/durations';
import { storage, storageKey } from '@/lib/device/storage';

/** What a slice keeps on the phone. */
export type SavedFormat<State> = {
  version: number;
  /** A cache can be fetched again, and is dropped when in doubt. A record is the person's own, and never is. */
  kind: 'cache' | 'record';
  schema: v.GenericSchema<unknown, Partial<State>>;
  pick?: (state: State) => unknown;
};

/** By slice: reads of caches that began before there was a store. */
export type ReadAhead = Map<string, Promise<string | null>>;

export type Disk = { readAhead: ReadAhead; failedWrites: Set<string> };

// After a failed read redux-persist would write empty state over the record, so the read must not fail.
async function readPatiently(key: string, pause = SECOND / 4): Promise<string | null> {
  try {
    return await storage.read(key);
  } catch {
    await new Promise((resolve) => setTimeout(resolve, pause));
    return readPatiently(key, Math.min(pause * 2, 30 * SECOND));
  }
}

export function persisted<State>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  { version, kind, schema, pick = (state) => state }: SavedFormat<State>,
  { readAhead, failedWrites }: Disk,
  awaitTurn?: () => Promise<void>,
): Reducer<State> {
  let storedText: string | null = null;
  let writing = Promise.resolve();

  async function getItem(key: string): Promise<Partial<State> | undefined> {
    storedText = await (kind === 'record' ? readPatiently(key) : (readAhead.get(name) ?? storage.read(key)));
    readAhead.delete(name);
    if (storedText === null) return undefined;
    await awaitTurn?.();
    const envelope = v.pipe(v.string(), v.parseJson(), v.object({ version: v.literal(version), data: schema }));
    const result = v.safeParse(envelope, storedText);
    if (result.success) return result.output.data;
    if (kind === 'record') await storage.write(`${key}:unreadable`, storedText);
    return undefined;
  }

  async function setItem(key: string, state: State): Promise<void> {
    const text = JSON.stringify({ version, data: pick({ ...state, _persist: undefined }) });
    if (text !== storedText) writing = storage.write(key, text);
    storedText = text;
    try {
      await writing;
      failedWrites.delete(name);
    } catch {
      storedText = null;
      failedWrites.add(name);
    }
  }

  const config: PersistConfig<State> & { deserialize: false } = {
    key: storageKey(name),
    keyPrefix: '',
    storage: { getItem, setItem, removeItem: storage.remove },
    serialize: false,
    deserialize: false,
    throttle: 20,
    // Its default gives up on a slow read, and then overwrites what it did not read.
    timeout: 0,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

export const isRestored = (slice: object | undefined): boolean =>
  (slice as { _persist?: { rehydrated: boolean } } | undefined)?._persist?.rehydrated === true;
