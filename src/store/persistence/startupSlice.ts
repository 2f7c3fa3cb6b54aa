import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

type Startup =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; cause: 'newer-version' | 'unreadable'; detail: string };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: (): Startup => ({ status: 'loading' }),
  reducers: {
    startupChanged: (_state, action: PayloadAction<Startup>) => action.payload,
  },
});

export const { startupChanged } = startupSlice.actions;

export function selectStartup(state: RootState): Startup {
  return state.startup;
}

export function selectIsReady(state: RootState): boolean {
  return state.startup.status === 'ready';
}
