import { isSizeText } from '../cells/sizeCells';
import type { Row } from '../types';
import type { HeaderMeaning } from './headerSynonyms';
import { matchHeader } from './matchHeader';

/** The most rows that may stand above the header. */
export const MAX_HEADER_INDEX = 50;

const SIZE_MEANINGS: HeaderMeaning[] = ['length', 'sawLength', 'size', 'height', 'width'];

function hasSizeCell(row: Row): boolean {
  return row.cells.some(isSizeText);
}

function listMeanings(row: Row): HeaderMeaning[] {
  return row.cells.flatMap(cell => matchHeader(cell)?.meaning ?? []);
}

/** Whether the row names a size column and holds no size itself. */
export function isKnownHeader(row: Row): boolean {
  if (hasSizeCell(row)) {
    return false;
  }
  const meanings = listMeanings(row);
  const isRecognized = meanings.length >= Math.min(2, row.cells.length);
  return isRecognized && meanings.some(meaning => SIZE_MEANINGS.includes(meaning));
}

/** The second line of a header, as in T, W and L below "Finished size". */
function isSubheader(row: Row | undefined): boolean {
  return row !== undefined && row.cells[0] === '' && isKnownHeader(row);
}

/** Returns the header, with the gaps of a second header line filled from the first. */
export function getFullHeader(rows: Row[], headerIndex: number): Row {
  const header = rows[headerIndex];
  const firstLine = rows[headerIndex - 1];
  if (firstLine === undefined || !isSubheader(header)) {
    return header;
  }
  return {
    ...header,
    cells: header.cells.map((cell, index) => cell || (firstLine.cells[index] ?? '')),
  };
}

/** A header in unknown words is the row of text that spans the first row with a size. */
function findUnknownHeaderIndex(rows: Row[]): number | null {
  const dataIndex = rows.findIndex(row => row.cells.filter(isSizeText).length >= 2);
  const candidate = rows[dataIndex - 1];
  const isSpanning =
    candidate !== undefined &&
    !hasSizeCell(candidate) &&
    rows[dataIndex].cells.every((cell, index) => !isSizeText(cell) || candidate.cells[index]);
  return isSpanning ? dataIndex - 1 : null;
}

/** Prefers a header with a name column, since a table of stock sizes may come first. */
export function findHeaderIndex(rows: Row[]): number | null {
  const leadingRows = rows.slice(0, MAX_HEADER_INDEX + 1);
  let firstIndex: number | null = null;
  for (let index = 0; index < leadingRows.length; index++) {
    if (isKnownHeader(leadingRows[index])) {
      if (listMeanings(leadingRows[index]).includes('name')) {
        return isSubheader(leadingRows[index + 1]) ? index + 1 : index;
      }
      firstIndex ??= index;
    }
  }
  return firstIndex ?? findUnknownHeaderIndex(leadingRows);
}
