import type { AnyListenerPredicate } from '@reduxjs/toolkit';
import { writeSettings } from '../../services/settings';
import { updateLoadedOverviews } from '../projects/overviewThunks';
import { settingsSaved, updateSettings } from '../settings/settingsSlice';
import type { AppStartListening, AppThunk, RootState } from '../types';
import { saveFailed, saveSucceeded } from './autosaveSlice';
import { haveRecordsChanged, selectRecords } from './recordSelectors';
import { selectIsReady } from './startupSlice';

const DEBOUNCE_DELAY_MS = 500;
const RETRY_DELAY_MS = 3000;

function saveRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState, { database }) =>
    database.saveRecords(() => {
      dispatch(updateLoadedOverviews());
      return selectRecords(getState());
    });
}

function saveSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { settingsStorage }) => {
    const { values, isSaved } = getState().settings;
    if (!isSaved) {
      await writeSettings(settingsStorage, values);
      dispatch(settingsSaved(values));
    }
  };
}

/** Writes every pending change now. Resolves to false if a write failed; it is then retried. */
export function flushChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // Before start-up succeeds the state is empty, and must not be compared with the database.
    if (!selectIsReady(getState())) {
      return true;
    }
    const writes = await Promise.allSettled([dispatch(saveRecords()), dispatch(saveSettings())]);
    const isSaved = writes.every(write => write.status === 'fulfilled');
    dispatch(isSaved ? saveSucceeded() : saveFailed());
    return isSaved;
  };
}

/** `flushChanges` for an app that leaves the foreground, where its timers stop. */
export function flushChangesWithoutYielding(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { database }) => {
    const isSaved = dispatch(flushChanges());
    database.stopYielding();
    return isSaved;
  };
}

export function listenForUnsavedChanges(startListening: AppStartListening): void {
  function flushAfterDelay(delayMs: number, predicate: AnyListenerPredicate<RootState>): void {
    startListening({
      predicate,
      async effect(_action, { cancelActiveListeners, delay, dispatch }) {
        cancelActiveListeners();
        await delay(delayMs);
        await dispatch(flushChanges());
      },
    });
  }

  flushAfterDelay(
    DEBOUNCE_DELAY_MS,
    (_action, state, previousState) =>
      selectIsReady(state) && haveRecordsChanged(previousState, state),
  );
  flushAfterDelay(RETRY_DELAY_MS, saveFailed.match);
  flushAfterDelay(0, updateSettings.match);
}
