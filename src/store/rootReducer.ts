import { combineSlices } from '@reduxjs/toolkit';
import { autosaveSlice } from './persistence/autosaveSlice';
import { bandTypesSlice } from './materials/bandTypesSlice';
import { cutProgressSlice } from './results/cutProgressSlice';
import { exportSlice } from './export/exportSlice';
import { materialsSlice } from './materials/materialsSlice';
import { offcutsSlice } from './offcuts/offcutsSlice';
import { optimizationSlice } from './optimization/optimizationSlice';
import { overviewsSlice } from './projects/overviewsSlice';
import { partsSlice } from './parts/partsSlice';
import { projectLoadsSlice } from './projects/projectLoadsSlice';
import { projectsSlice } from './projects/projectsSlice';
import { resultsSlice } from './results/resultsSlice';
import { settingsSlice } from './settings/settingsSlice';
import { startupSlice } from './persistence/startupSlice';
import { stockSlice } from './stock/stockSlice';
import { suggestionsSlice } from './suggestions/suggestionsSlice';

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
