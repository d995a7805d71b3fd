import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { OPPOSITION_PACKAGE } from '@mohar/domain/watch/contract';
import { goToDay } from '@mohar/test/support/docket';
import { firstDraft, wordsOf } from '@mohar/test/support/drafting';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { filedMatter } from '@mohar/test/support/matters';
import { buy } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise } from '@mohar/test/support/watch';
import { beforeEach, expect, test } from 'vitest';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { printed } from '@mohar/test/support/paperwork';

const server = await serverForFile();
beforeEach(() => goToDay(server, '2031-03-03'));

const TYPED = { opposedMark: 'Kapi Katta', proprietor: 'Hill Beans', advertisedOn: '2031-02-03' };
const oppose = (owner, applicationNo, changes = {}) =>
  buy(server, owner, OPPOSITION_PACKAGE, {
    ...SAMPLE_OWNER,
    ...TYPED,
    applicationNo,
    niceClass: 30,
    earlierMark: 'kaapi katte',
    ...changes,
  });
const refusalOf = (call) =>
  call.then(
    () => null,
    ({ body }) => body,
  );

test('it needs no alert, is sold once and only in time, and its notice knows both marks', async () => {
  const { owner, expert, applicationNo } = await filedMatter(server);
  expect((await refusalOf(oppose(owner, '5550001', { advertisedOn: '2030-10-07' }))).message).toContain(
    'ended on 7 Feb 2031',
  );
  const params = { matterId: (await oppose(owner, '5550001')).matterId! };
  expect((await refusalOf(oppose(owner, '5550001'))).code).toBe('already_paid');
  const { docket, threadId } = await owner.call(overviewApi.matter, { params });
  expect(docket.running.map(({ dueOn }) => dueOn)).toContain('2031-06-03');

  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
  const notice = await wordsOf(await firstDraft({ expert, params, threadId }, 'notice_of_opposition'));
  expect(notice).toContain('No. 5550001 by Hill Beans');
  expect(notice).toContain(`“Kaapi Katte”, No. ${applicationNo}`);
  expect(notice).toContain('I, Asha Rao, verify');
  expect(notice).toContain('is pending. It is relied on for: Roasted coffee beans');
  expect(notice).toContain('[[The appropriate office]]');
});

test('its affidavits go to the office that the Journal names, under rule 45 and then in reply under rule 47', async () => {
  await advertise(server, [{ applicationNo: '5550004', mark: 'KAPI KATTA', office: 'Ahmedabad' }]);
  const [owner, expert] = [await server.applicant(), await server.expert()];
  const params = { matterId: (await oppose(owner, '5550004')).matterId! };
  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
  await expert.call(mattersApi.move, { params, body: { to: 'filed', applicationNo: '1400001' } });
  const { threadId } = await owner.call(overviewApi.matter, { params });
  const record = (step) =>
    expert.call(docketApi.recordStep, { params, body: { step, happenedOn: '2031-03-03' } });
  const affidavit = async () => wordsOf(await firstDraft({ expert, params, threadId }, 'evidence_affidavit'));

  await record('counter_statement_served');
  expect(await affidavit()).toMatch(
    /Trade Marks, Ahmedabad.*in support of the opposition.*Rules 45 and 120/s,
  );
  await record('opponent_evidence');
  await record('applicant_evidence');
  const reply = await affidavit();
  expect(reply).toMatch(/Affidavit in reply.*Rules 47 and 120.*each part of the Applicant’s evidence/s);
  expect(reply).not.toContain('How the mark was chosen');
});

test('the opponent is asked once for an authorisation, which names the expert and the application opposed', async () => {
  const [owner, expert] = [await server.applicant(), await server.expert({ name: 'Vikram Sen' })];
  const params = { matterId: (await oppose(owner, '5550003')).matterId! };
  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
  await Promise.all([1, 2].map(() => expert.call(paperworkApi.requestPapers, { params })));
  const { requests } = await owner.call(overviewApi.matter, { params });
  expect(requests.open).toMatchObject([{ paper: 'authorisation' }]);
  expect(await printed(server, owner, { id: params.matterId }, 'authorisation')).toMatch(
    /Opponent.*Asha Rao.*Vikram Sen.*No\. 5550003, “Kapi Katta”, in class 30.*to oppose this application/is,
  );
});

test('the imported Journal stands over what was typed', async () => {
  await advertise(server, [{ applicationNo: '5550002', mark: 'KAAPI KATTA', publishedOn: '2031-03-03' }]);
  const owner = await server.applicant();
  expect((await refusalOf(oppose(owner, '5550002', { niceClass: 9 }))).fields).toHaveProperty('niceClass');
  const params = { matterId: (await oppose(owner, '5550002')).matterId! };
  expect((await owner.call(overviewApi.matter, { params })).intake).toMatchObject({
    proprietor: 'Rival Foods LLP',
    opposeBy: '2031-07-03',
  });
});

test('one against another client waits for the office', async () => {
  const { applicationNo } = await filedMatter(server);
  const [owner, admin] = [await server.applicant(), await server.admin()];
  await server.expert();
  const { code, details } = await refusalOf(oppose(owner, applicationNo));
  expect(code).toBe('review_needed');
  await owner.call(conflictsApi.askByNumber, { body: details });
  expect((await refusalOf(oppose(owner, applicationNo))).code).toBe('review_waiting');
  const { items } = await admin.call(conflictsApi.list, { query: {} });
  expect(items).toMatchObject([{ applicationNo, mark: 'Kapi Katta', opposeBy: '2031-06-03' }]);
  await admin.call(conflictsApi.decide, {
    params: { reviewId: items[0]!.id },
    body: { decision: 'accepted' },
  });
  expect((await oppose(owner, applicationNo)).matterId).toEqual(expect.any(String));
});
