import type { LengthUnit } from '../../../utils/length';
import { readUnit } from '../cells/sizeCells';
import type { ColumnField, ColumnIndexes, Mapping, Row, Table } from '../types';
import { findHeaderIndex, getFullHeader } from './findHeader';
import { inferColumns } from './inferColumns';
import { mapHeaderColumns } from './mapHeaderColumns';
import { findStatedUnit } from './matchHeader';
import { findRemarkUnit, hasInchSizes } from './tableUnit';

export function hasLengthColumn({ length, sawLength, size }: ColumnIndexes): boolean {
  return (length ?? sawLength ?? size) !== undefined;
}

export function getDataRows({ rows }: Table, headerIndex: number | null): Row[] {
  return headerIndex === null ? rows : rows.slice(headerIndex + 1);
}

export function findColumnField(columns: ColumnIndexes, index: number): ColumnField | null {
  return (Object.keys(columns) as ColumnField[]).find(field => columns[field] === index) ?? null;
}

/** Gives the column to `field`, or to none. The field's previous column becomes unmapped. */
export function assignColumn(
  columns: ColumnIndexes,
  index: number,
  field: ColumnField | null,
): ColumnIndexes {
  const others = Object.fromEntries(Object.entries(columns).filter(entry => entry[1] !== index));
  return field === null ? others : { ...others, [field]: index };
}

/** Returns the unit in a column's header, or in a row of units directly below the header. */
export function findColumnUnit(
  { rows }: Table,
  headerIndex: number | null,
  index: number | undefined,
): LengthUnit | null {
  if (headerIndex === null || index === undefined) {
    return null;
  }
  return (
    findStatedUnit(rows[headerIndex].cells[index] ?? '') ??
    readUnit(rows[headerIndex + 1]?.cells[index] ?? '')
  );
}

/** Proposes how to read `table`. `defaultUnit` applies unless the table states its own. */
export function proposeMapping(table: Table, defaultUnit: LengthUnit): Mapping {
  const headerIndex = findHeaderIndex(table.rows);
  const dataRows = getDataRows(table, headerIndex);
  const remarkUnit = findRemarkUnit(table, headerIndex);
  const tableUnit = remarkUnit ?? defaultUnit;
  const namedColumns =
    headerIndex === null
      ? {}
      : mapHeaderColumns(getFullHeader(table.rows, headerIndex), dataRows, tableUnit);
  const columns = hasLengthColumn(namedColumns) ? namedColumns : inferColumns(dataRows, tableUnit);
  const headerUnit = [columns.width, columns.length, columns.sawLength, columns.size]
    .map(index => findColumnUnit(table, headerIndex, index))
    // A length in metres or feet does not imply a width or a thickness in them.
    .find(unit => unit !== null && unit !== 'm' && unit !== 'ft');
  return {
    headerIndex,
    columns,
    unit: headerUnit ?? remarkUnit ?? (hasInchSizes(dataRows, columns) ? 'in' : defaultUnit),
    decimalSeparator: null,
    prefersSawSizes: false,
  };
}
