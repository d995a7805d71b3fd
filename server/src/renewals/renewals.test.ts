import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { download, upload } from '@mohar/test/support/documents';
import { interleave } from '@mohar/test/support/interleave';
import { filedMatter, registeredMatter } from '@mohar/test/support/matters';
import { buy, orderBody, pay, placeOrder, refund } from '@mohar/test/support/orders';
import { buyRenewal, completeWork, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, describe, expect, test } from 'vitest';
import { addRegistrations } from '../matters/add-registrations';
import { lockMatter } from '../matters/find-matter';
import { sendDueReminders } from './schedule-renewals';

const server = await serverForFile();
const ON_TIME = { grants: 'renewal', variant: 'on_time' };

const setDay = (day, time = '10:00') => server.clock.set(`${day}T${time}:00+05:30`);
const nextRenewal = async (owner) => (await owner.call(overviewApi.home)).renewals.next;
const takeBack = (matterId, status = 'registered') => ({
  params: { matterId },
  body: { status, reason: 'Wrong file' },
});

async function remindersOf(person) {
  const { items } = await person.call(notificationsApi.list, { query: { topic: 'reminders', limit: 100 } });
  return items
    .map(({ title }) => title)
    .filter((title) => /renew|restoration|fee for year/i.test(title))
    .reverse();
}

async function sweepOn(day, servers = [server], time) {
  setDay(day, time);
  await Promise.all(servers.map((each) => sendDueReminders(each.beginWork())));
}

async function quoteRefusal(person, wanted, intake) {
  return person.refusal(ordersApi.quote, { body: await orderBody(server, wanted, intake) });
}

beforeEach(() => setDay('2027-01-07'));

describe('reminders', () => {
  test('a mark is registered, reminded, renewed and reminded again, on two servers and through downtime', async () => {
    const mark = await registeredMatter(server);
    const { owner, expert } = mark;
    const titled = (what) => `${what}: Kaapi Katte (class 30)`;
    expect(await nextRenewal(owner)).toMatchObject({ id: mark.id, expiresOn: '2037-01-07' });

    const second = await server.addServer();
    const sent = [];
    for (const days of [180, 90, 30, 7]) {
      const day = addDays('2037-01-07', -days);
      await sweepOn(day, [server, second], '07:50');
      expect(await remindersOf(owner)).toEqual(sent);
      await sweepOn(day, [server, second, server], '08:00');
      sent.push(titled(`Renewal due in ${days} days`));
      expect(await remindersOf(owner)).toEqual(sent);
      await server.settle();
    }
    await second.close();
    const texts = server.inbox.messages.filter(
      ({ channel, to }) => channel === 'sms' && to === owner.user.phone,
    );
    expect(texts.map(({ text }) => text)).toEqual(
      Array(4).fill(
        'Mohar reminder: Renewal for KaapiKatte is due by 7Jan2037. Open the app to act in time.',
      ),
    );

    const order = await buyRenewal(server, mark);
    expect(order.amountInr).toBe(1_049_900);
    expect(await remindersOf(expert)).toEqual([titled('Renewal due in 7 days')]);
    await completeWork(server, expert, order.matterId);
    expect(await nextRenewal(owner)).toMatchObject({ expiresOn: '2047-01-07', underWay: [] });
    await sweepOn('2037-01-08');
    expect(await remindersOf(owner)).toEqual(sent);

    // No server runs on the next term's first three reminder days.
    const restarted = await server.addServer();
    setDay('2046-12-18');
    await restarted.jobs.runSweeps();
    for (const day of ['2046-12-19', '2046-12-31', '2047-01-08', '2047-07-08', '2048-01-07', '2048-01-08'])
      await sweepOn(day, [server, restarted]);
    await server.settle();
    await restarted.close();
    expect((await remindersOf(owner)).slice(4)).toEqual(
      [
        'Renewal due in 20 days',
        'Renewal due in 7 days',
        'Late renewal due in 180 days',
        'Restoration due in 183 days',
        'Restoration due today',
      ].map(titled),
    );
  });

  test('one that is due goes out as the registration is added, by mail too, and a lapsed mark gets none', async () => {
    const owner = await server.applicant({ email: 'nilgiri@example.com' });
    await outsideRegistration(server, { owner, expiresInDays: 181 });
    await outsideRegistration(server, { owner, expiresInDays: -400 });
    const { id } = await outsideRegistration(server, { owner, expiresInDays: 90 });
    expect(await remindersOf(owner)).toEqual(['Renewal due in 90 days: Nilgiri Mist (class 30)']);
    await server.settle();
    expect(server.inbox.sentTo(owner.user.email)).toMatchObject([
      { text: expect.stringContaining(`/matters/${id}/renew`) },
    ]);
  });

  test('they can be switched off, and the nearest comes when they are back on', async () => {
    const { owner, params } = await outsideRegistration(server);
    await owner.call(renewalsApi.mute, { params, body: { isMuted: true } });
    await sweepOn('2027-07-01');
    expect([await remindersOf(owner), await nextRenewal(owner)]).toEqual([[], null]);
    await owner.call(renewalsApi.mute, { params, body: { isMuted: false } });
    expect(await remindersOf(owner)).toEqual(['Renewal due in 25 days: Nilgiri Mist (class 30)']);
  });

  test("the expert's new expiry reschedules them, and taking back the registration ends them", async () => {
    const { id, owner, expert, params, read } = await registeredMatter(server);
    const expiring = (expiresOn) => ({ params, body: { expiresOn, reason: 'As on the register' } });
    expect((await expert.refusal(renewalsApi.setExpiry, expiring('2026-01-01'))).fields).toHaveProperty(
      'expiresOn',
    );
    expect(
      (await (await server.expert()).refusal(renewalsApi.setExpiry, expiring('2030-01-01'))).status,
    ).toBe(404);
    await expert.call(renewalsApi.setExpiry, expiring('31/12/2027'));
    expect((await read()).timeline[0].note).toBe(
      'Valid until: 31 Dec 2027 (was 7 Jan 2037)\nReason: As on the register',
    );
    await sweepOn('2027-07-04');
    await expert.call(mattersApi.takeBack, takeBack(id));
    await sweepOn('2027-12-24');
    expect(await remindersOf(owner)).toEqual(['Renewal due in 180 days: Kaapi Katte (class 30)']);
    expect((await owner.call(renewalsApi.list)).items).toEqual([]);
  });
});

describe('registrations obtained elsewhere', () => {
  test('a wrong value is refused at its field', async () => {
    const { owner, body } = await outsideRegistration(server);
    const patent = { type: 'patent', filedOn: '05/03/2015', expiresOn: '', paidUntil: '05/03/2027' };
    for (const [changes, fields] of [
      [{ expiresOn: '31/02/2030' }, { expiresOn: 'Enter a real date as DD/MM/YYYY' }],
      [{ expiresOn: '' }, { expiresOn: 'Enter the expiry date' }],
      [{ expiresOn: '01/01/2019' }, { expiresOn: 'The expiry date must be after the registration date' }],
      [{ registeredOn: '08/01/2027' }, { registeredOn: 'This date cannot be in the future' }],
      [{ niceClass: 46 }, { niceClass: 'Class must be 1–45' }],
      [{ ...patent, expiresOn: '07/01/2039' }, { expiresOn: expect.stringContaining('5 Mar 2035') }],
      [
        { ...patent, paidUntil: '07/01/2027' },
        { paidUntil: expect.stringContaining('anniversary of filing') },
      ],
    ]) {
      expect((await owner.refusal(renewalsApi.add, { body: { ...body, ...changes } })).fields).toEqual(
        fields,
      );
    }
  });

  test('a number is added once for each class, even when sent twice at once', async () => {
    const { owner } = await registeredMatter(server, { applicationNo: '5123456' });
    const body = {
      type: 'trademark',
      registrationNo: '512 3456',
      registeredOn: '2020-01-01',
      expiresOn: '2029-01-01',
    };
    expect((await owner.refusal(renewalsApi.add, { body })).fields).toEqual({
      registrationNo: 'You already have this number, as Kaapi Katte (class 30)',
    });
    const replies = await Promise.all(
      [1, 2].map(() => owner.fetch(renewalsApi.add, { body: { ...body, niceClass: 43 } })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    await expect(
      addRegistrations(server.beginWork(), [
        {
          ...body,
          userId: owner.id,
          right: 'trademark',
          title: 'Again',
          registrationNo: '5123456',
          niceClass: 43,
        },
      ]),
    ).rejects.toThrow('registrations_added_once');
    expect(await (await server.applicant()).call(renewalsApi.add, { body })).toMatchObject({
      title: 'Trademark 5123456',
    });
  });

  test('only its owner corrects or removes one, and paid work keeps it', async () => {
    const { owner, params, body, read } = await outsideRegistration(server);
    const stranger = await server.applicant();
    expect((await stranger.refusal(renewalsApi.correct, { params, body })).status).toBe(404);
    expect((await stranger.refusal(renewalsApi.remove, { params })).status).toBe(404);
    await owner.call(renewalsApi.correct, {
      params,
      body: { ...body, title: 'Ooty Mist', expiresOn: '06/02/2027' },
    });
    expect((await read()).timeline[0].note).toBe(
      'Title: Ooty Mist (was Nilgiri Mist)\nValid until: 6 Feb 2027 (was 26 Jul 2027)',
    );
    expect(await remindersOf(owner)).toEqual(['Renewal due in 30 days: Ooty Mist (class 30)']);
    await owner.call(renewalsApi.remove, { params });
    await sweepOn('2027-02-01');
    expect(await remindersOf(owner)).toEqual([]);

    const renewing = await outsideRegistration(server, { owner, details: body });
    await buyRenewal(server, renewing);
    for (const kept of [renewing, await registeredMatter(server, { owner })]) {
      expect((await owner.refusal(renewalsApi.remove, { params: kept.params })).code).toBe('has_paid_work');
      expect((await owner.refusal(renewalsApi.correct, { params: kept.params, body })).code).toBe(
        'with_expert',
      );
    }
  });

  test('the list is paged by what is due, with what needs nothing last', async () => {
    const owner = await server.applicant();
    for (const expiresInDays of [900, -500, 40, -10, 20])
      await outsideRegistration(server, { owner, expiresInDays, details: { title: `In ${expiresInDays}` } });
    const list = (query) => owner.call(renewalsApi.list, { query });
    const first = await list({ limit: 2 });
    const rest = await list({ cursor: first.next });
    expect([...first.items, ...rest.items].map(({ title, group }) => `${title} ${group}`)).toEqual([
      'In -10 overdue',
      'In 20 open',
      'In 40 open',
      'In 900 later',
      'In -500 none',
    ]);
    expect(first.counts).toContainEqual({ group: 'open', count: 2 });
    expect((await list({ group: 'open', search: 'in 4' })).items).toMatchObject([{ title: 'In 40' }]);
    const due = [...first.items, rest.items[0]];
    expect((await owner.call(overviewApi.home)).renewals.due).toMatchObject({ count: 3, items: due });
    const { matterId } = await buyRenewal(server, { id: first.items[0].id, owner });
    expect((await nextRenewal(owner)).title).toBe('In 20');
    const { renewals } = await owner.call(overviewApi.matter, { params: { matterId } });
    expect(renewals.due).toMatchObject({ count: 2, items: due.slice(1) });
    await owner.call(renewalsApi.mute, { params: { matterId: due[1].id }, body: { isMuted: true } });
    expect((await owner.call(overviewApi.home)).renewals.due).toMatchObject({
      count: 1,
      items: due.slice(2),
    });
  });
});

describe('renewing', () => {
  test('the date decides the package, and a late renewal still runs from the old expiry', async () => {
    const mark = await outsideRegistration(server, { details: { expiresOn: '2028-03-05' } });
    const intake = { registrationId: mark.id, runsFrom: '2028-03-05' };
    expect((await quoteRefusal(mark.owner, ON_TIME, intake)).message).toContain('from 5 Mar 2027');
    setDay('2028-03-05', '23:50');
    const quote = await mark.owner.call(ordersApi.quote, { body: await orderBody(server, ON_TIME, intake) });
    expect(quote.warning).toContain('The last day is 5 Mar 2028');
    expect((await quoteRefusal(await server.applicant(), ON_TIME, intake)).status).toBe(404);
    setDay('2028-03-06', '00:10');
    expect((await quoteRefusal(mark.owner, ON_TIME, intake)).code).toBe('wrong_package');

    const { amountInr, matterId } = await buyRenewal(server, mark);
    const expert = await server.expert();
    await completeWork(server, expert, matterId);
    expect([amountInr, (await mark.read(expert)).expiresOn]).toEqual([1_499_900, '2038-03-05']);
    expect((await quoteRefusal(mark.owner, ON_TIME, intake)).code).toBe('term_changed');

    await expert.call(mattersApi.takeBack, takeBack(matterId));
    const { expiresOn, timeline } = await mark.read();
    expect(expiresOn).toBe('2028-03-05');
    expect(timeline.slice(0, 2)).toMatchObject([
      { title: 'Renewal taken back' },
      { title: 'Renewed', isTakenBack: true },
    ]);

    await expert.call(renewalsApi.setExpiry, {
      params: mark.params,
      body: { expiresOn: '2038-03-05', reason: 'Renewed' },
    });
    await expert.call(mattersApi.move, { params: { matterId }, body: { to: 'registered' } });
    expect((await mark.read()).expiresOn).toBe('2038-03-05');
  });

  test('a term is paid for once, until that renewal is refunded or closed', async () => {
    const mark = await outsideRegistration(server);
    const { owner } = mark;
    const intake = { registrationId: mark.id, runsFrom: mark.body.expiresOn };
    const placed = [
      await placeOrder(server, owner, ON_TIME, intake),
      await placeOrder(server, owner, ON_TIME, intake),
    ];
    const orders = await Promise.all(
      placed.map(({ id }) => pay(server, owner, id).catch(() => ({ status: 'failed' }))),
    );
    expect(orders.map(({ status }) => status).sort()).toEqual(['failed', 'paid']);
    expect((await quoteRefusal(owner, ON_TIME, intake)).code).toBe('already_paid');

    await sweepOn('2027-04-27');
    expect(await remindersOf(owner)).toEqual([]);
    await refund(server, orders.find(({ status }) => status === 'paid').id);
    expect(await remindersOf(owner)).toEqual(['Renewal due in 90 days: Nilgiri Mist (class 30)']);

    const params = { matterId: (await buyRenewal(server, mark)).matterId };
    const expert = await server.expert();
    await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
    await expert.call(mattersApi.move, { params, body: { to: 'abandoned', note: 'No authority was given' } });
    await buyRenewal(server, mark);
    expect((await expert.refusal(mattersApi.takeBack, takeBack(params.matterId, 'abandoned'))).code).toBe(
      'ordered_again',
    );
  });

  test('a patent granted in its fourth year owes two fees, which move only the paid-until date', async () => {
    const patent = await filedMatter(server, { type: 'patent' });
    const { owner, expert, params, read } = patent;
    setDay('2030-05-10');
    await patent.move('registered', {
      registrationNo: '412345',
      registeredOn: dayInIndia(server.clock.now()),
    });
    expect(await read()).toMatchObject({ paidUntil: '2029-01-07', expiresOn: '2047-01-07' });

    const company = { registrationId: patent.id, runsFrom: '2029-01-07', applicantType: 'other' };
    const lowerFee = { grants: 'renewal', variant: 'years_3_to_6', feeTier: 'small' };
    expect((await quoteRefusal(owner, lowerFee, company)).code).toBe('wrong_package');
    const third = await buyRenewal(server, patent);
    await sweepOn('2030-07-11');
    expect((await remindersOf(owner)).map((title) => title.split(':')[0])).toEqual([
      'Fee for year 3 due in 92 days',
      'Fee for year 4 due in 30 days',
    ]);
    const fourth = await buyRenewal(server, patent);
    await expect(completeWork(server, expert, fourth.matterId)).rejects.toThrow('runs from 7 Jan 2029 first');
    await completeWork(server, expert, third.matterId);
    await expert.call(mattersApi.move, { params: { matterId: fourth.matterId }, body: { to: 'registered' } });
    expect(await read()).toMatchObject({ paidUntil: '2031-01-07', expiresOn: '2047-01-07' });
    expect((await expert.refusal(mattersApi.takeBack, takeBack(third.matterId))).code).toBe('has_dependant');

    await expert.call(mattersApi.correct, {
      params,
      body: { filedOn: '2026-12-30', reason: 'As on the receipt' },
    });
    expect(await read()).toMatchObject({ paidUntil: '2030-12-30', expiresOn: '2046-12-30' });
    await expert.call(mattersApi.takeBack, takeBack(fourth.matterId));
    expect(await read()).toMatchObject({ paidUntil: '2029-12-30', expiresOn: '2046-12-30' });
  });

  test('a registration obtained elsewhere goes with its renewal to a new expert', async () => {
    const mark = await outsideRegistration(server);
    const { matterId } = await buyRenewal(server, mark);
    const [admin, former, present] = [await server.admin(), await server.expert(), await server.expert()];
    for (const { id } of [former, present])
      await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: id } });
    expect((await mark.read(present)).expert.id).toBe(present.id);
    expect((await former.refusal(overviewApi.matter, { params: mark.params })).status).toBe(404);
  });

  test('copyright has no renewal', async () => {
    const { id, owner, body } = await outsideRegistration(server, {
      expiresInDays: 30,
      details: { type: 'copyright' },
    });
    const refusal = await quoteRefusal(owner, ON_TIME, { registrationId: id, runsFrom: body.expiresOn });
    expect(refusal.message).toBe('Copyright needs no renewal.');
  });
});

test('a change of owner runs as a matter, updates every class of the mark, and can be taken back', async () => {
  const mark = await registeredMatter(server);
  const { owner, expert } = mark;
  const sibling = await outsideRegistration(server, {
    owner,
    details: { registrationNo: mark.registrationNo, niceClass: 43 },
  });
  const { intake: filed } = await mark.read();
  const proof = await upload(owner);
  const wanted = { grants: 'maintenance', variant: 'owner' };
  const newOwner = {
    ownerName: 'Malnad Estates LLP',
    address: '4 Fort Road',
    city: 'Mysuru',
    state: 'Karnataka',
    pin: '570001',
  };
  const change = {
    ...newOwner,
    registrationId: mark.id,
    change: 'owner',
    applicantType: 'other',
    legalForm: 'llp',
  };
  const refused = (changes, offer = wanted) => quoteRefusal(owner, offer, { ...change, ...changes });
  expect((await refused({}, { ...wanted, variant: 'name_or_address' })).code).toBe('wrong_package');
  expect((await refused({ ownerName: filed.ownerName })).fields).toHaveProperty('ownerName');
  expect(
    (await refused({ proofDocumentId: (await upload(await server.applicant())).id })).fields,
  ).toHaveProperty('proofDocumentId');

  // The reminder sweep, and a change to the other class, lock the classes in this order.
  const [lower, higher] = [mark.id, sibling.id].sort();
  const body = await orderBody(server, wanted, { ...change, registrationId: higher });
  await interleave(
    server,
    (work) => lockMatter(work, lower),
    () => owner.call(ordersApi.quote, { body }),
    (work) => lockMatter(work, higher),
  );

  const { matterId } = await buy(server, owner, wanted, { ...change, proofDocumentId: proof.id });
  expect((await refused({ registrationId: sibling.id })).code).toBe('already_paid');
  expect(await download(expert, proof.id)).toHaveLength(proof.sizeBytes);
  await completeWork(server, expert, matterId);
  expect(await mark.read()).toMatchObject({
    expiresOn: '2037-01-07',
    intake: { ...newOwner, markText: 'Kaapi Katte' },
  });
  expect((await sibling.read()).intake).toMatchObject(newOwner);

  await expert.call(mattersApi.takeBack, takeBack(matterId));
  expect([(await mark.read()).intake, (await sibling.read()).intake]).toEqual([filed, {}]);
});
