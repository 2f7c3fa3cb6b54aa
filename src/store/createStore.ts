import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Database } from '../services/database/database';
import { getDefaultSettings } from '../services/settings';
import type { Services } from '../services/types';
import { registerListeners } from './listeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreServices } from './types';

export function createStore(services: Services) {
  const { locale } = services;
  const extra: StoreServices = {
    ...services,
    database: new Database(() => services.openDatabase()),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreServices>({ extra });
  registerListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: { locale, values: getDefaultSettings(locale), isSaved: true } },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state on every action, and a result can hold megabytes.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
