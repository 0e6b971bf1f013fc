import { type Database } from '../../services/services';
import { UnsupportedVersionError } from '../errors';
import { DatabaseQueue } from './DatabaseQueue';

// Large columns come last, so that reading the others skips their overflow pages. The partial
// indexes answer "which images are in use" without reading any row.
const CREATE_TABLES = `
  CREATE TABLE designs (
    id TEXT PRIMARY KEY NOT NULL,
    metadata TEXT NOT NULL,
    page_count INTEGER NOT NULL,
    thumbnail_path TEXT NOT NULL,
    applied_count INTEGER NOT NULL DEFAULT 0,
    pages TEXT NOT NULL
  );
  CREATE TABLE nodes (
    design_id TEXT NOT NULL REFERENCES designs ON DELETE CASCADE,
    id TEXT NOT NULL,
    image_ids TEXT,
    data TEXT NOT NULL,
    PRIMARY KEY (design_id, id)
  );
  CREATE TABLE history_entries (
    design_id TEXT NOT NULL REFERENCES designs ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    image_ids TEXT,
    data TEXT NOT NULL,
    PRIMARY KEY (design_id, seq)
  );
  CREATE TABLE recovery_snapshots (
    design_id TEXT PRIMARY KEY NOT NULL REFERENCES designs ON DELETE CASCADE,
    image_ids TEXT,
    data TEXT NOT NULL
  );
  CREATE TABLE merge_lists (
    design_id TEXT PRIMARY KEY NOT NULL REFERENCES designs ON DELETE CASCADE,
    data TEXT NOT NULL
  );
  CREATE INDEX node_images ON nodes (image_ids) WHERE image_ids IS NOT NULL;
  CREATE INDEX history_entry_images ON history_entries (image_ids) WHERE image_ids IS NOT NULL;
`;

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
const MIGRATIONS = [CREATE_TABLES];

/** Upgrades the schema, one transaction per version, and returns the queue for all further use. */
export async function migrateDatabase(database: Database): Promise<DatabaseQueue> {
  await database.executeScript('PRAGMA foreign_keys = ON');
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new UnsupportedVersionError(storedVersion, MIGRATIONS.length);
  }
  const queue = new DatabaseQueue(database);
  for (const [version, script] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await queue.runTransaction(() =>
      database.executeScript(`${script} PRAGMA user_version = ${version + 1};`),
    );
  }
  return queue;
}
