import { LOGO_REVIEW_LINK, logosNotice } from '@mohar/domain/journal/wording';
import { sql } from 'kysely';
import { notifyAll } from '../notifications/notify';
import type { Work } from '../platform/work';
import { logosFor } from './find-logos';

/** Tells each expert how many of an import's logos wait for them. */
export async function tellReviewers(work: Work, importId: string): Promise<void> {
  const waiting = logosFor(work, sql.ref('experts.userId'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('importId', '=', importId)
    .where('mark', '=', '');
  const experts = await work.db
    .selectFrom('experts')
    .select(['userId', waiting.as('count')])
    .execute();
  const notices = experts.flatMap(({ userId, count }) =>
    count ? { userId, topic: 'alerts' as const, link: LOGO_REVIEW_LINK, ...logosNotice(count) } : [],
  );
  await notifyAll(work, notices);
}
