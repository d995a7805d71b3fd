import { accessibilityFaults } from './accessibility';
import { button, press } from './controls';
import { expect, test } from './fixtures';

test('journey 21: a visitor learns what to protect, in order and with prices, and is led to sign in', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'What should I protect?');
  await expect(button(page, 'Continue')).toBeDisabled();
  for (const name of [/A name or slogan/, /The look of a product/, /A recipe/])
    await page.getByRole('checkbox', { name }).click();
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, 'Continue');
  await page.getByRole('radio', { name: /Made up/ }).click();
  await press(page, 'Continue');
  await page.getByRole('radio', { name: /Not yet/ }).click();
  await press(page, 'Continue');
  await page.getByRole('checkbox', { name: /outside India/ }).click();
  await press(page, 'See my answer');
  await expect(page).toHaveURL(/at=result/);

  await page.reload();
  await expect(page.getByText('2 things are worth registering')).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([
    /A design registration.*Do this first.*₹/,
    /A trademark for the name.*Recommended.*₹/,
    /trade secret.*Cannot be registered[^₹]*$/,
  ]);
  await expect(page.getByText('Selling abroad')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, 'See the packages').first().click();
  await expect(page).toHaveURL(/sign-in\?next=.*design/);
});

test('a newcomer with only an idea is sold nothing, and can change their answers', async ({
  server,
  openAs,
}) => {
  const phone = await openAs(await server.applicant(), '/');
  await press(phone, 'Not sure what you need?');
  await phone.getByRole('checkbox', { name: /A business idea/ }).click();
  for (const name of ['Continue', 'See my answer']) await press(phone, name);
  await expect(phone.getByText('Nothing to register just now')).toBeVisible();
  await expect(button(phone, 'See the packages')).toHaveCount(0);

  await press(phone, 'Change my answers');
  await phone.getByRole('checkbox', { name: /Software/ }).click();
  for (const name of ['Continue', 'See my answer', 'See the packages']) await press(phone, name);
  await expect(phone).toHaveURL(/packages\/copyright$/);
});
