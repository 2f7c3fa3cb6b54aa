import { sumBy } from '../../utils/collections';
import { selectCutProgress } from '../results/cutProgressSlice';
import { selectIsResultCurrent } from '../projects/projectSelectors';
import { selectResult } from '../results/resultsSlice';
import type { RootState } from '../types';

/** What the user has done with a result, and would lose if it were replaced. */
export interface ResultUsage {
  checkedStepCount: number;
  recutCount: number;
  hasSavedOffcuts: boolean;
}

export function selectResultUsage(state: RootState, projectId: string): ResultUsage {
  const result = selectResult(state, projectId);
  return {
    checkedStepCount: sumBy(
      selectCutProgress(state, projectId),
      progress => progress.checkedStepNumbers.length,
    ),
    recutCount: result?.recuts.length ?? 0,
    hasSavedOffcuts: result !== null && result.savedOffcutMaterialIds.length > 0,
  };
}

/** True when a run would repeat the result: its input is unchanged and no search was cut short. */
export function selectIsResultFinal(state: RootState, projectId: string): boolean {
  const result = selectResult(state, projectId);
  return (
    result !== null &&
    selectIsResultCurrent(state, projectId) &&
    result.savedOffcutMaterialIds.length === 0 &&
    result.materialPlans.every(({ plan }) => plan.status === 'ok')
  );
}
