import type { Job, JobPart, JobStock } from '../../../src/types';

type PartFields = Omit<JobPart, 'id'>;
type StockFields = Omit<JobStock, 'id'>;

export function buildJobPart(
  quantity: number,
  lengthMm: number,
  widthMm: number | null = null,
  grain: JobPart['grain'] = 'fixed',
): PartFields {
  return { quantity, lengthMm, widthMm, grain };
}

export function buildJobStock(
  lengthMm: number,
  widthMm: number | null = null,
  overrides: Partial<StockFields> = {},
): StockFields {
  return {
    lengthMm,
    widthMm,
    grain: 'length',
    count: null,
    priceMinor: null,
    isOffcut: false,
    ...overrides,
  };
}

/** Defaults to 2440 × 1220 sheets with kerf 3 and no trim. Ids are `part-0`, `stock-0` and so on. */
export function buildJob(
  parts: PartFields[],
  overrides: Partial<Omit<Job, 'parts' | 'stock'>> & { stock?: StockFields[] } = {},
): Job {
  const { stock = [buildJobStock(2440, 1220)], kind = 'sheet' } = overrides;
  return {
    kerfMm: 3,
    trimMm: 0,
    trimmedEdges: kind === 'sheet' ? ['top', 'bottom', 'left', 'right'] : ['left', 'right'],
    cutDirection: 'best',
    maxStageCount: null,
    objective: 'area',
    ...overrides,
    kind,
    stock: stock.map((fields, index) => ({ ...fields, id: `stock-${index}` })),
    parts: parts.map((fields, index) => ({ ...fields, id: `part-${index}` })),
  };
}
