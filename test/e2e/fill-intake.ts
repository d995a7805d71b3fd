import { expect, type Page } from '@playwright/test';
import { SAMPLE_OWNER, sampleTrademark } from '../support/intakes';
import { field } from './controls';

export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export function chip(page: Page, question: string, answer: string) {
  return page.getByRole('radiogroup', { name: question }).getByRole('radio', { name: answer, exact: true });
}

export async function select(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

export async function fillOwner(page: Page, owner = SAMPLE_OWNER) {
  await fillFields(page, {
    'Legal name': owner.ownerName,
    'Postal address': owner.address,
    'City or town': owner.city,
    'PIN code': owner.pin,
  });
  await select(page, 'State', owner.state);
}

/** Fills in an open trademark Intake for an individual whose mark is proposed to be used. */
export async function fillTrademarkIntake(page: Page, changes = {}) {
  const intake = sampleTrademark(changes);
  await fillFields(page, {
    'Mark text': intake.markText,
    'Goods or services': intake.description,
    Class: String(intake.niceClass),
  });
  await chip(page, 'Use of the mark', 'Proposed to be used').click();
  await fillOwner(page, intake);
}

export async function reviewAndPay(page: Page) {
  await page.getByRole('button', { name: 'Review and pay' }).click();
  await expect(page).toHaveURL(/\/checkout\//);
}
