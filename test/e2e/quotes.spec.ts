import { filedMatter } from '../support/matters';
import { fillFields } from './fill-intake';
import { pressFolded } from './controls';
import { expect, test } from './fixtures';
import { payAtCheckout } from './pay';

test('a client asks for a quote, the expert prices it, and it is paid like any package', async ({
  server,
  openAs,
}) => {
  const { owner, expert, params, read } = await filedMatter(server);
  const path = `/matters/${params.matterId}`;
  const phone = await openAs(owner, path);
  await pressFolded(phone, /^Ask for a quote/);
  await fillFields(phone, { 'What you need': 'Filing in Nepal', Details: 'The same mark, for tea' });
  await phone.getByRole('button', { name: 'Send the request' }).click();
  await expect(phone.getByText('Your expert is working out a price')).toBeVisible();

  const desk = await openAs(expert, path);
  await desk.getByRole('button', { name: 'Give a price' }).click();
  await fillFields(desk, {
    'Price (₹)': 'Rs. 25,000/-',
    'Government fees in it (₹)': '13200',
    'What it covers': 'One class',
  });
  await desk.getByRole('button', { name: 'Send the quote' }).click();

  await phone.getByRole('button', { name: 'Add for ₹25,000.00' }).click();
  await payAtCheckout(phone);
  await expect(phone).toHaveURL(new RegExp(`${path}$`));
  expect((await read()).orders.at(-1)).toMatchObject({
    packageName: 'Filing in Nepal',
    fees: { govFeeInr: 1_320_000 },
  });
});
