import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { GRANT_KINDS, GRANT_VARIANTS } from '@mohar/domain/catalogue/kinds';
import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import { ordersApi } from '@mohar/domain/orders/contract';
import { orderBody, pay, placeOrder } from '@mohar/test/support/orders';
import { moneyFeatures } from '@mohar/test/support/recording-grant';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile({ features: moneyFeatures });
const [admin, asha] = [await server.admin(), await server.applicant()];
const query = { limit: 100 };
const { items: starting } = await admin.call(catalogueApi.listAll, { query });
const edit = (packageId: string, body: object) =>
  admin.call(catalogueApi.edit, { params: { packageId }, body });

test('the starting catalogue carries the government fee for each variant and applicant, from ₹1,299', async () => {
  const fees = GRANT_KINDS.flatMap((grants) =>
    GRANT_VARIANTS[grants].map((variant) => [
      variant,
      (['small', 'other'] as const)
        .flatMap((feeTier) => pickPackage(starting, { grants, variant, feeTier }) ?? [])
        .map(({ govFeeInr }) => govFeeInr / 100),
    ]),
  );
  expect(Object.fromEntries(fees)).toEqual({
    mark: [4500, 9000],
    takedown: [0, 0],
    legal_notice: [0, 0],
    work: [500, 500],
    sound_recording: [2000, 2000],
    film: [5000, 5000],
    goods_artwork: [11000, 11000],
    provisional: [1600, 8000],
    complete: [5600, 28000],
    design: [1000, 4000],
    design_month: [200, 800],
    design_extension: [2000, 8000],
    design_restoration: [4000, 16000],
    design_name_or_address: [],
    design_owner: [],
    examination_reply: [0, 0],
    hearing: [0, 0],
    counter_statement: [2700, 2700],
    evidence: [0, 0],
    fee_difference: [4500, 4500],
    late_1: [480, 2400],
    late_2: [960, 4800],
    late_3: [1440, 7200],
    late_4: [1920, 9600],
    late_5: [2400, 12000],
    late_6: [2880, 14400],
    unpaid_year: [800, 4000],
    restoration_fee: [4800, 24000],
    reply_month: [1000, 4000],
    statement_month: [2000, 10000],
    general_month: [10000, 50000],
    pre_grant_opposition: [4000, 20000],
    post_grant_opposition: [8000, 40000],
    take_over: [900, 900],
    opposition: [2700, 2700],
    on_time: [9000, 9000],
    late: [13500, 13500],
    restoration: [18000, 18000],
    years_3_to_6: [800, 4000],
    years_7_to_10: [2400, 12000],
    years_11_to_15: [4800, 24000],
    years_16_to_20: [8000, 40000],
    patent_restoration: [2400, 12000],
    name_or_address: [900, 900],
    name: [1800, 1800],
    owner: [9000, 9000],
    patent_name_or_address: [320, 1600],
    patent_owner: [1600, 8000],
    work_name_or_address: [200, 200],
    work_owner: [200, 200],
    goods_artwork_name_or_address: [1000, 1000],
    goods_artwork_owner: [1000, 1000],
    sound_recording_name_or_address: [1000, 1000],
    sound_recording_owner: [1000, 1000],
    film_name_or_address: [2000, 2000],
    film_owner: [2000, 2000],
    year: [0, 0],
    half_hour: [0, 0],
  });
  const services = starting.filter(({ priceInr, govFeeInr }) => priceInr > govFeeInr);
  expect(Math.min(...services.map(({ priceInr }) => priceInr))).toBe(129900);
  for (const offer of starting) expect(await edit(offer.id, {})).toEqual(offer);
});

test('a package is listed and sold only while it is active and something fulfils it', async () => {
  const film = { grants: 'filing', variant: 'film' } as const;
  const body = await orderBody(server, film, { title: 'Monsoon' });
  await edit(body.packageId, { active: false });
  const { items } = await asha.call(catalogueApi.list, { query });
  expect(new Set(items.map(({ grants }) => grants))).toEqual(new Set(['filing', 'add_on', 'call']));
  expect(pickPackage(items, film)).toBeUndefined();
  expect((await asha.refusal(ordersApi.place, { body })).code).toBe('off_sale');
  await expect(placeOrder(server, asha, { grants: 'watch', variant: 'year' })).rejects.toThrow('not on sale');
});

test('a new price leaves a pending order at the price that was agreed', async () => {
  const body = await orderBody(server, { grants: 'filing', variant: 'work' }, { title: 'Monsoon' });
  const order = await asha.call(ordersApi.place, { body });
  await edit(body.packageId, { priceInr: 149900, name: 'Renamed' });
  expect((await asha.call(ordersApi.quote, { body })).fees.amountInr).toBe(129900);
  expect(await pay(server, asha, order.id)).toMatchObject({
    status: 'paid',
    amountInr: 129900,
    packageName: order.packageName,
  });
  expect(
    (await asha.call(ordersApi.place, { body: { ...body, draftId: crypto.randomUUID() } })).amountInr,
  ).toBe(149900);
});

test('the admin adds a package, is told which field is wrong, and a large sale needs an address', async () => {
  const { id, ...details } = starting[0]!;
  for (const fault of [
    { priceInr: 1299.5 },
    { priceInr: 129900 },
    { variant: 'year' },
    { serviceType: 'patent' },
    { inclusions: [] },
    { feeTier: null },
  ]) {
    const { fields = {} } = await admin.refusal(catalogueApi.add, { body: { ...details, ...fault } });
    expect(Object.keys(fields)).toEqual(Object.keys(fault));
  }
  const hearing = pickPackage(starting, { grants: 'add_on', variant: 'hearing' })!;
  await expect(edit(hearing.id, { covers: [] })).rejects.toThrow('Include hearing');
  await expect(edit(id, { name: ' ' })).rejects.toThrow('Name the package');

  const added = await admin.call(catalogueApi.add, { body: { ...details, priceInr: 9_999_900 } });
  const body = { draftId: crypto.randomUUID(), packageId: added.id, intake: { title: 'Kaveri' } };
  expect((await asha.refusal(ordersApi.place, { body })).fields).toHaveProperty('billing');
  const billing = { name: 'Asha Rao', address: '2 FC Road, Pune', gstin: '' };
  expect((await asha.call(ordersApi.place, { body: { ...body, billing } })).amountInr).toBe(9_999_900);
});
