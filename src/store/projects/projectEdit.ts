import type { ProjectEdit } from '../recordActions';
import type { AppThunk } from '../types';
import { selectIsProjectLoaded } from './projectLoadsSlice';

/** Dates an edit of a project's content. Throws unless the project is loaded. */
export function beginProjectEdit(projectId: string): AppThunk<ProjectEdit> {
  return (_dispatch, getState, { getCurrentDate }) => {
    if (!selectIsProjectLoaded(getState(), projectId)) {
      throw new Error(`Project ${projectId} must be loaded before its content is edited`);
    }
    return { projectId, editedAt: getCurrentDate().toISOString() };
  };
}
