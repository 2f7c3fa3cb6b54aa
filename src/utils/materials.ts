import type { Material, PartGrain, StockGrain, UnitSystem } from '../types';
import { convertInchesToMm } from './length';

export type MaterialValues = Omit<Material, 'id'>;

const SHEET_MATERIALS = [
  { name: 'Plywood', mm: 18, inches: 3 / 4, hasGrain: true },
  { name: 'MDF', mm: 18, inches: 3 / 4 },
  { name: 'Melamine', mm: 18, inches: 3 / 4 },
  { name: 'Particle board', mm: 18, inches: 5 / 8 },
  // Glass is scored and snapped, which removes no material.
  { name: 'Glass', mm: 4, inches: 1 / 8, kerfMm: 0 },
  { name: 'Acrylic', mm: 5, inches: 1 / 4 },
  { name: 'Sheet metal', mm: 1.5, inches: 1 / 16 },
];

const LINEAR_MATERIAL_NAMES = ['Board', 'Timber', 'Pipe', 'Bar'];

export function listCommonMaterials(units: UnitSystem): MaterialValues[] {
  const sheets = SHEET_MATERIALS.map(
    ({ name, mm, inches, hasGrain = false, kerfMm = null }): MaterialValues => ({
      name,
      kind: 'sheet',
      thicknessMm: units === 'mm' ? mm : convertInchesToMm(inches),
      hasGrain,
      kerfMm,
      trimMm: null,
    }),
  );
  const lengths = LINEAR_MATERIAL_NAMES.map((name): MaterialValues => ({
    name: name === 'Timber' && units !== 'mm' ? 'Lumber' : name,
    kind: 'linear',
    thicknessMm: null,
    hasGrain: false,
    kerfMm: null,
    trimMm: null,
  }));
  return [...sheets, ...lengths];
}

export function getDefaultStockGrain(material: Pick<Material, 'kind' | 'hasGrain'>): StockGrain {
  return material.kind === 'sheet' && material.hasGrain ? 'length' : 'none';
}

/** Materials are told apart by name, in any letter case, and by thickness. */
export function isSameMaterial(
  first: Pick<Material, 'name' | 'thicknessMm'>,
  second: Pick<Material, 'name' | 'thicknessMm'>,
): boolean {
  return (
    first.name.toLowerCase() === second.name.toLowerCase() &&
    first.thicknessMm === second.thicknessMm
  );
}

export function getDefaultPartGrain(material: Pick<Material, 'hasGrain'> | undefined): PartGrain {
  return material && !material.hasGrain ? 'free' : 'fixed';
}

export const STOCK_GRAIN_LABELS: Record<StockGrain, string> = {
  length: 'Grain along length',
  width: 'Grain along width',
  none: 'No grain',
};
