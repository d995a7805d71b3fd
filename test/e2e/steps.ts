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
