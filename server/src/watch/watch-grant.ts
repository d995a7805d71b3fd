import { parseInput } from '@mohar/domain/contract/parse-input';
import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { addWatchLink, watchLink, watchPurchase, type WatchPurchase } from '@mohar/domain/watch/contract';
import { nextTerm, TERM_MONTHS } from '@mohar/domain/watch/term';
import { SUBJECT_LABELS } from '@mohar/domain/watch/wording';
import { findMatterFor } from '../matters/find-matter';
import type { CheckedPurchase, Grant } from '../orders/grant';
import { markStale } from '../platform/realtime';
import type { Work } from '../platform/work';
import { lockWatchFor } from './find-watches';
import { countUnspentTerms, lockRenewable, recountTerm, renewWatch } from './terms';

async function checkRenewal(work: Work, userId: string, watchId: string): Promise<CheckedPurchase> {
  const watch = await lockRenewable(work, userId, watchId);
  const { startsOn, endsOn } = nextTerm(watch.endsOn, dayInIndia(work.now));
  return {
    intake: { watchId },
    title: watch.subject,
    summary: [
      { label: SUBJECT_LABELS[watch.kind], value: watch.subject },
      { label: 'New term', value: `${formatDay(startsOn)} to ${formatDay(endsOn)}` },
    ],
  };
}

/** Sells twelve months of watching one mark or work. */
export const watchGrant: Grant = {
  async check(work, { userId, intake }) {
    const { watchId, matterId } = parseInput(watchPurchase, intake, work);
    if (watchId) return checkRenewal(work, userId, watchId);
    const matter = matterId ? await findMatterFor(work, userId, matterId) : undefined;
    const { terms } = await countUnspentTerms(work, userId);
    return {
      intake: { matterId },
      title: matter?.title ?? 'Watch on a mark or work',
      summary: [
        { label: 'Mark or work', value: matter?.title ?? 'You name it after paying' },
        { label: 'Term', value: `${TERM_MONTHS} months from the day you add it` },
      ],
      warning:
        terms > 0
          ? 'You have a paid watch that you have not used yet. Pay only if you want one more.'
          : undefined,
    };
  },

  async fulfil(work, { id, userId, intake }) {
    const { watchId, matterId } = intake as WatchPurchase;
    await work.db.insertInto('watchTerms').values({ orderId: id, userId, boughtAt: work.now }).execute();
    if (watchId) await renewWatch(work, userId, watchId, id);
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
