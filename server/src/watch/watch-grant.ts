import { parseInput } from '@mohar/domain/contract/parse-input';
import { dayInIndia } from '@mohar/domain/india/dates';
import { addWatchLink, watchLink, watchPurchase, type WatchPurchase } from '@mohar/domain/watch/contract';
import { nextTerm, TERM_MONTHS } from '@mohar/domain/watch/term';
import { phrase } from '@mohar/domain/wording/phrase';
import { findMatterFor } from '../matters/find-matter';
import type { CheckedPurchase, Grant } from '../orders/grant';
import { asAccount } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';
import { lockWatchFor } from './find-watches';
import { countUnspentTerms, lockRenewable, recountTerm, renewWatch } from './terms';

async function checkRenewal(work: Work, userId: string, watchId: string): Promise<CheckedPurchase> {
  const watch = await lockRenewable(work, asAccount(userId), watchId);
  const { startsOn, endsOn } = nextTerm(watch.endsOn, dayInIndia(work.now));
  return {
    intake: { watchId },
    title: watch.subject,
    summary: [
      { label: phrase(`watch.subject.${watch.kind}`), value: watch.subject },
      { label: phrase('watch.order.newTerm'), value: phrase('watch.order.dates', { startsOn, endsOn }) },
    ],
  };
}

/** Sells twelve months of watching one mark or work. */
export const watchGrant: Grant<WatchPurchase> = {
  async check(work, { userId, intake }) {
    const { watchId, matterId } = parseInput(watchPurchase, intake, work);
    if (watchId) return checkRenewal(work, userId, watchId);
    const matter = matterId ? await findMatterFor(work, asAccount(userId), matterId) : undefined;
    const { terms } = await countUnspentTerms(work, userId);
    return {
      intake: { matterId },
      title: matter?.title ?? phrase('orders.subject.watch'),
      summary: [
        { label: phrase('watch.order.subject'), value: matter?.title ?? phrase('watch.order.namedLater') },
        { label: phrase('watch.order.term'), value: phrase('watch.order.months', { months: TERM_MONTHS }) },
      ],
      warning: terms > 0 ? phrase('watch.order.unspent') : undefined,
    };
  },

  async fulfil(work, { id, userId, intake }, first) {
    const { watchId } = intake;
    const matterId = intake.matterId ?? (first?.grants === 'filing' ? first.matterId : null);
    await work.db.insertInto('watchTerms').values({ orderId: id, userId, boughtAt: work.now }).execute();
    if (watchId) await renewWatch(work, asAccount(userId), watchId, id);
    else await markStale(work, [userId], 'watches');
    return { link: watchId ? watchLink(watchId) : addWatchLink(matterId) };
  },

  async revoke(work, { id, userId }) {
    const term = await work.db
      .deleteFrom('watchTerms')
      .where('orderId', '=', id)
      .returning('watchId')
      .executeTakeFirst();
    if (term?.watchId) await recountTerm(work, await lockWatchFor(work, null, term.watchId));
    else await markStale(work, [userId], 'watches');
  },
};
