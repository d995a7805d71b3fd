import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { docketedMatter, goToDay } from '@mohar/test/support/docket';
import { upload } from '@mohar/test/support/documents';
import { sampleTrademark } from '@mohar/test/support/intakes';
import type { MatterOptions } from '@mohar/test/support/matters';
import { buy, openPaymentPage, orderBody, placeOrder, refund } from '@mohar/test/support/orders';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();
const reason = 'As on the notice';
const REPLY = 'Reply to examination report';

/** Filed on 4 January 2027. The clock then stands at 10 February. */
async function filedMark(options?: MatterOptions) {
  goToDay(server, '2027-01-04');
  const mark = await docketedMatter(server, options);
  goToDay(server, '2027-02-10');
  return {
    ...mark,
    takeBack: (status: string) =>
      mark.expert.call(mattersApi.takeBack, { params: mark.params, body: { status, reason } }),
    latestStep: async () => ({ ...mark.params, stepId: (await mark.docket()).steps[0]?.id }),
    nearest: async () => ({ ...mark.params, deadlineId: (await mark.docket()).running[0]?.id }),
  };
}

describe('steps and moves', () => {
  test('a bare move starts an estimate, which the notice then confirms', async () => {
    const mark = await filedMark();
    await mark.move('objected');
    expect((await mark.docket()).running).toMatchObject([{ dueOn: '2027-03-10', isEstimate: true }]);
    await mark.record('examination_report', '1 Feb 2027');
    expect(await mark.docket()).toMatchObject({
      running: [{ dueOn: '2027-03-01', isEstimate: false }],
      steps: [{ movedTo: 'objected' }],
    });

    await mark.move('hearing');
    expect(await mark.due()).toEqual(['2027-02-12 Record the date on the notice']);
    await mark.record('hearing_fixed', '2027-02-09', { fixedFor: '2027-04-01' });
    expect(await mark.due()).toEqual(['2027-04-01 Attend the hearing']);
    await mark.move('refused');
    expect((await mark.due()).at(-1)).toBe('2027-05-10 Appeal to the High Court');

    await mark.takeBack('refused');
    expect(await mark.due()).toEqual(['2027-04-01 Attend the hearing']);
    await mark.takeBack('hearing');
    expect(await mark.due()).toEqual([`2027-03-01 ${REPLY}`]);
    await mark.expert.call(docketApi.takeBackStep, { params: await mark.latestStep(), body: { reason } });
    expect(await mark.read()).toMatchObject({
      status: 'filed',
      docket: { running: [], past: [], steps: [] },
    });
  });

  test('nothing is taken back from under a step that builds on it', async () => {
    const mark = await filedMark();
    async function takeBackStep(name: string) {
      const stepId = (await mark.docket()).steps.find(({ step }) => step === name)?.id;
      await mark.expert.call(docketApi.takeBackStep, {
        params: { ...mark.params, stepId },
        body: { reason },
      });
    }
    await mark.record('formalities_notice', '2027-01-05');
    await mark.record('formalities_cured', '2027-01-06');
    await expect(takeBackStep('formalities_notice')).rejects.toThrow('“Formal defect put right”');
    await mark.record('examination_report', '2027-01-10');
    await mark.record('reply_filed', '2027-01-12');
    await mark.record('hearing_fixed', '2027-01-15', { fixedFor: '2027-01-25' });
    await mark.record('hearing_adjourned', '2027-01-20', { fixedFor: '2027-02-08' });
    await mark.record('hearing_held', '2027-02-08');

    await expect(mark.takeBack('hearing')).rejects.toThrow('“Hearing held” of 8 Feb 2027 builds on this');
    await takeBackStep('hearing_held');
    await expect(takeBackStep('hearing_fixed')).rejects.toThrow('“Hearing adjourned”');
    await takeBackStep('hearing_adjourned');
    await mark.takeBack('hearing');
    await expect(mark.takeBack('objected')).rejects.toThrow('“Reply filed”');
    expect(await mark.read()).toMatchObject({ status: 'objected', docket: { running: [] } });
  });

  test('a correction counts again, drops an override, and keeps the notice and the history', async () => {
    const mark = await filedMark();
    const { expert } = mark;
    const notice = await upload(expert, undefined, { threadId: mark.threadId });
    await mark.record('examination_report', '2027-02-05', { documentId: notice.id });
    await expert.call(docketApi.overrideDeadline, {
      params: await mark.nearest(),
      body: { dueOn: '2027-04-05', reason: 'Form TM-M allowed' },
    });
    await mark.buyAddOn('examination_reply');
    expect((await mark.docket()).running).toMatchObject([
      { dueOn: '2027-04-05', countedOn: '2027-03-05', overrideReason: 'Form TM-M allowed' },
    ]);

    await expert.call(docketApi.correctStep, {
      params: await mark.latestStep(),
      body: { step: 'examination_report', happenedOn: '2027-01-31', reason },
    });
    const { docket, timeline } = await mark.read();
    expect(docket.running).toMatchObject([
      {
        dueOn: '2027-02-28',
        overrideReason: null,
        basis: '1 month from 31 Jan 2027 · Trade Marks Rules r.33(4)',
      },
    ]);
    expect(timeline.filter(({ happenedOn }) => happenedOn)).toMatchObject([
      { happenedOn: '2027-01-31', isTakenBack: false, document: { id: notice.id } },
      { happenedOn: '2027-02-05', isTakenBack: true },
    ]);

    await mark.record('reply_filed', '2027-02-10');
    expect(await mark.due()).toEqual([]);
    await expert.call(docketApi.takeBackStep, { params: await mark.latestStep(), body: { reason } });
    expect(await mark.due()).toEqual([`2027-02-28 ${REPLY}`]);
  });

  test('deadlines are added, closed and reopened, and follow a closing and its take-back', async () => {
    const mark = await filedMark();
    const { expert, params } = mark;
    await mark.record('examination_report', '2027-02-01');
    const body = { title: 'Send the invoices', dueOn: '20/02/2027', party: 'owner' };
    await Promise.all([1, 2].map(() => expert.call(docketApi.addDeadline, { params, body })));
    const both = ['2027-02-20 Send the invoices', `2027-03-01 ${REPLY}`];
    expect(await mark.due()).toEqual(both);

    await mark.move('refused');
    await mark.move('abandoned', { note: 'Wrong matter' });
    expect(await mark.due()).toEqual([]);
    await mark.takeBack('abandoned');
    await mark.takeBack('refused');
    const each = (await mark.docket()).running.map(({ id }) => ({ params: { ...params, deadlineId: id } }));
    for (const deadline of each)
      await expert.call(docketApi.closeDeadline, { ...deadline, body: { reason } });
    expect((await mark.docket()).past).toMatchObject([{ outcome: reason }, { outcome: reason }]);
    for (const deadline of each) await expert.call(docketApi.reopenDeadline, deadline);
    expect(await mark.due()).toEqual(both);

    goToDay(server, '2027-03-01', '23:50');
    const overdue = await mark.admin.call(docketApi.listOverdue, { query: { expertId: expert.id } });
    expect(overdue.items).toMatchObject([
      { title: 'Send the invoices', expertName: 'Meera Iyer', matter: { clientName: 'Asha Rao' } },
    ]);
  });

  test('“Mark done” meets the deadline that it was pressed on', async () => {
    const mark = await filedMark();
    await mark.record('opposed', '2027-02-01');
    await mark.record('opposed', '2027-02-08');
    await mark.record('counter_statement_filed', '2027-02-10', {
      deadlineId: (await mark.docket()).running[1]?.id,
    });
    expect(await mark.due()).toEqual(['2027-04-01 File the counter-statement']);
  });

  test('impossible dates, repeats, other people’s papers and other experts are refused', async () => {
    const { expert, params, record, due } = await filedMark();
    await record('opposed', '2027-02-01');
    const refuse = (body: object, person = expert) =>
      person.refusal(docketApi.recordStep, {
        params,
        body: { step: 'opposed', happenedOn: '2027-02-02', ...body },
      });
    expect((await refuse({ happenedOn: '2027-02-11' })).fields).toEqual({
      happenedOn: 'This date cannot be in the future',
    });
    expect((await refuse({ happenedOn: '2026-02-01' })).fields).toEqual({
      happenedOn: 'This cannot be before the filing date, 4 Jan 2027',
    });
    expect((await refuse({ step: 'hearing_fixed' })).fields).toEqual({
      fixedFor: 'Enter the day that the notice sets',
    });
    expect((await refuse({ step: 'hearing_fixed', fixedFor: '2027-02-01' })).fields).toHaveProperty(
      'fixedFor',
    );
    expect((await refuse({ step: 'examination_requested' })).code).toBe('step_not_allowed');
    expect((await refuse({ happenedOn: '2027-02-01' })).code).toBe('already_recorded');
    expect((await refuse({ documentId: (await upload(await server.applicant())).id })).status).toBe(404);
    expect((await refuse({}, await server.expert())).status).toBe(404);
    expect(await due()).toEqual(['2027-04-01 File the counter-statement']);
  });
});

describe('add-ons', () => {
  const addOn = (variant: string) => ({ grants: 'add_on', variant, serviceType: 'trademark' }) as const;

  test('one is sold only while it is needed, is paid for once, and stops covering when refunded', async () => {
    const mark = await filedMark();
    const intake = { matterId: mark.id };
    const body = await orderBody(server, addOn('examination_reply'), intake);
    expect((await mark.owner.refusal(ordersApi.quote, { body })).code).toBe('not_needed');
    await mark.record('examination_report', '2027-01-12');
    expect((await (await server.applicant()).refusal(ordersApi.quote, { body })).status).toBe(404);
    expect((await mark.owner.call(ordersApi.quote, { body })).warning).toMatch(/due on 12 Feb 2027/);

    const second = await placeOrder(server, mark.owner, addOn('examination_reply'), intake);
    const secondPage = await openPaymentPage(mark.owner, second.id);
    const { payments } = server.standIns;
    const first = await mark.buyAddOn('examination_reply');
    await payments.confirm(payments.finish(secondPage));
    expect((await mark.owner.call(ordersApi.get, { params: { orderId: second.id } })).setback).toBe(
      'unfulfillable',
    );
    expect(await mark.read()).toMatchObject({
      orders: [{ id: mark.orderId }, { id: first.id }],
      docket: { running: [{ isCovered: true }] },
    });
    await refund(server, first.id);
    expect(await mark.read()).toMatchObject({
      status: 'objected',
      docket: { running: [{ isCovered: false }] },
    });
  });

  test('“File and defend” covers the reply and the examiner’s hearing, but not an opponent’s', async () => {
    goToDay(server, '2027-02-10');
    const [owner, expert, admin] = await Promise.all([server.applicant(), server.expert(), server.admin()]);
    const { matterId } = await buy(
      server,
      owner,
      { grants: 'filing', variant: 'mark', feeTier: 'small', covers: ['hearing'] },
      sampleTrademark(),
    );
    const params = { matterId };
    await admin.call(mattersApi.assign, { params, body: { expertId: expert.id } });
    await expert.call(mattersApi.move, { params, body: { to: 'filed', applicationNo: '5123456' } });
    async function coverAfter(step: string, fixedFor?: string) {
      await expert.call(docketApi.recordStep, { params, body: { step, happenedOn: '2027-02-10', fixedFor } });
      return (await owner.call(overviewApi.matter, { params })).docket.running.at(-1)?.isCovered;
    }
    expect(await coverAfter('examination_report')).toBe(true);
    expect(await coverAfter('hearing_fixed', '2027-03-01')).toBe(true);
    expect(await coverAfter('hearing_adjourned', '2027-03-20')).toBe(true);
    expect(await coverAfter('opposed')).toBe(false);
    expect(await coverAfter('hearing_fixed', '2027-09-01')).toBe(false);
  });

  test('a fee difference is bought only on the expert’s offer', async () => {
    const mark = await filedMark();
    const { owner, expert, params } = mark;
    const body = await orderBody(server, addOn('fee_difference'), { matterId: mark.id });
    const offer = () =>
      expert.call(docketApi.offerAddOn, {
        params,
        body: { packageId: body.packageId, note: 'The Udyam certificate had lapsed' },
      });
    const watch = await orderBody(server, { grants: 'watch', variant: 'year' });
    expect(
      (await expert.refusal(docketApi.offerAddOn, { params, body: { packageId: watch.packageId } })).fields,
    ).toHaveProperty('packageId');

    await Promise.all([offer(), offer()]);
    const { offers } = await mark.docket();
    expect(offers).toMatchObject([{ name: 'Filing fee difference', priceInr: 450000 }]);
    await owner.call(docketApi.dropOffer, { params: { ...params, offerId: offers[0]?.id } });
    expect((await owner.refusal(ordersApi.quote, { body })).code).toBe('not_needed');

    await offer();
    await mark.buyAddOn('fee_difference');
    expect((await mark.docket()).offers).toEqual([]);
    expect((await owner.refusal(ordersApi.quote, { body })).code).toBe('not_needed');
  });
});

test('a calendar link shows one person’s dates, is stored hashed, and dies when replaced or revoked', async () => {
  const [mark, other] = [await filedMark({ intake: { markText: 'Chai; END:VEVENT' } }), await filedMark()];
  const { owner } = mark;
  await mark.record('examination_report', '2027-01-31');
  await other.record('opposed', '2027-02-01');
  await outsideRegistration(server, { owner, expiresInDays: -10 });

  const { url } = await owner.call(calendarApi.create);
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toMatch(/^text\/calendar/);
  expect((await response.text()).replaceAll('\r\n ', '').match(/^(DTSTART|DTEND|SUMMARY)[^\r]*/gm)).toEqual([
    'DTSTART;VALUE=DATE:20270731',
    'DTEND;VALUE=DATE:20270801',
    'SUMMARY:Late renewal: Nilgiri Mist (class 30)',
    'DTSTART;VALUE=DATE:20270228',
    'DTEND;VALUE=DATE:20270301',
    `SUMMARY:${REPLY}: Chai\\; END:VEVENT (class 30)`,
    expect.stringMatching(/^DTSTART/),
    expect.stringMatching(/^DTEND/),
    'SUMMARY:Option to file abroad with your Indian date: Chai\\; END:VEVENT (class 30)',
  ]);
  expect(JSON.stringify(await server.db.selectFrom('calendarFeeds').selectAll().execute())).not.toContain(
    url.split('/').at(-2),
  );

  const replacement = await owner.call(calendarApi.create);
  expect([(await fetch(url)).status, (await fetch(replacement.url)).status]).toEqual([404, 200]);
  await owner.call(calendarApi.revoke);
  expect((await fetch(replacement.url)).status).toBe(404);
  expect(await owner.call(calendarApi.status)).toEqual({ createdAt: null });
});
