import { notFound } from '@mohar/domain/contract/refusal';
import { addMilliseconds, HOUR_MS } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import type { Report } from './check-name';

export interface SavedReport {
  reportId: string;
  report: Report;
}

/** An order keeps the first report saved with it. */
export function saveReport(
  { db, now }: Work,
  owner: { userId: string; orderId?: string },
  { warnings, similarMarks, coverage, forgottenClasses, ...summary }: Report,
): Promise<{ reportId: string }> {
  return db
    .insertInto('nameReports')
    .values({
      ...owner,
      summary: toJson(summary),
      findings: toJson({ warnings, similarMarks, coverage, forgottenClasses }),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet({ userId: owner.userId }))
    .returning('id as reportId')
    .executeTakeFirstOrThrow();
}

/** With no access check. */
export function findReport({ db }: Work, which: { id: string } | { orderId: string }): Promise<SavedReport> {
  return db
    .selectFrom('nameReports')
    .select(['id as reportId', sql<Report>`summary || findings`.as('report')])
    .where((where) => where.and(which))
    .executeTakeFirstOrThrow(() => notFound('report'));
}

export async function dropSharedReports({ db, now }: Work): Promise<void> {
  await db
    .deleteFrom('nameReports')
    .where('orderId', 'is', null)
    .where('createdAt', '<', addMilliseconds(now, -HOUR_MS))
    .execute();
}
