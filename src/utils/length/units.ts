import type { UnitSystem } from '../../types';

export type LengthUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft';

/** The integer unit of 1/40,000 mm holds 0.001 mm, 0.001" and 1/64" exactly. */
const LENGTH_UNITS_PER_MM = 40_000;

export const MM_PER_UNIT: Record<LengthUnit, number> = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: 25.4,
  ft: 304.8,
};

const UNIT_NAMES: Record<LengthUnit, string[]> = {
  mm: ['mm', 'мм', 'millimeter', 'millimeters', 'millimetre', 'millimetres'],
  cm: ['cm', 'см', 'centimeter', 'centimeters', 'centimetre', 'centimetres'],
  m: ['m', 'м', 'meter', 'meters', 'metre', 'metres'],
  in: ['"', 'in', 'ins', 'inch', 'inches', 'zoll'],
  ft: ["'", 'ft', 'foot', 'feet'],
};

const UNIT_BY_NAME = new Map(
  Object.entries(UNIT_NAMES).flatMap(([unit, names]) =>
    names.map(name => [name, unit as LengthUnit] as const),
  ),
);

/** `name` is in lower case, with straight quotes. */
export function findUnitByName(name: string): LengthUnit | null {
  return UNIT_BY_NAME.get(name) ?? null;
}

/** The unit of a number that is typed without one. */
export function getDefaultUnit(units: UnitSystem): LengthUnit {
  return units === 'mm' ? 'mm' : 'in';
}

/** Converts to the integer unit in which lengths are added and compared. */
export function toLengthUnits(mm: number): number {
  return Math.round(mm * LENGTH_UNITS_PER_MM);
}

export function toMillimetres(lengthUnits: number): number {
  return lengthUnits / LENGTH_UNITS_PER_MM;
}

/** Rounds to the nearest integer unit, which removes floating-point error. */
export function snapLength(mm: number): number {
  return toMillimetres(toLengthUnits(mm));
}

export function convertInchesToMm(inches: number): number {
  return snapLength(inches * MM_PER_UNIT.in);
}

/** Converts `value` from the default unit of `units`. */
export function convertToMm(value: number, units: UnitSystem): number {
  return units === 'mm' ? value : convertInchesToMm(value);
}
