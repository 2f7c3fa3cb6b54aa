import type { Parsed, Part, PartValues } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { findPartLimitProblem } from '../../utils/validation';
import { beginProjectEdit } from '../projects/projectEdit';
import { selectIsProjectLoaded } from '../projects/projectLoadsSlice';
import { selectProject } from '../projects/projectsSlice';
import { partsChanged } from '../recordActions';
import type { AppThunk, RootState } from '../types';
import { assignSortIndexes, insertPart } from './partOrder';
import { selectPart, selectParts } from './partsSlice';

interface DeletedPart {
  part: Part;
  index: number;
}

const PART_DELETED = 'This part has been deleted.';
const PROJECT_DELETED = 'This project has been deleted.';

function replaceParts(projectId: string, parts: Part[]): AppThunk {
  return dispatch => {
    dispatch(partsChanged({ ...dispatch(beginProjectEdit(projectId)), parts }));
  };
}

function hasSharedRecords(state: RootState, part: Part): boolean {
  return (
    part.materialId in state.materials &&
    part.bands.every(({ bandTypeId }) => bandTypeId === null || bandTypeId in state.bandTypes)
  );
}

/** Stores `parts`, of which `changedParts` are new or edited, unless they break a rule. */
function saveParts(
  projectId: string,
  parts: Part[],
  changedParts: Part[],
): AppThunk<Parsed<Part[]>> {
  return (dispatch, getState) => {
    const problem = changedParts.every(part => hasSharedRecords(getState(), part))
      ? findPartLimitProblem(parts)
      : 'The material or band type of this part has been deleted.';
    if (problem) {
      return rejectValue(problem);
    }
    dispatch(replaceParts(projectId, parts));
    return acceptValue(changedParts);
  };
}

function getOnlyPart(outcome: Parsed<Part[]>): Parsed<Part> {
  return outcome.isValid ? acceptValue(outcome.value[0]) : outcome;
}

function saveInsertedPart(part: Part, index: number): AppThunk<Parsed<Part>> {
  return (dispatch, getState) => {
    const parts = insertPart(selectParts(getState(), part.projectId), part, index);
    const insertedParts = parts.filter(({ id }) => id === part.id);
    return getOnlyPart(dispatch(saveParts(part.projectId, parts, insertedParts)));
  };
}

/** Appends all of `partValues`, or none. */
export function addParts(projectId: string, partValues: PartValues[]): AppThunk<Parsed<Part[]>> {
  return (dispatch, getState, { createId }) => {
    const project = selectProject(getState(), projectId);
    if (!project) {
      return rejectValue(PROJECT_DELETED);
    }
    const parts = selectParts(getState(), projectId);
    const numberedParts = partValues.map((values, index) => ({
      ...values,
      id: createId(),
      projectId,
      partNumber: project.nextPartNumber + index,
    }));
    const newParts = assignSortIndexes(numberedParts, parts);
    return dispatch(saveParts(projectId, [...parts, ...newParts], newParts));
  };
}

export function addPart(projectId: string, values: PartValues): AppThunk<Parsed<Part>> {
  return dispatch => getOnlyPart(dispatch(addParts(projectId, [values])));
}

export function updatePart(
  projectId: string,
  partId: string,
  changes: Partial<PartValues>,
): AppThunk<Parsed<Part>> {
  return (dispatch, getState) => {
    const oldPart = selectPart(getState(), projectId, partId);
    if (!oldPart) {
      return rejectValue(PART_DELETED);
    }
    const newPart = { ...oldPart, ...changes };
    const parts = selectParts(getState(), projectId).map(part =>
      part === oldPart ? newPart : part,
    );
    return getOnlyPart(dispatch(saveParts(projectId, parts, [newPart])));
  };
}

/** Inserts a copy with a new number directly below its source. */
export function copyPart(projectId: string, partId: string): AppThunk<Parsed<Part>> {
  return (dispatch, getState, { createId }) => {
    const parts = selectParts(getState(), projectId);
    const index = parts.findIndex(part => part.id === partId);
    if (index < 0) {
      return rejectValue(PART_DELETED);
    }
    const partNumber = getState().projects[projectId].nextPartNumber;
    return dispatch(saveInsertedPart({ ...parts[index], id: createId(), partNumber }, index + 1));
  };
}

export function deleteParts(projectId: string, partIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const deletedIds = new Set(partIds);
    const parts = selectParts(getState(), projectId);
    const keptParts = parts.filter(part => !deletedIds.has(part.id));
    if (keptParts.length < parts.length) {
      dispatch(replaceParts(projectId, keptParts));
    }
  };
}

/** Returns what `restorePart` needs, or null if the part is already gone. */
export function deletePart(projectId: string, partId: string): AppThunk<DeletedPart | null> {
  return (dispatch, getState) => {
    const parts = selectParts(getState(), projectId);
    const index = parts.findIndex(part => part.id === partId);
    dispatch(deleteParts(projectId, [partId]));
    return index < 0 ? null : { part: parts[index], index };
  };
}

/** Undoes `deletePart`. A second call changes nothing. */
export function restorePart({ part, index }: DeletedPart): AppThunk<Parsed<Part>> {
  return (dispatch, getState) => {
    if (!selectIsProjectLoaded(getState(), part.projectId)) {
      return rejectValue(PROJECT_DELETED);
    }
    const restoredPart = selectPart(getState(), part.projectId, part.id);
    return restoredPart ? acceptValue(restoredPart) : dispatch(saveInsertedPart(part, index));
  };
}

export function movePart(projectId: string, partId: string, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    const movedPart = selectPart(getState(), projectId, partId);
    if (movedPart) {
      const otherParts = selectParts(getState(), projectId).filter(part => part !== movedPart);
      dispatch(replaceParts(projectId, insertPart(otherParts, movedPart, toIndex)));
    }
  };
}
