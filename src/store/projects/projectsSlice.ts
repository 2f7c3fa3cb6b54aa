import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ById } from '../../services/database/types';
import type { Project } from '../../types';
import {
  catalogLoaded,
  partsChanged,
  projectAdded,
  projectDeleted,
  resultReplaced,
  resultUpdated,
  stockChanged,
} from '../recordActions';
import { skipDeepFreeze } from '../skipDeepFreeze';
import type { RootState } from '../types';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: (): ById<Project> => ({}),
  reducers: {
    projectUpdated(state, { payload: project }: PayloadAction<Project>) {
      state[project.id] = project;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(catalogLoaded, (state, { payload }) => {
        for (const project of Object.values(payload.projects)) {
          state[project.id] = skipDeepFreeze(project);
        }
      })
      .addCase(projectAdded, (state, { payload: { project } }) => {
        state[project.id] = project;
      })
      .addCase(projectDeleted, (state, { payload }) => {
        delete state[payload.projectId];
      })
      .addCase(partsChanged, (state, { payload: { projectId, parts } }) => {
        const project = state[projectId];
        project.nextPartNumber = parts.reduce(
          (nextNumber, part) => Math.max(nextNumber, part.partNumber + 1),
          project.nextPartNumber,
        );
      })
      .addMatcher(
        isAnyOf(partsChanged, stockChanged, resultReplaced, resultUpdated),
        (state, { payload }) => {
          state[payload.projectId].updatedAt = payload.editedAt;
        },
      ),
});

export const { projectUpdated } = projectsSlice.actions;

/** Undefined once the project is deleted. */
export function selectProject(state: RootState, projectId: string): Project | undefined {
  return state.projects[projectId];
}
