import { chatApi } from '@mohar/domain/chat/contract';
import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { consultationEvents, consultationsApi } from '@mohar/domain/consultations/contract';
import { formatTime } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { bookedCall, buyCall, openAllHours } from '@mohar/test/support/calls';
import type { Person } from '@mohar/test/support/client';
import { interleave } from '@mohar/test/support/interleave';
import { assignedMatter, paidMatter } from '@mohar/test/support/matters';
import { refund } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { assignThread, lockThreadFor } from '../threads/threads';
import { addConsultation } from './book-consultation';

const server = await serverForFile();

const MONDAY = '2031-03-03';
const TUESDAY = '2031-03-04';
const at = (time: string, day = TUESDAY) => `${day}T${time}:00+05:30`;

beforeEach(async () => {
  server.clock.set(at('11:10', MONDAY));
  await server.db.updateTable('experts').set({ takesNewWork: false }).execute();
});

const book = (person: Person, body: object) => person.call(consultationsApi.book, { body });
const refusedBooking = async (person: Person, body: object) =>
  (await person.refusal(consultationsApi.book, { body })).code;
const creditsOf = async (person: Person) => (await person.call(consultationsApi.allowance)).credits;

async function freeTimes(person: Person, matterId?: string) {
  const { days } = await person.call(consultationsApi.slots, { query: { matterId } });
  return Object.fromEntries(days.map(({ day, slots }) => [day, slots.map(formatTime)]));
}

async function callNotices(person: Person) {
  return (await person.call(notificationsApi.list, { query: { topic: 'calls' } })).items;
}

describe('slots', () => {
  test('an expert who has set no hours is free on weekdays, for 14 days in Indian time', async () => {
    const { owner, expert, id } = await assignedMatter(server);
    const times = await freeTimes(owner, id);
    expect(Object.values(times).map((slots) => slots.length)).toEqual([
      9, 14, 14, 14, 14, 0, 0, 14, 14, 14, 14, 14, 0, 0,
    ]);
    expect(times[MONDAY]?.slice(0, 2)).toEqual(['12:30 pm', '2:00 pm']);
    expect(await expert.call(availabilityApi.get)).toMatchObject({ isOwn: false, noticeMinutes: 60 });

    server.clock.set(at('00:05'));
    expect(Object.keys(await freeTimes(owner, id))[0]).toBe(TUESDAY);
    for (const startsAt of [at('13:00'), at('10:15'), at('15:00', MONDAY), at('10:00', '2031-03-18')])
      expect(await refusedBooking(owner, { matterId: id, startsAt })).toBe('slot_taken');
  });

  test('a bought call is offered the hours of the 100 least loaded experts, and any free time can be booked', async () => {
    const { expert: busiest } = await assignedMatter(server);
    await openAllHours(busiest);
    const client = await server.applicant();
    await buyCall(server, client);
    expect((await freeTimes(client))[TUESDAY]).toHaveLength(48);

    await sql`
      with idle as (
        insert into users (role, name, phone, state, created_at, last_active_at)
        select 'expert', 'Idle', '+917000000' || n, 'Goa', now(), now() from generate_series(100, 199) as n returning id
      )
      insert into experts (user_id, credential, credential_no, services, takes_new_work)
      select id, 'advocate', 'G/1/2020', '{consult}', true from idle`.execute(server.db);
    expect((await freeTimes(client))[TUESDAY]).toHaveLength(14);
    expect((await book(client, { startsAt: at('22:00') })).expert.id).toBe(busiest.id);
  });

  test('new hours replace the old and leave booked calls standing', async () => {
    const { owner, expert, read } = await bookedCall(server, { startsAt: at('11:00') });
    const hours = [
      { weekday: 2, from: 23 * 60, to: 24 * 60 },
      { weekday: 2, from: 22 * 60 + 30, to: 23 * 60 + 30 },
    ];
    const saved = await expert.call(availabilityApi.setHours, { body: { hours, noticeMinutes: 0 } });
    expect(saved).toMatchObject({ isOwn: true, callsOutsideHours: 1 });
    expect((await freeTimes(owner))[TUESDAY]).toEqual(['10:30 pm', '11:00 pm', '11:30 pm']);
    expect((await read()).status).toBe('booked');

    const body = { hours: [{ weekday: 2, from: 615, to: 600 }], noticeMinutes: 0 };
    expect((await expert.refusal(availabilityApi.setHours, { body })).fields).toEqual({
      'hours[0].from': 'Choose a time on the hour or half hour',
      'hours[0].to': 'End after the start',
    });
  });

  test('a day off asks before cancelling its calls, and gives a bought call back', async () => {
    const [asha, expert] = [await server.applicant(), await server.expert()];
    await buyCall(server, asha);
    await book(asha, { startsAt: at('10:00') });
    const body = { firstDay: '04/03/2031' };
    expect(await expert.refusal(availabilityApi.addDaysOff, { body })).toMatchObject({
      code: 'calls_booked',
      message: 'You have 1 call booked then.',
    });
    expect((await expert.call(availabilityApi.get)).daysOff).toEqual([]);

    const { daysOff } = await expert.call(availabilityApi.addDaysOff, {
      body: { ...body, cancelCalls: true },
    });
    expect((await freeTimes(asha))[TUESDAY]).toEqual([]);
    expect(await creditsOf(asha)).toBe(1);
    expect((await callNotices(asha))[0]?.body).toBe(
      '4 Mar 2031, 10:00 am IST. Your expert had to cancel this call. The call that you paid for was given back.',
    );

    const params = { leaveId: daysOff[0]?.id };
    await (await server.expert({ takesNewWork: false })).refusal(availabilityApi.removeDaysOff, { params });
    expect((await freeTimes(asha))[TUESDAY]).toEqual([]);
    await expert.call(availabilityApi.removeDaysOff, { params });
    expect((await freeTimes(asha))[TUESDAY]).toHaveLength(14);
  });

  test.each([
    [{ firstDay: '2031-03-02' }, { firstDay: 'Choose today or a later day' }],
    [{ firstDay: TUESDAY, lastDay: MONDAY }, { lastDay: 'The last day cannot be before the first' }],
    [{ firstDay: TUESDAY, lastDay: '2033-03-04' }, { lastDay: 'Take at most a year at a time' }],
    [{ firstDay: '31/02/2031', lastDay: TUESDAY }, { firstDay: 'Enter a real date as DD/MM/YYYY' }],
  ])('days off %j are refused', async (body, fields) => {
    expect((await (await server.expert()).refusal(availabilityApi.addDaysOff, { body })).fields).toEqual(
      fields,
    );
  });
});

describe('booking', () => {
  test('an active matter includes calls, one upcoming at a time', async () => {
    const waiting = await paidMatter(server);
    expect(await refusedBooking(waiting.owner, { matterId: waiting.id, startsAt: at('10:00') })).toBe(
      'no_expert',
    );

    const { owner, expert, id: matterId, threadId } = await assignedMatter(server);
    expect((await owner.call(consultationsApi.allowance)).matters).toMatchObject([{ id: matterId }]);
    expect(await refusedBooking(waiting.owner, { matterId, startsAt: at('10:00') })).toBe('not_found');
    const socket = await expert.socket();
    const call = await book(owner, { matterId, startsAt: at('10:00'), topic: '  The  logo ' });
    expect(call).toMatchObject({
      status: 'booked',
      minutes: 30,
      threadId,
      topic: 'The logo',
      expert: { id: expert.id },
    });
    expect(await socket.next(consultationEvents.updated)).toEqual({
      consultationId: call.id,
      status: 'booked',
    });
    expect((await callNotices(expert))[0]).toMatchObject({
      title: 'Call booked with Asha Rao',
      link: `/calls/${call.id}`,
    });

    expect((await book(owner, { matterId, startsAt: '2031-03-04T04:30:00Z' })).id).toBe(call.id);
    expect(await refusedBooking(owner, { matterId, startsAt: at('11:00') })).toBe('already_booked');
    expect(await owner.call(consultationsApi.slots, { query: { matterId } })).toMatchObject({
      upcomingId: call.id,
      days: [],
    });
    expect((await owner.call(consultationsApi.allowance)).matters).toEqual([]);

    const params = { consultationId: call.id };
    for (const stranger of [waiting.owner, await server.expert()]) {
      expect((await stranger.refusal(consultationsApi.get, { params })).status).toBe(404);
      expect((await stranger.refusal(consultationsApi.cancel, { params })).status).toBe(404);
    }
  });

  test('people racing for a slot on two servers get it once for each free expert', async () => {
    const second = await server.addServer();
    const experts = [await server.expert(), await server.expert()];
    const people = await Promise.all(Array.from({ length: 6 }, () => server.applicant()));
    for (const person of people) await buyCall(server, person);
    const tries = await Promise.allSettled(
      people.map((person, index) => book(index % 2 ? person.via(second) : person, { startsAt: at('10:00') })),
    );
    await second.close();
    const outcomes = tries.map((result) =>
      result.status === 'fulfilled' ? result.value.expert.id : result.reason.body.code,
    );
    expect(outcomes.sort()).toEqual([...experts.map(({ id }) => id), ...Array(4).fill('slot_taken')].sort());
    expect((await Promise.all(people.map(creditsOf))).sort()).toEqual([0, 0, 1, 1, 1, 1]);
  });

  test('neither person can be in two calls at once, and the database itself says so', async () => {
    const { owner, expert, matter } = await bookedCall(server, { startsAt: at('11:00') });
    const other = await assignedMatter(server, { owner });
    expect((await freeTimes(owner, other.id))[TUESDAY]?.slice(0, 3)).toEqual([
      '10:00 am',
      '10:30 am',
      '11:30 am',
    ]);
    expect(await refusedBooking(owner, { matterId: other.id, startsAt: at('11:00') })).toBe('slot_taken');

    const store = (userId: string, expertId: string) =>
      addConsultation(
        server.beginWork(),
        {
          id: crypto.randomUUID(),
          userId,
          expertId,
          matterId: null,
          topic: null,
          startsAt: new Date(at('11:29')),
        },
        matter.threadId,
      );
    await expect(store(owner.id, other.expert.id)).rejects.toMatchObject({ constraint: 'client_is_free' });
    await expect(store((await server.applicant()).id, expert.id)).rejects.toMatchObject({
      constraint: 'expert_is_free',
    });
  });

  test('an order buys one call with a thread of its own, which cancelling in time gives back', async () => {
    const [asha, expert] = [await server.applicant(), await server.expert()];
    expect(await refusedBooking(asha, { startsAt: at('10:00') })).toBe('no_credit');
    expect((await buyCall(server, asha)).link).toBe('/book-call');
    const first = await book(asha, { startsAt: at('10:00'), topic: 'Licensing my song' });
    expect(await refusedBooking(asha, { startsAt: at('11:00') })).toBe('no_credit');

    server.clock.set(at('07:59'));
    const cancel = { params: { consultationId: first.id } };
    await asha.call(consultationsApi.cancel, cancel);
    expect(await asha.call(consultationsApi.cancel, cancel)).toMatchObject({
      status: 'cancelled',
      setback: 'client_cancelled',
    });
    expect(await creditsOf(asha)).toBe(1);

    await server.expert({ name: 'Vikram Shah' });
    const again = await book(asha, { startsAt: at('10:00') });
    expect((await expert.call(chatApi.threads, { query: {} })).items).toMatchObject([
      { id: first.threadId, kind: 'consultation', title: 'Licensing my song', link: `/calls/${again.id}` },
    ]);
    const listed = async (period: string) =>
      (await asha.call(consultationsApi.list, { query: { period } })).items.map(({ id }) => id);
    expect([await listed('upcoming'), await listed('past')]).toEqual([[again.id], [first.id]]);

    server.clock.set(at('08:01'));
    const params = { consultationId: again.id };
    expect((await asha.refusal(consultationsApi.cancel, { params })).code).toBe('too_late_to_cancel');
    expect(await creditsOf(asha)).toBe(0);
    await expert.call(consultationsApi.cancel, { params });
    expect(await creditsOf(asha)).toBe(1);
  });

  test('a refund takes back an unused call and cancels a booked one', async () => {
    const [asha, expert] = [await server.applicant(), await server.expert()];
    const [used, unused] = [await buyCall(server, asha), await buyCall(server, asha)];
    const params = { consultationId: (await book(asha, { startsAt: at('10:00') })).id };
    await refund(server, unused.id);
    expect((await asha.call(consultationsApi.get, { params })).status).toBe('booked');
    await refund(server, used.id);
    expect(await asha.call(consultationsApi.get, { params })).toMatchObject({
      status: 'cancelled',
      setback: 'refunded',
    });
    expect(await creditsOf(asha)).toBe(0);
    expect((await callNotices(expert))[0]?.title).toBe('Call with Asha Rao cancelled');
  });

  test('a call follows its matter to an expert who is free, and is cancelled when they are not', async () => {
    const { owner, expert, matter, params, read } = await bookedCall(server, { startsAt: at('20:00') });
    const assign = ({ id }: Person) =>
      matter.admin.call(mattersApi.assign, { params: matter.params, body: { expertId: id } });
    const vikram = await server.expert({ name: 'Vikram Shah' });
    await openAllHours(vikram);
    await assign(vikram);
    expect(await read(vikram)).toMatchObject({ status: 'booked', expert: { id: vikram.id } });
    expect((await expert.refusal(consultationsApi.get, { params })).status).toBe(404);
    expect((await callNotices(owner))[0]?.title).toBe('Your call is now with Vikram Shah');

    await assign(await server.expert());
    expect(await read()).toMatchObject({ status: 'cancelled', setback: 'expert_changed' });
    expect((await vikram.call(consultationsApi.list, { query: { period: 'past' } })).items).toEqual([]);
  });

  test('the admin gives a bought call and its chat to another expert, but only to one who is free', async () => {
    const [asha, meera, admin] = [await server.applicant(), await server.expert(), await server.admin()];
    await Promise.all([openAllHours(meera), buyCall(server, asha)]);
    const params = { consultationId: (await book(asha, { startsAt: at('20:00') })).id };
    const vikram = await server.expert({ name: 'Vikram Shah' });
    const body = { expertId: vikram.id };
    const callsOf = async ({ id }: Person) =>
      (await admin.call(consultationsApi.listAll, { query: { period: 'upcoming', expertId: id } })).items;

    expect((await admin.refusal(consultationsApi.assign, { params, body })).code).toBe('expert_busy');
    expect(await callsOf(meera)).toMatchObject([{ id: params.consultationId, status: 'booked' }]);
    expect(await callNotices(asha)).toHaveLength(1);

    await openAllHours(vikram);
    await admin.call(consultationsApi.assign, { params, body });
    expect((await vikram.call(consultationsApi.get, { params })).status).toBe('booked');
    expect((await meera.refusal(consultationsApi.get, { params })).status).toBe(404);
    expect((await callNotices(asha))[0]?.title).toBe('Your call is now with Vikram Shah');

    const onMatter = await bookedCall(server);
    expect((await admin.refusal(consultationsApi.assign, { params: onMatter.params, body })).code).toBe(
      'has_matter',
    );
  });

  test('booking a call again while its thread is being handed over waits its turn', async () => {
    const [asha] = [await server.applicant(), await server.expert()];
    await buyCall(server, asha);
    const { id, threadId } = await book(asha, { startsAt: at('11:00') });
    await asha.call(consultationsApi.cancel, { params: { consultationId: id } });
    const vikram = await server.expert();
    const rebooked = await interleave(
      server,
      (work) => lockThreadFor(work, asha.id, threadId),
      () => book(asha, { startsAt: at('12:00') }),
      (work) => assignThread(work, threadId, vikram.id),
    );
    expect(rebooked).toMatchObject({ threadId, expert: { id: vikram.id } });
  });

  test('withdrawing a matter cancels its call', async () => {
    const { owner, matter, read } = await bookedCall(server);
    await owner.call(mattersApi.withdraw, { params: matter.params, body: {} });
    expect((await read()).setback).toBe('matter_closed');
    expect(await refusedBooking(owner, { matterId: matter.id, startsAt: at('15:00') })).toBe('matter_closed');
  });

  test('both people are reminded once, by SMS only when no push reaches them, and never after the call', async () => {
    const { owner, expert, goToMinute } = await bookedCall(server, { startsAt: at('11:00') });
    await expert.call(notificationsApi.registerDevice, {
      body: { platform: 'android', token: 'meera-phone' },
    });
    const reminders = async (person: Person) =>
      (await callNotices(person)).map(({ title }) => title).filter((title) => title.includes('starts at'));
    const texts = ({ user }: Person) => server.inbox.sentTo(user.phone).map(({ text }) => text);

    goToMinute(-16);
    await server.sweep();
    expect(await reminders(owner)).toEqual([]);
    for (const minute of [-15, -14, 25 * 60]) {
      goToMinute(minute);
      await server.sweep();
    }
    expect(await reminders(owner)).toEqual(['Your call with Meera Iyer starts at 11:00 am']);
    expect(await reminders(expert)).toEqual(['Your call with Asha Rao starts at 11:00 am']);
    expect(texts(owner)).toEqual(['Your Mohar call with MeeraIyer starts at 11am. Join it from the app.']);
    expect(texts(expert)).toEqual([]);
  });
});

test('Home carries the soonest call, and a matter its own', async () => {
  const { owner, expert, id } = await assignedMatter(server);
  const onHome = async () => (await owner.call(overviewApi.home)).nextCall;
  const onMatter = async (person: Person) =>
    (await person.call(overviewApi.matter, { params: { matterId: id } })).nextCall;
  const later = await book(owner, { matterId: id, startsAt: at('15:00') });
  await buyCall(server, owner);
  const sooner = await book(owner, { startsAt: at('11:00') });

  expect(await onHome()).toMatchObject({ id: sooner.id, expertIsInRoom: false });
  expect(await onMatter(owner)).toMatchObject({ id: later.id, expertName: expert.user.name });
  expect(await onMatter(expert)).toBeNull();
  await owner.call(consultationsApi.cancel, { params: { consultationId: sooner.id } });
  expect(formatTime((await onHome())!.startsAt)).toBe('3:00 pm');
});

test('a call moves once, only to a free time, and only until 2 hours before it', async () => {
  const { owner, expert, id } = await assignedMatter(server);
  const params = { consultationId: (await book(owner, { matterId: id, startsAt: at('11:00') })).id };
  const moveTo = (time: string) =>
    owner.call(consultationsApi.move, { params, body: { startsAt: at(time) } });

  await expect(moveTo('22:00')).rejects.toThrow('no longer free');
  await moveTo('15:00');
  const moved = await moveTo('15:00');
  expect([moved.startsAt, moved.roomClosesAt].map(formatTime)).toEqual(['3:00 pm', '3:10 pm']);
  const { days } = await owner.call(consultationsApi.otherSlots, { params });
  const free = days.find(({ day }) => day === TUESDAY)?.slots.map(formatTime);
  expect(free).toContain('11:00 am');
  expect(free).not.toContain('3:00 pm');
  expect((await callNotices(expert)).filter(({ title }) => title.endsWith('moved'))).toMatchObject([
    { body: 'It is now on 4 Mar 2031, 3:00 pm IST, instead of 4 Mar 2031, 11:00 am IST.' },
  ]);

  server.clock.set(at('13:01'));
  await expect(moveTo('16:00')).rejects.toThrow('up to 2 hours before');
});
