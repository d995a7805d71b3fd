import { overviewApi } from '@mohar/domain/overview/contract';
import { portfolioApi } from '@mohar/domain/portfolio/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { buyRenewal, completeWork, outsideRegistration } from '@mohar/test/support/renewals';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
const HEADER = 'Title,Type,Number,Class,Registration date,Expiry date';
const MARK = {
  type: 'trademark',
  title: 'Kaveri',
  registrationNo: '3500005',
  niceClass: 30,
  registeredOn: '2018-01-10',
};

const expiring = (...days) => ({
  file: new File(
    [[HEADER, ...days.map((day) => `KAVERI,TM,3500005,30,10/01/2018,${day}`)].join('\n')],
    'a.csv',
  ),
});
const UPDATE = { query: { update: true } };

async function held(expiresOn) {
  const { id, owner } = await outsideRegistration(server, { details: { ...MARK, expiresOn } });
  const params = { matterId: id };
  return { id, owner, params, read: () => owner.call(overviewApi.matter, { params }) };
}

beforeEach(() => server.clock.set('2027-01-07T10:00:00+05:30'));

test('a known number with another expiry shows both dates, and is updated only when asked', async () => {
  const { owner, read } = await held('2032-06-06');
  const file = expiring('06/03/2027');
  expect((await owner.call(portfolioApi.import, file)).rows).toMatchObject([
    {
      outcome: 'differs',
      message: 'Trademark 3500005\nValid until: 6 Mar 2027 (was 6 Jun 2032)',
    },
  ]);
  expect((await read()).expiresOn).toBe('2032-06-06');

  await owner.call(portfolioApi.import, { ...file, ...UPDATE });
  const matter = await read();
  expect(matter).toMatchObject({ title: 'Kaveri', expiresOn: '2027-03-06' });
  expect(matter.timeline.map(({ note }) => note)).toContain('Valid until: 6 Mar 2027 (was 6 Jun 2032)');
  const schedules = server.db
    .selectFrom('renewalSchedules')
    .select('dueOn')
    .where('matterId', '=', matter.id);
  expect(await schedules.execute()).toEqual([{ dueOn: '2027-03-06' }]);
  expect((await owner.call(portfolioApi.import, { ...file, ...UPDATE })).counts).toMatchObject({
    known: 1,
    differs: 0,
  });
});

test('two rows that disagree about a known number update it once', async () => {
  const { owner } = await held('2032-06-06');
  const { rows } = await owner.call(portfolioApi.preview, expiring('06/03/2027', '07/03/2027'));
  expect(rows.map(({ line, outcome }) => `${line} ${outcome}`)).toEqual(['3 faulty', '2 differs']);
});

test('after a renewal, neither the form nor an old spreadsheet sets the expiry back', async () => {
  const registration = await held('2027-03-06');
  const { owner, params, read } = registration;
  await completeWork(server, await server.expert(), (await buyRenewal(server, registration)).matterId);

  const setBack = await owner.refusal(renewalsApi.correct, {
    params,
    body: { ...MARK, expiresOn: '2027-03-06' },
  });
  expect(setBack.fields.expiresOn).toContain('We renewed this until 6 Mar 2037');
  expect(
    (await owner.call(portfolioApi.import, { ...expiring('06/03/2027'), ...UPDATE })).rows,
  ).toMatchObject([
    { outcome: 'faulty', message: expect.stringContaining('We renewed this until 6 Mar 2037') },
  ]);
  await owner.call(renewalsApi.correct, {
    params,
    body: { ...MARK, title: 'Cauvery', expiresOn: '2037-03-06' },
  });
  expect(await read()).toMatchObject({ title: 'Cauvery', expiresOn: '2037-03-06' });
});
