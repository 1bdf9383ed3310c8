import path from 'node:path';
import type { Browser } from 'playwright-core';
import { DEMO_COLLECTORS, DEMO_PASSWORD, DEMO_SUPERVISOR } from '../demo/demoLogins';
import type { DemoServer } from '../demo/demoServer';
import { scaleText } from './largeText';
import { lengthenLabels } from './longLabels';
import { PhoneDriver, type PhoneScenario } from './PhoneDriver';

const SMALL_SCREEN = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const LARGE_SCREEN = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const TALL_SCREEN = { ...SMALL_SCREEN, height: 1500 };

export interface PhoneCaptureOptions {
  browser: Browser;
  server: DemoServer;
  previewUrl: string;
  outputDirectory: string;
}

async function setScreen({ page }: PhoneDriver, { insets, ...viewport }: typeof SMALL_SCREEN): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

async function showScenario(
  phone: PhoneDriver,
  scenario: PhoneScenario,
  { server, previewUrl }: PhoneCaptureOptions,
): Promise<void> {
  await setScreen(phone, SMALL_SCREEN);
  await phone.page.goto(`${previewUrl}/?${new URLSearchParams({ apiUrl: server.url })}`);
  await phone.page.evaluate((center) => window.preview.device.location.moveDevice(center), server.center);
  await scenario.prepare?.(phone);
  if (scenario.user !== null) {
    const { email } = scenario.user === 'supervisor' ? DEMO_SUPERVISOR : DEMO_COLLECTORS[0];
    await phone.page.evaluate((login) => window.preview.services.session.signIn(login), {
      email,
      password: DEMO_PASSWORD,
    });
  }
  await phone.waitUntilIdle();
  await scenario.interact?.(phone);
}

/** Writes phone-<variant>/<scenario>.png for each variant. Rejects when the app throws an error. */
export async function capturePhoneScenario(
  scenario: PhoneScenario,
  options: PhoneCaptureOptions,
): Promise<void> {
  async function saveVariant(phone: PhoneDriver, variant: string): Promise<void> {
    await phone.waitUntilIdle();
    await phone.page.screenshot({
      path: path.join(options.outputDirectory, `phone-${variant}`, `${scenario.name}.png`),
    });
  }

  async function runOnPhone(
    locale: string,
    captureVariants: (phone: PhoneDriver) => Promise<void>,
  ): Promise<void> {
    const page = await options.browser.newPage({ locale });
    try {
      await captureVariants(new PhoneDriver(page, locale));
      const [error] = await page.pageErrors();
      if (error) throw error;
    } finally {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.close();
    }
  }

  await runOnPhone('en-US', async (phone) => {
    await showScenario(phone, scenario, options);
    await saveVariant(phone, '360x640');
    await setScreen(phone, LARGE_SCREEN);
    await saveVariant(phone, '390x844');
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await saveVariant(phone, 'dark');
    await phone.page.emulateMedia({ colorScheme: 'light' });
    if (scenario.isLong) {
      await setScreen(phone, TALL_SCREEN);
      await saveVariant(phone, 'full-length');
    }
    await setScreen(phone, SMALL_SCREEN);
    await phone.waitUntilIdle();
    await phone.page.evaluate(scaleText, 2);
    await saveVariant(phone, 'large-text');
  });

  await runOnPhone('es-ES', async (phone) => {
    await lengthenLabels(phone.page, options.server.url);
    await showScenario(phone, scenario, options);
    await saveVariant(phone, 'spanish-long-labels');
  });
}
