import { inboxApi } from '@mohar/domain/inbox/contract';
import { DAY_MS } from '@mohar/domain/india/dates';
import { DAYS_TO_CANCEL } from '@mohar/domain/privacy/deletion';
import { staffApi } from '@mohar/domain/teams/contract';
import { filedMatter } from '@mohar/test/support/matters';
import { docketAll, dropIn, savedMail, waitingFor } from '@mohar/test/support/papers';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { paralegalOf } from '@mohar/test/support/teams';
import { expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 90_000 });
const server = await serverForFile();

const receiptFor = (...numbers: string[]) =>
  savedMail({ text: ['RECEIPT', ...numbers.map((number) => `Application No. ${number}`)].join('\n') });

test('a purged client’s papers leave the inbox and storage, docketed or not', async () => {
  const { owner, expert, applicationNo } = await filedMatter(server);
  await dropIn(expert, await receiptFor(applicationNo));
  expect(await docketAll(expert)).toMatchObject({ docketed: 1 });
  await dropIn(expert, await savedMail({ text: `EXAMINATION REPORT\nApplication No. ${applicationNo}` }));
  const papers = server.db.selectFrom('inboxPapers').select('id');
  expect(await papers.execute()).toHaveLength(2);

  await server.db
    .updateTable('users')
    .set({ deletionRequestedAt: server.clock.now() })
    .where('id', '=', owner.id)
    .execute();
  server.clock.advance(DAYS_TO_CANCEL * DAY_MS);
  // The account goes first, then the papers, then their files.
  for (let times = 0; times < 3; times++) await server.sweep();
  expect([await papers.execute(), [...server.storage.objects.keys()]]).toEqual([[], []]);
});

test('a page about two applications goes to no client until a person has read it', async () => {
  const { expert, applicationNo } = await filedMatter(server);
  const [row] = await dropIn(expert, await receiptFor(applicationNo, '7654321'));
  expect(row).toMatchObject({ state: 'check', remark: expect.stringContaining('7654321') });
  expect(await docketAll(expert)).toMatchObject({ docketed: 0 });
  await expert.call(inboxApi.correct, {
    params: { proposalId: row!.id },
    body: { revision: row!.revision, applicationNo, action: 'receipt' },
  });
  expect(await docketAll(expert)).toMatchObject({ docketed: 1 });
});

test('a paralegal of two teams who leaves both takes no unmatched paper away', async () => {
  const experts = [await server.expert(), await server.expert()] as const;
  const [admin, clerk] = [await server.admin(), await paralegalOf(server, experts[0])];
  const seatAt = ({ id }) => ({ params: { expertId: id, personId: clerk.id } });
  await admin.call(staffApi.joinTeam, seatAt(experts[1]));
  await dropIn(clerk, await receiptFor('7654322'));
  for (const expert of experts) await admin.call(staffApi.leaveTeam, seatAt(expert));
  expect(await waitingFor(clerk)).toEqual([]);
  expect(await waitingFor(experts[1])).toMatchObject([{ applicationNo: '7654322' }]);
});
