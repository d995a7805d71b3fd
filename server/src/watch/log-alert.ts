import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { compareMarks } from '@mohar/domain/similarity/compare-marks';
import type { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { distinctClasses } from '@mohar/domain/watch/contract';
import { notifyAll } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';
import { findAlertFor } from './find-alerts';
import { findWatchFor, type WatchRow } from './find-watches';
import { alertNotices } from './notices';
import { CONFLICT_COLUMNS, conflictWith, type NewAlert, raiseAlerts } from './raise-alerts';

function record(work: Work, watch: WatchRow, alert: NewAlert): Promise<{ id: string }> {
  const today = dayInIndia(work.now);
  if (watch.endsOn < today)
    throw conflict(
      'watch_ended',
      `This watch ended on ${formatDay(watch.endsOn)}. The client has to renew it first.`,
    );
  return inTransaction(work, async (work) => {
    const [id] = await raiseAlerts(work, [alert]);
    if (!id) throw invalidFields({ applicationNo: 'This watch already has an alert about this application' });
    await notifyAll(work, alertNotices([await findAlertFor(work, watch.userId, id)], today));
    return { id };
  });
}

/** For a conflict that an expert found anywhere. */
export async function logAlert(
  work: Work,
  expertId: string,
  body: InputOf<typeof alertsApi.log>['body'],
): Promise<{ id: string }> {
  const watch = await findWatchFor(work, expertId, body.watchId);
  return record(work, watch, {
    ...body,
    classes: distinctClasses(body.classes ?? []),
    reasons: [],
    loggedBy: expertId,
  });
}

/** For an imported entry that the matcher cannot judge, such as a logo. */
export async function logEntryAlert(
  work: Work,
  expertId: string,
  finding: { watchId: string; entryId: string; similarity: number; note?: string | null },
): Promise<{ id: string }> {
  const watch = await findWatchFor(work, expertId, finding.watchId);
  const entry = await work.db
    .selectFrom('registerEntries')
    .select(CONFLICT_COLUMNS)
    .where('id', '=', finding.entryId)
    .executeTakeFirstOrThrow(() => notFound('entry'));
  const { reasons } = compareMarks(
    { text: watch.subject, classes: watch.classes },
    { text: entry.mark, classes: entry.classes },
  );
  return record(work, watch, { ...finding, ...conflictWith(entry), reasons, loggedBy: expertId });
}
