import type { Parsed } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { findOffcutSave, getRackChanges, getReversalChanges } from '../../utils/report';
import { selectReport } from '../results/reportSelectors';
import { selectResult } from '../results/resultsSlice';
import { updateResult } from '../results/resultThunks';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { selectIsAnyOffcutTaken, selectOffcutsById } from './offcutsSlice';

/**
 * Puts the new offcuts of one material on the rack and takes the used ones off it, in one action.
 * A second call changes nothing.
 */
export function saveOffcuts(projectId: string, materialId: string): AppThunk<Parsed<null>> {
  return (dispatch, getState, services) => {
    const state = getState();
    const result = selectResult(state, projectId);
    const report = selectReport(state, projectId);
    const materialReport = report?.materials.find(({ material }) => material.id === materialId);
    if (!result || !materialReport || !report?.isCurrent) {
      return rejectValue('This plan is out of date. Optimize again first');
    }
    if (findOffcutSave(result, materialId)) {
      return acceptValue(null);
    }
    const changes = getRackChanges(null, materialReport, {
      result,
      offcutsById: selectOffcutsById(state),
      createdAt: services.getCurrentDate().toISOString(),
    });
    if (selectIsAnyOffcutTaken(state, changes.deletedOffcutIds)) {
      return rejectValue('A copy of this plan has saved its offcuts, and a project is using them');
    }
    const { minimumOffcutSize } = selectSettings(state);
    const offcutSaves = [...result.offcutSaves, { materialId, minimumOffcutSize }];
    dispatch(updateResult({ ...result, offcutSaves }, changes));
    return acceptValue(null);
  };
}

/** Reverses `saveOffcuts`, unless a project has taken one of the new offcuts as stock. */
export function undoSaveOffcuts(projectId: string, materialId: string): AppThunk<Parsed<null>> {
  return (dispatch, getState) => {
    const result = selectResult(getState(), projectId);
    if (!result || !findOffcutSave(result, materialId)) {
      return acceptValue(null);
    }
    const offcuts = Object.values(selectOffcutsById(getState())).filter(
      offcut => offcut.materialId === materialId,
    );
    const changes = getReversalChanges(result.id, offcuts);
    if (selectIsAnyOffcutTaken(getState(), changes.deletedOffcutIds)) {
      return rejectValue('A project is using one of these offcuts, so they stay on the rack');
    }
    const offcutSaves = result.offcutSaves.filter(save => save.materialId !== materialId);
    dispatch(updateResult({ ...result, offcutSaves }, changes));
    return acceptValue(null);
  };
}
