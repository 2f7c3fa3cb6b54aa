import type { MaterialPlan, ProjectInput, Result } from '../../types';
import { computeInputHash } from '../../utils/jobs';
import { changeOffcuts, releaseOffcuts } from '../offcuts/offcutThunks';
import { beginProjectEdit } from '../projects/projectEdit';
import { selectAvailableStock } from '../projects/projectSelectors';
import { selectProject } from '../projects/projectsSlice';
import { resultReplaced, resultUpdated, type OffcutChanges } from '../recordActions';
import { replaceStock } from '../stock/stockThunks';
import type { AppThunk } from '../types';
import { selectResult } from './resultsSlice';

/**
 * Replaces the project's result. The old result takes with it its cut progress, the stock items
 * of the offcuts that it consumed, and the reservations of its recuts.
 */
export function setResult(result: Result): AppThunk {
  return (dispatch, getState) => {
    const { projectId } = result;
    if (!selectProject(getState(), projectId)) {
      return;
    }
    const stock = selectAvailableStock(getState(), projectId);
    dispatch(replaceStock(projectId, stock));
    dispatch(resultReplaced({ ...dispatch(beginProjectEdit(projectId)), result }));
    dispatch(
      releaseOffcuts(
        ({ id, reservedByProjectId }) =>
          reservedByProjectId === projectId && !stock.some(item => item.offcutId === id),
      ),
    );
  };
}

/**
 * Stores a change to the project's present result together with its effect on the rack. Autosave
 * writes both in one transaction. A result that has since been replaced is ignored.
 */
export function updateResult(result: Result, offcutChanges: OffcutChanges = {}): AppThunk {
  return (dispatch, getState) => {
    const oldResult = selectResult(getState(), result.projectId);
    if (oldResult?.id !== result.id) {
      return;
    }
    const removedRecutIds = oldResult.recuts
      .map(recut => recut.id)
      .filter(recutId => !result.recuts.some(recut => recut.id === recutId));
    const edit = dispatch(beginProjectEdit(result.projectId));
    dispatch(resultUpdated({ ...edit, result, removedRecutIds }));
    dispatch(changeOffcuts(offcutChanges));
    // A restored copy can put back an offcut that its deleted original had consumed.
    const { projects } = getState();
    dispatch(releaseOffcuts(({ reservedByProjectId: id }) => id !== null && !(id in projects)));
  };
}

/** Stores `materialPlans`, which were made for `input`, as the project's new result. */
export function createResult(input: ProjectInput, materialPlans: MaterialPlan[]): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(
      setResult({
        id: services.createId(),
        projectId: input.project.id,
        inputHash: computeInputHash(input),
        snapshot: input,
        materialPlans,
        recuts: [],
        offcutSaves: [],
        createdAt: services.getCurrentDate().toISOString(),
      }),
    );
  };
}
