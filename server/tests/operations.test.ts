import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { loadConfig } from '../src/config';
import { scheduleJob } from '../src/scheduler';
import { createTemporaryDirectory } from './support/temporaryDirectory';
import { startTestServer } from './support/testServer';

afterEach(() => void vi.useRealTimers());

test.each([undefined, 'a short secret'])('the configuration refuses JWT_SECRET %s', (secret) => {
  expect(() => loadConfig({ JWT_SECRET: secret })).toThrow(/32 or more characters.*JWT_SECRET/s);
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
