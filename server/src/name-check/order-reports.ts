import { notFound } from '@mohar/domain/contract/refusal';
import { markAppliedFor } from '@mohar/domain/matters/intake-of';
import { markMatterStale } from '../matters/change-matter';
import { findMatterFor, type Matter } from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import { enqueue, type Job } from '../platform/jobs';
import type { Work } from '../platform/work';
import { checkName } from './check-name';
import { findReport, type SavedReport, saveReport } from './saved-reports';

export const orderReportJob: Job<{ matterId: string }> = { name: 'name-check.order-report' };

/** Runs inside the payment's transaction, so the search itself waits for the commit. */
export async function queueOrderReport(
  work: Work,
  { before, matter }: { before: Matter; matter: Matter },
): Promise<void> {
  if (before.status === 'draft' && markAppliedFor(matter))
    await enqueue(work, orderReportJob, { matterId: matter.id });
}

/** Reads the order's intake, which is frozen, since the matter's own may have been amended by now. */
export async function saveOrderReport(work: Work, matterId: string): Promise<void> {
  const order = await work.db
    .selectFrom('matters')
    .innerJoin('orders', 'orders.id', 'matters.orderId')
    .select(['orders.id as orderId', 'matters.userId', 'matters.kind', 'orders.intake'])
    .where('matters.id', '=', matterId)
    .executeTakeFirst();
  const intake = order && markAppliedFor(order);
  if (!intake) return;
  const owner = { userId: order.userId, orderId: order.orderId };
  const report = await checkName(work, owner.userId, intake);
  await saveReport(work, owner, report);
  await markMatterStale(work, await findMatterFor(work, asAccount(owner.userId), matterId));
}

export async function findOrderReport(work: Work, userId: string, matterId: string): Promise<SavedReport> {
  const { orderId } = await findMatterFor(work, userId, matterId);
  if (!orderId) throw notFound('report');
  return findReport(work, { orderId });
}
