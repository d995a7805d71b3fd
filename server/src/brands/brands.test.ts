import { brandsApi, togetherApi } from '@mohar/domain/brands/contract';
import { wordGoods } from '@mohar/domain/brands/fill-classes';
import { groupByBrand } from '@mohar/domain/brands/group-by-brand';
import { chatApi } from '@mohar/domain/chat/contract';
import { classesApi } from '@mohar/domain/classes/contract';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { trademarkFields } from '@mohar/domain/intake/trademark';
import { mattersApi } from '@mohar/domain/matters/contract';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { assignedMatter, paidMatter } from '@mohar/test/support/matters';
import { orderBody } from '@mohar/test/support/orders';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, test } from 'vitest';
import { postMessage } from '../chat/post-message';

const server = await serverForFile();
const today = () => dayInIndia(server.clock.now());
let lastNumber = 6200000;

async function orderOfThree() {
  const [owner, expert, admin] = [await server.applicant(), await server.expert(), await server.admin()];
  const inClass = (niceClass) =>
    paidMatter(server, { owner, intake: { markText: 'Kaapi Katte', niceClass } });
  const matters = [await inClass(30), await inClass(21), await inClass(43)] as const;
  await admin.call(mattersApi.assign, { params: matters[1].params, body: { expertId: expert.id } });
  const matterIds = matters.map(({ id }) => id);
  return {
    owner,
    expert,
    admin,
    matters,
    matterIds,
    filings: matterIds.map((matterId) => ({ matterId, applicationNo: String(++lastNumber) })),
    statuses: () => Promise.all(matters.map(async ({ read }) => (await read()).status)),
    notices: async (start, person = owner) =>
      (await person.call(notificationsApi.list, { query: {} })).items
        .map(({ title }) => title)
        .filter((title) => title.startsWith(start)),
  };
}

test.each([
  'roasted coffee beans, a café and an online store',
  'tea and a gym',
  'soap, toys, a salon',
  'shoes',
  'an app and a school',
])('the goods filled in for “%s” can be filed as they are', async (description) => {
  const filled = wordGoods(
    await (await server.applicant()).call(classesApi.suggest, { body: { description } }),
  );
  expect(filled).not.toEqual([]);
  expect(filled.filter(({ goods }) => !trademarkFields.description.isValidSync(goods))).toEqual([]);
});

test('the running total is for the package with the same cover, at the owners’ fee', async () => {
  const { packageId } = await orderBody(server, {
    grants: 'filing',
    variant: 'mark',
    feeTier: 'small',
    covers: ['hearing'],
  });
  const owner = await server.applicant();
  const estimate = (isJoint) =>
    owner.call(brandsApi.estimate, {
      params: { packageId },
      body: { applications: 6, applicantType: 'individual', isJoint },
    });
  expect(await estimate(false)).toMatchObject({
    offer: { id: packageId },
    totalInr: 6 * 999_900,
    govFeeInr: 2_700_000,
  });
  expect(await estimate(true)).toMatchObject({ totalInr: 6 * 1_449_900, govFeeInr: 5_400_000 });
});

describe('marks that are ordered together', () => {
  test('go to one expert, and each event on all of them is one notice', async () => {
    const { expert, matterIds, filings, statuses, notices } = await orderOfThree();
    expect(await statuses()).toEqual(['in_review', 'in_review', 'in_review']);
    expect(await notices('In review')).toEqual(['In review: Kaapi Katte (3 matters)']);
    expect(await notices('', expert)).toHaveLength(1);

    await expert.call(togetherApi.file, { body: { filings } });
    expect(await notices('Filed')).toEqual(['Filed: Kaapi Katte (3 matters)']);

    const before = (await notices('')).length;
    await expert.call(togetherApi.recordStep, { body: { matterIds, step: 'accepted', happenedOn: today() } });
    expect(await notices('')).toHaveLength(before + 1);
  });

  test('need one authorisation, however often it is asked for', async () => {
    const { expert, matterIds, matters } = await orderOfThree();
    const ask = (ids) => expert.call(togetherApi.requestPapers, { body: { matterIds: ids } });
    await Promise.all([ask(matterIds), ask([...matterIds].reverse())]);
    const open = await Promise.all(matters.map(async ({ read }) => (await read()).requests.open));
    expect(open.flat()).toMatchObject([{ note: expect.stringContaining('for all 3 applications') }]);
  });

  test('are all left as they were when one is refused, and that one is named', async () => {
    const { owner, expert, matters, filings, statuses, notices } = await orderOfThree();
    await owner.call(mattersApi.withdraw, { params: matters[2].params, body: {} });
    await expect(expert.call(togetherApi.file, { body: { filings } })).rejects.toThrow(
      'Nothing was saved, because of “Kaapi Katte” in class 43',
    );
    expect(await statuses()).toEqual(['in_review', 'in_review', 'abandoned']);
    expect(await notices('Filed')).toEqual([]);

    const matterIds = [matters[0].id, (await assignedMatter(server, { expert })).id];
    await expect(expert.call(togetherApi.requestPapers, { body: { matterIds } })).rejects.toThrow(
      'one client',
    );
  });

  test('share one chat, until a thread is written in or goes to another expert', async () => {
    const { owner, expert, admin, matters } = await orderOfThree();
    const [first, second, third] = matters;
    const listed = async () => (await owner.call(chatApi.threads, { query: {} })).items.map(({ id }) => id);
    const chats = () => Promise.all(matters.map(async ({ read }) => (await read()).together.threadId));
    expect(await listed()).toEqual([first.threadId]);
    expect(await chats()).toEqual(Array(3).fill(first.threadId));

    await postMessage(server.beginWork(), {
      threadId: second.threadId,
      senderId: owner.id,
      clientId: crypto.randomUUID(),
      body: 'About the mugs',
    });
    await admin.call(mattersApi.assign, {
      params: third.params,
      body: { expertId: (await server.expert()).id },
    });
    expect(await listed()).toHaveLength(3);
    expect(await chats()).toEqual(matters.map(({ threadId }) => threadId));
    expect((await first.read(expert)).together.others).toMatchObject([{ id: second.id }]);
  });
});

test('a brand gathers marks however they came, and takes in a tagline until that is undone', async () => {
  const { owner, matters } = await orderOfThree();
  const expiresOn = addDays(today(), 200);
  await owner.call(renewalsApi.add, {
    body: {
      type: 'trademark',
      title: 'KAAPI-KATTE (Logo)',
      niceClass: 30,
      registrationNo: '3456789',
      registeredOn: addDays(today(), -3000),
      expiresOn,
    },
  });
  const tagline = await paidMatter(server, { owner, intake: { markText: 'Wake up slowly' } });
  const brand = () => owner.call(brandsApi.get, { params: matters[0].params });
  const groups = async () =>
    groupByBrand((await owner.call(overviewApi.home)).matters)
      .map(({ length }) => length)
      .sort();

  const { name, marks, gaps, dates } = await brand();
  expect([name, marks.length]).toEqual(['Kaapi Katte', 4]);
  expect(gaps.map(({ form, niceClass }) => `${form} ${niceClass}`)).toEqual(
    expect.arrayContaining(['logo 21', 'logo 43', 'name 35']),
  );
  expect(dates).toMatchObject([{ title: 'Renew the registration', dueOn: expiresOn, count: 1 }]);
  expect(await groups()).toEqual([1, 3]);

  await owner.call(brandsApi.regroup, { params: tagline.params, body: { name: ' kaapi katte™' } });
  expect(await groups()).toEqual([4]);
  await owner.call(brandsApi.regroup, { params: tagline.params, body: { name: '' } });
  expect((await brand()).marks).toHaveLength(4);
});
