import type { BandType } from '../../src/types';
import { convertInchesToMm } from '../../src/utils/length';
import type { MaterialValues } from '../../src/utils/materials';

function defineSheet(name: string, thicknessMm: number, hasGrain: boolean): MaterialValues {
  return { name, kind: 'sheet', thicknessMm, hasGrain, kerfMm: null, trimMm: null };
}

function defineLinear(name: string, kerfMm: number | null = null): MaterialValues {
  return { name, kind: 'linear', thicknessMm: null, hasGrain: false, kerfMm, trimMm: null };
}

export const BIRCH_PLYWOOD = defineSheet('Birch plywood', 18, true);
export const MAPLE_PLYWOOD = defineSheet('Maple plywood', convertInchesToMm(3 / 4), true);
export const MDF = defineSheet('MDF', 6, false);
export const OSB = defineSheet('OSB', 15, false);
export const LONG_NAMED_SHEET = defineSheet(
  'Moisture-resistant MDF, crown-cut walnut veneer on two faces',
  19,
  true,
);
export const OAK = defineLinear('Oak 45 × 20');
export const STEEL_TUBE = defineLinear('Steel tube 40 × 40', 2);

export const BIRCH_BAND: Omit<BandType, 'id'> = {
  name: 'Birch veneer',
  widthMm: 22,
  thicknessMm: 0,
  pricePerMeterMinor: 85,
  currency: 'GBP',
};

export const MAPLE_BAND: Omit<BandType, 'id'> = {
  name: 'Solid maple',
  widthMm: convertInchesToMm(7 / 8),
  thicknessMm: convertInchesToMm(1 / 8),
  pricePerMeterMinor: 240,
  currency: 'USD',
};

export const LONG_NAMED_BAND: Omit<BandType, 'id'> = {
  name: 'Pre-glued crown-cut walnut veneer, sanded and ready to lacquer',
  widthMm: 23,
  thicknessMm: 0.5,
  pricePerMeterMinor: 1_250,
  currency: 'GBP',
};
