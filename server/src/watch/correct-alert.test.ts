import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { OPPOSITION_PACKAGE, watchesApi } from '@mohar/domain/watch/contract';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { buy, pay, placeOrder } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise, watching } from '@mohar/test/support/watch';
import { beforeEach, expect, test } from 'vitest';
import { rebuildChanged } from '../platform/derivations';
import { deriveWatchDays } from './derive-watch-days';

const server = await serverForFile();
beforeEach(() => server.clock.set('2038-01-09T10:00:00+05:30'));

async function watchOn(subject, applicationNo, details = {}) {
  const [owner] = [await server.applicant(), await server.expert()];
  const watch = await watching(server, owner, subject, details);
  const expert = await server.signIn(watch.expert.id);
  const finding = {
    conflictingName: subject.toUpperCase(),
    source: 'The Journal',
    similarity: 0.9,
    note: 'Same goods',
    isAdvertised: true,
    applicationNo,
    advertisedOn: '2038-01-08',
    classes: [30],
  };
  async function log(changes = {}) {
    const { id } = await expert.call(alertsApi.log, { body: { ...finding, ...watch.params, ...changes } });
    const params = { alertId: id };
    return {
      id,
      params,
      opposition: { ...params, niceClass: 30, ...SAMPLE_OWNER },
      correct: (changes) => expert.call(alertsApi.correct, { params, body: { ...finding, ...changes } }),
      withdraw: () => expert.call(alertsApi.withdraw, { params }),
    };
  }
  const told = async () => (await owner.call(notificationsApi.list, { query: { topic: 'alerts' } })).items;
  return { owner, expert, watch, log, told };
}

test('respelling a watch keeps the alerts that still match, as they were read, and tells nobody again', async () => {
  const { owner, watch, told } = await watchOn('Zentro');
  await advertise(server, [{ mark: 'ZENTROO' }]);
  await owner.call(alertsApi.readAll, { params: watch.params });
  const [{ id }] = await watch.alerts();
  for (const subject of ['ZENTRO', 'Zentroo']) {
    await owner.call(watchesApi.change, { params: watch.params, body: { subject, classes: [30] } });
    await server.settle();
    expect(await watch.alerts()).toMatchObject([{ id, isUnread: false }]);
  }
  expect(await watch.alerts()).toMatchObject([{ similarity: 1 }]);
  expect(await told()).toHaveLength(1);
});

test.each([
  ['Korvanta', '7100001', 'KORVANTA'],
  ['Belmiro', '7100002', ''],
])(
  "an alert logged on %s takes the imported Journal's date, and so does its opposition",
  async (subject, applicationNo, mark) => {
    const { owner, watch, log, told } = await watchOn(subject, applicationNo);
    const alert = await log();
    const { matterId } = await buy(server, owner, OPPOSITION_PACKAGE, alert.opposition);
    await advertise(server, [{ mark, applicationNo }], { publishedOn: '2038-01-04', journalNo: 2900 });

    expect(await watch.alerts()).toMatchObject([
      { id: alert.id, opposeBy: '2038-05-04', source: 'Trade Marks Journal 2900', isOpposed: true },
    ]);
    expect((await told())[0].body).toBe(
      'The Journal is dated 4 Jan 2038, so the last day to oppose is 4 May 2038.',
    );
    expect(await owner.call(overviewApi.matter, { params: { matterId } })).toMatchObject({
      intake: { opposeBy: '2038-05-04' },
      docket: { running: [{ dueOn: '2038-05-04' }] },
    });
    await expect(placeOrder(server, owner, OPPOSITION_PACKAGE, alert.opposition)).rejects.toThrow(
      'already paid',
    );
    await expect(log({ advertisedOn: '2038-01-07' })).rejects.toThrow('already has an alert');
  },
);

test('one opposition sells for an application and class, whichever alert it is ordered from', async () => {
  const { owner, log } = await watchOn('Dulmara', '7100003');
  const first = await log();
  const other = await watching(server, owner, 'Dulmara Gold');
  const { id, ...row } = await server.db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', first.id)
    .executeTakeFirst();
  const copy = {
    ...row,
    id: crypto.randomUUID(),
    watchId: other.id,
    advertisedOn: '2038-01-05',
    opposeBy: '2038-05-05',
    classes: [29, 30],
  };
  await server.db.insertInto('alerts').values(copy).execute();
  const second = { ...first.opposition, alertId: copy.id };

  const waiting = await placeOrder(server, owner, OPPOSITION_PACKAGE, second);
  await buy(server, owner, OPPOSITION_PACKAGE, { ...second, alertId: id });
  expect((await pay(server, owner, waiting.id)).status).not.toBe('paid');
  await expect(placeOrder(server, owner, OPPOSITION_PACKAGE, second)).rejects.toThrow('already paid');
  expect((await buy(server, owner, OPPOSITION_PACKAGE, { ...second, niceClass: 29 })).status).toBe('paid');
});

test.each([
  ['Quixblum', '7100011', 'new'],
  ['Dhrupgosh', '7100012', 'escalated'],
])(
  'an upgrade joins two alerts about %s at once, and the one that the owner kept goes on',
  async (mark, applicationNo, status) => {
    const { watch, log } = await watchOn(mark, '1');
    const logged = await log();
    await advertise(server, [{ mark, applicationNo }], { publishedOn: '2038-01-04' });
    // As 0.1.0 stored them, once the owner had dismissed the second as a repeat.
    const stored = server.db.updateTable('alerts');
    await stored.set({ status: 'dismissed' }).where('applicationNo', '=', applicationNo).execute();
    await stored
      .set({ applicationNo, status: status as 'new', wasEscalated: status === 'escalated' })
      .where('id', '=', logged.id)
      .execute();
    const rebuilding = { beginWork: server.beginWork, log: server.http.log };
    await rebuildChanged(rebuilding, { days: deriveWatchDays }, { days: mark });
    expect((await watch.alerts()).filter(({ isWithdrawn }) => !isWithdrawn)).toMatchObject([
      { opposeBy: '2038-05-04', status },
    ]);
  },
);

test('of two stored alerts about one advertisement, the next import leaves one', async () => {
  const { watch, log } = await watchOn('Fenwara', '7100006');
  const first = await log();
  const second = await log({ applicationNo: '1', advertisedOn: '2038-01-06' });
  await server.db
    .updateTable('alerts')
    .set({ applicationNo: '7100006' })
    .where('id', 'in', [first.id, second.id])
    .execute();
  await advertise(server, [{ mark: 'FENWARA', applicationNo: '7100006' }], { publishedOn: '2038-01-04' });
  expect((await watch.alerts()).filter(({ isWithdrawn }) => !isWithdrawn)).toMatchObject([
    { opposeBy: '2038-05-04' },
  ]);
});

test('a correction is told once, and reaches an order that was placed before it', async () => {
  const { owner, watch, log, told } = await watchOn('Halvoro', '7100004');
  const alert = await log();
  const waiting = await placeOrder(server, owner, OPPOSITION_PACKAGE, alert.opposition);
  const correction = { conflictingName: 'HALVORA', advertisedOn: '2038-01-01' };
  await Promise.all([alert.correct(correction), alert.correct(correction)]);
  expect(await watch.alerts()).toMatchObject([{ conflictingName: 'HALVORA', opposeBy: '2038-05-01' }]);
  expect(await told()).toMatchObject([{ title: 'Alert corrected: HALVORA' }, {}]);

  const { matterId } = await pay(server, owner, waiting.id);
  const { docket } = await owner.call(overviewApi.matter, { params: { matterId } });
  expect(docket.running).toMatchObject([{ dueOn: '2038-05-01' }]);
  await expect(alert.correct({ applicationNo: '7100009' })).rejects.toThrow('has ordered an opposition');
  await expect(alert.withdraw()).rejects.toThrow('has ordered an opposition');
});

test('a withdrawn alert sells nothing and stays withdrawn, and the Journal can still raise its own', async () => {
  const { owner, expert, watch, log, told } = await watchOn('Jorvika', '7100005');
  const { params, opposition, withdraw } = await log();
  const waiting = await placeOrder(server, owner, OPPOSITION_PACKAGE, opposition);
  await Promise.all([withdraw(), withdraw()]);
  expect(await told()).toMatchObject([{ title: 'Alert withdrawn: JORVIKA' }, {}]);
  expect((await pay(server, owner, waiting.id)).status).not.toBe('paid');
  await expect(placeOrder(server, owner, OPPOSITION_PACKAGE, opposition)).rejects.toThrow('was withdrawn');
  expect((await owner.refusal(alertsApi.dismiss, { params, body: { isDismissed: false } })).code).toBe(
    'alert_withdrawn',
  );

  await advertise(server, [{ mark: 'JORVIKA', applicationNo: '7100005' }], { publishedOn: '2038-01-08' });
  const found = (await watch.alerts()).find(({ status }) => status === 'new');
  expect((await expert.refusal(alertsApi.withdraw, { params: { alertId: found.id } })).code).toBe(
    'not_logged',
  );
});

test('a song is never advertised in the Trade Marks Journal', async () => {
  const { log } = await watchOn('Monsoon Song', '7100007', { kind: 'copyright' });
  await expect(log()).rejects.toThrow('Only a trademark is advertised');
});
