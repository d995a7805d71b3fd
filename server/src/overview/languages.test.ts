import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { docketedMatter, goToDay } from '@mohar/test/support/docket';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import readWorkbook from 'read-excel-file/node';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
const HEADER = 'Title,Type,Number,Class,Registration date,Expiry date';
const sheet = (...lines: string[]) => ({ file: new File([lines.join('\n')], 'marks.csv') });

beforeEach(() => goToDay(server, '2027-01-04'));

async function objectedMark() {
  const mark = await docketedMatter(server);
  goToDay(server, '2027-02-10');
  await mark.record('examination_report', '2027-02-01');
  return { ...mark, owner: mark.owner.speaking('hi') };
}

test('an owner and their expert each read one event in their own language', async () => {
  const { owner, expert, params } = await objectedMark();
  const { timeline } = await expert.call(overviewApi.matter, { params });
  const { id } = timeline.find(({ title }) => title === 'Examination report issued');
  const inHindi = expect.objectContaining({ id, title: 'जाँच रिपोर्ट जारी हुई' });
  expect((await owner.call(overviewApi.matter, { params })).timeline).toContainEqual(inHindi);
  expect((await owner.call(mattersApi.timeline, { params })).items).toContainEqual(inHindi);
});

test('they each read one deadline in their own language, wherever it shows', async () => {
  const { owner, expert, params } = await objectedMark();
  const [english] = (await expert.call(overviewApi.matter, { params })).docket.running;
  expect(english).toMatchObject({
    title: 'Reply to examination report',
    basis: '1 month from 1 Feb 2027 · Trade Marks Rules r.33(4)',
  });
  const home = await owner.call(overviewApi.home);
  const hindi = {
    id: english.id,
    dueOn: '2027-03-01',
    title: 'जाँच रिपोर्ट का जवाब देना',
    basis: '1 फ़रवरी 2027 से 1 महीना · ट्रेडमार्क नियमावली, नियम 33(4)',
    ifMissed: 'रजिस्ट्री आवेदन को छोड़ा हुआ मान सकती है।',
  };
  expect([
    (await owner.call(overviewApi.matter, { params })).docket.running[0],
    (await owner.call(docketApi.list)).items[0],
    home.docket.nearest[0],
  ]).toMatchObject([hindi, hindi, hindi]);
  expect(home.needs.items).toMatchObject([{ kind: 'payment', what: hindi.title }]);
});

test('a calendar feed and a report follow the language that their reader chose', async () => {
  const { owner, expert } = await objectedMark();
  await outsideRegistration(server, { owner, expiresInDays: -10 });
  await server.db.updateTable('users').set({ language: 'hi' }).where('id', '=', owner.id).execute();
  const feedOf = async (person) =>
    (await (await fetch((await person.call(calendarApi.create)).url)).text()).replaceAll('\r\n ', '');
  const hindi = (await feedOf(owner)).match(/^(NAME|SUMMARY|DESCRIPTION):[^\r]*/gm).join('\n');
  expect(hindi).toContain('NAME:मोहर की आख़िरी तारीख़ें');
  expect(hindi).toContain('SUMMARY:जाँच रिपोर्ट का जवाब देना');
  expect(hindi).toContain('SUMMARY:देर से रिन्यूअल: Nilgiri Mist (क्लास 30)');
  expect(hindi).toMatch(/^DESCRIPTION:जाँच रिपोर्ट का जवाब देना: 1 मार्च 2027।.*नियम 33/m);
  expect(await feedOf(expert)).toContain('SUMMARY:Reply to examination report');

  async function reportFor(person) {
    const params = { clientId: owner.id, format: 'xlsx' };
    const { url } = await person.call(portfolioApi.reportLink, { params });
    const [{ data }] = await readWorkbook(await server.bytesAt(url));
    return data.flat();
  }
  expect(await reportFor(owner)).toEqual(expect.arrayContaining(['कब तक', 'जाँच रिपोर्ट का जवाब देना']));
  expect(await reportFor(expert)).toEqual(expect.arrayContaining(['By when', 'Reply to examination report']));
});

test('a sheet’s faults are explained in Hindi, under its English column names', async () => {
  const owner = (await server.applicant()).speaking('hi');
  const good = 'Chai,trademark,4123456,30,05/03/2021,04/11/2029';
  const faulty = 'Masala,trademark,4123457,46,05/03/2021,04/11/2029';
  const { rows } = await owner.call(portfolioApi.preview, sheet(HEADER, good, faulty, good));
  expect(rows.map(({ message }) => message.split('\n').at(-1))).toEqual([
    'Class “46”: क्लास 1 से 45 तक होनी चाहिए',
    expect.stringContaining('4123456 · अवधि 4 नवंबर 2029 तक'),
    'लाइन 2 में भी यही है।',
  ]);
  expect(
    await owner.refusal(portfolioApi.preview, sheet('Title,Type,Class', 'Chai,trademark,30')),
  ).toMatchObject({
    message: 'कॉलम के नामों वाली लाइन में ये नाम नहीं हैं: “Number”।',
  });
});

test('a request in Hindi stores what the same request in English does', async () => {
  async function storedBy(owner) {
    const body = { type: 'trademark', status: 'objected', registrationNo: '7123456', noticeOn: '2027-01-02' };
    const { id: matterId } = await owner.call(renewalsApi.add, { body });
    await owner.call(renewalsApi.correct, {
      params: { matterId },
      body: { ...body, noticeOn: '2027-01-03' },
    });
    await owner.call(portfolioApi.import, sheet(HEADER, ',trademark,4123456,30,05/03/2021,04/11/2029'));
    return server.db
      .selectFrom('matters')
      .innerJoin('timelineEvents as event', 'event.matterId', 'matters.id')
      .leftJoin('deadlines', 'deadlines.matterId', 'matters.id')
      .select(['matters.title', 'entered', 'event.title as event', 'note'])
      .select(['deadlines.title as deadline', 'basis', 'ifMissed'])
      .where('userId', '=', owner.id)
      .orderBy('event.position')
      .orderBy('dueOn')
      .execute();
  }
  const english = await storedBy(await server.applicant());
  expect(english).toContainEqual(
    expect.objectContaining({ title: 'Trademark 7123456', deadline: { id: 'deadlines.examination_reply' } }),
  );
  expect(await storedBy((await server.applicant()).speaking('hi'))).toEqual(english);
});
