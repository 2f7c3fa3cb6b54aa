import type { Offcut, Parsed, Recut, Result, SpoiledPiece } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import {
  buildReport,
  findOffcutSave,
  getRackChanges,
  hasDependentRecut,
  type MaterialReport,
  type RackChanges,
} from '../../utils/report';
import { selectIsAnyOffcutTaken, selectOffcutsById } from '../offcuts/offcutsSlice';
import { solveUntil } from '../optimization/solverThunks';
import { isResultCurrent } from '../projects/projectInput';
import { selectProjectInput } from '../projects/projectSelectors';
import { selectResult } from '../results/resultsSlice';
import { updateResult } from '../results/resultThunks';
import { stopSuggestionSearch } from '../suggestions/suggestionsSlice';
import type { AppThunk } from '../types';
import { selectRecutChoice } from './recutSelectors';

/** Returns what the rack must do to follow the recuts of a material whose offcuts are saved. */
function getRackChangesForRecuts(
  result: Result,
  recuts: Recut[],
  materialId: string,
): AppThunk<RackChanges> {
  return (_dispatch, getState, services) => {
    const save = findOffcutSave(result, materialId);
    if (!save) {
      return { savedOffcuts: [], deletedOffcutIds: [] };
    }
    const { minimumOffcutSize } = save;
    function getMaterialReport(version: Result): MaterialReport {
      const { materials } = buildReport(version, version.snapshot, minimumOffcutSize);
      return materials.find(({ material }) => material.id === materialId)!;
    }
    return getRackChanges(getMaterialReport(result), getMaterialReport({ ...result, recuts }), {
      result,
      offcutsById: selectOffcutsById(getState()),
      createdAt: services.getCurrentDate().toISOString(),
    });
  };
}

/** Extends `changes` to set the reservation of the rack offcut, if any, that `recut` is cut from. */
function addReservation(
  changes: RackChanges,
  { source }: Recut,
  reservedByProjectId: string | null,
  offcutsById: Record<string, Offcut>,
): RackChanges {
  if (source.kind !== 'rack-offcut') {
    return changes;
  }
  const offcut =
    changes.savedOffcuts.find(({ id }) => id === source.offcutId) ?? offcutsById[source.offcutId];
  const otherOffcuts = changes.savedOffcuts.filter(({ id }) => id !== source.offcutId);
  return { ...changes, savedOffcuts: [...otherOffcuts, { ...offcut, reservedByProjectId }] };
}

/** Adds a checked layout that replaces `spoiledPiece`, leaving the other layouts as they are. */
export function recutPiece(
  projectId: string,
  spoiledPiece: SpoiledPiece,
): AppThunk<Promise<Parsed<Recut>>> {
  return async (dispatch, getState, services) => {
    const choice = selectRecutChoice(getState(), projectId, spoiledPiece);
    if (!choice.isValid) {
      return choice;
    }
    const resultId = selectResult(getState(), projectId)?.id;
    dispatch(stopSuggestionSearch());
    const request = { jobs: [choice.value.job] };
    const outcome = await dispatch(solveUntil(request, () => false)).catch(() => null);
    if (outcome?.status === 'check-failed') {
      return rejectValue('Layout check failed');
    }
    if (outcome?.plans[0].layouts.length !== 1) {
      return rejectValue('The replacement could not be planned. Try again');
    }

    // The result or the rack may have changed while the solver worked.
    const result = selectResult(getState(), projectId);
    const latestChoice = selectRecutChoice(getState(), projectId, spoiledPiece);
    if (!latestChoice.isValid) {
      return latestChoice;
    }
    if (
      !result ||
      result.id !== resultId ||
      JSON.stringify(latestChoice) !== JSON.stringify(choice)
    ) {
      return rejectValue('The plan has just changed. Try again');
    }

    const recut = {
      ...choice.value,
      id: services.createId(),
      spoiledPiece,
      plan: outcome.plans[0],
    };
    const recuts = [...result.recuts, recut];
    const changes = dispatch(getRackChangesForRecuts(result, recuts, recut.materialId));
    if (selectIsAnyOffcutTaken(getState(), changes.deletedOffcutIds)) {
      return rejectValue('A project is using the offcut that this recut needs');
    }
    const offcutsById = selectOffcutsById(getState());
    dispatch(
      updateResult({ ...result, recuts }, addReservation(changes, recut, projectId, offcutsById)),
    );
    return acceptValue(recut);
  };
}

/** Removes a recut and gives back its stock, unless something else has come to rely on it. */
export function undoRecut(projectId: string, recutId: string): AppThunk<Parsed<null>> {
  return (dispatch, getState) => {
    const result = selectResult(getState(), projectId);
    const recut = result?.recuts.find(({ id }) => id === recutId);
    if (!result || !recut) {
      return acceptValue(null);
    }
    if (hasDependentRecut(result.recuts, recutId)) {
      return rejectValue('A later recut comes from this one. Undo that first');
    }

    const recuts = result.recuts.filter(({ id }) => id !== recutId);
    const input = selectProjectInput(getState(), projectId);
    const offcutsById = selectOffcutsById(getState());
    if (!input || !isResultCurrent({ ...result, recuts }, input, offcutsById)) {
      return rejectValue('This plan is out of date. Optimize again first');
    }
    const changes = dispatch(getRackChangesForRecuts(result, recuts, recut.materialId));
    if (selectIsAnyOffcutTaken(getState(), changes.deletedOffcutIds)) {
      return rejectValue('A project is using an offcut that this recut left, so it has to stay');
    }

    const { source } = recut;
    // The offcut may have been deleted, or belong to the project that this one is a copy of.
    const shouldRelease =
      source.kind === 'rack-offcut' &&
      offcutsById[source.offcutId]?.reservedByProjectId === projectId &&
      !input.stock.some(({ offcutId }) => offcutId === source.offcutId);
    const allChanges = shouldRelease ? addReservation(changes, recut, null, offcutsById) : changes;
    dispatch(updateResult({ ...result, recuts }, allChanges));
    return acceptValue(null);
  };
}
