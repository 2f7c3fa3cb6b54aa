import type { Parsed } from '../../../types';
import { getDecimalReadings, type DecimalSeparator } from '../../../utils/decimal';
import {
  findUnitByName,
  normalizeLengthText,
  parseLengthInNotation,
  type LengthNotation,
  type LengthUnit,
} from '../../../utils/length';
import { MAX_LENGTH_MM } from '../../../utils/limits';
import { acceptValue, rejectValue } from '../../../utils/parsed';
import { validateDimension } from '../../../utils/validation';
import type { ImportedSize } from '../types';
import { quoteCell } from './cellWords';

export interface SizeWithThickness extends ImportedSize {
  thicknessMm: number | null;
}

/** In a width cell, marks a part as linear whatever the other rows of its material are. */
export const LINEAR_WIDTH = 'linear';

const SIZE_SEPARATOR = /[x×х*]| by /i;
const NUMBER_WITH_SEPARATOR = /(?:\b\d+)?(?:[.,]\d+)+/g;
const DATE = /^(?:\d{1,2}[ .-]+[a-zäéû]{3}|[a-z]{3}[ -]\d|\d{1,4}[/.-]\d{1,2}([/.-])\d{2,4}$)/i;
const LENIENT_NOTATION: LengthNotation = { defaultUnit: 'mm', decimalSeparator: '.' };

/** Splits `720 x 560` into its lengths. */
export function splitSize(cell: string): string[] {
  return cell.split(SIZE_SEPARATOR).map(text => text.trim());
}

/** Whether the cell is one length, or several as in `720 x 560`. */
export function isSizeText(cell: string): boolean {
  return (
    /[\d¼-¾⅐-⅞]/.test(cell) &&
    !cell.endsWith(',') &&
    splitSize(cell).every(text => parseLengthInNotation(text, LENIENT_NOTATION).isValid)
  );
}

/** Returns the unit that is the whole of `text`, with or without brackets. */
export function readUnit(text: string): LengthUnit | null {
  return findUnitByName(normalizeLengthText(text).replace(/[()[\].]/g, ''));
}

function findDecimalSeparator(text: string): DecimalSeparator | null {
  const readings = getDecimalReadings(text);
  const isPoint = readings['.'] !== null && readings['.'] <= MAX_LENGTH_MM;
  const isComma = readings[','] !== null && readings[','] <= MAX_LENGTH_MM;
  if (isPoint === isComma) {
    return null;
  }
  return isPoint ? '.' : ',';
}

/** Returns the separator on which all of the unambiguous numbers in `cells` agree, if any. */
export function inferDecimalSeparator(cells: string[]): DecimalSeparator | null {
  const numbers = cells.join(' ').match(NUMBER_WITH_SEPARATOR) ?? [];
  const separators = new Set(Array.from(new Set(numbers), findDecimalSeparator));
  if (separators.has('.') === separators.has(',')) {
    return null;
  }
  return separators.has('.') ? '.' : ',';
}

export function isAmbiguousSize(cell: string): boolean {
  const unknownNotation = { ...LENIENT_NOTATION, decimalSeparator: null };
  return (
    isSizeText(cell) &&
    splitSize(cell).some(text => !parseLengthInNotation(text, unknownNotation).isValid)
  );
}

function describeProblem(cell: string, problem: string): string {
  if (problem.startsWith(cell)) {
    return problem;
  }
  if (/^(Must|Cannot)/.test(problem)) {
    return `${quoteCell(cell)} ${problem.toLowerCase()}`;
  }
  return DATE.test(cell)
    ? `${quoteCell(cell)} is a date. The spreadsheet may have changed a fraction`
    : `${quoteCell(cell)} is not a size`;
}

/** `label` names the column in the problem: "length “tbc” is not a size". */
export function readDimension(
  cell: string,
  label: string,
  notation: LengthNotation,
): Parsed<number> {
  if (cell === '') {
    return rejectValue(`${label} is missing`);
  }
  const length = validateDimension(parseLengthInNotation(cell, notation));
  return length.isValid ? length : rejectValue(`${label} ${describeProblem(cell, length.problem)}`);
}

/** The unit after the last length of `72 x 56 cm` applies to each length that has none. */
export function getSharedNotation(cell: string, notation: LengthNotation): LengthNotation {
  const unit = readUnit(/\D*$/.exec(normalizeLengthText(cell))?.[0] ?? '');
  return unit === null || unit === 'ft' ? notation : { ...notation, defaultUnit: unit };
}

/**
 * Reads one to three lengths. The smallest of three is the thickness, and a list that starts with
 * it is in the woodworking order T × W × L.
 */
export function readSize(
  cell: string,
  notation: LengthNotation,
  isWidthFirst: boolean,
): Parsed<SizeWithThickness> {
  const texts = splitSize(cell);
  if (texts.length > 3 || (texts.length > 1 && texts.includes(''))) {
    return rejectValue(`size ${quoteCell(cell)} is not length × width`);
  }
  const sharedNotation = getSharedNotation(cell.slice(-30), notation);
  const lengths: number[] = [];
  for (const text of texts) {
    const length = readDimension(text, 'size', sharedNotation);
    if (!length.isValid) {
      return length;
    }
    lengths.push(length.value);
  }
  const thicknessIndex = lengths.length === 3 ? lengths.lastIndexOf(Math.min(...lengths)) : -1;
  const sides = lengths.filter((_, index) => index !== thicknessIndex);
  const isReversed = isWidthFirst || (thicknessIndex === 0 && sides[0] <= sides[1]);
  const [lengthMm, widthMm = null] = isReversed ? sides.reverse() : sides;
  return acceptValue({ lengthMm, widthMm, thicknessMm: lengths[thicknessIndex] ?? null });
}
