import type { DecimalSeparator } from '../../../utils/decimal';
import type { LengthNotation, LengthUnit } from '../../../utils/length';
import { inferDecimalSeparator, readUnit } from '../cells/sizeCells';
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
  headerUnits: Partial<Record<ColumnField, LengthUnit | null>>;
  unit: LengthUnit;
  decimalSeparator: DecimalSeparator | null;
}

const SIZE_FIELDS = ['length', 'width', 'size', 'thickness', 'sawLength', 'sawWidth'] as const;
const WIDTH_FIRST_HEADER = /\b(w|width)\s*[x×]\s*(l|length|h|height)\b/i;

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

export function createRowFormat(table: Table, mapping: Mapping): RowFormat {
  const { columns, headerIndex } = mapping;
  const isSawLength = isSawColumnUsed(mapping, columns.sawLength, columns.length ?? columns.size);
  const isSawWidth = isSawColumnUsed(mapping, columns.sawWidth, columns.width ?? columns.size);
  const finishedField = columns.length === undefined ? 'size' : 'length';
  const sizeHeader = headerIndex === null ? '' : getCell(table.rows[headerIndex], 'size', mapping);
  return {
    columns,
    lengthField: isSawLength ? 'sawLength' : finishedField,
    widthField: isSawWidth ? 'sawWidth' : 'width',
    hasSawSizes: isSawLength || isSawWidth,
    isWidthFirst: WIDTH_FIRST_HEADER.test(sizeHeader),
    headerUnits: Object.fromEntries(
      SIZE_FIELDS.map(field => [field, findColumnUnit(table, headerIndex, columns[field])]),
    ),
    unit: mapping.unit,
    decimalSeparator:
      mapping.decimalSeparator ??
      inferDecimalSeparator(listSizeCells(getDataRows(table, headerIndex), columns)),
  };
}
