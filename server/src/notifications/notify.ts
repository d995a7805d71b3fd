import { notificationEvents } from '@mohar/domain/notifications/contract';
import type { NotificationTopic } from '@mohar/domain/notifications/topics';
import { toJson } from '../platform/database';
import { enqueueAll } from '../platform/jobs';
import { broadcast } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import type { SmsContent } from '../ports/sms';
import { mailJob, pushJob } from './deliver';

export interface Notice {
  userId: string;
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The app path that it opens. */
  link: string;
  /** A user gets one notice with this key, however often it is recorded. */
  onceKey?: string;
  /** Also by e-mail, when the user has an address. */
  mail?: boolean;
  /** Sent when no push can reach the user, or when the push is still unopened a day later. */
  sms?: SmsContent;
}

// Keeps one insert under PostgreSQL's limit on parameters.
const BATCH = 2000;

/** The one way to tell a user something. Jobs carry it on once the transaction commits. */
export function notify(work: Work, notice: Notice): Promise<void> {
  return notifyAll(work, [notice]);
}

export function notifyAll(work: Work, notices: Notice[]): Promise<void> {
  return inTransaction(work, async (work) => {
    for (let start = 0; start < notices.length; start += BATCH)
      await record(work, notices.slice(start, start + BATCH));
  });
}

async function record(work: Work, notices: Notice[]): Promise<void> {
  const identified = notices.map((notice) => ({ ...notice, id: crypto.randomUUID() }));
  const stored = await work.db
    .insertInto('notifications')
    .values(
      identified.map(({ mail, sms, ...row }) => ({
        ...row,
        sms: sms ? toJson(sms) : null,
        smsOwed: Boolean(sms),
        createdAt: work.now,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  const fresh = identified.filter(({ id }) => storedIds.has(id));

  // News goes to everyone at once, and must not hold up a reminder or a receipt.
  const options = { priority: fresh.every(({ topic }) => topic === 'news') ? 10 : 0 };
  await broadcast(
    work,
    fresh.map(({ id, userId }) => ({ to: [userId], event: notificationEvents.created.name, id })),
  );
  await enqueueAll(
    work,
    pushJob,
    fresh.map(({ id }) => ({ id })),
    options,
  );
  await enqueueAll(
    work,
    mailJob,
    fresh.filter(({ mail }) => mail).map(({ id }) => ({ id })),
    options,
  );
}
