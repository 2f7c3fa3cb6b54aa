import type { LengthFormat } from '../types';
import { MM_PER_UNIT } from './length';

// Banding is priced by the metre in a millimetre project, and by the foot in an inch project.

export function getBandPriceUnit({ units }: LengthFormat): { symbol: 'm' | 'ft'; name: string } {
  return units === 'mm' ? { symbol: 'm', name: 'metre' } : { symbol: 'ft', name: 'foot' };
}

function getMetresPerUnit(format: LengthFormat): number {
  return MM_PER_UNIT[getBandPriceUnit(format).symbol] / MM_PER_UNIT.m;
}

/** Converts to the price per unit of `format`, in whole minor units. */
export function toUnitPriceMinor(pricePerMeterMinor: number, format: LengthFormat): number {
  return Math.round(pricePerMeterMinor * getMetresPerUnit(format));
}

/** The result is not rounded, so that a price per foot gives exact totals. */
export function toPricePerMeterMinor(unitPriceMinor: number, format: LengthFormat): number {
  return unitPriceMinor / getMetresPerUnit(format);
}
