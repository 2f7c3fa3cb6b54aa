import { selectBandTypes } from '../../src/store/materials/bandTypesSlice';
import { selectMaterials } from '../../src/store/materials/materialsSlice';
import { createBandType, createMaterial } from '../../src/store/materials/materialThunks';
import { addOffcut } from '../../src/store/offcuts/offcutThunks';
import { addParts } from '../../src/store/parts/partThunks';
import { createProject } from '../../src/store/projects/projectThunks';
import { addStockItem } from '../../src/store/stock/stockThunks';
import type { AppThunk } from '../../src/store/types';
import type { PartValues, Project } from '../../src/types';
import { convertToMm } from '../../src/utils/length';
import {
  getDefaultPartGrain,
  getDefaultStockGrain,
  isSameMaterial,
} from '../../src/utils/materials';
import type { StockSize } from '../../src/utils/stockSizes';
import type { DemoMaterial, DemoProject, DemoSize } from './types';

function convertSize([length, width]: DemoSize, { units }: Project): StockSize {
  return {
    lengthMm: convertToMm(length, units),
    widthMm: width === undefined ? null : convertToMm(width, units),
  };
}

function enterMaterial(project: Project, demo: DemoMaterial): AppThunk {
  return (dispatch, getState) => {
    const material =
      selectMaterials(getState()).find(existing => isSameMaterial(existing, demo.material)) ??
      dispatch(createMaterial(demo.material));
    const bandType =
      selectBandTypes(getState()).find(existing => existing.name === demo.bandType?.name) ??
      (demo.bandType && dispatch(createBandType(demo.bandType)));

    const parts = demo.parts.map(({ name, size, quantity, grain, edges = [] }): PartValues => ({
      ...convertSize(size, project),
      name,
      quantity,
      materialId: material.id,
      grain: grain ?? getDefaultPartGrain(material),
      bands: edges.map(edge => ({ edge, bandTypeId: bandType?.id ?? null })),
    }));
    const outcome = dispatch(addParts(project.id, parts));
    if (!outcome.isValid) throw new Error(`addParts refused the demo parts: ${outcome.problem}`);

    const source = { materialId: material.id, grain: getDefaultStockGrain(material) };
    for (const { size, count = null, priceMinor = null } of demo.stock) {
      const values = { ...source, ...convertSize(size, project), count, priceMinor };
      dispatch(addStockItem(project.id, values));
    }
    for (const size of demo.offcuts ?? []) {
      dispatch(addOffcut({ ...source, ...convertSize(size, project) }));
    }
  };
}

/** Creates the project with its parts, stock and offcuts, through the thunks that the forms use. */
export function enterProject({ name, settings, materials }: DemoProject): AppThunk<Project> {
  return dispatch => {
    const project = dispatch(createProject(name, settings));
    materials.forEach(material => dispatch(enterMaterial(project, material)));
    return project;
  };
}
