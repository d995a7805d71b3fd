import { dayInIndia } from '@mohar/domain/india/dates';
import { compareMarks } from '@mohar/domain/similarity/compare-marks';
import { WORDLESS_LOGO } from '@mohar/domain/watch/wording';
import type { Work } from '../platform/work';
import { isOpposed } from './alert-columns';
import { selectAlerts } from './find-alerts';
import { findConflicts, selectEntries, selectWatched } from './find-conflicts';
import { markWatchStale } from './find-watches';

/** Scores the matcher's alerts afresh, and gives the ids of those that no longer match and that nobody has answered. */
async function rescore(work: Work, scope: { watchId: string } | { entryId: string }): Promise<string[]> {
  const alerts = await selectAlerts(work)
    .select([
      'alerts.id',
      'watchId',
      'entryId',
      'status',
      'opposeBy',
      'userId',
      'expertId',
      isOpposed.as('isOpposed'),
    ])
    .where((where) => where.and(scope))
    .where('runId', 'is not', null)
    .where('entryId', 'is not', null)
    .where('withdrawnAt', 'is', null)
    .execute();
  const groundless: string[] = [];
  for (const alert of alerts) {
    const watch = await selectWatched(work).where('id', '=', alert.watchId).executeTakeFirstOrThrow();
    const entry = await selectEntries(work).where('id', '=', alert.entryId).executeTakeFirstOrThrow();
    const [match] = (await findConflicts(work, [watch], [entry])).matches;
    const { score, reasons } = match ?? compareMarks(watch, entry);
    await work.db
      .updateTable('alerts')
      .set({ similarity: score, reasons, conflictingName: entry.text || WORDLESS_LOGO })
      .where('id', '=', alert.id)
      .execute();
    await markWatchStale(work, alert);
    const isOpen =
      alert.status === 'new' && !alert.isOpposed && (alert.opposeBy ?? '') >= dayInIndia(work.now);
    if (!match && isOpen) groundless.push(alert.id);
  }
  return groundless;
}

/** For a watch's new words. Its owner made the change, so what no longer matches simply goes. */
export async function rescoreWatch(work: Work, watchId: string): Promise<void> {
  const ids = await rescore(work, { watchId });
  if (ids.length > 0) await work.db.deleteFrom('alerts').where('id', 'in', ids).execute();
}

/** For a logo's corrected words. Owners have been told of these alerts, so they stay to be seen, as withdrawn. */
export async function rescoreEntry(work: Work, entryId: string): Promise<void> {
  const ids = await rescore(work, { entryId });
  if (ids.length === 0) return;
  await work.db
    .updateTable('alerts')
    .set({ withdrawnAt: work.now, status: 'dismissed', isUnread: false, remindOn: null })
    .where('id', 'in', ids)
    .execute();
}
