import type { Browser, Page } from 'playwright-core';
import { test as baseTest, expect, onTestFinished } from 'vitest';
import { launchChromium } from '../../../dev/src/chromium';
import type { TestServer } from '../../../server/tests/support/testServer';
import { startRelay } from './relay';

// Starting Chromium and loading the console cost more than most tests, so a worker's tests share one tab.
let page: Page;
let relay: Awaited<ReturnType<typeof startRelay>>;

export const test = baseTest.extend<{ $worker: { browser: Browser } }>({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provideBrowser) => {
      const browser = await launchChromium();
      relay = await startRelay();
      page = await browser.newPage({
        baseURL: `${relay.url}/admin/`,
        reducedMotion: 'reduce',
        // Differs from the time zone of every organisation in these tests.
        timezoneId: 'Pacific/Honolulu',
      });
      await provideBrowser(browser);
      await browser.close();
      await relay.close();
    },
    { scope: 'worker', auto: true },
  ],
});

/** Changes the session as another tab would, and the URL as the Forward button would. */
function showPath(path: string, sessionToken: string | null) {
  return page.evaluate(
    ({ url, token }) => {
      const key = 'fillway.sessionToken';
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
      localStorage.clear();
      if (token) localStorage.setItem(key, token);
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    { url: `/admin/${path}`, token: sessionToken },
  );
}

/**
 * Opens `path` below /admin/ at the server's time, by default as the supervisor.
 * An uncaught exception in the page fails the test.
 */
export async function openConsole(server: TestServer, path = '', sessionToken?: string | null) {
  const exceptions: Error[] = [];
  page.on('pageerror', (error) => exceptions.push(error));
  onTestFinished(async () => {
    page.removeAllListeners('pageerror');
    await showPath('', null);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(exceptions).toEqual([]);
  });

  relay.setTarget(server.url);
  await page.clock.setSystemTime(server.context.clock());
  await page.emulateMedia({ media: 'screen' });
  if (page.url() === 'about:blank') await page.goto('./');
  await showPath(path, sessionToken === undefined ? (await server.signIn('supervisor')).token : sessionToken);
  return page;
}
