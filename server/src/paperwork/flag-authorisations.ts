import { matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { matterIsUnderWay } from '../matters/find-matter';
import { notify } from '../notifications/notify';
import type { Work } from '../platform/work';
import type { Assignment } from '../threads/threads';
import { namesFormerExpert } from './matter-part';
import { servesMatter } from './share-papers';

/** Tells a new expert which of the matters that they have just been given need an authorisation in their name. */
export async function flagAuthorisations(
  work: Work,
  { threads, expertId, formerExpertId }: Assignment,
): Promise<void> {
  if (!formerExpertId) return;
  const threadIds = threads.map(({ id }) => id);
  const [first, ...others] = await work.db
    .selectFrom('matters')
    .innerJoin('documentRequests', (join) => join.on(servesMatter))
    .select(['matters.id', 'title'])
    .where('threadId', 'in', threadIds)
    .where(matterIsUnderWay)
    .where('paper', '=', 'authorisation')
    .groupBy('matters.id')
    .having(sql<boolean>`every(${namesFormerExpert})`)
    .execute();
  if (!first) return;
  const one = {
    title: phrase('assignment.authorisation.title', { title: first.title }),
    body: phrase('assignment.authorisation.outdated'),
    link: matterLink(first.id),
  };
  const many = {
    title: phrase('assignment.authorisation.many.title', { count: others.length + 1 }),
    body: phrase('assignment.authorisation.many.body'),
    link: '/console',
  };
  await notify(work, { userId: expertId, topic: 'matters', ...(others.length === 0 ? one : many) });
}
