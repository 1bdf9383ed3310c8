import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { describe, expect } from 'vitest';
import { publishDemoPlan, submitSignInForm } from '../../dev/src/consoleSetup';
import { DEMO_PASSWORD, DEMO_SUPERVISOR } from '../../dev/src/demo/demoLogins';
import { startDemoServer } from '../../dev/src/demo/demoServer';
import { CONSOLE_SCENARIOS, showScenario, waitUntilLoaded } from '../../dev/src/screenshots/consoleScenarios';
import { test } from './support/browser';

let page: Page;

test.beforeAll(async ({ browser }) => {
  const server = await startDemoServer({ port: 0, host: '127.0.0.1' });
  await publishDemoPlan(server.url);
  page = await browser.newPage({ baseURL: `${server.url}/admin/`, reducedMotion: 'reduce' });
  await page.addInitScript(axe.source);
  return async () => {
    await page.close();
    await server.close();
  };
});

async function listViolations() {
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('sign-in passes axe', async () => {
  await page.goto('./');
  await waitUntilLoaded(page);

  expect(await listViolations()).toEqual([]);
});

describe('signed in', () => {
  test.beforeAll(async () => {
    await page.goto('./');
    await submitSignInForm(page, DEMO_SUPERVISOR.email, DEMO_PASSWORD);
    await page.getByRole('navigation').waitFor();
  });

  test.for(CONSOLE_SCENARIOS)('$name passes axe', async (scenario) => {
    await showScenario(page, scenario);

    expect(await listViolations()).toEqual([]);
  });
});
