import type { Parsed } from '../../../types';
import { MAX_PART_ROW_COUNT } from '../../../utils/limits';
import { acceptValue, rejectValue } from '../../../utils/parsed';
import { formatInteger } from '../../../utils/text';
import { isSizeText } from '../cells/sizeCells';
import { MAX_HEADER_INDEX } from '../columns/findHeader';
import { matchHeader } from '../columns/matchHeader';
import type { Delimiter, Table } from '../types';
import { splitRows } from './splitRows';

/** In order of preference: a comma is the most likely to occur inside a cell. */
const DELIMITERS: Delimiter[] = ['\t', ';', '|', ','];

const SAMPLE_CHARACTER_COUNT = 8_000;
const SAMPLE_ROW_COUNT = 30;
const MAX_ROW_COUNT = MAX_PART_ROW_COUNT + MAX_HEADER_INDEX + 1;
const MAX_LINE_COUNT = 10 * MAX_PART_ROW_COUNT;
const TOO_MANY_ROWS = `This list has more than ${formatInteger(MAX_PART_ROW_COUNT)} rows, the most that a project holds. Split it between projects.`;
const DELIMITER_DECLARATION = /^"?sep=([\t;|,])"?[\t;|, ]*(?=\n|$)/i;
const BLANK_CHARACTERS = '\n\t;|, ';

/** Spreadsheets can append a million rows that hold only delimiters. */
function removeTrailingBlankLines(text: string): string {
  let end = text.length;
  while (end > 0 && BLANK_CHARACTERS.includes(text[end - 1])) {
    end--;
  }
  const lineEnd = text.indexOf('\n', end);
  return lineEnd === -1 ? text : text.slice(0, lineEnd);
}

/** Counts the cells that `delimiter` isolates as a size or a known header. */
function scoreDelimiter(sample: string, delimiter: Delimiter): number {
  const rows = splitRows(sample, delimiter, SAMPLE_ROW_COUNT);
  const cells = rows.flatMap(row => (row.cells.length > 1 ? row.cells : []));
  const distinctCells = Array.from(new Set(cells));
  const headerCount = distinctCells.filter(cell => matchHeader(cell) !== null).length;
  const sizeCells = new Set(distinctCells.filter(cell => !cell.includes('\t') && isSizeText(cell)));
  return headerCount + cells.filter(cell => sizeCells.has(cell)).length;
}

/** Papa Parse's own detection takes the decimal commas of a tab-separated block for delimiters. */
function detectDelimiter(text: string): Delimiter {
  const sample = text.slice(0, SAMPLE_CHARACTER_COUNT);
  const candidates = DELIMITERS.filter(delimiter => sample.includes(delimiter));
  if (candidates.length <= 1) {
    return candidates[0] ?? '\t';
  }
  const scores = candidates.map(delimiter => scoreDelimiter(sample, delimiter));
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** Splits pasted or decoded text into rows. The delimiter is detected unless one is given. */
export function readTable(text: string, chosenDelimiter: Delimiter | null = null): Parsed<Table> {
  const normalizedText = text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
  const declaration = DELIMITER_DECLARATION.exec(normalizedText);
  const body = removeTrailingBlankLines(normalizedText.slice(declaration?.[0].length ?? 0));
  if (body.split('\n', MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    return rejectValue(TOO_MANY_ROWS);
  }
  const delimiter =
    chosenDelimiter ?? (declaration ? (declaration[1] as Delimiter) : detectDelimiter(body));
  const rows = splitRows(body, delimiter, MAX_ROW_COUNT + 1);
  if (rows.length > MAX_ROW_COUNT) {
    return rejectValue(TOO_MANY_ROWS);
  }
  return rows.length === 0
    ? rejectValue('This list has no rows. Each row needs at least a length.')
    : acceptValue({ delimiter, rows });
}
