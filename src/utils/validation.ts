import type { LengthFormat, Parsed } from '../types';
import { sumBy } from './collections';
import { getLenientReadings, type DecimalSeparator } from './decimal';
import { formatLength, getDefaultUnit, parseLength } from './length';
import {
  MAX_KERF_MM,
  MAX_LENGTH_MM,
  MAX_NAME_LENGTH,
  MAX_PART_INSTANCE_COUNT,
  MAX_PART_ROW_COUNT,
  MAX_QUANTITY,
  MAX_TRIM_MM,
} from './limits';
import { acceptValue, rejectValue } from './parsed';
import { collapseWhitespace, formatInteger } from './text';

function validateMaximum(
  length: Parsed<number>,
  maxMm: number,
  format: LengthFormat | null,
): Parsed<number> {
  if (!length.isValid || length.value <= maxMm) {
    return length;
  }
  const isInchFormat = format !== null && getDefaultUnit(format.units) === 'in';
  const conversion = isInchFormat ? ` (${formatLength(maxMm, format)})` : '';
  return rejectValue(`Must be at most ${formatInteger(maxMm)} mm${conversion}`);
}

/** Applies the range of a part or stock size. `format` adds the limit in inches to the problem. */
export function validateDimension(
  length: Parsed<number>,
  format: LengthFormat | null = null,
): Parsed<number> {
  return length.isValid && length.value === 0
    ? rejectValue('Must be greater than 0')
    : validateMaximum(length, MAX_LENGTH_MM, format);
}

export function parseDimension(text: string, format: LengthFormat): Parsed<number> {
  return validateDimension(parseLength(text, format), format);
}

export function parseKerf(text: string, format: LengthFormat): Parsed<number> {
  return validateMaximum(parseLength(text, format), MAX_KERF_MM, format);
}

export function parseTrim(text: string, format: LengthFormat): Parsed<number> {
  return validateMaximum(parseLength(text, format), MAX_TRIM_MM, format);
}

/** `1,000` is valid only when `decimalSeparator` tells whether it is one or a thousand. */
export function parseQuantity(
  text: string,
  decimalSeparator: DecimalSeparator | null = null,
): Parsed<number> {
  const { '.': pointValue, ',': commaValue } = getLenientReadings(text.trim());
  if (pointValue !== commaValue && decimalSeparator === null) {
    return rejectValue(`${text.trim()} is unclear. Write it with digits only`);
  }
  const quantity = decimalSeparator === ',' ? commaValue : pointValue;
  return quantity !== null &&
    Number.isInteger(quantity) &&
    quantity >= 1 &&
    quantity <= MAX_QUANTITY
    ? acceptValue(quantity)
    : rejectValue(`Must be a whole number from 1 to ${formatInteger(MAX_QUANTITY)}`);
}

/** Returns the name on one line. An empty name is valid. */
export function parseName(text: string): Parsed<string> {
  const name = collapseWhitespace(text);
  return name.length > MAX_NAME_LENGTH
    ? rejectValue(`Must be at most ${MAX_NAME_LENGTH} characters`)
    : acceptValue(name);
}

/** Returns why one project cannot hold all of `parts`, or null if it can. */
export function findPartLimitProblem(parts: readonly { quantity: number }[]): string | null {
  if (parts.length > MAX_PART_ROW_COUNT) {
    return `A project holds up to ${formatInteger(MAX_PART_ROW_COUNT)} rows of parts, and this would make ${formatInteger(parts.length)}.`;
  }
  const instanceCount = sumBy(parts, part => part.quantity);
  return instanceCount > MAX_PART_INSTANCE_COUNT
    ? `A project holds up to ${formatInteger(MAX_PART_INSTANCE_COUNT)} parts in all, and this would make ${formatInteger(instanceCount)}.`
    : null;
}
