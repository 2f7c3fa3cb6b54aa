import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { projectAdded, projectDeleted, projectLoaded, resultReplaced } from '../recordActions';
import type { RootState } from '../types';

type ProjectLoad = { status: 'loaded'; isResultDamaged: boolean } | { status: 'failed' };

export const projectLoadsSlice = createSlice({
  name: 'projectLoads',
  initialState: (): Partial<Record<string, ProjectLoad>> => ({}),
  reducers: {
    projectLoadStarted(state, { payload: projectId }: PayloadAction<string>) {
      delete state[projectId];
    },
    projectLoadFailed(state, { payload: projectId }: PayloadAction<string>) {
      state[projectId] = { status: 'failed' };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(projectLoaded, (state, { payload: { projectId, content } }) => {
        state[projectId] = { status: 'loaded', isResultDamaged: content.isResultDamaged };
      })
      .addCase(projectAdded, (state, { payload }) => {
        state[payload.project.id] = { status: 'loaded', isResultDamaged: false };
      })
      .addCase(resultReplaced, (state, { payload }) => {
        state[payload.projectId] = { status: 'loaded', isResultDamaged: false };
      })
      .addCase(projectDeleted, (state, { payload }) => {
        delete state[payload.projectId];
      }),
});

export const { projectLoadFailed, projectLoadStarted } = projectLoadsSlice.actions;

export function selectProjectLoadStatus(
  state: RootState,
  projectId: string,
): 'loading' | 'loaded' | 'failed' {
  return state.projectLoads[projectId]?.status ?? 'loading';
}

export function selectIsProjectLoaded(state: RootState, projectId: string): boolean {
  return selectProjectLoadStatus(state, projectId) === 'loaded';
}

export function selectLoadedProjectIds(state: RootState): string[] {
  return Object.keys(state.projectLoads).filter(id => selectIsProjectLoaded(state, id));
}

/** True when the stored result could not be read, until the project has a new one. */
export function selectIsResultDamaged(state: RootState, projectId: string): boolean {
  const load = state.projectLoads[projectId];
  return load?.status === 'loaded' && load.isResultDamaged;
}
