import { createSlice } from '@reduxjs/toolkit';
import type { RootState } from '../types';

export const autosaveSlice = createSlice({
  name: 'autosave',
  initialState: { hasFailed: false },
  reducers: {
    saveSucceeded(state) {
      state.hasFailed = false;
    },
    saveFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const { saveFailed, saveSucceeded } = autosaveSlice.actions;

/** True from a failed write until a retry succeeds. */
export function selectHasSaveFailed(state: RootState): boolean {
  return state.autosave.hasFailed;
}
