import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { progressOfPapers } from '@mohar/domain/paperwork/papers';
import { requestsApi } from '@mohar/domain/requests/contract';
import { download, samplePdf, upload } from '@mohar/test/support/documents';
import { CO_FOUNDER, SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { assignedMatter } from '@mohar/test/support/matters';
import { buy } from '@mohar/test/support/orders';
import { printed } from '@mohar/test/support/paperwork';
import { buyRenewal, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

const askFor = ({ expert, params }) => expert.call(paperworkApi.requestPapers, { params });
const another = ({ owner, expert }, intake = {}) => assignedMatter(server, { owner, expert, intake });

async function authorisationOf(matter) {
  const detail = await matter.read();
  return progressOfPapers(detail, detail.paperwork.paperRequests)[0]?.progress;
}

async function sign(matter) {
  await askFor(matter);
  const params = { ...matter.params, requestId: (await matter.read()).requests.open[0].id };
  const { id: documentId } = await upload(matter.owner);
  await matter.owner.call(requestsApi.answer, { params, body: { documentId } });
  return { params, documentId };
}

test('one authorisation names both applications, is asked for once, and leaves both when sent back', async () => {
  const first = await assignedMatter(server);
  const second = await another(first, { markText: 'Kaapi Katte', niceClass: 43 });
  await Promise.all([askFor(first), askFor(first)]);
  await askFor(second);
  expect(await second.read()).toMatchObject({ requests: { open: [] }, paperwork: { awaitedOn: first.id } });
  expect(await printed(server, first.owner, first, 'authorisation')).toMatch(/in class 30.*in class 43/s);

  const { params, documentId } = await sign(first);
  expect(await authorisationOf(second)).toBe('received');
  expect((await second.read()).requests.documents).toMatchObject([{ id: documentId, inFiling: true }]);

  await first.expert.call(requestsApi.reject, { params, body: { reason: 'Page 2 is unsigned' } });
  expect(await authorisationOf(second)).toBe('requested');
  expect((await second.read()).requests.documents).toEqual([]);
});

test('the marks in use of one order share an affidavit and its proof, which serve no other mark', async () => {
  const used = (firstUsedOn, niceClass) => ({
    markText: 'Kaapi Katte',
    use: 'in_use',
    firstUsedOn,
    niceClass,
  });
  const first = await assignedMatter(server, { intake: used('2020-03-15', 30) });
  const [second, proposed] = [
    await another(first, used('2022-06-01', 43)),
    await another(first, { markText: 'Kaapi Katte', niceClass: 35 }),
  ];
  for (const matter of [first, second, proposed]) await askFor(matter);
  expect((await second.read()).requests.open).toEqual([]);
  const sworn = (await printed(server, first.owner, first, 'affidavit')).replace(/\s+/g, ' ');
  expect(sworn).toMatch(/class 30.*15 March 2020.*class 43.*1 June 2022/);
  expect(sworn).not.toContain('class 35');

  for (let paper = 0; paper < 3; paper++) await sign(first);
  const otherBrand = await another(first, { ...used('2021-01-04', 29), markText: 'Ragi Rani' });
  const held = [second, proposed, otherBrand].map(
    async ({ read }) => (await read()).requests.documents.length,
  );
  expect(await Promise.all(held)).toEqual([3, 1, 1]);
  await askFor(otherBrand);
  expect((await otherBrand.read()).requests.open).toMatchObject([
    { paper: 'affidavit' },
    { paper: 'proof_of_use' },
  ]);
});

test('an affidavit does not serve a mark that was only said to be in use after it was sworn', async () => {
  const inUse = { markText: 'Kaapi Katte', use: 'in_use', firstUsedOn: '2020-03-15' };
  const first = await assignedMatter(server, { intake: inUse });
  const later = await another(first, { markText: 'Kaapi Katte', niceClass: 35 });
  await askFor(first);
  await sign(first);
  await sign(first);
  const intake = { ...(await later.read()).intake, ...inUse };
  await later.expert.call(paperworkApi.amend, { params: later.params, body: { intake } });
  await sign(first);
  await askFor(later);
  expect((await later.read()).requests.open).toMatchObject([{ paper: 'affidavit' }]);
});

test('a renewal or change gets an authorisation, unless the same owner has given one for that mark', async () => {
  const mark = await assignedMatter(server);
  const { owner, expert, admin } = mark;
  await sign(mark);
  await mark.move('filed', { applicationNo: '5770001' });
  await mark.move('registered', { registrationNo: '5770001', registeredOn: (await mark.read()).today });
  async function assigned({ matterId }) {
    const params = { matterId };
    await admin.call(mattersApi.assign, { params, body: { expertId: expert.id } });
    return { id: matterId, params, expert, read: () => owner.call(overviewApi.matter, { params }) };
  }
  const change = (variant, details) =>
    buy(
      server,
      owner,
      { grants: 'maintenance', variant },
      { ...SAMPLE_OWNER, applicantType: 'individual', registrationId: mark.id, change: variant, ...details },
    ).then(assigned);

  const move = await change('name_or_address', { address: '4 Lake Road' });
  expect(await authorisationOf(move)).toBe('received');
  await owner.call(mattersApi.withdraw, { params: move.params, body: {} });
  const elsewhere = await outsideRegistration(server, { owner });
  const renewal = await assigned(await buyRenewal(server, elsewhere));
  const sale = await change('owner', { ownerName: 'Beta Foods' });
  for (const [matter, words] of [
    [renewal, new RegExp(`Renewal of No. ${elsewhere.body.registrationNo}`)],
    [sale, /Beta Foods.*a new owner for No. 5770001/s],
  ] as const) {
    await askFor(matter);
    expect(await authorisationOf(matter)).toBe('requested');
    expect(await printed(server, owner, matter, 'authorisation')).toMatch(words);
  }
});

test('an authorisation serves later marks of the same owners with the same expert, and no others', async () => {
  const first = await assignedMatter(server);
  await sign(first);
  expect(await authorisationOf(await another(first, { ownerName: 'ASHA RAO' }))).toBe('received');
  for (const other of [
    await another(first, { jointOwners: [CO_FOUNDER] }),
    await assignedMatter(server, { owner: first.owner }),
    await assignedMatter(server, { expert: first.expert }),
    await assignedMatter(server, { owner: first.owner, expert: first.expert, type: 'patent' }),
  ])
    expect(await authorisationOf(other)).toBe('not_requested');
});

test('one that was asked for a single application is not reused', async () => {
  const first = await assignedMatter(server);
  await sign(first);
  await server.db
    .updateTable('documentRequests')
    .set({ servesOwners: null })
    .where('matterId', '=', first.id)
    .execute();
  expect(await authorisationOf(first)).toBe('received');
  expect(await authorisationOf(await another(first))).toBe('not_requested');
});

test('it is asked for again after a withdrawal, a new expert or a new owner', async () => {
  const first = await assignedMatter(server);
  const [second, third] = [await another(first), await another(first)];
  await askFor(first);
  await first.owner.call(mattersApi.withdraw, { params: first.params, body: {} });
  expect(await authorisationOf(second)).toBe('not_requested');

  await sign(second);
  await first.admin.call(mattersApi.assign, {
    params: third.params,
    body: { expertId: (await server.expert()).id },
  });
  expect(await authorisationOf(third)).toBe('outdated');

  const intake = { ...(await second.read()).intake, ownerName: 'Meera Rao' };
  await second.expert.call(paperworkApi.amend, { params: second.params, body: { intake } });
  expect(await authorisationOf(second)).toBe('not_requested');
});

test('the request states the stamp value of the owner’s state, and the firm can attach the e-stamp', async () => {
  const matter = await assignedMatter(server, { intake: { state: 'Kerala' } });
  const { expert, owner, admin, params, threadId } = matter;
  await admin.call(paperworkApi.setStampValue, { body: { state: 'Kerala', valueInr: 60_000 } });
  const body = { documentId: (await upload(expert, samplePdf(), { threadId })).id };
  await expect(expert.call(paperworkApi.attachStamp, { params, body })).rejects.toMatchObject({
    body: { code: 'nothing_to_sign' },
  });

  await askFor(matter);
  await expert.call(paperworkApi.attachStamp, { params, body });
  await expert.call(paperworkApi.attachStamp, { params, body });
  const { requests, paperwork, timeline } = await matter.read();
  expect(requests.open[0]?.note).toContain('In Kerala it needs a stamp of ₹600.00');
  expect(paperwork.eStampId).toBe(body.documentId);
  expect(timeline.filter(({ title }) => title === 'E-stamp attached')).toHaveLength(1);
  expect((await download(owner, body.documentId)).length).toBeGreaterThan(0);

  await expert.call(requestsApi.detach, { params: { ...params, ...body } });
  expect((await matter.read()).paperwork.eStampId).toBeNull();
});
