import { combineSlices } from '@reduxjs/toolkit';
import { autosaveSlice } from './autosaveSlice';
import { bandTypesSlice } from './bandTypesSlice';
import { cutProgressSlice } from './cutProgressSlice';
import { exportSlice } from './exportSlice';
import { materialsSlice } from './materialsSlice';
import { offcutsSlice } from './offcutsSlice';
import { optimizationSlice } from './optimizationSlice';
import { overviewsSlice } from './overviewsSlice';
import { partsSlice } from './partsSlice';
import { projectLoadsSlice } from './projectLoadsSlice';
import { projectsSlice } from './projectsSlice';
import { resultsSlice } from './resultsSlice';
import { settingsSlice } from './settingsSlice';
import { startupSlice } from './startupSlice';
import { stockSlice } from './stockSlice';
import { suggestionsSlice } from './suggestionsSlice';

export const rootReducer = combineSlices(
  autosaveSlice,
  bandTypesSlice,
  cutProgressSlice,
  exportSlice,
  materialsSlice,
  offcutsSlice,
  optimizationSlice,
  overviewsSlice,
  partsSlice,
  projectLoadsSlice,
  projectsSlice,
  resultsSlice,
  settingsSlice,
  startupSlice,
  stockSlice,
  suggestionsSlice,
);
