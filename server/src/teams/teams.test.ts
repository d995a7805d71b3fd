import { chatApi, chatEvents } from '@mohar/domain/chat/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { staffApi, teamApi } from '@mohar/domain/teams/contract';
import { tasksApi } from '@mohar/domain/teams/tasks-contract';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter, filedMatter, paidMatter } from '@mohar/test/support/matters';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { coverFor, paralegalOf } from '@mohar/test/support/teams';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
beforeEach(() => goToDay(server, '2027-03-01'));

const statusFor = async (person, { params }) => (await person.fetch(overviewApi.matter, { params })).status;
const write = (person, { threadId }) =>
  person.call(chatApi.send, {
    params: { threadId },
    body: { clientId: crypto.randomUUID(), body: 'Secret' },
  });

test('cover starts and ends at midnight in India, with no sweep, and takes its links, feed and notices along', async () => {
  const matter = await docketedMatter(server);
  await matter.record('examination_report', '2027-03-01');
  const standIn = await server.expert();
  const body = { personId: standIn.id, startsOn: '03/03/2027', endsOn: '2027-03-04' };
  const { id } = await matter.expert.call(teamApi.addCover, { body });
  expect((await matter.expert.call(teamApi.addCover, { body })).id).toBe(id);
  const feed = (await standIn.call(calendarApi.create)).url;

  goToDay(server, '2027-03-02', '23:59');
  expect(await statusFor(standIn, matter)).toBe(404);
  goToDay(server, '2027-03-03', '00:00');
  expect(await statusFor(standIn, matter)).toBe(200);
  goToDay(server, '2027-03-04', '23:58');
  const { url } = await standIn.call(consoleApi.exportLink, { body: { view: 'queue' } });
  expect((await fetch(server.url + url)).status).toBe(200);
  expect(await (await fetch(feed)).text()).toContain('VEVENT');
  const socket = await standIn.socket();

  goToDay(server, '2027-03-05', '00:00');
  await write(matter.owner, matter);
  expect((await fetch(server.url + url)).status).toBe(403);
  await socket.closed;
  expect(socket.frames.map(({ event }) => event)).not.toContain(chatEvents.relayed.name);
  expect(await (await fetch(feed)).text()).not.toContain('VEVENT');
  expect(await statusFor(standIn, matter)).toBe(404);
});

test('periods that follow each other leave no gap, and senseless ones are refused', async () => {
  const matter = await assignedMatter(server);
  const [standIn, agent] = [await server.expert(), await server.expert({ credential: 'patent_agent' })];
  await coverFor(server, matter.expert, standIn, '2027-03-01', '2027-03-02');
  const next = await coverFor(server, matter.expert, standIn, '2027-03-03', '2027-03-04');
  const refusal = (changes) =>
    matter.expert.refusal(teamApi.addCover, {
      body: { personId: standIn.id, startsOn: '2027-03-04', endsOn: '2027-03-09', ...changes },
    });
  expect(await refusal({})).toMatchObject({ code: 'cover_overlaps' });
  expect(await refusal({ personId: agent.id })).toMatchObject({ code: 'barred_by_credential' });
  expect((await refusal({ personId: matter.expert.id })).fields).toHaveProperty('personId');
  for (const endsOn of ['2027-03-03', '2029-01-01'])
    expect((await refusal({ endsOn })).fields).toHaveProperty('endsOn');

  goToDay(server, '2027-03-03');
  expect(await statusFor(standIn, matter)).toBe(200);
  await matter.expert.call(teamApi.endCover, { params: { coverId: next.id } });
  expect(await statusFor(standIn, matter)).toBe(404);
});

test('nobody sits on both sides of an opposition, even after leaving the first', async () => {
  const opposed = await filedMatter(server);
  const paralegal = await paralegalOf(server, opposed.expert);
  const opposition = await paidMatter(server);
  await sql`update matters set kind = 'opposition', intake = jsonb_build_object('applicationNo', ${opposed.applicationNo}::text)
    where id = ${opposition.id}`.execute(server.db);
  const { admin } = opposed;
  const [sharing, apart] = [await server.expert(), await server.expert()];
  const seatAt = ({ id }) => ({ params: { expertId: id, personId: paralegal.id } });
  const giveTo = ({ id }) => ({ params: opposition.params, body: { expertId: id } });
  const barred = { code: 'barred_by_conflict' };

  await admin.call(staffApi.joinTeam, seatAt(sharing));
  expect(await admin.refusal(mattersApi.assign, giveTo(sharing))).toMatchObject(barred);
  await admin.call(mattersApi.assign, giveTo(apart));
  await admin.call(staffApi.leaveTeam, seatAt(opposed.expert));
  expect(await admin.refusal(staffApi.joinTeam, seatAt(apart))).toMatchObject(barred);
  for (const [away, standIn] of [
    [apart, opposed.expert],
    [opposed.expert, apart],
  ]) {
    const body = { personId: standIn.id, startsOn: '2027-04-01', endsOn: '2027-04-02' };
    expect(await away.refusal(teamApi.addCover, { body })).toMatchObject(barred);
  }
  const handOver = { params: { expertId: apart.id }, body: { toExpertId: sharing.id } };
  expect(await admin.call(consoleApi.handOver, handOver)).toMatchObject({ matters: 0, left: 1 });
});

test('a paralegal starts from what nobody has read, has a count of their own, and keeps nothing on leaving', async () => {
  const matter = await assignedMatter(server);
  await write(matter.owner, matter);
  const paralegal = await paralegalOf(server, matter.expert);
  await matter.expert.call(chatApi.markRead, {
    params: { threadId: matter.threadId },
    body: { position: 1 },
  });
  const unread = async (person) => (await person.call(consoleApi.queue)).items.map((item) => item.unread);
  expect([await unread(matter.expert), await unread(paralegal)]).toEqual([[0], [1]]);

  await matter.expert.call(tasksApi.give, {
    body: { matterId: matter.id, title: 'Secret', assigneeId: paralegal.id },
  });
  await matter.admin.call(staffApi.leaveTeam, {
    params: { expertId: matter.expert.id, personId: paralegal.id },
  });
  expect(await unread(paralegal)).toEqual([]);
  expect(JSON.stringify(await paralegal.call(notificationsApi.list))).not.toContain('Secret');
  expect((await matter.expert.call(tasksApi.list, { query: { view: 'mine' } })).items).toMatchObject([
    { title: 'Secret' },
  ]);
});

test('a task is given once, reminded of once, finished and reopened', async () => {
  const { id: matterId, expert } = await assignedMatter(server);
  const paralegal = await paralegalOf(server, expert);
  const news = newsFor(paralegal);
  const heard = async () => (await news()).filter((line) => line.includes('Ring'));
  const body = { matterId, title: 'Ring the Registry', assigneeId: paralegal.id, dueOn: '2027-03-02' };
  const params = { taskId: (await expert.call(tasksApi.give, { body })).id };
  await expert.call(tasksApi.give, { body });
  expect(await heard()).toEqual([expect.stringContaining('Meera Iyer gave you a task')]);
  expect(
    (await expert.refusal(tasksApi.give, { body: { ...body, assigneeId: (await server.expert()).id } }))
      .fields,
  ).toHaveProperty('assigneeId');

  goToDay(server, '2027-03-02', '10:00');
  await server.sweep();
  await server.sweep();
  expect(await heard()).toEqual([expect.stringContaining('is due')]);
  expect(await paralegal.refusal(tasksApi.remove, { params })).toMatchObject({ code: 'not_your_task' });
  await paralegal.call(tasksApi.setDone, { params, body: { isDone: true } });
  const list = () => expert.call(tasksApi.list, { query: { view: 'done' } });
  expect(await list()).toMatchObject({ items: [{ doneBy: 'Dev Nair' }], counts: { open: 0, done: 1 } });
  await paralegal.call(tasksApi.setDone, { params, body: { isDone: false } });
  expect((await list()).counts).toEqual({ mine: 0, given: 1, open: 1, done: 0 });
});

test('the docket of two desks is one list, filtered by person, client, kind and date', async () => {
  const first = await docketedMatter(server, {
    owner: await server.applicant({ businessName: 'Gill Agro' }),
  });
  const second = await docketedMatter(server);
  await first.record('examination_report', '2027-03-01');
  await second.expert.call(docketApi.addDeadline, {
    params: second.params,
    body: { title: 'Samples', dueOn: '2027-03-04', party: 'owner' },
  });
  const paralegal = await paralegalOf(server, first.expert);
  await coverFor(server, second.expert, paralegal, '2027-03-01', '2027-03-09');
  await paralegal.call(tasksApi.give, {
    body: { matterId: second.id, title: 'Chase', assigneeId: paralegal.id },
  });
  const found = async (query) => [
    ...new Set((await paralegal.call(docketApi.list, { query })).items.map(({ matter }) => matter.id)),
  ];

  expect(await found({})).toEqual([second.id, first.id]);
  for (const query of [
    { personId: first.expert.id },
    { client: 'agro GILL' },
    { kind: 'firm' },
    { from: '2027-03-05' },
  ])
    expect(await found(query), JSON.stringify(query)).toEqual([first.id]);
  for (const query of [
    { personId: paralegal.id },
    { period: 'week' },
    { kind: 'client' },
    { to: '2027-03-04' },
  ])
    expect(await found(query), JSON.stringify(query)).toEqual([second.id]);
  for (const query of [{ period: 'overdue' }, { kind: 'hearing' }, { kind: 'renewal' }, { client: '%' }])
    expect(await found(query)).toEqual([]);
});
