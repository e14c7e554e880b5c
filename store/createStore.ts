import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { ReplyOrder } from './reads/ReplyOrder';
import { createRootReducer } from './rootReducer';
import type { AppStore, Services } from './types';

export function createStore(): AppStore {
  const failedWrites = new Set<string>();

  const services: Services = {
    flights: new Map(),
    replyOrder: new ReplyOrder(),
    until: async (condition) => {
      // redux-persist asks from inside a reducer, where the store may not be touched.
      await Promise.resolve();
      if (condition(store.getState())) return;
      await new Promise<void>((resolve) => {
        const stop = store.subscribe(() => {
          if (!condition(store.getState())) return;
          stop();
          resolve();
        });
      });
    },
    saveNow: () => persistor.flush().then(() => failedWrites),
  };

  const store = configureStore({
    reducer: createRootReducer({
      failedWrites,
      afterFirstScreen: () => services.until((state) => state.activity.isFirstScreenUp),
    }),
    // The development checks walk the whole state on every action, which long lists make slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
    devTools: __DEV__,
  });
  const persistor = persistStore(store);

  return { ...store, saveNow: services.saveNow };
}
