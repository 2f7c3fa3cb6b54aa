import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { ById } from '../../services/database/types';
import type { Result } from '../../types';
import { projectDeleted, projectLoaded, resultReplaced, resultUpdated } from '../recordActions';
import { skipDeepFreeze } from '../skipDeepFreeze';
import type { RootState } from '../types';

export const resultsSlice = createSlice({
  name: 'results',
  initialState: (): ById<Result | null> => ({}),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(projectLoaded, (state, { payload }) => {
        state[payload.projectId] = skipDeepFreeze(payload.content.result);
      })
      .addCase(projectDeleted, (state, { payload }) => {
        delete state[payload.projectId];
      })
      .addMatcher(isAnyOf(resultReplaced, resultUpdated), (state, { payload }) => {
        state[payload.projectId] = skipDeepFreeze(payload.result);
      }),
});

export function selectResult(state: RootState, projectId: string): Result | null {
  return state.results[projectId] ?? null;
}
