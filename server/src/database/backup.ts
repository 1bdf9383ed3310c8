import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

/** Copies one consistent snapshot while the server keeps writing. It does not migrate `databaseFile`. */
export function backUpDatabase(databaseFile: string, outputFile: string): void {
  if (existsSync(outputFile)) throw new Error(`outputFile ${outputFile} already exists`);

  // outputFile appears only when it is complete. It holds password hashes, so only its owner may read it.
  const partialFile = `${outputFile}.partial`;
  writeFileSync(partialFile, '', { mode: 0o600 });
  const database = new Sqlite(databaseFile, { readonly: true });
  try {
    database.prepare('VACUUM INTO ?').run(partialFile);
    renameSync(partialFile, outputFile);
  } finally {
    database.close();
    rmSync(partialFile, { force: true });
  }
}
