import { MM_PER_UNIT, parseLengthInNotation, type LengthUnit } from '../../../utils/length';
import { isBlankOrAbsent, readFlag } from '../cells/cellWords';
import { isSizeText, splitSize } from '../cells/sizeCells';
import type { Row } from '../types';

/** What the first rows of a column hold. `code` is an identifier such as `A` or `S-001`. */
export interface ColumnProfile {
  index: number;
  content: 'empty' | 'number' | 'size' | 'flag' | 'code' | 'text';
  cells: string[];
  /** The median of a `number` column, in the unit of the table. */
  median: number;
  isInteger: boolean;
  /** Whether the cells are integers that rise from row to row. */
  isRising: boolean;
  /** Whether they rise by one, over at least two rows. */
  isConsecutive: boolean;
}

const SAMPLE_ROW_COUNT = 20;
const INTEGER = /^\d+(?:[.,]00?)?$/;
const CODE = /^(?:[A-Z]{1,2}|[A-Za-z]{0,2}[#._-]?\d+[a-z]?)$/;

function classifyCells(cells: string[], index: number): ColumnProfile['content'] {
  if (cells.length === 0) {
    return 'empty';
  }
  const sizeCells = cells.filter(isSizeText);
  // Names usually stand first, and some of them may be numbers.
  if (sizeCells.length * (index === 0 ? 2 : 3) >= cells.length) {
    return sizeCells.some(cell => splitSize(cell).length > 1) ? 'size' : 'number';
  }
  if (cells.every(cell => readFlag(cell) !== null)) {
    return 'flag';
  }
  return cells.every(cell => CODE.test(cell)) ? 'code' : 'text';
}

export function profileColumn(rows: Row[], index: number, unit: LengthUnit): ColumnProfile {
  const cells = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row => row.cells[index] ?? '')
    .filter(cell => !isBlankOrAbsent(cell));
  const numbers = cells.flatMap(cell => {
    const length = parseLengthInNotation(cell, { defaultUnit: unit, decimalSeparator: '.' });
    return length.isValid ? [{ cell, value: length.value / MM_PER_UNIT[unit] }] : [];
  });
  const values = numbers.map(({ value }) => value);
  const integerCount = numbers.filter(({ cell }) => INTEGER.test(cell)).length;
  const isInteger = integerCount > 0 && integerCount >= numbers.length * 0.75;
  const isRising = isInteger && values.every((value, row) => row === 0 || value > values[row - 1]);
  const span = Math.round(values[values.length - 1] - values[0]);
  return {
    index,
    content: classifyCells(cells, index),
    cells,
    median: [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0,
    isInteger,
    isRising,
    isConsecutive: isRising && span > 0 && span === values.length - 1,
  };
}

export function countColumns(rows: Row[]): number {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
}
