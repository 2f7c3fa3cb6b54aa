import type { MaterialKind, UnitSystem } from '../types';
import { convertToMm } from './length';

export interface StockSize {
  lengthMm: number;
  widthMm: number | null;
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
  return STOCK_SIZES[kind][units === 'mm' ? 'mm' : 'in'].map(([length, width]) => ({
    lengthMm: convertToMm(length, units),
    widthMm: width === undefined ? null : convertToMm(width, units),
  }));
}
