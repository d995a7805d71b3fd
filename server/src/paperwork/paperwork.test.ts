import { documentsApi } from '@mohar/domain/documents/contract';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { notificationsApi } from '@mohar/domain/notifications/contract';
import { worded } from '@mohar/domain/wording/worded';
import { changesBetween } from '@mohar/domain/paperwork/amendments';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { progressOfPapers } from '@mohar/domain/paperwork/papers';
import { requestsApi } from '@mohar/domain/requests/contract';
import { samplePdf, samplePng, upload } from '@mohar/test/support/documents';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { assignedMatter, filedMatter, paidMatter } from '@mohar/test/support/matters';
import { printed, sheetOf } from '@mohar/test/support/paperwork';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { describe, expect, test } from 'vitest';

const server = await serverForFile();

const STARTUP_IN_USE = {
  applicantType: 'startup',
  legalForm: 'company',
  ownerName: 'Kaapi Katte Foods Pvt Ltd',
  signatory: 'Asha Rao, Director',
  use: 'in_use',
  firstUsedOn: '2021-03-05',
};

const printoutOf = ({ id }, printout) => ({ params: { matterId: id, printout } });

async function amend(matter, changes, note) {
  const body = { intake: { ...(await matter.read()).intake, ...changes }, note };
  return (await matter.expert.call(paperworkApi.amend, { params: matter.params, body })).amendmentId;
}

const answer = ({ owner, params }, amendmentId, body) =>
  owner.call(paperworkApi.answerAmendment, { params: { ...params, amendmentId }, body });

async function changesShown(matter) {
  const { intake, paperwork } = await matter.read();
  return worded(changesBetween(paperwork.amendment.agreedIntake, intake));
}

const refusalOf = (call) =>
  call.then(
    () => 'not refused',
    ({ status, body }) => ({ status, ...body }),
  );

const noticeTitles = async (person) =>
  (await person.call(notificationsApi.list, { query: {} })).items.map(({ title }) => title);

test('the next filing starts from the last owner', async () => {
  const owner = await server.applicant();
  expect(await owner.call(paperworkApi.lastOwner)).toEqual({ owner: null, recent: [] });
  await paidMatter(server, { owner, intake: STARTUP_IN_USE });
  await paidMatter(server, { owner, type: 'copyright' });
  expect(await owner.call(paperworkApi.lastOwner)).toEqual({
    owner: SAMPLE_OWNER,
    recent: [SAMPLE_OWNER, expect.objectContaining({ applicantType: 'startup' })],
  });
});

describe('papers', () => {
  test('one call requests each needed paper once, and again only if it was cancelled', async () => {
    const { owner, expert, params, read } = await assignedMatter(server, { intake: STARTUP_IN_USE });
    const requestAll = () => expert.call(paperworkApi.requestPapers, { params });
    const progress = async () => {
      const detail = await read();
      return progressOfPapers(detail, detail.paperwork.paperRequests).map(({ progress }) => progress);
    };
    await Promise.all([requestAll(), requestAll()]);

    const requests = await server.db
      .selectFrom('documentRequests')
      .selectAll()
      .where('matterId', '=', params.matterId)
      .orderBy('position')
      .execute();
    expect(requests.map(({ paper }) => paper)).toEqual([
      'authorisation',
      'affidavit',
      'proof_of_use',
      'startup_certificate',
    ]);
    expect((await read()).status).toBe('info_needed');

    const scan = await upload(owner, samplePdf());
    await owner.call(requestsApi.answer, {
      params: { ...params, requestId: requests[0].id },
      body: { documentId: scan.id },
    });
    await expert.call(requestsApi.cancel, { params: { ...params, requestId: requests[1].id } });
    expect(await progress()).toEqual(['received', 'not_requested', 'requested', 'requested']);
    await requestAll();
    expect(await progress()).toEqual(['received', 'requested', 'requested', 'requested']);
  });

  test('the authorisation and affidavit come filled in', async () => {
    const matter = await assignedMatter(server, { intake: STARTUP_IN_USE });
    const authorisation = await printed(server, matter.owner, matter, 'authorisation');
    expect(authorisation).toContain('The Registrar of Trade Marks, Chennai');
    expect(authorisation).toContain('Meera Iyer, Advocate D/1234/2015');
    expect(authorisation).toContain('the word mark “Kaapi Katte” in class 30');
    expect(authorisation).toContain('Asha Rao, Director For Kaapi Katte Foods Pvt Ltd');
    const affidavit = await printed(server, matter.owner, matter, 'affidavit');
    expect(affidavit).toContain('first used that mark in India on 5 March 2021');
    for (const paper of [authorisation, affidavit])
      expect(paper).toMatch(/^The space above is for the stamp/);
  });

  test('an author who is not the applicant gets a no-objection letter', async () => {
    const intake = { author: 'Ravi Menon', authorIsApplicant: false, authorAddress: '2 Fort Road, Kochi' };
    const matter = await assignedMatter(server, { type: 'copyright', intake });
    const letter = await printed(server, matter.owner, matter, 'no_objection');
    expect(letter).toContain('Ravi Menon 2 Fort Road, Kochi');
    expect(letter).toContain('no objection to Asha Rao');
    expect(await sheetOf(matter)).toMatchObject({
      Applicant: { 'Interest in the copyright': 'Owner' },
      Work: { 'Class of work': 'Literary work', Title: 'Monsoon Letters' },
      'Rights and fee': { 'Government fee collected': '₹500.00' },
    });
  });

  test('a link is given only to those it is for, and lapses', async () => {
    const matter = await assignedMatter(server);
    const statusFor = async (person, printout, of = matter) =>
      (await person.refusal(paperworkApi.printoutLink, printoutOf(of, printout))).status;
    expect(await statusFor(await server.applicant(), 'authorisation')).toBe(404);
    expect(await statusFor(await server.expert(), 'filing_sheet')).toBe(404);
    expect(await statusFor(matter.owner, 'filing_sheet')).toBe(404);
    expect(await statusFor(matter.owner, 'affidavit')).toBe(404);
    expect(
      await statusFor(
        matter.owner,
        'authorisation',
        await paidMatter(server, { owner: matter.owner, type: 'patent' }),
      ),
    ).toBe(409);

    const { url } = await matter.owner.call(paperworkApi.printoutLink, printoutOf(matter, 'authorisation'));
    expect((await fetch(server.url + url.replace('authorisation', 'filing_sheet'))).status).toBe(403);
    server.clock.advance(15 * MINUTE_MS);
    expect((await fetch(server.url + url)).status).toBe(403);
  });
});

describe('filing sheet', () => {
  test("follows Form TM-A's order, on screen and as a PDF", async () => {
    const matter = await assignedMatter(server, { intake: { ...STARTUP_IN_USE, state: 'Rajasthan' } });
    const sheet = await sheetOf(matter);
    expect(Object.keys(sheet)).toEqual([
      'Nature of the application',
      'Applicant',
      'Agent and address for service',
      'Mark',
      'Goods or services',
      'Statement of use',
    ]);
    expect(sheet['Nature of the application']).toMatchObject({
      'Filed as': 'Startup',
      'Appropriate office': 'Ahmedabad',
    });
    expect(sheet['Statement of use']).toEqual({ 'Used since': '05/03/2021' });
    expect(await printed(server, matter.expert, matter, 'filing_sheet')).toContain(
      'Government fee collected ₹4,500.00',
    );
  });

  test('cites the provisional that a complete specification continues', async () => {
    const { id, owner } = await filedMatter(server, {
      type: 'patent',
      intake: { specification: 'provisional' },
      applicationNo: '202741000123',
    });
    const intake = { specification: 'complete', provisionalMatterId: id, state: 'Rajasthan' };
    expect(await sheetOf(await assignedMatter(server, { owner, type: 'patent', intake }))).toMatchObject({
      'Type of application': { 'Appropriate office': 'Delhi', 'Government fee collected': '₹5,600.00' },
      'Inventor 1': { Name: 'Asha Rao', Nationality: 'Indian' },
      Specification: { Kind: 'Complete', 'Provisional application number': '202741000123' },
    });
  });
});

describe('amendments', () => {
  test('the applicant sees every change since the last approval, and the timeline records each step', async () => {
    const matter = await assignedMatter(server);
    const first = await amend(matter, { markText: 'KAAPI KATTE' }, 'Capitals cover every style');
    expect(await changesShown(matter)).toEqual([{ label: 'Mark', from: 'Kaapi Katte', to: 'KAAPI KATTE' }]);
    expect(await noticeTitles(matter.owner)).toContain('Changes for you to approve');

    expect(await refusalOf(answer(matter, first, { approves: false }))).toMatchObject({
      fields: { askedChange: 'Say what should change' },
    });
    await answer(matter, first, { approves: false, askedChange: 'We run cafés' });
    expect(await noticeTitles(matter.expert)).toContain('Change asked for');

    const second = await amend(matter, { niceClass: '43' });
    expect((await changesShown(matter)).map(({ label }) => label)).toEqual(['Mark', 'Class']);
    expect(await refusalOf(answer(matter, first, { approves: true }))).toMatchObject({ status: 409 });
    await answer(matter, second, { approves: true });

    const { title, niceClass, timeline } = await matter.read();
    expect([title, niceClass]).toEqual(['KAAPI KATTE', 43]);
    expect(timeline.slice(0, 4).reverse()).toMatchObject([
      {
        title: 'Particulars amended',
        note: 'Mark: KAAPI KATTE (was Kaapi Katte)\nCapitals cover every style',
      },
      { title: 'Change asked for', note: 'We run cafés' },
      { title: 'Particulars amended' },
      { title: 'Amendment approved', actorName: 'Asha Rao' },
    ]);

    await amend(matter, { pin: '560001' });
    expect((await changesShown(matter)).map(({ label }) => label)).toEqual(["Owner's address"]);
  });

  test('filing needs no approval, and makes the particulars final', async () => {
    const matter = await assignedMatter(server);
    await amend(matter, { description: 'Coffee; tea; cocoa' });
    expect((await sheetOf(matter))['Goods or services'].Description).toBe('Coffee; tea; cocoa');
    await matter.move('filed', { applicationNo: '5123456' });
    expect(await refusalOf(amend(matter, { niceClass: 29 }))).toMatchObject({ code: 'particulars_final' });
  });

  test('a replaced logo counts as a change, is held in the filing, and frees the old one', async () => {
    const owner = await server.applicant();
    const sketch = await upload(owner, samplePng());
    const matter = await assignedMatter(server, { owner, intake: { logoDocumentId: sketch.id } });
    const redrawn = await upload(matter.expert, samplePng(), { threadId: matter.threadId });
    await amend(matter, { logoDocumentId: redrawn.id });
    expect(await changesShown(matter)).toEqual([
      { label: 'Logo', from: 'Attached', to: 'Replaced. See Documents' },
    ]);

    const params = { ...matter.params, documentId: redrawn.id };
    expect(await matter.expert.refusal(requestsApi.detach, { params })).toMatchObject({
      code: 'not_detachable',
    });
    await owner.call(documentsApi.remove, { params: { documentId: sketch.id } });
    expect((await matter.read()).requests.documents).toMatchObject([{ id: redrawn.id, inFiling: true }]);
  });

  test('a refused amendment changes nothing', async () => {
    const matter = await assignedMatter(server, { type: 'patent' });
    const before = await matter.read();
    const unshared = await upload(matter.owner, samplePng());
    const refused = (changes) => refusalOf(amend(matter, changes));
    expect(await refused({})).toMatchObject({ code: 'nothing_changed' });
    expect(await refused({ pin: '12' })).toMatchObject({ fields: { pin: 'Enter the 6-digit PIN code' } });
    expect(await refused({ specification: 'provisional' })).toMatchObject({ status: 400 });
    expect(await refused({ drawingDocumentIds: [unshared.id] })).toMatchObject({ status: 404 });
    expect(
      await refusalOf(amend({ ...matter, expert: await server.expert() }, { title: 'Mine' })),
    ).toMatchObject({ status: 404 });
    expect(await matter.read()).toEqual(before);
  });
});

test("the applicant sees a patent's legal checklist", async () => {
  const { owner, expert, params, read } = await assignedMatter(server, { type: 'patent' });
  const save = (body, to = params) => expert.call(paperworkApi.saveChecklist, { params: to, body });
  const findings = {
    novelty: { verdict: 'met' },
    subjectMatter: { verdict: 'concern', note: 'Reads as a method' },
  };

  expect(await refusalOf(save({ novelty: { verdict: 'concern' } }))).toMatchObject({
    fields: { 'novelty.note': 'Say what the concern is' },
  });
  expect(await refusalOf(save(findings, (await assignedMatter(server, { expert })).params))).toMatchObject({
    status: 404,
  });
  await save(findings);
  await save(findings);

  const { paperwork, timeline } = await read();
  expect(paperwork.checklist.findings).toMatchObject({ ...findings, rightToApply: { verdict: 'unchecked' } });
  expect(timeline.filter(({ kind }) => kind === 'entry')).toMatchObject([
    { note: '1 of 7 requirements met, 1 concern' },
  ]);
  expect(await noticeTitles(owner)).toContain('Legal checklist recorded');
});
