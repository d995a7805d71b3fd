import { chatApi } from '@mohar/domain/chat/contract';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { documentsApi } from '@mohar/domain/documents/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { registerApi } from '@mohar/domain/register/contract';
import { alertEvents, alertsApi } from '@mohar/domain/watch/alerts-contract';
import { OPPOSITION_PACKAGE, WATCH_PACKAGE, watchesApi } from '@mohar/domain/watch/contract';
import { word } from '@mohar/domain/wording/phrase';
import { samplePng, upload } from '@mohar/test/support/documents';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { assignedMatter, filedMatter } from '@mohar/test/support/matters';
import { buy, orderBody, pay, placeOrder, refund } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise, watching } from '@mohar/test/support/watch';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { FileStore } from '../files/file-store';
import { inTransaction } from '../platform/work';
import { matchNextEntries, queueMatching } from './match-entries';
import { addWatch } from './save-watch';

const fileKeys = [Buffer.alloc(32, 7)];
const server = await serverForFile({ settings: { fileKeys } });
const admin = await server.admin();
const FINDING = { conflictingName: 'Copycat', source: 'A marketplace listing', similarity: 0.8 };

const setDay = (day) => server.clock.set(`${day}T10:00:00+05:30`);
const namesOf = async (watch) => (await watch.alerts()).map(({ conflictingName }) => conflictingName).sort();
const about = ({ id }) => ({ params: { alertId: id } });
const onHome = async (owner) => (await owner.call(overviewApi.home)).watch;

async function told({ id }, topic) {
  const notices = server.db.selectFrom('notifications').select('title').orderBy('createdAt');
  return (await notices.where((where) => where.and({ userId: id, topic })).execute()).map(({ title }) =>
    word(title),
  );
}

async function sweepOn(day) {
  setDay(day);
  await Promise.all([server.sweep(), server.sweep()]);
}

describe('a watch', () => {
  test('waits for an expert when there is none, and the admin can give it to another', async () => {
    const asha = await server.applicant();
    const watch = await watching(server, asha, 'Monsoon Letters', { kind: 'copyright' });
    expect(watch).toMatchObject({ expert: null, classes: [] });
    const first = await server.expert();
    await server.sweep();
    expect((await first.call(watchesApi.list, { query: { search: 'asha' } })).items).toMatchObject([
      { id: watch.id },
    ]);

    const second = await server.expert();
    const socket = await second.socket();
    await admin.call(watchesApi.assign, { params: watch.params, body: { expertId: second.id } });
    await socket.next(connectionEvents.stale, ({ resources }) => resources.includes('logos'));
    expect((await admin.call(watchesApi.listAll, { query: { expertId: second.id } })).items).toHaveLength(1);
    expect(await told(second, 'alerts')).toEqual(['Watch assigned to you: Monsoon Letters']);
    expect(await first.refusal(alertsApi.log, { body: { ...FINDING, watchId: watch.id } })).toMatchObject({
      status: 404,
    });
  });

  test('needs a paid order, which is spent once and not by a refused attempt', async () => {
    const asha = await server.applicant();
    const add = (subject) => asha.call(watchesApi.add, { body: { kind: 'trademark', subject } });
    await expect(add('Onetwo')).rejects.toThrow('Buy a Watch package first');
    await watching(server, asha, 'Onetwo');
    expect((await buy(server, asha, WATCH_PACKAGE)).link).toBe('/watch/add');
    await expect(add(' ONETWO ')).rejects.toThrow('You already have a watch on this');
    await expect(add('!!!')).rejects.toThrow('at least one letter');
    const attempts = await Promise.allSettled([add('Threefour'), add('Fivesix')]);
    expect(attempts.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await refund(server, (await buy(server, asha, WATCH_PACKAGE)).id);
    expect(await asha.call(watchesApi.unspent)).toEqual({ terms: 0 });
    expect((await asha.call(chatApi.threads)).items).toHaveLength(2);
  });

  test('is renewed from its old end, and each refund takes its term back', async () => {
    setDay('2030-03-05');
    const asha = await server.applicant();
    const watch = await watching(server, asha, 'Tarvella');
    expect(watch).toMatchObject({ active: true, endsOn: '2031-03-04' });
    await sweepOn('2031-02-02');
    const renewal = await buy(server, asha, WATCH_PACKAGE, watch.params);
    expect((await watch.read()).endsOn).toBe('2032-03-04');
    await expect(placeOrder(server, asha, WATCH_PACKAGE, watch.params)).rejects.toThrow(
      'already paid for until 4 Mar 2032',
    );
    await sweepOn('2031-02-27');
    expect(await told(asha, 'reminders')).toEqual(['Your watch on “Tarvella” ends on 4 Mar 2031']);

    await refund(server, renewal.id);
    expect((await watch.read()).endsOn).toBe('2031-03-04');
    await refund(server, watch.orderId);
    expect(await watch.read()).toMatchObject({ active: false, endsOn: '2031-02-26' });
  });

  test('keeps its alerts once it has lapsed, and catches up when it is renewed', async () => {
    setDay('2032-01-10');
    const asha = await server.applicant();
    const watch = await watching(server, asha, 'Brindora');
    setDay('2033-01-09');
    await advertise(server, [{ mark: 'BRINDORAA' }]);
    await sweepOn('2033-01-10');
    await advertise(server, [{ mark: 'BRYNDORA' }]);
    expect(await namesOf(watch)).toEqual(['BRINDORAA']);
    expect(await told(asha, 'reminders')).toEqual(['Your watch on “Brindora” ended on 9 Jan 2033']);
    const expert = await server.signIn(watch.expert.id);
    expect(await expert.refusal(alertsApi.log, { body: { ...FINDING, watchId: watch.id } })).toMatchObject({
      code: 'watch_ended',
    });

    setDay('2033-03-01');
    await buy(server, asha, WATCH_PACKAGE);
    expect((await asha.call(watchesApi.renew, { params: watch.params })).endsOn).toBe('2034-02-28');
    await server.settle();
    expect(await namesOf(watch)).toEqual(['BRINDORAA', 'BRYNDORA']);
  });

  test('starts with everything still open to opposition, and can be corrected for a week', async () => {
    setDay('2035-06-05');
    await advertise(server, [{ mark: 'ZOLVIKAA' }], { publishedOn: '2035-02-04' });
    await advertise(server, [{ mark: 'ZOLVICA' }, { mark: 'PEMBRUX' }], { publishedOn: '2035-02-05' });
    const asha = await server.applicant();
    const watch = await watching(server, asha, 'Zolvika');
    expect(await watch.alerts()).toMatchObject([{ conflictingName: 'ZOLVICA', opposeBy: '2035-06-05' }]);

    const change = (body) => asha.call(watchesApi.change, { params: watch.params, body });
    await change({ subject: 'Pembrux' });
    await server.settle();
    expect(await namesOf(watch)).toEqual(['PEMBRUX']);
    setDay('2035-06-13');
    await expect(change({ subject: 'Zolvika' })).rejects.toThrow('only in the first 7 days');
    expect((await change({ subject: 'Pembrux', classes: [43, 5, 43] })).classes).toEqual([5, 43]);
  });

  test('shares one pass over the open entries with the others that are waiting', async () => {
    await advertise(server, [{ mark: 'ORVELIAN' }, { mark: 'MUSKATRO' }]);
    const asha = await server.applicant();
    await buy(server, asha, WATCH_PACKAGE);
    await buy(server, asha, WATCH_PACKAGE);
    await inTransaction(server.beginWork(), async (work) => {
      for (const subject of ['Orvelian', 'Muskatro'])
        await addWatch(work, asha.id, { kind: 'trademark', subject, classes: [30] });
    });
    await server.settle();
    expect(await told(asha, 'alerts')).toEqual(['2 new watch alerts']);
  });

  test("from a matter goes to that matter's expert, who can still log alerts after it is reassigned", async () => {
    const owner = await server.applicant();
    const logo = await upload(owner, await samplePng());
    const matter = await assignedMatter(server, { owner, intake: { logoDocumentId: logo.id } });
    expect((await buy(server, owner, WATCH_PACKAGE, matter.params)).link).toBe(
      `/watch/add?matterId=${matter.id}`,
    );
    const watch = await watching(server, owner, 'Katte', matter.params);
    expect(watch.expert.id).toBe(matter.expert.id);
    const other = await server.expert();
    await admin.call(watchesApi.assign, { params: watch.params, body: { expertId: other.id } });

    const alert = await matter.expert.call(alertsApi.log, { body: { ...FINDING, watchId: watch.id } });
    expect((await matter.read(matter.expert)).watch.watches).toMatchObject([{ id: watch.id, newAlerts: 1 }]);
    expect((await other.call(alertsApi.get, about(alert))).watch.logoDocumentId).toBe(logo.id);
    expect((await other.fetch(documentsApi.link, { params: { documentId: logo.id } })).status).toBe(200);
    await expect(watching(server, await server.applicant(), 'Katte', matter.params)).rejects.toThrow(
      'could not find that matter',
    );
  });
});

describe('an alert', () => {
  test('from an expert arrives live, counts on Home, and goes to the chat once', async () => {
    const asha = await server.applicant();
    const watch = await watching(server, asha, 'Quillora');
    const expert = await server.signIn(watch.expert.id);
    const body = { ...FINDING, watchId: watch.id };
    const bad = { ...body, similarity: 85, isAdvertised: true, advertisedOn: '31/02/2026', classes: [] };
    expect((await expert.refusal(alertsApi.log, { body: bad })).fields).toEqual({
      similarity: 'Enter a score from 0 to 1, such as 0.85',
      applicationNo: 'Enter the application number',
      advertisedOn: 'Enter a real date as DD/MM/YYYY',
      classes: 'Choose at least one class',
    });

    const socket = await asha.socket();
    const alert = await expert.call(alertsApi.log, { body });
    expect(await socket.next(alertEvents.raised)).toMatchObject({ ...body, id: alert.id, status: 'new' });
    await socket.close();
    expect(await onHome(asha)).toEqual({ unreadAlerts: 1, activeWatches: 1 });
    const withUnread = async () => (await asha.call(watchesApi.list, { query: { unreadOnly: true } })).items;
    expect(await withUnread()).toMatchObject([{ id: watch.id }]);

    const stranger = await server.applicant();
    for (const endpoint of [
      alertsApi.get,
      alertsApi.read,
      alertsApi.escalate,
      alertsApi.list,
      alertsApi.readAll,
      watchesApi.get,
      watchesApi.renew,
    ])
      expect(
        (await stranger.refusal(endpoint, { params: { alertId: alert.id, ...watch.params } })).status,
      ).toBe(404);

    await Promise.all([
      asha.call(alertsApi.escalate, about(alert)),
      asha.call(alertsApi.escalate, about(alert)),
    ]);
    const { messages } = await expert.call(chatApi.conversation, { params: { threadId: watch.threadId } });
    expect(messages).toMatchObject([
      { card: { title: 'Watch alert: Copycat', link: `/alerts/${alert.id}` } },
    ]);
    expect((await onHome(asha)).unreadAlerts).toBe(0);
    expect(await withUnread()).toEqual([]);
    await asha.call(alertsApi.dismiss, { ...about(alert), body: { isDismissed: true } });
    expect(await watch.read()).toMatchObject({ counts: { dismissed: 1 }, latestAlerts: [] });
    await asha.call(alertsApi.dismiss, { ...about(alert), body: { isDismissed: false } });
    expect(await watch.alerts()).toMatchObject([{ status: 'escalated' }]);
  });

  test("from an import has its reasons, page and picture, comes once, and is never about the owner's own filing", async () => {
    setDay('2036-01-07');
    const { owner } = await filedMatter(server, { applicationNo: '6100001' });
    const lakshmi = await watching(server, owner, 'Lakshmi', { ownerName: 'Rao Foods Pvt. Ltd.' });
    const velmora = await watching(server, owner, 'Velmora');
    const work = await watching(server, owner, 'Velmora', { kind: 'copyright' });
    const files = new FileStore({ ports: server, settings: { fileKeys } });
    const pictureId = await files.save(server.beginWork(), Buffer.from('picture'));
    const laxmi = { mark: 'LAXMI', applicationNo: '6100002' };
    const entries = [
      { ...laxmi, journalPage: 412, pictureId },
      { mark: 'VELMORRA GOLD' },
      { mark: 'LAKSHMI', applicationNo: '6100001' },
      { mark: 'LAKSHMI GOLD', proprietor: 'RAO FOODS PRIVATE LIMITED' },
      { mark: 'SUNRISE' },
    ];
    const importId = await advertise(server, entries, { journalNo: 2900 });
    await queueMatching(server.beginWork(), { importId });
    const register = { source: 'csv', journalNo: null, publishedOn: null };
    await advertise(server, [laxmi, { mark: 'LUXMI', status: 'Abandoned' }], register);
    expect(await Promise.all([lakshmi, velmora, work].map(namesOf))).toEqual([
      ['LAXMI'],
      ['VELMORRA GOLD'],
      [],
    ]);
    expect(await told(owner, 'alerts')).toEqual(['2 new watch alerts']);

    const alert = await owner.call(alertsApi.get, about((await lakshmi.alerts())[0]));
    expect(alert).toMatchObject({
      source: 'Trade Marks Journal 2900, page 412',
      reasons: ['They sound the same', 'Both are in class 30'],
      opposeBy: '2036-05-07',
    });
    expect(await (await fetch(server.url + alert.entry.pictureUrl)).text()).toBe('picture');
    expect((await owner.call(registerApi.coverage)).latestJournal.journalNo).toBe(2900);

    setDay('2036-02-04');
    await advertise(server, [laxmi]);
    expect(await lakshmi.alerts()).toMatchObject([{ opposeBy: '2036-06-04' }, { opposeBy: '2036-05-07' }]);
    await owner.call(alertsApi.readAll, { params: lakshmi.params });
    expect((await onHome(owner)).unreadAlerts).toBe(1);
  });

  test('from a list of the register leaves out what is past opposition, and comes again once it is dated', async () => {
    setDay('2037-06-01');
    const watch = await watching(server, await server.applicant(), 'Dravonia');
    const list = { source: 'csv', journalNo: null, publishedOn: null };
    const pending = { mark: 'DRAVONIA', applicationNo: '6200001', status: 'Objected' };
    const old = [
      { mark: 'DRAVONIAA', status: 'Registered' },
      { mark: 'DRAVONYA', publishedOn: '2037-01-26' },
    ];
    await advertise(server, [pending, ...old], list);
    expect(await namesOf(watch)).toEqual(['DRAVONIA']);
    setDay('2037-07-01');
    await advertise(server, [{ ...pending, publishedOn: '2037-06-29' }], list);
    expect(await watch.alerts()).toMatchObject([{ opposeBy: '2037-10-29' }, { opposeBy: null }]);
  });

  test('is found on every page of a long import, even when a page is stopped or runs twice', async () => {
    const asha = await server.applicant();
    const watch = await watching(server, asha, 'Hendrava');
    const importId = await advertise(server, []);
    await sql`
      insert into register_entries (id, import_id, application_no, mark, read_from_picture, classes, proprietor, goods, as_of)
      select lpad(n::text, 32, '0')::uuid, ${importId}, n, case when n in (1, 10000, 10001) then 'HENDRAVA' else 'OX' end,
        false, '{30}', '', '', now()
      from generate_series(1, 10001) as n`.execute(server.db);
    const firstPage = (stopping) =>
      matchNextEntries(server.beginWork(), { runId: importId, scope: { importId } }, stopping);
    await expect(firstPage(AbortSignal.abort())).rejects.toThrow('aborted');
    await firstPage(new AbortController().signal);
    await firstPage(new AbortController().signal);
    await server.settle();
    expect(await watch.alerts()).toHaveLength(3);
    expect(await told(asha, 'alerts')).toEqual(['3 new watch alerts']);
  });

  test('reminds its owner until it is dismissed or opposed, and sells an opposition only in time', async () => {
    setDay('2038-01-04');
    const asha = await server.applicant();
    const watch = await watching(server, asha, 'Nimbara');
    await advertise(server, [
      { mark: 'NIMBARA', classes: [29, 30] },
      { mark: 'NIMBARAA' },
      { mark: 'NYMBARA' },
    ]);
    const [opposed, dismissed, undecided] = (await watch.alerts()).sort((a, b) =>
      a.conflictingName.localeCompare(b.conflictingName),
    );
    await asha.call(alertsApi.dismiss, { ...about(dismissed), body: { isDismissed: true } });

    const intake = { alertId: opposed.id, niceClass: 30, ...SAMPLE_OWNER };
    await expect(placeOrder(server, asha, OPPOSITION_PACKAGE, { ...intake, niceClass: 5 })).rejects.toThrow(
      '29, 30',
    );
    await expect(placeOrder(server, await server.applicant(), OPPOSITION_PACKAGE, intake)).rejects.toThrow(
      'could not find',
    );
    const withdrawn = await buy(server, asha, OPPOSITION_PACKAGE, intake);
    await asha.call(mattersApi.withdraw, { params: { matterId: withdrawn.matterId }, body: {} });
    const { matterId, id } = await buy(server, asha, OPPOSITION_PACKAGE, intake);
    await expect(placeOrder(server, asha, OPPOSITION_PACKAGE, intake)).rejects.toThrow('already paid');
    expect(await asha.call(overviewApi.matter, { params: { matterId } })).toMatchObject({
      kind: 'opposition',
      docket: { running: [{ title: 'File the notice of opposition', dueOn: '2038-05-04' }] },
      title: 'Opposition to NIMBARA',
      intake: { opposeBy: '2038-05-04', proprietor: 'Rival Foods LLP', earlierMark: 'Nimbara' },
    });
    expect(await asha.call(alertsApi.get, about(opposed))).toMatchObject({
      isOpposed: true,
      oppositions: [{ id: matterId }],
    });

    const counsel = await server.expert();
    expect((await counsel.refusal(alertsApi.get, about(opposed))).status).toBe(404);
    await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: counsel.id } });
    expect((await counsel.call(alertsApi.get, about(opposed))).applicationNo).toMatch(/^\d{7}$/);
    expect((await counsel.refusal(alertsApi.get, about(undecided))).status).toBe(404);

    for (const day of ['2038-04-03', '2038-04-04', '2038-04-05', '2038-05-02', '2038-05-04'])
      await sweepOn(day);
    const reminders = (await told(asha, 'reminders')).filter((title) => title.includes('to oppose'));
    expect(reminders).toEqual(['30 days to oppose: NYMBARA', '2 days to oppose: NYMBARA']);

    server.clock.set('2038-05-04T23:55:00+05:30');
    const body = await orderBody(server, OPPOSITION_PACKAGE, { ...intake, alertId: undecided.id });
    expect((await asha.call(ordersApi.quote, { body })).warning).toContain('must be filed by 4 May 2038');
    const late = await asha.call(ordersApi.place, { body });
    server.clock.set('2038-05-05T00:01:00+05:30');
    expect((await pay(server, asha, late.id)).status).not.toBe('paid');
    await expect(asha.call(ordersApi.quote, { body })).rejects.toThrow(
      'The time to oppose ended on 4 May 2038',
    );

    await refund(server, id);
    expect((await asha.call(alertsApi.get, about(opposed))).isOpposed).toBe(false);
  });
});
