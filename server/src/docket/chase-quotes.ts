import { dayInIndia } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import type { NotNull } from 'kysely';
import { chooseExpert } from '../experts/find-experts';
import { assignMatter } from '../matters/assign-matter';
import { reportUnassignable } from '../matters/assign-waiting-matters';
import { lockMatter } from '../matters/find-matter';
import type { Chase, Waiting } from '../notifications/chase';
import { inTransaction, type Work } from '../platform/work';
import { matterTakesQuotes } from './find-offers';

/** It follows the matter, so a new expert is chased for what the last one left. */
export const quoteChase: Chase<Waiting & { matterId: string }> = {
  kind: 'quote',
  waiting: ({ db }) =>
    db
      .selectFrom('quoteRequests')
      .innerJoin('matters', 'matters.id', 'matterId')
      .select([
        'quoteRequests.id as key',
        'title as about',
        'expertId as userId',
        'askedAt as since',
        'matterId',
      ])
      .where('expertId', 'is not', null)
      .where(matterTakesQuotes)
      .$narrowType<{ userId: NotNull }>(),
  write: ({ about, since, matterId }) => ({
    topic: 'matters',
    title: phrase('quotes.chase.title', { matter: about }),
    body: phrase('quotes.chase.body', { day: dayInIndia(since) }),
    link: matterLink(matterId),
  }),
};

/** A matter that is handed back to its owner loses its expert, but its requests and its paid quotes still need one. */
export async function placeStrandedRequests(work: Work): Promise<void> {
  const stranded = await work.db
    .selectFrom('quoteRequests')
    .innerJoin('matters', 'matters.id', 'matterId')
    .select('matterId')
    .where('expertId', 'is', null)
    .where(matterTakesQuotes)
    .union(
      work.db
        .selectFrom('deadlines')
        .innerJoin('matters', 'matters.id', 'matterId')
        .select('matterId')
        .where('expertId', 'is', null)
        .where('deadlines.orderId', 'is not', null)
        .where('closedAt', 'is', null),
    )
    .execute();
  for (const { matterId } of stranded) {
    await inTransaction(work, async (work) => {
      const matter = await lockMatter(work, matterId);
      if (matter.expertId) return;
      const expert = await chooseExpert(work, matter.type, matter.threadId);
      if (expert) await assignMatter(work, matterId, expert.id, null);
      else await reportUnassignable(work, matter);
    });
  }
}
