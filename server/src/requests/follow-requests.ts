import { statusWithRequests, takesDocuments } from '@mohar/domain/requests/rules';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import type { Matter } from '../matters/find-matter';
import { matterNotice, moveMatter } from '../matters/move-matter';
import { notify } from '../notifications/notify';
import type { Work } from '../platform/work';
import { findOpenRequests } from './find-requests';

interface News {
  headline: string;
  detail: string;
  /** Also by e-mail. */
  mail?: boolean;
}

/** Returns whether the matter had to move. */
async function moveToMatch(
  work: Work,
  matter: Matter,
  actorId: string | null,
  note?: string,
): Promise<boolean> {
  const to = statusWithRequests(matter.status, (await findOpenRequests(work, matter.id)).length > 0);
  if (to !== matter.status) await moveMatter(work, matter, { to, by: 'requests', actorId, note });
  return to !== matter.status;
}

export async function tellOtherSide(
  work: Work,
  matter: Matter,
  actorId: string,
  { headline, detail, mail }: News,
): Promise<void> {
  const otherId = actorId === matter.userId ? matter.expertId : matter.userId;
  if (otherId) await notify(work, { ...matterNotice(matter, otherId, headline, detail), mail });
}

/** After a request changes: one timeline event and one notice, which come with the move when there is one. */
export async function followRequests(work: Work, matter: Matter, actorId: string, news: News): Promise<void> {
  if (await moveToMatch(work, matter, actorId, `${news.headline}: ${news.detail}`)) return;
  await addTimelineEntry(work, matter, { title: news.headline, note: news.detail, actorId });
  await tellOtherSide(work, matter, actorId, news);
}

/** A closed matter asks for nothing, and a move taken back can land on the wrong side of the open requests. */
export async function followMove(work: Work, matter: Matter, actorId: string | null): Promise<void> {
  if (takesDocuments(matter.status)) {
    await moveToMatch(work, matter, actorId);
    return;
  }
  await work.db
    .updateTable('documentRequests')
    .set({ status: 'cancelled' })
    .where((where) => where.and({ matterId: matter.id, status: 'open' }))
    .execute();
}
