import { conflict } from '@mohar/domain/contract/refusal';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { reminderAfter } from '@mohar/domain/notifications/reminder-days';
import { watchLink } from '@mohar/domain/watch/contract';
import { canRenew, endOfTerms, TERM_REMINDER_DAYS } from '@mohar/domain/watch/term';
import type { Person } from '../platform/access/members';
import { inTransaction, type Work } from '../platform/work';
import { lockWatchFor, markWatchStale, type WatchRow } from './find-watches';
import { queueCatchUp } from './match-entries';
import { phrase } from '@mohar/domain/wording/phrase';

export async function countUnspentTerms({ db }: Work, userId: string): Promise<{ terms: number }> {
  return db
    .selectFrom('watchTerms')
    .select(db.fn.countAll<number>().as('terms'))
    .where('userId', '=', userId)
    .where('watchId', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Works a locked watch's end out afresh from the terms that are still paid for. */
export async function recountTerm(work: Work, watch: WatchRow): Promise<void> {
  const today = dayInIndia(work.now);
  const terms = await work.db
    .selectFrom('watchTerms')
    .select('spentOn')
    .where('watchId', '=', watch.id)
    .execute();
  const paidUntil = endOfTerms(terms.flatMap(({ spentOn }) => spentOn ?? []));
  const watchedUntil = watch.endsOn < today ? watch.endsOn : addDays(today, -1);
  const endsOn = paidUntil && paidUntil >= today ? paidUntil : watchedUntil;
  await work.db
    .updateTable('watches')
    .set({ endsOn, remindOn: reminderAfter(today, endsOn, TERM_REMINDER_DAYS) })
    .where('id', '=', watch.id)
    .execute();
  await markWatchStale(work, watch);
}

/** Spends this order's term on a locked watch, or else the owner's oldest. */
export async function spendTerm(work: Work, watch: WatchRow, orderId?: string): Promise<void> {
  const today = dayInIndia(work.now);
  const oldest = work.db
    .selectFrom('watchTerms')
    .select('orderId')
    .where('userId', '=', watch.userId)
    .where('watchId', 'is', null)
    .orderBy('boughtAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  await work.db
    .updateTable('watchTerms')
    .set({ watchId: watch.id, spentOn: today })
    .where('orderId', '=', orderId ?? oldest)
    .returning('orderId')
    .executeTakeFirstOrThrow(() => conflict('no_watch_order', phrase('watch.buyFirst')));
  await recountTerm(work, watch);
  if (watch.endsOn < today) await queueCatchUp(work, watch.id);
}

export async function lockRenewable(work: Work, person: Person, watchId: string): Promise<WatchRow> {
  const watch = await lockWatchFor(work, person, watchId);
  if (!canRenew(watch, dayInIndia(work.now)))
    throw conflict('already_paid', phrase('watch.alreadyPaid', { endsOn: watch.endsOn }), {
      link: watchLink(watchId),
    });
  return watch;
}

export function renewWatch(work: Work, person: Person, watchId: string, orderId?: string): Promise<void> {
  return inTransaction(work, async (work) =>
    spendTerm(work, await lockRenewable(work, person, watchId), orderId),
  );
}
