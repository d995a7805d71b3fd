import { DAY_MS, dayInIndia, HOUR_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import { isTooLate } from '@mohar/domain/notifications/needs';
import type { Language } from '@mohar/domain/wording/languages';
import type { Expression, Selectable } from 'kysely';
import { hasSeveralAccounts } from '../platform/access/members';
import { MESSAGE_LIFE_DAYS } from '../platform/message-jobs';
import type { Notifications } from '../platform/tables';
import type { Work } from '../platform/work';

const CALL_REMINDER_LIFE_MS = 30 * MINUTE_MS;

/** A notification with its reader's addresses and choices. */
export interface Outgoing extends Selectable<Notifications> {
  phone: string;
  email: string | null;
  language: Language | null;
  wantsPush: boolean | null;
  wantsMail: boolean | null;
  hasSeveralAccounts: boolean;
}

/** Oldest first. Nothing is sent to someone who has left. */
export function findOutgoing({ db }: Work, ids: string[] | Expression<string>): Promise<Outgoing[]> {
  return db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('notificationSettings as choice', (join) =>
      join.onRef('choice.userId', '=', 'users.id').onRef('choice.topic', '=', 'notifications.topic'),
    )
    .selectAll('notifications')
    .select(['phone', 'email', 'language', 'choice.push as wantsPush', 'choice.mail as wantsMail'])
    .select(hasSeveralAccounts.as('hasSeveralAccounts'))
    .where('notifications.id', 'in', ids)
    .where('deletionRequestedAt', 'is', null)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
}

export function mailAddressOf({ email, wantsMail }: Outgoing): string | null {
  return wantsMail === false ? null : email;
}

/** Whether a message that was held up is still worth sending. */
export function stillMatters({ topic, sms, needs, createdAt }: Outgoing, now: Date): boolean {
  const life = topic === 'calls' && sms ? CALL_REMINDER_LIFE_MS : MESSAGE_LIFE_DAYS * DAY_MS;
  const isOver = needs?.every((need) => isTooLate(need, dayInIndia(now)));
  return !isOver && now.getTime() - createdAt.getTime() < life;
}

export function wasReadMeanwhile({ readAt, createdAt }: Outgoing, now: Date): boolean {
  return readAt !== null && now.getTime() - createdAt.getTime() > HOUR_MS;
}
