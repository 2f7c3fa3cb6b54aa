import type {
  BandEdge,
  BandType,
  DisplayFormat,
  EdgeBand,
  Locale,
  Material,
  Part,
  Project,
  ProjectInput,
  StockItem,
} from '../../../src/types';
import { BAND_EDGES } from '../../../src/utils/edges';

const CREATED_AT = '2026-03-02T09:00:00.000Z';

export const METRIC_LOCALE: Locale = {
  languageTag: 'en-GB',
  countryCode: 'GB',
  decimalSeparator: '.',
  currency: 'GBP',
  usesMetricSystem: true,
};

export const MILLIMETRE_FORMAT: DisplayFormat = {
  units: 'mm',
  fractionDenominator: 16,
  decimalSeparator: '.',
  languageTag: 'en-GB',
  currency: 'GBP',
};

export const INCH_FORMAT: DisplayFormat = { ...MILLIMETRE_FORMAT, units: 'in_frac' };

/** Millimetres, kerf 3, no trim, banding allowance 20. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project',
    name: 'Cabinet',
    units: 'mm',
    fractionDenominator: 16,
    kerfMm: 3,
    edgeTrimMm: 0,
    trimmedEdges: ['top', 'bottom', 'left', 'right'],
    endTrimMm: 0,
    cutDirection: 'best',
    objective: 'area',
    maxStageCount: null,
    bandingAllowanceMm: 20,
    isBandingDeducted: true,
    currency: 'GBP',
    nextPartNumber: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMaterial(overrides: Partial<Material> = {}): Material {
  return {
    id: 'plywood',
    name: 'Birch plywood',
    kind: 'sheet',
    thicknessMm: 18,
    hasGrain: true,
    kerfMm: null,
    trimMm: null,
    ...overrides,
  };
}

export const PLYWOOD = buildMaterial();
export const TIMBER = buildMaterial({
  id: 'timber',
  name: 'Oak 45 × 20',
  kind: 'linear',
  thicknessMm: null,
  hasGrain: false,
});

export function buildBandType(overrides: Partial<BandType> = {}): BandType {
  return {
    id: 'band',
    name: 'White ABS',
    widthMm: 23,
    thicknessMm: 0,
    pricePerMeterMinor: null,
    currency: 'GBP',
    ...overrides,
  };
}

export function buildBands(bandTypeId: string | null, edges: BandEdge[] = BAND_EDGES): EdgeBand[] {
  return edges.map(edge => ({ edge, bandTypeId }));
}

/** A fixed-grain plywood part, or a timber part when `widthMm` is null. */
export function buildPart(overrides: Partial<Part> = {}): Part {
  const partNumber = overrides.partNumber ?? 1;
  return {
    id: `part-${partNumber}`,
    projectId: 'project',
    partNumber,
    name: 'Shelf',
    materialId: overrides.widthMm === null ? TIMBER.id : PLYWOOD.id,
    lengthMm: 560,
    widthMm: 300,
    quantity: 1,
    grain: 'fixed',
    bands: [],
    sortIndex: partNumber - 1,
    ...overrides,
  };
}

/** Unlimited 2440 × 1220 plywood, or 2400 timber when `widthMm` is null. */
function buildStockItem(overrides: Partial<StockItem> = {}): StockItem {
  const isLinear = overrides.widthMm === null;
  return {
    id: 'stock-1',
    projectId: 'project',
    materialId: isLinear ? TIMBER.id : PLYWOOD.id,
    lengthMm: isLinear ? 2400 : 2440,
    widthMm: 1220,
    grain: isLinear ? 'none' : 'length',
    count: null,
    priceMinor: null,
    offcutId: null,
    ...overrides,
  };
}

export interface InputOverrides {
  project?: Partial<Project>;
  parts?: Partial<Part>[];
  stock?: Partial<StockItem>[];
  materials?: Material[];
  bandTypes?: BandType[];
}

/** Parts get the ids `part-1`, `part-2`, … and stock items `stock-1`, `stock-2`, … */
export function buildProjectInput({
  project,
  parts = [{}],
  stock = [{}],
  materials = [PLYWOOD, TIMBER],
  bandTypes = [],
}: InputOverrides = {}): ProjectInput {
  return {
    project: buildProject({ nextPartNumber: parts.length + 1, ...project }),
    parts: parts.map((part, index) => buildPart({ partNumber: index + 1, ...part })),
    stock: stock.map((item, index) => buildStockItem({ id: `stock-${index + 1}`, ...item })),
    materials,
    bandTypes,
  };
}
