import { sql } from 'kysely';
import type { Channel } from './message-jobs';
import type { Work } from './work';

/** Runs after the transaction commits, at least once, and is retried with backoff. Payloads carry ids. */
export interface Job<Payload extends object> {
  name: string;
  /** For a job that sends a message. It is retried until the provider is back. */
  channel?: Channel;
  /** Never set; it only carries the type. */
  payload?: Payload;
}

interface JobOptions {
  delaySeconds?: number;
  /** Jobs that share a queue name run one at a time. */
  queue?: string;
  /** Lower runs sooner. The default is 0. */
  priority?: number;
}

// With the queue's backoff, the last of these comes about a day after the first.
const MAX_ATTEMPTS = 14;

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** The queue's public view leaves payloads out, so each job is flagged with its ids for a purge to find it by. */
export async function enqueueAll<Payload extends object>(
  { db }: Work,
  job: Job<Payload>,
  payloads: NoInfer<Payload>[],
  { delaySeconds = 0, queue, priority = 0 }: JobOptions = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select row(spec.*)::graphile_worker.job_spec from (
        select ${job.name}::text as identifier, payload, ${queue ?? null}::text as queue_name,
          now() + make_interval(secs => ${delaySeconds}) as run_at, ${MAX_ATTEMPTS}::integer as max_attempts,
          null as job_key, ${priority}::integer as priority,
          array(select found[1] from regexp_matches(payload::text, ${UUID_PATTERN}, 'g') as found) as flags
        from json_array_elements(${JSON.stringify(payloads)}::json) as payload
      ) as spec
    ))`.execute(db);
}

export function enqueue<Payload extends object>(
  work: Work,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  options?: JobOptions,
): Promise<void> {
  return enqueueAll(work, job, [payload], options);
}
