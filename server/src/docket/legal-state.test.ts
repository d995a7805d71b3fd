import { consultationsApi } from '@mohar/domain/consultations/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { storyOf } from '@mohar/domain/overview/story';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { sampleTrademark } from '@mohar/test/support/intakes';
import { assignedMatter, filedMatter, registeredMatter } from '@mohar/test/support/matters';
import { orderBody } from '@mohar/test/support/orders';
import { buyRenewal } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();
const reason = 'Wrong matter';

/** Filed on 4 January 2027. The clock then stands at 10 June. */
async function filedMark() {
  goToDay(server, '2027-01-04');
  const mark = await docketedMatter(server);
  const { expert, owner, params } = mark;
  goToDay(server, '2027-06-10');
  const addOn = (variant) =>
    orderBody(server, { grants: 'add_on', variant, serviceType: 'trademark' }, params);
  const at = async (name) => ({
    ...params,
    stepId: (await mark.docket()).steps.find(({ step }) => step === name).id,
  });
  return {
    ...mark,
    takeBack: (status) => expert.call(mattersApi.takeBack, { params, body: { status, reason } }),
    takeBackStep: async (step) =>
      expert.call(docketApi.takeBackStep, { params: await at(step), body: { reason } }),
    redate: async (step, happenedOn, fixedFor?) =>
      expert.call(docketApi.correctStep, {
        params: await at(step),
        body: { step, happenedOn, fixedFor, reason },
      }),
    correct: (values) => expert.call(mattersApi.correct, { params, body: { ...values, reason } }),
    offer: async (variant) =>
      expert.call(docketApi.offerAddOn, { params, body: { packageId: (await addOn(variant)).packageId } }),
    quote: async (variant) => owner.call(ordersApi.quote, { body: await addOn(variant) }),
  };
}

const faultsOf = (attempt) =>
  attempt.then(
    () => 'saved',
    (refusal) => refusal.body.fields,
  );

describe('a take-back', () => {
  test('of Filed or Refused says which later step to take back first', async () => {
    const opposed = await filedMark();
    await opposed.record('advertised', '2027-02-01');
    await opposed.record('opposed', '2027-05-03');
    await expect(opposed.takeBack('filed')).rejects.toThrow('“Opposed” of 3 May 2027 builds on this');
    expect(await opposed.due()).toEqual(['2027-07-03 File the counter-statement']);

    const refused = await filedMark();
    await refused.move('refused');
    await refused.record('appeal_filed', '2027-06-01');
    await expect(refused.takeBack('refused')).rejects.toThrow('“Appeal filed” of 1 Jun 2027');
    await refused.takeBackStep('appeal_filed');
    expect((await refused.takeBack('refused')).status).toBe('filed');
  });

  test('of a closing brings back the open requests, but not those that the expert cancelled', async () => {
    const { expert, params, move, read } = await assignedMatter(server);
    const raise = (label) => expert.call(requestsApi.raise, { params, body: { label } });
    await expert.call(requestsApi.cancel, { params: { ...params, requestId: (await raise('Lease')).id } });
    const open = [await raise('PAN card'), await raise('Deed')].map(({ id }) => ({ id }));
    await move('abandoned', { note: reason });
    expect(await read()).toMatchObject({ isClosed: true, takeBackTo: 'info_needed', requests: { open: [] } });
    await expert.call(mattersApi.takeBack, { params, body: { status: 'abandoned', reason } });
    expect(await read()).toMatchObject({ status: 'info_needed', requests: { open } });
  });

  test('of Opposed ends the offer made for it, and tells the owner which deadline has gone', async () => {
    const mark = await filedMark();
    await mark.record('opposed', '2027-05-03');
    await mark.offer('counter_statement');
    const news = newsFor(mark.owner);
    await news();
    await mark.takeBackStep('opposed');
    expect((await mark.docket()).offers).toEqual([]);
    await expect(mark.quote('counter_statement')).rejects.toThrow('Nothing on this matter needs this');
    expect((await news()).join()).toContain(
      'This no longer applies: File the counter-statement, 3 Jul 2027.',
    );
    await mark.offer('counter_statement');
    expect((await mark.docket()).offers).toHaveLength(1);
  });

  test('of an opposition that had taken over a hearing brings back the date that the expert set', async () => {
    const mark = await filedMark();
    await mark.record('hearing_fixed', '2027-06-01', { fixedFor: '2027-07-01' });
    const params = { ...mark.params, deadlineId: (await mark.docket()).running[0].id };
    await mark.expert.call(docketApi.overrideDeadline, { params, body: { dueOn: '2027-06-25', reason } });
    await mark.record('opposed', '2027-05-03');
    await mark.takeBackStep('opposed');
    expect(await mark.due()).toEqual(['2027-06-25 Attend the hearing']);
  });

  test('of whatever ended an offer puts it back on sale', async () => {
    const mark = await filedMark();
    await mark.record('examination_report', '2027-06-01');
    await mark.offer('examination_reply');
    await mark.offer('hearing');
    const { offers } = await mark.docket();
    await mark.record('reply_filed', '2027-06-05');
    expect((await mark.docket()).offers).toEqual(offers.filter(({ name }) => !name.includes('Reply')));
    await mark.move('refused');
    expect((await mark.docket()).offers).toEqual([]);
    await mark.takeBack('refused');
    await mark.takeBackStep('reply_filed');
    expect((await mark.docket()).offers).toEqual(offers);
  });
});

describe('after a loss', () => {
  test('the Registry’s abandonment starts review and appeal dates, and the work goes on until a withdrawal', async () => {
    const mark = await filedMark();
    const { owner, expert, params } = mark;
    await mark.record('abandonment_order', '2027-06-01');
    expect(await mark.due()).toEqual([
      '2027-07-01 Ask the Registrar to review',
      '2027-09-01 Appeal to the High Court',
    ]);
    await expert.call(requestsApi.raise, { params, body: { label: 'Proof that no notice came' } });
    await expert.call(docketApi.addDeadline, {
      params,
      body: { title: 'Sign', dueOn: '2027-06-20', party: 'owner' },
    });
    await mark.offer('hearing');
    await mark.buyAddOn('hearing');
    await mark.record('review_filed', '2027-06-08');
    const obstacle = async () => (await owner.call(consultationsApi.slots, { query: params })).obstacle;
    expect(await obstacle()).toBeNull();
    expect(await mark.due()).toEqual(['2027-06-20 Sign', '2027-09-01 Appeal to the High Court']);
    expect(storyOf(await mark.read(), 'owner').meaning).toContain('look at its decision again');

    await owner.call(mattersApi.withdraw, { params, body: {} });
    expect(await mark.read()).toMatchObject({
      isClosed: true,
      requests: { open: [] },
      docket: { running: [] },
    });
    expect(await obstacle()).toBe('matter_closed');
    await expect(mark.record('review_allowed', '2027-06-09')).rejects.toThrow('does not fit');
    expect((await owner.refusal(mattersApi.withdraw, { params, body: {} })).status).toBe(409);
  });

  test('a won appeal reopens the matter, which can be lost and won again with its history whole', async () => {
    const mark = await filedMark();
    await mark.record('adverse_order', '2027-02-01');
    await expect(mark.record('appeal_allowed', '2027-03-01')).rejects.toThrow('does not fit');
    await mark.record('appeal_filed', '2027-02-15');
    await mark.record('appeal_allowed', '2027-03-01');
    const { applicationNo } = mark;
    expect(await mark.takeBack('filed')).toMatchObject({ status: 'refused', applicationNo });
    await mark.record('appeal_allowed', '2027-03-02');
    expect(await mark.read()).toMatchObject({ status: 'filed', applicationNo, docket: { running: [] } });

    await mark.record('adverse_order', '2027-05-20');
    expect((await mark.due()).at(-1)).toBe('2027-08-20 Appeal to the High Court');
    expect(await mark.due()).toHaveLength(3);
    await mark.record('appeal_filed', '2027-05-25');
    await mark.record('appeal_allowed', '2027-06-05');
    await mark.move('registered', { registrationNo: applicationNo, registeredOn: '2027-06-10' });
    const { expiresOn, docket } = await mark.read();
    expect([expiresOn, docket.steps.length]).toEqual(['2037-01-04', 6]);
  });
});

test('one notice is not recorded twice, whatever its date or note, but a second can follow the reply', async () => {
  const mark = await filedMark();
  await mark.record('examination_report', '2027-03-01');
  for (const [day, note] of [['2027-03-01', 'By post'], ['2027-03-02'], ['2027-02-27']])
    await expect(mark.record('examination_report', day, { note })).rejects.toThrow(
      'already recorded for 1 Mar 2027',
    );
  await mark.record('reply_filed', '2027-03-20');
  await mark.record('examination_report', '2027-06-01');
  expect(await mark.due()).toEqual(['2027-07-01 Reply to examination report']);

  await mark.record('opposed', '2027-06-02');
  await mark.record('opponent_evidence', '2027-06-03');
  await expect(mark.record('opponent_evidence', '2027-06-04')).rejects.toThrow('already recorded');
});

test('two opponents on one day stay apart by their notes, which a correction keeps', async () => {
  const mark = await filedMark();
  await mark.record('opposed', '2027-05-03', { note: 'Kaveri Foods' });
  await mark.redate('opposed', '2027-05-04');
  expect((await mark.read()).timeline[0].note).toBe(
    `Kaveri Foods\nCorrected from 3 May 2027\nReason: ${reason}`,
  );
  await expect(mark.record('opposed', '2027-05-04', { note: 'Kaveri Foods' })).rejects.toThrow(
    'already recorded',
  );
  await mark.record('opposed', '2027-05-04', { note: 'Katte Cafe' });
});

test('dates in an impossible order are refused at the field that was changed', async () => {
  const mark = await filedMark();
  await mark.record('examination_report', '2027-02-01');
  expect(await faultsOf(mark.record('reply_filed', '2027-01-20'))).toEqual({
    happenedOn: 'This cannot be before “Examination report issued”, 1 Feb 2027',
  });
  await mark.record('reply_filed', '2027-02-10');
  expect(await faultsOf(mark.redate('examination_report', '2027-02-11'))).toEqual({
    happenedOn: 'This cannot be after “Reply filed”, 10 Feb 2027',
  });
  await mark.record('hearing_fixed', '2027-03-01', { fixedFor: '2027-03-20' });
  await mark.record('hearing_adjourned', '2027-03-10', { fixedFor: '2027-04-05' });
  expect(await faultsOf(mark.record('hearing_held', '2027-04-01'))).toEqual({
    happenedOn: 'This cannot be before the day fixed for the hearing, 5 Apr 2027',
  });
  await mark.record('hearing_held', '2027-04-05');
  expect(await faultsOf(mark.redate('hearing_adjourned', '2027-03-10', '2027-04-06'))).toHaveProperty(
    'fixedFor',
  );
  expect(await faultsOf(mark.record('adverse_order', '2027-04-04'))).toHaveProperty('happenedOn');

  const advertised = await filedMark();
  await advertised.record('advertised', '2027-02-01');
  expect(await faultsOf(advertised.correct({ filedOn: '2027-02-02' }))).toEqual({
    filedOn: 'This cannot be after “Advertised in the Journal”, 1 Feb 2027',
  });
  const register = (registeredOn) =>
    advertised.move('registered', { registrationNo: advertised.applicationNo, registeredOn });
  expect(await faultsOf(register('2027-01-31'))).toHaveProperty('registeredOn');
  await register('2027-06-05');
  expect(await faultsOf(advertised.correct({ registeredOn: '2027-01-31' }))).toHaveProperty('registeredOn');
  expect(await faultsOf(advertised.redate('advertised', '2027-06-07'))).toHaveProperty('happenedOn');
});

describe('numbers', () => {
  test('two marks cannot share one, though the classes of one mark can', async () => {
    const { owner, expert, applicationNo } = await filedMatter(server);
    const file = async (options) =>
      faultsOf((await assignedMatter(server, options)).move('filed', { applicationNo }));
    expect(await file({ expert, intake: { markText: 'Zentro' } })).toEqual({
      applicationNo: expect.stringContaining('already recorded for “Kaapi Katte” (Trademark · Class 30)'),
    });
    expect(await file({ intake: { markText: 'Zentro' } })).toEqual({
      applicationNo: expect.stringContaining('a matter that Meera Iyer handles'),
    });
    expect(await file({ owner, expert, intake: { markText: 'Kaapi Katte', niceClass: 43 } })).toBe('saved');
    const other = await filedMark();
    expect(await faultsOf(other.correct({ applicationNo }))).toHaveProperty('applicationNo');
  });

  test('a registered mark’s corrected number reaches its registration and its renewal', async () => {
    goToDay(server, '2017-03-01');
    const mark = await registeredMatter(server);
    goToDay(server, '2027-01-04');
    const { matterId } = await buyRenewal(server, mark);
    await mark.expert.call(mattersApi.correct, {
      params: mark.params,
      body: { applicationNo: '3500017', reason },
    });
    expect(await mark.read()).toMatchObject({ applicationNo: '3500017', registrationNo: '3500017' });
    const renewal = await mark.owner.call(overviewApi.matter, { params: { matterId } });
    expect(renewal.intake).toMatchObject({ registrationNo: '3500017' });
  });
});

test('filing after the client objected to an amendment needs the expert’s confirmation', async () => {
  const { owner, expert, params, move } = await assignedMatter(server);
  const { amendmentId } = await expert.call(paperworkApi.amend, {
    params,
    body: { intake: sampleTrademark({ markText: 'Kapi Katte' }) },
  });
  await owner.call(paperworkApi.answerAmendment, {
    params: { ...params, amendmentId },
    body: { approves: false, askedChange: 'Keep the double a' },
  });
  expect(await faultsOf(move('filed', { applicationNo: '6100001' }))).toEqual({
    isObjectionSettled: expect.stringContaining('“Keep the double a”'),
  });
  expect((await move('filed', { applicationNo: '6100001', isObjectionSettled: true })).status).toBe('filed');
});
