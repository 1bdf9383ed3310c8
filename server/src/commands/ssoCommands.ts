import { ssoConfigSchema } from '@fillway/core';
import { Command } from 'commander';
import { z } from 'zod';
import { getOrganization } from '../models/organizationModel';
import { deleteSsoConfigs } from '../models/ssoModel';
import { parseInput } from '../parseInput';
import { configureSso } from '../services/ssoService';
import { runWithContext } from './commandContext';

// Signing keys that cross a network over plain HTTP could be replaced on the way.
const SECURE_ISSUER_PATTERN = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

const optionsSchema = ssoConfigSchema.extend({
  orgId: z.string(),
  issuer: ssoConfigSchema.shape.issuer.regex(SECURE_ISSUER_PATTERN, 'Expected an https URL'),
  emailDomain: z.array(
    z.string().toLowerCase().regex(z.regexes.domain, 'Expected a domain such as city.example'),
  ),
});

export const configureSsoCommand = new Command('configure-sso')
  .description("set an organisation's OpenID Connect issuer")
  .requiredOption('--org-id <id>', 'id of the organisation')
  .requiredOption('--issuer <url>', 'issuer, exactly as in the iss claim of its tokens')
  .requiredOption('--client-id <id>', 'id of the public client that is registered for the app')
  .requiredOption('--email-domain <domains...>', 'e-mail domains whose users sign in through the issuer')
  .action(async (options: unknown) => {
    const { emailDomain: emailDomains, ...config } = parseInput(optionsSchema, options);
    await runWithContext((context) => {
      const { name } = getOrganization(context.database, config.orgId);
      configureSso(context, config, emailDomains);
      console.log(`Users of ${name} at ${emailDomains.join(', ')} can sign in through ${config.issuer}`);
    });
  });

export const disableSsoCommand = new Command('disable-sso')
  .description("remove an organisation's OpenID Connect issuer")
  .requiredOption('--org-id <id>', 'id of the organisation')
  .action(({ orgId }: { orgId: string }) =>
    runWithContext(({ database }) => {
      const { name } = getOrganization(database, orgId);
      deleteSsoConfigs(database, orgId);
      console.log(`Disabled single sign-on for ${name}`);
    }),
  );
