import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { Unconfirmed } from '../ports/unconfirmed';
import type { Work } from './work';

/** Each has workers of its own, so a provider that hangs holds up only its own messages. */
export const CHANNELS = ['push', 'mail', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

export const MESSAGE_LIFE_DAYS = 14;

// The queue's backoff reaches this try after ten minutes. From then on its waits grow too long.
const TRIES_BEFORE_ALARM = 7;

/** A message that may have arrived is tried once more and then left. Resolves to whether it was confirmed. */
export async function sendAtMostTwice(
  send: () => Promise<unknown>,
  log: FastifyBaseLogger,
): Promise<boolean> {
  try {
    await send();
    return true;
  } catch (error) {
    if (!(error instanceof Unconfirmed)) throw error;
  }
  try {
    await send();
    return true;
  } catch (err) {
    log.error({ err }, 'a message was not confirmed, and will not be sent again');
    return false;
  }
}

/** Keeps failing messages in the queue, a try every quarter of an hour, and raises the alarm. */
export async function reviveMessages(
  { db }: Work,
  jobNames: string[],
  log: FastifyBaseLogger,
): Promise<void> {
  const { rows } = await sql<{ job: string; count: number }>`
    select job, (
      select count(*) from graphile_worker.reschedule_jobs(ids, run_at => now(), attempts => ${TRIES_BEFORE_ALARM - 1})
    ) from (
      select task_identifier as job, array_agg(id) as ids from graphile_worker.jobs
      where task_identifier = any (${jobNames}) and attempts >= ${TRIES_BEFORE_ALARM} and locked_at is null
        and (attempts >= max_attempts or updated_at < now() - interval '15 minutes')
        and created_at > now() - make_interval(days => ${MESSAGE_LIFE_DAYS + 1})
      group by task_identifier
    ) as failing`.execute(db);
  for (const failing of rows) log.error(failing, 'messages are not being delivered');
}

export async function retryMessages({ db }: Work, jobNames: string[]): Promise<void> {
  await sql`
    select count(*) from graphile_worker.reschedule_jobs(array(
      select id from graphile_worker.jobs where task_identifier = any (${jobNames}) and last_error is not null
    ), run_at => now(), attempts => 0)`.execute(db);
}
