import type { PaymentResult } from '@mohar/server/src/ports/payments';
import { expect, test } from 'vitest';
import { paymentsUnderTest } from './payments-sandbox';

const { payments, sandbox } = await paymentsUnderTest();
const origin = process.env.PUBLIC_URL ?? 'http://localhost:4000';
// Not a whole number of rupees, to catch a module that rounds or mixes up its units.
const amountPaise = 129_957;

async function open(orderId: string) {
  const { pageUrl } = await payments.start({
    orderId,
    amountPaise,
    description: 'Writing, music, art or software',
    payer: { name: 'आशा राव', phone: '+919876543210', email: null },
    returnUrl: `${origin}/api/payments/return/popup/${orderId}/${orderId}`,
    confirmationUrl: `${origin}/api/payments/confirmations`,
  });
  return pageUrl;
}

async function attempt(outcome: PaymentResult['outcome'], orderId: string = crypto.randomUUID()) {
  const confirmation = await sandbox.finish(await open(orderId), outcome);
  const results = await payments.readConfirmation(confirmation);
  expect(results).toEqual([{ orderId, outcome, amountPaise, reference: expect.stringMatching(/\S/) }]);
  return { confirmation, result: results![0]! };
}

test('opening a page gives a web address, and nothing is reported until it is finished', async () => {
  const orderId = crypto.randomUUID();
  expect(await payments.lookUp(orderId)).toEqual([]);
  expect(await open(orderId)).toMatch(/^https?:\/\//);
  expect(await payments.lookUp(orderId)).toEqual([]);
});

test('a declined order can be paid at a second attempt, and a look-up agrees with both confirmations', async () => {
  const { result: declined } = await attempt('declined');
  const { result: paid } = await attempt('paid', declined.orderId);
  await attempt('paid');
  expect(new Set(await payments.lookUp(paid.orderId))).toEqual(new Set([declined, paid]));
});

test('a repeated confirmation reads the same', async () => {
  const { confirmation, result } = await attempt('paid');
  expect(await payments.readConfirmation(confirmation)).toEqual([result]);
});

test('a confirmation that is altered, empty or not one at all is turned down without an error', async () => {
  const { confirmation, result } = await attempt('paid');
  const altered = confirmation.body.toString().replaceAll(result.reference, 'another');
  expect(altered).not.toBe(confirmation.body.toString());
  for (const text of [altered, '', '{}', 'not a confirmation'])
    for (const headers of [confirmation.headers, {}])
      expect(await payments.readConfirmation({ headers, body: Buffer.from(text) })).toBeNull();
});

test('a refund asked for twice returns the charge once', async () => {
  const { reference } = (await attempt('paid')).result;
  expect(await sandbox.refunded(reference)).toBe(0);
  await payments.refund({ reference, amountPaise });
  await payments.refund({ reference, amountPaise });
  expect(await sandbox.refunded(reference)).toBe(amountPaise);
});
