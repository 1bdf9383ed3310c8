import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { Command } from 'commander';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { backupCommand } from '../src/commands/backupCommand';
import { createOrganizationCommand, listOrganizationsCommand } from '../src/commands/organizationCommands';
import { resetPasswordCommand } from '../src/commands/resetPasswordCommand';
import { configureSsoCommand, disableSsoCommand } from '../src/commands/ssoCommands';
import { loadConfig } from '../src/config';
import { getDatabaseFile } from '../src/database/connection';
import { scheduleJob } from '../src/scheduler';
import { buildReport, createImage, listItems, postReport } from './support/fieldWork';
import { connectPush } from './support/pushClient';
import { TEST_PASSWORD } from './support/seed';
import { createTemporaryDirectory } from './support/temporaryDirectory';
import { createClient, startTestServer } from './support/testServer';

afterEach(() => {
  vi.useRealTimers();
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

test.each([undefined, 'a short secret'])('the configuration refuses JWT_SECRET %s', (secret) => {
  expect(() => loadConfig({ JWT_SECRET: secret })).toThrow(/32 or more characters.*JWT_SECRET/s);
});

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
  test('of a running server restores its sessions, reports and photos', async () => {
    const server = await startServerOnDisk();
    const client = await server.signIn('collector');
    const { body: report } = await postReport(client, buildReport(server.addContainer().id), [
      await createImage().jpeg().toBuffer(),
    ]);
    const dataDirectory = createTemporaryDirectory();

    await runCommand(backupCommand, ['--output-file', getDatabaseFile(dataDirectory)]);

    const restoredServer = await startTestServer({
      isOnDisk: true,
      emailDomain: 'second.example',
      config: { dataDirectory },
    });
    const restoredClient = createClient(restoredServer.url, client.token);
    expect(await listItems(restoredClient, '/reports')).toEqual([report]);
    await restoredClient.get(report.photoUris[0]).expect(200);
  });

  test('is readable only by its owner', async () => {
    await startServerOnDisk();
    const outputFile = path.join(createTemporaryDirectory(), 'backup.sqlite');

    await runCommand(backupCommand, ['--output-file', outputFile]);

    expect(statSync(outputFile).mode & 0o777).toBe(0o600);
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

describe('the console', () => {
  async function startServerWithConsole() {
    const consoleDirectory = createTemporaryDirectory();
    mkdirSync(path.join(consoleDirectory, 'assets'));
    writeFileSync(path.join(consoleDirectory, 'index.html'), '<title>Fillway</title>');
    return (await startTestServer({ config: { consoleDirectory } })).anonymous;
  }

  test.each(['/admin', '/admin/', '/admin/plans/7'])('is served at %s', async (page) => {
    await (await startServerWithConsole()).get(page).expect(200, '<title>Fillway</title>');
  });

  test('answers 404 for a missing asset', async () => {
    await (await startServerWithConsole()).get('/admin/assets/old.js').expect(404);
  });

  test('may load only its own files, also over plain HTTP', async () => {
    const { headers } = await (await startServerWithConsole()).get('/admin/');

    expect(headers['content-security-policy']).toContain("script-src 'self';");
    expect(headers['content-security-policy']).not.toMatch(/https:|upgrade-insecure-requests/);
  });

  test('names the build command until it is built', async () => {
    const { anonymous } = await startTestServer({ config: { consoleDirectory: createTemporaryDirectory() } });

    await anonymous.get('/admin/').expect(503, /npm run build/);
  });
});

describe('a periodic job', () => {
  async function countRunsInThreeIntervals(runJob: () => Promise<unknown>) {
    const { context } = await startTestServer();
    vi.useFakeTimers();
    const run = vi.fn(runJob);
    const job = scheduleJob(context, { name: 'test', intervalMs: 1000, run });
    await vi.advanceTimersByTimeAsync(3000);
    void job.stop();
    return run.mock.calls.length;
  }

  test('runs again after a failure', async () => {
    expect(await countRunsInThreeIntervals(() => Promise.reject(new Error('Disk full')))).toBe(3);
  });

  test('does not overlap its unfinished run', async () => {
    expect(await countRunsInThreeIntervals(() => new Promise(() => {}))).toBe(1);
  });
});
