import { clientsApi } from '@mohar/domain/clients/contract';
import { consoleApi } from '@mohar/domain/console/contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { say } from '@mohar/test/support/chat';
import { assignedMatter, filedMatter } from '@mohar/test/support/matters';
import { textOf } from '@mohar/test/support/pdf';
import { signUpAs, trackedApplication } from '@mohar/test/support/portfolio';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { paralegalOf } from '@mohar/test/support/teams';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
const HEADER =
  'Client,Contact,Trademark,Application No,Class,Status,Exam report date,Valid upto,Attorney,Contact person';

const sheet = (rows, choices = {}, update = true) => ({
  file: new File([[HEADER, ...rows].join('\n')], 'firm.csv'),
  query: { choices: JSON.stringify(choices), update },
});
const titles = async (person) => (await person.call(mattersApi.list)).items.map(({ title }) => title).sort();
const clientsOf = async (staff) => (await staff.call(clientsApi.list)).items;
const mattersOf = async (staff, { id }) =>
  (await staff.call(clientsApi.matters, { params: { clientId: id } })).items;
const inviting = ({ id }, body = {}) => ({ params: { clientId: id }, body });
const sentTo = (...addresses) => server.inbox.messages.filter(({ to }) => addresses.includes(to));
const lastImport = async (person) => ({
  params: { portfolioImportId: (await person.call(portfolioApi.imports)).items[0].id },
});

beforeEach(() => server.clock.set('2027-01-15T10:00:00+05:30'));

test('a client hears nothing until invited, and then proving the number opens exactly their portfolio', async () => {
  const expert = await server.expert();
  await expert.call(
    portfolioApi.import,
    sheet([
      'Rao Foods Pvt Ltd,Mr Rao: 61000 00001 / rao@example.com,Rao Tea,5100001,30,Objected,05/01/2027,,',
      'M/s RAO FOODS PRIVATE LIMITED,,Rao Mess,5100002,43,Registered,,01/02/2027,',
      'Gill Agro,6100000002,Gill Gold,5100003,31,Opposed,,,',
    ]),
  );
  const [gill, rao] = await clientsOf(expert);
  expect([gill, rao]).toMatchObject([
    { matters: 1, undated: 1 },
    { matters: 2, email: 'rao@example.com', standing: 'uninvited' },
  ]);
  const [, tea] = await mattersOf(expert, rao);
  const { threadId, docket } = await expert.call(overviewApi.matter, { params: { matterId: tea.id } });
  expect(docket.running).toMatchObject([{ dueOn: '2027-02-05', party: 'expert', isCovered: null }]);
  await say(expert, threadId, 'We are drafting the reply.');
  server.clock.set('2027-01-29T10:00:00+05:30');
  await server.sweep();
  expect(sentTo(rao.phone, rao.email, gill.phone, '')).toEqual([]);

  expect(await titles(await signUpAs(server, gill.phone, 'Gill Agro'))).toEqual([]);
  expect(await expert.call(clientsApi.inviteAll)).toEqual({ invited: 2, heldBack: 0 });
  expect((await expert.refusal(clientsApi.invite, inviting(rao))).code).toBe('just_invited');
  await server.settle();
  expect(sentTo(rao.phone, rao.email).map(({ text }) => /Rao/.test(text))).toEqual([false, false]);

  const asha = await signUpAs(server, rao.phone, 'Asha Rao');
  expect(await titles(asha)).toEqual(['Rao Mess', 'Rao Tea']);
  expect((await asha.call(docketApi.list)).items).toHaveLength(2);
  expect((await asha.refusal(renewalsApi.remove, { params: { matterId: tea.id } })).code).toBe('with_expert');
  expect(await clientsOf(expert)).toMatchObject([
    { name: 'Gill Agro', standing: 'joined', matters: 1 },
    { id: asha.id, businessName: 'Rao Foods Pvt Ltd', standing: 'joined' },
  ]);
});

test('a number in another name is queried first, and shows that person nothing until they are invited', async () => {
  const [expert, stranger] = [await server.expert(), await server.applicant({ name: 'Vikram Sethi' })];
  const rows = [
    `Bose Looms,${stranger.user.phone},Bose Silk,5200001,24,Accepted,,,`,
    `Sethi Steel,${stranger.user.phone},Sethi Rod,5200002,6,Accepted,,,`,
  ];
  const { counts, questions } = await expert.call(portfolioApi.import, sheet(rows));
  expect([counts.queried, await clientsOf(expert)]).toEqual([2, []]);
  expect(questions[0].message).toContain('V••••• S••••');

  await expert.call(
    portfolioApi.import,
    sheet(rows, { otherClient: [questions[0].key], sameClient: [questions[1].key] }),
  );
  expect(await titles(stranger)).toEqual([]);
  expect(await expert.call(portfolioApi.import, sheet(rows))).toMatchObject({
    counts: { known: 2 },
    questions: [],
  });

  const [bose, sethi] = await clientsOf(expert);
  await expert.call(clientsApi.invite, inviting(sethi, { isSameClient: true }));
  expect(await titles(stranger)).toEqual(['Sethi Rod']);
  expect(bose.phone).toBeNull();
  await expert.call(clientsApi.change, {
    params: { clientId: bose.id },
    body: { name: bose.name, phone: stranger.user.phone },
  });
  expect(await expert.call(clientsApi.inviteAll)).toEqual({ invited: 0, heldBack: 1 });
  expect((await expert.refusal(clientsApi.invite, inviting(bose))).code).toBe('other_name');
  await expert.call(clientsApi.invite, inviting(bose, { isSameClient: true }));
  expect(await titles(stranger)).toEqual(['Bose Silk', 'Sethi Rod']);
});

test('an import shows marks at once only to the firm’s own client, under their own name and number', async () => {
  const expert = await server.expert();
  const [newcomer, contact, client] = await Promise.all(
    ['Nila Sen', 'Suresh Jain', 'Om Vora'].map((name) => server.applicant({ name })),
  );
  await assignedMatter(server, { expert, owner: contact });
  const { applicationNo } = await filedMatter(server, { expert, owner: client });
  const rows = [
    `Nila Sen,${newcomer.user.phone},Nila Blue,5210001,2,Accepted,,,`,
    `Ganga Mills,${contact.user.phone},Ganga Atta,5210002,30,Accepted,,,,Suresh Jain`,
    `Om Vora,${client.user.phone},Om Oil,5210003,29,Accepted,,,`,
    `Om Vora,,Kaapi Katte,${applicationNo},30,Formalities Chk Pass,,,`,
  ];
  expect(await expert.call(portfolioApi.import, sheet(rows))).toMatchObject({ questions: [], newClients: 2 });
  const seen = () => Promise.all([newcomer, contact, client].map(titles));
  expect(await seen()).toEqual([[], ['Kaapi Katte'], ['Kaapi Katte', 'Om Oil']]);

  expect(await expert.call(clientsApi.inviteAll)).toEqual({ invited: 1, heldBack: 1 });
  const [ganga] = await clientsOf(expert);
  await expert.call(clientsApi.invite, inviting(ganga, { isSameClient: true }));
  // Whoever signed up for a company is not thereby every client of that name.
  await expert.call(portfolioApi.import, sheet([...rows, 'Suresh Jain,,Jain Ghee,5210004,29,Accepted,,,']));
  expect(await seen()).toEqual([['Nila Blue'], ['Ganga Atta', 'Kaapi Katte'], ['Kaapi Katte', 'Om Oil']]);
});

test('staff get every client’s number, and each of their searches takes a number as it is written', async () => {
  const { expert, owner } = await assignedMatter(server);
  const file = new File(
    [
      'Client,Mobile,Trademark,Application No,Class,Status,Exam report date,Our ref\n' +
        'Pine Inks,6100000071,Pine Blue,9335554,2,Objected,05/01/2027,TM/771',
    ],
    'firm.csv',
  );
  await expert.call(portfolioApi.import, { file });
  for (const search of ['No. 9335554', 'tm/771', 'inks blue']) {
    const found = [
      await expert.call(consoleApi.queue, { query: { search } }),
      await expert.call(clientsApi.list, { query: { search } }),
      await expert.call(docketApi.list, { query: { client: search } }),
    ];
    expect(found.map(({ items }) => items.length)).toEqual([1, 1, 1]);
  }
  const [{ matter }] = (await expert.call(docketApi.list)).items;
  expect((await expert.call(overviewApi.matter, { params: { matterId: matter.id } })).client).toMatchObject({
    phone: '+916100000071',
  });
  const { phone } = owner.user;
  expect((await expert.call(clientsApi.list, { query: { search: phone.slice(3) } })).items).toMatchObject([
    { id: owner.id, phone },
  ]);
});

test('undoing an import forgets the answers and numbers that it brought', async () => {
  const [expert, stranger] = [await server.expert(), await server.applicant({ name: 'Tara Menon' })];
  const rows = (phone) => [`Oak Mills,${phone},Oak Atta,5900001,30,Accepted,,,`];
  const slip = rows(stranger.user.phone);
  const { questions } = await expert.call(portfolioApi.import, sheet(slip));
  await expert.call(portfolioApi.import, sheet(slip, { sameClient: [questions[0].key] }));
  await expert.call(portfolioApi.undo, await lastImport(expert));
  await expert.call(portfolioApi.import, sheet(rows('')));
  expect(await titles(stranger)).toEqual([]);

  await expert.call(portfolioApi.import, sheet(['Oak Mills,6100000091,Oak Rava,5900002,30,Accepted,,,']));
  await expert.call(portfolioApi.undo, await lastImport(expert));
  expect(await clientsOf(expert)).toMatchObject([{ name: 'Oak Mills', phone: null, matters: 1 }]);
});

test('another word for the same stage keeps the deadline when its date cell is empty', async () => {
  const expert = await server.expert();
  for (const standing of ['Exam Report Issued,05/01/2027', 'Objected,'])
    await expert.call(portfolioApi.import, sheet([`Elm Inks,,Elm Blue,5900011,2,${standing},,`]));
  expect((await expert.call(docketApi.list)).items).toMatchObject([{ dueOn: '2027-02-05' }]);
});

test('within one sheet, a shared number or a second number is queried, and a corrected number ends its invitation', async () => {
  const expert = await server.expert();
  const { questions } = await expert.call(
    portfolioApi.import,
    sheet([
      'Jain Tiles,6100000012,Slip,5300001,19,Accepted,,,',
      'Jain Tiles,6100000011,One,5300002,19,Accepted,,,',
      'Jain Tiles,6100000011,Two,5300003,19,Accepted,,,',
      'Kaul Tea,6100000011,Three,5300004,30,Accepted,,,',
    ]),
  );
  expect(questions.map(({ name }) => name)).toEqual(['Jain Tiles', 'Kaul Tea']);
  const [jain] = await clientsOf(expert);
  await expert.call(clientsApi.invite, inviting(jain));
  await expert.call(clientsApi.change, {
    params: { clientId: jain.id },
    body: { name: jain.name, phone: '6100000013' },
  });
  expect(await titles(await signUpAs(server, jain.phone, 'Jain Tiles'))).toEqual([]);
});

test('importing again updates and never doubles, and an import is undone only while untouched', async () => {
  const [expert, other] = [await server.expert(), await server.expert({ name: 'Zoya Qureshi' })];
  const clerk = await paralegalOf(server, expert);
  const rows = (status) => [
    `Das Dairy,6100000021,Das Ghee,5400001,29,${status},05/01/2027,,`,
    'Das Dairy,,Das Curd,5400002,29,Accepted,,,Adv. Z. Qureshi',
  ];
  await clerk.call(portfolioApi.import, sheet(rows('Objected')));
  await clerk.call(portfolioApi.undo, await lastImport(clerk));
  expect([await clientsOf(expert), (await expert.call(consoleApi.queue)).items]).toEqual([[], []]);

  await Promise.all([1, 2].map(() => clerk.call(portfolioApi.import, sheet(rows('Objected')))));
  const [das] = await clientsOf(clerk);
  const first = await lastImport(clerk);
  expect(await mattersOf(other, das)).toMatchObject([{ title: 'Das Curd' }]);
  expect((await clerk.call(portfolioApi.import, sheet(rows('Reply filed')))).counts).toMatchObject({
    differs: 1,
    known: 1,
  });
  expect((await expert.call(docketApi.list)).items).toEqual([]);
  await clerk.call(portfolioApi.undo, await lastImport(clerk));
  expect((await expert.call(docketApi.list)).items).toMatchObject([{ dueOn: '2027-02-05' }]);

  const [ghee] = await mattersOf(expert, das);
  await expert.call(docketApi.recordStep, {
    params: { matterId: ghee.id },
    body: { step: 'hearing_fixed', happenedOn: '2027-01-12', fixedFor: '2027-03-01' },
  });
  expect((await clerk.refusal(portfolioApi.undo, first)).message).toContain('Das Ghee');
  expect((await expert.refusal(portfolioApi.undo, first)).status).toBe(404);
  expect((await clerk.call(portfolioApi.import, sheet(rows('Objected')))).counts.known).toBe(2);
  expect(
    (await clerk.call(portfolioApi.import, sheet(['Lobo Labs,,Das Ghee,5400001,29,Objected,,,']))).rows[0]
      .message,
  ).toContain('another client');
  expect(await mattersOf(expert, das)).toMatchObject([{ status: 'hearing' }]);
});

test('a person maps unknown columns, status words and attorneys', async () => {
  const [expert, other] = [await server.expert(), await server.expert()];
  const file = new File(
    ['Grahak,Brand,Arzi,Haalat,Attorney\nNair Spices,Nair Hot,5500001,Ghar pe,Boss'],
    'firm.csv',
  );
  const ask = (endpoint, choices) =>
    expert.call(endpoint, { file, query: { choices: JSON.stringify(choices) } });
  expect((await expert.refusal(portfolioApi.preview, { file })).details.headers).toContain('Arzi');

  const columns = Object.entries({ Arzi: 'applicationNo', Grahak: 'client', Haalat: 'status' }).map(
    ([header, field]) => ({ header, field }),
  );
  expect((await ask(portfolioApi.preview, { columns: columns.slice(0, 1) })).columns).toContainEqual({
    header: 'Haalat',
    sample: 'Ghar pe',
    field: null,
  });
  expect(await ask(portfolioApi.preview, { columns })).toMatchObject({
    counts: { queried: 1 },
    statuses: [{ words: 'Ghar pe', rows: 1 }],
  });
  const statuses = [{ words: 'Ghar pe', status: 'marked_for_exam' }];
  expect((await ask(portfolioApi.preview, { columns, statuses })).attorneys).toEqual([
    { name: 'Boss', rows: 1 },
  ]);
  await ask(portfolioApi.import, { columns, statuses, attorneys: [{ name: 'Boss', expertId: other.id }] });
  expect(await clientsOf(other)).toMatchObject([{ name: 'Nair Spices', matters: 1 }]);
});

test('the firm takes on what its client was tracking, and undoing hands it back', async () => {
  const expert = await server.expert();
  const { owner, body, read } = await trackedApplication(server);
  await expert.call(
    portfolioApi.import,
    sheet([`${owner.user.name},${owner.user.phone},Kesar Kulfi,${body.registrationNo},30,Objected,,,`]),
  );
  expect(await read()).toMatchObject({
    isTracked: false,
    expert: { id: expert.id },
    docket: { running: [{ party: 'expert' }] },
  });
  await expert.call(portfolioApi.undo, await lastImport(expert));
  expect(await read()).toMatchObject({
    isTracked: true,
    expert: null,
    docket: { running: [{ party: 'owner' }] },
  });
});

test('staff open a client and a matter by hand, and each side gets a report of what it can see', async () => {
  const [expert, other] = [await server.expert(), await server.expert()];
  const details = { name: 'Bedi Cables', phone: '6100000031' };
  const client = await expert.call(clientsApi.add, { body: details });
  expect((await expert.refusal(clientsApi.add, { body: details })).fields).toHaveProperty('phone');
  const params = { clientId: client.id };
  const body = {
    type: 'trademark',
    title: '=Bedi',
    registrationNo: '5600001',
    niceClass: 9,
    status: 'objected',
    noticeOn: '2027-01-05',
  };
  await expert.call(clientsApi.addMatter, { params, body });
  expect((await other.refusal(clientsApi.addMatter, { params, body })).status).toBe(404);
  expect(
    (await other.refusal(portfolioApi.reportLink, { params: { ...params, format: 'pdf' } })).status,
  ).toBe(404);

  await expert.call(clientsApi.invite, inviting(client));
  const owner = await signUpAs(server, client.phone, 'Bedi Cables');
  await trackedApplication(server, { owner, details: { title: 'Private', noticeOn: null } });
  async function report(reader, format) {
    const { url } = await reader.call(portfolioApi.reportLink, { params: { clientId: owner.id, format } });
    return Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
  }
  const text = await textOf(await report(expert, 'pdf'));
  expect([text.includes('5 Feb 2027'), text.includes('Private')]).toEqual([true, false]);
  expect(
    (await readSheet(await report(owner, 'xlsx'))).slice(1).map((row) => [row[0], row[8], row[9]]),
  ).toEqual([
    ['=Bedi', expect.stringContaining('examination report'), new Date('2027-02-05')],
    ['Private', expect.stringContaining('cannot count'), null],
  ]);
});

test('only the desk that listed a shared client gives or changes their number', async () => {
  const [first, second] = [await server.expert({ name: 'Meera Iyer' }), await server.expert()];
  await first.call(portfolioApi.import, sheet(['Shared Looms,,Warp,5190001,24,Formalities Chk Pass,,,']));
  await second.call(
    portfolioApi.import,
    sheet(['Shared Looms,6100009001,Weft,5190002,24,Formalities Chk Pass,,,']),
  );
  const [client] = await clientsOf(second);
  expect(await clientsOf(first)).toMatchObject([{ id: client.id, phone: null }]);
  const change = { params: { clientId: client.id }, body: { name: client.name, phone: '6100009002' } };
  expect((await second.refusal(clientsApi.change, change)).message).toContain('Meera Iyer');
  expect((await first.call(clientsApi.change, change)).phone).toBe('+916100009002');
});
