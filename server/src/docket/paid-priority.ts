import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { addDays, type Day, dayInIndia } from '@mohar/domain/india/dates';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';
import type { DeadlineChanges } from './notices';
import { type PaidOrder, quotesAbroad } from './paid-orders';

const SHORT_NOTICE_DAYS = 14;

/** For a filing abroad that was paid for in time, the option's last day is a deadline that the expert must meet. */
export async function docketPaidPriority(
  { db, now }: Work,
  { id: matterId, userId: ownerId }: Matter,
  paid: PaidOrder[],
  option: { countedOn: Day; basis: Phrase } | undefined,
): Promise<DeadlineChanges> {
  const changes: DeadlineChanges = { fresh: [], gone: [] };
  for (const { id: orderId, packageName, paidAt } of paid) {
    const listed = await db
      .selectFrom('deadlines')
      .selectAll()
      .where((where) => where.and({ orderId, isMinor: false }))
      .$castTo<DeadlineRow>()
      .executeTakeFirst();
    if (listed?.closedAt || listed?.countedOn === option?.countedOn) continue;
    if (listed) await db.deleteFrom('deadlines').where('id', '=', listed.id).execute();
    if (listed && !option) changes.gone.push(listed);
    if (!option || (!listed && dayInIndia(paidAt) > option.countedOn)) continue;
    const { countedOn, basis } = option;
    const deadline = await db
      .insertInto('deadlines')
      .values({
        matterId,
        ownerId,
        orderId,
        title: phrase('abroad.paid', { name: packageName }),
        basis,
        ifMissed: phrase('deadlines.filing_abroad.ifMissed'),
        party: 'expert',
        countedOn,
        remindOn: nextReminderDay({ dueOn: countedOn, party: 'expert', rule: null }, dayInIndia(now)),
      })
      .returningAll()
      .$castTo<DeadlineRow>()
      .executeTakeFirstOrThrow();
    changes.fresh.push(deadline);
  }
  return changes;
}

/** A quote can outlive the priority date that it was priced for. */
export async function warnOfPriority(
  { db, now }: Work,
  matterId: string,
  packageId: string,
): Promise<Phrase | undefined> {
  const today = dayInIndia(now);
  const option = await db
    .selectFrom('deadlines')
    .select('dueOn as lastDay')
    .where((where) => where.and({ matterId, isOption: true }))
    .where(sql<boolean>`${packageId}::uuid in ${quotesAbroad(matterId)}`)
    .where('dueOn', '<=', addDays(today, SHORT_NOTICE_DAYS))
    .executeTakeFirst();
  return option && phrase(option.lastDay < today ? 'abroad.paying.late' : 'abroad.paying.soon', option);
}
