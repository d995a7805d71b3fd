import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { operationsApi } from '@mohar/domain/operations/contract';
import { sql } from 'kysely';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

type FailedJobs = Sendable<ReplyOf<typeof operationsApi.failedJobs>>;

const failedJobs = sql<FailedJobs['items'][number]>`(
  select id::text, task_identifier as name, attempts, last_error as error,
    case when attempts < max_attempts then run_at end as next_try_at
  from graphile_worker.jobs where last_error is not null
)`;

export function listFailedJobs({ db }: Work, page: PageQuery): Promise<FailedJobs> {
  return readPage(db.selectFrom(failedJobs.as('failed')).selectAll(), page, {
    by: [sql`id::bigint`],
    direction: 'desc',
  });
}

export async function retryJob({ db }: Work, jobId: string): Promise<void> {
  const { rows } =
    await sql`select id from graphile_worker.reschedule_jobs(array[${jobId}::bigint], run_at => now(), attempts => 0)`.execute(
      db,
    );
  if (rows.length === 0) throw notFound('job');
}
