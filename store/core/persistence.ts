import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import { SECOND } from '@/constants/durations';
import { logError } from '@/lib/device/log';
import { storage, storageKey } from '@/lib/device/storage';
import { deserialize, serialize, type StoredFormat } from './storedFormat';

// After a failed read redux-persist would write empty state over the record, so the read must not fail.
async function readWithRetry(key: string, delay = SECOND / 4): Promise<string | null> {
  try {
    return await storage.read(key);
  } catch (error) {
    logError(`read ${key}`, error);
    await new Promise((resolve) => setTimeout(resolve, delay));
    return readWithRetry(key, Math.min(delay * 2, 30 * SECOND));
  }
}

/** `failedWrites` holds the slice's name for as long as its last write has failed. */
export function persisted<State>(
  name: string,
  reducer: Reducer<State>,
  format: StoredFormat<State>,
  failedWrites: Set<string>,
): Reducer<State> {
  const isRecord = format.kind === 'record';
  let storedText: string | null = null;
  let writing = Promise.resolve();

  async function getItem(key: string): Promise<Partial<State> | undefined> {
    try {
      storedText = await (isRecord ? readWithRetry(key) : storage.read(key));
      return storedText === null ? undefined : deserialize(format, storedText);
    } catch (error) {
      logError(`restore ${key}`, error);
      if (isRecord && storedText !== null) await storage.write(`${key}:unreadable`, storedText);
      return undefined;
    }
  }

  async function setItem(key: string, state: State): Promise<void> {
    const text = serialize(format, { ...state, _persist: undefined });
    if (text !== storedText) writing = storage.write(key, text);
    storedText = text;
    try {
      await writing;
      failedWrites.delete(name);
    } catch (error) {
      logError(`write ${key}`, error);
      storedText = null;
      failedWrites.add(name);
    }
  }

  const config: PersistConfig<State> & { deserialize: false } = {
    key: storageKey(format.key ?? name),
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

export const isRestored = (slice: unknown): boolean =>
  (slice as { _persist?: { rehydrated: boolean } } | null)?._persist?.rehydrated === true;
