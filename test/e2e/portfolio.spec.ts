import { addDays, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { outsideRegistration } from '../support/renewals';
import { workbook } from '../support/workbook';
import { expectAccessible } from './accessibility';
import { button, field } from './controls';
import { expect, test } from './fixtures';
import { payAtCheckout, payButton } from './pay';

test('a workbook of two tabs adds a patent, and offers the new expiry of a known mark', async ({
  server,
  openAs,
}) => {
  const { owner } = await outsideRegistration(server, {
    details: { registrationNo: '3500005', registeredOn: '2023-01-10', expiresOn: '2032-06-06' },
  });
  const buffer = await workbook({
    Trademarks: [
      ['Brand', 'Application No', 'Registration No', 'Class', 'Status', 'Registered on', 'Expiry'],
      ['Nilgiri Mist', 3500005, null, 30, 'Registered', '10/01/2023', '06/03/2031'],
      ['Old Leaf', 3500006, null, 30, 'Surrendered', '10/01/2023', '06/03/2031'],
      ['Hill Brew', 3500007, null, 30, 'With agent', '10/01/2023', '06/03/2031'],
    ],
    Patents: [
      ['Title', 'Number', 'Filed on', 'Grant date', 'Paid until'],
      ['Solar dryer', 412345, '05/03/2015', '10/06/2020', '05/03/2030'],
    ],
  });
  const page = await openAs(owner, '/renewals');
  await button(page, /^Import/).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Choose a spreadsheet/).click(),
  ]);
  await chooser.setFiles({ name: 'rights.xlsx', mimeType: 'application/octet-stream', buffer });

  await expect(page.getByText(/Valid until: 6 Mar 2031 \(was 6 Jun 2032\)/)).toBeVisible();
  await expect(page.getByText('Line 4 of “Trademarks”')).toBeVisible();
  await expect(button(page, 'Add 2 matters')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Also update 1 matter/ }).click();
  await expectAccessible(page);
  await button(page, 'Add 2 and update 1').click();
  await expect(button(page, /Old Leaf/)).toContainText('Abandoned');
  await page.goto('/renewals');
  await expect(button(page, /No\. \d/)).toHaveText([/Solar dryer/, /Nilgiri Mist/]);
  await button(page, /No\. 3500005/).click();
  await expect(page.getByText(/^The mark is valid until 6 Mar 2031/)).toBeVisible();
});

test('an owner tracks an objected application, is asked for its date, and has it taken over', async ({
  server,
  openAs,
}) => {
  const expert = await server.expert();
  const page = await openAs(await server.applicant(), '/');
  await button(page, 'More services').click();
  await button(page, /^Track an application/).click();
  await field(page, 'Application number').fill('6123456');
  await button(page, /^Status on the register/).click();
  await page.getByRole('radio', { name: /^Objected The/ }).click();
  await button(page, 'Track this application').click();

  await expect(page.getByRole('alert').filter({ hasText: 'A deadline may be running' })).toBeVisible();
  await expect(page.getByText('Tracked from what you entered')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Enter the date').click();
  const sentOn = addDays(dayInIndia(server.clock.now()), -5);
  await page
    .getByRole('textbox', { name: /^Date of the examination report/ })
    .fill(formatDay(sentOn, 'DD/MM/YYYY'));
  await button(page, 'Save').click();
  await expect(page.getByText('A deadline may be running')).toBeHidden();

  await button(page, 'Take over my application').click();
  await expect(payButton(page)).toContainText('₹4,698.00');
  await payAtCheckout(page);
  await expect(page.getByText('Taken over by the firm').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(expert.user.name, { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(button(page, /₹2,499/)).toHaveCount(0);
});
