import type { Page } from 'playwright-core';

const LABEL_SUFFIX = ' behind the Municipal Sports and Recreation Centre';
const ADDRESS_SUFFIX = ', North-East Service Entrance, Old Harbour District';
const NAME_SUFFIX = ' Fernández-Villalobos de la Torre';

const SUFFIXES_BY_FIELD: Record<string, string> = {
  label: LABEL_SUFFIX,
  containerLabel: LABEL_SUFFIX,
  address: ADDRESS_SUFFIX,
  containerAddress: ADDRESS_SUFFIX,
  name: NAME_SUFFIX,
  userName: NAME_SUFFIX,
  driverName: NAME_SUFFIX,
  vehicleName: NAME_SUFFIX,
};

function lengthenField(field: string, value: unknown): unknown {
  return typeof value === 'string' ? value + (SUFFIXES_BY_FIELD[field] ?? '') : value;
}

/** Lengthens every label, address and name in the responses of the API. */
export async function lengthenLabels(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, async (route) => {
    const response = await route.fetch();
    const isJson = response.headers()['content-type']?.startsWith('application/json');
    await route.fulfill({
      response,
      json: isJson ? JSON.parse(await response.text(), lengthenField) : undefined,
    });
  });
}
