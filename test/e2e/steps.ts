import type { Page } from '@playwright/test';
import { field, press } from './controls';

export async function giveProfile(page: Page) {
  await field(page, 'Your name').fill('Asha Rao');
  await press(page, 'State: Choose');
  await field(page, 'Search').fill('tamil');
  await page.getByRole('radio', { name: 'Tamil Nadu' }).click();
  await page.getByRole('checkbox').press('Space');
  await press(page, 'Create account');
}

export async function checkAsVisitor(page: Page, name: string, business: string) {
  await page.goto('/');
  await press(page, 'Check a name');
  await field(page, 'Brand name').fill(name);
  await field(page, 'What you sell or do').fill(business);
  await press(page, 'Check this name');
  await page.getByText(`For “${name}” in class`).waitFor();
}

export async function askForCode(page: Page) {
  await field(page, 'Mobile number').fill('98765 43210');
  await press(page, 'Send code');
  await field(page, '6-digit code').waitFor();
}
