import { configureStore, type Reducer, type ReducersMapObject, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { selectUserId } from './account/slice';
import { persisted } from './core/persistence';
import { ReplyOrder } from './core/reads/ReplyOrder';
import type { StoredFormat } from './core/storedFormat';
import { selectAreCachesRestored, selectIsAllRestored, slices } from './slices';
import type { AppStore, RootState, ThunkExtra } from './types';

function createReducers(failedWrites: Set<string>, getStore: () => Store): ReducersMapObject<RootState> {
  const entries = Object.entries(slices) as [string, { reducer: Reducer; format?: StoredFormat<unknown> }][];
  return Object.fromEntries(
    entries.map(([name, { reducer, format }]) => [
      name,
      format ? persisted(name, reducer, format, failedWrites, getStore) : reducer,
    ]),
  ) as ReducersMapObject<RootState>;
}

export function createStore(): AppStore {
  const failedWrites = new Set<string>();
  const extra: ThunkExtra = {
    inFlight: new Map(),
    replyOrder: new ReplyOrder(),
    currentUserId: () => selectUserId(store.getState()),
    saveNow: () => persistor.flush().then(() => failedWrites),
    cachesRestored: () => extra.until(selectAreCachesRestored),
    allRestored: () => extra.until(selectIsAllRestored),
    until: (condition) =>
      new Promise((resolve) => {
        const unsubscribe = store.subscribe(check);
        function check(): void {
          if (!condition(store.getState())) return;
          unsubscribe();
          resolve();
        }
        check();
      }),
  };

  const store = configureStore({
    reducer: createReducers(failedWrites, (): Store => store),
    // The development checks walk the whole state on every action, which long lists make slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false }),
    devTools: __DEV__,
  });
  const persistor = persistStore(store);

  return { ...store, saveNow: extra.saveNow, allRestored: extra.allRestored };
}
