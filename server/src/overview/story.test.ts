import { consoleApi } from '@mohar/domain/console/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { standingOf } from '@mohar/domain/docket/wording';
import { feeTierOf } from '@mohar/domain/intake/needed-package';
import { mattersApi } from '@mohar/domain/matters/contract';
import { stageName } from '@mohar/domain/matters/stage';
import { stepsOf } from '@mohar/domain/matters/steps';
import { overviewApi } from '@mohar/domain/overview/contract';
import { storyOf } from '@mohar/domain/overview/story';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { docketedMatter, goToDay } from '@mohar/test/support/docket';
import { assignedMatter, registeredMatter } from '@mohar/test/support/matters';
import { buy, orderBody } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function filedMark() {
  goToDay(server, '2027-01-04');
  const mark = await docketedMatter(server);
  goToDay(server, '2027-06-10');
  return {
    ...mark,
    story: async (reader = 'owner') => storyOf(await mark.read(), reader),
    card: async () => (await mark.owner.call(mattersApi.list, { query: {} })).items[0],
  };
}

test('an objection leads with the reply, which is the owner’s turn until it is paid for', async () => {
  const mark = await filedMark();
  const needs = async () => (await mark.owner.call(overviewApi.home)).needs;
  expect((await mark.story('expert')).action).toMatchObject({ step: 'examination_report' });
  await mark.record('examination_report', '2027-06-01');
  expect(await mark.story()).toMatchObject({
    happened: 'Examination report issued',
    happenedOn: '2027-06-01',
    next: { party: 'owner', deadline: { dueOn: '2027-07-01' } },
  });
  expect((await mark.story('expert')).action).toMatchObject({ step: 'reply_filed' });
  expect(await needs()).toMatchObject({
    count: 1,
    items: [{ matterId: mark.id, kind: 'payment', what: 'Reply to examination report', dueOn: '2027-07-01' }],
  });
  await mark.buyAddOn('examination_reply');
  expect((await mark.story()).next.party).toBe('expert');
  expect(await needs()).toEqual({ count: 0, items: [] });
  await mark.expert.call(requestsApi.raise, { params: mark.params, body: { label: 'Invoices' } });
  expect((await needs()).items).toMatchObject([{ kind: 'request', what: 'Invoices' }]);
  await mark.record('reply_filed', '2027-06-10');
  expect(stageName(await mark.card())).toBe('Replied');
});

test('two opponents keep their own deadlines, and the mark stays opposed until both have gone', async () => {
  const mark = await filedMark();
  await mark.record('advertised', '2027-02-01', { details: { journalNo: '2 237' } });
  expect((await mark.story()).meaning).toContain('four months for opposing are over');
  expect((await mark.story('expert')).action).toMatchObject({ status: 'registered' });
  await mark.record('opposed', '2027-05-01', { details: { opponent: 'Alpha', oppositionNo: '11' } });
  await mark.record('opposed', '2027-05-20', { details: { opponent: 'Beta' } });
  await expect(mark.record('opposed', '2027-05-21', { details: { oppositionNo: '11' } })).rejects.toThrow(
    'already recorded',
  );
  expect(stepsOf(await mark.card()).find(({ state }) => state === 'current').name).toBe('Opposition');

  const [beta] = (await mark.docket()).steps;
  await mark.record('opposition_ended', '2027-06-01', { oppositionId: beta.id });
  expect(await mark.due()).toEqual(['2027-07-01 File the counter-statement (Alpha, opposition no. 11)']);
  expect(await mark.story()).toMatchObject({
    stage: 'opposed',
    meaning: expect.stringContaining('another still stands'),
  });
  await expect(
    mark.record('counter_statement_filed', '2027-06-02', { oppositionId: beta.id }),
  ).rejects.toThrow();

  await mark.record('opposition_ended', '2027-06-05');
  expect([await mark.due(), stageName(await mark.card())]).toEqual([[], 'Opposition over']);
  const params = { ...mark.params, stepId: (await mark.docket()).steps[0].id };
  await mark.expert.call(docketApi.takeBackStep, { params, body: { reason: 'Wrong matter' } });
  expect(stageName(await mark.card())).toBe('Opposed');
});

test('a day’s hearings are listed by the hour, however the notices write it', async () => {
  goToDay(server, '2027-06-01');
  const expert = await server.expert();
  const times = ['9.45', '10:30 am to 1:30 pm', '12 noon', '02:00 PM', '1430 hrs', undefined];
  for (const hearingTime of times.toReversed()) {
    const mark = await docketedMatter(server, { expert });
    await mark.record('hearing_fixed', '2027-06-01', { fixedFor: '2027-06-14', details: { hearingTime } });
  }
  const first = await expert.call(docketApi.hearings, { query: { limit: 3 } });
  const rest = await expert.call(docketApi.hearings, { query: { cursor: first.next } });
  expect([...first.items, ...rest.items].map(({ details }) => details.hearingTime)).toEqual(times);
});

test('a hearing is on the day list, keeps its note and time when corrected, and is never overdue for the owner', async () => {
  const mark = await filedMark();
  const details = { hearingTime: '11 am', hearingLink: 'https://hearings.example/4' };
  await mark.record('hearing_fixed', '2027-06-01', { fixedFor: '2027-06-14', note: 'Bring labels', details });
  await mark.expert.call(docketApi.correctStep, {
    params: { ...mark.params, stepId: (await mark.docket()).steps[0].id },
    body: { step: 'hearing_fixed', happenedOn: '2027-06-01', fixedFor: '2027-06-15', reason: 'Misread' },
  });
  expect((await mark.docket()).steps[0]).toMatchObject({ note: 'Bring labels', details });
  expect((await mark.expert.call(docketApi.hearings, { query: {} })).items).toMatchObject([
    { dueOn: '2027-06-15', details },
  ]);
  expect((await mark.story('expert')).action).toBeUndefined();
  goToDay(server, '2027-06-16');
  expect((await mark.story('expert')).action).toMatchObject({ step: 'hearing_held' });
  const { meaning, next } = await mark.story();
  expect(meaning).toBe('The hearing was set for 15 Jun 2027. Your expert will tell you how it went.');
  expect(standingOf(next.deadline, '2027-06-16', 'owner')).toMatchObject({
    title: 'Hearing',
    urgency: 'waiting',
  });
});

test('a pending appeal and a waiting amendment are what the story tells', async () => {
  const mark = await filedMark();
  await mark.record('adverse_order', '2027-06-01');
  await mark.record('appeal_filed', '2027-06-05');
  expect(await mark.story('expert')).toMatchObject({
    stage: 'contested',
    action: { step: 'appeal_allowed' },
  });

  const { expert, params, read } = await assignedMatter(server);
  const intake = { ...(await read()).intake, markText: 'Kaapi Kade' };
  await expert.call(paperworkApi.amend, { params, body: { intake } });
  expect(storyOf(await read(), 'owner').meaning).toContain('has changed some details');
});

test('the console finds a number with its label, and exports a search', async () => {
  const mark = await filedMark();
  await assignedMatter(server, { expert: mark.expert, intake: { markText: 'Tiffin Tales' } });
  const search = `No. ${(await mark.card()).applicationNo}`;
  expect((await mark.expert.call(consoleApi.queue, { query: { search } })).items).toMatchObject([
    { id: mark.id },
  ]);
  async function exported(search) {
    const { url } = await mark.expert.call(consoleApi.exportLink, { body: { view: 'queue', search } });
    return (await (await fetch(new URL(url, server.url))).text()).trim().split('\n');
  }
  expect(await exported(search)).toEqual([
    expect.stringContaining('Title'),
    expect.stringContaining('Kaapi Katte'),
  ]);
  expect(await exported('क'.repeat(100))).toEqual([expect.stringContaining('Title')]);
});

test('the date for proving a mark’s use joins the docket only when it is near', async () => {
  const mark = await filedMark();
  const registrationNo = (await mark.card()).applicationNo;
  await mark.expert.call(mattersApi.move, {
    params: mark.params,
    body: { to: 'registered', registrationNo, registeredOn: '2027-06-10' },
  });
  const dates = async (day) => {
    goToDay(server, day);
    await server.sweep();
    return server.db
      .selectFrom('deadlines')
      .select('dueOn')
      .where('matterId', '=', mark.id)
      .where('isOption', '=', false)
      .execute();
  };
  expect(await dates('2031-12-09')).toEqual([]);
  expect(await dates('2031-12-10')).toEqual([{ dueOn: '2032-09-10' }]);
});

test('a granted patent can be opposed, and more time for it bought', async () => {
  goToDay(server, '2027-01-04');
  const { id, owner, expert, params, read } = await registeredMatter(server, { type: 'patent' });
  goToDay(server, '2027-06-10');
  await expert.call(docketApi.recordStep, {
    params,
    body: { step: 'post_grant_opposed', happenedOn: '2027-06-01' },
  });
  expect(storyOf(await read(), 'owner')).toMatchObject({
    happened: 'Opposed after grant',
    next: { deadline: { dueOn: '2027-08-01' } },
  });
  const month = {
    grants: 'add_on',
    variant: 'general_month',
    feeTier: feeTierOf((await read()).intake.applicantType),
  };
  const { packageId } = await orderBody(server, month, params);
  await expert.call(docketApi.offerAddOn, { params, body: { packageId } });
  expect(await buy(server, owner, month, params)).toMatchObject({ status: 'paid', matterId: id });
});
