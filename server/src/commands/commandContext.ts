import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { loadConfig, type Config } from '../config';
import type { AppContext } from '../context';
import { createContext } from '../createContext';
import { getDatabaseFile, openDatabase, type Database } from '../database/connection';
import { createLogger } from '../logger';

/** Commands sign no tokens, so they run without the server's JWT_SECRET. */
export function loadCommandConfig(): Config {
  return loadConfig({ ...process.env, JWT_SECRET: randomUUID() });
}

/** Throws when the file is missing, so that a mistyped DATA_DIRECTORY creates no empty database. */
export function getExistingDatabaseFile(): string {
  const file = getDatabaseFile(loadCommandConfig().dataDirectory);
  if (!existsSync(file)) throw new Error(`${file} does not exist; check DATA_DIRECTORY`);
  return file;
}

/** Closes `database` afterwards. */
export async function runWithContext<Result>(
  operation: (context: AppContext) => Result | Promise<Result>,
  database: Database = openDatabase(getExistingDatabaseFile()),
): Promise<Result> {
  const config = loadCommandConfig();
  try {
    return await operation(
      createContext({ database, clock: () => new Date(), config, logger: createLogger('warn') }),
    );
  } finally {
    database.close();
  }
}
