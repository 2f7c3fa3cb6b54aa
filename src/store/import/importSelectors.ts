import { createSelector } from '@reduxjs/toolkit';
import type { ImportTarget } from '../../services/import';
import { selectBandTypes } from '../materials/bandTypesSlice';
import { selectMaterials } from '../materials/materialsSlice';
import { selectParts } from '../parts/partsSlice';
import { selectProject } from '../projects/projectsSlice';
import { selectStock } from '../stock/stockSlice';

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
