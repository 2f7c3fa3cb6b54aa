import Papa from 'papaparse';
import type { Delimiter, Row } from '../types';

const MAX_COLUMN_COUNT = 100;
const MAX_CELL_LENGTH = 2_000;
const SPACE_BEFORE_QUOTE = /([,;|]) +"(?!")/g;
const TEXT_FORMULA = /^="(.*)"$/;

function cleanCell(cell: string): string {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH);
  return text[0] === '=' ? text.replace(TEXT_FORMULA, '$1') : text;
}

function appendRow(rows: Row[], cells: string[], lineNumber: number): void {
  const cleanCells = cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
  if (cleanCells.some(cell => cell !== '')) {
    rows.push({ lineNumber, cells: cleanCells });
  }
}

/** Two stray quotes on different lines make valid CSV in which one cell holds whole rows. */
function isRowInsideCell(cell: string, cellCount: number, delimiter: Delimiter): boolean {
  return cell.includes('\n') && cell.split(delimiter).length >= Math.max(cellCount, 3);
}

/** Returns null if the quoting is malformed. */
function splitQuotedRows(text: string, delimiter: Delimiter, maxRowCount: number): Row[] | null {
  const rows: Row[] = [];
  let lineNumber = 1;
  let isMalformed = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      const lineCount = cells.join('').split('\n').length;
      isMalformed =
        errors.length > 0 ||
        (lineCount > 1 && cells.some(cell => isRowInsideCell(cell, cells.length, delimiter)));
      appendRow(rows, cells, lineNumber);
      lineNumber += lineCount;
      if (isMalformed || rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return isMalformed ? null : rows;
}

/** Confines a stray quote to its own line, where it is read as an ordinary character. */
function splitLines(text: string, delimiter: Delimiter, maxRowCount: number): Row[] {
  const rows: Row[] = [];
  const lines = text.split('\n');
  for (let index = 0; index < lines.length && rows.length < maxRowCount; index++) {
    const line = lines[index];
    const quotedCells = line.includes('"') ? splitQuotedRows(line, delimiter, 1)?.[0]?.cells : null;
    appendRow(rows, quotedCells ?? line.split(delimiter), index + 1);
  }
  return rows;
}

/** Returns the first `maxRowCount` non-empty rows of `text`, whose line ends are LF. */
export function splitRows(text: string, delimiter: Delimiter, maxRowCount: number): Row[] {
  const compactText = text.replace(SPACE_BEFORE_QUOTE, (match, mark) =>
    mark === delimiter ? `${mark}"` : match,
  );
  return (
    splitQuotedRows(compactText, delimiter, maxRowCount) ??
    splitLines(compactText, delimiter, maxRowCount)
  );
}
