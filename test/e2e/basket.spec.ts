import { mattersApi } from '@mohar/domain/matters/contract';
import { buyRenewal, outsideRegistration } from '../support/renewals';
import { expectAccessible } from './accessibility';
import { button } from './controls';
import { expect, test } from './fixtures';
import { payAtCheckout, payButton } from './pay';

test('ten renewals are one payment, less one taken out and one paid for elsewhere', async ({
  server,
  openAs,
}) => {
  const owner = await server.applicant();
  const marks = [];
  for (let niceClass = 1; niceClass <= 12; niceClass++)
    marks.push(await outsideRegistration(server, { owner, details: { niceClass } }));
  const page = await openAs(owner, `/matters/${marks[0].id}/renew`);
  await button(page, 'Review and pay').click();
  await button(page, 'Renew 11 more in this payment').click();
  await expect(payButton(page)).toContainText('₹1,25,988.00');
  await button(page, 'Take Nilgiri Mist (class 2) out of this payment').click();
  await expect(payButton(page)).toContainText('₹1,15,489.00');

  await buyRenewal(server, marks[2]);
  await payButton(page).click();
  await expect(page.getByText('Nilgiri Mist (class 3) is left out of this payment')).toBeVisible();
  await expectAccessible(page);
  await payAtCheckout(page);
  await expect(page).toHaveURL(/\/matters\/[^/]+$/);

  const { items } = await owner.call(mattersApi.list, { query: { type: 'renewal' } });
  expect([items.length, server.standIns.payments.charges.length]).toEqual([11, 2]);
});
