import { accountsApi } from '@mohar/domain/accounts/contract';
import { startThread } from '@mohar/test/support/chat';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listThreads } from '../chat/find-threads';
import { inTransaction } from '../platform/work';
import { authenticate } from './sessions';

const server = await serverForFile();

test('sessions checked together each get their own answer, and one revoked elsewhere fails at once', async () => {
  const people = await Promise.all([server.applicant(), server.expert(), server.admin()]);
  const check = async () => {
    const tokens = [...people.map(({ token }) => token), 'unknown'];
    const found = await Promise.all(tokens.map((token) => authenticate(server.beginWork(), token)));
    return found.map((actor) => actor && [actor.id, actor.role]);
  };
  const [applicant, expert, admin] = people.map(({ user }) => [user.id, user.role]);
  expect(await check()).toEqual([applicant, expert, admin, undefined]);

  await people[1].via(await server.addServer()).call(accountsApi.signOut);
  expect(await check()).toEqual([applicant, undefined, admin, undefined]);
});

test("a prepared list holds nothing of its first caller's, and searches add no kept statement", async () => {
  const people = await Promise.all([server.applicant(), server.applicant()]);
  for (const [at, person] of people.entries()) await startThread(server, person, null, `Mark ${at}`);
  await inTransaction(server.beginWork(), async (work) => {
    const titles = async ({ user }, query = {}) =>
      (await listThreads(work, { ...user, deskIds: [] }, query)).items.map(({ title }) => title);
    const kept = async () =>
      (await sql`select name from pg_prepared_statements where statement like '%"threads"%'`.execute(work.db))
        .rows;
    expect(await titles(people[0])).toEqual(['Mark 0']);
    expect(await titles(people[1], { limit: 5 })).toEqual(['Mark 1']);
    expect(await titles(people[1], { search: '0' })).toEqual([]);
    expect(await titles(people[1], { search: '1' })).toEqual(['Mark 1']);
    expect(await kept()).toHaveLength(1);
  });
});
