import type { SqlStatement } from '../../../src/services/types';
import { createTestServices } from '../createTestServices';

const INVALID_STATEMENT: SqlStatement = { sql: 'INSERT INTO missing_table VALUES (1)' };

/** Returns test services whose database fails on request and logs its traffic. */
export function createFaultyServices() {
  const baseServices = createTestServices();
  const faults = { isOpenFailing: false, isReadFailing: false, isWriteFailing: false };
  const committedTransactions: SqlStatement[][] = [];
  const queries: SqlStatement[] = [];

  async function openDatabase() {
    if (faults.isOpenFailing) throw new Error('unable to open database file');
    const connection = await baseServices.openDatabase();
    return {
      async queryRows(statement: SqlStatement) {
        if (faults.isReadFailing) throw new Error('disk I/O error');
        queries.push(statement);
        return connection.queryRows(statement);
      },
      async executeTransaction(statements: SqlStatement[]) {
        // The failure comes after half of the statements have run.
        const middle = Math.ceil(statements.length / 2);
        await connection.executeTransaction(
          faults.isWriteFailing ? [...statements.slice(0, middle), INVALID_STATEMENT] : statements,
        );
        committedTransactions.push(statements);
      },
    };
  }

  return { ...baseServices, openDatabase, faults, committedTransactions, queries };
}
