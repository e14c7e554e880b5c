import { createAction, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, REHYDRATE, type PersistConfig } from 'redux-persist';
import { SECOND } from '@/constants/durations';
import { logError } from '@/lib/device/log';
import { isStorageShared, onStorageTouched } from '@/lib/device/otherTabs';
import { storage, storageKey } from '@/lib/device/storage';
import { mergeCopies } from '@/lib/rules/mergeCopies';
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

/** `base` is the record as this tab last read or wrote it. */
const changedInOtherTab = createAction<{ name: string; base: unknown; theirs: unknown }>('storage/changedInOtherTab');

/**
 * `failedWrites` holds the slice's name for as long as its last write has failed.
 * In a browser, a record takes in what other tabs store, as they do so and again before each write.
 */
export function persisted<State>(
  name: string,
  reducer: Reducer<State>,
  format: StoredFormat<State>,
  failedWrites: Set<string>,
  getStore: () => Store,
): Reducer<State> {
  const key = storageKey(format.key ?? name);
  const isRecord = format.kind === 'record';
  const isShared = isRecord && isStorageShared;
  const currentState = (): State => getStore().getState()[name];
  const textOf = (state: State): string => serialize(format, { ...state, _persist: undefined });
  /** What storage held when this tab last looked. */
  let storedText: string | null = null;
  /** A state with this text needs no write. */
  let savedText: string | null = null;
  let lastTask = Promise.resolve();

  async function getItem(): Promise<Partial<State> | undefined> {
    try {
      savedText = storedText = await (isRecord ? readWithRetry(key) : storage.read(key));
      return storedText === null ? undefined : deserialize(format, storedText);
    } catch (error) {
      logError(`restore ${key}`, error);
      if (isRecord && storedText !== null) await storage.write(`${key}:unreadable`, storedText);
      storedText = null;
      return undefined;
    }
  }

  async function catchUp(): Promise<void> {
    const text = await storage.read(key);
    if (text === null || text === storedText || !isRestored(currentState())) return;
    try {
      const theirs = deserialize(format, text);
      const base = storedText === null ? reducer(undefined, { type: '' }) : deserialize(format, storedText);
      storedText = text;
      // Or each tab would write back what the other has just written.
      savedText = textOf({ ...currentState(), ...theirs });
      getStore().dispatch(changedInOtherTab({ name, base, theirs }));
    } catch (error) {
      logError(`follow ${key}`, error);
    }
  }

  async function write(state: State): Promise<void> {
    try {
      if (isShared) await catchUp();
      const text = textOf(isShared ? currentState() : state);
      if (text !== savedText) {
        await storage.write(key, text);
        savedText = storedText = text;
      }
      failedWrites.delete(name);
    } catch (error) {
      logError(`write ${key}`, error);
      savedText = null;
      failedWrites.add(name);
    }
  }

  const inTurn = (task: () => Promise<void>): Promise<void> => (lastTask = lastTask.then(task, task));
  if (isShared) onStorageTouched(key, () => void inTurn(catchUp));

  const config: PersistConfig<State> & { deserialize: false } = {
    key,
    keyPrefix: '',
    storage: {
      getItem,
      setItem: (_key: string, state: State) => inTurn(() => write(state)),
      removeItem: storage.remove,
    },
    serialize: false,
    deserialize: false,
    throttle: 20,
    // Its default gives up on a slow read, and then overwrites what it did not read.
    timeout: 0,
  };
  const following: Reducer<State> = (state, action) =>
    changedInOtherTab.match(action) && action.payload.name === name
      ? mergeCopies(action.payload.base, state as State, action.payload.theirs as State)
      : reducer(state, action);
  const persistedReducer = persistReducer(config, following) as unknown as Reducer<State>;
  // At launch there is one such action for each slice, and redux-persist would copy every slice for each of them.
  return (state, action) =>
    state && action.type === REHYDRATE && action.key !== key ? state : persistedReducer(state, action);
}

export const isRestored = (slice: unknown): boolean =>
  (slice as { _persist?: { rehydrated: boolean } } | null)?._persist?.rehydrated === true;
