import { newProviderId } from '@mohar/server/src/orders/provider';
import { afterAll, describe, expect, test } from 'vitest';
import { paymentsUnderTest } from './payments-sandbox';

const origin = process.env.PUBLIC_URL ?? 'http://localhost:4000';
// Not a whole number of rupees, to catch a module that rounds or mixes up its units.
const amountPaise = 129_957;

describe.each(await paymentsUnderTest())('$name', ({ payments, sandbox, close }) => {
  afterAll(() => close?.());

  function open(orderId: string, attemptId: string) {
    return payments.start({
      orderId,
      attemptId,
      amountPaise,
      description: 'Writing, music, art or software',
      payer: { name: 'आशा राव', phone: '+919876543210', email: null },
      expiresAt: new Date(Date.now() + 30 * 60_000).toISOString(),
      returnUrl: `${origin}/api/payments/return/popup/${orderId}/${orderId}`,
      confirmationUrl: `${origin}/api/payments/confirmations`,
    });
  }

  async function attempt(outcome: 'paid' | 'declined', orderId: string = crypto.randomUUID()) {
    const attemptId = newProviderId();
    const confirmation = await sandbox.finish(await open(orderId, attemptId), outcome);
    const results = await payments.readConfirmation(confirmation);
    expect(results).toMatchObject([
      { orderId, attemptId, outcome, amountPaise, reference: expect.stringMatching(/\S/) },
    ]);
    return { confirmation, attemptId, result: results![0]! };
  }

  test('nothing is reported until a page is finished', async () => {
    const [orderId, attemptId] = [crypto.randomUUID(), newProviderId()];
    const order = { orderId, attemptIds: [attemptId] };
    expect(await payments.lookUp(order)).toEqual([]);
    expect(JSON.stringify(await open(orderId, attemptId))).toMatch(/"(pageUrl|action|src)":"https?:\/\//);
    expect(await payments.lookUp(order)).toEqual([]);
  });

  test('a declined order can be paid at a second attempt, and a look-up agrees with both confirmations', async () => {
    const orderId = crypto.randomUUID();
    const both = [await attempt('declined', orderId), await attempt('paid', orderId)];
    await attempt('paid');
    const found = await payments.lookUp({ orderId, attemptIds: both.map(({ attemptId }) => attemptId) });
    expect(new Set(found)).toEqual(new Set(both.map(({ result }) => result)));
  });

  test('a repeated confirmation reads the same', async () => {
    const { confirmation, result } = await attempt('paid');
    expect(await payments.readConfirmation(confirmation)).toEqual([result]);
  });

  test('a confirmation that is altered, empty or not one at all is not believed, and causes no error', async () => {
    const { confirmation, result } = await attempt('paid');
    const read = (text: string, headers = confirmation.headers) =>
      payments.readConfirmation({ headers, body: Buffer.from(text) });
    const altered = confirmation.body.toString().replaceAll(result.reference, 'another');
    expect(altered).not.toBe(confirmation.body.toString());
    // A module that asks the provider finds the truth, whatever the body says.
    expect([null, [result]]).toContainEqual(await read(altered));
    for (const text of ['', '{}', 'not a confirmation'])
      expect([await read(text), await read(text, {})]).toEqual([null, null]);
  });

  test('each part refund is paid once however often it is asked for, and one too many fails', async () => {
    const {
      attemptId,
      result: { reference },
    } = await attempt('paid');
    const part = () => ({ refundId: newProviderId(), reference, attemptId, amountPaise: 50_001 });
    for (const request of [part(), part()]) {
      expect(await payments.lookUpRefund(request)).toBeNull();
      const answers = [
        await payments.refund(request),
        await payments.refund(request),
        await payments.lookUpRefund(request),
      ];
      for (const answer of answers) expect(answer?.state).toMatch(/^(pending|done)$/);
    }
    expect((await payments.refund(part())).state).toBe('failed');
    expect(await sandbox.refunded(reference)).toBe(100_002);
  });
});
