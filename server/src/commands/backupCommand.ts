import path from 'node:path';
import { Command } from 'commander';
import { backUpDatabase } from '../database/backup';
import { getExistingDatabaseFile } from './commandContext';

export const backupCommand = new Command('backup')
  .description('copy the database, photos included, to one file; the server may be running')
  .requiredOption('--output-file <file>', 'file to create')
  .action((options: { outputFile: string }) => {
    const outputFile = path.resolve(options.outputFile);
    backUpDatabase(getExistingDatabaseFile(), outputFile);
    console.log(`Wrote ${outputFile}`);
  });
