import { createBlockingSlicer, TimeSlicer } from '../TimeSlicer';
import type { Services, SqlConnection } from '../types';
import { EMPTY_RECORDS } from './emptyRecords';
import { listChanges } from './listChanges';
import { migrateDatabase } from './migrations';
import { readCatalog, readContent } from './readRecords';
import { deletedOffcutRepository } from './repositories';
import type { Catalog, Records, StoredContent } from './types';

/**
 * The app's records in SQLite. It remembers what it last read or wrote, so that a save writes
 * only the difference. Operations run one at a time, in the order of the calls.
 */
export class Database {
  private readonly openConnection: Services['openDatabase'];
  private connection: SqlConnection | null = null;
  private savedRecords = EMPTY_RECORDS;
  private lastOperation: Promise<unknown> = Promise.resolve();
  /** One for each save that is running or queued. */
  private readonly saveSlicers = new Set<TimeSlicer>();

  constructor(openConnection: Services['openDatabase']) {
    this.openConnection = openConnection;
  }

  /** Migrates the database and reads the catalog. May be called again after a rejection. */
  loadCatalog(): Promise<Catalog> {
    return this.enqueue(async connection => {
      await migrateDatabase(connection);
      const catalog = await readCatalog(connection);
      this.savedRecords = { ...catalog, contents: this.savedRecords.contents };
      return catalog;
    });
  }

  /** Reads a project for editing: later saves compare its content with what was read. */
  loadContent(projectId: string): Promise<StoredContent> {
    return this.enqueue(async connection => {
      const content = await readContent(connection, projectId);
      const contents = { ...this.savedRecords.contents, [projectId]: content };
      this.savedRecords = { ...this.savedRecords, contents };
      return content;
    });
  }

  /** Reads a project without keeping it in memory. */
  readContent(projectId: string): Promise<StoredContent> {
    return this.enqueue(connection => readContent(connection, projectId));
  }

  readDeletedOffcutIds(): Promise<string[]> {
    return this.enqueue(async connection => {
      const rows = await deletedOffcutRepository.readRows(connection);
      return rows.map(row => row.id);
    });
  }

  /** Writes the changed rows in one transaction. `getRecords` is called when the write starts. */
  saveRecords(getRecords: () => Records): Promise<void> {
    const slicer = new TimeSlicer();
    this.saveSlicers.add(slicer);
    return this.enqueue(async connection => {
      const records = getRecords();
      const statements = await listChanges(this.savedRecords, records, slicer);
      if (statements.length > 0) {
        await connection.executeTransaction(statements);
      }
      const contents = Object.entries({ ...this.savedRecords.contents, ...records.contents });
      this.savedRecords = {
        ...records,
        contents: Object.fromEntries(contents.filter(([id]) => id in records.projects)),
      };
    }).finally(() => this.saveSlicers.delete(slicer));
  }

  /**
   * Inserts new records in one transaction. `onAdded` must put their catalog into the state that
   * `saveRecords` reads. It runs before any later save, which would otherwise delete them.
   */
  addRecords(records: Records, deletedOffcutIds: string[], onAdded: () => void): Promise<void> {
    return this.enqueue(async connection => {
      // `records` refer to the present state, which an edit between two time slices could change.
      const slicer = createBlockingSlicer();
      const statements = [
        ...(await listChanges(EMPTY_RECORDS, records, slicer)),
        ...deletedOffcutRepository.listChanges(
          [],
          deletedOffcutIds.map(id => ({ id })),
        ),
      ];
      if (statements.length > 0) {
        await connection.executeTransaction(statements);
      }
      const saved = this.savedRecords;
      this.savedRecords = {
        projects: { ...saved.projects, ...records.projects },
        overviews: { ...saved.overviews, ...records.overviews },
        materials: { ...saved.materials, ...records.materials },
        bandTypes: { ...saved.bandTypes, ...records.bandTypes },
        offcuts: { ...saved.offcuts, ...records.offcuts },
        contents: saved.contents,
      };
      onAdded();
    });
  }

  /** Lets the saves that are running or queued finish without a timer. */
  stopYielding(): void {
    this.saveSlicers.forEach(slicer => slicer.stopYielding());
  }

  private enqueue<Value>(operation: (connection: SqlConnection) => Promise<Value>): Promise<Value> {
    const outcome = this.lastOperation.then(async () => {
      this.connection ??= await this.openConnection();
      return operation(this.connection);
    });
    // The caller handles a rejection. It must not stop the operations queued after it.
    this.lastOperation = outcome.catch(() => undefined);
    return outcome;
  }
}
