import { Command } from 'commander';
import dotenv from 'dotenv';
import { backupCommand, restoreCommand } from './commands/backupCommands';
import { importRoadsCommand } from './commands/importRoadsCommand';
import { createOrganizationCommand, listOrganizationsCommand } from './commands/organizationCommands';
import { resetPasswordCommand } from './commands/resetPasswordCommand';
import { configureSsoCommand, disableSsoCommand } from './commands/ssoCommands';

dotenv.config({ quiet: true });

const program = new Command('npm run cli --')
  .description('Operator tasks on DATA_DIRECTORY. They take effect on a running server.')
  .addCommand(createOrganizationCommand)
  .addCommand(listOrganizationsCommand)
  .addCommand(configureSsoCommand)
  .addCommand(disableSsoCommand)
  .addCommand(resetPasswordCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(importRoadsCommand);

await program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
