import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { compareMarks } from '@mohar/domain/similarity/compare-marks';
import type { alertsApi } from '@mohar/domain/watch/alerts-contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { notifyAll } from '../notifications/notify';
import { asAccount } from '../platform/access/members';
import { inTransaction, type Work } from '../platform/work';
import { findAlertFor } from './find-alerts';
import { findWatchFor, lockWatchFor, type WatchRow } from './find-watches';
import { checkFinding } from './journal-facts';
import { alertNotices } from './notices';
import { CONFLICT_COLUMNS, conflictWith, type NewAlert, raiseAlerts } from './raise-alerts';

function record(work: Work, watch: WatchRow, alert: NewAlert): Promise<{ id: string }> {
  const today = dayInIndia(work.now);
  if (watch.endsOn < today)
    throw conflict('watch_ended', phrase('watch.endedForExpert', { endsOn: watch.endsOn }));
  return inTransaction(work, async (work) => {
    const [id] = await raiseAlerts(work, [alert]);
    if (!id) throw invalidFields({ applicationNo: phrase('alerts.repeated') });
    await notifyAll(work, alertNotices([await findAlertFor(work, asAccount(watch.userId), id)], today));
    return { id };
  });
}

/** For a conflict that an expert found anywhere. */
export function logAlert(
  work: Work,
  expertId: string,
  body: InputOf<typeof alertsApi.log>['body'],
): Promise<{ id: string }> {
  return inTransaction(work, async (work) => {
    const watch = await lockWatchFor(work, expertId, body.watchId);
    const facts = await checkFinding(work, watch, body);
    return record(work, watch, { ...facts, watchId: watch.id, reasons: [], loggedBy: expertId });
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
