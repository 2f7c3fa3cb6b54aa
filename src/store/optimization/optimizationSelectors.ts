import { sumBy } from '../../utils/collections';
import { selectOffcutsById } from '../offcuts/offcutsSlice';
import { selectIsResultCurrent } from '../projects/projectSelectors';
import { selectCutProgress } from '../results/cutProgressSlice';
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
    hasSavedOffcuts: result !== null && result.offcutSaves.length > 0,
  };
}

/**
 * What other projects have done with the offcuts that the project's result saved. Once one has been
 * cut up, the result was cut too, and reversing its save would double the material.
 */
export function selectSavedOffcutUse(
  state: RootState,
  projectId: string,
): 'none' | 'reserved' | 'consumed' {
  const resultId = selectResult(state, projectId)?.id;
  const offcuts = Object.values(selectOffcutsById(state)).filter(
    offcut => offcut.sourceResultId === resultId,
  );
  if (offcuts.some(offcut => offcut.consumedByResultId !== null)) {
    return 'consumed';
  }
  const isReserved = offcuts.some(
    offcut => (offcut.reservedByProjectId ?? projectId) !== projectId,
  );
  return isReserved ? 'reserved' : 'none';
}

/** True when a run would repeat the result: its input is unchanged and no search was cut short. */
export function selectIsResultFinal(state: RootState, projectId: string): boolean {
  const result = selectResult(state, projectId);
  return (
    result !== null &&
    selectIsResultCurrent(state, projectId) &&
    result.offcutSaves.length === 0 &&
    result.materialPlans.every(({ plan }) => plan.status === 'ok')
  );
}
