import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_CONTENT } from '../../services/database/emptyRecords';
import type { ById } from '../../services/database/types';
import type { Part } from '../../types';
import { partsChanged, projectAdded, projectDeleted, projectLoaded } from '../recordActions';
import { skipDeepFreeze } from '../skipDeepFreeze';
import type { RootState } from '../types';

export const partsSlice = createSlice({
  name: 'parts',
  initialState: (): ById<Part[]> => ({}),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(projectLoaded, (state, { payload }) => {
        state[payload.projectId] = skipDeepFreeze(payload.content.parts);
      })
      .addCase(projectAdded, (state, { payload }) => {
        state[payload.project.id] = skipDeepFreeze(payload.content.parts);
      })
      .addCase(partsChanged, (state, { payload }) => {
        state[payload.projectId] = skipDeepFreeze(payload.parts);
      })
      .addCase(projectDeleted, (state, { payload }) => {
        delete state[payload.projectId];
      }),
});

export function selectParts(state: RootState, projectId: string): Part[] {
  return state.parts[projectId] ?? EMPTY_CONTENT.parts;
}

export function selectPart(state: RootState, projectId: string, partId: string): Part | undefined {
  return selectParts(state, projectId).find(part => part.id === partId);
}
