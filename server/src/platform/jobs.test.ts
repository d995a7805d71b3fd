import { typed } from '@mohar/domain/wording/compose';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { newEmail } from '@mohar/test/support/server';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { notifyAll } from '../notifications/notify';
import { inTransaction } from './work';

const server = await serverForFile();

const MAILS = 12;
const PATIENTLY = { timeout: 50_000 };

/** Gives a function that counts the different mails that have come. */
async function queueMails(work = server.beginWork()) {
  const email = newEmail();
  const { id: userId } = await server.applicant({ email });
  const notice = { userId, topic: 'reminders', body: typed('Soon'), link: '/', mail: true } as const;
  await notifyAll(
    work,
    Array.from({ length: MAILS }, (_, index) => ({ ...notice, title: typed(`Renew ${index}`) })),
  );
  return () => new Set(server.inbox.sentTo(email).map(({ subject }) => subject)).size;
}

async function jobsLeft() {
  return (await sql`select from graphile_worker.jobs`.execute(server.db)).rows.length;
}

test.each([
  ['claim', 'update', 'new.locked_by is not null'],
  ['success', 'delete', 'true'],
  ['failure', 'update', 'new.last_error is not null'],
])("jobs go on when the connection is cut as a job's %s is recorded", async (name, change, condition) => {
  // A sequence counts the cuts, though their transactions are lost.
  await sql
    .raw(
      `create sequence ${name};
      create function cut_${name}() returns trigger language plpgsql as $$ begin
        if nextval('${name}') <= 3 then perform pg_terminate_backend(pg_backend_pid()); end if;
        return null;
      end $$;
      create trigger ${name} after ${change} on graphile_worker._private_jobs
        for each row when (${condition}) execute function cut_${name}()`,
    )
    .execute(server.db);
  if (name === 'failure') vi.spyOn(server.inbox.mail, 'send').mockRejectedValueOnce(new Error('Down'));

  const mails = await queueMails();

  await expect.poll(jobsLeft, PATIENTLY).toBe(0);
  expect(mails()).toBe(MAILS);
  expect((await sql`select is_called from ${sql.id(name)}`.execute(server.db)).rows).toEqual([
    { isCalled: true },
  ]);
  await sql.raw(`drop function cut_${name} cascade`).execute(server.db);
});

test.each([
  ['fell silent', true],
  ['died before it first reported in', false],
])('the jobs of a server that %s resume within a minute', async (workerId, reported) => {
  const died = sql`now() - interval '41 seconds'`;
  const mails = await inTransaction(server.beginWork(), async (work) => {
    const count = await queueMails(work);
    await sql`update graphile_worker._private_jobs set locked_by = ${workerId}, locked_at = ${died}`.execute(
      work.db,
    );
    if (reported) await sql`insert into worker_heartbeats values (${workerId}, ${died})`.execute(work.db);
    return count;
  });

  const successor = await server.addServer();

  await expect.poll(mails, PATIENTLY).toBe(MAILS);
  await successor.close();
});

test("a sweep's failed run is forgotten at its next", async () => {
  const addRun = sql`graphile_worker.add_job('orders.time-out', max_attempts => 1)`;
  await sql`select graphile_worker.permanently_fail_jobs(array[id]) from ${addRun}`.execute(server.db);
  await expect.poll(jobsLeft, PATIENTLY).toBe(1);

  await sql`select ${addRun}`.execute(server.db);

  await expect.poll(jobsLeft, PATIENTLY).toBe(0);
});
