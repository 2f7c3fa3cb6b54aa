import type { Parsed } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { getRackChanges, getReversalChanges } from '../../utils/report';
import { selectOffcutsById } from './offcutsSlice';
import { selectReport } from '../results/reportSelectors';
import { selectResult } from '../results/resultsSlice';
import { updateResult } from '../results/resultThunks';
import type { AppThunk } from '../types';

/**
 * Puts the new offcuts of one material on the rack and takes the used ones off it, in one action.
 * Returns false, changing nothing, if that has been done or the result is out of date.
 */
export function saveOffcuts(projectId: string, materialId: string): AppThunk<boolean> {
  return (dispatch, getState, services) => {
    const result = selectResult(getState(), projectId);
    const report = selectReport(getState(), projectId);
    const materialReport = report?.materials.find(({ material }) => material.id === materialId);
    if (
      !result ||
      !materialReport ||
      !report?.isCurrent ||
      result.savedOffcutMaterialIds.includes(materialId)
    ) {
      return false;
    }
    const changes = getRackChanges(null, materialReport, {
      result,
      offcutsById: selectOffcutsById(getState()),
      createdAt: services.getCurrentDate().toISOString(),
    });
    const savedOffcutMaterialIds = [...result.savedOffcutMaterialIds, materialId];
    dispatch(updateResult({ ...result, savedOffcutMaterialIds }, changes));
    return true;
  };
}

/** Reverses `saveOffcuts`, unless a project has taken one of the new offcuts as stock. */
export function undoSaveOffcuts(projectId: string, materialId: string): AppThunk<Parsed<null>> {
  return (dispatch, getState) => {
    const result = selectResult(getState(), projectId);
    if (!result?.savedOffcutMaterialIds.includes(materialId)) {
      return acceptValue(null);
    }
    const offcuts = Object.values(selectOffcutsById(getState())).filter(
      offcut => offcut.materialId === materialId,
    );
    const isAnyTaken = offcuts.some(
      offcut =>
        offcut.sourceResultId === result.id &&
        (offcut.reservedByProjectId !== null || offcut.consumedByResultId !== null),
    );
    if (isAnyTaken) {
      return rejectValue('A project is using one of these offcuts, so they stay on the rack');
    }
    const savedOffcutMaterialIds = result.savedOffcutMaterialIds.filter(id => id !== materialId);
    dispatch(
      updateResult({ ...result, savedOffcutMaterialIds }, getReversalChanges(result.id, offcuts)),
    );
    return acceptValue(null);
  };
}
