import { type Day, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { RENEWALS_LINK, renewLink } from '@mohar/domain/renewals/contract';
import type { Reminder } from '@mohar/domain/renewals/reminders';
import { nextToOrder, type RenewalStanding } from '@mohar/domain/renewals/standing';
import {
  digestOf,
  type DueRenewal,
  explainStanding,
  registrationName,
  reminderTitle,
  renewalName,
} from '@mohar/domain/renewals/wording';
import { counted } from '@mohar/domain/wording/counted';
import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import { markAllRead } from '../notifications/inbox';
import { type Notice, notifyAll } from '../notifications/notify';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import type { SmsContent } from '../ports/sms';
import { REGISTRATION_COLUMNS, underWay } from './find-registrations';

export interface DueReminder {
  registration: Matter;
  standing: RenewalStanding;
  reminder: Reminder;
}

function named({ registration, standing }: DueReminder): DueRenewal {
  return { name: registrationName(registration), standing };
}

async function keepUnsent({ db, now }: Work, due: DueReminder[]): Promise<DueReminder[]> {
  const keys = due.map(({ registration, reminder }) => ({ id: registration.id, ...reminder }));
  const { rows } = await sql<{ id: string }>`
    insert into renewal_reminders (matter_id, due_on, offset_days, sent_at)
    select id, "dueOn", "offsetDays", ${now}
    from jsonb_to_recordset(${toJson(keys)}) as due (id uuid, "dueOn" date, "offsetDays" integer)
    on conflict do nothing
    returning matter_id as id`.execute(db);
  const unsent = new Set(rows.map(({ id }) => id));
  return due.filter(({ registration }) => unsent.has(registration.id));
}

function digestSms(count: number, firstLastDay: Day): SmsContent {
  return {
    template: 'reminder',
    values: ['the first renewal', counted(count, 'registration'), formatDay(firstLastDay)],
  };
}

function ownerReminder(due: [DueReminder, ...DueReminder[]], today: Day): Notice {
  const [{ registration, standing }] = due;
  const lastDay = formatDay(standing.lastDay);
  const notice = { userId: registration.userId, topic: 'reminders', mail: true } as const;
  if (due.length > 1) {
    return {
      ...notice,
      ...digestOf(due.map(named)),
      link: RENEWALS_LINK,
      sms: digestSms(due.length, standing.lastDay),
    };
  }
  return {
    ...notice,
    title: reminderTitle(named(due[0]), today),
    body: explainStanding(standing),
    link: renewLink(registration.id),
    sms: { template: 'reminder', values: [renewalName(standing), registration.title, lastDay] },
  };
}

/** Each reminder goes once, and an owner with several gets them in one message. */
export async function remindOwners(work: Work, due: DueReminder[]): Promise<void> {
  if (due.length === 0) return;
  const unsent = await keepUnsent(work, due);
  const byOwner = new Map<string, [DueReminder, ...DueReminder[]]>();
  for (const each of unsent.sort((a, b) => a.standing.lastDay.localeCompare(b.standing.lastDay))) {
    const others = byOwner.get(each.registration.userId);
    if (others) others.push(each);
    else byOwner.set(each.registration.userId, [each]);
  }
  const notices = [...byOwner.values()].map((own) => ownerReminder(own, dayInIndia(work.now)));
  await notifyAll(work, notices);
}

/** The last days, nearest first, of the terms in one digest that the owner has still done nothing about. */
async function lastDaysLeftIn({ db, now }: Work, settled: Matter, digestId: string): Promise<Day[]> {
  const reminded = await db
    .selectFrom('renewalReminders')
    .innerJoin('renewalSchedules', 'renewalSchedules.matterId', 'renewalReminders.matterId')
    .innerJoin('matters', 'matters.id', 'renewalReminders.matterId')
    .select([...REGISTRATION_COLUMNS, 'renewalReminders.dueOn', underWay.as('underWay')])
    .where('renewalSchedules.userId', '=', settled.userId)
    .where('sentAt', '=', db.selectFrom('notifications').select('createdAt').where('id', '=', digestId))
    .where('matters.id', '!=', settled.id)
    .where('isMuted', '=', false)
    .execute();
  return reminded
    .flatMap((registration) => {
      const standing = nextToOrder(registration, registration.underWay, dayInIndia(now));
      return standing?.dueOn === registration.dueOn ? [standing.lastDay] : [];
    })
    .sort();
}

async function settleDigests(work: Work, settled: Matter): Promise<void> {
  const digests = await work.db
    .selectFrom('notifications')
    .select('id')
    .where((where) => where.and({ userId: settled.userId, link: RENEWALS_LINK, smsOwed: true }))
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const { id } of digests) {
    const left = await lastDaysLeftIn(work, settled, id);
    await work.db
      .updateTable('notifications')
      .set(left[0] ? { sms: toJson(digestSms(left.length, left[0])) } : { smsOwed: false })
      .where('id', '=', id)
      .execute();
  }
}

/** The owner has acted, so a reminder that they never opened must not follow by SMS. */
export async function settleReminders(work: Work, registration: Matter): Promise<void> {
  await settleDigests(work, registration);
  await markAllRead(work, registration.userId, renewLink(registration.id));
}

export function expertReminder(renewal: Matter, due: DueReminder, today: Day): Notice | undefined {
  if (!renewal.expertId) return undefined;
  return {
    userId: renewal.expertId,
    topic: 'reminders',
    title: reminderTitle(named(due), today),
    body: `The client has paid, and it is not filed yet. File it by ${formatDay(due.standing.lastDay)}.`,
    link: matterLink(renewal.id),
    onceKey: `renewal:${renewal.id}:${due.reminder.sendOn}`,
    mail: true,
  };
}
