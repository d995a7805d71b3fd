import { addDays, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { docketedMatter } from '../support/docket';
import { trackedApplication } from '../support/portfolio';
import { accessibilityFaults } from './accessibility';
import { field, press } from './controls';
import { fillFields } from './fill-intake';
import { expect, test } from './fixtures';
import { payAtCheckout } from './pay';

test('journey 21: an application filed elsewhere is taken abroad, from its date to a paid quote', async ({
  server,
  openAs,
}) => {
  const expert = await server.expert();
  const filedOn = addDays(dayInIndia(server.clock.now()), -100);
  const { owner, id, read } = await trackedApplication(server, { details: { status: 'pending', filedOn } });
  const phone = await openAs(owner, `/matters/${id}`);
  await phone.getByText(/Optional: file abroad by/).click();
  await press(phone, 'Protect it abroad');
  await press(phone, 'Send the request');
  await expect(phone.getByText('Choose or type at least one country')).toBeVisible();
  await phone.getByRole('checkbox', { name: 'United States' }).click();
  await field(phone, 'Other countries').fill('Kenya, India');
  await press(phone, 'Send the request');
  await expect(phone.getByText('Enter a country other than India')).toBeVisible();
  await field(phone, 'Other countries').fill('Kenya, U.K.');
  await press(phone, 'Send the request');
  await expect(
    phone.getByRole('heading', { name: 'Filing abroad: United States, Kenya, United Kingdom' }),
  ).toBeVisible();

  const desk = await openAs(expert, `/matters/${id}`);
  await press(desk, 'Give a price');
  await fillFields(desk, {
    'Price (₹)': '1,80,000',
    'Government fees in it (₹)': '150000',
    'What it covers': 'One Madrid application',
  });
  await press(desk, 'Send the quote');

  await press(phone, 'Add for ₹1,80,000.00');
  await payAtCheckout(phone);
  await expect(phone).toHaveURL(new RegExp(`${id}$`));
  expect((await read()).orders).toMatchObject([{ fees: { govFeeInr: 15_000_000 } }]);
});

test('journey 21: a Madrid filing is tracked under its brand, and warns when the Indian mark is opposed', async ({
  server,
  openAs,
}) => {
  const { owner, id, record } = await docketedMatter(server);
  const today = dayInIndia(server.clock.now());
  const phone = await openAs(owner, `/matters/${id}/brand`);
  const shown = (text: string | RegExp) => phone.getByText(text, { exact: true }).filter({ visible: true });
  await shown('Protect it abroad').click();
  await shown('Track a foreign filing').click();
  await phone.getByRole('checkbox', { name: 'Singapore' }).click();
  await fillFields(phone, { Number: '1900001', 'International date': formatDay(today, 'DD/MM/YYYY') });
  await press(phone, 'Save the filing');
  await expect(shown(/It depends on the Indian mark until/)).toBeVisible();

  await press(phone, 'Update');
  await phone.getByRole('radio', { name: 'Registered' }).click();
  await press(phone, 'Save the filing');
  await expect(shown('Update this filing')).toHaveCount(0);
  await expect(shown('Registered')).toBeVisible();

  for (const step of ['advertised', 'opposed'] as const) await record(step, today);
  await server.sweep();
  await expect(shown('Madrid no. 1900001 is at risk')).toBeVisible();
  expect(await accessibilityFaults(phone)).toEqual([]);
  await phone.goBack();
  await expect(shown('Madrid no. 1900001 is at risk')).toBeVisible();

  await shown('Madrid no. 1900001').click();
  await press(phone, 'Remove');
  await press(phone, 'Stop tracking');
  await expect(shown(/Madrid no/)).toHaveCount(0);
});
