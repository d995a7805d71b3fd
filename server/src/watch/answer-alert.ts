import { alertCard } from '@mohar/domain/watch/wording';
import { sql, type Updateable } from 'kysely';
import { postMessage } from '../chat/post-message';
import { whoIsTold } from '../platform/access/who-is-told';
import type { Alerts } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { isUnreadBy } from './alert-columns';
import { moveWatchIfBarred } from './assign-watch';
import { type AlertRow, findAlertFor, requireStanding } from './find-alerts';
import { findWatchFor, markWatchStale } from './find-watches';

/** Once anyone in the account has answered an alert, nobody there need read it. */
async function changeAlert(work: Work, alert: AlertRow, changes: Updateable<Alerts>): Promise<void> {
  await work.db
    .updateTable('alerts')
    .set({ ...changes, isUnread: false, answeredBy: work.caller?.id })
    .where('id', '=', alert.id)
    .execute();
  await markWatchStale(work, alert);
}

/** From here on the watch's expert advises against the alert's applicant. */
export async function takeUpAlert(work: Work, alert: AlertRow): Promise<void> {
  await changeAlert(work, alert, { status: 'escalated', wasEscalated: true });
  await moveWatchIfBarred(work, alert.watchId);
}

async function markRead(
  work: Work,
  readerId: string,
  watch: Pick<AlertRow, 'userId' | 'expertId'>,
  which: { id: string } | { watchId: string },
): Promise<void> {
  const readBy = sql<string[]>`read_by || ${readerId}::uuid`;
  const everyone = await whoIsTold(work, [watch.userId]);
  await work.db
    .updateTable('alerts')
    .set({ readBy, isUnread: sql`not (${readBy}) @> ${everyone}::uuid[]` })
    .where((where) => where.and(which))
    .where(isUnreadBy(readerId))
    .execute();
  await markWatchStale(work, watch);
}

export async function markAlertRead(work: Work, userId: string, alertId: string): Promise<void> {
  await markRead(work, userId, await findAlertFor(work, userId, alertId), { id: alertId });
}

export async function markAlertsRead(work: Work, userId: string, watchId: string): Promise<void> {
  await markRead(work, userId, await findWatchFor(work, userId, watchId), { watchId });
}

export async function dismissAlert(
  work: Work,
  userId: string,
  alertId: string,
  isDismissed: boolean,
): Promise<void> {
  const alert = await findAlertFor(work, userId, alertId);
  if (!isDismissed) requireStanding(alert);
  const restored = alert.wasEscalated ? 'escalated' : 'new';
  await changeAlert(work, alert, { status: isDismissed ? 'dismissed' : restored });
}

export function escalateAlert(work: Work, userId: string, alertId: string): Promise<{ threadId: string }> {
  return inTransaction(work, async (work) => {
    const alert = await findAlertFor(work, userId, alertId);
    requireStanding(alert);
    const { threadId } = alert;
    await takeUpAlert(work, alert);
    await postMessage(work, { threadId, senderId: userId, clientId: alertId, card: alertCard(alert) });
    return { threadId };
  });
}
