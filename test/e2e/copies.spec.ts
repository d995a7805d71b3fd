import { readFile } from 'node:fs/promises';
import { addDays, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import type { Page } from '@playwright/test';
import { SIGHTING } from '../support/copies';
import { goToDay } from '../support/docket';
import { samplePng } from '../support/documents';
import { wordFile, wordsOf } from '../support/drafting';
import { assignedMatter, registeredMatter } from '../support/matters';
import { watching } from '../support/watch';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { button, field, press } from './controls';
import { DESKTOP, expect, test } from './fixtures';
import { payAtCheckout, payButton } from './pay';
import { savedOnDevice } from './saved-on-device';

const typed = (day: string) => formatDay(day, 'DD/MM/YYYY');
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function report(page: Page) {
  await field(page, 'Link').fill(`See this on Bazaar ${SIGHTING.link}`);
  await field(page, 'Seller or uploader').fill(SIGHTING.seller);
  await field(page, 'Their address or e-mail').fill(SIGHTING.sellerAddress);
  await field(page, 'What they are doing').fill('They sell it under our name.');
  await field(page, 'First seen on').fill(typed(SIGHTING.seenOn));
  await press(page, 'Keep it and see my choices');
  await expect(page.getByText('Add at least one screenshot or photo')).toBeVisible();
  await chooseFile(
    page,
    button(page, 'Upload Screenshots'),
    samplePng({ name: 'Listing.png' }),
    samplePng({ name: 'Seller.png' }),
  );
  await expect(button(page, /^Remove \w+\.png/)).toHaveCount(2);
  await page.context().setOffline(true);
  await field(page, 'What they are doing').fill(SIGHTING.account);
  await press(page, 'Keep it and see my choices');
  await expect(page.getByText('Connect to continue').first()).toBeVisible();
  await page.context().setOffline(false);
  await savedOnDevice(page, [SIGHTING.account]);
  await page.reload();
  await expect(field(page, 'What they are doing')).toHaveValue(SIGHTING.account);
  await expectAccessible(page);
  await press(page, 'Keep it and see my choices');
  await press(page, 'How do we show that it is unchanged?');
  await expect(page.getByText(/^SHA-256: \w{64}$/)).toHaveCount(2);
}

async function order(page: Page, choice: RegExp) {
  await button(page, choice).click();
  await page.getByRole('checkbox', { name: /^This owner holds the right/ }).click();
  await expect(field(page, 'PIN code')).not.toBeEmpty();
  await press(page, 'Review and pay');
}

test('journey 21: a reported copy becomes an approved notice, which is sent, ignored and at last obeyed', async ({
  server,
  openAs,
}) => {
  test.setTimeout(180_000);
  const today = dayInIndia(server.clock.now());
  const mark = await registeredMatter(server);
  const { owner, expert, admin } = mark;
  const watch = await watching(server, owner, 'Kaapi Katte', { matterId: mark.id });
  const alert = await expert.call(alertsApi.log, {
    body: {
      watchId: watch.id,
      conflictingName: 'Kapi Katte',
      source: 'A marketplace',
      similarity: 0.9,
      note: 'A letter may be enough.',
    },
  });

  const phone = await openAs(owner, `/alerts/${alert.id}`);
  const asked: string[] = [];
  phone.on('request', (request) => asked.push(request.url()));
  await press(phone, 'Report this copy');
  await report(phone);
  await expect(phone.getByText('Your mark is registered')).toBeVisible();
  await expect(button(phone, /Send a takedown notice.*₹1,999/)).toBeVisible();
  await expect(button(phone, /Oppose their application/)).toBeHidden();
  await expectAccessible(phone);
  await order(phone, /Send a legal notice.*₹3,999/);
  await payAtCheckout(phone);
  await phone.waitForURL(/\/matters\//);
  const matterId = phone.url().split('/').at(-1);
  await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: expert.id } });

  const desk = await openAs(expert, `/matters/${matterId}`, DESKTOP);
  await expect(desk.getByText(SIGHTING.link)).toBeVisible();
  await expect(desk.locator('[href*="bazaar.example"]')).toHaveCount(0);
  await press(desk, 'Draft the notice');
  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Make the first draft')]);
  const draft = await wordsOf(await readFile(await download.path()));
  for (const fact of [mark.registrationNo, 'section 29', SIGHTING.link, 'Annexures 1 and 2'])
    expect(draft).toContain(fact);
  await chooseFile(
    desk,
    button(desk, 'Upload New version'),
    await wordFile(draft.replace(/\[\[.*?]]/g, '“Kapi Katte”, for coffee')),
  );
  await button(desk, /Not sent yet/).click();
  await press(desk, 'Send for approval');
  await field(desk, 'Summary for the client').fill('It gives them 15 days to stop.');
  await press(desk, 'Send to the client');

  await press(phone, 'Read the draft');
  await press(phone, 'Approve');
  await press(phone, 'Yes, approve');
  await expect(desk.getByText(/approved this file on/)).toBeVisible();
  await phone.goto(`/matters/${matterId}`);

  await desk.goto(`/matters/${matterId}`);
  await press(desk, 'Record “Legal notice sent”');
  await field(desk, 'Date it was sent').fill(typed(today));
  await field(desk, 'Last day to answer').fill(typed(addDays(today, 15)));
  await press(desk, 'Save and tell the client');
  await expect(heading(phone, 'Legal notice sent')).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Seller’s answer is due' })).toBeVisible();

  goToDay(server, addDays(today, 16));
  await desk.clock.setSystemTime(server.clock.now());
  await Promise.all([phone.reload(), desk.reload()]);
  await press(desk, 'Record “Notice ignored”');
  await field(desk, 'Date it was checked').fill(typed(addDays(today, 16)));
  await press(desk, 'Save and tell the client');
  await expect(heading(phone, 'Notice ignored')).toBeVisible();
  await press(phone, 'Choose the next step');
  await expect(button(phone, /Go to court/)).toBeVisible();
  await expect(button(phone, /Send a legal notice/)).toBeHidden();
  await button(phone, /Go to court/).click();
  await button(phone, 'Ask for a quote').last().click();
  await expect(desk.getByText(/what it would cost to take Hosur Traders to court/).first()).toBeVisible();

  await press(desk, 'Record “Copying stopped”');
  await field(desk, 'Date it was checked').fill(typed(addDays(today, 16)));
  await press(desk, 'Save and tell the client');
  await expect(heading(phone, 'Copying stopped')).toBeVisible();
  await expect(phone.getByRole('listitem', { name: 'Stopped, done' })).toBeVisible();
  expect(asked.filter((url) => url.includes('bazaar.example'))).toEqual([]);
});

test('a work’s watch leads to a takedown, which waits for the office when the seller is a client', async ({
  server,
  openAs,
}) => {
  const { owner, admin } = await registeredMatter(server, { type: 'copyright' });
  await assignedMatter(server, { intake: { ownerName: SIGHTING.seller } });
  const watch = await watching(server, owner, 'Monsoon Songs', { kind: 'copyright', classes: [] });
  const phone = await openAs(owner, `/watches/${watch.id}`);
  await button(phone, /^Report a copy/).click();
  await report(phone);
  await order(phone, /Send a takedown notice/);
  await press(phone, 'Ask the office to confirm');
  await expect(phone.getByText('We have your request')).toBeVisible();

  const reviewId = (await admin.call(conflictsApi.list)).items[0]!.id;
  await admin.call(conflictsApi.decide, { params: { reviewId }, body: { decision: 'accepted' } });
  await expect(payButton(phone)).toHaveText(/1,999/);
  await expect(phone.getByText(/a court order within 21 days/).filter({ visible: true })).toBeVisible();
});
