import { expect, type Page } from '@playwright/test';
import { button } from './controls';
import { fillFields, select } from './fill-intake';

export const row = (page: Page, text: string | RegExp) => page.getByRole('row').filter({ hasText: text });

export const tile = (page: Page, label: string) => page.getByRole('button').filter({ hasText: label });

export async function openSection(page: Page, section: string, tab?: string) {
  await page.getByRole('link', { name: new RegExp(`^${section}`) }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(section);
  if (tab) await page.getByRole('tab', { name: tab }).click();
}

/** Takes a row's action, whether it has a button or waits in the row's sheet. */
export async function act(page: Page, text: string, action: string) {
  const found = row(page, text).first();
  await found.waitFor();
  const own = found.getByRole('button', { name: `${action}:` });
  if (await own.isVisible()) return own.click();
  await found.getByRole('button', { name: /^(More for|Open:)/ }).click();
  await button(page.getByRole('dialog'), action).click();
}

export async function submit(page: Page, label: string | RegExp, values: Record<string, string> = {}) {
  await fillFields(page, values);
  await button(page.getByRole('dialog'), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function fillPerson(page: Page, name: string, phone: string) {
  await fillFields(page, { Name: name, 'Mobile number': phone, 'E-mail address': `${phone}@example.com` });
  await select(page, 'State', 'Delhi');
}
