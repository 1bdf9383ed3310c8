import type { Page, Route } from 'playwright-core';

/** Resolves with the first request to `urlPattern` that `action` causes. It stays pending until the caller answers it. */
export function interceptNextRequest(page: Page, urlPattern: string, action: () => Promise<unknown>) {
  return new Promise<Route>((resolve, reject) => {
    page.route(urlPattern, resolve, { times: 1 }).then(action).catch(reject);
  });
}
