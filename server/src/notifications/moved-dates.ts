import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import type { Work } from '../platform/work';
import { notifyAll } from './notify';

interface Subject {
  userId: string;
  expertId?: string | null;
  /** The mark, work or invention, as its owner knows it. */
  about: string;
  link: string;
}

const MOST_LISTED = 10;

/** Tells an owner and their expert, in one notice each, of the dates that a change of rules has moved. */
export function announceMovedDates(
  work: Work,
  { userId, expertId, about, link }: Subject,
  moves: Phrase[],
): Promise<void> {
  const count = moves.length - MOST_LISTED;
  const body = lines(
    phrase('upgrade.rulesChanged'),
    ...moves.slice(0, MOST_LISTED),
    count > 0 && phrase('upgrade.othersMoved', { count }),
  );
  const notice = {
    topic: 'reminders',
    title: phrase('upgrade.datesChanged', { about }),
    body,
    link,
  } as const;
  return notifyAll(work, [
    { ...notice, userId, needs: [{ kind: 'new_date', key: link, about }] },
    ...(expertId ? [{ ...notice, userId: expertId, mail: true }] : []),
  ]);
}
