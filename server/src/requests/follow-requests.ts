import { statusWithRequests } from '@mohar/domain/requests/rules';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import type { Matter } from '../matters/find-matter';
import { matterNotice, needsOf, otherSideOf } from '../matters/matter-notice';
import { type MatterMove, moveMatter } from '../matters/move-matter';
import { notify } from '../notifications/notify';
import type { Work } from '../platform/work';
import { findOpenRequests } from './find-requests';

interface News {
  headline: Phrase;
  detail: Phrase;
  /** Also by e-mail. */
  mail?: boolean;
  /** The owner has to send something. */
  asksOwner?: boolean;
}

/** Returns whether the matter had to move. */
async function moveToMatch(
  work: Work,
  matter: Matter,
  actorId: string | null,
  note?: Phrase,
): Promise<boolean> {
  const to = statusWithRequests(matter.status, (await findOpenRequests(work, matter.id)).length > 0);
  if (to !== matter.status) await moveMatter(work, matter, { to, by: 'requests', actorId, note });
  return to !== matter.status;
}

export async function tellOtherSide(
  work: Work,
  matter: Matter,
  actorId: string,
  { headline, detail, mail, asksOwner }: News,
): Promise<void> {
  const otherId = await otherSideOf(work, matter, actorId);
  if (otherId)
    await notify(work, {
      ...matterNotice(matter, otherId, headline, detail),
      mail,
      needs: needsOf(matter, asksOwner && 'request'),
    });
}

/** After a request changes: one timeline event and one notice, which come with the move when there is one. */
export async function followRequests(work: Work, matter: Matter, actorId: string, news: News): Promise<void> {
  if (
    await moveToMatch(
      work,
      matter,
      actorId,
      phrase('requests.news', { headline: news.headline, detail: news.detail }),
    )
  )
    return;
  await addTimelineEntry(work, matter, { title: news.headline, note: news.detail, actorId });
  await tellOtherSide(work, matter, actorId, news);
}

/** A closed matter asks for nothing, and a move taken back can land on the wrong side of the open requests. */
export async function followMove(work: Work, { before, matter, actorId }: MatterMove): Promise<void> {
  const { id: matterId, isClosed } = matter;
  if (isClosed !== before.isClosed) {
    await work.db
      .updateTable('documentRequests')
      .set({ status: isClosed ? 'cancelled' : 'open', closedWithMatter: isClosed })
      .where((where) =>
        where.and(isClosed ? { matterId, status: 'open' } : { matterId, closedWithMatter: true }),
      )
      .execute();
  }
  await moveToMatch(work, matter, actorId);
}
