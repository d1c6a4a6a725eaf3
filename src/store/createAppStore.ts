import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { AppDatabase } from '../database/AppDatabase';
import { readSystemState } from '../features/system/systemSlice';
import type { Services } from '../services/Services';
import { TaskQueue } from '../utils/TaskQueue';
import { createPersistence } from './createPersistence';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services) {
  const persistence = createPersistence(services.keyValueStorage, (action) =>
    store.dispatch(action),
  );

  const context: ThunkContext = {
    ...services,
    database: new AppDatabase(services.databaseFile),
    writeQueue: new TaskQueue(),
    flushPersistedState: async () => {
      await persistor.flush();
      return persistence.writeLatestText();
    },
  };

  const store: AppStore = configureStore({
    reducer: createRootReducer(persistence.config),
    preloadedState: { system: readSystemState(services) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole state on each action, which distorts key latency in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const persistor = persistStore(store);
  const rehydration = new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });

  return { store, context, rehydration };
}
