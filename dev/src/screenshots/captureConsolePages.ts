import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { buildConsole, publishDemoPlan, submitSignInForm } from '../consoleSetup';
import { DEMO_PASSWORD, DEMO_SUPERVISOR } from '../demo/demoLogins';
import { CONSOLE_SCENARIOS, showScenario, waitUntilLoaded } from './consoleScenarios';

const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 1920, height: 1080 },
];

interface CaptureOptions {
  browser: Browser;
  /** A running demo server. */
  apiUrl: string;
  outputDirectory: string;
}

async function saveScreenshot(page: Page, outputFile: string): Promise<void> {
  // A modal is positioned in the viewport, so the rest of the page would show no overlay.
  const hasModal = await page.getByRole('dialog').isVisible();
  await page.mouse.move(0, 0);
  await page.screenshot({ path: outputFile, fullPage: !hasModal });
}

/** Publishes a plan on the server, and writes console-<width>/<scenario>.png. */
export async function captureConsolePages({
  browser,
  apiUrl,
  outputDirectory,
}: CaptureOptions): Promise<void> {
  await Promise.all([buildConsole(), publishDemoPlan(apiUrl)]);
  for (const viewport of VIEWPORTS) {
    const directory = path.join(outputDirectory, `console-${viewport.width}`);
    const page = await browser.newPage({ viewport, baseURL: `${apiUrl}/admin/` });
    await page.goto('./');
    await waitUntilLoaded(page);
    await saveScreenshot(page, path.join(directory, 'sign-in.png'));
    await submitSignInForm(page, DEMO_SUPERVISOR.email, DEMO_PASSWORD);
    await page.getByRole('navigation').waitFor();

    for (const scenario of CONSOLE_SCENARIOS) {
      await showScenario(page, scenario);
      await saveScreenshot(page, path.join(directory, `${scenario.name}.png`));
    }
    await page.close();
  }
}
