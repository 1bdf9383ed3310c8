import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { Command } from 'commander';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { backupCommand, restoreCommand } from '../src/commands/backupCommands';
import { createOrganizationCommand, listOrganizationsCommand } from '../src/commands/organizationCommands';
import { resetPasswordCommand } from '../src/commands/resetPasswordCommand';
import { configureSsoCommand, disableSsoCommand } from '../src/commands/ssoCommands';
import { buildCollection, buildReport, createImage, listItems, postReport } from './support/fieldWork';
import { connectPush } from './support/pushClient';
import { TEST_PASSWORD } from './support/seed';
import { createTemporaryDirectory } from './support/temporaryDirectory';
import { createClient, startTestServer } from './support/testServer';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

/** Commands open their own connection to this server's database, as they do from another process. */
async function startServerOnDisk() {
  const server = await startTestServer({ isOnDisk: true });
  vi.stubEnv('DATA_DIRECTORY', server.context.config.dataDirectory);
  return server;
}

/** Returns the printed lines. */
async function runCommand(command: Command, commandArguments: string[], input = '') {
  vi.spyOn(process, 'stdin', 'get').mockReturnValue(Readable.from([input]) as typeof process.stdin);
  const lines: string[] = [];
  vi.spyOn(console, 'log').mockImplementation((line) => lines.push(line));
  await command.parseAsync(commandArguments, { from: 'user' });
  return lines;
}

async function createBackup() {
  const outputFile = path.join(createTemporaryDirectory(), 'backup.sqlite');
  await runCommand(backupCommand, ['--output-file', outputFile]);
  return outputFile;
}

describe('create-organization', () => {
  const options = ['--name=Riverton', '--user-name=Ana'];

  test('prints the orgId of a supervisor who can sign in and has a default team', async () => {
    const server = await startServerOnDisk();
    const email = 'ana@riverton.example';

    const [orgId] = await runCommand(
      createOrganizationCommand,
      [...options, `--email=${email}`],
      `${TEST_PASSWORD}\n`,
    );

    const { body } = await server.anonymous.post('/auth/login').send({ email, password: TEST_PASSWORD });
    expect(body.user).toMatchObject({ orgId, name: 'Ana', role: 'supervisor' });
    expect(await listItems(createClient(server.url, body.token), '/teams')).toMatchObject([
      { isDefault: true, zonePolygon: null },
    ]);
  });

  test('creates nothing when the e-mail address is in use', async () => {
    const server = await startServerOnDisk();

    await expect(
      runCommand(createOrganizationCommand, [...options, `--email=${server.collector.email}`], TEST_PASSWORD),
    ).rejects.toThrow('collector@city.example already has an account');

    expect(await runCommand(listOrganizationsCommand, [])).toEqual([`${server.orgId} Test City`]);
  });
});

describe('reset-password', () => {
  const options = ['--email=collector@city.example'];

  test('sets the password', async () => {
    const server = await startServerOnDisk();

    await runCommand(resetPasswordCommand, options, 'a new password');

    await server.anonymous
      .post('/auth/login')
      .send({ email: server.collector.email, password: 'a new password' })
      .expect(200);
  });

  test("ends the user's sessions and sockets on the running server", async () => {
    const server = await startServerOnDisk();
    const client = await server.signIn('collector');
    const push = await connectPush(server, client.token);

    await runCommand(resetPasswordCommand, options, 'a new password');

    await client.get('/me').expect(401);
    expect(await push.closeCode).toBe(4401);
  });

  test('refuses empty input', async () => {
    await startServerOnDisk();

    await expect(runCommand(resetPasswordCommand, options)).rejects.toThrow('Invalid password');
  });
});

describe('configure-sso', () => {
  const configPath = '/auth/sso-config?email=ana@city.example';
  const buildOptions = (orgId: string, issuer = 'https://login.city.example') => [
    `--org-id=${orgId}`,
    `--issuer=${issuer}`,
    '--client-id=fillway',
    '--email-domain=City.example',
  ];

  test('takes effect on the running server', async () => {
    const server = await startServerOnDisk();

    await runCommand(configureSsoCommand, buildOptions(server.orgId));

    await server.anonymous
      .get(configPath)
      .expect(200, { issuer: 'https://login.city.example', clientId: 'fillway' });
  });

  test('is reversed by disable-sso', async () => {
    const server = await startServerOnDisk();
    await runCommand(configureSsoCommand, buildOptions(server.orgId));

    await runCommand(disableSsoCommand, [`--org-id=${server.orgId}`]);

    await server.anonymous.get(configPath).expect(404);
  });

  test('refuses an issuer without https', async () => {
    const options = buildOptions('org', 'http://localhost.city.example');

    await expect(runCommand(configureSsoCommand, options)).rejects.toThrow('Expected an https URL');
  });
});

describe('backup', () => {
  test('is readable only by its owner', async () => {
    await startServerOnDisk();

    expect(statSync(await createBackup()).mode & 0o777).toBe(0o600);
  });

  test('does not overwrite a file', async () => {
    await startServerOnDisk();
    const outputFile = path.join(createTemporaryDirectory(), 'backup.sqlite');
    writeFileSync(outputFile, 'earlier backup');

    await expect(runCommand(backupCommand, ['--output-file', outputFile])).rejects.toThrow('already exists');

    expect(readFileSync(outputFile, 'utf8')).toBe('earlier backup');
  });

  test('fails when DATA_DIRECTORY has no database', async () => {
    const dataDirectory = createTemporaryDirectory();
    vi.stubEnv('DATA_DIRECTORY', dataDirectory);

    await expect(
      runCommand(backupCommand, ['--output-file', path.join(dataDirectory, 'backup.sqlite')]),
    ).rejects.toThrow('check DATA_DIRECTORY');
  });
});

describe('restore', () => {
  async function connectToRestoredServer(backupFile: string, token: string) {
    const dataDirectory = createTemporaryDirectory();
    vi.stubEnv('DATA_DIRECTORY', dataDirectory);
    await runCommand(restoreCommand, ['--input-file', backupFile]);
    const { url } = await startTestServer({
      isOnDisk: true,
      emailDomain: 'second.example',
      config: { dataDirectory },
    });
    return createClient(url, token);
  }

  test("brings back the sessions, reports and photos of a running server's backup", async () => {
    const server = await startServerOnDisk();
    const client = await server.signIn('collector');
    const photo = await createImage().jpeg().toBuffer();
    const { body: report } = await postReport(client, buildReport(server.addContainer().id), [photo]);

    const restoredClient = await connectToRestoredServer(await createBackup(), client.token);

    expect(await listItems(restoredClient, '/reports')).toEqual([report]);
    await restoredClient.get(report.photoUris[0]).expect(200);
  });

  test('corrects a phone that synced a collection after the backup', async () => {
    const server = await startServerOnDisk();
    const client = await server.signIn('collector');
    const { id } = server.addContainer({ fillPct: 85 });
    const backupFile = await createBackup();
    await client.post('/collections').send(buildCollection(id));
    const { serverTime } = (await client.get('/containers')).body;

    const restoredClient = await connectToRestoredServer(backupFile, client.token);

    expect(await listItems(restoredClient, `/containers?updatedSince=${serverTime}`)).toMatchObject([
      { status: 'due' },
    ]);
  });

  test('refuses an empty file', async () => {
    const inputFile = path.join(createTemporaryDirectory(), 'backup.sqlite');
    writeFileSync(inputFile, '');
    vi.stubEnv('DATA_DIRECTORY', createTemporaryDirectory());

    await expect(runCommand(restoreCommand, ['--input-file', inputFile])).rejects.toThrow(
      'is not a Fillway database',
    );
  });

  test.each(['fillway.sqlite', 'fillway.sqlite-wal'])(
    'refuses a data directory that holds %s',
    async (fileName) => {
      const dataDirectory = createTemporaryDirectory();
      vi.stubEnv('DATA_DIRECTORY', dataDirectory);
      writeFileSync(path.join(dataDirectory, fileName), '');

      await expect(runCommand(restoreCommand, ['--input-file=backup.sqlite'])).rejects.toThrow(
        `${fileName} exists; stop the server`,
      );
    },
  );
});
