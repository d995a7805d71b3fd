import { VIEWS } from '@mohar/domain/designs/views';
import { documentsApi } from '@mohar/domain/documents/contract';
import { SECOND_MS } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import { ordersApi } from '@mohar/domain/orders/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { renewalStanding } from '@mohar/domain/renewals/standing';
import { sampleDesign, uploadViews } from '@mohar/test/support/designs';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { upload } from '@mohar/test/support/documents';
import { assignedMatter, paidMatter, registeredMatter } from '@mohar/test/support/matters';
import { buy, orderBody } from '@mohar/test/support/orders';
import { printed, sheetOf } from '@mohar/test/support/paperwork';
import { pagesOf } from '@mohar/test/support/pdf';
import { trackedApplication } from '@mohar/test/support/portfolio';
import { buyRenewal, completeWork, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await serverForFile();
const DESIGN = { type: 'design' } as const;
const PRIORITY = {
  claimsPriority: true,
  priorityCountry: 'Japan',
  priorityNo: 'D-1',
  priorityOn: '2026-10-01',
};

beforeEach(() => goToDay(server, '2027-01-11'));

async function quote(owner, changes, feeTier = 'small') {
  const wanted = { grants: 'filing', variant: 'design', feeTier };
  return owner.call(ordersApi.quote, { body: await orderBody(server, wanted, sampleDesign(changes)) });
}

const faultsOf = (refused) =>
  refused.then(
    () => ({}),
    (refusal) => refusal.body.fields,
  );

async function sheetsOf({ owner, id }) {
  const params = { matterId: id, printout: 'representation' };
  const { url } = await owner.call(paperworkApi.printoutLink, { params });
  return server.bytesAt(url);
}

describe('ordering', () => {
  test('the price follows the applicant, and an earlier showing is warned of', async () => {
    const owner = await server.applicant();
    const views = await uploadViews(owner);
    expect(await quote(owner, views)).toMatchObject({ fees: { amountInr: 499900 }, warning: null });
    const company = { ...views, applicantType: 'other', legalForm: 'company' };
    await expect(quote(owner, company)).rejects.toThrow('pays the full government fee');
    expect(await quote(owner, company, 'other')).toMatchObject({ fees: { amountInr: 799900 } });

    const shown = { ...views, disclosed: true, disclosedOn: '2026-11-01', disclosedHow: 'On our website' };
    expect((await quote(owner, shown)).warning).toContain('usually bars its registration');
    expect((await quote(owner, { ...shown, ...PRIORITY })).warning).toBeNull();
    expect((await quote(owner, { ...shown, ...PRIORITY, disclosedOn: '2026-09-30' })).warning).toContain(
      'bars',
    );
  });

  test('a missing, repeated, deleted or non-picture view is refused at that view', async () => {
    const owner = await server.applicant();
    const views = await uploadViews(owner, ['perspective', 'front', 'top']);
    const faults = (changes) => faultsOf(quote(owner, { ...views, ...changes }));
    expect(await faults({ frontDocumentId: null })).toEqual({
      frontDocumentId: 'Add a picture of this view',
    });
    expect(await faults({ rearDocumentId: views.frontDocumentId })).toEqual({
      rearDocumentId: expect.stringContaining('already under “Front view”'),
    });
    expect(await faults({ leftDocumentId: (await upload(owner)).id })).toEqual({
      leftDocumentId: 'This must be a JPG or PNG picture',
    });
    await owner.call(documentsApi.remove, { params: { documentId: views.topDocumentId } });
    expect(await faults({})).toEqual({ topDocumentId: expect.stringContaining('no longer in your vault') });
    expect(await faults({ novelty: 'flat', perspectiveDocumentId: null })).toEqual({});
  });

  test('the same design is sold once, but another of the same name is only queried', async () => {
    const { owner } = await paidMatter(server, DESIGN);
    const views = await uploadViews(owner);
    await expect(quote(owner, views)).rejects.toThrow('already paid');
    const { rearDocumentId } = await uploadViews(owner, ['rear']);
    const another = await quote(owner, { ...views, frontDocumentId: rearDocumentId });
    expect(another.warning).toContain('only if this one looks different');
  });

  test('a trademark agent gets neither the application nor its renewal', async () => {
    const agent = await server.expert({ credential: 'trademark_agent', credentialNo: '4321' });
    const matter = await paidMatter(server, DESIGN);
    const outside = await outsideRegistration(server, { details: DESIGN });
    const admin = await server.admin();
    for (const matterId of [matter.id, (await buyRenewal(server, outside)).matterId])
      await expect(
        admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: agent.id } }),
      ).rejects.toThrow('not qualified');
    await server.expert({ name: 'Anil Bose', credential: 'patent_agent', credentialNo: 'IN/PA-1234' });
    server.clock.advance(server.settings.autoAssignSeconds * SECOND_MS);
    await server.sweep();
    expect((await matter.read()).expert).toMatchObject({ name: 'Anil Bose' });
  });
});

describe('papers', () => {
  test('each view has one numbered sheet with the statements, however long the names', async () => {
    const owner = await server.applicant();
    const intake = {
      ...(await uploadViews(owner, VIEWS)),
      article: 'Ghee jar '.repeat(11).trim(),
      ownerName: 'Asha Rao '.repeat(16).trim(),
    };
    const pages = await pagesOf(await sheetsOf(await assignedMatter(server, { ...DESIGN, owner, intake })));
    expect(
      pages.map((page) =>
        /Total sheets: 7.* Sheet no\. (\d).*? ([A-Z ]+) VIEW/.exec(page)?.slice(1).join(' '),
      ),
    ).toEqual(['1 PERSPECTIVE', '2 FRONT', '3 REAR', '4 LEFT SIDE', '5 RIGHT SIDE', '6 TOP', '7 BOTTOM']);
    for (const page of pages)
      expect(page).toMatch(
        /Asha Rao.*novelty resides in the shape and configuration.*mechanism.*trade marks.*colour.*Meera Iyer/,
      );
  });

  test('a phone’s photograph is printed upright, at a size for paper, without its hidden notes', async () => {
    const owner = await server.applicant();
    const photo = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { ImageDescription: 'Taken at home' } })
      .jpeg()
      .toBuffer();
    const { id } = await upload(owner, new File([photo], 'print.jpg'));
    const intake = { novelty: 'flat', claimsColours: true, frontDocumentId: id };
    const pdf = await sheetsOf(await assignedMatter(server, { ...DESIGN, owner, intake }));
    expect(pdf.toString('latin1')).toMatch(/\/Width 1500\s+\/Height 2000/);
    expect([photo, pdf].map((bytes) => bytes.includes('Taken at home'))).toEqual([true, false]);
    const pages = await pagesOf(pdf);
    expect(pages).toEqual([expect.stringContaining('and in the composition of colours')]);
    expect(pages[0]).not.toContain('use of any colour');
  });

  test('an amendment adds views and the class, and a damaged picture is named', async () => {
    const matter = await assignedMatter(server, { ...DESIGN, intake: { locarno: '' } });
    const { owner, expert, params, threadId } = matter;
    const { intake } = await matter.read();
    const amend = async (file) =>
      expert.call(paperworkApi.amend, {
        params,
        body: {
          intake: { ...intake, locarno: '9.3', topDocumentId: (await upload(expert, file, { threadId })).id },
        },
      });
    expect((await sheetOf(matter)).Application.Class).toContain('Not chosen');
    expect(await faultsOf(amend(undefined))).toEqual({ topDocumentId: 'This must be a JPG or PNG picture' });

    const top = await sharp({ create: { width: 900, height: 900, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    await amend(new File([Buffer.from(top).fill(7, 200, 900)], 'top.png'));
    await expect(sheetsOf(matter)).rejects.toThrow('“Top view” cannot be printed');
    await amend(new File([top], 'top.png'));
    expect(await pagesOf(await sheetsOf(matter))).toHaveLength(3);
    expect((await sheetOf(matter)).Application).toEqual({
      Class: '09',
      Subclass: '03',
      'Government fee collected': '₹1,000.00',
    });
    expect(await printed(server, owner, matter, 'authorisation')).toMatch(
      /Form 21.*Controller of Designs.*“Ghee jar” in class 09-03/,
    );
  });

  test('a mark has no sheets', async () => {
    await expect(sheetsOf(await assignedMatter(server))).rejects.toMatchObject({ status: 404 });
  });
});

describe('objections', () => {
  test('a late report leaves less than its three months, and a reply meets both dates', async () => {
    const { id, owner, due, docket, record, read } = await docketedMatter(server, DESIGN);
    goToDay(server, '2027-06-01');
    await record('first_examination_report', '2027-05-31', { details: { grounds: ['design_sheets'] } });
    const forExpert = async () => (await docket()).running.filter(({ party }) => party === 'expert');
    expect((await read()).status).toBe('objected');
    await buy(
      server,
      owner,
      { grants: 'add_on', variant: 'examination_reply', serviceType: 'design' },
      { matterId: id },
    );
    expect(await forExpert()).toMatchObject([
      { dueOn: '2027-07-11', title: 'Clear every objection' },
      { dueOn: '2027-08-31', title: 'Reply to examination report', isCovered: true },
    ]);
    await record('reply_filed', '2027-06-01');
    expect(await forExpert()).toEqual([]);
    goToDay(server, '2027-08-01');
    await record('adverse_order', '2027-08-01');
    expect(await due()).toEqual(['2027-11-01 Appeal to the High Court']);
  });

  test('a further objection brings back the six months from filing, unless they are over', async () => {
    const { due, record } = await docketedMatter(server, DESIGN);
    goToDay(server, '2027-06-20');
    await record('first_examination_report', '2027-03-01');
    await record('reply_filed', '2027-04-01');
    await record('office_query', '2027-06-20', { fixedFor: '2027-07-20' });
    expect(await due()).toContain('2027-07-11 Clear every objection');
    goToDay(server, '2027-08-01');
    await record('reply_filed', '2027-07-01');
    await record('office_query', '2027-08-01', { fixedFor: '2027-09-01' });
    expect(await due()).toEqual([expect.stringContaining('2027-09-01')]);
  });
});

describe('the term', () => {
  test('it runs ten years from a priority date', async () => {
    const { read } = await registeredMatter(server, { ...DESIGN, intake: PRIORITY });
    expect((await read()).expiresOn).toBe('2036-10-01');
  });

  test('it is extended once, by five years, and a take-back undoes that', async () => {
    const details = { ...DESIGN, registeredOn: '2017-03-01', expiresOn: '2027-03-01' };
    const design = await outsideRegistration(server, { details });
    const order = await buyRenewal(server, design, 'other');
    expect(order).toMatchObject({ amountInr: 929900, govFeeInr: 800000 });
    const expert = await server.expert();
    await completeWork(server, expert, order.matterId);
    expect((await design.read()).expiresOn).toBe('2032-03-01');
    expect(renewalStanding(await design.read(), '2032-01-01')).toBeNull();

    await expert.call(mattersApi.takeBack, {
      params: { matterId: order.matterId },
      body: { status: 'registered', reason: 'Too soon' },
    });
    expect((await design.read()).expiresOn).toBe('2027-03-01');
  });

  test('reminders run up to expiry, and restoration begins the very next day', async () => {
    const details = {
      ...DESIGN,
      title: 'Jar',
      status: 'registered',
      filedOn: '2017-08-01',
      registeredOn: null,
      expiresOn: '2027-08-01',
    };
    const design = await outsideRegistration(server, { details });
    const news = newsFor(design.owner);
    async function newsOn(day) {
      goToDay(server, day);
      await server.sweep();
      return news();
    }
    expect(await newsOn('2027-02-02')).toEqual([
      expect.stringMatching(/^Renewal due in 180 days: Jar.*no grace period/),
    ]);
    expect(await newsOn('2027-07-25')).toEqual([expect.stringContaining('Renewal due in 7 days')]);
    expect(await newsOn('2027-08-01')).toEqual([]);
    expect(await newsOn('2027-08-02')).toEqual([expect.stringMatching(/^Restoration due.*until 1 Aug 2028/)]);

    const order = await buyRenewal(server, design);
    expect(order).toMatchObject({ amountInr: 529900, govFeeInr: 400000 });
    await completeWork(server, await server.expert(), order.matterId);
    expect((await design.read()).expiresOn).toBe('2032-08-01');
  });
});

test('an entered design keeps its class, which can be corrected', async () => {
  const design = await trackedApplication(server, {
    details: { ...DESIGN, registrationNo: '412345-001', status: 'pending', locarno: '9/3' },
  });
  expect((await design.read()).portfolio.locarno).toBe('09-03');
  await design.update({ locarno: 'Class 7' });
  expect((await design.read()).portfolio.locarno).toBe('07');
});
