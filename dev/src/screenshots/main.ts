import path from 'node:path';
import { program } from 'commander';
import { launchChromium } from '../chromium';
import { publishDemoPlan } from '../consoleSetup';
import { startDemoServer, type DemoServer } from '../demo/demoServer';
import { captureConsolePages } from './captureConsolePages';
import { capturePhoneScenario, type PhoneCaptureOptions } from './capturePhoneScenario';
import { CONTAINER_SCENARIOS } from './containerScenarios';
import { DUE_SCENARIOS } from './dueScenarios';
import { OFFICE_SCENARIOS } from './officeScenarios';
import { PLAN_SCENARIOS } from './planScenarios';
import { REPORT_SCENARIOS } from './reportScenarios';
import type { PhoneScenario } from './PhoneDriver';
import { servePreview } from './previewServer';
import { ROUTE_SCENARIOS } from './routeScenarios';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../../screenshots');
const PHONE_SCENARIOS = [
  ...DUE_SCENARIOS,
  ...CONTAINER_SCENARIOS,
  ...ROUTE_SCENARIOS,
  ...OFFICE_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...PLAN_SCENARIOS,
];

interface ScreenshotOptions {
  filter: RegExp;
  previewUrl?: string;
}

async function runWithDemoServer(captureScreens: (server: DemoServer) => Promise<void>): Promise<void> {
  const server = await startDemoServer({ port: 0, host: '127.0.0.1' });
  await captureScreens(server).finally(() => server.close());
}

/** A failed scenario is reported and sets the exit code, and the remaining ones still run. */
async function capturePhoneScenarios(
  scenarios: PhoneScenario[],
  options: PhoneCaptureOptions,
): Promise<void> {
  for (const scenario of scenarios) {
    try {
      await capturePhoneScenario(scenario, options);
      console.log(scenario.name);
    } catch (error) {
      console.error(`${scenario.name} failed:`, error);
      process.exitCode = 1;
    }
  }
}

async function captureScreenshots({ filter, previewUrl }: ScreenshotOptions): Promise<void> {
  const scenarios = PHONE_SCENARIOS.filter(({ name }) => filter.test(name));
  const planScenarios = scenarios.filter(({ needsPublishedPlan }) => needsPublishedPlan);
  const otherScenarios = scenarios.filter(({ needsPublishedPlan }) => !needsPublishedPlan);
  const browser = await launchChromium();
  const outputDirectory = OUTPUT_DIRECTORY;

  if (scenarios.length > 0) {
    const phoneOptions = { browser, outputDirectory, previewUrl: previewUrl ?? (await servePreview()) };
    await runWithDemoServer(async (server) => {
      await capturePhoneScenarios(otherScenarios, { ...phoneOptions, server });
      if (planScenarios.length > 0) await publishDemoPlan(server.url);
      await capturePhoneScenarios(planScenarios, { ...phoneOptions, server });
    });
  }
  if (filter.test('console')) {
    await runWithDemoServer(({ url }) => captureConsolePages({ browser, outputDirectory, apiUrl: url }));
  }
  await browser.close();
  console.log(`Screenshots are in ${outputDirectory}`);
}

program
  .name('npm run screenshots --')
  .description('Captures every phone screen and console page on the demo city.')
  .option(
    '--filter <pattern>',
    'only the phone scenarios whose name matches, or "console"',
    (text) => new RegExp(text),
    /./,
  )
  .option('--preview-url <url>', 'use a running browser preview instead of exporting one')
  .action(captureScreenshots);

await program.parseAsync();
