import type { LengthFormat } from '../../../types';
import { formatDecimal } from '../../../utils/decimal';
import {
  formatInchFraction,
  getDefaultUnit,
  isExactInchFraction,
  MM_PER_UNIT,
} from '../../../utils/length';

/** Enough for any multiple of 1/40,000 mm, and for 1/64". */
const EXACT_DIGIT_COUNT = 6;

/** `Length (mm)` */
export function formatLengthHeader(label: string, format: LengthFormat): string {
  return `${label} (${getDefaultUnit(format.units)})`;
}

function formatMillimetres(mm: number, { decimalSeparator }: LengthFormat): string {
  const text = formatDecimal(mm, EXACT_DIGIT_COUNT, decimalSeparator);
  // 1.588 could be read as 1588 with grouped digits, and 1.5880 cannot.
  return /^[1-9]\d?[.,]\d{3}$/.test(text) ? `${text}0` : text;
}

/** Never rounds: a length with no exact form in inches is written in millimetres. */
export function formatExactLength(mm: number, format: LengthFormat): string {
  if (format.units === 'in_frac' && isExactInchFraction(mm, 64)) {
    return `${formatInchFraction(mm, 64)}"`;
  }
  if (format.units !== 'mm' && (isExactInchFraction(mm, 1000) || isExactInchFraction(mm, 64))) {
    return `${formatDecimal(mm / MM_PER_UNIT.in, EXACT_DIGIT_COUNT, format.decimalSeparator)}"`;
  }
  return `${formatMillimetres(mm, format)} mm`;
}

/**
 * A field under `formatLengthHeader`. A decimal in the header's unit is a bare number, and a
 * fraction keeps its inch mark, which stops a spreadsheet from turning 3/4 into a date.
 */
export function formatLengthField(mm: number, format: LengthFormat): string {
  const text = formatExactLength(mm, format);
  if (format.units === 'in_frac') {
    return text;
  }
  return text.replace(format.units === 'mm' ? ' mm' : '"', '');
}
