import type { Locator, Page } from 'playwright-core';

const MAX_TAB_COUNT = 60;

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickLink(scope: Page | Locator, name: string) {
  return scope.getByRole('link', { name, exact: true }).click();
}

export async function fillFields(scope: Page | Locator, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function chooseComboboxOption(page: Page, label: string, optionName: string) {
  await page.getByRole('combobox', { name: label, exact: true }).fill(optionName);
  await page.getByRole('listbox').getByRole('option', { name: optionName }).click();
}

/** Clicks a button of the open modal and waits for the modal to close. */
export async function submitModal(page: Page, buttonName = 'Save') {
  await clickButton(page.getByRole('dialog'), buttonName);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export function chooseFile(page: Page, name: string, lines: string[]) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(lines.join('\n')) };
  return page.getByLabel('Choose a file').setInputFiles(file);
}

/** Throws when the Tab key never reaches `control`. */
export async function focusWithTab(control: Locator) {
  const element = await control.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await element?.evaluate((node) => node === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} is not focused after ${MAX_TAB_COUNT} presses of Tab`);
}
