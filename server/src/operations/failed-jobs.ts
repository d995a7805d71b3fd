import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { operationsApi } from '@mohar/domain/operations/contract';
import { sql } from 'kysely';
import { logChange } from '../platform/admin-log';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';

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

export function retryJob(work: Work, jobId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    // The statement sees the view as it was before the function ran.
    const {
      rows: [job],
    } = await sql<{ name: string; attempts: number }>`
      select task_identifier as name, jobs.attempts
      from graphile_worker.reschedule_jobs(array[${jobId}::bigint], run_at => now(), attempts => 0)
      join graphile_worker.jobs using (id)`.execute(work.db);
    if (!job) throw notFound('job');
    await logChange(work, job, { attempts: 0 });
  });
}
