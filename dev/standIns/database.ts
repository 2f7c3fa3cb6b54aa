import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { yieldToEventLoop } from '../../src/services/TimeSlicer';
import type { SqlConnection } from '../../src/services/types';
import { createSqlJsConnection, runTransaction } from '../sqlJsConnection';
import {
  getJournalLength,
  readJournalEntry,
  removeJournalEntries,
  writeJournalEntry,
} from './databaseJournal';
import { readSnapshot, writeSnapshot } from './databaseSnapshot';

const LOCK_TIMEOUT_MS = 5000;
/** In characters. A longer journal is replayed by one start-up only, which takes a snapshot. */
const MAX_KEPT_JOURNAL_LENGTH = 50_000;

let connection: SqlConnection | undefined;

export async function openDatabase(): Promise<SqlConnection> {
  connection ??= await restoreDatabase();
  return connection;
}

/**
 * sql.js holds the database in memory. A closing page can finish only synchronous writes, so each
 * transaction goes to a journal in localStorage, and a snapshot replaces the journal when it fills.
 */
async function restoreDatabase(): Promise<SqlConnection> {
  const [{ Database }, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    acquireTabLock().then(readSnapshot),
  ]);
  const database = new Database(snapshot?.bytes);
  let lastSequenceNumber = snapshot?.sequenceNumber ?? 0;

  async function replaceJournal(): Promise<void> {
    const sequenceNumber = lastSequenceNumber;
    await writeSnapshot({ bytes: database.export(), sequenceNumber });
    removeJournalEntries(entryNumber => entryNumber <= sequenceNumber);
  }

  const restoredConnection = createSqlJsConnection(database, async statements => {
    if (!writeJournalEntry(++lastSequenceNumber, statements)) await replaceJournal();
  });

  let entry;
  while ((entry = readJournalEntry(lastSequenceNumber + 1))) {
    runTransaction(database, entry);
    lastSequenceNumber++;
  }
  // Any later entry depends on a snapshot that the page closed too early to write.
  removeJournalEntries(entryNumber => entryNumber > lastSequenceNumber);
  if (getJournalLength() > MAX_KEPT_JOURNAL_LENGTH) await replaceJournal();
  return {
    ...restoredConnection,
    // A phone reads on another thread, so the rows never arrive within the task that asked for them.
    async queryRows(statement) {
      await yieldToEventLoop();
      return restoredConnection.queryRows(statement);
    },
  };
}

/** Holds a lock until the page closes, because two tabs would overwrite each other's journal. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Error('The database is open in another tab')));
  });
}
