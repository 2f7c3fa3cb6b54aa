import { addListener, removeListener } from '@reduxjs/toolkit';
import type { SolverOutcome, SolverProgress, SolverRequest } from '../../services/types';
import type { AppDispatch, AppThunk, RootState } from '../types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();
const removeAppListener = removeListener.withTypes<RootState, AppDispatch>();

/** Runs `request` on the solver thread, and ends the search as soon as `shouldStop` holds. */
export function solveUntil(
  request: SolverRequest,
  shouldStop: (state: RootState) => boolean,
  onProgress: (progress: SolverProgress) => void = () => {},
): AppThunk<Promise<SolverOutcome>> {
  return async (dispatch, _getState, services) => {
    const run = services.startSolver(request, onProgress);
    const stopListener = {
      predicate: (_action: unknown, state: RootState) => shouldStop(state),
      effect: () => run.stop(),
    };
    dispatch(addAppListener(stopListener));
    try {
      return await run.outcome;
    } finally {
      dispatch(removeAppListener(stopListener));
    }
  };
}
