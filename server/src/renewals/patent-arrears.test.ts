import { catalogueApi } from '@mohar/domain/catalogue/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { goToDay } from '@mohar/test/support/docket';
import { buy, orderBody, pay } from '@mohar/test/support/orders';
import { buyRenewal, completeWork, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();
const DATES = { registeredOn: '2021-01-10', expiresOn: '2040-03-05', paidUntil: '2027-03-05' };

const addPatent = (dates = {}) =>
  outsideRegistration(server, { details: { type: 'patent', ...DATES, ...dates } });
const offersOn = async (owner, { matterId }) =>
  (await owner.call(overviewApi.matter, { params: { matterId } })).docket.offers;

/** Offers the unpaid year that costs this much, and gives the body of its order. */
async function offerYear(expert, matterId, rupees) {
  const { id: packageId } = await server
    .beginWork()
    .db.selectFrom('packages')
    .select('id')
    .where((where) => where.and({ variant: 'unpaid_year', feeTier: 'small', govFeeInr: rupees * 100 }))
    .executeTakeFirstOrThrow();
  await expert.call(docketApi.offerAddOn, { params: { matterId }, body: { packageId } });
  return { draftId: crypto.randomUUID(), packageId, intake: { matterId } };
}
const buyYear = async (owner, body) => pay(server, owner, (await owner.call(ordersApi.place, { body })).id);

test('a late yearly fee names the charge at checkout, and opens with it waiting to be paid', async () => {
  goToDay(server, '2027-04-20');
  const patent = await addPatent();
  const { owner } = patent;
  const body = await orderBody(
    server,
    { grants: 'renewal', variant: 'years_7_to_10', feeTier: 'other' },
    { registrationId: patent.id, runsFrom: DATES.paidUntil, applicantType: 'other' },
  );
  expect((await owner.call(ordersApi.quote, { body })).warning).toContain('₹4,800.00 for 2 months');

  const renewal = await buyRenewal(server, patent, 'other');
  expect(await offersOn(owner, renewal)).toMatchObject([{ priceInr: 480_000 }]);
  const { docket } = await owner.call(overviewApi.matter, { params: { matterId: renewal.matterId } });
  expect(docket.running).toMatchObject([{ dueOn: '2027-05-05' }]);
  const charge = { grants: 'add_on', variant: 'late_2', feeTier: 'other' };
  expect(await buy(server, owner, charge, { matterId: renewal.matterId })).toMatchObject({
    govFeeInr: 480_000,
  });
  expect(await offersOn(owner, renewal)).toEqual([]);
});

test('fees that built up before grant carry one late charge between them', async () => {
  goToDay(server, '2026-09-20');
  const patent = await addPatent({
    registeredOn: '2026-06-10',
    expiresOn: '2043-03-05',
    paidUntil: '2025-03-05',
  });
  const [third, fourth] = [await buyRenewal(server, patent), await buyRenewal(server, patent)];
  expect(await offersOn(patent.owner, third)).toMatchObject([{ priceInr: 48_000 }]);
  expect(await offersOn(patent.owner, fourth)).toEqual([]);
});

test('a restoration moves the paid-until date only by the unpaid years bought on it', async () => {
  goToDay(server, '2028-04-01');
  const patent = await addPatent();
  const { owner } = patent;
  const { matterId, govFeeInr } = await buyRenewal(server, patent);
  expect(govFeeInr).toBe(240_000);
  await expect(buyRenewal(server, patent)).rejects.toThrow('cannot be renewed');

  const [expert, params] = [await server.expert(), { matterId }];
  await expect(completeWork(server, expert, matterId)).rejects.toThrow('Offer each unpaid yearly fee');
  async function offer(wanted) {
    const { packageId } = await orderBody(server, wanted);
    await expert.call(docketApi.offerAddOn, { params, body: { packageId } });
  }
  const unpaidYear = { grants: 'add_on', variant: 'unpaid_year', feeTier: 'small' };
  for (const wrong of [{ feeTier: 'other' }, { variant: 'fee_difference' }, { variant: 'late_1' }])
    await expect(offer({ ...unpaidYear, ...wrong })).rejects.toThrow('this kind of matter');
  for (let year = 8; year <= 9; year++) await buyYear(owner, await offerYear(expert, matterId, 2400));

  await expert.call(mattersApi.move, { params, body: { to: 'registered' } });
  expect(await patent.read()).toMatchObject({ ...DATES, paidUntil: '2029-03-05' });
  await expert.call(mattersApi.takeBack, { params, body: { status: 'registered', reason: 'Wrong file' } });
  expect(await patent.read()).toMatchObject(DATES);
});

test('an unpaid year is offered and sold only at the band of a year still owed', async () => {
  goToDay(server, '2030-04-01');
  const patent = await addPatent({ paidUntil: '2029-03-05' });
  const { matterId } = await buyRenewal(server, patent);
  const expert = await server.expert();
  await expect(completeWork(server, expert, matterId)).rejects.toThrow('Offer each unpaid yearly fee');
  const offer = (rupees) => offerYear(expert, matterId, rupees);

  for (const rupees of [800, 8000]) await expect(offer(rupees)).rejects.toThrow('Year 10 is the next');
  const tenth = await offer(2400);
  expect(await buyYear(patent.owner, tenth)).toMatchObject({ status: 'paid' });
  await expect(offer(2400)).rejects.toThrow('Year 11 is the next');

  const { db, now } = server.beginWork();
  await db
    .insertInto('addOnOffers')
    .values({
      matterId,
      ownerId: patent.owner.id,
      packageId: tenth.packageId,
      offeredAt: now,
      offeredIn: 'in_review',
      wasDue: false,
    })
    .execute();
  const again = { ...tenth, draftId: crypto.randomUUID() };
  await expect(buyYear(patent.owner, again)).rejects.toThrow('fits no unpaid year');

  expect(await buyYear(patent.owner, await offer(4800))).toMatchObject({ status: 'paid' });
  await expect(offer(4800)).rejects.toThrow('Every year that is due is paid');
});

test('an unpaid year keeps its band when the admin gives it the fee of another', async () => {
  goToDay(server, '2030-04-01');
  const patent = await addPatent({ paidUntil: '2029-03-05' });
  const { matterId } = await buyRenewal(server, patent);
  const [admin, expert] = [await server.admin(), await server.expert()];
  await expect(completeWork(server, expert, matterId)).rejects.toThrow('Offer each unpaid yearly fee');
  const tenth = await offerYear(expert, matterId, 2400);
  const setFee = (paise) =>
    admin.call(catalogueApi.edit, {
      params: { packageId: tenth.packageId },
      body: { govFeeInr: paise, priceInr: paise },
    });

  await setFee(480_000);
  expect(await buyYear(patent.owner, tenth)).toMatchObject({ status: 'paid', amountInr: 480_000 });
  await setFee(240_000);
  await expect(offerYear(expert, matterId, 2400)).rejects.toThrow('Year 11 is the next');
});
