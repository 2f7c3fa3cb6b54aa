import type { MaterialKind, UnitSystem } from '../types';
import { convertToMm } from './length';

export interface StockSize {
  lengthMm: number;
  widthMm: number | null;
}

/** In a project's units. A linear size has no width. */
export type SizeInUnits = [length: number, width?: number];

/** Most common first. */
const STOCK_SIZES: Record<MaterialKind, Record<'mm' | 'in', SizeInUnits[]>> = {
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

export function convertSizeToMm([length, width]: SizeInUnits, units: UnitSystem): StockSize {
  return {
    lengthMm: convertToMm(length, units),
    widthMm: width === undefined ? null : convertToMm(width, units),
  };
}

export function listCommonStockSizes(kind: MaterialKind, units: UnitSystem): StockSize[] {
  return STOCK_SIZES[kind][units === 'mm' ? 'mm' : 'in'].map(size => convertSizeToMm(size, units));
}
