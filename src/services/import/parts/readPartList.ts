import type { Parsed } from '../../../types';
import { rejectValue } from '../../../utils/parsed';
import { hasMaterialWord } from '../cells/cellWords';
import { isAmbiguousSize, isSizeText } from '../cells/sizeCells';
import { getDataRows, hasLengthColumn } from '../columns/proposeMapping';
import type { ImportedPart, InvalidRow, Mapping, PartList, Row, Table } from '../types';
import type { ReadContext } from './readContext';
import { readPart } from './readPart';
import { classifyHeaderRow, createMissingWidthTest, createShiftedRowTest } from './rowChecks';
import { createRowFormat, listSizeCells } from './rowFormat';
import { listTableWarnings } from './tableWarnings';

const MAX_CELL_WARNING_COUNT = 4;
const STOCK_HEADING = /^(?:available )?(?:stock(?: sheets| sizes)?|sheets available):?$/i;

/** Returns the text of a row that has one cell, which is not a size. */
function readHeading({ cells }: Row): string | null {
  const texts = cells.filter(Boolean);
  return texts.length === 1 && !isSizeText(texts[0]) ? texts[0] : null;
}

/** The digit tells "18mm oak" from "Oak top", which is a part that lacks its sizes. */
function isMaterialHeading(heading: string): boolean {
  return hasMaterialWord(heading) && /\d/.test(heading);
}

function readRows(table: Table, mapping: Mapping, context: ReadContext): Parsed<ImportedPart>[] {
  const header = mapping.headerIndex === null ? undefined : table.rows[mapping.headerIndex];
  const isShiftedRow = createShiftedRowTest(table, mapping);
  let foreignHeader: Row | null = null;
  let stockHeading: Row | null = null;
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
    const heading = part.isValid ? null : readHeading(row);
    if (heading === null) {
      return stockHeading
        ? rejectValue(`is stock, under the heading of row ${stockHeading.lineNumber}`)
        : part;
    }
    stockHeading = STOCK_HEADING.test(heading) ? row : null;
    if (mapping.columns.material === undefined && isMaterialHeading(heading)) {
      context.headingMaterial = heading;
      return rejectValue('a heading, used as the material of the rows below');
    }
    return rejectValue('has no sizes');
  });
}

/** Reads every row below the header as a part, or says why it is none. */
export function readPartList(table: Table, mapping: Mapping): PartList {
  const rows = getDataRows(table, mapping.headerIndex);
  const format = createRowFormat(table, mapping);
  const context: ReadContext = {
    format,
    bandTypeCache: new Map(),
    warnings: new Set(),
    headingMaterial: null,
    previousMaterial: '',
  };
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
