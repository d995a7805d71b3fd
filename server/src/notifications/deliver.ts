import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { type Selectable, sql } from 'kysely';
import { enqueueAll, type Job } from '../platform/jobs';
import type { Notifications } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import type { Mail } from '../ports/mail';
import type { Push } from '../ports/push';
import type { Sms, SmsContent } from '../ports/sms';

export const pushJob: Job<{ id: string }> = { name: 'notifications.push' };
export const mailJob: Job<{ id: string }> = { name: 'notifications.mail' };
export const smsJob: Job<{ id: string }> = { name: 'notifications.sms' };

interface Delivery extends Selectable<Notifications> {
  phone: string;
  email: string | null;
  wantsPush: boolean | null;
  wantsMail: boolean | null;
}

function findDelivery({ db }: Work, id: string): Promise<Delivery | undefined> {
  return db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('notificationSettings as choice', (join) =>
      join.onRef('choice.userId', '=', 'users.id').onRef('choice.topic', '=', 'notifications.topic'),
    )
    .selectAll('notifications')
    .select(['phone', 'email', 'choice.push as wantsPush', 'choice.mail as wantsMail'])
    .where('notifications.id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
}

/** Whether any device took it, and the first failure if one did not. */
async function pushToDevices(
  { db }: Work,
  push: Push,
  { id, userId, title, body, link }: Delivery,
): Promise<{ reached: boolean; failure?: unknown }> {
  const devices = await db
    .selectFrom('deviceTokens')
    .select(['platform', 'token'])
    .where('userId', '=', userId)
    .execute();
  const results = await Promise.allSettled(
    devices.map(async (device) => {
      const outcome = await push.send({ ...device, notificationId: id, title, body, link });
      if (outcome === 'unregistered')
        await db.deleteFrom('deviceTokens').where('token', '=', device.token).execute();
      return outcome;
    }),
  );
  return {
    reached: results.some((result) => result.status === 'fulfilled' && result.value === 'accepted'),
    failure: results.find((result) => result.status === 'rejected')?.reason,
  };
}

export async function sendPush(work: Work, push: Push | undefined, id: string): Promise<void> {
  const delivery = await findDelivery(work, id);
  if (!delivery) return;
  const outcome =
    push && delivery.wantsPush !== false ? await pushToDevices(work, push, delivery) : undefined;
  if (outcome?.reached) return;
  if (delivery.smsOwed) await queueOwedSms(work, id);
  if (outcome?.failure) throw outcome.failure;
}

/** Queues one notice's SMS, or with no id, that of each notice pushed a day ago and still unopened. */
export function queueOwedSms(work: Work, id?: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const settled = await work.db
      .updateTable('notifications')
      .set({ smsOwed: false })
      .where('smsOwed', '=', sql.lit(true))
      .where((where) =>
        id ? where('id', '=', id) : where('createdAt', '<=', addMilliseconds(work.now, -DAY_MS)),
      )
      .returning(['id', 'topic', 'readAt'])
      .execute();
    // A day after its reminder, a call is long over.
    const due = settled.filter(({ topic, readAt }) => id || (!readAt && topic !== 'calls'));
    await enqueueAll(
      work,
      smsJob,
      due.map((notice) => ({ id: notice.id })),
    );
  });
}

export async function sendSms(work: Work, sms: Sms, id: string): Promise<void> {
  const delivery = await findDelivery(work, id);
  if (delivery?.sms) await sms.send({ to: delivery.phone, ...(delivery.sms as unknown as SmsContent) });
}

export async function sendMail(work: Work, mail: Mail, webUrl: string, id: string): Promise<void> {
  const delivery = await findDelivery(work, id);
  if (!delivery?.email || delivery.wantsMail === false) return;
  // What a client and their lawyer write to each other stays in the app.
  const body = delivery.topic === 'messages' ? 'You have a new message.' : delivery.body;
  await mail.send({
    to: delivery.email,
    subject: delivery.title,
    text: `${body}\n\n${webUrl}${delivery.link}`,
  });
}
