import type { SqlStatement } from '../../src/services/types';

const KEY_PREFIX = 'database-journal:';

/** In characters. Bounds the replay at start-up, and stays inside localStorage's quota. */
const MAX_JOURNAL_LENGTH = 500_000;

export function getJournalLength(): number {
  return getKeys().reduce((sum, key) => sum + localStorage[key].length, 0);
}

export function readJournalEntry(sequenceNumber: number): SqlStatement[] | null {
  return JSON.parse(localStorage.getItem(KEY_PREFIX + sequenceNumber) ?? 'null');
}

/** Returns false, and writes nothing, if the journal has no room for `statements`. */
export function writeJournalEntry(sequenceNumber: number, statements: SqlStatement[]): boolean {
  const entry = JSON.stringify(statements);
  if (getJournalLength() + entry.length > MAX_JOURNAL_LENGTH) {
    return false;
  }
  localStorage.setItem(KEY_PREFIX + sequenceNumber, entry);
  return true;
}

export function removeJournalEntries(shouldRemove: (sequenceNumber: number) => boolean): void {
  getKeys()
    .filter(key => shouldRemove(Number(key.slice(KEY_PREFIX.length))))
    .forEach(key => localStorage.removeItem(key));
}

function getKeys(): string[] {
  return Object.keys(localStorage).filter(key => key.startsWith(KEY_PREFIX));
}
