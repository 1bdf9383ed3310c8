import { existsSync } from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import type { AppContext } from '../context';
import { createDataDirectory, getDatabaseFile } from '../database/connection';
import { backUpDatabase, restoreDatabase } from '../database/copyDatabase';
import { setAllUpdatedAt } from '../models/containerSyncModel';
import { listOrganizations } from '../models/organizationModel';
import { issueUpdatedAt } from '../services/containerSyncService';
import { getExistingDatabaseFile, loadCommandConfig, runWithContext } from './commandContext';

export const backupCommand = new Command('backup')
  .description('copy the database, photos included, to one file; the server may be running')
  .requiredOption('--output-file <file>', 'file to create')
  .action(async (options: { outputFile: string }) => {
    const outputFile = path.resolve(options.outputFile);
    await backUpDatabase(getExistingDatabaseFile(), outputFile);
    console.log(`Wrote ${outputFile}`);
  });

/** Phones have cached changes that the backup lacks, so their next delta sync must hold every container. */
function touchAllContainers(context: AppContext): void {
  for (const { id } of listOrganizations(context.database)) {
    setAllUpdatedAt(context.database, id, issueUpdatedAt(context, id));
  }
}

export const restoreCommand = new Command('restore')
  .description('create the database from a backup; first stop the server and move the old database away')
  .requiredOption('--input-file <file>', 'file that the backup command wrote')
  .action(async ({ inputFile }: { inputFile: string }) => {
    const { dataDirectory } = loadCommandConfig();
    const databaseFile = getDatabaseFile(dataDirectory);
    // SQLite would apply the old database's write-ahead log to the restored file.
    const oldFile = [databaseFile, `${databaseFile}-wal`].find(existsSync);
    if (oldFile !== undefined)
      throw new Error(`${oldFile} exists; stop the server and move ${databaseFile}* away`);

    createDataDirectory(dataDirectory);
    await restoreDatabase(inputFile, databaseFile);
    await runWithContext(touchAllContainers);
    console.log(`Restored ${databaseFile}`);
  });
