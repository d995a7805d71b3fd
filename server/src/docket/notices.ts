import { isWait } from '@mohar/domain/docket/reminders';
import { explainDeadline, type Reader, timeLeft } from '@mohar/domain/docket/wording';
import { type Day, formatDay } from '@mohar/domain/india/dates';
import type { Matter } from '../matters/find-matter';
import { matterNotice } from '../matters/move-matter';
import { type Notice, notifyAll } from '../notifications/notify';
import type { Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';

type Subject = Pick<Matter, 'id' | 'title' | 'userId' | 'expertId'>;

export interface Telling {
  /** An expert is not told of what they did themselves. Null when the system acted. */
  actorId: string | null;
  /** Left out when something else announces the change, so that only new dates need telling. */
  news?: { headline: string; body: string };
}

function readersOf({ userId, expertId }: Subject): [Reader, string][] {
  return expertId
    ? [
        ['owner', userId],
        ['expert', expertId],
      ]
    : [['owner', userId]];
}

function concerns({ isMinor }: DeadlineRow, reader: Reader): boolean {
  return reader === 'expert' || !isMinor;
}

export async function tellOfChange(
  work: Work,
  matter: Subject,
  { actorId, news }: Telling,
  fresh: DeadlineRow[] = [],
): Promise<void> {
  const notices = readersOf(matter).flatMap(([reader, userId]) => {
    const dates = fresh
      .filter((deadline) => concerns(deadline, reader) && (news || !isWait(deadline)))
      .map((deadline) => explainDeadline(deadline, reader));
    const body = [news?.body, ...dates].filter(Boolean).join('\n');
    const actedHere = reader === 'expert' && userId === actorId;
    return body && !actedHere
      ? [{ ...matterNotice(matter, userId, news?.headline ?? 'Deadline', body), mail: true }]
      : [];
  });
  await notifyAll(work, notices);
}

export function remindersOf(matter: Subject, deadline: DeadlineRow, today: Day): Notice[] {
  const values = [deadline.title, matter.title, formatDay(deadline.dueOn)];
  const headline = isWait(deadline) ? 'Waiting period over' : timeLeft(deadline.dueOn, today);
  return readersOf(matter)
    .filter(([reader]) => concerns(deadline, reader))
    .map(([reader, userId]) => ({
      ...matterNotice(matter, userId, headline, explainDeadline(deadline, reader)),
      topic: 'reminders',
      onceKey: `deadline:${deadline.id}:${deadline.dueOn}:${today}`,
      // Experts have the daily digest instead.
      mail: reader === 'owner',
      sms: reader === 'owner' && !isWait(deadline) ? { template: 'reminder', values } : undefined,
    }));
}
