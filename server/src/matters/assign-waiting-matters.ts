import { addMilliseconds, SECOND_MS } from '@mohar/domain/india/dates';
import { MATTER_TYPES } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { anyoneOffers, chooseExpert } from '../experts/find-experts';
import { tellStaff } from '../notifications/tell-staff';
import type { Job } from '../platform/jobs';
import { inTransaction, takeLock, type Work } from '../platform/work';
import { ASSIGNING, assignOrder } from './assign-matter';

/** Runs the sweep as a matter's wait ends, since the wait can be shorter than the minute between sweeps. */
export const waitEndedJob: Job<object> = { name: 'matters.wait-ended' };

/** Gives each matter that the admin has left unassigned for `waitSeconds` to the least loaded expert. */
export async function assignWaitingMatters(work: Work, waitSeconds: number): Promise<void> {
  const paidBy = addMilliseconds(work.now, -waitSeconds * SECOND_MS);
  for (const type of MATTER_TYPES) {
    const waiting = await work.db
      .selectFrom('matters')
      .select('id')
      .where((where) => where.and({ type, status: 'submitted' }))
      .where('createdAt', '<=', paidBy)
      .orderBy('createdAt')
      .execute();
    if (waiting.length === 0 || !(await anyoneOffers(work, type))) continue;
    for (const { id } of waiting) await inTransaction(work, (work) => assignIfWaiting(work, id));
  }
}

async function assignIfWaiting(work: Work, matterId: string): Promise<void> {
  // One at a time, or two servers would find the same expert the least loaded.
  await takeLock(work, ASSIGNING);
  const waiting = await work.db
    .selectFrom('matters')
    .select(['type', 'title', 'threadId'])
    .select(
      sql<string | null>`(select expert_id from matters as lead where lead.id = matters.lead_id)`.as(
        'familiarId',
      ),
    )
    .where((where) => where.and({ id: matterId, status: 'submitted' }))
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!waiting) return;
  const expert = await chooseExpert(work, waiting.type, waiting.threadId, waiting.familiarId);
  if (expert) await assignOrder(work, matterId, expert.id, null);
  else await reportUnassignable(work, { id: matterId, title: waiting.title });
}

export function reportUnassignable(work: Work, { id, title }: { id: string; title: string }): Promise<void> {
  return tellStaff(work, 'operate', {
    topic: 'matters',
    title: phrase('assignment.nobodyMayAct.title'),
    body: phrase('assignment.nobodyMayAct.body', { title }),
    onceKey: `unassignable:${id}`,
  });
}
