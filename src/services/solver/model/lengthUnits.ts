// The checker uses the conversions in utils. The solver has its own, so that they share no fault.

/** 1/40,000 mm holds 0.001 mm, 0.001 inch and 1/64 inch exactly. */
const UNITS_PER_MILLIMETRE = 40_000;

export function toUnits(lengthMm: number): number {
  return Math.round(lengthMm * UNITS_PER_MILLIMETRE);
}

export function toMillimetres(units: number): number {
  return units / UNITS_PER_MILLIMETRE;
}
