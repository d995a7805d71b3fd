import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict } from '@mohar/domain/contract/refusal';
import { canBeCopied } from '@mohar/domain/copies/claims';
import type { copiesApi, Sighting } from '@mohar/domain/copies/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { findMatterFor } from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, takeLock, type Work } from '../platform/work';
import { findAlertFor } from '../watch/find-alerts';
import { lockWatchFor } from '../watch/find-watches';
import { lockReport, type ReportRow } from './find-reports';
import { findNoticesUnderWay, keepEvidence } from './keep-evidence';
import { isDeepStrictEqual } from 'node:util';

type Reported = InputOf<typeof copiesApi.report>['body'];

async function findOriginal(
  work: Work,
  userId: string,
  given: Reported,
): Promise<Pick<ReportRow, 'matterId' | 'right' | 'subject'>> {
  const account = asAccount(userId);
  const watchId = given.alertId ? (await findAlertFor(work, account, given.alertId)).watchId : given.watchId;
  const watch = watchId ? await lockWatchFor(work, account, watchId) : undefined;
  if (given.matterId) {
    const own = await findMatterFor(work, account, given.matterId);
    if (!canBeCopied(own)) throw conflict('not_reportable', phrase('copies.notReportable'));
    return { matterId: own.id, right: own.right, subject: own.title };
  }
  return watch
    ? { matterId: watch.matterId, right: watch.kind, subject: watch.subject }
    : { matterId: null, right: given.right, subject: given.subject };
}

function columnsOf({
  seller,
  sellerAddress = null,
  link = null,
  account,
  seenOn,
}: Sighting): Pick<ReportRow, keyof Sighting> {
  return { seller, sellerAddress, link, account, seenOn };
}

export function reportCopy(work: Work, actor: Actor, given: Reported): Promise<{ id: string }> {
  return inTransaction(work, async (work) => {
    const userId = actor.accountId;
    await takeLock(work, `copies:${userId}`);
    const told = {
      ...columnsOf(given),
      ...(await findOriginal(work, userId, given)),
      alertId: given.alertId ?? null,
    };
    const earlier = await work.db
      .selectFrom('copyReports')
      .selectAll()
      .where((where) => where.and({ userId, seller: told.seller }))
      .forNoKeyUpdate()
      .execute();
    // A form that is sent again makes no second report.
    const report =
      earlier.find((row) => isDeepStrictEqual(row, { ...row, ...told })) ??
      (await work.db
        .insertInto('copyReports')
        .values({ ...told, userId, reportedAt: work.now })
        .returningAll()
        .executeTakeFirstOrThrow());
    await keepEvidence(work, report, actor.id, given.documentIds);
    return { id: report.id };
  });
}

/** A notice that is ordered or under way rests on the report as it is. */
function changeIdleReport(
  work: Work,
  actorId: string,
  reportId: string,
  change: (work: Work) => Promise<unknown>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const { userId } = await lockReport(work, actorId, reportId);
    const unpaid = await work.db
      .selectFrom('orders')
      .select('id')
      .where((where) => where.and({ userId, status: 'pending', grants: 'notice' }))
      .where(sql`intake ->> 'reportId'`, '=', reportId)
      .executeTakeFirst();
    if (unpaid || (await findNoticesUnderWay(work, reportId)).length > 0)
      throw conflict('report_in_use', phrase('copies.inUse'));
    await change(work);
    await markStale(work, [userId], 'copies', 'documents', 'matters', 'quotes');
  });
}

export function correctReport(work: Work, actorId: string, id: string, sighting: Sighting): Promise<void> {
  return changeIdleReport(work, actorId, id, ({ db }) =>
    db.updateTable('copyReports').set(columnsOf(sighting)).where('id', '=', id).execute(),
  );
}

export function removeReport(work: Work, actorId: string, id: string): Promise<void> {
  return changeIdleReport(work, actorId, id, ({ db }) =>
    db.deleteFrom('copyReports').where('id', '=', id).execute(),
  );
}
