import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Database } from '../services/database/database';
import type { Services } from '../services/types';
import type { createStore } from './createStore';
import type { rootReducer } from './rootReducer';

/** The extra argument of thunks and listeners. */
export interface StoreServices extends Services {
  database: Database;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Return = void> = ThunkAction<Return, RootState, StoreServices, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
