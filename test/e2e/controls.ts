import type { Locator, Page } from '@playwright/test';
import type { TestServer } from '../support/server';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const press = (page: Page, name: string | RegExp) => button(page, name).click();
/** Presses one of the owner's seldom-used actions on a matter. */
export async function pressFolded(page: Page, name: RegExp) {
  const fold = button(page, 'More you can do');
  if ((await fold.getAttribute('aria-expanded')) !== 'true') await fold.click();
  await button(page, name).click();
}
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function enterCode(page: Page, server: TestServer, sentTo: string) {
  await field(page, '6-digit code').waitFor();
  await server.settle();
  await field(page, '6-digit code').fill(String(server.inbox.codeFor(sentTo)));
}
