import { emailSchema, nameSchema, timeZoneSchema } from '@fillway/core';
import { Command } from 'commander';
import { z } from 'zod';
import { openDataDirectory } from '../database/connection';
import { listOrganizations } from '../models/organizationModel';
import { parseInput } from '../parseInput';
import { createOrganization } from '../services/organizationService';
import { loadCommandConfig, runWithContext } from './commandContext';
import { readPassword } from './readPassword';

const optionsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  userName: nameSchema,
  timeZone: timeZoneSchema,
});

export const createOrganizationCommand = new Command('create-organization')
  .description(
    'create an organisation and its first supervisor (password on standard input); prints the orgId',
  )
  .requiredOption('--name <name>', 'name of the organisation')
  .requiredOption('--email <email>', 'e-mail address of the supervisor')
  .requiredOption('--user-name <name>', 'name of the supervisor')
  .option('--time-zone <zone>', 'IANA time zone', new Intl.DateTimeFormat().resolvedOptions().timeZone)
  .action(async (options: unknown) => {
    const input = { ...parseInput(optionsSchema, options), password: await readPassword() };
    const database = openDataDirectory(loadCommandConfig().dataDirectory);
    const supervisor = await runWithContext((context) => createOrganization(context, input), database);
    console.log(supervisor.orgId);
  });

export const listOrganizationsCommand = new Command('list-organizations')
  .description('print the orgId and name of each organisation')
  .action(async () => {
    const organizations = await runWithContext(({ database }) => listOrganizations(database));
    for (const { id, name } of organizations) console.log(`${id} ${name}`);
  });
