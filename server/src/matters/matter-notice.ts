import { matterLink } from '@mohar/domain/matters/status';
import type { WaitingNeed } from '@mohar/domain/notifications/needs';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import type { Notice } from '../notifications/notify';
import { readHolders } from '../platform/access/members';
import type { Work } from '../platform/work';
import type { Matter } from './find-matter';

export function needsOf(
  { id, title }: Pick<Matter, 'id' | 'title'>,
  kind?: WaitingNeed['kind'] | false,
): Notice['needs'] {
  return kind ? [{ kind, key: id, about: title }] : undefined;
}

/** A notice that names the matter and opens it. */
export function matterNotice(
  matter: Pick<Matter, 'id' | 'title'>,
  userId: string,
  headline: Phrase,
  body: Phrase,
): Notice {
  return {
    userId,
    topic: 'matters',
    title: phrase('matters.notice', { headline, matter: matter.title }),
    body,
    link: matterLink(matter.id),
  };
}

/** Who hears of what this person did: the expert if they act for the client, and otherwise the client. */
export async function otherSideOf(
  work: Work,
  { userId, expertId }: Pick<Matter, 'userId' | 'expertId'>,
  actorId: string,
): Promise<string | null> {
  return (await readHolders(work, actorId)).has(userId) ? expertId : userId;
}
