import { createSelector } from '@reduxjs/toolkit';
import type { ImportTarget } from '../services/import';
import { selectBandTypes } from './bandTypesSlice';
import { selectMaterials } from './materialsSlice';
import { selectParts } from './partsSlice';
import { selectProject } from './projectsSlice';
import { selectStock } from './stockSlice';

/** Null once the project is deleted. */
export const selectImportTarget = createSelector(
  [selectProject, selectParts, selectStock, selectMaterials, selectBandTypes],
  (project, parts, stock, materials, bandTypes): ImportTarget | null => {
    const usedMaterialIds = Array.from(new Set([...parts, ...stock].map(item => item.materialId)));
    return project
      ? { project, existingParts: parts, usedMaterialIds, materials, bandTypes }
      : null;
  },
);
