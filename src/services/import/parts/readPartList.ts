import type { Parsed } from '../../../types';
import { rejectValue } from '../../../utils/parsed';
import { formatCount } from '../../../utils/text';
import { isAmbiguousSize, isSizeText } from '../cells/sizeCells';
import { getDataRows, hasLengthColumn } from '../columns/proposeMapping';
import type { ImportedPart, InvalidRow, Mapping, PartList, Row, Table } from '../types';
import { readPart, type ReadContext } from './readPart';
import { classifyHeaderRow, createMissingWidthTest, createShiftedRowTest } from './rowChecks';
import { createRowFormat, listSizeCells } from './rowFormat';

const MAX_CELL_WARNING_COUNT = 4;
const MIN_USUAL_LENGTH_MM = 130;
const MAX_USUAL_WIDTH_MM = 3_300;

function readRows(table: Table, mapping: Mapping, context: ReadContext): Parsed<ImportedPart>[] {
  const header = mapping.headerIndex === null ? undefined : table.rows[mapping.headerIndex];
  const isShiftedRow = createShiftedRowTest(table, mapping);
  let foreignHeader: Row | null = null;
  return getDataRows(table, mapping.headerIndex).map(row => {
    const part = isShiftedRow(row)
      ? rejectValue('has too many cells. Put quotes around a name or size that has a comma')
      : readPart(row, context);
    const headerKind = part.isValid ? null : classifyHeaderRow(row, header, context.format);
    if (headerKind !== null) {
      foreignHeader = headerKind === 'different' ? row : null;
      return rejectValue('a header, not a part');
    }
    if (foreignHeader !== null) {
      return rejectValue(`is under the different header of row ${foreignHeader.lineNumber}`);
    }
    const isTitle =
      !part.isValid && row.cells.filter(Boolean).length === 1 && !row.cells.some(isSizeText);
    return isTitle ? rejectValue('has no sizes') : part;
  });
}

function listTableWarnings(table: Table, mapping: Mapping, parts: ImportedPart[]): string[] {
  if (parts.length === 0) {
    return [];
  }
  const warnings: string[] = [];
  if (parts.every(part => Math.max(part.lengthMm, part.widthMm ?? 0) < MIN_USUAL_LENGTH_MM)) {
    warnings.push('These parts are all very small. Check “Sizes are in”.');
  } else if (parts.some(part => Math.min(part.lengthMm, part.widthMm ?? 0) > MAX_USUAL_WIDTH_MM)) {
    warnings.push('Some parts are larger than any usual sheet. Check “Sizes are in”.');
  }
  if (mapping.columns.quantity === undefined) {
    warnings.push('No column is set to Qty, so each row counts as one part.');
  }
  const skippedRows = table.rows
    .slice(0, mapping.headerIndex ?? 0)
    .filter(row => row.cells.filter(isSizeText).length >= 2);
  if (skippedRows.length > 0) {
    warnings.push(
      `Left out above the header: ${formatCount(skippedRows.length, 'row')} with sizes.`,
    );
  }
  return warnings;
}

/** Reads every row below the header as a part, or says why it is none. */
export function readPartList(table: Table, mapping: Mapping): PartList {
  const rows = getDataRows(table, mapping.headerIndex);
  const format = createRowFormat(table, mapping);
  const context: ReadContext = { format, bandTypeCache: new Map(), warnings: new Set() };
  const outcomes = hasLengthColumn(mapping.columns)
    ? readRows(table, mapping, context)
    : rows.map(() => rejectValue('no column is set to Length'));
  const isWidthMissing = createMissingWidthTest(
    outcomes.flatMap(outcome => (outcome.isValid ? [outcome.value] : [])),
    format,
  );
  const parts: ImportedPart[] = [];
  const invalidRows: InvalidRow[] = [];
  outcomes.forEach((outcome, index) => {
    if (outcome.isValid && !isWidthMissing(outcome.value)) {
      parts.push(outcome.value);
    } else {
      const problem = outcome.isValid ? 'width is missing' : outcome.problem;
      invalidRows.push({ ...rows[index], problem });
    }
  });
  return {
    parts,
    invalidRows,
    warnings: [
      ...listTableWarnings(table, mapping, parts),
      ...Array.from(context.warnings).slice(0, MAX_CELL_WARNING_COUNT),
    ],
    hasAmbiguousNumbers:
      format.decimalSeparator === null &&
      listSizeCells(invalidRows, mapping.columns).some(isAmbiguousSize),
  };
}
