import { ordersApi } from '@mohar/domain/orders/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { SAMPLE_OWNER, sampleTrademark } from '@mohar/test/support/intakes';
import { buy, orderBody } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();
const MARK = { grants: 'filing', variant: 'mark', feeTier: 'other' } as const;

const ownedBy = (ownerName, second, changes = {}) =>
  sampleTrademark({
    ownerName,
    jointOwners: [{ ...SAMPLE_OWNER, applicantType: 'individual', ownerName: second }],
    ...changes,
  });

test('a mark is not paid for again with its owners in the other order', async () => {
  const asha = await server.applicant();
  await buy(server, asha, MARK, ownedBy('Asha Rao', 'Vikram Shah'));
  const body = await orderBody(server, MARK, ownedBy('Vikram Shah', 'Asha Rao'));
  await expect(asha.call(ordersApi.place, { body })).rejects.toThrow('already paid to register');
});

test('another device is told of a transfer that has been sent for the same mark, while its order stands', async () => {
  const asha = await server.applicant();
  const warningFor = async (body) => (await asha.call(ordersApi.quote, { body })).warning;
  const hers = await orderBody(server, MARK, ownedBy('Asha Rao', 'Vikram Shah'));
  const his = await orderBody(server, MARK, ownedBy('Vikram Shah', 'Asha Rao'));
  const otherClass = await orderBody(server, MARK, ownedBy('Vikram Shah', 'Asha Rao', { niceClass: 43 }));
  const params = { orderId: (await asha.call(ordersApi.place, { body: hers })).id };
  await asha.call(transfersApi.open, { params });
  expect(await warningFor(his)).toBeNull();

  await asha.call(transfersApi.report, { params, body: { utr: 'HDFCN52027010812' } });
  expect(await warningFor(his)).toContain('already checking a bank transfer');
  expect([await warningFor(hers), await warningFor(otherClass)]).toEqual([null, null]);

  await asha.call(ordersApi.cancel, { params });
  expect(await warningFor(his)).toBeNull();
});
