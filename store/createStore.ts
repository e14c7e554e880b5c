import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { launchSlices } from './launchSlices';
import type { Disk, ReadAhead } from './persistence/persisted';
import { ReplyOrder } from './reads/ReplyOrder';
import { selectAlertsHadTheirTurn } from './state';
import type { AppStore, RootState, Services } from './types';

export function createStore(readAhead: ReadAhead): AppStore {
  const disk: Disk = { readAhead, failedWrites: new Set() };
  const slices = launchSlices(disk, () => services.until(selectAlertsHadTheirTurn));

  const services: Services = {
    flights: new Map(),
    replyOrder: new ReplyOrder(),
    saveNow: () => persistor.flush().then(() => disk.failedWrites),
    until: (condition) =>
      new Promise((resolve) => {
        const stop = store.subscribe(check);
        function check(): void {
          if (!condition(store.getState())) return;
          stop();
          resolve();
        }
        check();
      }),
  };

  const store = configureStore({
    reducer: combineReducers(slices) as unknown as Reducer<RootState>,
    // The development checks walk the whole state on every action, which long lists make slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
    devTools: __DEV__,
  });
  const persistor = persistStore(store);

  return {
    ...store,
    saveNow: services.saveNow,
    addSlices(more) {
      store.replaceReducer(combineReducers(Object.assign(slices, { ...more(disk), ...slices })));
      persistor.persist();
    },
  };
}
