import { TEST_ACCOUNTS } from '@mohar/dev/stand-ins/payment-form';
import type { Page } from '@playwright/test';

type Outcome = 'paid' | 'declined';

export function payButton(page: Page) {
  return page.getByRole('button', { name: /^(Pay|Retry paying) ₹/ });
}

/** Presses Pay at Checkout, and gives the payment page. */
export async function openPaymentWindow(page: Page) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), payButton(page).click()]);
  await popup.waitForURL(/\/dev\/pay\//);
  return popup;
}

export async function enterCard(paymentPage: Page, outcome: Outcome = 'paid') {
  await paymentPage.getByLabel('Card number').fill(TEST_ACCOUNTS.card[outcome]);
  // The window may close before the click's navigation has settled.
  await payButton(paymentPage).click({ noWaitAfter: true });
}

export async function payAtCheckout(page: Page, outcome: Outcome = 'paid') {
  await enterCard(await openPaymentWindow(page), outcome);
}
