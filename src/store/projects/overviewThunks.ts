import { isAnyOf } from '@reduxjs/toolkit';
import { removeOrphans } from '../../services/database/removeOrphans';
import { catalogLoaded } from '../recordActions';
import type { AppStartListening, AppThunk, RootState } from '../types';
import { buildStoredOverview } from './buildOverview';
import { overviewsInvalidated, overviewUpdated } from './overviewsSlice';
import { selectIsProjectLoaded, selectLoadedProjectIds } from './projectLoadsSlice';
import { selectLoadedOverview } from './projectSelectors';

export function updateLoadedOverviews(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    for (const projectId of selectLoadedProjectIds(state)) {
      const overview = selectLoadedOverview(state, projectId);
      if (overview && JSON.stringify(overview) !== JSON.stringify(state.overviews[projectId])) {
        dispatch(overviewUpdated({ projectId, overview }));
      }
    }
  };
}

function isRefreshPending(state: RootState, projectId: string): boolean {
  return state.overviews[projectId]?.needsRefresh && !selectIsProjectLoaded(state, projectId);
}

/** Reads one project at a time, so that memory use stays flat and the screen stays responsive. */
function refreshStoredOverviews(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    for (const projectId of Object.keys(getState().overviews)) {
      if (!isRefreshPending(getState(), projectId)) {
        continue;
      }
      // After a failed read the overview keeps its mark, and the next start-up tries again.
      const content = await database.readContent(projectId).catch(() => null);
      const state = getState();
      if (content && isRefreshPending(state, projectId)) {
        const validContent = removeOrphans(content, state.offcuts);
        const overview = buildStoredOverview(state.projects[projectId], validContent, state);
        dispatch(overviewUpdated({ projectId, overview }));
      }
    }
  };
}

export function listenForStaleOverviews(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(catalogLoaded, overviewsInvalidated),
    effect: (_action, { dispatch }) => dispatch(refreshStoredOverviews()),
  });
}
