import { formatRupees } from '@mohar/domain/india/money';
import type { PaymentResult } from '@mohar/server/src/ports/payments';
import escapeHtml from 'escape-html';
import type { Attempt } from './payment-provider';

export type Method = 'card' | 'upi';

export const TEST_ACCOUNTS: Record<Method, Record<PaymentResult['outcome'], string>> = {
  card: { paid: '4111 1111 1111 1111', declined: '4000 0000 0000 0002' },
  upi: { paid: 'success@test', declined: 'declined@test' },
};

export interface Entry {
  method: Method;
  account: string;
}

const STYLE = `<style>
  * { box-sizing: border-box }
  .amount { font-size: 28px; font-weight: 700; color: #151d4f }
  .pair { display: flex; gap: 10px } .pair > * { flex: 1; min-width: 0 }
  .method { padding: 11px; border: 1.5px solid #7d94c6; border-radius: 12px; font-weight: 600; cursor: pointer }
  .method:has(:checked) { border-color: #1e2b6b; background: #eef1fb }
  .method input { accent-color: #1e2b6b }
  form label { display: block; margin-top: 14px; font-size: 13px; font-weight: 600; color: #374151 }
  form label input { width: 100%; height: 48px; margin-top: 4px; padding: 0 12px; border: 1px solid #7d94c6; border-radius: 12px; background: #f0f3fb; font: 16px system-ui }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 14px; font: 600 15px system-ui; cursor: pointer }
  .pay { margin: 18px 0; background: #1e2b6b; color: #fff }
  .test { display: flex; align-items: center; justify-content: space-between; margin-top: 8px; padding: 0 14px }
  .paid { background: #f0fdf4; color: #166534 } .declined { background: #fef2f2; color: #b91c1c }
  [role=alert] { color: #b91c1c; font-size: 13px }
  section:has([name=shown][value=card]:checked) #upi, section:has([name=shown][value=upi]:checked) #card { display: none }
</style>`;

const WORDING = {
  card: { tab: 'Card', account: 'Card number', tests: 'Test cards', keypad: 'numeric' },
  upi: { tab: 'UPI', account: 'UPI ID', tests: 'Test UPI IDs', keypad: 'email' },
};

const CARD_EXTRAS = `<div class="pair">
  <label>Expiry<input value="12/39" required autocomplete="off"></label>
  <label>CVV<input value="123" required inputmode="numeric" autocomplete="off"></label>
</div>`;

function tab(method: Method, shown: Method): string {
  const checked = method === shown ? 'checked' : '';
  return `<label class="method"><input type="radio" name="shown" value="${method}" ${checked}> ${WORDING[method].tab}</label>`;
}

function panel(method: Method, amount: string, refused?: Entry): string {
  const { account, tests, keypad } = WORDING[method];
  const { paid, declined } = TEST_ACCOUNTS[method];
  const typed = refused?.method === method ? refused.account : undefined;
  const opening = `<form method="post"><input type="hidden" name="method" value="${method}">`;
  return `<div id="${method}">
    ${opening}
      <label>${account}<input name="account" value="${escapeHtml(typed ?? '')}" required inputmode="${keypad}" autocomplete="off"></label>
      ${typed === undefined ? '' : '<p role="alert">Only the test details below work here.</p>'}
      ${method === 'card' ? CARD_EXTRAS : ''}
      <button class="pay">Pay ${amount}</button>
    </form>
    ${opening}
      <small>${tests}: type one, or tap it</small>
      <button class="test paid" name="account" value="${paid}"><span>${paid}</span> Succeeds</button>
      <button class="test declined" name="account" value="${declined}"><span>${declined}</span> Declines</button>
    </form>
  </div>`;
}

/** `refused` is what was last typed, when it was not a test account. */
export function paymentForm({ amountPaise, description, payer }: Attempt, refused?: Entry): string {
  const amount = formatRupees(amountPaise);
  const shown = refused?.method ?? 'card';
  return `${STYLE}
  <section>
    <small>Mohar · ${escapeHtml(description)}</small>
    <div class="amount">${amount}</div>
    <small>Paying as ${escapeHtml(payer.name)}. No real money moves.</small>
  </section>
  <section>
    <div class="pair" role="radiogroup" aria-label="Pay by">${tab('card', shown)}${tab('upi', shown)}</div>
    ${panel('card', amount, refused)}${panel('upi', amount, refused)}
  </section>`;
}
