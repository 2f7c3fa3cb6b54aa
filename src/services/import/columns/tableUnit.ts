import { normalizeLengthText, type LengthUnit } from '../../../utils/length';
import { splitSize } from '../cells/sizeCells';
import type { ColumnIndexes, Row, Table } from '../types';
import { findStatedUnit } from './matchHeader';

const FOOTER_ROW_COUNT = 3;
const SAMPLE_ROW_COUNT = 40;
const UNIT_REMARK = /(?:\b(?:units?|sizes|dimensions|measurements|einheit)\b|maße|unités?)\D*$/i;
const BRACKETED_WORDS = /[([]\D+[)\]]$/;
const INCH_NOTATION = /\d ?\/ ?\d+$|(?:"|in)$/;
/** A larger number without a unit is more likely to be millimetres than inches. */
const MAX_USUAL_INCHES = 150;

/** Finds the unit of a title or footer such as "All sizes in cm" or "Cut list (cm)". */
export function findRemarkUnit({ rows }: Table, headerIndex: number | null): LengthUnit | null {
  const footers = rows
    .slice(-FOOTER_ROW_COUNT)
    .filter(row => row.cells.filter(Boolean).length === 1);
  const units = [...rows.slice(0, headerIndex ?? 1), ...footers].map(row => {
    const text = row.cells.join(' ').trim();
    const [remark] = UNIT_REMARK.exec(text) ?? BRACKETED_WORDS.exec(text) ?? [''];
    // "in" is a unit only as the last word.
    return findStatedUnit(remark.replace(/\bin |'s\b/gi, ''));
  });
  return units.find(unit => unit !== null) ?? null;
}

/** Whether some sides have a fraction or an inch mark, and the others could be inches too. */
export function hasInchSizes(dataRows: Row[], { length, width, size }: ColumnIndexes): boolean {
  const texts = dataRows
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap(({ cells }) => cells.filter((_, index) => [length, width, size].includes(index)))
    .flatMap(splitSize)
    .map(normalizeLengthText);
  return (
    texts.some(text => INCH_NOTATION.test(text)) &&
    !texts.some(text => text.endsWith('m') || Number(text) > MAX_USUAL_INCHES)
  );
}
