import { isAbsentMark } from '../cells/cellWords';
import { LINEAR_WIDTH } from '../cells/sizeCells';
import { isKnownHeader } from '../columns/findHeader';
import { matchHeader } from '../columns/matchHeader';
import { getDataRows } from '../columns/proposeMapping';
import type { ImportedPart, Mapping, Row, Table } from '../types';
import { getCell, type RowFormat } from './rowFormat';

// Checks that compare a row with the rest of its table.

function findUsualCellCount(rows: Row[]): number {
  const frequencies: number[] = [];
  let usualCount = 0;
  for (const { cells } of rows) {
    frequencies[cells.length] = (frequencies[cells.length] ?? 0) + 1;
    const lead = frequencies[cells.length] - (frequencies[usualCount] ?? 0);
    if (lead > 0 || (lead === 0 && cells.length < usualCount)) {
      usualCount = cells.length;
    }
  }
  return usualCount;
}

/**
 * An unquoted comma in `562,5` or in a name moves the later cells one column along, where they may
 * still be valid. Returns a test for such a row.
 */
export function createShiftedRowTest(table: Table, mapping: Mapping): (row: Row) => boolean {
  if (table.delimiter !== ',') {
    return () => false;
  }
  const { headerIndex, columns } = mapping;
  const usualCount = findUsualCellCount(getDataRows(table, headerIndex).filter(hasSeveralCells));
  const columnCount = headerIndex === null ? usualCount : table.rows[headerIndex].cells.length;
  // An empty extra cell hides a shift only if the last column may itself be empty.
  const isLastColumnRequired = [columns.quantity, columns.length, columns.width].includes(
    columnCount - 1,
  );
  return ({ cells }) =>
    cells.length > columnCount &&
    (cells.slice(columnCount).some(cell => cell !== '') ||
      (!isLastColumnRequired && cells.length > usualCount));
}

function hasSeveralCells(row: Row): boolean {
  return row.cells.length > 1;
}

/** Says whether `row` is a further header, and if so whether the mapping still applies below it. */
export function classifyHeaderRow(
  row: Row,
  header: Row | undefined,
  format: RowFormat,
): 'same' | 'different' | null {
  if (header === undefined || !hasSeveralCells(row) || !isKnownHeader(row)) {
    return null;
  }
  const isSame = Object.values(format.columns).every(
    index =>
      index === undefined ||
      matchHeader(row.cells[index] ?? '')?.meaning ===
        matchHeader(header.cells[index] ?? '')?.meaning,
  );
  return isSame ? 'same' : 'different';
}

/**
 * A part without a width is linear, unless its material has widths in other rows. Returns a test
 * for such a part. Where rows name no material, only a width such as "n/a" makes a part linear.
 */
export function createMissingWidthTest(
  parts: ImportedPart[],
  format: RowFormat,
): (part: ImportedPart) => boolean {
  const sheetNames = new Set(
    parts.filter(part => part.widthMm !== null).map(part => part.materialName?.toLowerCase()),
  );
  return part => {
    const cell = getCell(part.row, format.widthField, format);
    if (part.widthMm !== null || cell === LINEAR_WIDTH) {
      return false;
    }
    return part.materialName === null
      ? sheetNames.size > 0 && !isAbsentMark(cell)
      : sheetNames.has(part.materialName.toLowerCase());
  };
}
