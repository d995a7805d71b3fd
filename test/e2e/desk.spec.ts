import { readFile } from 'node:fs/promises';
import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { newsApi } from '@mohar/domain/news/contract';
import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import type { Page } from '@playwright/test';
import { buyCall } from '../support/calls';
import { seedDemo } from '../support/demo';
import { bytesOf } from '../support/documents';
import { madeUpJournal } from '../support/journal';
import { assignedMatter, filedMatter } from '../support/matters';
import { placeOrder, refund } from '../support/orders';
import { accountsStaff } from '../support/teams';
import { advertise, watching } from '../support/watch';
import { accessibilityFaults, expectAccessible } from './accessibility';
import { consoleFaults } from './console-faults';
import { button, field, press } from './controls';
import { act, fillPerson, openSection, row, submit, tile } from './desk-steps';
import { chip, fillFields, select } from './fill-intake';
import { DESKTOP, expect, test } from './fixtures';
import { layoutFaults } from './layout-faults';

const MACHINE_TALK = /[0-9a-f]{8}-[0-9a-f]{4}-|\{"|paise|Inr\b|undefined|\[object/;

async function faultsOn(page: Page) {
  await expect(page.getByText('Loading…')).toHaveCount(0);
  const faults = await accessibilityFaults(page);
  const talk = MACHINE_TALK.exec(await page.getByRole('main').innerText()) ?? [];
  return [...faults, ...talk].map((fault) => `${page.url()}: ${fault}`);
}

async function upload(page: Page, panel: string, file: File) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, new RegExp(`^Choose.*${panel}`)).click(),
  ]);
  await chooser.setFiles({ name: file.name, mimeType: file.type, buffer: await bytesOf(file) });
}

/** Submits twice, the first time with the server's answer lost on the way. */
async function submitCutOff(page: Page, path: string, label: string, values: Record<string, string>) {
  await fillFields(page, values);
  await page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page.getByRole('dialog'), label).click();
  await page.getByText('Please try again').waitFor();
  await submit(page, label);
}

test('every screen of the desk is accessible, and shows no id, JSON or paise', async ({ server, openAs }) => {
  test.slow();
  const { admin } = await seedDemo(server, { oneIn: 100 });
  await assignedMatter(server);
  const page = await openAs(admin, '/', DESKTOP);
  const faults = consoleFaults(page);
  await expect(page).toHaveURL(/\/desk$/);
  const sections = page.getByRole('navigation').getByRole('link');
  await expect(sections).toHaveCount(17);
  for (const section of await sections.all()) {
    await section.click();
    await expect(section).toHaveAttribute('aria-current', 'true');
    faults.push(...(await faultsOn(page)));
    for (const tab of (await page.getByRole('tab').all()).slice(1)) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      faults.push(...(await faultsOn(page)));
    }
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 820, height: 1180 });
  for (const section of ['Today', 'Orders']) {
    await openSection(page, section);
    faults.push(...(await faultsOn(page)));
  }
  await page.goBack();
  await expect(page).toHaveTitle('Today · Mohar');
  await page.setViewportSize({ width: 360, height: 740 });
  for (const section of ['Packages', 'Set-up', 'Today', 'Transfers']) {
    await press(page, 'Menu');
    await submit(page, new RegExp(`^${section}`));
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(section);
    faults.push(...(await faultsOn(page)), ...(await layoutFaults(page)));
  }
  await expect(button(page, 'Confirm: Ila Desai')).toBeInViewport({ ratio: 1 });
  expect(faults).toEqual([]);
});

test('accounts staff settle the day’s money, and reach nothing else', async ({ server, openAs }) => {
  const { accounts } = await seedDemo(server, { oneIn: 100 });
  const page = await openAs(accounts, '/desk/staff', DESKTOP);
  await expect(page).toHaveTitle('Today · Mohar');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveCount(6);

  await tile(page, 'Transfers to confirm').click();
  await act(page, 'Ila Desai', 'Nothing has arrived');
  await submit(page, 'Tell the client');
  await field(page, 'Payer, reference or UTR').fill('icic n52027000377');
  await expect(row(page, 'Ila Desai')).toContainText('Not found');

  await openSection(page, 'Held charges');
  await act(page, 'Manoj Trivedi', 'Settle');
  await chip(page, 'What to do', 'Pay an order').click();
  await expect(page.getByText('No unpaid order costs')).toBeVisible();
  await chip(page, 'What to do', 'Refund it').click();
  await submit(page, 'Settle');
  await openSection(page, 'Refunds');
  for (const client of ['Manoj Trivedi', 'Farah Contractor']) {
    await act(page, client, 'Mark paid');
    await submit(page, 'Record', { 'Bank’s reference': 'N123' });
  }
  await expect(page.getByText('No refund is owed')).toBeVisible();

  await openSection(page, 'Orders');
  await act(page, 'Farah Contractor', 'Refund part');
  await fillFields(page, { Amount: '10.005', Reason: 'Agreed' });
  await press(page, 'Refund');
  await expect(page.getByText('Enter an amount from ₹1.00')).toBeVisible();
  const [{ id: orderId, refundedInr }] = (
    await accounts.call(booksApi.listAll, { query: { search: 'Farah' } })
  ).items;
  await accounts.call(booksApi.refund, {
    params: { orderId },
    body: { reason: 'Agreed', amountInr: 1000, refundedInr },
  });
  await field(page, 'Amount').fill('10');
  await press(page, 'Refund');
  await expect(page.getByText('₹110.00 of this order has been refunded so far')).toBeVisible();
  await page.reload();
  await act(page, 'Farah Contractor', 'Refund in full');
  await submit(page, /^Refund ₹/, { Reason: 'No longer needed' });
  await expect(row(page, 'Farah Contractor')).toContainText('Refunded');

  await openSection(page, 'Invoices');
  await press(page, 'Export a period');
  const download = page.waitForEvent('download');
  await submit(page, 'Download', { 'Last day': dayInIndia(server.clock.now()) });
  expect((await readFile(await (await download).path(), 'utf8')).match(/Farah Contractor/g)).toHaveLength(4);

  await press(page, 'Sign out');
  await submit(page, 'Sign out');
  await expect(field(page, 'Mobile number')).toBeVisible();
});

test('accounts staff join two short transfers, spend a third on another order, and resend a refund', async ({
  server,
  openAs,
}) => {
  const [asha, clerk] = [await server.applicant({ name: 'Asha Rao' }), await accountsStaff(server)];
  const params = { orderId: (await placeOrder(server, asha, WATCH_PACKAGE)).id };
  await asha.call(transfersApi.open, { params });
  const page = await openAs(clerk, '/desk/transfers?search=asha', DESKTOP);
  await act(page, 'Asha Rao', 'Confirm');
  await fillFields(page, { 'Amount received': '150', UTR: '4000 0000 0010' });
  await press(page, 'Confirm');
  await submit(page, 'Hold the money');
  await act(page, '₹1,849.00', 'Correct the amount or tax');
  await field(page, 'Amount received').fill('Rs 1,500/-');
  await press(page, 'Save');
  await submit(page, 'Hold the money');
  await act(page, '₹499.00', 'Enter the rest');
  await fillFields(page, { 'Amount received': '5000', UTR: '400000000002' });
  await press(page, 'Confirm');
  await press(page, 'Check again');
  await field(page, 'Amount received').fill('500');
  await press(page, 'Confirm');
  await expect(page.getByText('This is ₹1.00 too much')).toBeVisible();
  await submit(page, 'Accept it');
  await act(page, 'Confirmed', 'Correct the UTR 400000000010');
  await submitCutOff(page, transfersApi.correctUtr.path, 'Save', { UTR: '400000000001' });
  await expect(row(page, 'Asha Rao')).toContainText('400000000001 400000000002');
  await act(page, 'Confirmed', 'Enter a second payment');
  await submit(page, 'Hold the money', { 'Amount received': '1999', UTR: '400000000003' });
  await openSection(page, 'Refunds');
  await act(page, '₹1.00', 'Mark paid');
  await submit(page, 'Record', { 'Bank’s reference': 'N123' });

  const { id: orderId } = await placeOrder(server, asha, WATCH_PACKAGE);
  await openSection(page, 'Held charges');
  await act(page, 'UTR 400000000003', 'Settle');
  await chip(page, 'What to do', 'Pay an order').click();
  await page.getByRole('radio', { name: 'Asha Rao' }).click();
  for (const choice of ['Refund it', 'Pay an order']) await chip(page, 'What to do', choice).click();
  await expect(page.getByRole('radio', { name: 'Asha Rao' })).toBeChecked();
  await submit(page, 'Settle');
  expect((await asha.call(ordersApi.get, { params: { orderId } })).status).toBe('paid');

  const { port } = server.standIns.payments;
  const working = port.refund;
  port.refund = async () => ({ state: 'failed', reason: 'Card closed' });
  await refund(server, (await buyCall(server, asha)).id);
  await server.settle();
  port.refund = working;
  await openSection(page, 'Refunds');
  await act(page, 'Card closed', 'Send again');
  await row(page, 'Sending').waitFor();
  await server.sweep();
  await page.reload();
  await expect(page.getByText('No refund is owed')).toBeVisible();
});

test('an admin decides a conflict, builds a team, and lets an expert go', async ({ server, openAs }) => {
  const { applicationNo, admin } = await filedMatter(server);
  await server.expert({ name: 'Vikram Sen' });
  const opponent = await server.applicant({ name: 'Bela Shah' });
  const watch = await watching(server, opponent, 'Nimbara');
  await advertise(server, [{ mark: 'NYMBARA', applicationNo }]);
  await opponent.call(conflictsApi.ask, { params: { alertId: (await watch.alerts())[0]?.id } });
  await server.expert({ name: 'Nisha Verma' });

  const page = await openAs(admin, '/desk', DESKTOP);
  await tile(page, 'Conflicts to decide').click();
  await act(page, 'Bela Shah', 'Decide');
  await chip(page, 'Decision', 'Decline').click();
  await submit(page, 'Save');
  await expect(page.getByText('No conflict to decide')).toBeVisible();
  const [{ id: reviewId }] = (await admin.call(conflictsApi.list)).items;
  const stale = { params: { reviewId }, body: { decision: 'accepted', ifUndecided: true } };
  await expect(admin.call(conflictsApi.decide, stale)).rejects.toThrow('meanwhile declined');

  await openSection(page, 'Assignments', 'Watches');
  await act(page, 'Nimbara', 'Reassign');
  await field(page, 'Search by name').fill('nisha');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio').click();
  await expectAccessible(page);
  await submit(page, 'Reassign');
  await expect(row(page, 'Nimbara')).toContainText('Nisha Verma');

  await openSection(page, 'Staff', 'Paralegals');
  await press(page, 'Add a paralegal');
  await fillPerson(page, 'Dev Nair', '9811100001');
  await submit(page, 'Add');
  await act(page, 'Dev Nair', 'Correct name or e-mail');
  await submit(page, 'Save', { 'E-mail address': 'dev.nair@example.com' });
  await expect(row(page, 'Dev Nair')).toContainText('dev.nair@example.com');
  await act(page, 'Dev Nair', 'Put on a team');
  await page.getByRole('radio', { name: 'Vikram Sen' }).click();
  await submit(page, 'Save');
  await act(page, 'Vikram Sen’s matters', 'Take off Vikram Sen’s team');
  await submit(page, 'Take off');
  await expect(row(page, 'Dev Nair')).toContainText('Nothing, until');

  await openSection(page, 'Staff', 'Cover');
  await press(page, 'Arrange cover');
  for (const [name, person] of Object.entries({ 'Who is away': 'Nisha Verma', 'Who covers': 'Dev Nair' }))
    await page.getByRole('radiogroup', { name }).getByRole('radio', { name: person }).click();
  const day = addDays(dayInIndia(server.clock.now()), 5);
  await submit(page, 'Save', { 'First day': day, 'Last day': day });
  await act(page, 'To come', 'End');
  await submit(page, 'End cover');

  await openSection(page, 'Staff', 'Experts');
  await act(page, 'Meera Iyer', 'Hand over all work');
  await page.getByRole('radio', { name: 'Vikram Sen' }).click();
  await submit(page, 'Hand over');
  await act(page, 'Meera Iyer', 'Remove');
  await submit(page, 'Remove');
  await expect(row(page, 'Meera Iyer')).toHaveCount(0);

  server.standIns.ports.sms.send = () => Promise.reject(new Error('No credit'));
  await openSection(page, 'People');
  await act(page, 'Bela Shah', 'Replace a lost number');
  await submit(page, 'Replace', { 'New mobile number': '98111 00002' });
  await server.settle();
  await openSection(page, 'Failures', 'Failed jobs');
  await row(page, 'No credit').waitFor();
  server.standIns.ports.sms.send = () => Promise.resolve();
  await act(page, 'No credit', 'Run again');
  await expect(page.getByText('No job has failed')).toBeVisible();

  await openSection(page, 'Admin log');
  await expect(row(page, 'Replace a lost mobile number')).toContainText(
    /Bela Shah.*Mobile number: \+91 98111 00002/,
  );
  expect(await page.getByRole('main').innerText()).not.toMatch(MACHINE_TALK);
});

test('an admin changes prices, news and papers, and imports files', async ({ server, openAs }) => {
  const admin = await server.admin();
  const page = await openAs(admin, '/desk/packages?show=watch', DESKTOP);
  const onSale = async () => (await admin.call(catalogueApi.list, { query: { service: 'watch' } })).items;
  const [offer] = await onSale();
  await act(page, offer.name, 'Edit');
  await expectAccessible(page);
  await admin.call(catalogueApi.edit, {
    params: { packageId: offer.id },
    body: { audience: 'A colleague’s edit' },
  });
  await submit(page, 'Save', { Price: 'Rs. 12,500.50', 'Name in हिन्दी': 'साल भर की निगरानी' });
  await press(page, 'Add a package');
  await chip(page, 'What it buys', 'Watch').click();
  await chip(page, 'Kind', 'Year').click();
  await submitCutOff(page, catalogueApi.add.path, 'Add', {
    Name: 'Festival',
    'Whom it is for': 'Shops',
    Price: '999',
    'Government fee': '0',
    Includes: 'Alerts\n\nAdvice',
  });
  expect((await onSale()).filter(({ name }) => name === 'Festival')).toHaveLength(1);
  expect(await onSale()).toEqual(
    expect.arrayContaining([
      {
        ...offer,
        priceInr: 1_250_050,
        audience: 'A colleague’s edit',
        translations: { hi: { ...offer.translations.hi, name: 'साल भर की निगरानी', audience: null } },
      },
      expect.objectContaining({ name: 'Festival', priceInr: 99_900, inclusions: ['Alerts', 'Advice'] }),
    ]),
  );

  await openSection(page, 'News');
  await press(page, 'Write a post');
  await press(page, 'Bold, Article');
  await page.keyboard.type('Fees < costs\nRead on');
  await page.goBack();
  await page.goForward();
  await expectAccessible(page);
  await submitCutOff(page, newsApi.write.path, 'Save', {
    Title: 'New fees',
    Summary: 'From April',
    'Title in हिन्दी': 'नई फ़ीस',
    'Publish at': '1/4/2099 9.30 PM',
  });
  await expect(row(page, 'New fees')).toContainText(/9:30 pm.*Scheduled/);
  await act(page, 'New fees', 'Edit');
  await page.getByRole('checkbox', { name: 'Keep as a draft' }).click();
  await submit(page, 'Save');
  expect((await admin.call(newsApi.listAll)).items).toMatchObject([
    {
      publishedAt: null,
      bodyHtml: expect.stringMatching(/<b>Fees &lt; costs<\/b>.*Read on/),
      translations: { hi: { title: 'नई फ़ीस', summary: null, bodyHtml: null } },
    },
  ]);
  const preview = page.waitForEvent('popup');
  await act(page, 'New fees', 'Preview in हिन्दी');
  await expect((await preview).getByRole('heading', { level: 1 })).toHaveText('नई फ़ीस');
  await act(page, 'New fees', 'Delete');
  await submit(page, 'Delete');
  await expect(page.getByText('No posts yet')).toBeVisible();

  await openSection(page, 'Papers');
  await act(page, 'Reply: Opening', 'Edit');
  await submit(page, 'Save', { Wording: 'We appear for {client}.' });
  await act(page, 'We appear for', 'Restore the standard');
  await submit(page, 'Restore');
  await expect(row(page, 'Your wording')).toHaveCount(0);
  await openSection(page, 'Papers', 'Authorities');
  await press(page, 'Add an authority');
  await select(page, 'Supports', 'It is suggestive');
  await submit(page, 'Save', {
    'Case and citation': 'A v B',
    'What it decides': 'A hint is no description.',
  });
  await expect(row(page, 'A hint is')).toContainText('Yours');
  await openSection(page, 'Papers', 'Stamp values');
  await act(page, 'Goa', 'Set');
  await submit(page, 'Save', { 'Stamp value': '500' });
  await expect(row(page, 'Goa')).toContainText('₹500.00');

  await openSection(page, 'Imports');
  await upload(
    page,
    'Journal and register',
    await madeUpJournal([{ applicationNo: '7100001', mark: 'LAXMI' }]),
  );
  await expect(row(page, /Journal \d+/)).toContainText(/1 entry.*Done/);
  await expect(page.getByText('Journal 2290: class 1–29, 31–45')).toBeVisible();
  await upload(
    page,
    'Journal and register',
    new File(['Application No,Mark,Class\n5123456,Lotus,3\n5123457,Rose,99'], 'marks.csv'),
  );
  await act(page, '1 to check', 'Report');
  await expect(page.getByRole('dialog').getByRole('row').last()).toContainText(/^3.*class/i);
  await page.keyboard.press('Escape');
  await openSection(page, 'Imports', 'Protected names');
  await upload(page, 'Drug names', new File(['abacavir\nzanamivir'], 'drugs.txt'));
  await expect(page.getByText('2 names imported')).toBeVisible();
  await press(page, 'Remove: Drug names');
  await submit(page, 'Remove');
  await expect(page.getByText('Only the built-in list')).toHaveCount(3);
  await openSection(page, 'Imports', 'Class list');
  await upload(page, 'Goods and services', new File(['a,b\n1,2'], 'terms.csv'));
  await openSection(page, 'Today');
  await openSection(page, 'Imports', 'Class list');
  await expect(page.getByRole('main').getByRole('alert')).toContainText('terms.csv');
  await upload(page, 'Goods and services', new File(['class,term\n30,masala tea'], 'terms.csv'));
  await expect(page.getByText('1 term imported')).toBeVisible();
});
