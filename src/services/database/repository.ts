import type { SqlConnection, SqlRow, SqlStatement, SqlValue } from '../types';

type Encoding = 'plain' | 'boolean' | 'json';

interface TableDefinition<Row> {
  name: string;
  keyFields: (keyof Row & string)[];
  /** Each field is stored in the column of the same name in snake case. */
  encodings: Record<keyof Row & string, Encoding>;
  orderBy?: keyof Row & string;
}

export interface Repository<Row> {
  /** Reads the rows of one project, or all rows if `projectId` is omitted. */
  readRows(connection: SqlConnection, projectId?: string): Promise<Row[]>;
  /** Returns the statements that turn `savedRows` into `rows`, one per changed row. */
  listChanges(savedRows: Row[], rows: Row[]): SqlStatement[];
}

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function encodeValue(value: unknown, encoding: Encoding): SqlValue {
  if (encoding === 'json') {
    return JSON.stringify(value);
  }
  return encoding === 'boolean' ? Number(value) : (value as SqlValue);
}

function decodeValue(value: SqlValue, encoding: Encoding): unknown {
  if (encoding === 'json') {
    return JSON.parse(String(value));
  }
  return encoding === 'boolean' ? value === 1 : value;
}

export function createRepository<Row>(table: TableDefinition<Row>): Repository<Row> {
  const fields = Object.keys(table.encodings) as (keyof Row & string)[];
  const columns = fields.map(toColumnName);
  const keyColumns = table.keyFields.map(toColumnName);
  const selectSql = `SELECT ${columns.join(', ')} FROM ${table.name}`;
  const orderSql = `ORDER BY ${toColumnName(table.orderBy ?? 'rowid')}`;
  // INSERT OR REPLACE would delete the old row first, and with it the rows that reference it.
  const upsertSql = `INSERT INTO ${table.name} (${columns.join(', ')})
    VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (${keyColumns.join(', ')})
    DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}`;
  const deleteSql = `DELETE FROM ${table.name}
    WHERE ${keyColumns.map(column => `${column} = ?`).join(' AND ')}`;

  function encodeFields(row: Row, selectedFields: typeof fields): SqlValue[] {
    return selectedFields.map(field => encodeValue(row[field], table.encodings[field]));
  }

  function decodeRow(sqlRow: SqlRow): Row {
    const row: Record<string, unknown> = {};
    fields.forEach((field, index) => {
      row[field] = decodeValue(sqlRow[columns[index]], table.encodings[field]);
    });
    return row as Row;
  }

  function getKey(row: Row): string {
    return JSON.stringify(encodeFields(row, table.keyFields));
  }

  function areRowsEqual(first: Row, second: Row): boolean {
    return fields.every(field => first[field] === second[field]);
  }

  return {
    async readRows(connection, projectId) {
      const sqlRows = await connection.queryRows(
        projectId === undefined
          ? { sql: `${selectSql} ${orderSql}` }
          : { sql: `${selectSql} WHERE project_id = ? ${orderSql}`, parameters: [projectId] },
      );
      return sqlRows.map(decodeRow);
    },

    listChanges(savedRows, rows) {
      // An unchanged record is usually the same object, which spares computing its key.
      const unmatchedRows = new Set(savedRows);
      const candidateRows = rows.filter(row => !unmatchedRows.delete(row));
      const unmatchedRowsByKey = new Map([...unmatchedRows].map(row => [getKey(row), row]));
      const statements: SqlStatement[] = [];
      for (const row of candidateRows) {
        const key = getKey(row);
        const savedRow = unmatchedRowsByKey.get(key);
        unmatchedRowsByKey.delete(key);
        if (!savedRow || !areRowsEqual(savedRow, row)) {
          statements.push({ sql: upsertSql, parameters: encodeFields(row, fields) });
        }
      }
      for (const row of unmatchedRowsByKey.values()) {
        statements.push({ sql: deleteSql, parameters: encodeFields(row, table.keyFields) });
      }
      return statements;
    },
  };
}
