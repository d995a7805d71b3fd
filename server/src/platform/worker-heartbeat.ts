import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Database } from './database';

const BEAT_MS = 10_000;
const TOO_LONG_AGO = sql`now() - interval '40 seconds'`;

/**
 * The queue keeps a killed worker's locks for four hours. Workers therefore report in, and free the jobs of
 * any that has fallen silent, or that died before its first report. This uses the database's time, the only one
 * that all servers share.
 */
export function keepWorkerAlive(db: Database, workerId: string, log: FastifyBaseLogger): NodeJS.Timeout {
  const beat = (): void => {
    sql`
      with reported as (
        insert into worker_heartbeats values (${workerId}, now())
        on conflict (worker_id) do update set seen_at = excluded.seen_at
      ), silent as (
        delete from worker_heartbeats
        where seen_at < ${TOO_LONG_AGO} and worker_id <> ${workerId}
        returning worker_id
      ), dead as (
        select worker_id from silent
        union
        select locked_by from graphile_worker.jobs
        where locked_at < ${TOO_LONG_AGO} and locked_by not in (select worker_id from worker_heartbeats)
      )
      select graphile_worker.force_unlock_workers(array_agg(worker_id)) from dead having count(*) > 0`
      .execute(db)
      .catch((err: unknown) => log.warn({ err }, 'worker heartbeat failed'));
  };
  beat();
  return setInterval(beat, BEAT_MS);
}

export async function freeJobsOf(db: Database, workerId: string): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(array[${workerId}])`.execute(db);
}
