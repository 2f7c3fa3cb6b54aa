import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SolverProgress } from '../../services/types';
import type { MaterialJob, ProjectInput } from '../../types';
import type { RootState } from '../types';

export interface RunRequest {
  runId: string;
  input: ProjectInput;
  materialJobs: MaterialJob[];
}

export interface OptimizationRun {
  request: RunRequest;
  /** Set by "Use this plan", until the solver has returned its best plans. */
  isStopRequested: boolean;
  progress: SolverProgress | null;
}

export interface OptimizationFailure {
  cause: 'check-failed' | 'solver-error';
  detail: string;
}

interface OptimizationState {
  runsByProjectId: Record<string, OptimizationRun | undefined>;
  failuresByProjectId: Record<string, OptimizationFailure | undefined>;
}

const initialState: OptimizationState = { runsByProjectId: {}, failuresByProjectId: {} };

export const optimizationSlice = createSlice({
  name: 'optimization',
  initialState,
  reducers: {
    startRun(state, { payload: request }: PayloadAction<RunRequest>) {
      const projectId = request.input.project.id;
      state.runsByProjectId[projectId] = { request, isStopRequested: false, progress: null };
      delete state.failuresByProjectId[projectId];
    },
    setRunProgress(state, action: PayloadAction<{ projectId: string; progress: SolverProgress }>) {
      const run = state.runsByProjectId[action.payload.projectId];
      if (run) {
        run.progress = action.payload.progress;
      }
    },
    /** Ends the search and keeps its best plans. */
    acceptBestPlan(state, { payload: projectId }: PayloadAction<string>) {
      const run = state.runsByProjectId[projectId];
      if (run) {
        run.isStopRequested = true;
      }
    },
    /** Forgets the run. If the solver is still working, that cancels it and discards its plans. */
    endRun(state, { payload: projectId }: PayloadAction<string>) {
      delete state.runsByProjectId[projectId];
    },
    failRun(state, action: PayloadAction<{ projectId: string; failure: OptimizationFailure }>) {
      delete state.runsByProjectId[action.payload.projectId];
      state.failuresByProjectId[action.payload.projectId] = action.payload.failure;
    },
    dismissRunFailure(state, { payload: projectId }: PayloadAction<string>) {
      delete state.failuresByProjectId[projectId];
    },
  },
});

export const { startRun, setRunProgress, acceptBestPlan, endRun, failRun, dismissRunFailure } =
  optimizationSlice.actions;

export function selectRun(state: RootState, projectId: string): OptimizationRun | null {
  return state.optimization.runsByProjectId[projectId] ?? null;
}

export function selectIsAnyRunActive(state: RootState): boolean {
  return Object.keys(state.optimization.runsByProjectId).length > 0;
}

export function selectRunFailure(state: RootState, projectId: string): OptimizationFailure | null {
  return state.optimization.failuresByProjectId[projectId] ?? null;
}
