import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_OVERVIEW } from '../../services/database/emptyRecords';
import type { ById, ProjectOverview } from '../../services/database/types';
import { catalogLoaded, projectAdded, projectDeleted } from '../recordActions';
import { skipDeepFreeze } from '../skipDeepFreeze';

export const overviewsSlice = createSlice({
  name: 'overviews',
  initialState: (): ById<ProjectOverview> => ({}),
  reducers: {
    overviewUpdated(
      state,
      { payload }: PayloadAction<{ projectId: string; overview: ProjectOverview }>,
    ) {
      state[payload.projectId] = skipDeepFreeze(payload.overview);
    },
    /** Only a project with a result has an overview that depends on shared records. */
    overviewsInvalidated(state, { payload: projectIds }: PayloadAction<string[]>) {
      for (const projectId of projectIds) {
        if (state[projectId]?.result) {
          state[projectId].needsRefresh = true;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(catalogLoaded, (state, { payload }) => {
        for (const [projectId, overview] of Object.entries(payload.overviews)) {
          state[projectId] = skipDeepFreeze(overview);
        }
      })
      .addCase(projectAdded, (state, { payload }) => {
        state[payload.project.id] = EMPTY_OVERVIEW;
      })
      .addCase(projectDeleted, (state, { payload }) => {
        delete state[payload.projectId];
      }),
});

export const { overviewsInvalidated, overviewUpdated } = overviewsSlice.actions;
