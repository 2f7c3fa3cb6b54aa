import { sumBy } from '../../../utils/collections';
import { formatCount } from '../../../utils/text';
import { isUnbanded } from '../cells/bandCells';
import { quoteCell } from '../cells/cellWords';
import { isSizeText } from '../cells/sizeCells';
import { isKnownHeader } from '../columns/findHeader';
import { matchHeader } from '../columns/matchHeader';
import { findColumnField } from '../columns/proposeMapping';
import type { ImportedPart, Mapping, Row, Table } from '../types';

const MIN_USUAL_LENGTH_MM = 130;
const MIN_USUAL_WIDTH_MM = 3;
const MAX_USUAL_WIDTH_MM = 3_300;
const BAND_HEADER =
  /edg(e|ing)|band|kante|chant|canto|кромка|^(front|back|left|right|top|bottom)$/i;
const THICKNESS_HEADER = /thick|thk|dicke|stärke|épaisseur/i;
const TOTAL_HEADER = /total|cost|price|metres|meters|\(m\)/i;

function findUnitWarning(parts: ImportedPart[]): string | null {
  const smallParts = parts.filter(
    ({ lengthMm, widthMm }) =>
      Math.max(lengthMm, widthMm ?? 0) < MIN_USUAL_LENGTH_MM ||
      (widthMm ?? Infinity) < MIN_USUAL_WIDTH_MM,
  );
  if (2 * smallParts.length >= parts.length) {
    return 'These parts are very small. Check “Sizes are in”.';
  }
  return parts.some(part => Math.min(part.lengthMm, part.widthMm ?? 0) > MAX_USUAL_WIDTH_MM)
    ? 'Some parts are larger than any usual sheet. Check “Sizes are in”.'
    : null;
}

/** Cells alone cannot tell a thickness from a quantity, or which side follows the grain. */
function findGuessWarning(header: Row | undefined, parts: ImportedPart[]): string | null {
  const wideParts = parts.filter(part => (part.widthMm ?? 0) > part.lengthMm);
  const isAmbiguous = parts[0].thicknessMm !== null || 2 * wideParts.length > parts.length;
  return isAmbiguous && !(header && isKnownHeader(header))
    ? 'The columns are guessed from their numbers. Check the name above each one.'
    : null;
}

/** Whether a skipped column states a length or quantity that differs from the mapped one. */
function isConflictingColumn(index: number, header: Row, mapping: Mapping, rows: Row[]): boolean {
  const match = matchHeader(header.cells[index]);
  if (match?.meaning !== 'length' && match?.meaning !== 'quantity') {
    return false;
  }
  const mappedIndex = mapping.columns[match.meaning];
  return (
    mappedIndex !== undefined &&
    // Exports have several lengths, such as "Length" and "Length - final", with a known priority.
    (match.meaning === 'quantity' ||
      matchHeader(header.cells[mappedIndex] ?? '')?.rank === match.rank) &&
    rows.some(({ cells }) => cells[index] && cells[index] !== cells[mappedIndex])
  );
}

function findSkippedColumnWarning(
  header: Row,
  mapping: Mapping,
  parts: ImportedPart[],
): string | null {
  const rows = parts.map(part => part.row);
  const hasBands = parts.some(part => part.bands.length > 0);
  const skippedCells = header.cells.filter((cell, index) => {
    if (findColumnField(mapping.columns, index) !== null) {
      return false;
    }
    const isBandColumn =
      BAND_HEADER.test(cell) && (hasBands ? THICKNESS_HEADER.test(cell) : !TOTAL_HEADER.test(cell));
    return isBandColumn
      ? rows.some(({ cells }) => !isUnbanded(cells[index] ?? ''))
      : isConflictingColumn(index, header, mapping, rows);
  });
  return skippedCells.length > 0
    ? `Skipped, but may matter: ${skippedCells.map(quoteCell).join(', ')}.`
    : null;
}

function findSkippedRowWarning({ rows }: Table, { headerIndex }: Mapping): string | null {
  const skippedRows = rows
    .slice(0, headerIndex ?? 0)
    .filter(row => row.cells.filter(isSizeText).length >= 2);
  return skippedRows.length > 0
    ? `Left out above the header: ${formatCount(skippedRows.length, 'row')} with sizes.`
    : null;
}

function findTotalRowWarning(parts: ImportedPart[]): string | null {
  const lastPart = parts[parts.length - 1];
  const otherParts = parts.slice(0, -1);
  const isTotal =
    otherParts.length > 1 &&
    lastPart.name === '' &&
    otherParts.every(part => part.name !== '') &&
    lastPart.quantity === sumBy(otherParts, part => part.quantity);
  return isTotal ? `Row ${lastPart.row.lineNumber} looks like a total, not a part.` : null;
}

/** Lists the signs that `mapping` misreads the table as a whole. */
export function listTableWarnings(table: Table, mapping: Mapping, parts: ImportedPart[]): string[] {
  if (parts.length === 0) {
    return [];
  }
  const header = mapping.headerIndex === null ? undefined : table.rows[mapping.headerIndex];
  return [
    findUnitWarning(parts),
    findGuessWarning(header, parts),
    mapping.columns.quantity === undefined
      ? 'No column is set to Qty, so each row counts as one part.'
      : null,
    header ? findSkippedColumnWarning(header, mapping, parts) : null,
    findSkippedRowWarning(table, mapping),
    findTotalRowWarning(parts),
  ].filter(warning => warning !== null);
}
