import type { TFunction } from 'i18next';
import type { JSHandle, Page, Request } from 'playwright-core';
import { createI18n } from '../../../client/src/locales/i18n';
import type { Services, UserServices } from '../../../client/src/services/types';
import type { NotificationTarget } from '../../../client/src/stores/notificationStore';
import { DEMO_COLLECTORS } from '../demo/demoLogins';
import type { StandIns } from '../standIns/createStandIns';
import type { NetworkCondition } from '../standIns/FakeNetwork';

declare global {
  interface Window {
    /** Set by dev/preview/index.tsx. */
    preview: { device: StandIns; services: Services };
  }
}

const IDLE_DURATION_MS = 250;

export interface PhoneScenario {
  name: string;
  /** The collector by default; null stays on Sign-in. */
  user?: 'supervisor' | null;
  /** Such scenarios run last, because a published plan changes what Route all selects. */
  needsPublishedPlan?: boolean;
  /** Adds a capture that is tall enough to show the scrolled content. */
  isLong?: boolean;
  /** Runs before sign-in: changes the device or intercepts requests. */
  prepare?: (phone: PhoneDriver) => Promise<unknown>;
  /** Takes the app from Due to the state to show. Scenarios share a server, so it stores nothing there. */
  interact?: (phone: PhoneDriver) => Promise<unknown>;
}

/** Operates the browser preview. Controls are named through `t`, because scenarios also run in Spanish. */
export class PhoneDriver {
  readonly page: Page;
  readonly t: TFunction;
  private readonly openRequests = new Set<Request>();

  constructor(page: Page, languageTag: string) {
    this.page = page;
    this.t = createI18n(languageTag).t;
    page.on('request', (request) => this.openRequests.add(request));
    page.on('requestfinished', (request) => this.openRequests.delete(request));
    page.on('requestfailed', (request) => this.openRequests.delete(request));
  }

  /** A sheet or a dialog comes last in the document, so the last match is the one in front. */
  async pressControl(role: 'button' | 'radio' | 'checkbox' | 'switch', name: string | RegExp): Promise<void> {
    await this.page.getByRole(role, { name }).last().click();
    await this.waitUntilIdle();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.pressControl('button', name);
  }

  async openTab(tab: 'due' | 'map' | 'alerts' | 'reports' | 'settings'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${tab}`) }).click();
    await this.waitUntilIdle();
  }

  enterText(label: string, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async setNetwork(condition: NetworkCondition): Promise<void> {
    await this.page.evaluate((value) => window.preview.device.network.setCondition(value), condition);
  }

  async tapNotification(target: NotificationTarget): Promise<void> {
    await this.page.evaluate(
      (value) => window.preview.device.notifications.tapNotification({ target: value }),
      target,
    );
    await this.waitUntilIdle();
  }

  getUserServices(): Promise<JSHandle<UserServices>> {
    return this.page.evaluateHandle(() => window.preview.services.session.store.getState().userServices!);
  }

  /** Overwrites fields of the server's response to `pathname`, for example with `{ items: [] }`. */
  async overrideResponse<Body extends object>(
    pathname: string | RegExp,
    fields: Partial<Body> | ((body: Body) => Partial<Body>),
  ): Promise<void> {
    await this.page.route(matchPathname(pathname), async (route) => {
      const response = await route.fetch();
      const body: Body = await response.json();
      await route.fulfill({
        response,
        json: { ...body, ...(typeof fields === 'function' ? fields(body) : fields) },
      });
    });
  }

  /** Answers every collection as the server answers a teammate's duplicate. */
  async refuseCollections(): Promise<void> {
    const error = {
      code: 'conflict',
      message: 'Duplicate collection',
      details: { userName: DEMO_COLLECTORS[1].name },
    };
    await this.page.route(matchPathname('/collections'), (route) =>
      route.fulfill({ status: 409, json: { error } }),
    );
  }

  async failRequests(pathname: string | RegExp): Promise<void> {
    await this.page.route(matchPathname(pathname), (route) => route.abort());
  }

  /** Leaves requests unanswered, which shows a loading state. */
  async stallRequests(pathname: string | RegExp): Promise<void> {
    await this.page.route(matchPathname(pathname), (route) => this.openRequests.delete(route.request()));
  }

  /** Resolves when no request is open and the document, animations included, has stopped changing. */
  async waitUntilIdle(): Promise<void> {
    do {
      await this.page.evaluate(
        (durationMs) =>
          new Promise<MutationObserver>((resolve) => {
            const observer = new MutationObserver(() => {
              clearTimeout(timer);
              timer = setTimeout(resolve, durationMs, observer);
            });
            let timer = setTimeout(resolve, durationMs, observer);
            observer.observe(document.body, { subtree: true, childList: true, attributes: true });
          }).then((observer) => observer.disconnect()),
        IDLE_DURATION_MS,
      );
    } while (this.openRequests.size > 0);
  }
}

function matchPathname(pattern: string | RegExp): (url: URL) => boolean {
  return ({ pathname }) => (typeof pattern === 'string' ? pathname === pattern : pattern.test(pathname));
}
