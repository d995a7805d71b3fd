import { consoleApi } from '@mohar/domain/console/contract';
import { documentsApi } from '@mohar/domain/documents/contract';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { matterEvents, mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { typed } from '@mohar/domain/wording/compose';
import { download, samplePng, upload } from '@mohar/test/support/documents';
import { samplePatent, sampleTrademark } from '@mohar/test/support/intakes';
import { assignedMatter, filedMatter, paidMatter, registeredMatter } from '@mohar/test/support/matters';
import { orderBody, refund } from '@mohar/test/support/orders';
import { startTestServer } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, onTestFinished, test } from 'vitest';
import { addRegistrations } from './add-registrations';
import { addTimelineEntry } from './add-timeline-entry';
import { matterMoved } from './move-matter';

const server = await serverForFile();
const titles = (items) => items.map(({ title }) => title);
const refusedMove = ({ expert, params }, body) => expert.refusal(mattersApi.move, { params, body });
const outside = {
  right: 'trademark',
  title: 'Old Mill',
  registrationNo: '1234567',
  registeredOn: '2020-02-02',
  expiresOn: '2029-01-01',
};

describe('moves', () => {
  test('filing needs a number, and reaches the owner by socket, push and timeline', async () => {
    const matter = await assignedMatter(server);
    const { owner } = matter;
    await server.settle();
    await owner.call(notificationsApi.registerDevice, { body: { platform: 'android', token: owner.id } });
    const sockets = [await owner.socket(), await matter.expert.socket()];
    expect((await refusedMove(matter, { to: 'filed', applicationNo: ' ' })).fields).toEqual({
      applicationNo: 'Enter the number on the filing receipt',
    });

    await matter.move('filed', { applicationNo: ' ५१२ 3456 ' });
    for (const socket of sockets) {
      expect(await socket.next(matterEvents.statusChanged)).toEqual({
        matterId: matter.id,
        from: 'in_review',
        to: 'filed',
      });
    }
    await server.settle();
    const pushes = server.inbox.sentTo(owner.id);
    expect(JSON.stringify(pushes)).toContain('You may now use ™ with this mark. Application number 5123456');
    const detail = await matter.read();
    expect(detail).toMatchObject({
      applicationNo: '5123456',
      takeBackTo: 'in_review',
      expert: { name: 'Meera Iyer' },
    });
    expect(
      detail.timeline.map(({ fromStatus, toStatus, actorName }) => [fromStatus, toStatus, actorName]),
    ).toEqual([
      ['in_review', 'filed', 'Meera Iyer'],
      ['submitted', 'in_review', null],
      ['draft', 'submitted', 'Asha Rao'],
    ]);
    expect(detail.orders).toMatchObject([{ fees: { amountInr: 579900, govFeeInr: 450000 } }]);
  });

  test('a step cannot be skipped, and a move sent twice at once is made once', async () => {
    const matter = await assignedMatter(server);
    for (const to of ['registered', 'hearing', 'info_needed', 'submitted']) {
      expect((await refusedMove(matter, { to })).code).toBe('move_not_allowed');
    }
    const results = await Promise.allSettled(
      [1, 2].map(() => matter.move('filed', { applicationNo: 'TM-77' })),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(titles((await matter.read()).timeline)).toEqual(['Filed', 'In review', 'Submitted']);
  });

  test.each([
    ['trademark', '2034-02-28', 'Registered'],
    ['patent', '2044-02-29', 'Granted'],
    ['copyright', null, 'Registered'],
  ])('a %s filed on 29 February 2024 in India expires on %s', async (type, expiresOn, title) => {
    server.clock.set('2024-02-28T19:00:00Z');
    const detail = await (await registeredMatter(server, { type })).read();
    expect([detail.expiresOn, detail.timeline[0].title]).toEqual([expiresOn, title]);
  });

  test('a certificate with a missing or impossible value is refused at that field', async () => {
    server.clock.set('2025-03-05T06:00:00Z');
    const [mark, work] = [await filedMatter(server), await filedMatter(server, { type: 'copyright' })];
    server.clock.set('2026-03-05T06:00:00Z');
    const good = { to: 'registered', registrationNo: '5123456', registeredOn: '01/02/2026' };
    const faults = async (matter, change) =>
      Object.keys((await refusedMove(matter, { ...good, ...change })).fields).sort();
    expect(await faults(mark, { registrationNo: '', registeredOn: '' })).toEqual([
      'registeredOn',
      'registrationNo',
    ]);
    expect(await faults(mark, { registeredOn: '2025-03-04' })).toEqual(['registeredOn']);
    expect(await faults(mark, { registeredOn: '2026-03-06' })).toEqual(['registeredOn']);
    expect(await faults(mark, { expiresOn: '2036-02-01' })).toEqual(['expiresOn']);
    expect(await faults(work, { expiresOn: '2026-01-01' })).toEqual(['expiresOn']);
    expect((await work.move('registered', { ...good, expiresOn: '31/12/2086' })).expiresOn).toBe(
      '2086-12-31',
    );
  });

  test('the owner can withdraw anything but a registration, and the expert hears of it', async () => {
    const [filed, registered] = [await filedMatter(server), await registeredMatter(server)];
    await filed.owner.call(mattersApi.withdraw, { params: filed.params, body: { reason: 'We rebranded' } });
    expect((await filed.expert.call(notificationsApi.list)).items[0]).toMatchObject({
      title: 'Withdrawn: Kaapi Katte',
      body: 'We rebranded',
    });
    const body = { status: 'abandoned', reason: 'Reopen' };
    expect((await filed.expert.refusal(mattersApi.takeBack, { params: filed.params, body })).code).toBe(
      'nothing_to_take_back',
    );
    expect((await registered.owner.refusal(mattersApi.withdraw, { params: registered.params })).status).toBe(
      409,
    );
  });
});

describe('mistakes', () => {
  test("take-backs undo the expert's moves one by one, and keep the history", async () => {
    const { expert, params, read, id } = await registeredMatter(server);
    const heard = [];
    server.beginWork().hooks.on(matterMoved, async (_work, { before, matter, how }) => {
      if (matter.id === id) heard.push([how, before.status, matter.status]);
    });
    const input = (status) => ({ params, body: { status, reason: 'Wrong matter' } });
    expect(await expert.call(mattersApi.takeBack, input('registered'))).toMatchObject({
      status: 'filed',
      registrationNo: null,
      expiresOn: null,
    });
    expect((await expert.refusal(mattersApi.takeBack, input('registered'))).code).toBe('status_changed');
    await expert.call(mattersApi.takeBack, input('filed'));
    expect((await expert.refusal(mattersApi.takeBack, input('in_review'))).code).toBe('nothing_to_take_back');

    const detail = await read();
    expect(detail).toMatchObject({
      status: 'in_review',
      applicationNo: null,
      filedAt: null,
      takeBackTo: null,
    });
    expect(titles(detail.timeline.filter(({ isTakenBack }) => isTakenBack))).toEqual(['Registered', 'Filed']);
    expect(heard).toEqual([
      ['take_back', 'registered', 'filed'],
      ['take_back', 'filed', 'in_review'],
    ]);
  });

  test('a correction records the old value and the reason, and the expiry follows the date', async () => {
    server.clock.set('2026-03-05T06:00:00Z');
    const { expert, params, read } = await registeredMatter(server, { applicationNo: '5123466' });
    const body = { applicationNo: '5123465', filedOn: '3 March 2026', reason: 'As on the receipt' };
    expect(
      (await expert.refusal(mattersApi.correct, { params, body: { ...body, reason: '' } })).fields,
    ).toEqual({ reason: 'Give the reason' });
    expect((await expert.call(mattersApi.correct, { params, body })).expiresOn).toBe('2036-03-03');
    expect((await read()).timeline[0].note.split('\n')).toEqual([
      'Application number: 5123465 (was 5123466)',
      'Filing date: 3 Mar 2026 (was 5 Mar 2026)',
      'Registration number: 5123465 (was 5123466)',
      'Valid until: 3 Mar 2036 (was 5 Mar 2036)',
      'Reason: As on the receipt',
    ]);
    expect((await expert.refusal(mattersApi.correct, { params, body })).code).toBe('nothing_changed');
  });

  test('the timeline is paged, cannot be edited, and goes with the account', async () => {
    const { id, owner, params } = await filedMatter(server);
    await addTimelineEntry(
      server.beginWork(),
      { id },
      { title: typed('Advertised'), happenedOn: '2026-06-01', actorId: null },
    );
    const first = await owner.call(mattersApi.timeline, { params, query: { limit: 3 } });
    expect(first.items[0]).toMatchObject({ kind: 'entry', happenedOn: '2026-06-01', toStatus: null });
    expect(
      titles((await owner.call(mattersApi.timeline, { params, query: { cursor: first.next } })).items),
    ).toEqual(['Submitted']);

    const { db } = server;
    await expect(db.updateTable('timelineEvents').set({ note: null }).execute()).rejects.toThrow(
      'append-only',
    );
    await expect(db.deleteFrom('timelineEvents').execute()).rejects.toThrow('append-only');
    await server.settle();
    await db.deleteFrom('users').where('id', '=', owner.id).execute();
    expect(await db.selectFrom('timelineEvents').select('id').where('matterId', '=', id).execute()).toEqual(
      [],
    );
  });
});

test("a timeline entry's document is shown only while it is attached", async () => {
  const { id, owner, expert, params, read } = await filedMatter(server);
  const { id: documentId, name } = await upload(owner);
  const enter = (entry) =>
    addTimelineEntry(server.beginWork(), { id }, { title: typed('Opposed'), actorId: null, ...entry });
  await enter({ undoesId: await enter({ documentId }) });
  const shown = async () => (await read(expert)).timeline.flatMap(({ document }) => document ?? []);
  expect(await shown()).toEqual([{ id: documentId, name }]);
  await owner.call(requestsApi.detach, { params: { ...params, documentId } });
  expect(await shown()).toEqual([]);
});

describe('assignment', () => {
  test('after a reassignment the former expert is a stranger, like any other applicant', async () => {
    const { admin, expert: former, params, threadId, read } = await filedMatter(server);
    const present = await server.expert({ name: 'Vikram Shah' });
    await admin.call(mattersApi.assign, { params, body: { expertId: present.id } });
    expect(await read(present)).toMatchObject({ status: 'filed', expert: { name: 'Vikram Shah' } });
    const thread = await server.db
      .selectFrom('threads')
      .selectAll()
      .where('id', '=', threadId)
      .executeTakeFirst();
    expect(thread.expertId).toBe(present.id);

    const neighbour = await server.applicant();
    const attempts = [
      [former, overviewApi.matter],
      [former, mattersApi.timeline],
      [former, mattersApi.move, { to: 'objected' }],
      [former, mattersApi.takeBack, { status: 'filed', reason: 'No' }],
      [former, mattersApi.correct, { applicationNo: '1', reason: 'No' }],
      [neighbour, overviewApi.matter],
      [neighbour, mattersApi.withdraw],
      [neighbour, mattersApi.askForExpert],
      [admin, mattersApi.assign, { expertId: neighbour.id }],
    ];
    for (const [person, endpoint, body] of attempts) {
      expect((await person.refusal(endpoint, { params, body })).status).toBe(404);
    }
    expect((await former.call(consoleApi.queue)).items).toEqual([]);
    expect((await present.call(consoleApi.queue)).items).toMatchObject([{ clientName: 'Asha Rao' }]);
  });

  test('after ten minutes, waiting matters are shared among the experts who offer the service', async () => {
    await server.db.updateTable('experts').set({ takesNewWork: false }).execute();
    const experts = [
      await server.expert({ services: ['trademark'] }),
      await server.expert({ services: ['trademark'] }),
    ];
    const [first, second] = [await paidMatter(server), await paidMatter(server)];
    const patent = await paidMatter(server, { type: 'patent' });
    const admin = await server.admin();
    const waiting = async () =>
      (await admin.call(mattersApi.listAll, { query: { unassigned: true } })).items.map(({ id }) => id);

    server.clock.advance(8 * MINUTE_MS);
    await server.sweep();
    expect(await waiting()).toEqual([patent.id, second.id, first.id]);
    server.clock.advance(2 * MINUTE_MS);
    await Promise.all([server.sweep(), server.sweep()]);
    expect(await waiting()).toEqual([patent.id]);
    for (const expert of experts) {
      expect((await expert.call(consoleApi.queue)).items).toMatchObject([{ status: 'in_review' }]);
    }
  });

  test('a registration obtained elsewhere gets an expert when its owner asks', async () => {
    const [owner] = [await server.applicant(), await server.expert()];
    const [{ id: matterId }] = await addRegistrations(server.beginWork(), [{ ...outside, userId: owner.id }]);
    const read = () => owner.call(overviewApi.matter, { params: { matterId } });
    expect(await read()).toMatchObject({
      status: 'registered',
      orderId: null,
      expert: null,
      orders: [],
      takeBackTo: null,
    });
    await owner.call(mattersApi.askForExpert, { params: { matterId } });
    expect(titles((await read()).timeline)).toEqual(['Expert assigned', 'Added to Mohar']);
  });
});

test('a matter says whether the caller has unread notifications that lead to it', async () => {
  const { id, owner, expert, read } = await filedMatter(server);
  const other = await filedMatter(server, { owner });
  expect((await read()).hasUnreadNotifications).toBe(true);
  await owner.call(notificationsApi.markAllRead, { query: { link: `/matters/${id}` } });
  const replies = [await read(), await read(expert), await other.read()];
  expect(replies.map((reply) => reply.hasUnreadNotifications)).toEqual([false, true, true]);
});

test("the list and Home show only the owner's matters, filtered, searched and counted", async () => {
  const owner = await server.applicant();
  expect(await owner.call(overviewApi.home)).toMatchObject({
    matters: [],
    counts: { all: 0 },
    hasPaid: false,
  });
  await addRegistrations(server.beginWork(), [{ ...outside, userId: owner.id }]);
  await filedMatter(server, { owner, applicationNo: '5129876', intake: { markText: '100% कमल' } });
  await assignedMatter(server, { owner, type: 'copyright' });

  const find = async (query) => titles((await owner.call(mattersApi.list, { query })).items);
  expect(await find({ status: 'active' })).toEqual(['Monsoon Letters', '100% कमल']);
  expect(await find({ type: 'trademark', status: 'registered' })).toEqual(['Old Mill']);
  expect(await find({ search: ' monsoon  LET' })).toEqual(['Monsoon Letters']);
  for (const search of ['%', 'कमल', '512 9876']) expect(await find({ search })).toEqual(['100% कमल']);
  const { next } = await owner.call(mattersApi.list, { query: { limit: 2 } });
  expect(await find({ cursor: next })).toEqual(['Old Mill']);
  expect(await owner.call(mattersApi.counts, { query: { search: 'mill' } })).toEqual({
    counts: [{ type: 'trademark', status: 'registered', isContinued: false, count: 1 }],
  });

  const home = await owner.call(overviewApi.home);
  expect(home).toMatchObject({ counts: { all: 3, active: 2, infoNeeded: 0, registered: 1 }, hasPaid: true });
  expect(titles(home.matters)).toEqual(['Monsoon Letters', '100% कमल']);
});

describe('buying a filing', () => {
  const refusedOrder = async (person, variant, intake, feeTier = 'small') =>
    person.refusal(ordersApi.place, {
      body: await orderBody(server, { grants: 'filing', variant, feeTier }, intake),
    });

  test('its quote shows the particulars', async () => {
    const body = await orderBody(server, { grants: 'filing', variant: 'mark' }, sampleTrademark());
    const { summary } = await (await server.applicant()).call(ordersApi.quote, { body });
    expect(summary[0]).toEqual({ label: 'Mark', value: 'Kaapi Katte', wide: false });
  });

  test("a bad intake, the wrong fee or someone else's file is refused before payment", async () => {
    const [buyer, neighbour] = [await server.applicant(), await server.applicant()];
    const refusedMark = (changes) => refusedOrder(buyer, 'mark', sampleTrademark(changes));
    expect((await refusedMark({ niceClass: 46 })).fields).toEqual({ niceClass: 'Class must be 1–45' });
    expect((await refusedMark({ applicantType: 'other', legalForm: 'company' })).code).toBe('wrong_package');
    for (const { id } of [await upload(neighbour, await samplePng()), await upload(buyer)]) {
      expect((await refusedMark({ logoDocumentId: id })).fields).toHaveProperty('logoDocumentId');
    }
  });

  test('the logo is shown to the expert, and kept until the matter ends', async () => {
    const owner = await server.applicant();
    const logo = await upload(owner, await samplePng());
    const { expert, params } = await assignedMatter(server, { owner, intake: { logoDocumentId: logo.id } });
    expect(await download(expert, logo.id)).toHaveLength(logo.sizeBytes);
    const input = { params: { documentId: logo.id } };
    expect((await owner.refusal(documentsApi.remove, input)).message).toContain('still active');
    await owner.call(mattersApi.withdraw, { params });
    await owner.call(documentsApi.remove, input);
  });

  test('a refund closes a matter unless it is filed, and then the filing cannot be taken back', async () => {
    const [unfiled, filed] = [await assignedMatter(server), await filedMatter(server)];
    for (const { orderId } of [unfiled, filed]) await refund(server, orderId);
    expect(await unfiled.read()).toMatchObject({
      status: 'abandoned',
      takeBackTo: null,
      orders: [{ isRefunded: true }],
    });
    expect((await filed.read()).status).toBe('filed');
    const input = { params: filed.params, body: { status: 'filed', reason: 'Wrong matter' } };
    expect((await filed.expert.refusal(mattersApi.takeBack, input)).code).toBe('order_refunded');
  });

  test("a complete specification continues the buyer's provisional once, with its expert and date", async () => {
    server.clock.set('2025-03-05T06:00:00Z');
    const provisional = await filedMatter(server, {
      type: 'patent',
      intake: { specification: 'provisional' },
    });
    const { owner, expert } = provisional;
    server.clock.set('2026-01-10T06:00:00Z');
    const intake = { specification: 'complete', provisionalMatterId: provisional.id };
    const faultsFor = async (person) => (await refusedOrder(person, 'complete', samplePatent(intake))).fields;
    expect(await faultsFor(await server.applicant())).toEqual({
      provisionalMatterId: 'Choose one of your filed provisional applications',
    });
    const { params, read } = await paidMatter(server, { owner, type: 'patent', intake });
    expect(await faultsFor(owner)).toEqual({
      provisionalMatterId: 'This provisional already has a complete specification',
    });

    const grant = { to: 'registered', registrationNo: '412345', registeredOn: '2026-01-10' };
    expect((await refusedMove(provisional, grant)).code).toBe('move_not_allowed');
    const filing = { params, body: { to: 'filed', applicationNo: provisional.applicationNo } };
    const activeCount = async () => (await owner.call(overviewApi.home)).counts.active;
    await expert.call(mattersApi.move, filing);
    expect(await activeCount()).toBe(1);
    await expert.call(mattersApi.takeBack, { params, body: { status: 'filed', reason: 'Not yet accepted' } });
    expect(await activeCount()).toBe(2);
    await expert.call(mattersApi.move, filing);
    await expert.call(mattersApi.move, { params, body: grant });
    expect(await activeCount()).toBe(0);
    expect(await provisional.read()).toMatchObject({ status: 'filed', isContinued: true });
    expect(await read()).toMatchObject({ expiresOn: '2045-03-05', related: [{ id: provisional.id }] });
    await expert.call(mattersApi.correct, {
      params: provisional.params,
      body: { filedOn: '2025-03-04', reason: 'As on the receipt' },
    });
    expect((await read()).expiresOn).toBe('2045-03-04');
  });
});

test('a wait shorter than the time between sweeps is kept', async () => {
  const quick = await startTestServer({ settings: { autoAssignSeconds: 1 } });
  onTestFinished(quick.close);
  const expert = await quick.expert();
  const socket = await expert.socket();
  const { id } = await paidMatter(quick);
  expect(await socket.next(matterEvents.statusChanged)).toEqual({
    matterId: id,
    from: 'submitted',
    to: 'in_review',
  });
});
