import type { Material, MaterialKind, Project, StockGrain, UnitSystem } from '../types';
import { MM_PER_UNIT, snapLength } from './length';

export interface StockSize {
  lengthMm: number;
  widthMm: number | null;
}

export type MaterialValues = Omit<Material, 'id'>;

export function convertInchesToMm(inches: number): number {
  return snapLength(inches * MM_PER_UNIT.in);
}

/** `[length, width]`, most common first. */
const STOCK_SIZES: Record<MaterialKind, Record<'mm' | 'in', [number, number?][]>> = {
  sheet: {
    mm: [
      [2440, 1220],
      [2800, 2070],
      [2500, 1250],
      [3050, 1220],
      [1525, 1525],
      [2000, 1000],
    ],
    in: [
      [96, 48],
      [60, 60],
      [97, 49],
      [120, 48],
      [120, 60],
      [48, 24],
    ],
  },
  linear: {
    mm: [[2400], [3000], [3600], [4800], [6000]],
    in: [[96], [120], [144], [192], [240]],
  },
};

export function listCommonStockSizes(kind: MaterialKind, units: UnitSystem): StockSize[] {
  const convertToMm = (value: number) => (units === 'mm' ? value : convertInchesToMm(value));
  return STOCK_SIZES[kind][units === 'mm' ? 'mm' : 'in'].map(([length, width]) => ({
    lengthMm: convertToMm(length),
    widthMm: width === undefined ? null : convertToMm(width),
  }));
}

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

export const CURRENCY_NAMES: Record<Project['currency'], string> = {
  EUR: 'Euro',
  USD: 'US dollar',
  GBP: 'Pound sterling',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  KRW: 'South Korean won',
  MXN: 'Mexican peso',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SEK: 'Swedish krona',
  TRY: 'Turkish lira',
  UAH: 'Ukrainian hryvnia',
  ZAR: 'South African rand',
};
