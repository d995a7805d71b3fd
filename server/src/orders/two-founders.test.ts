import { ordersApi } from '@mohar/domain/orders/contract';
import { transfersApi } from '@mohar/domain/transfers/contract';
import { samplePng, upload } from '@mohar/test/support/documents';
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

test('another device cannot pay for a mark whose transfer has been sent, while its order stands', async () => {
  const asha = await server.applicant();
  const place = (body) => asha.call(ordersApi.place, { body });
  const byVikram = (changes?) => orderBody(server, MARK, ownedBy('Vikram Shah', 'Asha Rao', changes));
  const hers = await orderBody(server, MARK, ownedBy('Asha Rao', 'Vikram Shah'));
  const his = await byVikram();
  const params = { orderId: (await place(hers)).id };
  await asha.call(transfersApi.open, { params });
  expect(await place(his)).toMatchObject({ status: 'pending' });

  await asha.call(transfersApi.report, { params, body: { utr: 'HDFCN52027010812' } });
  await expect(place(his)).rejects.toThrow('already checking a bank transfer');
  const logo = await upload(asha, await samplePng());
  const items = [his, await byVikram({ niceClass: 43 }), await byVikram({ logoDocumentId: logo.id })];
  const basket = await asha.call(ordersApi.quoteBasket, { body: { items } });
  expect(basket.items.map(({ refusal }) => refusal?.code)).toEqual(['transfer_sent', undefined, undefined]);
  expect((await place(hers)).id).toBe(params.orderId);

  await asha.call(ordersApi.cancel, { params });
  expect(await place(his)).toMatchObject({ status: 'pending' });
});

test('a sent transfer for one call does not stop another being bought', async () => {
  const asha = await server.applicant();
  const place = async () =>
    asha.call(ordersApi.place, { body: await orderBody(server, { grants: 'call' }, {}) });
  const params = { orderId: (await place()).id };
  await asha.call(transfersApi.open, { params });
  await asha.call(transfersApi.report, { params, body: { utr: 'HDFCN52027010813' } });
  expect(await place()).toMatchObject({ status: 'pending' });
});

test('the packages that joint owners must buy say so, in each language', async () => {
  const offers = await server.db
    .selectFrom('packages')
    .selectAll()
    .where((where) => where.and(MARK))
    .execute();
  const naming = (words) => ({
    name: expect.stringContaining(words),
    audience: expect.stringContaining(words),
  });
  const worded = { ...naming('joint owners'), translations: { hi: naming('सह-मालिकों') } };
  expect(offers).toMatchObject([worded, worded]);
});
