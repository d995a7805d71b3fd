import { inTransaction, type Work } from '@mohar/server/src/platform/work';
import { sql } from 'kysely';
import { vi } from 'vitest';
import type { TestServer } from './server';

type Step = (work: Work) => Promise<unknown>;

/** Runs two steps in one transaction, with a rival waiting on the first one's lock. A wrong lock order deadlocks. */
export async function interleave<Result>(
  server: TestServer,
  first: Step,
  rival: () => Promise<Result>,
  second: Step,
) {
  const { settled } = await inTransaction(server.beginWork(), async (work) => {
    await first(work);
    const settled = Promise.allSettled([rival()]);
    const waiting = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await vi.waitUntil(async () => (await waiting.execute(work.db)).rows.length > 0, 20_000);
    await second(work);
    return { settled };
  });
  const [outcome] = await settled;
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}
