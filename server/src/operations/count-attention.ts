import { may } from '@mohar/domain/access/permissions';
import { type Day, dayInIndia, daysBetween } from '@mohar/domain/india/dates';
import { type Attention, MOST_COUNTED, type Pile } from '@mohar/domain/operations/desk-contract';
import { listOverdue } from '../docket/list-docket';
import { listMisassigned } from '../experts/find-experts';
import { listAllMatters } from '../matters/list-matters';
import { listUndelivered } from '../notifications/undelivered';
import { listHeldPayments } from '../orders/held-payments';
import { listRefunds } from '../orders/manage-refunds';
import type { Actor, Work } from '../platform/work';
import { registerCoverage } from '../register/register-coverage';
import { listTransfers } from '../transfers/find-transfers';
import { listReviews } from '../watch/decide-reviews';
import { listWatches } from '../watch/find-watches';
import { listFailedJobs } from './failed-jobs';

const DAYS_BETWEEN_JOURNALS = 7;

async function pileOf<Item extends object>(
  list: Promise<{ items: Item[]; next: unknown }>,
  dayOf?: (item: Item) => Day,
): Promise<Pile> {
  const { items, next } = await list;
  return {
    count: items.length,
    amountInr: items.reduce((sum, item) => sum + ('amountInr' in item ? Number(item.amountInr) : 0), 0),
    // The oldest may lie beyond the page.
    since: (dayOf && !next && items.map(dayOf).sort()[0]) || null,
  };
}

/** Gaps, issues that lack a part, and those that have come out since the latest. Before any import, this week's is missing. */
async function missingJournals({ db, now }: Work): Promise<Pile> {
  const { missingJournals: gaps, partJournals = [], latestJournal } = await registerCoverage(db);
  const since = latestJournal?.publishedOn ?? null;
  const later = since
    ? Math.floor(Math.max(0, daysBetween(since, dayInIndia(now))) / DAYS_BETWEEN_JOURNALS)
    : 0;
  const count = gaps.reduce((sum, { from, to }) => sum + to - from + 1, later + partJournals.length);
  return { count: latestJournal ? count : 1, amountInr: 0, since };
}

/** Counts the very lists that the desk shows, so that a figure never disagrees with its screen. */
export async function countAttention(work: Work, actor: Actor): Promise<Attention> {
  const page = { limit: MOST_COUNTED };
  const money = {
    transfers: () => pileOf(listTransfers(work, page), ({ createdAt }) => dayInIndia(createdAt)),
    held: () => pileOf(listHeldPayments(work, page), ({ receivedAt }) => dayInIndia(receivedAt)),
    refunds: () => pileOf(listRefunds(work, { ...page, owed: true })),
  };
  const counters: Record<keyof Attention, () => Promise<Pile>> = {
    ...money,
    unassigned: () =>
      pileOf(listAllMatters(work, { ...page, unassigned: true }), ({ createdAt }) => dayInIndia(createdAt)),
    unwatched: () => pileOf(listWatches(work, { ...page, unassigned: true })),
    overdue: () => pileOf(listOverdue(work, page), ({ dueOn }) => dueOn),
    conflicts: () =>
      pileOf(listReviews(work, { ...page, waitingOnly: true }), ({ askedAt }) => dayInIndia(askedAt)),
    misassigned: () => pileOf(listMisassigned(work, page)),
    undelivered: () => pileOf(listUndelivered(work, page), ({ failingSince }) => dayInIndia(failingSince)),
    failedJobs: () => pileOf(listFailedJobs(work, page)),
    journals: () => missingJournals(work),
  };
  const piles = Object.entries(counters).map(async ([kind, count]) => [
    kind,
    kind in money || may(actor, 'operate') ? await count() : null,
  ]);
  return Object.fromEntries(await Promise.all(piles));
}
