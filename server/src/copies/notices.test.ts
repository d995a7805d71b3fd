import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { CHOICE_PACKAGES } from '@mohar/domain/copies/choices';
import { copiesApi } from '@mohar/domain/copies/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { stepsOf } from '@mohar/domain/matters/steps';
import { ordersApi } from '@mohar/domain/orders/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { storyOf } from '@mohar/domain/overview/story';
import { requestsApi } from '@mohar/domain/requests/contract';
import { noticeFor, orderedNotice, reportedCopy } from '@mohar/test/support/copies';
import { goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter } from '@mohar/test/support/matters';
import { buy, orderBody, pay, placeOrder, refund } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
beforeEach(() => goToDay(server, '2031-03-03'));

async function ordered(kind: 'takedown' | 'legal_notice', details = {}) {
  const copy = await reportedCopy(await server.applicant(), details);
  const notice = await orderedNotice(server, copy, kind);
  return {
    ...notice,
    copy,
    owner: copy.owner,
    running: async () => (await notice.read()).docket.running.map(({ rule, dueOn }) => `${rule} ${dueOn}`),
    async takeBack(step: string) {
      const stepId = (await notice.read()).docket.steps.find((each) => each.step === step)!.id;
      await notice.expert.call(docketApi.takeBackStep, {
        params: { ...notice.params, stepId },
        body: { reason: 'A slip' },
      });
    },
  };
}

test('an ignored legal notice leads to a next step, and each step can be taken back', async () => {
  const { copy, owner, read, record, running, takeBack } = await ordered('legal_notice');
  const needs = async () => (await owner.call(overviewApi.home)).needs.items.map(({ kind }) => kind);
  const chooseNext = { label: 'Choose the next step', link: `/copies/${copy.id}` };
  expect((await read()).orders).toMatchObject([{ packageName: 'Legal notice to a copier' }]);
  await record('notice_sent', { fixedFor: '2031-03-18' });
  await expect(record('notice_sent', { fixedFor: '2031-03-18' })).rejects.toThrow('already recorded');
  await expect(record('notice_answered', { happenedOn: '2031-03-02' })).rejects.toMatchObject({
    body: { fields: { happenedOn: expect.stringContaining('Legal notice sent') } },
  });
  expect(await running()).toEqual(['copier_reply 2031-03-18']);

  goToDay(server, '2031-03-18');
  expect(storyOf(await read(), 'owner')).toMatchObject({ happened: 'Legal notice sent', action: undefined });
  const news = newsFor(owner);
  await news();
  goToDay(server, '2031-03-19');
  await server.sweep();
  expect(JSON.stringify(await news())).toContain('court case');
  expect(storyOf(await read(), 'owner').action).toMatchObject(chooseNext);
  expect(storyOf(await read(), 'expert').action).toMatchObject({ step: 'notice_ignored' });

  await record('notice_ignored');
  expect(storyOf(await read(), 'owner').action).toMatchObject(chooseNext);
  expect(await needs()).toEqual(['copy']);
  await orderedNotice(server, copy, 'takedown');
  expect(await needs()).toEqual([]);

  await record('copy_stopped');
  expect(stepsOf(await read()).map(({ name }) => name)).toEqual([
    'Payment',
    'Drafting',
    'Sent',
    'Reply',
    'Stopped',
  ]);
  await expect(takeBack('notice_sent')).rejects.toThrow('builds on this');
  for (const [step, status] of [
    ['copy_stopped', 'objected'],
    ['notice_ignored', 'filed'],
    ['notice_sent', 'in_review'],
  ] as const) {
    await takeBack(step);
    expect((await read()).status).toBe(status);
  }
});

test('only a work’s takedown has 21 days for a court order, and they run on after the copy is blocked', async () => {
  const [mark, work] = [await ordered('takedown'), await ordered('takedown', { right: 'copyright' })];
  await mark.record('takedown_sent');
  await work.record('takedown_sent');
  expect(await mark.running()).toEqual(['platform_reply 2031-03-10']);
  expect(await work.running()).toEqual(['platform_blocking 2031-03-05', 'court_order 2031-03-24']);
  await work.record('listing_removed');
  await work.record('suit_filed');
  expect(await work.running()).toEqual(['court_order 2031-03-24']);
  await work.record('court_order_served');
  expect(await work.running()).toEqual([]);
  await mark.record('notice_rejected');
  expect(await mark.running()).toEqual(['platform_appeal 2031-04-02']);
});

test('a notice has no hearing or refusal, and cannot go while a request is open', async () => {
  const { expert, params, record } = await ordered('takedown');
  const request = await expert.call(requestsApi.raise, { params, body: { label: 'A bill' } });
  await expect(record('takedown_sent')).rejects.toThrow('Info needed');
  await expert.call(requestsApi.cancel, { params: { ...params, requestId: request.id }, body: {} });
  await record('takedown_sent');
  await record('notice_rejected');
  for (const to of ['hearing', 'refused'])
    expect(await expert.refusal(mattersApi.move, { params, body: { to } })).toMatchObject({
      code: 'move_not_allowed',
    });
});

test('a notice is paid for once, and again only after the last has ended', async () => {
  const copy = await reportedCopy(await server.applicant());
  const place = () => placeOrder(server, copy.owner, CHOICE_PACKAGES.takedown, noticeFor(copy.id));
  const [one, other] = [await place(), await place()];
  expect(await pay(server, copy.owner, other.id)).toMatchObject({ status: 'paid', amountInr: 199_900 });
  await pay(server, copy.owner, one.id).catch(() => undefined);
  expect((await copy.read()).notices).toHaveLength(1);
  await expect(place()).rejects.toThrow('already under way');

  await refund(server, other.id);
  const second = await orderedNotice(server, copy, 'takedown');
  await second.record('takedown_sent');
  await second.record('copy_stopped');
  expect(await pay(server, copy.owner, (await place()).id)).toMatchObject({ status: 'paid' });
});

test('a finished notice whose report has gone cannot be reopened', async () => {
  const { copy, owner, record, takeBack } = await ordered('takedown');
  await record('takedown_sent');
  await record('copy_stopped');
  await owner.call(copiesApi.remove, { params: copy.params });
  await expect(takeBack('copy_stopped')).rejects.toThrow('removed the report');
});

test('a notice about another client waits for the admin, and never goes to an expert who acted for them', async () => {
  const seller = await assignedMatter(server, { intake: { ownerName: 'Salem Spices Pvt. Ltd.' } });
  const { admin } = seller;
  const copy = await reportedCopy(await server.applicant(), { seller: 'M/s SALEM SPICES' });
  const { owner } = copy;
  const refusalFor = async (id: string) =>
    owner.refusal(ordersApi.place, {
      body: await orderBody(server, CHOICE_PACKAGES.legal_notice, noticeFor(id)),
    });
  expect(await refusalFor(copy.id)).toMatchObject({ code: 'review_needed', details: copy.params });
  await owner.call(conflictsApi.askAboutCopy, { params: copy.params });
  await owner.call(conflictsApi.askAboutCopy, { params: copy.params });
  expect(await refusalFor(copy.id)).toMatchObject({ code: 'review_waiting' });

  const { items } = await admin.call(conflictsApi.list);
  expect(items).toMatchObject([
    { applicationNo: null, proprietor: 'M/s SALEM SPICES', otherSide: [{ id: seller.owner.id }] },
  ]);
  const decide = (decision: string) =>
    admin.call(conflictsApi.decide, { params: { reviewId: items[0]!.id }, body: { decision } });
  const news = newsFor(owner);
  await decide('declined');
  await owner.call(copiesApi.remove, { params: copy.params });
  const again = await reportedCopy(owner, { seller: 'Salem Spices' });
  expect(await refusalFor(again.id)).toMatchObject({ code: 'review_declined' });

  const free = await server.expert();
  await decide('accepted');
  expect(JSON.stringify(await news())).not.toMatch(/client|conflict/i);
  const { matterId } = await buy(server, owner, CHOICE_PACKAGES.legal_notice, noticeFor(again.id));
  const assigning = (matterId: string, expertId: string) => ({ params: { matterId }, body: { expertId } });
  const barred = { code: 'barred_by_conflict' };
  expect(await admin.refusal(mattersApi.assign, assigning(matterId, seller.expert.id))).toMatchObject(barred);
  await admin.call(mattersApi.assign, assigning(matterId, free.id));
  expect(await admin.refusal(mattersApi.assign, assigning(seller.id, free.id))).toMatchObject(barred);
});
