import { createSelector } from '@reduxjs/toolkit';
import { buildReport, type Report } from '../../utils/report';
import { selectIsResultCurrent, selectProjectInput } from '../projects/projectSelectors';
import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { selectResult } from './resultsSlice';

/** Null until the project is loaded and has a result. */
export const selectReport = createSelector(
  [
    selectResult,
    selectProjectInput,
    selectIsResultCurrent,
    (state: RootState) => selectSettings(state).minimumOffcutSize,
  ],
  (result, input, isCurrent, minimumOffcutSize): Report | null =>
    result && input && { ...buildReport(result, input, minimumOffcutSize), isCurrent },
);
