import type { SqlConnection } from '../types';

/** Entry N upgrades schema version N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      units TEXT NOT NULL,
      fraction_denominator INTEGER NOT NULL,
      kerf_mm REAL NOT NULL,
      edge_trim_mm REAL NOT NULL,
      trimmed_edges TEXT NOT NULL,
      end_trim_mm REAL NOT NULL,
      cut_direction TEXT NOT NULL,
      objective TEXT NOT NULL,
      max_stage_count INTEGER,
      banding_allowance_mm REAL NOT NULL,
      is_banding_deducted INTEGER NOT NULL,
      currency TEXT NOT NULL,
      next_part_number INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    )`,
    `CREATE TABLE overviews (
      project_id TEXT PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE materials (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      kind TEXT NOT NULL,
      thickness_mm REAL,
      has_grain INTEGER NOT NULL,
      kerf_mm REAL,
      trim_mm REAL
    )`,
    `CREATE TABLE band_types (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      width_mm REAL,
      thickness_mm REAL NOT NULL,
      price_per_meter_minor REAL,
      currency TEXT NOT NULL
    )`,
    `CREATE TABLE offcuts (
      id TEXT PRIMARY KEY,
      material_id TEXT NOT NULL,
      length_mm REAL NOT NULL,
      width_mm REAL,
      grain TEXT NOT NULL,
      source_project_id TEXT,
      source_result_id TEXT,
      reserved_by_project_id TEXT,
      consumed_by_result_id TEXT,
      created_at TEXT NOT NULL
    )`,
    'CREATE TABLE deleted_offcuts (id TEXT PRIMARY KEY)',
    `CREATE TRIGGER record_deleted_offcut AFTER DELETE ON offcuts BEGIN
      INSERT OR IGNORE INTO deleted_offcuts (id) VALUES (OLD.id);
    END`,
    `CREATE TRIGGER forget_deleted_offcut AFTER INSERT ON offcuts BEGIN
      DELETE FROM deleted_offcuts WHERE id = NEW.id;
    END`,
    `CREATE TABLE parts (
      project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      part_number INTEGER NOT NULL,
      name TEXT NOT NULL,
      material_id TEXT NOT NULL,
      length_mm REAL NOT NULL,
      width_mm REAL,
      quantity INTEGER NOT NULL,
      grain TEXT NOT NULL,
      bands TEXT NOT NULL,
      sort_index INTEGER NOT NULL,
      PRIMARY KEY (project_id, id)
    )`,
    `CREATE TABLE stock_items (
      project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      material_id TEXT NOT NULL,
      length_mm REAL NOT NULL,
      width_mm REAL,
      grain TEXT NOT NULL,
      count INTEGER,
      price_minor INTEGER,
      offcut_id TEXT REFERENCES offcuts (id) ON DELETE CASCADE,
      sort_index INTEGER NOT NULL,
      PRIMARY KEY (project_id, id)
    )`,
    'CREATE INDEX stock_items_by_offcut ON stock_items (offcut_id)',
    `CREATE TABLE results (
      project_id TEXT PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
      json TEXT NOT NULL,
      checksum TEXT NOT NULL
    )`,
    `CREATE TABLE cut_progress (
      project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      layout_id TEXT NOT NULL,
      copy_index INTEGER NOT NULL,
      checked_step_numbers TEXT NOT NULL,
      PRIMARY KEY (project_id, layout_id, copy_index)
    )`,
  ],
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database schema version ${version} exceeds the supported ${MIGRATIONS.length}`);
  }
}

/** Applies the pending migrations in one transaction. A newer database is left untouched. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.queryRows({ sql: 'PRAGMA user_version' });
  const version = Number(row.user_version);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version);
  }
  if (version < MIGRATIONS.length) {
    const commands = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await connection.executeTransaction(commands.map(sql => ({ sql })));
  }
}
