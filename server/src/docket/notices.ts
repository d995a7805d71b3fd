import { isWait } from '@mohar/domain/docket/reminders';
import { explainDeadline, type Reader } from '@mohar/domain/docket/wording';
import { linesIfAny } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import type { Matter } from '../matters/find-matter';
import { matterNotice, needsOf } from '../matters/matter-notice';
import { notifyAll } from '../notifications/notify';
import type { Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';

type Subject = Pick<Matter, 'id' | 'title' | 'userId' | 'expertId'>;

export interface Telling {
  /** An expert is not told of what they did themselves. Null when the system acted. */
  actorId: string | null;
  /** Left out when something else announces the change, so that only new dates need telling. */
  news?: { headline: Phrase; body: Phrase };
}

export interface DeadlineChanges {
  /** Started, reopened or moved. */
  fresh: DeadlineRow[];
  gone: DeadlineRow[];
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

function answersTheOffice(deadline: DeadlineRow): boolean {
  return (
    deadline.stepId !== null &&
    deadline.rule !== 'notice_of_opposition' &&
    !deadline.isMinor &&
    !isWait(deadline)
  );
}

export async function tellOfChange(
  work: Work,
  matter: Subject,
  { actorId, news }: Telling,
  { fresh, gone }: DeadlineChanges,
): Promise<void> {
  const notices = readersOf(matter).flatMap(([reader, userId]) => {
    const dates = fresh
      .filter((deadline) => concerns(deadline, reader) && (news || !isWait(deadline)))
      .map((deadline) => explainDeadline(deadline, reader));
    const ended = gone
      .filter((deadline) => concerns(deadline, reader))
      .map(({ title, dueOn }) => phrase('docket.noLongerDue', { deadline: title, day: dueOn }));
    const body = linesIfAny(news?.body, ...ended, ...dates);
    const needs = needsOf(matter, reader === 'owner' && fresh.some(answersTheOffice) && 'objection');
    return body
      ? [
          {
            ...matterNotice(matter, userId, news?.headline ?? phrase('docket.deadline'), body),
            mail: true,
            exceptId: reader === 'expert' ? actorId : null,
            needs,
          },
        ]
      : [];
  });
  await notifyAll(work, notices);
}
