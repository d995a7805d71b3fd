import { consoleApi } from '@mohar/domain/console/contract';
import { VIEW_NAMES } from '@mohar/domain/console/views';
import { docketApi } from '@mohar/domain/docket/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { saidIn, say } from '@mohar/test/support/chat';
import type { Person } from '@mohar/test/support/client';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter, registeredMatter } from '@mohar/test/support/matters';
import { serverForFile } from '@mohar/test/support/server-for-file';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { openThread } from '../threads/threads';

const server = await serverForFile();

goToDay(server, '2027-01-04');
const expert = await server.expert();
const owner = await server.applicant({ name: 'Farhan Qureshi', businessName: 'Deccan Foods' });
const named = (markText: string) => ({ expert, intake: { markText } });
const later = await docketedMatter(server, named('Later'));
const soon = await docketedMatter(server, { ...named('Soon'), applicationNo: '7654321' });
const missed = await docketedMatter(server, named('=1+1'));
const quiet = await docketedMatter(server, { ...named('Quiet'), owner });
await registeredMatter(server, { ...named('Done'), owner });
goToDay(server, '2027-02-07');
const asked = await assignedMatter(server, named('Asked'));
await expert.call(requestsApi.raise, { params: asked.params, body: { label: 'Udyam certificate' } });
goToDay(server, '2027-02-10', '04:00');
await assignedMatter(server, named('Fresh'));
await missed.record('formalities_notice', '2027-01-08');
await soon.record('examination_report', '2027-01-15');
await later.record('advertised', '2027-02-01');
await say(owner, quiet.threadId, 'Any news?');

beforeEach(() => goToDay(server, '2027-02-10', '09:30'));

async function titles(query: object, person: Person = expert) {
  const found = [];
  let cursor: string | null = null;
  do {
    const page: { items: { title: string }[]; next: string | null } = await person.call(consoleApi.queue, {
      query: { ...query, cursor, limit: 2 },
    });
    found.push(...page.items.map(({ title }) => title));
    cursor = page.next;
  } while (cursor);
  return found;
}

test('each view holds what it counts, ordered by what is due', async () => {
  const expected = {
    queue: ['=1+1', 'Soon', 'Asked', 'Fresh', 'Later', 'Quiet'],
    overdue: ['=1+1'],
    to_file: ['Asked', 'Fresh'],
    waiting: ['Soon', 'Asked'],
    unread: ['Quiet'],
    no_date: ['Quiet'],
    closed: ['Done'],
  };
  const counts = await expert.call(consoleApi.counts);
  for (const view of VIEW_NAMES)
    expect([await titles({ view }), counts[view]], view).toEqual([expected[view], expected[view].length]);
  const { items } = await expert.call(consoleApi.queue, { query: { view: 'to_file' } });
  expect(items.map(({ hoursUnfiled }) => hoursUnfiled)).toEqual([72, 5]);
});

test('search finds a mark, client, business or number among the expert’s own matters', async () => {
  expect(await titles({ search: 'late' })).toEqual(['Later']);
  expect(await titles({ search: 'qureshi farhan' })).toEqual(['Quiet', 'Done']);
  expect(await titles({ search: 'deccan', view: 'closed' })).toEqual(['Done']);
  expect(await titles({ search: '765 4321' })).toEqual(['Soon']);
  expect(await titles({ search: '%' })).toEqual([]);
  expect(await titles({ search: 'Soon' }, await server.expert())).toEqual([]);
});

test('the export holds the whole view, and a formula stays text', async () => {
  const { url } = await expert.call(consoleApi.exportLink, { body: { view: 'queue' } });
  const { data } = Papa.parse(await (await fetch(server.url + url)).text(), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toHaveLength(6);
  expect(data[0]).toMatchObject({
    Title: "'=1+1",
    'Next deadline': 'Put the formal defect right',
    'Due on': '2027-02-08',
  });
});

test('the digest goes once each morning, however many servers sweep', async () => {
  const digests = () =>
    server.inbox.messages.filter(
      ({ to, subject }) => to === expert.user.email && subject?.startsWith('Your docket'),
    );
  const idle = await server.expert();
  goToDay(server, '2027-02-10', '07:00');
  await server.sweep();
  expect(digests()).toEqual([]);
  goToDay(server, '2027-02-10');
  await Promise.all([server.sweep(), server.sweep()]);
  goToDay(server, '2027-02-16');
  await server.sweep();
  expect(digests().map(({ subject }) => subject)).toEqual([
    'Your docket for 10 Feb 2027: 1 overdue, 1 due in 14 days',
    'Your docket for 16 Feb 2027: 2 overdue, 0 due in 14 days',
  ]);
  expect(digests()[0]?.text).toContain(
    '15 Feb 2027: Reply to examination report (5 days left, not paid for)\n  Soon (class 30) · 7654321 · Asha Rao',
  );
  expect(digests()[0]?.text).toContain('To file: 2\nUnread: 1');
  expect(server.inbox.sentTo(idle.user.email)).toEqual([]);
});

test('a wait that ends sooner does not hide the work that is due', async () => {
  const mark = await docketedMatter(server);
  await mark.record('advertised', '2027-02-10');
  goToDay(server, '2027-04-12');
  await mark.record('opposed', '2027-04-12');
  expect((await mark.expert.call(consoleApi.queue)).items).toMatchObject([
    { deadline: { title: 'File the counter-statement', dueOn: '2027-06-12' } },
  ]);
});

test('a handover moves matters, threads, deadlines and private notes, which the client never sees', async () => {
  const mark = await docketedMatter(server);
  const { expert: former, admin, params } = mark;
  const successor = await server.expert();
  await mark.record('opposed', '2027-02-10');
  await former.call(consoleApi.addNote, { params, body: { body: 'Weak on prior use' } });
  const note = { ...params, noteId: (await former.call(consoleApi.notes, { params })).items[0]?.id };
  await former.call(consoleApi.editNote, { params: note, body: { body: 'Very weak on prior use' } });
  expect((await mark.owner.refusal(consoleApi.notes, { params })).status).toBe(403);
  expect((await successor.refusal(consoleApi.notes, { params })).status).toBe(404);
  expect(JSON.stringify(await mark.read())).not.toContain('prior use');
  const watch = await openThread(server.beginWork(), {
    kind: 'watch',
    clientId: mark.owner.id,
    expertId: former.id,
    title: 'Kaveri',
    link: '/watch',
  });
  await say(mark.owner, watch.id, 'Is this one too close?');

  const ownersNews = newsFor(mark.owner);
  await ownersNews();
  const handOver = (toExpertId: string) => ({ params: { expertId: former.id }, body: { toExpertId } });
  expect((await admin.refusal(consoleApi.handOver, handOver(owner.id))).status).toBe(404);
  expect(await admin.call(consoleApi.handOver, handOver(successor.id))).toEqual({
    matters: 1,
    otherThreads: 1,
    left: 0,
  });
  expect(await admin.call(consoleApi.handOver, handOver(successor.id))).toEqual({
    matters: 0,
    otherThreads: 0,
    left: 0,
  });

  expect(await ownersNews()).toEqual([expect.stringContaining('Your expert is now')]);
  expect((await newsFor(successor)()).filter((news) => /taken over|Assigned/.test(news))).toHaveLength(1);
  expect(await titles({}, former)).toEqual([]);
  expect((await former.refusal(consoleApi.notes, { params })).status).toBe(404);
  expect(await saidIn(successor, watch.id)).toEqual(['Is this one too close?']);
  expect((await successor.call(docketApi.list)).items).toMatchObject([{ dueOn: '2027-04-10' }]);
  expect((await successor.call(consoleApi.notes, { params })).items).toMatchObject([
    { body: 'Very weak on prior use' },
  ]);
  expect((await successor.refusal(consoleApi.deleteNote, { params: note })).status).toBe(404);
});
