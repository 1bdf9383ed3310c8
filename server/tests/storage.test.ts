import { DAY_MS } from '@fillway/core';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { getDatabaseFile, openDataDirectory, type Database } from '../src/database/connection';
import { listMigrations, migrateDatabase } from '../src/database/migrate';
import { applyRetention } from '../src/services/retentionService';
import { buildReport, createImage, listItems, postReport } from './support/fieldWork';
import { ROWS_BY_SCHEMA_VERSION } from './support/schemaRows';
import { createTemporaryDirectory } from './support/temporaryDirectory';
import { startTestServer } from './support/testServer';

const MIGRATIONS = listMigrations();
const EARLIER_VERSIONS = MIGRATIONS.slice(0, -1).map(({ version }) => version);

function readTables(database: Database) {
  const sql = "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%'";
  const tableNames = database.prepare<[], string>(sql).pluck().all();
  return Object.fromEntries(
    tableNames.map((name) => [name, database.prepare(`SELECT * FROM ${name}`).all()]),
  );
}

/** Creates the data directory of a release with `schemaVersion`. All its rows are dated 1 March 2026. */
function createOldDataDirectory(schemaVersion: number) {
  const dataDirectory = createTemporaryDirectory();
  const database = new Sqlite(getDatabaseFile(dataDirectory));
  for (const migration of MIGRATIONS.filter(({ version }) => version <= schemaVersion)) {
    migrateDatabase(database, [migration]);
    database.exec(ROWS_BY_SCHEMA_VERSION[migration.version]);
  }
  const tables = readTables(database);
  database.close();
  return { dataDirectory, tables };
}

describe('migration', () => {
  test.each(EARLIER_VERSIONS)('keeps every row of a database with schema version %i', async (version) => {
    const { dataDirectory, tables } = createOldDataDirectory(version);

    const { database } = await startTestServer({ isOnDisk: true, config: { dataDirectory } });

    const migratedTables = readTables(database);
    for (const [name, [row]] of Object.entries(tables)) {
      expect(row, name).toBeDefined();
      expect(migratedTables[name], name).toContainEqual(expect.objectContaining(row));
    }
    expect(database.pragma('user_version', { simple: true })).toBe(MIGRATIONS.at(-1)?.version);
    expect(database.pragma('foreign_key_check')).toEqual([]);
  });

  test('refuses a database with a newer schema', () => {
    const dataDirectory = createTemporaryDirectory();
    openDataDirectory(dataDirectory).exec('PRAGMA user_version = 999').close();

    expect(() => openDataDirectory(dataDirectory)).toThrow(
      'has schema version 999, but this release supports up to',
    );
  });

  test('changes nothing when one step fails', () => {
    const database = new Sqlite(':memory:');
    onTestFinished(() => void database.close());

    expect(() =>
      migrateDatabase(database, [MIGRATIONS[0], { version: 2, sql: 'DROP TABLE missing' }]),
    ).toThrow('no such table');

    expect(readTables(database)).toEqual({});
  });
});

describe('a full disk', () => {
  /** max_page_count makes SQLite fail with SQLITE_FULL, as it does when the file cannot grow. */
  async function startFullServer() {
    const server = await startTestServer({ isOnDisk: true });
    const client = await server.signIn('collector');
    const report = buildReport(server.addContainer().id);
    const photo = await createImage(1600, 1600).jpeg().toBuffer();
    server.database.pragma('max_page_count = 1');
    return { server, client, sendReport: () => postReport(client, report, [photo]) };
  }

  test('gives a 503 that names the cause', async () => {
    const { sendReport } = await startFullServer();

    const { body } = await sendReport().expect(503);

    expect(body.error.message).toBe(
      "The server's disk is full or cannot be written (SQLITE_FULL); retry later",
    );
  });

  test('stores no part of the refused write', async () => {
    const { client, sendReport } = await startFullServer();

    await sendReport();

    expect(await listItems(client, '/reports')).toEqual([]);
  });

  test('needs no restart once there is space', async () => {
    const { server, sendReport } = await startFullServer();
    await sendReport();

    server.database.pragma('max_page_count = 1000000');

    await sendReport().expect(201);
  });
});

describe('retention', () => {
  test.each([
    [undefined, 999, []],
    [30, 30, []],
    [30, 31, ['alert_reads', 'alerts', 'notifications', 'readings']],
  ])(
    'of %s days, applied to rows that are %i days old, empties %j',
    async (retentionDays, ageDays, expectedTableNames) => {
      const { dataDirectory, tables } = createOldDataDirectory(5);
      const server = await startTestServer({ isOnDisk: true, config: { dataDirectory, retentionDays } });
      server.setTime('2026-03-01T00:00:00.000Z');
      server.advanceTime(ageDays * DAY_MS);

      await applyRetention(server.context, new AbortController().signal);

      const remainingTables = readTables(server.database);
      expect(
        Object.keys(tables)
          .filter((name) => remainingTables[name].length === 0)
          .sort(),
      ).toEqual(expectedTableNames);
    },
  );
});
