import type { Locator, Page } from 'playwright-core';
import { beforeAll, expect, onTestFinished } from 'vitest';
import { launchChromium } from '../../../dev/src/chromium';
import type { TestServer } from '../../../server/tests/support/testServer';

// A tab is slow to create, so the tests of a file share one.
let sharedPage: Page;

beforeAll(async () => {
  const browser = await launchChromium();
  // The time zone differs from that of every organisation in these tests.
  sharedPage = await browser.newPage({ timezoneId: 'Pacific/Honolulu' });
  return () => browser.close();
});

/** Gives the page empty storage and the server's time. An uncaught exception in it fails the test. */
export async function preparePage(server: TestServer, sessionToken?: string) {
  const page = sharedPage;
  const initScript = await page.addInitScript((token) => {
    localStorage.clear();
    if (token) localStorage.setItem('fillway.sessionToken', token);
  }, sessionToken);
  await page.clock.setSystemTime(server.context.clock());
  await page.emulateMedia({ media: 'screen' });
  const exceptions: Error[] = [];
  page.on('pageerror', (error) => exceptions.push(error));

  onTestFinished(async () => {
    page.removeAllListeners('pageerror');
    await initScript.dispose();
    await page.goto('about:blank');
    expect(exceptions).toEqual([]);
  });
  return page;
}

/** Opens `path` below /admin/ as the supervisor. */
export async function openConsole(server: TestServer, path = '') {
  const { token } = await server.signIn('supervisor');
  const page = await preparePage(server, token);
  await page.goto(`${server.url}/admin/${path}`);
  return page;
}

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickLink(scope: Page | Locator, name: string) {
  return scope.getByRole('link', { name, exact: true }).click();
}

export async function fillFields(scope: Page | Locator, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function chooseComboboxOption(page: Page, label: string, optionName: string) {
  await page.getByRole('combobox', { name: label, exact: true }).fill(optionName);
  await page.getByRole('listbox').getByRole('option', { name: optionName }).click();
}

/** Clicks a button of the open modal and waits for the modal to close. */
export async function submitModal(page: Page, buttonName = 'Save') {
  await clickButton(page.getByRole('dialog'), buttonName);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export function chooseFile(page: Page, name: string, lines: string[]) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(lines.join('\n')) };
  return page.getByLabel('Choose a file').setInputFiles(file);
}

/** Polls the visible text of each match, with whitespace collapsed. */
export function expectTexts(locator: Locator) {
  return expect.poll(async () =>
    (await locator.allInnerTexts()).map((text) => text.replace(/\s+/g, ' ').trim()),
  );
}

export function getRows(page: Page, tableName: string) {
  return page.getByRole('table', { name: tableName, exact: true }).locator('tbody tr');
}

export function getListItems(page: Page, cardTitle: string) {
  return page.getByRole('region', { name: cardTitle, exact: true }).getByRole('listitem');
}
