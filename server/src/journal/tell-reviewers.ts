import { LOGO_REVIEW_LINK } from '@mohar/domain/journal/wording';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { notifyAll } from '../notifications/notify';
import type { Work } from '../platform/work';
import { awaitsReading } from '../watch/note-concerns';
import { logosFor } from './find-logos';

/** Tells each expert how many of an import's logos wait for them. */
export async function tellReviewers(work: Work, importId: string): Promise<void> {
  const waiting = logosFor(work, sql.ref('experts.userId'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('importId', '=', importId)
    .where(awaitsReading);
  const experts = await work.db
    .selectFrom('experts')
    .select(['userId', waiting.as('count')])
    .execute();
  const notices = experts.flatMap(({ userId, count }) =>
    count
      ? {
          userId,
          topic: 'alerts' as const,
          link: LOGO_REVIEW_LINK,
          title: phrase('notices.logos.title', { count }),
          body: phrase('notices.logos.body'),
        }
      : [],
  );
  await notifyAll(work, notices);
}
