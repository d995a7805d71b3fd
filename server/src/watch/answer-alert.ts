import { alertCard } from '@mohar/domain/watch/wording';
import type { Updateable } from 'kysely';
import { postMessage } from '../chat/post-message';
import type { Alerts } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { type AlertRow, findAlertFor } from './find-alerts';
import { findWatchFor, markWatchStale } from './find-watches';

/** Whatever the owner does with an alert, they have seen it. */
export async function changeAlert(
  work: Work,
  alert: AlertRow,
  changes: Updateable<Alerts> = {},
): Promise<void> {
  await work.db
    .updateTable('alerts')
    .set({ ...changes, isUnread: false })
    .where('id', '=', alert.id)
    .execute();
  await markWatchStale(work, alert);
}

export const ESCALATED = { status: 'escalated', wasEscalated: true } as const;

export async function markAlertRead(work: Work, userId: string, alertId: string): Promise<void> {
  await changeAlert(work, await findAlertFor(work, userId, alertId));
}

export async function markAlertsRead(work: Work, userId: string, watchId: string): Promise<void> {
  const watch = await findWatchFor(work, userId, watchId);
  await work.db
    .updateTable('alerts')
    .set({ isUnread: false })
    .where((where) => where.and({ watchId, isUnread: true }))
    .execute();
  await markWatchStale(work, watch);
}

export async function dismissAlert(
  work: Work,
  userId: string,
  alertId: string,
  isDismissed: boolean,
): Promise<void> {
  const alert = await findAlertFor(work, userId, alertId);
  const restored = alert.wasEscalated ? 'escalated' : 'new';
  await changeAlert(work, alert, { status: isDismissed ? 'dismissed' : restored });
}

export function escalateAlert(work: Work, userId: string, alertId: string): Promise<{ threadId: string }> {
  return inTransaction(work, async (work) => {
    const alert = await findAlertFor(work, userId, alertId);
    const { threadId } = alert;
    await postMessage(work, { threadId, senderId: userId, clientId: alertId, card: alertCard(alert) });
    await changeAlert(work, alert, ESCALATED);
    return { threadId };
  });
}
