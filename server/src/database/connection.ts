import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { listMigrations, migrateDatabase } from './migrate';

export type Database = Sqlite.Database;

const PAGE_CACHE_KIB = 64 * 1024;
/** A checkpoint blocks every request. A quarter of SQLite's default size keeps it short. */
const CHECKPOINT_PAGE_COUNT = 250;
const IDLE_WAL_LIMIT_BYTES = 64 * 1024 * 1024;

const statementCaches = new WeakMap<Database, Map<string, Sqlite.Statement>>();

/** Opens or creates `file`, which may be `:memory:`, and migrates it to the current schema. */
export function openDatabase(file: string): Database {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('temp_store = MEMORY');
  database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  database.pragma(`journal_size_limit = ${IDLE_WAL_LIMIT_BYTES}`);
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  migrateDatabase(database, listMigrations());
  return database;
}

export function getDatabaseFile(dataDirectory: string): string {
  return path.join(dataDirectory, 'fillway.sqlite');
}

/** Creates a missing `dataDirectory`, readable only by its owner. */
export function createDataDirectory(dataDirectory: string): void {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
}

export function openDataDirectory(dataDirectory: string): Database {
  createDataDirectory(dataDirectory);
  return openDatabase(getDatabaseFile(dataDirectory));
}

/** Callers with equal `sql` share one statement, including its `pluck` and `raw` modes. */
export function prepareStatement<Row = unknown>(
  database: Database,
  sql: string,
): Sqlite.Statement<unknown[], Row> {
  let statements = statementCaches.get(database);
  if (statements === undefined) {
    statements = new Map();
    statementCaches.set(database, statements);
  }
  let statement = statements.get(sql);
  if (statement === undefined) {
    statement = database.prepare(sql);
    statements.set(sql, statement);
  }
  return statement as Sqlite.Statement<unknown[], Row>;
}
