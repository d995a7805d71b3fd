import { type Day, dayInIndia, daysBetween } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { datedKey, recordIdsIn } from '@mohar/domain/notifications/needs';
import { RENEWALS_LINK, renewLink } from '@mohar/domain/renewals/contract';
import type { Reminder } from '@mohar/domain/renewals/reminders';
import { nextToOrder, type RenewalStanding } from '@mohar/domain/renewals/standing';
import { explainStanding, registrationPhrase, renewalPhrase } from '@mohar/domain/renewals/wording';
import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import { markAllRead } from '../notifications/inbox';
import { type Notice, notifyAll } from '../notifications/notify';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { REGISTRATION_COLUMNS, underWay } from './find-registrations';

const NAMED_IN_DIGEST = 3;

export interface DueReminder {
  registration: Matter;
  standing: RenewalStanding;
  reminder: Reminder;
}

function titleOf({ registration, standing }: DueReminder, today: Day): Phrase {
  return phrase('reminders.renewal.title', {
    renewal: renewalPhrase(standing),
    days: daysBetween(today, standing.lastDay),
    name: registrationPhrase(registration),
  });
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

function digestOf(due: DueReminder[]): Pick<Notice, 'title' | 'body' | 'link'> {
  const named = due.slice(0, NAMED_IN_DIGEST).map(({ registration, standing }) =>
    phrase('reminders.renewal.line', {
      name: registrationPhrase(registration),
      renewal: renewalPhrase(standing),
      day: standing.lastDay,
    }),
  );
  const unnamed = due.length - named.length;
  return {
    title: phrase('reminders.renewal.several', { count: due.length }),
    body: lines(...named, unnamed > 0 && phrase('reminders.renewal.unnamed', { count: unnamed })),
    link: RENEWALS_LINK,
  };
}

function ownerReminder(due: [DueReminder, ...DueReminder[]], today: Day): Notice {
  const [first] = due;
  return {
    ...(due.length > 1
      ? digestOf(due)
      : {
          title: titleOf(first, today),
          body: explainStanding(first.standing),
          link: renewLink(first.registration.id),
        }),
    userId: first.registration.userId,
    topic: 'reminders',
    needs: due.map(({ registration, standing }) => ({
      kind: 'renewal',
      key: datedKey(registration.id, standing.lastDay),
      about: registration.title,
      task: renewalPhrase(standing),
      lastDay: standing.lastDay,
    })),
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

/** Of the terms that owners were reminded of, those that they have still done nothing about. */
export async function findUnrenewed({ db, now }: Work, keys: string[]): Promise<string[]> {
  const reminded = await db
    .selectFrom('renewalSchedules')
    .innerJoin('matters', 'matters.id', 'matterId')
    .select([...REGISTRATION_COLUMNS, underWay.as('underWay')])
    .where(sql<boolean>`matter_id = any (${recordIdsIn(keys)})`)
    .where('isMuted', '=', false)
    .execute();
  return reminded.flatMap((registration) => {
    const standing = nextToOrder(registration, registration.underWay, dayInIndia(now));
    return standing ? datedKey(registration.id, standing.lastDay) : [];
  });
}

/** The owner has acted, so its reminders count as read. */
export function settleReminders(work: Work, registration: Matter): Promise<void> {
  return markAllRead(work, registration.userId, renewLink(registration.id));
}

export function expertReminder(renewal: Matter, due: DueReminder, today: Day): Notice | undefined {
  if (!renewal.expertId) return undefined;
  return {
    userId: renewal.expertId,
    topic: 'reminders',
    title: titleOf(due, today),
    body: phrase('reminders.renewal.toFile', { day: due.standing.lastDay }),
    link: matterLink(renewal.id),
    onceKey: `renewal:${renewal.id}:${due.reminder.sendOn}`,
    mail: true,
  };
}
