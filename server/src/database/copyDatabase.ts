import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

/** Copies one consistent snapshot while the server keeps writing. It does not migrate `inputFile`. */
export function copyDatabase(inputFile: string, outputFile: string): void {
  if (!existsSync(inputFile)) throw new Error(`inputFile ${inputFile} does not exist`);
  if (existsSync(outputFile)) throw new Error(`outputFile ${outputFile} already exists`);

  // outputFile appears only when it is complete. It holds password hashes, so only its owner may read it.
  const partialFile = `${outputFile}.partial`;
  const database = new Sqlite(inputFile, { readonly: true });
  try {
    // SQLite opens an empty file as a database without tables.
    if (database.pragma('user_version', { simple: true }) === 0) {
      throw new Error(`inputFile ${inputFile} is not a Fillway database`);
    }
    writeFileSync(partialFile, '', { mode: 0o600 });
    database.prepare('VACUUM INTO ?').run(partialFile);
    renameSync(partialFile, outputFile);
  } finally {
    database.close();
    rmSync(partialFile, { force: true });
  }
}
