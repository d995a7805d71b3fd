import { ACCOUNT_HEADER } from '@mohar/domain/access/account-header';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { chatApi } from '@mohar/domain/chat/contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { roomApi, roomEvents } from '@mohar/domain/consultations/room-contract';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { DAY_MS } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { membershipsApi, peopleApi } from '@mohar/domain/people/contract';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { enterRoom, openAllHours } from '@mohar/test/support/calls';
import { docketedMatter, goToDay } from '@mohar/test/support/docket';
import { upload } from '@mohar/test/support/documents';
import { clientOfEveryFeature } from '@mohar/test/support/every-feature';
import { assignedMatter } from '@mohar/test/support/matters';
import { newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { guestOf } from '@mohar/test/support/teams';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
beforeEach(() => goToDay(server, '2027-03-01'));

const items = async (person, endpoint) => (await person.call(endpoint)).items;
const switchTo = (person, { id }) => person.call(membershipsApi.switchTo, { params: { accountId: id } });
const remove = (by, { id }) => by.call(peopleApi.remove, { params: { personId: id } });

test('the account is handed on whole, to a partner with no affairs of their own, and each reads alerts for themselves', async () => {
  const owner = await clientOfEveryFeature(server, await server.expert(), 'Zarbuka');
  const [partner, busy, accountant] = [
    await guestOf(server, owner, 'partner'),
    await server.applicant(),
    await guestOf(server, owner, 'accountant'),
  ];
  await upload(busy);
  await guestOf(server, owner, 'partner', busy);
  const { id: alertId } = await server.db
    .updateTable('alerts')
    .set({ isUnread: true, readBy: [] })
    .returning('id')
    .executeTakeFirst();
  await partner.call(alertsApi.read, { params: { alertId } });
  const isUnread = async (person) => (await person.call(alertsApi.get, { params: { alertId } })).isUnread;
  expect([await isUnread(owner), await isUnread(partner)]).toEqual([true, false]);

  await owner.call(profileApi.sendProofCode, { body: { via: 'phone' } });
  await server.settle();
  const body = await owner.call(profileApi.proveByCode, {
    body: { via: 'phone', code: server.inbox.codeFor(owner.user.phone) },
  });
  const to = ({ id }) => ({ params: { personId: id }, body });
  expect(await owner.refusal(peopleApi.handOn, { ...to(partner), body: {} })).toMatchObject({
    code: 'proof_needed',
  });
  expect(await owner.refusal(peopleApi.handOn, to(busy))).toMatchObject({ code: 'has_own_account' });
  expect(await owner.refusal(peopleApi.handOn, to(accountant))).toMatchObject({ code: 'not_a_partner' });

  const holdings = (person) =>
    Promise.all([mattersApi.list, documentsApi.list, spendingApi.list].map((list) => items(person, list)));
  const before = await holdings(owner);
  expect(await owner.call(peopleApi.handOn, to(partner))).toMatchObject({ role: 'partner' });
  expect(await partner.call(accountsApi.me)).toMatchObject({ role: 'applicant' });
  for (const person of [owner, partner]) expect(await holdings(person)).toEqual(before);
  expect(await items(accountant, spendingApi.list)).toEqual(before[2]);

  await remove(partner, owner);
  expect(await holdings(owner)).toEqual([[], [], []]);
  expect(JSON.stringify(await items(owner, notificationsApi.list))).not.toContain('Zarbuka');
  const { rows } = await sql`select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name in ('user_id', 'client_id', 'owner_id', 'account_id', 'holder_id')`.execute(
    server.db,
  );
  const personal = /sessions|notification|engagements|calendar_feeds|deliveries|daily_turns|device_tokens/;
  for (const { tableName, columnName } of rows.filter(({ tableName }) => !personal.test(tableName))) {
    const left =
      await sql`select from ${sql.table(tableName)} where ${sql.ref(columnName)} = ${owner.id}`.execute(
        server.db,
      );
    expect(left.rows, `${tableName} stayed with the former owner`).toEqual([]);
  }
});

test('an invitation needs both its number and its code, waits for a sign-up, and lapses', async () => {
  const [owner, stranger, phone] = [await server.applicant(), await server.applicant(), newPhone()];
  const invite = () =>
    owner.call(peopleApi.invite, { body: { name: 'Kiran', phone: `0${phone.slice(3)}`, role: 'partner' } });
  const { id, code } = await invite();
  const withCode = (code) => ({ params: { invitationId: id }, body: { code } });
  expect((await stranger.refusal(membershipsApi.accept, withCode(code))).status).toBe(404);
  const guest = await server.applicant({ phone });
  expect((await guest.refusal(membershipsApi.accept, withCode('000000'))).fields).toHaveProperty('code');
  server.clock.advance(14 * DAY_MS);
  expect((await guest.refusal(membershipsApi.accept, withCode(code))).status).toBe(404);
  await invite();
  expect(await guest.call(membershipsApi.accept, withCode(code))).toMatchObject({ role: 'partner' });
  expect(await guest.refusal(peopleApi.remove, { params: { personId: owner.id } })).toMatchObject({
    code: 'owner_stays',
  });
  await expect(invite()).rejects.toThrow();
});

test('an accountant with filings of their own serves two clients, and each account stays apart', async () => {
  const [own, first, second] = [
    await docketedMatter(server),
    await docketedMatter(server),
    await server.applicant(),
  ];
  const accountant = own.owner;
  await first.record('examination_report', '2027-03-01');
  const feed = (await accountant.call(calendarApi.create)).url;
  await guestOf(server, second, 'accountant', accountant);
  expect(await items(accountant, spendingApi.list)).toEqual([]);
  await guestOf(server, first.owner, 'accountant', accountant);
  expect(await items(accountant, spendingApi.list)).toEqual(await items(first.owner, spendingApi.list));
  expect((await accountant.refusal(mattersApi.list)).status).toBe(403);
  expect(await (await fetch(feed)).text()).not.toContain(first.id.slice(0, 8));

  const headers = { authorization: `Bearer ${accountant.token}`, [ACCOUNT_HEADER]: second.id };
  expect(await (await fetch(server.url + pathOf(spendingApi.list), { headers })).json()).toMatchObject({
    code: 'account_changed',
  });
  await switchTo(accountant, accountant);
  expect(await items(accountant, mattersApi.list)).toMatchObject([{ id: own.id }]);
});

test('a partner buys for the account, under their own name, while its owner is working in another', async () => {
  const owner = await server.applicant();
  const partner = await guestOf(server, owner, 'partner');
  await guestOf(server, await server.applicant(), 'partner', owner);
  const matter = await docketedMatter(server, { owner: partner });
  await matter.record('examination_report', '2027-03-01');
  expect(await matter.buyAddOn('examination_reply')).toMatchObject({ status: 'paid' });
  const { client, timeline } = await matter.read(matter.expert);
  expect([client.id, timeline.at(-1).actorName]).toEqual([owner.id, 'Kiran Rao']);
});

test('removal ends a partner’s screens, socket, links, feed, notices and invitations, and what they added outlives them', async () => {
  const { owner, expert, params, threadId } = await assignedMatter(server);
  const partner = await guestOf(server, owner, 'partner');
  const { id: documentId } = await upload(partner);
  await partner.call(chatApi.send, {
    params: { threadId },
    body: { clientId: crypto.randomUUID(), body: 'Hello' },
  });
  await partner.call(peopleApi.invite, { body: { name: 'Me again', phone: newPhone(), role: 'partner' } });
  await expert.call(requestsApi.raise, { params, body: { label: 'Label photo' } });
  const links = [
    server.url + (await partner.call(documentsApi.link, { params: { documentId } })).url,
    (await partner.call(calendarApi.create)).url,
  ];
  const statuses = () => Promise.all(links.map(async (link) => (await fetch(link)).status));
  const socket = await partner.socket();
  expect(await statuses()).toEqual([200, 200]);

  await remove(owner, partner);
  await socket.closed;
  expect(await statuses()).toEqual([403, 404]);
  expect((await partner.refusal(overviewApi.matter, { params })).status).toBe(404);
  expect(JSON.stringify(await items(partner, notificationsApi.list))).not.toContain('Label photo');
  expect((await owner.call(peopleApi.list)).invitations).toEqual([]);
  expect(await owner.call(documentsApi.get, { params: { documentId } })).toMatchObject({
    addedBy: 'Kiran Rao',
  });

  await partner.call(privacyApi.requestDeletion, { body: { understands: true } });
  server.clock.advance(15 * DAY_MS);
  await server.sweep();
  const { messages } = await owner.call(chatApi.conversation, { params: { threadId } });
  expect(messages).toMatchObject([{ body: 'Hello', senderName: 'Someone who has left' }]);
  expect((await owner.call(documentsApi.get, { params: { documentId } })).id).toBe(documentId);
});

test('deleting an account warns of sharing only those who share', async () => {
  const owner = await server.applicant();
  expect(await owner.call(privacyApi.holdings)).toMatchObject({ guests: 0, accountsJoined: 0 });
  const partner = await guestOf(server, owner, 'partner');
  await partner.call(membershipsApi.switchTo, { params: { accountId: partner.id } });
  expect(await owner.call(privacyApi.holdings)).toMatchObject({ guests: 1, accountsJoined: 0 });
  expect(await partner.call(privacyApi.holdings)).toMatchObject({ guests: 0, accountsJoined: 1 });
});

test('a call seats one person from each side, and hangs up on one who is removed', async () => {
  const { owner, expert, id: matterId } = await assignedMatter(server);
  const partner = await guestOf(server, owner, 'partner');
  await openAllHours(expert);
  const { id } = await partner.call(consultationsApi.book, {
    body: { matterId, startsAt: '2027-03-03T15:00:00+05:30', topic: 'The label' },
  });
  const params = { consultationId: id };
  goToDay(server, '2027-03-03', '15:00');
  const { seatId } = await enterRoom(partner, id);
  expect(await owner.call(consultationsApi.get, { params })).toMatchObject({
    otherIsInRoom: false,
    changedBy: 'Kiran Rao',
  });
  const { roomName, token } = await owner.call(roomApi.pass, { params });
  const socket = await owner.socket();
  socket.send(roomEvents.join, { roomName, token, seatId: crypto.randomUUID() });
  expect((await socket.next(connectionEvents.refused)).refusal.code).toBe('seat_taken');

  const other = await enterRoom(expert, id);
  await remove(owner, partner);
  expect((await other.socket.next(roomEvents.seats, ({ hungUp }) => hungUp === seatId)).seats).toHaveLength(
    1,
  );
});
