import { draftingApi } from '@mohar/domain/drafting/contract';
import { findGaps } from '@mohar/domain/drafting/gaps';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { requestsApi } from '@mohar/domain/requests/contract';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { samplePdf, samplePng, upload } from '@mohar/test/support/documents';
import { firstDraft, wordsOf } from '@mohar/test/support/drafting';
import { SAMPLE_OWNER } from '@mohar/test/support/intakes';
import { assignedMatter, registeredMatter } from '@mohar/test/support/matters';
import { buy } from '@mohar/test/support/orders';
import { pagesOf } from '@mohar/test/support/pdf';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise } from '@mohar/test/support/watch';
import { beforeEach, expect, test } from 'vitest';
import { fileOf } from '@mohar/test/support/papers';
import { outsideRegistration } from '@mohar/test/support/renewals';

const server = await serverForFile();
const TODAY = '2031-03-03';
const IN_USE = { use: 'in_use', firstUsedOn: '2029-03-15' };
const CITED = {
  number: '2345678',
  mark: 'MALNAD GOLD',
  niceClass: 30,
  proprietor: 'Hill Estates',
  status: 'Registered',
  goods: 'Coffee',
};
beforeEach(() => goToDay(server, TODAY));

const deskOf = ({ expert, params }) => expert.call(draftingApi.desk, { params });
const draft = async (...choice: Parameters<typeof firstDraft>) => wordsOf(await firstDraft(...choice));

async function objected(intake: object = {}, citedMarks: object[] = [CITED]) {
  const matter = await docketedMatter(server, { intake: { markText: 'Malnad Mornings', ...intake } });
  await matter.record('examination_report', TODAY, {
    details: { grounds: ['descriptive', 'similar_mark'], citedMarks },
  });
  return matter;
}

test('a reply answers each ground, compares the cited mark and lists only registered marks as coexisting', async () => {
  await advertise(server, [
    { mark: 'MALNAD MIST', proprietor: 'Mist Foods', status: 'Registered' },
    { mark: 'MALNAD RAIN', status: 'Abandoned' },
  ]);
  const reply = await draft(await objected(), 'examination_reply', {
    ticked: 'suggestive,dissimilar,common_part,micronix,durex',
  });
  for (const words of [
    'report of 3 March 2031',
    'section 9(1)(b)',
    'section 11(1)',
    'Hill Estates',
    'MALNAD MIST',
    'J.R. Kapoor',
    'proposed to be used',
  ])
    expect(reply).toContain(words);
  expect(reply).not.toMatch(/MALNAD RAIN|Durex|Amritdhara|9\(1\)\(a\)/);
  expect(findGaps(reply)).toEqual([]);
});

test('a cited mark is completed from all its records, and a status that has changed is a gap', async () => {
  await advertise(server, [{ applicationNo: '3330001', mark: 'HILL TOP', goods: 'Ice cream' }]);
  const matter = await objected({}, [{ number: '3330001' }, { ...CITED, number: '3330002' }]);
  goToDay(server, '2031-03-10');
  await advertise(server, [
    { applicationNo: '3330001', goods: '' },
    { applicationNo: '3330002', status: 'Removed' },
  ]);
  const reply = await draft(matter, 'examination_reply');
  expect(reply).toMatch(/Ice cream.*Advertised on 10 March 2031/s);
  expect(findGaps(reply)).toEqual([
    'The status of No. 3330002: “Registered” in the report, but “Removed” in the register',
  ]);
});

test('no argument is offered that the facts contradict, and an unknown fact is a gap', async () => {
  const twin = await objected({}, [{ ...CITED, mark: 'MALNAD MORNINGS' }, { number: '777' }]);
  expect((await deskOf(twin)).arguments.join()).not.toMatch(/acquired|_use|dissimilar|other_goods|device/);
  await expect(firstDraft(twin, 'examination_reply', { ticked: 'acquired' })).rejects.toMatchObject({
    status: 409,
  });
  const reply = await draft(twin, 'examination_reply');
  expect(reply).not.toContain('differently');
  expect(findGaps(reply)).toContain('The proprietor of No. 777');
  const used = await objected(IN_USE, [{ ...CITED, goods: 'Ice cream' }]);
  expect((await deskOf(used)).arguments).toEqual(
    expect.arrayContaining(['acquired', 'concurrent_use', 'other_goods']),
  );
});

test('a mark in an Indian script is not said to differ in meaning from its own translation', async () => {
  const reading = {
    markText: 'ಬೆಳಗು',
    language: 'Kannada',
    transliteration: 'Belagu',
    translation: 'Daybreak',
  };
  const reply = await draft(await objected(reading, [{ ...CITED, mark: 'DAY BREAK' }]), 'examination_reply');
  expect(reply).toContain('ಬೆಳಗು, read as “Belagu”, meaning “Daybreak”');
  expect(findGaps(reply)).toEqual([expect.stringContaining('Meaning of No. 2345678')]);
});

test('the firm rewords a clause and adds a case, and what users typed stays text', async () => {
  const admin = await server.admin();
  const setPrayer = (text) => admin.call(draftingApi.setClause, { body: { name: 'reply.prayer', text } });
  await expect(setPrayer('Accept {brand}')).rejects.toMatchObject({
    body: { fields: { text: expect.stringContaining('{brand}') } },
  });
  await setPrayer('Kindly accept {mark}.');
  const { authorities } = await admin.call(draftingApi.setAuthority, {
    body: { argument: 'suggestive', citation: 'Ours v Registrar', proposition: 'A hint is enough.' },
  });
  const matter = await objected({ markText: 'चाय <w:b/> & {class} $&' });
  const reply = await draft(matter, 'examination_reply', { ticked: `suggestive,${authorities.at(-1)?.id}` });
  expect(reply).toContain('Kindly accept “चाय <w:b/> & {class} $&”.');
  expect(reply).toContain('A hint is enough. See Ours v Registrar.');
  await setPrayer(null);
  expect(await draft(matter, 'examination_reply')).toContain('rule 33(6)');
});

test('an opposed mark gets papers against the chosen opponent, and the sheets for them', async () => {
  const matter = await docketedMatter(server);
  await matter.record('advertised', TODAY);
  for (const [opponent, oppositionNo] of [
    ['Alpha Foods', '111'],
    ['Beta Teas', '222'],
  ])
    await matter.record('opposed', TODAY, { details: { opponent, oppositionNo } });
  const oppositionId = (await deskOf(matter)).oppositions[1].id;
  await matter.record('hearing_fixed', TODAY, { fixedFor: '2031-04-21', oppositionId });
  const { frames, sheets } = await deskOf(matter);
  expect(frames).toEqual([
    'counter_statement',
    'evidence_affidavit',
    'reliance_letter',
    'adjournment_request',
  ]);
  expect(sheets.map(({ form }) => form)).toEqual(['Form TM-O', 'Form TM-M']);
  const required = ['admits only these facts', 'Rules 46 and 120', 'Copy to: Beta Teas', '21 April 2031'];
  for (const [at, frame] of frames.entries()) {
    const paper = await draft(matter, frame, { oppositionId });
    expect(paper).toContain(required[at]);
    expect(paper).toContain('No. 222');
    expect(paper).not.toContain('Alpha');
  }
  expect(findGaps(await draft(matter, 'adjournment_request'))).toContain('The date of the hearing');
  expect(JSON.stringify(sheets[1].sections[0])).toMatch(/Beta Teas.*"222"/);
  expect((await deskOf(matter)).evidence).toEqual({ yearsToAsk: 1, exhibits: [] });
  goToDay(server, '2031-04-19');
  const expert = await server.signIn(matter.expert.id);
  expect(await draft({ ...matter, expert }, 'adjournment_request', { oppositionId })).toContain(
    'three days ahead',
  );
});

test('proof is asked for year by year, and bound under the numbers that the reply cites', async () => {
  const matter = await objected(IN_USE);
  const { owner, expert, params } = matter;
  await expert.call(draftingApi.askForProof, { params });
  const { open } = (await matter.read()).requests;
  expect(open.map(({ label }) => label.slice(-7))).toEqual(['2028–29', '2029–30', '2030–31']);
  const send = async (request, ...files) => {
    const [first, ...rest] = await Promise.all(files.map(async (file) => (await upload(owner, file)).id));
    await owner.call(requestsApi.answer, {
      params: { ...params, requestId: request.id },
      body: { documentId: first!, furtherPageIds: rest },
    });
  };
  await send(open[2], samplePdf());
  await send(open[0], samplePng(), samplePng());
  await expert.call(draftingApi.askForProof, { params });
  expect((await matter.read()).requests.open).toHaveLength(1);

  const { url } = await expert.call(draftingApi.evidenceLink, { params });
  const [index, ...pages] = await pagesOf(await server.bytesAt(url));
  expect(index).toMatch(/Exhibit 1.*2028–29.*1 to 2.*Exhibit 2.*2030–31.*3/s);
  expect(pages.map((page) => /Exhibit \d, page \d/.exec(page)?.[0])).toEqual([
    'Exhibit 1, page 1',
    'Exhibit 1, page 2',
    'Exhibit 2, page 3',
  ]);
  expect(await draft(matter, 'examination_reply', { ticked: 'acquired,disruptive' })).toContain(
    'Exhibit 2 | Proof of use in FY 2030–31',
  );

  await send(open[1], fileOf('Statement.pdf', '%PDF-1.4 cut short'));
  await expect(expert.call(draftingApi.evidenceLink, { params })).rejects.toThrow(
    '“Statement.pdf” cannot be bound',
  );
});

test('an inventor’s answers, sent in parts, become the specification', async () => {
  const matter = await assignedMatter(server, { type: 'patent' });
  const { owner, params } = matter;
  const figures = [{ documentId: (await upload(owner, samplePng())).id, caption: 'The valve, cut open' }];
  await owner.call(draftingApi.sendDisclosure, { params, body: { problem: 'Drip lines clog.' } });
  await owner.call(draftingApi.sendDisclosure, {
    params,
    body: { solution: 'ಕವಾಟ flushes itself.', figures },
  });
  const frame = await draft(matter, 'specification');
  expect(frame).toMatch(/Background\nDrip lines clog.*Figure 1: The valve, cut open.*ಕವಾಟ flushes itself/s);
  expect(findGaps(frame)).toContain('What is new');
  expect(frame).toContain('Asha Rao | Indian');
});

test('a complete specification starts from the words said for its provisional', async () => {
  const first = await assignedMatter(server, { type: 'patent', intake: { specification: 'provisional' } });
  const { owner, params } = first;
  await owner.call(draftingApi.sendDisclosure, {
    params,
    body: { problem: 'Drip lines clog.', figures: [] },
  });
  await first.move('filed', { applicationNo: '203141000001' });
  const intake = { specification: 'complete', provisionalMatterId: first.id };
  const complete = await assignedMatter(server, { owner, type: 'patent', intake });
  expect(await owner.call(draftingApi.disclosure, { params: complete.params })).toEqual({
    answers: { problem: 'Drip lines clog.' },
  });
});

test('a description is chased until it says the problem, the solution and what is new', async () => {
  const { owner, params } = await assignedMatter(server, { type: 'patent' });
  const news = newsFor(owner);
  const send = (body) => owner.call(draftingApi.sendDisclosure, { params, body });
  const needs = async () => (await owner.call(overviewApi.home)).needs.items.map(({ kind }) => kind);
  const chasesOn = async (day) => {
    goToDay(server, day, '11:00');
    await server.sweep();
    return (await news()).filter((line) => line.startsWith('Your expert needs a description')).length;
  };
  expect(await chasesOn('2031-03-04')).toBe(1);
  await send({ problem: 'Drip lines clog.', solution: 'It flushes itself.', novelty: ' ' });
  expect(await chasesOn('2031-03-07')).toBe(1);
  expect(await needs()).toEqual(['description']);
  await send({ novelty: 'It needs no power.' });
  expect(await chasesOn('2031-03-20')).toBe(0);
  expect(await needs()).toEqual([]);
});

test('a sale gets its deed, with the price left open, and the sheet for TM-P', async () => {
  const { id, owner, expert, threadId } = await registeredMatter(server);
  const sale = {
    ...SAMPLE_OWNER,
    ownerName: 'Ravi Menon',
    change: 'owner',
    registrationId: id,
    applicantType: 'individual',
  };
  const params = {
    matterId: (await buy(server, owner, { grants: 'maintenance', variant: 'owner' }, sale)).matterId!,
  };
  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
  const deed = await draft({ expert, params, threadId }, 'assignment_deed');
  expect(deed).toMatch(/between Asha Rao.*and Ravi Menon.*Roasted coffee beans/s);
  expect(findGaps(deed)).toContain('The price, in figures and words');
  expect((await deskOf({ expert, params })).sheets).toMatchObject([{ form: 'Form TM-P' }]);
});

test('the sheet for TM-R asks for the surcharge once the mark has expired', async () => {
  const expert = await server.expert();
  const { id, owner } = await outsideRegistration(server, { details: { expiresOn: '2031-02-01' } });
  const order = await buy(
    server,
    owner,
    { grants: 'renewal', variant: 'late' },
    { registrationId: id, runsFrom: '2031-02-01' },
  );
  const params = { matterId: order.matterId! };
  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
  const [{ form, sections }] = (await deskOf({ expert, params })).sheets;
  expect([form, sections[0].entries[0].value]).toEqual(['Form TM-R', 'Renewal with surcharge']);
});
