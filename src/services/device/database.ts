import {
  open,
  type BatchQueryCommand,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlRow, SqlStatement } from '../types';

const DATABASE_NAME = 'ripwise.sqlite';

/** Returns `Services.openDatabase`. It keeps the handle, because a second `open` would throw. */
export function createDatabaseOpener(): () => Promise<SqlConnection> {
  let database: NitroSQLiteConnection | undefined;
  return async () => {
    database ??= open({ name: DATABASE_NAME });
    await database.executeAsync('PRAGMA foreign_keys = ON');
    // Android has no temporary directory for the statement journal of a large cascading delete.
    await database.executeAsync('PRAGMA temp_store = MEMORY');
    return createConnection(database);
  };
}

function createConnection(database: NitroSQLiteConnection): SqlConnection {
  return {
    async queryRows({ sql, parameters }) {
      const result = await database.executeAsync<SqlRow>(sql, parameters);
      return result.rows._array;
    },
    async executeTransaction(statements) {
      // The library rejects an empty batch.
      if (statements.length > 0) {
        await database.executeBatchAsync(statements.map(toBatchCommand));
      }
    },
  };
}

/** Omits empty `parameters`, which the library can read as zero rows and so skip the statement. */
function toBatchCommand({ sql, parameters }: SqlStatement): BatchQueryCommand {
  return parameters?.length ? { query: sql, params: parameters } : { query: sql };
}
