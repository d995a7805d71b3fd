import { isWaiting } from '@mohar/domain/notifications/needs';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { word } from '@mohar/domain/wording/phrase';
import type { Work } from '../platform/work';
import type { Push } from '../ports/push';
import { type Outgoing, findOutgoing, mailAddressOf, stillMatters } from './outgoing';
import { queueOwedSms } from './owed-sms';

/** Whether any device took it, and the first failure if one did not. */
async function pushToDevices(
  { db }: Work,
  push: Push,
  { id, userId, title, body, link, language }: Outgoing,
): Promise<{ reached: boolean; failure?: unknown }> {
  const devices = await db
    .selectFrom('deviceTokens')
    .select(['platform', 'token'])
    .where('userId', '=', userId)
    .execute();
  const texts = inLanguage(language, () => ({ title: word(title), body: word(body) }));
  const results = await Promise.allSettled(
    devices.map(async (device) => {
      const outcome = await push.send({ ...device, ...texts, notificationId: id, link });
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
  const [notice] = await findOutgoing(work, [id]);
  if (!notice || !stillMatters(notice, work.now)) return;
  const outcome = push && notice.wantsPush !== false ? await pushToDevices(work, push, notice) : undefined;
  if (outcome?.reached) return;
  const mailWillDo = notice.needs?.every(isWaiting) && mailAddressOf(notice);
  if (notice.smsOwed && !mailWillDo) await queueOwedSms(work, notice);
  if (outcome?.failure) throw outcome.failure;
}
