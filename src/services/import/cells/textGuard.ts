import { isAbsentMark, isTotalsLabel } from './cellWords';

const FORMULA_START = /^[=+\-@＝＋－＠]/;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const NUMBER_OR_DATE = new RegExp(
  `^(?:\\d[\\d\\s.,/:e%-]*|${MONTH}[ /-]?\\d+|\\d+[ /-]?${MONTH}|true|false)$`,
  'i',
);

function isGuardNeeded(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  return (
    FORMULA_START.test(bareText) ||
    NUMBER_OR_DATE.test(bareText) ||
    isAbsentMark(bareText) ||
    isTotalsLabel(bareText)
  );
}

/** Prefixes an apostrophe to text that a spreadsheet or the importer would not read as text. */
export function guardText(text: string): string {
  return isGuardNeeded(text) ? `'${text}` : text;
}

/** The inverse of `guardText`. */
export function unguardText(cell: string): string {
  return cell[0] === "'" && isGuardNeeded(cell) ? cell.slice(1) : cell;
}
