import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../../dev/sqlJsConnection';
import type { SqlConnection } from '../../src/services/types';

/** Returns a connection to a new, empty, in-memory SQLite database. */
export async function createTestConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database());
}
