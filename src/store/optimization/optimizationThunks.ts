import { comparePlans } from '../../services/solver';
import type { SolverOutcome } from '../../services/types';
import type { MaterialPlan, Plan, ProjectInput } from '../../types';
import { buildJobs, computeInputHash, isSameJob } from '../../utils/jobs';
import { getReversalChanges } from '../../utils/report';
import { selectOffcutsById } from '../offcuts/offcutsSlice';
import {
  selectIsResultCurrent,
  selectOptimizationInput,
  selectProjectInput,
} from '../projects/projectSelectors';
import { selectProject } from '../projects/projectsSlice';
import { selectResult } from '../results/resultsSlice';
import { createResult, updateResult } from '../results/resultThunks';
import { skipDeepFreeze } from '../skipDeepFreeze';
import type { AppThunk, RootState } from '../types';
import { selectSavedOffcutUse } from './optimizationSelectors';
import {
  endRun,
  failRun,
  selectRun,
  setRunProgress,
  startRun,
  type RunRequest,
} from './optimizationSlice';
import { solveUntil } from './solverThunks';

export interface OptimizeOptions {
  /** Set when the result being replaced had its offcuts saved but was never cut. */
  shouldReverseSave?: boolean;
}

/** `kept` means that the run found nothing better than the current result. */
export type OptimizeOutcome = 'replaced' | 'kept' | 'failed' | 'cancelled' | 'not-started';

/** The input as it will be once the save is reversed: used offcuts are back, new ones are gone. */
function selectInputAfterReversal(state: RootState, projectId: string): ProjectInput | null {
  const input = selectProjectInput(state, projectId);
  const resultId = selectResult(state, projectId)?.id;
  const offcutsById = selectOffcutsById(state);
  const stock = input?.stock.filter(
    ({ offcutId }) => offcutId === null || offcutsById[offcutId].sourceResultId !== resultId,
  );
  return input && stock ? { ...input, stock } : null;
}

/** Keeps the previous layouts of an unchanged job unless the new ones are better. */
function choosePlan(next: MaterialPlan, previousPlans: MaterialPlan[]): Plan {
  const previous = previousPlans.find(({ materialId }) => materialId === next.materialId);
  if (!previous || !isSameJob(previous.job, next.job)) {
    return next.plan;
  }
  const order = comparePlans(next.job, next.plan, previous.plan);
  if (order < 0) {
    return next.plan;
  }
  const hasNewerProof = order === 0 && next.plan.status === 'ok';
  return hasNewerProof ? { ...previous.plan, status: 'ok', proof: next.plan.proof } : previous.plan;
}

function storePlans(
  { input, materialJobs }: RunRequest,
  plans: Plan[],
  { shouldReverseSave }: OptimizeOptions,
): AppThunk<OptimizeOutcome> {
  return (dispatch, getState) => {
    const projectId = input.project.id;
    const previous = selectResult(getState(), projectId);
    const materialPlans = materialJobs.map((materialJob, index) => ({
      ...materialJob,
      plan: choosePlan({ ...materialJob, plan: plans[index] }, previous?.materialPlans ?? []),
    }));

    const isUnchanged =
      previous?.inputHash === computeInputHash(input) &&
      previous.offcutSaves.length === 0 &&
      selectIsResultCurrent(getState(), projectId) &&
      materialPlans.every(
        ({ plan }, index) => plan.layouts === previous.materialPlans[index].plan.layouts,
      );
    if (isUnchanged) {
      dispatch(updateResult({ ...previous, materialPlans }));
      return 'kept';
    }

    // Another project may have cut up one of the offcuts during the run.
    if (
      previous &&
      shouldReverseSave &&
      selectSavedOffcutUse(getState(), projectId) !== 'consumed'
    ) {
      const offcuts = Object.values(selectOffcutsById(getState()));
      const unsavedResult = { ...previous, offcutSaves: [] };
      dispatch(updateResult(unsavedResult, getReversalChanges(previous.id, offcuts)));
    }
    dispatch(createResult(input, materialPlans));
    return 'replaced';
  };
}

/**
 * Solves the project as it is now. The previous result and the rack stay untouched until checked
 * plans arrive, so a cancelled or failed run changes nothing. An edit made meanwhile leaves the new
 * result out of date.
 */
export function optimizeProject(
  projectId: string,
  options: OptimizeOptions = {},
): AppThunk<Promise<OptimizeOutcome>> {
  return async (dispatch, getState, services) => {
    const selectInput = options.shouldReverseSave
      ? selectInputAfterReversal
      : selectOptimizationInput;
    const input = selectInput(getState(), projectId);
    if (input === null || input.parts.length === 0 || selectRun(getState(), projectId) !== null) {
      return 'not-started';
    }
    const materialJobs = buildJobs(input);
    const request = skipDeepFreeze({ runId: services.createId(), input, materialJobs });

    function isCancelled(state: RootState): boolean {
      return selectRun(state, projectId)?.request.runId !== request.runId;
    }
    function isProjectDeleted(state: RootState): boolean {
      return selectProject(state, projectId) === undefined;
    }
    function shouldStop(state: RootState): boolean {
      return (
        isCancelled(state) ||
        isProjectDeleted(state) ||
        selectRun(state, projectId)?.isStopRequested === true
      );
    }

    dispatch(startRun(request));
    const outcome: SolverOutcome | { status: 'solver-error'; detail: string } = await dispatch(
      solveUntil({ jobs: materialJobs.map(({ job }) => job) }, shouldStop, progress => {
        if (!isCancelled(getState())) {
          dispatch(setRunProgress({ projectId, progress: skipDeepFreeze(progress) }));
        }
      }),
    ).catch(error => ({ status: 'solver-error' as const, detail: String(error) }));

    if (isCancelled(getState())) {
      return 'cancelled';
    }
    if (isProjectDeleted(getState())) {
      dispatch(endRun(projectId));
      return 'cancelled';
    }
    if (outcome.status !== 'solved') {
      const detail = outcome.status === 'check-failed' ? outcome.violations[0] : outcome.detail;
      dispatch(failRun({ projectId, failure: { cause: outcome.status, detail } }));
      return 'failed';
    }
    const storeOutcome = dispatch(storePlans(request, outcome.plans, options));
    dispatch(endRun(projectId));
    return storeOutcome;
  };
}
