import { NewerDatabaseError } from '../../services/database/migrations';
import { readSettings } from '../../services/settings';
import { catalogLoaded } from '../recordActions';
import { settingsLoaded } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { selectIsReady, startupChanged } from './startupSlice';

/** Reads the settings and the catalog. Dispatch it again to retry after a failure. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, settingsStorage, locale }) => {
    if (selectIsReady(getState())) {
      return;
    }
    dispatch(startupChanged({ status: 'loading' }));
    dispatch(settingsLoaded(await readSettings(settingsStorage, locale)));
    try {
      dispatch(catalogLoaded(await database.loadCatalog()));
      dispatch(startupChanged({ status: 'ready' }));
    } catch (error) {
      const cause = error instanceof NewerDatabaseError ? 'newer-version' : 'unreadable';
      dispatch(startupChanged({ status: 'failed', cause, detail: String(error) }));
    }
  };
}
