import type { DecimalSeparator } from '../../../utils/decimal';
import type { LengthNotation, LengthUnit } from '../../../utils/length';
import { inferDecimalSeparator, readUnit } from '../cells/sizeCells';
import { matchHeader } from '../columns/matchHeader';
import { findColumnUnit, getDataRows } from '../columns/proposeMapping';
import type { ColumnField, ColumnIndexes, Mapping, Row, Table } from '../types';

/** What reading one row needs to know about its table. */
export interface RowFormat {
  columns: ColumnIndexes;
  lengthField: 'length' | 'sawLength' | 'size';
  widthField: 'width' | 'sawWidth';
  /** Saw sizes already allow for banding, so no band thickness may be deducted from them. */
  hasSawSizes: boolean;
  isWidthFirst: boolean;
  /** The sizes are those of a bounding box, so the thickness can be in any of the three columns. */
  hasAxisSizes: boolean;
  headerUnits: Partial<Record<ColumnField, LengthUnit | null>>;
  unit: LengthUnit;
  decimalSeparator: DecimalSeparator | null;
}

const SIZE_FIELDS = ['length', 'width', 'size', 'thickness', 'sawLength', 'sawWidth'] as const;
const WIDTH_FIRST_HEADER = /\b(w|width|b|breite)\s*[x×]\s*(l|length|länge|h|height|höhe)\b/i;
/** No sheet is this thick in centimetres or inches. */
const MIN_THICKNESS_READ_AS_MM = 8;

export function getCell(row: Row, field: ColumnField, format: Pick<RowFormat, 'columns'>): string {
  const index = format.columns[field];
  return index === undefined ? '' : (row.cells[index] ?? '');
}

export function listSizeCells(rows: Row[], columns: ColumnIndexes): string[] {
  return SIZE_FIELDS.filter(field => columns[field] !== undefined).flatMap(field =>
    rows.map(row => getCell(row, field, { columns })),
  );
}

/** A header's unit overrides the row's unit cell, which overrides the unit of the table. */
export function getNotation(row: Row, field: ColumnField, format: RowFormat): LengthNotation {
  const unitCell = getCell(row, 'unit', format);
  const rowUnit = unitCell === '' ? null : readUnit(unitCell);
  return {
    defaultUnit: format.headerUnits[field] ?? rowUnit ?? format.unit,
    decimalSeparator: format.decimalSeparator,
  };
}

function isSawColumnUsed(mapping: Mapping, sawIndex?: number, finishedIndex?: number): boolean {
  return sawIndex !== undefined && (mapping.prefersSawSizes || finishedIndex === undefined);
}

/** Lists in centimetres and inches often give the thickness of a board as a bare 18. */
function isThicknessInMillimetres(dataRows: Row[], mapping: Mapping): boolean {
  const cells = dataRows.map(row => getCell(row, 'thickness', mapping)).filter(Boolean);
  return (
    cells.every(cell => /^\d+$/.test(cell)) &&
    cells.some(cell => Number(cell) >= MIN_THICKNESS_READ_AS_MM)
  );
}

export function createRowFormat(table: Table, mapping: Mapping): RowFormat {
  const { columns, headerIndex } = mapping;
  const isSawLength = isSawColumnUsed(mapping, columns.sawLength, columns.length ?? columns.size);
  const isSawWidth = isSawColumnUsed(mapping, columns.sawWidth, columns.width ?? columns.size);
  const finishedField = columns.length === undefined ? 'size' : 'length';
  const dataRows = getDataRows(table, headerIndex);
  const getHeader = (field: ColumnField) =>
    headerIndex === null ? '' : getCell(table.rows[headerIndex], field, mapping);
  const thicknessMeaning = matchHeader(getHeader('thickness'))?.meaning;
  const hasAxisSizes = thicknessMeaning === 'height' || thicknessMeaning === 'depth';
  const headerUnits = Object.fromEntries(
    SIZE_FIELDS.map(field => [field, findColumnUnit(table, headerIndex, columns[field])]),
  );
  if (!hasAxisSizes && isThicknessInMillimetres(dataRows, mapping)) {
    headerUnits.thickness ??= 'mm';
  }
  return {
    columns,
    lengthField: isSawLength ? 'sawLength' : finishedField,
    widthField: isSawWidth ? 'sawWidth' : 'width',
    hasSawSizes: isSawLength || isSawWidth,
    isWidthFirst: WIDTH_FIRST_HEADER.test(getHeader('size')),
    hasAxisSizes,
    headerUnits,
    unit: mapping.unit,
    decimalSeparator:
      mapping.decimalSeparator ?? inferDecimalSeparator(listSizeCells(dataRows, columns)),
  };
}
