import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Matter } from '../matters/find-matter';
import type { OrderRow } from '../orders/grant';
import type { Work } from '../platform/work';
import { addFirmDeadline } from './add-deadline';
import { concernsFirm, isRunning } from './find-deadlines';
import { recountDocket } from './recount-docket';

const DAYS_TO_START = 7;

/** Without a date, paid work on a registered or tracked matter would be in nobody's queue. */
export async function docketQuotedWork(work: Work, matter: Matter, order: OrderRow): Promise<void> {
  const today = dayInIndia(work.now);
  const usual = addDays(today, DAYS_TO_START);
  const endingOption = await work.db
    .selectFrom('deadlines')
    .select('dueOn')
    .where((where) => where.and({ matterId: matter.id, isOption: true }))
    .where(concernsFirm)
    .where(isRunning(today))
    .where('dueOn', '<', usual)
    .executeTakeFirst();
  await addFirmDeadline(work, matter, endingOption?.dueOn ?? usual, {
    orderId: order.id,
    title: phrase('quotes.work', { name: order.packageName }),
    basis: phrase('quotes.work.basis', { day: today }),
  });
}

export async function undocketQuotedWork(work: Work, matter: Matter, order: OrderRow): Promise<void> {
  await work.db
    .deleteFrom('deadlines')
    .where((where) => where.and({ orderId: order.id, closedByHand: false }))
    .execute();
  await recountDocket(work, matter, { actorId: null });
}
