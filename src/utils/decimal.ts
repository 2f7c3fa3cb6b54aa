import type { Locale } from '../types';

export type DecimalSeparator = Locale['decimalSeparator'];

/** The values that a number has under each decimal separator, or null where it is malformed. */
type DecimalReadings = Record<DecimalSeparator, number | null>;

const PATTERN_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d{0,12}|[1-9]\d{0,2}(?:[, ']\d{3}){1,3})(?:\.(\d{0,20}))?$/,
  ',': /^(\d{0,12}|[1-9]\d{0,2}(?:[. ']\d{3}){1,3})(?:,(\d{0,20}))?$/,
};

function readDecimal(text: string, separator: DecimalSeparator): number | null {
  const match = PATTERN_BY_SEPARATOR[separator].exec(text);
  if (!match || (!match[1] && !match[2])) {
    return null;
  }
  return Number(`${match[1].replace(/\D/g, '')}.${match[2] ?? ''}`);
}

/** Reads an unsigned number with optional digit grouping. `1,200` has two different readings. */
export function getDecimalReadings(text: string): DecimalReadings {
  return { '.': readDecimal(text, '.'), ',': readDecimal(text, ',') };
}

/** Like `getDecimalReadings`, but a number that is valid under one separator has both readings. */
export function getLenientReadings(text: string): DecimalReadings {
  const { '.': pointValue, ',': commaValue } = getDecimalReadings(text);
  return { '.': pointValue ?? commaValue, ',': commaValue ?? pointValue };
}

/** Reads either decimal separator. `preferredSeparator` decides when both give a number. */
export function parseDecimal(text: string, preferredSeparator: DecimalSeparator): number | null {
  return getLenientReadings(text)[preferredSeparator];
}

/** Rounds to at most `maxDigitCount` decimals, without trailing zeros or digit grouping. */
export function formatDecimal(
  value: number,
  maxDigitCount: number,
  separator: DecimalSeparator,
): string {
  const scale = 10 ** maxDigitCount;
  // The addend rounds halves up even when their binary representation is slightly below.
  const text = String(Math.round(value * scale + 1e-6) / scale);
  return separator === '.' ? text : text.replace('.', separator);
}
