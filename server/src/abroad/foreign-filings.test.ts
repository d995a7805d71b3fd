import { abroadApi } from '@mohar/domain/abroad/contract';
import { priorityStanding } from '@mohar/domain/abroad/standing';
import { brandsApi } from '@mohar/domain/brands/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { MADRID } from '@mohar/test/support/abroad';
import { docketedMatter, goToDay, newsFor } from '@mohar/test/support/docket';
import { assignedMatter, filedMatter } from '@mohar/test/support/matters';
import { trackedApplication } from '@mohar/test/support/portfolio';
import { outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
beforeEach(() => goToDay(server, '2027-03-01'));

const NEPAL = { route: 'national', countries: ['Nepal'], number: '054321' };

function filingsOf({ owner, params, read }) {
  const all = async () => (await read()).abroad.filings;
  return {
    all,
    add: (changes = {}, by = owner) =>
      by.call(abroadApi.addFiling, { params, body: { ...MADRID, ...changes } }),
    correct: ({ id, matterId, threat, ...filing }, changes, by = owner) =>
      by.call(abroadApi.correctFiling, {
        params: { ...params, foreignFilingId: id },
        body: { ...filing, ...changes },
      }),
    remove: ({ id }) => owner.call(abroadApi.removeFiling, { params: { ...params, foreignFilingId: id } }),
    threats: () => server.sweep().then(async () => (await all()).map(({ threat }) => threat)),
  };
}

test('either side adds, corrects and removes a filing, which its brand shows', async () => {
  const matter = await filedMatter(server);
  const { add, all, correct, remove } = filingsOf(matter);
  const typed = { countries: ['U.S.A., the UK;  kenya ', 'US', 'Kenya'], filedOn: '02/03/2026' };
  await Promise.all([add(typed), add(typed)]);
  const [filing, ...repeats] = await all();
  expect(repeats).toEqual([]);
  expect(filing).toMatchObject({ countries: ['US', 'GB', 'Kenya'], renewsOn: '2036-03-02' });
  expect((await matter.owner.call(brandsApi.get, { params: matter.params })).foreignFilings).toEqual([
    filing,
  ]);

  await correct(filing, { filedOn: '2026-04-09', renewsOn: null }, matter.expert);
  await correct(filing, { filedOn: '2026-04-09', renewsOn: null }, matter.expert);
  await expect(correct(filing, { status: 'ended' })).rejects.toThrow('Someone else has just changed');
  expect(await all()).toMatchObject([{ status: 'registered', renewsOn: '2036-04-09', revision: 2 }]);
  expect((await newsFor(matter.owner)()).at(-1)).toContain('Foreign filing updated');

  await remove(filing);
  await expect(remove(filing)).rejects.toMatchObject({ status: 404 });
  await expect(correct(filing, {})).rejects.toMatchObject({ status: 404 });
  expect((await matter.read()).timeline[0].note).toBe(
    'Madrid no. 1900001\nUnited States, United Kingdom, Kenya\nRegistered, dated 9 Apr 2026.\nRenew by 9 Apr 2036.',
  );
});

test('what cannot be right is refused, with its cause', async () => {
  const { add } = filingsOf(await filedMatter(server));
  await add();
  for (const [changes, cause] of [
    [{ number: '1 900 001', countries: ['JP'] }, 'already tracked'],
    [{ countries: [' , '] }, 'at least one country'],
    [{ countries: ['US, India'] }, 'India'],
    [{ ...NEPAL, countries: ['Nepal, Bhutan'] }, 'in one country'],
    [{ number: '2', filedOn: '2027-03-02' }, 'future'],
    [{ number: '2', renewsOn: '2026-03-01' }, 'after the filing date'],
  ])
    await expect(add(changes)).rejects.toThrow(cause);
  for (const other of [await assignedMatter(server), await filedMatter(server, { type: 'copyright' })])
    await expect(filingsOf(other).add()).rejects.toThrow('that has been filed in India');
});

test('both sides hear once when the Indian mark gets into trouble, and when it is out', async () => {
  const matter = await docketedMatter(server);
  const { add, threats } = filingsOf(matter);
  await add();
  await add({ ...NEPAL, filedOn: '2026-06-01' });
  await matter.record('advertised', '2027-03-01');
  expect(await threats()).toEqual([null, null]);
  await matter.record('opposed', '2027-03-01');
  expect(await threats()).toEqual(['opposed', null]);
  await server.sweep();
  await matter.record('opposition_ended', '2027-03-01');
  expect(await threats()).toEqual([null, null]);
  await matter.owner.call(mattersApi.withdraw, { params: matter.params, body: {} });
  expect(await threats()).toEqual(['lost', null]);
  for (const person of [matter.owner, matter.expert])
    expect((await newsFor(person)()).filter((news) => news.includes('at risk'))).toEqual([
      expect.stringContaining('has been opposed'),
      expect.stringContaining('no longer at risk'),
      expect.stringContaining('three months'),
    ]);
});

test('after five years, only a dispute that began within them is a threat', async () => {
  const [early, late] = [await docketedMatter(server), await docketedMatter(server)];
  for (const matter of [early, late]) {
    await filingsOf(matter).add();
    await matter.record('advertised', '2027-03-01');
  }
  goToDay(server, '2031-03-10');
  await early.record('opposed', '2031-03-02');
  await late.record('opposed', '2031-03-03');
  expect([await filingsOf(early).threats(), await filingsOf(late).threats()]).toEqual([['opposed'], [null]]);
});

test('a mark from elsewhere threatens it by its entered status, or by expiring', async () => {
  const tracked = await trackedApplication(server);
  const { add, all, threats, correct } = filingsOf(tracked);
  await add();
  expect(await all()).toMatchObject([{ threat: 'objected' }]);
  await tracked.update({ status: 'refused' });
  expect(await threats()).toEqual(['lost']);
  await correct((await all())[0], { status: 'ended' });
  expect(await threats()).toEqual([null]);

  const expiring = filingsOf(await outsideRegistration(server, { expiresInDays: 1 }));
  await expiring.add();
  expect(await expiring.threats()).toEqual([null]);
  goToDay(server, '2027-03-03');
  expect(await expiring.threats()).toEqual(['expired']);
});

test('its renewal joins the docket, outlives the Indian mark, and leaves once renewed or removed', async () => {
  const matter = await docketedMatter(server);
  const { add, all, correct, remove } = filingsOf(matter);
  await add({ ...NEPAL, renewsOn: '2028-01-10' });
  expect(await matter.due()).toEqual([]);
  goToDay(server, '2027-07-10');
  await server.sweep();
  await matter.owner.call(mattersApi.withdraw, { params: matter.params, body: {} });
  expect(await matter.due()).toEqual(['2028-01-10 Renew abroad: Nepal no. 054321']);
  goToDay(server, '2027-10-12');
  await server.sweep();
  expect((await newsFor(matter.owner)()).at(-1)).toContain('Renew abroad: Nepal no. 054321: 10 Jan 2028');

  await correct((await all())[0], { renewsOn: '2035-01-10' });
  expect(await matter.due()).toEqual([]);
  await correct((await all())[0], { renewsOn: '2028-01-11' });
  expect(await matter.due()).toHaveLength(1);
  await remove((await all())[0]);
  expect(await matter.due()).toEqual([]);
});

test('a patent and a design have their own routes, and a PCT’s date is its national phase', async () => {
  const [patent, design] = [
    await docketedMatter(server, { type: 'patent' }),
    await docketedMatter(server, { type: 'design' }),
  ];
  const pct = { route: 'pct', number: 'PCT/IN2026/050001', status: 'pending', renewsOn: '2027-08-01' };
  await filingsOf(patent).add(pct);
  expect(await patent.due()).toContain(
    '2027-08-01 Enter the national phase: International application PCT/IN2026/050001',
  );
  await filingsOf(design).add({ ...NEPAL, renewsOn: '2027-08-01' });
  expect(await design.due()).toEqual(['2027-08-01 Renew abroad: Nepal no. 054321']);
  await expect(filingsOf(patent).add()).rejects.toThrow('not open to this kind of right');
  await expect(filingsOf(design).add(pct)).rejects.toThrow('not open to this kind of right');
});

test('a filing stays in reach when the Indian filing is taken back', async () => {
  const { expert, params, ...matter } = await filedMatter(server);
  await filingsOf({ ...matter, params }).add();
  await expert.call(mattersApi.takeBack, { params, body: { status: 'filed', reason: 'Wrong matter' } });
  expect(priorityStanding(await matter.read())).toBe('undated');
});
