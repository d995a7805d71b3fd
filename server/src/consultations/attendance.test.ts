import { consultationsApi } from '@mohar/domain/consultations/contract';
import { roomEvents } from '@mohar/domain/consultations/room-contract';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { buyCall, enterRoom } from '@mohar/test/support/calls';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

/** Plays a script such as "-1 client joins, 0 expert joins, 0 client connects" on a bought call, by the minute. */
async function play(script: string) {
  const [client] = [await server.applicant(), await server.expert()];
  await buyCall(server, client);
  const { days } = await client.call(consultationsApi.slots, { query: {} });
  const call = await client.call(consultationsApi.book, {
    body: { startsAt: days.flatMap(({ slots }) => slots).at(-1) },
  });
  const people = { client, expert: await server.signIn(call.expert.id) };
  const goToMinute = (minute) => server.clock.set(addMilliseconds(call.startsAt, minute * MINUTE_MS));
  const seats = {};
  for (const [, minute, who, act] of script.matchAll(/(\S+) (\w+) (\w+)(?:, |$)/g)) {
    goToMinute(Number(minute));
    if (act === 'joins') seats[who] = await enterRoom(people[who], call.id);
    const { socket, seatId, hangUp } = seats[who];
    if (act === 'leaves') await hangUp();
    if (act !== 'connects') continue;
    socket.send(roomEvents.connected, { seatId });
    // A socket's events are handled in order, so this refusal shows that the other has been.
    socket.send(roomEvents.signal, { from: seatId, to: seatId, signal: {} });
    await socket.next(connectionEvents.refused);
  }
  const params = { consultationId: call.id };
  const outcome = async () => ({
    ...(await client.call(consultationsApi.get, { params })),
    ...(await client.call(consultationsApi.allowance)),
  });
  return { ...people, params, goToMinute, outcome };
}

const meetAt = (minute) => `${minute} client joins, ${minute} expert joins, ${minute} client connects`;

test.each([
  ['', 'nobody_came', 1],
  ['1 client joins, 1 client leaves', 'expert_absent', 1],
  ['-4 expert joins, -4 expert leaves, 1 client joins', 'expert_absent', 1],
  [`${meetAt(-3)}, -2.98 expert leaves`, 'expert_absent', 1],
  ['-4 client joins, -0.5 client leaves, 9.5 expert joins, 10 expert leaves', 'never_connected', 1],
  ['0 client joins, 0 expert joins', 'never_connected', 1],
  ['0 expert joins, 9 expert leaves', 'nobody_waited', 1],
  ['-5 expert joins, 6 expert leaves', 'nobody_waited', 1],
  ['4 expert joins', 'nobody_waited', 1],
  ['-1 expert joins, 10 expert leaves', 'client_absent', 0],
  ['0.5 expert joins', 'client_absent', 0],
  [`${meetAt(0)}, 4.9 expert leaves`, 'cut_short', 1],
  [`${meetAt(0)}, 1 client joins`, 'cut_short', 1],
  [`${meetAt(0)}, 5.1 expert leaves`, null, 0],
  [`${meetAt(0)}, 3 expert leaves, 8 expert joins, 8 expert connects, 10.1 client leaves`, null, 0],
])('a bought call in which "%s" ends as %s, with %i to book', async (script, setback, credits) => {
  const { goToMinute, outcome } = await play(script);
  goToMinute(60);
  await server.sweep();
  expect(await outcome()).toMatchObject({ status: setback ? 'missed' : 'done', setback, credits });
});

test('an expert hears of each time that the client comes, and can cancel while the client waits', async () => {
  const { expert, params, outcome } = await play(
    '-4 client joins, -3 client leaves, 1 client joins, 1 client joins',
  );
  const { items } = await expert.call(notificationsApi.list, { query: { topic: 'calls' } });
  expect(
    items.filter(
      ({ title, link }) => title.endsWith('has joined your call') && link.endsWith(params.consultationId),
    ),
  ).toHaveLength(2);
  await expert.call(consultationsApi.cancel, { params });
  expect(await outcome()).toMatchObject({ status: 'cancelled', setback: 'expert_cancelled', credits: 1 });
});

test('a call that has been held cannot be cancelled', async () => {
  const { expert, params, goToMinute } = await play(meetAt(0));
  goToMinute(6);
  expect((await expert.refusal(consultationsApi.cancel, { params })).code).toBe('already_started');
});
