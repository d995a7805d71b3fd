import { consultationEvents } from '@mohar/domain/consultations/contract';
import { roomApi, roomEvents } from '@mohar/domain/consultations/room-contract';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { bookedCall, enterRoom } from '@mohar/test/support/calls';
import type { Person, TestSocket } from '@mohar/test/support/client';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const relay = { urls: ['turn:relay.example:3478'], secret: 'shared with coturn' };
const server = await serverForFile({ settings: { relay } });

const refusalOn = async (socket: TestSocket) => (await socket.next(connectionEvents.refused)).refusal.code;

async function callUnderWay() {
  const call = await bookedCall(server);
  call.goToMinute(1);
  const [asha, meera] = [await enterRoom(call.owner, call.id), await enterRoom(call.expert, call.id)];
  const closesAt = addMilliseconds(call.startsAt, 60 * MINUTE_MS).toISOString();
  asha.socket.send(roomEvents.connected, { seatId: asha.seatId });
  await expect.poll(async () => (await call.read()).roomClosesAt, { timeout: 20_000 }).toBe(closesAt);
  return { ...call, asha, meera };
}

test('the room opens 5 minutes before the start and closes 10 minutes after it if nobody comes', async () => {
  const { owner, params, startsAt, roomName, goToMinute, read } = await bookedCall(server);
  goToMinute(-5.5);
  expect((await owner.refusal(roomApi.pass, { params })).code).toBe('too_early');
  goToMinute(-5);
  const relayExpiry = addMilliseconds(startsAt, 60 * MINUTE_MS).getTime() / 1000;
  expect((await owner.call(roomApi.pass, { params })).iceServers).toMatchObject([
    { urls: relay.urls, username: `${relayExpiry}:${roomName}` },
  ]);

  goToMinute(9.5);
  await server.sweep();
  const { token } = await owner.call(roomApi.pass, { params });
  const socket = await owner.socket();
  goToMinute(10);
  socket.send(roomEvents.join, { roomName, token, seatId: crypto.randomUUID() });
  expect(await refusalOn(socket)).toBe('call_over');
  await server.sweep();
  expect((await socket.next(consultationEvents.updated)).status).toBe('missed');
  expect((await read()).setback).toBe('nobody_came');
});

test('a room token admits one person to one room for two minutes', async () => {
  const { owner, expert, params, goToMinute, read } = await bookedCall(server);
  const elsewhere = await bookedCall(server);
  goToMinute(-3);
  for (const stranger of [elsewhere.owner, elsewhere.expert])
    expect((await stranger.refusal(roomApi.pass, { params })).status).toBe(404);

  const { roomName, token } = await owner.call(roomApi.pass, { params });
  async function refusedJoin(person: Person, changes = {}) {
    const socket = await person.socket();
    socket.send(roomEvents.join, { roomName, token, seatId: crypto.randomUUID(), ...changes });
    return refusalOn(socket);
  }
  expect(await refusedJoin(elsewhere.owner)).toBe('bad_room_token');
  expect(await refusedJoin(expert)).toBe('bad_room_token');
  expect(await refusedJoin(owner, { roomName: elsewhere.roomName })).toBe('bad_room_token');
  expect(await refusedJoin(owner, { token: 'not a token' })).toBe('bad_room_token');
  goToMinute(-0.5);
  expect(await refusedJoin(owner)).toBe('bad_room_token');
  expect((await read()).status).toBe('booked');
});

test('signals cross servers whole and in order, only between the two seats, and are soon deleted', async () => {
  const second = await server.addServer();
  const { id, owner, expert, goToMinute, read } = await bookedCall(server);
  goToMinute(-3);
  const asha = await enterRoom(owner, id);
  expect(await read(expert)).toMatchObject({ status: 'live', otherIsInRoom: true });
  const meera = await enterRoom(expert.via(second), id);
  expect(meera.seats.filter(({ offers }) => offers)).toMatchObject([{ seatId: meera.seatId }]);

  const signals = [
    { description: { type: 'offer', sdp: 'a=long line\r\n'.repeat(1500) } },
    ...[1, 2, 3].map((n) => ({ candidate: { candidate: `candidate:${n}`, sdpMid: '0', sdpMLineIndex: 0 } })),
    { sending: { audio: false, video: true } },
  ];
  const route = { from: meera.seatId, to: asha.seatId };
  for (const signal of signals) meera.socket.send(roomEvents.signal, { ...route, signal });
  for (const signal of signals)
    expect(await asha.socket.next(roomEvents.relayed)).toEqual({ ...route, signal });

  const unseated = await expert.socket();
  unseated.send(roomEvents.signal, { ...route, signal: signals[1] });
  expect(await refusalOn(unseated)).toBe('not_in_room');

  await second.close();
  goToMinute(-1);
  await server.sweep();
  expect(await server.db.selectFrom('roomSignals').select('id').execute()).toEqual([]);
});

test('a second device takes the seat, and a dropped socket gives it up without hanging up', async () => {
  const { id, owner, asha, meera, read, expert } = await callUnderWay();
  const tablet = await enterRoom(owner, id);
  expect(tablet.seats.map(({ seatId }) => seatId).sort()).toEqual([tablet.seatId, meera.seatId].sort());
  asha.socket.send(roomEvents.leave, { seatId: asha.seatId });
  asha.socket.send(roomEvents.signal, { from: asha.seatId, to: meera.seatId, signal: {} });
  expect(await refusalOn(asha.socket)).toBe('not_in_room');
  expect((await read(expert)).otherIsInRoom).toBe(true);

  await tablet.socket.close();
  expect((await meera.socket.next(roomEvents.seats, ({ seats }) => seats.length === 1)).hungUp).toBeNull();
  expect(await read(expert)).toMatchObject({ status: 'live', otherIsInRoom: false });
});

test('a call is done when both leave, can be rejoined until its end, and may run over by 30 minutes', async () => {
  const { id, owner, params, asha, meera, goToMinute, read } = await callUnderWay();
  await asha.hangUp();
  expect((await read()).status).toBe('live');
  await meera.hangUp();
  expect((await read()).status).toBe('done');

  goToMinute(29);
  const back = await enterRoom(owner, id);
  goToMinute(59);
  await server.sweep();
  expect((await read()).status).toBe('live');
  goToMinute(60);
  await server.sweep();
  await back.socket.next(roomEvents.closed);
  expect(await read()).toMatchObject({ status: 'done', setback: null });
  expect((await owner.refusal(roomApi.pass, { params })).code).toBe('call_over');
});

test('an expert who loses the matter loses the room at once', async () => {
  const { matter, expert, params, meera, read } = await callUnderWay();
  await matter.admin.call(mattersApi.assign, {
    params: matter.params,
    body: { expertId: (await server.expert()).id },
  });
  await meera.socket.next(roomEvents.closed);
  expect((await expert.refusal(roomApi.pass, { params })).status).toBe(404);
  expect((await read()).status).toBe('done');
});
