import type { LengthFormat } from '../../types';
import { formatDecimal } from '../decimal';
import { MM_PER_UNIT, toLengthUnits } from './units';

const LENGTH_UNITS_PER_INCH = toLengthUnits(MM_PER_UNIT.in);

/** Whether `mm` is a whole number of 1/`denominator` inches. */
export function isExactInchFraction(mm: number, denominator: number): boolean {
  return (toLengthUnits(mm) * denominator) % LENGTH_UNITS_PER_INCH === 0;
}

/** Rounds to 1/`denominator` inch, which must be a power of two. Has no inch mark. */
export function formatInchFraction(mm: number, denominator: number): string {
  const stepCount = Math.round((toLengthUnits(Math.abs(mm)) * denominator) / LENGTH_UNITS_PER_INCH);
  const prefix = `${isExactInchFraction(mm, denominator) ? '' : '≈'}${mm < 0 ? '-' : ''}`;
  const whole = Math.floor(stepCount / denominator);
  let numerator = stepCount % denominator;
  if (numerator === 0) {
    return `${prefix}${whole}`;
  }
  let reducedDenominator = denominator;
  while (numerator % 2 === 0) {
    numerator /= 2;
    reducedDenominator /= 2;
  }
  return `${prefix}${whole === 0 ? '' : `${whole}-`}${numerator}/${reducedDenominator}`;
}

/** The text of a form field, without a unit: `562.5`, `23-1/4`. */
export function formatLengthInput(mm: number, format: LengthFormat): string {
  switch (format.units) {
    case 'mm':
      return formatDecimal(mm, 2, format.decimalSeparator);
    case 'in_dec':
      return formatDecimal(mm / MM_PER_UNIT.in, 3, format.decimalSeparator);
    case 'in_frac':
      return formatInchFraction(mm, format.fractionDenominator);
  }
}

/** `562.5`, `23-1/4"` */
export function formatLengthValue(mm: number, format: LengthFormat): string {
  const text = formatLengthInput(mm, format);
  return format.units === 'mm' ? text : `${text}"`;
}

function appendMillimetreUnit(text: string, format: LengthFormat): string {
  return format.units === 'mm' ? `${text} mm` : text;
}

/** `562.5 mm`, `23-1/4"` */
export function formatLength(mm: number, format: LengthFormat): string {
  return appendMillimetreUnit(formatLengthValue(mm, format), format);
}

/** `720 × 560`, or `720` when `widthMm` is null. */
export function formatSizeValue(
  lengthMm: number,
  widthMm: number | null,
  format: LengthFormat,
): string {
  const length = formatLengthValue(lengthMm, format);
  return widthMm === null ? length : `${length} × ${formatLengthValue(widthMm, format)}`;
}

/** `720 × 560 mm`, or `720 mm` when `widthMm` is null. */
export function formatSize(lengthMm: number, widthMm: number | null, format: LengthFormat): string {
  return appendMillimetreUnit(formatSizeValue(lengthMm, widthMm, format), format);
}

function formatTotal(value: number, format: LengthFormat): string {
  const isBelowPrecision = value > 0 && value < 0.005;
  return isBelowPrecision
    ? `<0${format.decimalSeparator}01`
    : formatDecimal(value, 2, format.decimalSeparator);
}

/** `2.98 m²`, `32 ft²` */
export function formatArea(areaMm2: number, format: LengthFormat): string {
  const unit = format.units === 'mm' ? 'm' : 'ft';
  return `${formatTotal(areaMm2 / MM_PER_UNIT[unit] ** 2, format)} ${unit}²`;
}

/** `2.08 m`, `6.82 ft` */
export function formatLongLength(mm: number, format: LengthFormat): string {
  const unit = format.units === 'mm' ? 'm' : 'ft';
  return `${formatTotal(mm / MM_PER_UNIT[unit], format)} ${unit}`;
}
