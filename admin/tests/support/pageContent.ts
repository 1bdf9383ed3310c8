import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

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

export function waitUntilLive(page: Page) {
  return page.getByText('Live', { exact: true }).waitFor();
}
