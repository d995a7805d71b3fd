import { booksApi } from '@mohar/domain/orders/books-contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { MARK_PACKAGE, openPaymentPage, placeOrder, refund } from '@mohar/test/support/orders';
import { moneyFeatures } from '@mohar/test/support/recording-grant';
import { newEmail } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile({ features: moneyFeatures });
const email = newEmail();
const admin = await server.admin({ email });
const provider = server.standIns.payments;
const KAVERI = { title: 'Kaveri' };

/** The provider replays, twice, the payment of an order that the restored database never had. */
async function replayAfterRestore() {
  const asha = await server.applicant();
  const lost = await placeOrder(server, asha, MARK_PACKAGE, KAVERI);
  const result = provider.finish(await openPaymentPage(asha, lost.id));
  await server.db.deleteFrom('orders').where('id', '=', lost.id).execute();
  await Promise.all([provider.confirm(result), provider.confirm(result)]);
  await server.settle();
  const { reference } = result;
  const settle = (hold: string, orderId?: string) =>
    admin.call(booksApi.settleHeld, { body: { reference, hold, orderId } });
  return { asha, lost, reference, settle };
}

const listed = async (hold?: string) => (await admin.call(booksApi.listHeld, { query: { hold } })).items;

test('replayed payments are held, the admin hears once, and each is refunded only on their word', async () => {
  const [first, second] = [await replayAfterRestore(), await replayAfterRestore()];
  expect(provider.refunds.size).toBe(0);
  expect(await listed()).toHaveLength(2);
  expect(server.inbox.sentTo(email)).toHaveLength(1);

  await Promise.all([first.settle('refunded'), first.settle('refunded'), second.settle('kept')]);
  await server.settle();
  expect([...provider.refunds]).toEqual([[first.reference, 579900]]);
  expect(await listed()).toEqual([]);
  expect(await listed('kept')).toMatchObject([{ namedOrder: second.lost.id, amountInr: 579900 }]);
  await expect(first.settle('kept')).rejects.toThrow('already been refunded');
  expect((await second.settle('refunded')).hold).toBe('refunded');
});

test('a held payment pays for one order of its own amount, which gets its invoice', async () => {
  const { asha, reference, settle } = await replayAfterRestore();
  const cheaper = await placeOrder(server, asha, { grants: 'filing', variant: 'work' }, KAVERI);
  await expect(settle('applied')).rejects.toThrow('Give the order');
  await expect(settle('applied', cheaper.id)).rejects.toThrow('not the price');
  expect((await asha.call(ordersApi.get, { params: { orderId: cheaper.id } })).setback).toBeNull();

  const again = await placeOrder(server, asha, MARK_PACKAGE, KAVERI);
  await Promise.all([settle('applied', again.id), settle('applied', again.id)]);
  expect((await asha.call(spendingApi.list)).items).toMatchObject([
    { id: again.id, pspReference: reference },
  ]);
  const another = await placeOrder(server, asha, MARK_PACKAGE, KAVERI);
  await expect(settle('applied', another.id)).rejects.toThrow('already paid for an order');
  await expect(settle('refunded')).rejects.toThrow('already paid for an order');

  await refund(server, again.id);
  await server.settle();
  expect(provider.refunds.get(reference)).toBe(579900);
});
