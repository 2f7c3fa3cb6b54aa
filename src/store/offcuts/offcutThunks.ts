import type { Offcut, Parsed } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { overviewsInvalidated } from '../projects/overviewsSlice';
import { offcutsChanged, type OffcutChanges } from '../recordActions';
import type { AppThunk } from '../types';
import { selectRackOffcuts } from './offcutsSlice';

export type OffcutValues = Pick<Offcut, 'materialId' | 'lengthMm' | 'widthMm' | 'grain'>;

/** A deleted offcut also leaves the stock of the project that reserved it, loaded or not. */
export function changeOffcuts(changes: OffcutChanges): AppThunk {
  return (dispatch, getState) => {
    const { offcuts } = getState();
    const projectIds = changes.deletedOffcutIds?.flatMap(
      offcutId => offcuts[offcutId]?.reservedByProjectId ?? [],
    );
    dispatch(offcutsChanged(changes));
    if (projectIds?.length) {
      dispatch(overviewsInvalidated(projectIds));
    }
  };
}

export function addOffcut(values: OffcutValues): AppThunk<Offcut> {
  return (dispatch, _getState, { createId, getCurrentDate }) => {
    const offcut: Offcut = {
      ...values,
      id: createId(),
      sourceProjectId: null,
      sourceResultId: null,
      reservedByProjectId: null,
      consumedByResultId: null,
      createdAt: getCurrentDate().toISOString(),
    };
    dispatch(changeOffcuts({ savedOffcuts: [offcut] }));
    return offcut;
  };
}

export function deleteOffcut(offcutId: string): AppThunk {
  return changeOffcuts({ deletedOffcutIds: [offcutId] });
}

/** Puts a deleted offcut back on the rack, unreserved. A second call changes nothing. */
export function restoreOffcut(offcut: Offcut): AppThunk<Parsed<null>> {
  return (dispatch, getState) => {
    const { materials, offcuts } = getState();
    if (!(offcut.materialId in materials)) {
      return rejectValue('The material of this offcut has been deleted.');
    }
    if (!(offcut.id in offcuts)) {
      dispatch(changeOffcuts({ savedOffcuts: [{ ...offcut, reservedByProjectId: null }] }));
    }
    return acceptValue(null);
  };
}

/** Ends the reservation of the rack offcuts that match. A consumed offcut stays as it is. */
export function releaseOffcuts(shouldRelease: (offcut: Offcut) => boolean): AppThunk {
  return (dispatch, getState) => {
    const savedOffcuts = selectRackOffcuts(getState())
      .filter(shouldRelease)
      .map(offcut => ({ ...offcut, reservedByProjectId: null }));
    dispatch(changeOffcuts({ savedOffcuts }));
  };
}
