import { accountsApi } from '@mohar/domain/accounts/contract';
import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { enterCode, field, press } from './controls';
import { giveProfile } from './steps';

const PHONE = '+919876543210';
const EMAIL = 'asha@example.com';

async function signOut(page: Page) {
  await page.getByRole('link', { name: 'More' }).click();
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
}

test('a new user signs in by SMS code and lands on the link they followed', async ({ page, server }) => {
  await page.goto('/more/notifications');
  await expect(page).toHaveTitle('Sign in · Mohar');
  await page.reload();

  await field(page, 'Mobile number').fill('12345');
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toHaveText('Enter a 10-digit Indian mobile number');
  await expectAccessible(page);
  await field(page, 'Mobile number').fill('+91-98765-43210');
  await page.keyboard.press('Enter');
  await field(page, '6-digit code').waitFor();
  await page.reload();
  await enterCode(page, server, PHONE);

  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name',
    'Choose your state',
    /Accept the terms/,
  ]);
  await expect(field(page, 'Your name')).toBeFocused();
  await giveProfile(page);

  await expect(page.getByRole('heading', { name: 'Notification settings' })).toBeVisible();
  await expect(page).toHaveURL('/more/notifications');
  await press(page, 'Back');
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
});

test('signing up by e-mail, signing in with the password, and resetting it', async ({ page, server }) => {
  await page.goto('/sign-up');
  await field(page, 'E-mail address').fill(' Asha@Example.com ');
  await page.context().setOffline(true);
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Connect to continue');
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('You are back online');
  await press(page, 'Send code');
  await enterCode(page, server, EMAIL);
  await field(page, 'New password').fill('first password');
  await press(page, 'Continue');
  await field(page, 'Mobile number').fill('98765 43210');
  await press(page, 'Send code');
  await field(page, '6-digit code').waitFor();
  expect(await page.evaluate(() => localStorage.getItem('mohar.code.sign_in'))).toBeNull();
  await enterCode(page, server, PHONE);
  await giveProfile(page);
  await signOut(page);

  await press(page, 'Use e-mail instead');
  await field(page, 'E-mail address').fill(EMAIL);
  await field(page, 'Password').fill('second password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('The e-mail address or password is not right');

  server.clock.advance(60_000);
  await press(page, 'Forgot your password?');
  await expect(page).toHaveURL(/\/reset-password$/);
  await press(page, 'Send code');
  await enterCode(page, server, EMAIL);
  await field(page, 'New password').fill('second password');
  await press(page, 'Save and sign in');
  await signOut(page);

  await press(page, 'Use e-mail instead');
  server.clock.advance(60_000);
  await press(page, 'Sign up with e-mail');
  await expect(page).toHaveURL(/\/sign-up$/);
  await expect(field(page, 'E-mail address')).toBeEmpty();
  await field(page, 'E-mail address').fill(EMAIL);
  await press(page, 'Send code');
  await enterCode(page, server, EMAIL);
  await field(page, 'New password').fill('third password');
  await press(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Reset your password' })).toBeVisible();
  await press(page, 'Sign in');
  await field(page, 'Password').fill('second password');
  await press(page, 'Sign in');
  await page.getByRole('link', { name: 'More' }).click();
  await expect(page.getByText(EMAIL)).toBeVisible();
});

test('a revoked session returns to Sign in at once', async ({ server, openAs }) => {
  const asha = await server.applicant();
  const page = await openAs(asha, '/more');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();

  await asha.call(accountsApi.signOut);

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('mohar.session'))).toBeNull();
});
