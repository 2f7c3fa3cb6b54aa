import type { LengthFormat, Parsed } from '../../types';
import { getLenientReadings, type DecimalSeparator } from '../decimal';
import { MAX_LENGTH_MM } from '../limits';
import { acceptValue, rejectValue } from '../parsed';
import { findUnitByName, getDefaultUnit, MM_PER_UNIT, snapLength, type LengthUnit } from './units';

/** The defaults for a unit or a decimal separator that the text of a length does not state. */
export interface LengthNotation {
  defaultUnit: LengthUnit;
  /** Decides whether `1,200` is 1200 or 1.2. Null when it is not known. */
  decimalSeparator: DecimalSeparator | null;
}

const MAX_TEXT_LENGTH = 60;
const PLAIN_NUMBER = /^\d{1,5}(?:[.,]\d{1,2})?(?: ?mm)?$/;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+/g;
const FEET_AND_INCHES = /^(\d+) ?(?:'|ft\.?|feet|foot)[ -]*(\d.*)$/;
const APOSTROPHE_GROUPING = /^\d+'\d{3}(?![\d/])/;
const AMOUNT_AND_UNIT = /^([\d.,](?:[\d.,' /+-]*[\d.,])?) ?(\D*?)\.?$/;
const FRACTION = /^(?:(\d+)(?: ?[+-] ?| ))?(\d+) ?\/ ?(\d{1,3})$/;

/** Reduces typographic variants to lower case, straight quotes, `-`, `n/d` and single spaces. */
export function normalizeLengthText(text: string): string {
  return text
    .replace(VULGAR_FRACTION, fraction => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[‘’′´`]/g, "'")
    .replace(/''|["“”″]+/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/^\s*[≈~]/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function rejectUnreadable({ defaultUnit }: LengthNotation): Parsed<never> {
  const example = defaultUnit === 'in' ? '23-1/4 or 23.25' : '720';
  return rejectValue(`Enter a size such as ${example}`);
}

function parseFraction(match: RegExpExecArray): Parsed<number> {
  const [text, whole, numerator, denominator] = match;
  // Timber thickness is given as 5/4 or 8/4, but 231/4 is 23-1/4 without its separator.
  const isQuarterNotation = whole === undefined && numerator.length === 1 && denominator === '4';
  if (Number(numerator) >= Number(denominator) && !isQuarterNotation) {
    return rejectValue(`${text} is unclear. Write fractions as 23-1/4`);
  }
  return acceptValue(Number(whole ?? 0) + Number(numerator) / Number(denominator));
}

function parseAmount(text: string, unit: LengthUnit, notation: LengthNotation): Parsed<number> {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    return parseFraction(fraction);
  }
  const { '.': pointValue, ',': commaValue } = getLenientReadings(text);
  if (pointValue === null || commaValue === null) {
    return rejectUnreadable(notation);
  }
  const decimalValue = Math.min(pointValue, commaValue);
  const groupedValue = Math.max(pointValue, commaValue);
  // A thousand of any larger unit is past the length limit, so only millimetres are grouped.
  if (pointValue === commaValue || unit !== 'mm') {
    return acceptValue(decimalValue);
  }
  if (notation.decimalSeparator !== null) {
    return acceptValue(notation.decimalSeparator === '.' ? pointValue : commaValue);
  }
  return groupedValue > MAX_LENGTH_MM
    ? acceptValue(decimalValue)
    : rejectValue(`${text} could mean ${groupedValue} or ${decimalValue}`);
}

function parseAmountAndUnit(text: string, notation: LengthNotation): Parsed<number> {
  const match = AMOUNT_AND_UNIT.exec(text);
  const unit = match?.[2] ? findUnitByName(match[2]) : notation.defaultUnit;
  if (!match || unit === null) {
    return rejectUnreadable(notation);
  }
  const amount = parseAmount(match[1], unit, notation);
  return amount.isValid ? acceptValue(snapLength(amount.value * MM_PER_UNIT[unit])) : amount;
}

/** Returns millimetres, snapped to the integer unit. Zero is valid, and there is no upper limit. */
export function parseLengthInNotation(text: string, notation: LengthNotation): Parsed<number> {
  // Most cells of an import take this fast path.
  if (PLAIN_NUMBER.test(text)) {
    const unit = text.endsWith('mm') ? 'mm' : notation.defaultUnit;
    return acceptValue(snapLength(parseFloat(text.replace(',', '.')) * MM_PER_UNIT[unit]));
  }
  const normalizedText = text.length > MAX_TEXT_LENGTH ? '' : normalizeLengthText(text);
  if (/^- ?[\d.,]/.test(normalizedText)) {
    return rejectValue('Cannot be negative');
  }
  const feet = FEET_AND_INCHES.exec(normalizedText);
  if (!feet || APOSTROPHE_GROUPING.test(normalizedText)) {
    return parseAmountAndUnit(normalizedText, notation);
  }
  const rest = parseAmountAndUnit(feet[2], { ...notation, defaultUnit: 'in' });
  return rest.isValid
    ? acceptValue(snapLength(Number(feet[1]) * MM_PER_UNIT.ft + rest.value))
    : rest;
}

/** Reads a form field. A typed unit overrides the unit of `format`. */
export function parseLength(text: string, format: LengthFormat): Parsed<number> {
  return parseLengthInNotation(text, {
    defaultUnit: getDefaultUnit(format.units),
    decimalSeparator: format.decimalSeparator,
  });
}
