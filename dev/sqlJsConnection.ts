import type { Database } from 'sql.js';
import type { SqlConnection, SqlRow, SqlStatement } from '../src/services/types';

/**
 * Adapts a sql.js database, for the preview and the tests.
 * `onCommit` runs after each committed transaction, before its promise resolves.
 */
export function createSqlJsConnection(
  database: Database,
  onCommit?: (statements: SqlStatement[]) => Promise<void>,
): SqlConnection {
  database.run('PRAGMA foreign_keys = ON');
  return {
    async queryRows(statement) {
      return runStatement(database, statement);
    },
    async executeTransaction(statements) {
      runTransaction(database, statements);
      await onCommit?.(statements);
    },
  };
}

export function runTransaction(database: Database, statements: SqlStatement[]): void {
  database.run('BEGIN');
  try {
    statements.forEach(statement => runStatement(database, statement));
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/** Like the phone's driver, runs only the first statement in `sql`. */
function runStatement(database: Database, { sql, parameters }: SqlStatement): SqlRow[] {
  const prepared = database.prepare(sql);
  try {
    prepared.bind(parameters);
    const rows: SqlRow[] = [];
    while (prepared.step()) {
      rows.push(prepared.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    prepared.free();
  }
}
