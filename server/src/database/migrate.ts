import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database } from 'better-sqlite3';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

interface Migration {
  /** The number at the start of the file name. */
  version: number;
  sql: string;
}

export function listMigrations(): Migration[] {
  return readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => ({
      version: Number.parseInt(fileName, 10),
      sql: readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'),
    }));
}

/** Applies the pending migrations in one transaction, so a failed upgrade changes nothing. */
export function migrateDatabase(database: Database, migrations: Migration[]): void {
  const latestVersion = Math.max(...migrations.map(({ version }) => version));
  const applyMigrations = database.transaction(() => {
    const currentVersion = database.pragma('user_version', { simple: true }) as number;
    if (currentVersion > latestVersion) {
      throw new Error(
        `${database.name} has schema version ${currentVersion}, but this release supports up to ${latestVersion}. ` +
          'Run the newer release, or restore a backup from before the upgrade.',
      );
    }
    for (const migration of migrations.filter(({ version }) => version > currentVersion)) {
      database.exec(migration.sql);
      database.pragma(`user_version = ${migration.version}`);
    }
  });
  applyMigrations.immediate();
}
