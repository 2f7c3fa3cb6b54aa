import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_MEGABYTES } from '../../services/backup/backupFormat';
import { createBackupFile } from '../../services/backup/createBackupFile';
import {
  planRestore,
  type RestorePlan,
  type RestoreSummary,
} from '../../services/backup/planRestore';
import { removeOrphans } from '../../services/database/removeOrphans';
import type { ById, Catalog, ProjectContent, Records } from '../../services/database/types';
import type { SharedFile } from '../../services/types';
import type { Parsed } from '../../types';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { flushChanges } from '../persistence/autosave';
import { selectRecords } from '../persistence/recordSelectors';
import { buildStoredOverview } from '../projects/buildOverview';
import { selectIsProjectLoaded } from '../projects/projectLoadsSlice';
import { catalogLoaded } from '../recordActions';
import type { AppThunk } from '../types';

/** Returns the present records, unsaved edits included, with the content of `projectIds`. */
function readRecords(projectIds: string[]): AppThunk<Promise<Records>> {
  return async (_dispatch, getState, { database }) => {
    const storedContents: ById<ProjectContent> = {};
    for (const projectId of projectIds) {
      if (projectId in getState().projects && !selectIsProjectLoaded(getState(), projectId)) {
        const content = await database.readContent(projectId);
        storedContents[projectId] = removeOrphans(content, getState().offcuts);
      }
    }
    const records = selectRecords(getState());
    return { ...records, contents: { ...storedContents, ...records.contents } };
  };
}

/** Works even while saving fails, when a backup matters most. Rejects if a read fails. */
export function createBackup(): AppThunk<Promise<Parsed<SharedFile>>> {
  return async (dispatch, getState, { database, getCurrentDate }) => {
    await dispatch(flushChanges());
    const deletedOffcutIds = await database.readDeletedOffcutIds();
    const records = await dispatch(readRecords(Object.keys(getState().projects)));
    return createBackupFile(records, deletedOffcutIds, getCurrentDate());
  };
}

function applyRestorePlan({ additions, deletedOffcutIds }: RestorePlan): AppThunk<Promise<void>> {
  return (dispatch, getState, { database }) => {
    const { contents, ...addedRecords } = additions;
    const { materials, bandTypes, offcuts } = getState();
    const sharedRecords = {
      materials: { ...materials, ...additions.materials },
      bandTypes: { ...bandTypes, ...additions.bandTypes },
      offcuts: { ...offcuts, ...additions.offcuts },
    };
    const overviews = Object.fromEntries(
      Object.values(additions.projects).map(project => [
        project.id,
        buildStoredOverview(project, contents[project.id], sharedRecords),
      ]),
    );
    const catalog: Catalog = { ...addedRecords, overviews };
    return database.addRecords({ ...catalog, contents }, deletedOffcutIds, () =>
      dispatch(catalogLoaded(catalog)),
    );
  };
}

/**
 * Adds the records of a picked backup file in one transaction, overwriting nothing. Resolves to
 * null if the picker is cancelled. Rejects, having changed nothing, if a read or the write fails.
 */
export function restoreBackup(): AppThunk<Promise<Parsed<RestoreSummary> | null>> {
  return async (dispatch, _getState, { database, pickFile }) => {
    const file = await pickFile('backup', MAX_BACKUP_BYTE_COUNT);
    if (file.status === 'cancelled') {
      return null;
    }
    if (file.status === 'too-large') {
      return rejectValue(`This file is over ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`);
    }
    // Imported on demand, which keeps zod out of start-up.
    const { parseBackup } = await import('../../services/backup/parseBackup');
    const backup = await parseBackup(file.base64);
    if (!backup.isValid) {
      return backup;
    }
    // `planRestore` compares the backup with the state, so the database must equal the state.
    if (!(await dispatch(flushChanges()))) {
      return rejectValue('Ripwise can’t save on this phone right now. Free some storage first.');
    }
    const deletedOffcutIds = await database.readDeletedOffcutIds();
    const projectIds = backup.value.projects.map(({ project }) => project.id);
    const plan = planRestore(
      backup.value,
      await dispatch(readRecords(projectIds)),
      deletedOffcutIds,
    );
    if (!plan.isValid) {
      return plan;
    }
    await dispatch(applyRestorePlan(plan.value));
    return acceptValue(plan.value.summary);
  };
}
