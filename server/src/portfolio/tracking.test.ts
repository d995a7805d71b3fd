import { missingDateOf } from '@mohar/domain/portfolio/progress';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { REGISTER_STATUS_NAMES, REGISTER_STATUSES } from '@mohar/domain/portfolio/register-status';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { trackedApplication } from '@mohar/test/support/portfolio';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';
import { requestDeletion } from '../privacy/request-deletion';
import { missingDate } from './matter-part';

const server = await serverForFile();
const running = ({ docket }) =>
  docket.running
    .filter(({ rule }) => !rule?.includes('abroad'))
    .map(({ rule, dueOn, party }) => `${rule} ${dueOn} ${party}`);

beforeEach(() => server.clock.set('2027-01-15T10:00:00+05:30'));

test('an objected application is tracked free, with a deadline that is its owner’s, and reminders', async () => {
  const { owner, read } = await trackedApplication(server);
  const matter = await read();
  expect(matter).toMatchObject({
    status: 'objected',
    isTracked: true,
    expert: null,
    orders: [],
    portfolio: { missingDate: null },
  });
  expect(running(matter)).toEqual(['examination_reply 2027-02-05 owner']);

  server.clock.set('2027-01-29T10:00:00+05:30');
  await server.sweep();
  expect(server.inbox.sentTo(owner.user.phone)).toMatchObject([
    { text: expect.stringContaining('KesarKulfi') },
  ]);
});

test.each(REGISTER_STATUS_NAMES)(
  '“%s” with no date starts no clock, and asks for the date if it needs one',
  async (status) => {
    const matter = await (await trackedApplication(server, { details: { status, noticeOn: null } })).read();
    const meaning = REGISTER_STATUSES[status];
    expect(matter).toMatchObject({
      status: meaning.status,
      docketStage: meaning.stage ?? null,
      docket: { running: [], steps: [] },
      portfolio: { missingDate: meaning.paper ?? (meaning.status === 'registered' ? 'expiry' : null) },
    });
  },
);

test.each([
  [{ status: 'formalities_failed' }, ['formalities 2027-02-05 owner']],
  [{ status: 'opposed' }, ['counter_statement 2027-03-05 owner']],
  [{ status: 'advertised' }, ['opposition_window 2027-05-05 public']],
  [{ status: 'show_cause_hearing', hearingOn: '2027-02-11' }, ['hearing 2027-02-11 owner']],
  [{ status: 'counter_statement_filed', dueOn: '2027-03-01' }, ['null 2027-03-01 owner']],
  [{ dueOn: '2027-02-05' }, ['examination_reply 2027-02-05 owner']],
  [
    { type: 'patent', registrationNo: '202241012345', filedOn: '2022-02-01' },
    ['patent_examination_reply 2027-07-05 owner'],
  ],
  [{ type: 'patent', registrationNo: '202241012345', filedOn: '2022-02-01', status: 'reply_filed' }, []],
])('%o gives %o', async (details, deadlines) => {
  const matter = await (await trackedApplication(server, { details })).read();
  expect([running(matter), matter.portfolio.missingDate]).toEqual([deadlines, null]);
});

test('its deadlines follow each update, back again too, and registration starts its renewals', async () => {
  const { owner, read, update } = await trackedApplication(server, { details: { noticeOn: null } });
  expect((await owner.call(overviewApi.home)).needs.items).toMatchObject([{ kind: 'date' }]);
  for (const [changes, deadlines] of [
    [{ noticeOn: '2027-01-02' }, ['examination_reply 2027-02-02 owner']],
    [{ noticeOn: '2027-01-03' }, ['examination_reply 2027-02-03 owner']],
    [{ status: 'reply_filed' }, []],
    [{ status: 'withdrawn' }, []],
    [{ noticeOn: '2027-01-03' }, ['examination_reply 2027-02-03 owner']],
    [{ status: 'opposed', noticeOn: '2027-01-10' }, ['counter_statement 2027-03-10 owner']],
    [{ status: 'registered', expiresOn: '2035-06-01' }, []],
  ]) {
    await update(changes);
    expect(running(await read())).toEqual(deadlines);
  }
  expect((await owner.call(renewalsApi.list)).items).toMatchObject([{ expiresOn: '2035-06-01' }]);
  await update({ status: 'accepted' });
  expect((await owner.call(renewalsApi.list)).items).toEqual([]);
  expect(await read()).toMatchObject({ status: 'filed', docketStage: 'accepted', registrationNo: null });
});

test('it is added once, is removed and not withdrawn, and does not hold up deleting the account', async () => {
  const { owner, body, params } = await trackedApplication(server);
  expect((await owner.refusal(renewalsApi.add, { body })).message).toContain('You already have this number');
  expect((await owner.refusal(mattersApi.withdraw, { params, body: {} })).status).toBe(409);
  await owner.call(renewalsApi.remove, { params });
  await owner.call(renewalsApi.add, { body });
  await expect(requestDeletion(server.beginWork(), owner.id)).resolves.toHaveProperty('purgeAt');
});

test.each([
  ['objected', null, 'objection'],
  ['objected', 'Call the client about the reply', 'objection'],
  ['objected', 'Reply to examination report', null],
  ['opposed', 'Reply to examination report', 'opposition'],
  ['opposed', 'File counter-statement', null],
  ['show_cause_hearing', 'Collect fees', 'hearing'],
])('%s with a next date for "%s" still misses: %s', async (status, nextAction, missing) => {
  const progress = { status, noticeOn: null, dueOn: '2027-03-01', nextAction };
  const { id } = await trackedApplication(server, { details: progress });
  const stored = server.db.selectFrom('matters').select(missingDate.as('paper')).where('id', '=', id);
  expect([(await stored.executeTakeFirst()).paper, missingDateOf({ right: 'trademark', progress })]).toEqual([
    missing,
    missing,
  ]);
});
