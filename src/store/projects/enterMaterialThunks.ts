import type { BandEdge, Material, Parsed, PartGrain, Project } from '../../types';
import {
  getDefaultPartGrain,
  getDefaultStockGrain,
  isSameMaterial,
  type MaterialValues,
} from '../../utils/materials';
import { acceptValue } from '../../utils/parsed';
import { convertSizeToMm, type SizeInUnits } from '../../utils/stockSizes';
import { selectMaterials } from '../materials/materialsSlice';
import { createMaterial } from '../materials/materialThunks';
import { addParts } from '../parts/partThunks';
import { addStockItem } from '../stock/stockThunks';
import type { AppThunk } from '../types';

export interface PartEntry {
  name: string;
  size: SizeInUnits;
  quantity: number;
  /** Defaults to the material's. */
  grain?: PartGrain;
  edges?: BandEdge[];
}

/** One material of a project, with sizes in the project's units. */
export interface MaterialEntry {
  material: MaterialValues;
  parts: PartEntry[];
  stock: { size: SizeInUnits; priceMinor?: number; count?: number }[];
}

/** Adds the parts and stock of `entry`, and its material unless the library has it. */
export function enterMaterial(
  project: Project,
  entry: MaterialEntry,
  bandTypeId: string | null = null,
): AppThunk<Parsed<Material>> {
  return (dispatch, getState) => {
    const material =
      selectMaterials(getState()).find(
        other => other.kind === entry.material.kind && isSameMaterial(other, entry.material),
      ) ?? dispatch(createMaterial(entry.material));

    const parts = entry.parts.map(({ name, size, quantity, grain, edges = [] }) => ({
      ...convertSizeToMm(size, project.units),
      name,
      quantity,
      materialId: material.id,
      grain: grain ?? getDefaultPartGrain(entry.material),
      bands: edges.map(edge => ({ edge, bandTypeId })),
    }));
    const outcome = dispatch(addParts(project.id, parts));
    if (!outcome.isValid) return outcome;

    for (const { size, count = null, priceMinor = null } of entry.stock) {
      dispatch(
        addStockItem(project.id, {
          ...convertSizeToMm(size, project.units),
          materialId: material.id,
          grain: getDefaultStockGrain(material),
          count,
          priceMinor,
        }),
      );
    }
    return acceptValue(material);
  };
}
