import { combineSlices } from '@reduxjs/toolkit';
import { exportSlice } from './export/exportSlice';
import { bandTypesSlice } from './materials/bandTypesSlice';
import { materialsSlice } from './materials/materialsSlice';
import { offcutsSlice } from './offcuts/offcutsSlice';
import { optimizationSlice } from './optimization/optimizationSlice';
import { partsSlice } from './parts/partsSlice';
import { autosaveSlice } from './persistence/autosaveSlice';
import { startupSlice } from './persistence/startupSlice';
import { overviewsSlice } from './projects/overviewsSlice';
import { projectLoadsSlice } from './projects/projectLoadsSlice';
import { projectsSlice } from './projects/projectsSlice';
import { cutProgressSlice } from './results/cutProgressSlice';
import { resultsSlice } from './results/resultsSlice';
import { settingsSlice } from './settings/settingsSlice';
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
