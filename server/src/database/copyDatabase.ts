import { closeSync, existsSync, fdatasyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { Database } from './connection';

const BACKUP_STEP_PAGE_COUNT = 1000;

type CopyFunction = (source: Database, partialFile: string, fileDescriptor: number) => unknown;

/** Runs `writeCopy` so that `outputFile` appears only when it is complete. It does not migrate `inputFile`. */
async function copyDatabase(inputFile: string, outputFile: string, writeCopy: CopyFunction): Promise<void> {
  if (!existsSync(inputFile)) throw new Error(`inputFile ${inputFile} does not exist`);
  if (existsSync(outputFile)) throw new Error(`outputFile ${outputFile} already exists`);

  const partialFile = `${outputFile}.partial`;
  const source = new Sqlite(inputFile, { readonly: true });
  // The copy holds password hashes, so only its owner may read it.
  const fileDescriptor = openSync(partialFile, 'w', 0o600);
  try {
    // SQLite opens an empty file as a database without tables.
    if (source.pragma('user_version', { simple: true }) === 0) {
      throw new Error(`inputFile ${inputFile} is not a Fillway database`);
    }
    await writeCopy(source, partialFile, fileDescriptor);
    renameSync(partialFile, outputFile);
  } finally {
    source.close();
    closeSync(fileDescriptor);
    rmSync(partialFile, { force: true });
  }
}

/** Copies one consistent snapshot while the server keeps writing. */
export function backUpDatabase(inputFile: string, outputFile: string): Promise<void> {
  return copyDatabase(inputFile, outputFile, async (source, partialFile, fileDescriptor) => {
    // Without a read transaction, each write by the server would restart the copy.
    source.exec('BEGIN; SELECT count(*) FROM sqlite_schema');
    await source.backup(partialFile, {
      progress: () => {
        // One flush of the whole file would delay the server's commits on the same disk for seconds.
        fdatasyncSync(fileDescriptor);
        return BACKUP_STEP_PAGE_COUNT;
      },
    });
    // A file in WAL mode cannot be opened on a read-only volume.
    new Sqlite(partialFile).exec('PRAGMA journal_mode = DELETE').close();
  });
}

/** Rebuilds every table, which compacts the file and fails on a damaged backup. */
export function restoreDatabase(inputFile: string, outputFile: string): Promise<void> {
  return copyDatabase(inputFile, outputFile, (source, partialFile) =>
    source.prepare('VACUUM INTO ?').run(partialFile),
  );
}
