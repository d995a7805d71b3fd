import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Matter } from '../matters/find-matter';
import type { OrderRow } from '../orders/grant';
import type { Work } from '../platform/work';
import { concernsFirm, isRunning } from './find-deadlines';
import { recountDocket } from './recount-docket';

const DAYS_TO_START = 7;

/** Without a date, paid work on a registered or tracked matter would be in nobody's queue. */
export async function docketQuotedWork({ db, now }: Work, matter: Matter, order: OrderRow): Promise<void> {
  const today = dayInIndia(now);
  const usual = addDays(today, DAYS_TO_START);
  const endingOption = await db
    .selectFrom('deadlines')
    .select('dueOn')
    .where((where) => where.and({ matterId: matter.id, isOption: true }))
    .where(concernsFirm)
    .where(isRunning(today))
    .where('dueOn', '<', usual)
    .executeTakeFirst();
  const dueOn = endingOption?.dueOn ?? usual;
  await db
    .insertInto('deadlines')
    .values({
      matterId: matter.id,
      ownerId: matter.userId,
      orderId: order.id,
      title: phrase('quotes.work', { name: order.packageName }),
      basis: phrase('quotes.work.basis', { day: today }),
      party: 'expert',
      isMinor: true,
      countedOn: dueOn,
      remindOn: nextReminderDay({ dueOn, party: 'expert', rule: null }, today),
    })
    .execute();
}

export async function undocketQuotedWork(work: Work, matter: Matter, order: OrderRow): Promise<void> {
  await work.db
    .deleteFrom('deadlines')
    .where((where) => where.and({ orderId: order.id, closedByHand: false }))
    .execute();
  await recountDocket(work, matter, { actorId: null });
}
