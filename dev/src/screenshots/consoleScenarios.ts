import type { Page } from 'playwright-core';
import { waitForRender } from '../consoleSetup';

type Step = (page: Page) => Promise<unknown>;

interface ConsoleScenario {
  name: string;
  /** The sidebar link to start from. */
  section: string;
  /** They lead to the state to show, and store nothing on the server. */
  steps?: Step[];
}

const SAMPLE_INVENTORY = [
  'Bin ID,Name,Type,Latitude,Longitude,Address',
  'N-101,Harbour steps,trash,42.3712,-71.1042,1 Harbour Road',
  'N-102,Library square,recycling,42.3741,-71.1105,14 Library Square',
  'N-103,Market hall,trash,unknown,-71.1127,2 Market Street',
  'N-104,Rowing club,trash,42.3688,-71.1173,80 River Walk',
].join('\n');

function clickButton(name: string): Step {
  return (page) => page.getByRole('button', { name }).first().click();
}

function clickLink(name: string): Step {
  return (page) => page.getByRole('link', { name }).click();
}

function selectOption(name: string, label: string): Step {
  return (page) => page.getByRole('combobox', { name }).selectOption({ label });
}

function openRow(rowText = ''): Step {
  return (page) => page.getByRole('row').filter({ hasText: rowText }).getByRole('link').first().click();
}

function chooseSampleFile(page: Page): Promise<void> {
  const file = { name: 'new-bins.csv', mimeType: 'text/csv', buffer: Buffer.from(SAMPLE_INVENTORY) };
  return page.getByLabel('Choose a file').setInputFiles(file);
}

async function drawZone(page: Page): Promise<void> {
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
  { name: 'overview', section: 'Overview' },
  { name: 'containers', section: 'Containers', steps: [(page) => page.getByRole('checkbox').nth(2).check()] },
  { name: 'container', section: 'Containers', steps: [selectOption('Status', 'OK'), openRow()] },
  { name: 'plans', section: 'Plans' },
  { name: 'plan-editor', section: 'Plans', steps: [clickButton('Plan the day')] },
  { name: 'plan', section: 'Plans', steps: [openRow()] },
  { name: 'route-sheets', section: 'Plans', steps: [openRow(), clickLink('Route sheets')] },
  { name: 'alerts', section: 'Alerts' },
  { name: 'alert-rules', section: 'Alerts', steps: [clickLink('Alert rules')] },
  {
    name: 'alert-rule-editor',
    section: 'Alerts',
    steps: [clickLink('Alert rules'), clickButton('New rule')],
  },
  { name: 'reports', section: 'Reports' },
  { name: 'report-damaged', section: 'Reports', steps: [openRow('Damaged')] },
  { name: 'report-moved', section: 'Reports', steps: [openRow('Moved')] },
  { name: 'statistics', section: 'Statistics' },
  { name: 'import', section: 'Import' },
  { name: 'import-preview', section: 'Import', steps: [chooseSampleFile] },
  { name: 'people', section: 'People' },
  {
    name: 'person-editor-errors',
    section: 'People',
    steps: [clickButton('Add person'), clickButton('Save')],
  },
  { name: 'teams', section: 'Teams and zones' },
  { name: 'team-editor', section: 'Teams and zones', steps: [clickButton('Add team'), drawZone] },
  { name: 'vehicles', section: 'Vehicles' },
  { name: 'vehicle-editor', section: 'Vehicles', steps: [clickButton('Edit')] },
  { name: 'sites', section: 'Sites' },
  { name: 'site-editor', section: 'Sites', steps: [clickButton('Edit')] },
  { name: 'api-keys', section: 'API keys' },
  { name: 'settings', section: 'Settings' },
  { name: 'not-found', section: 'Settings', steps: [(page) => page.goto('./missing')] },
  { name: 'load-error', section: 'Reports', steps: [(page) => page.goto('./reports/missing')] },
];

/** Resolves when nothing on the page is loading. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading', { level: 1, includeHidden: true }).waitFor();
  await waitForRender(page);
  await page.locator('[aria-busy]').first().waitFor({ state: 'detached' });
  await waitForRender(page);
}

/** `page` must be signed in, and have the console's URL as its baseURL. */
export async function showScenario(page: Page, { section, steps = [] }: ConsoleScenario): Promise<void> {
  const cancelButton = page.getByRole('dialog').getByRole('button', { name: 'Cancel' });
  if (await cancelButton.isVisible()) await cancelButton.click();
  await page.getByRole('navigation').getByTitle(section).click();
  await page.getByRole('heading', { level: 1, name: section }).waitFor();
  await waitUntilLoaded(page);
  for (const performStep of steps) {
    await performStep(page);
    await waitUntilLoaded(page);
  }
}
