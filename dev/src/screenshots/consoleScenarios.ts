import type { Page } from 'playwright-core';
import { waitForRender } from '../consoleSetup';

export interface ConsoleScenario {
  name: string;
  /** Relative to /admin/. */
  path: string;
  /** Takes the loaded page to the state to show. It stores nothing on the server. */
  interact?: (page: Page) => Promise<void>;
}

const SAMPLE_INVENTORY = [
  'Bin ID,Name,Type,Latitude,Longitude,Address',
  'N-101,Harbour steps,trash,42.3712,-71.1042,1 Harbour Road',
  'N-102,Library square,recycling,42.3741,-71.1105,14 Library Square',
  'N-103,Market hall,trash,unknown,-71.1127,2 Market Street',
  'N-104,Rowing club,trash,42.3688,-71.1173,80 River Walk',
].join('\n');

function clickButton(name: string | RegExp): (page: Page) => Promise<void> {
  return (page) => page.getByRole('main').getByRole('button', { name }).first().click();
}

function openRow(rowText = ''): (page: Page) => Promise<void> {
  return (page) => page.getByRole('row').filter({ hasText: rowText }).getByRole('link').first().click();
}

async function drawZone(page: Page): Promise<void> {
  await clickButton('Add team')(page);
  await page.getByLabel('Name').fill('Old town');
  for (const [x, y] of [
    [380, 100],
    [540, 120],
    [560, 260],
    [400, 280],
  ]) {
    await page.getByLabel('Map for drawing the zone').click({ position: { x, y } });
  }
}

/** Every page and editor of the console, on a demo city that has a published plan. */
export const CONSOLE_SCENARIOS: ConsoleScenario[] = [
  { name: 'overview', path: '' },
  { name: 'containers', path: 'containers', interact: (page) => page.getByRole('checkbox').nth(2).check() },
  { name: 'container', path: 'containers?status=ok', interact: openRow() },
  { name: 'plans', path: 'plans' },
  { name: 'plan-editor', path: 'plans', interact: clickButton('Plan the day') },
  { name: 'plan', path: 'plans', interact: openRow() },
  {
    name: 'route-sheets',
    path: 'plans',
    interact: async (page) => {
      await openRow()(page);
      await page.getByRole('link', { name: 'Route sheets' }).click();
      await page.getByRole('combobox', { name: 'Vehicle' }).selectOption({ index: 1 });
    },
  },
  { name: 'alerts', path: 'alerts' },
  { name: 'alert-rules', path: 'alerts/rules' },
  { name: 'alert-rule-editor', path: 'alerts/rules', interact: clickButton('New rule') },
  { name: 'reports', path: 'reports' },
  { name: 'report-damaged', path: 'reports', interact: openRow('Damaged') },
  { name: 'report-moved', path: 'reports', interact: openRow('Moved') },
  { name: 'statistics', path: 'statistics' },
  { name: 'import', path: 'import' },
  {
    name: 'import-preview',
    path: 'import',
    interact: (page) =>
      page
        .getByLabel('Choose a file')
        .setInputFiles({ name: 'new-bins.csv', mimeType: 'text/csv', buffer: Buffer.from(SAMPLE_INVENTORY) }),
  },
  { name: 'people', path: 'people' },
  {
    name: 'person-editor-errors',
    path: 'people',
    interact: async (page) => {
      await clickButton('Add person')(page);
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
  { name: 'teams', path: 'teams' },
  { name: 'team-editor', path: 'teams', interact: drawZone },
  { name: 'vehicles', path: 'vehicles' },
  { name: 'vehicle-editor', path: 'vehicles', interact: clickButton(/^Edit/) },
  { name: 'sites', path: 'sites' },
  { name: 'site-editor', path: 'sites', interact: clickButton(/^Edit/) },
  { name: 'api-keys', path: 'api-keys' },
  { name: 'settings', path: 'settings' },
  { name: 'not-found', path: 'missing' },
  { name: 'load-error', path: 'reports/missing' },
];

/** Resolves when nothing on the page is loading. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading', { level: 1, includeHidden: true }).waitFor();
  await waitForRender(page);
  await page.locator('[aria-busy]').first().waitFor({ state: 'detached' });
  await waitForRender(page);
}

/** `page` must be signed in, and have the console's URL as its baseURL. */
export async function showScenario(page: Page, { path, interact }: ConsoleScenario): Promise<void> {
  await page.goto(`./${path}`);
  await waitUntilLoaded(page);
  await interact?.(page);
  await waitUntilLoaded(page);
}
