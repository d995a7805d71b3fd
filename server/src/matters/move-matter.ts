import { dayInIndia } from '@mohar/domain/india/dates';
import { matterEvents } from '@mohar/domain/matters/contract';
import { type MoveCause, requireMove } from '@mohar/domain/matters/moves';
import { EXPERT_NEXT_STEPS, nextStep } from '@mohar/domain/matters/next-step';
import { matterLink, type MatterStatus } from '@mohar/domain/matters/status';
import { symbolNotice } from '@mohar/domain/matters/symbols';
import { statusName } from '@mohar/domain/matters/wording';
import { type Notice, notifyAll } from '../notifications/notify';
import { announce, type Hook } from '../platform/hooks';
import { publish } from '../platform/realtime';
import type { Work } from '../platform/work';
import { changeMatter, type MatterChanges } from './change-matter';
import type { Matter } from './find-matter';

/** Runs inside the transaction of every move, take-back and correction. A correction keeps the status. */
export const matterMoved: Hook<{
  before: Matter;
  matter: Matter;
  how: 'move' | 'take_back' | 'correction';
  actorId: string | null;
}> = { name: 'matter.moved' };

interface StatusChange {
  to: MatterStatus;
  /** Null when the system acted. */
  actorId: string | null;
  /** Shown on the timeline and in the notification. */
  note?: string | null;
  /** Other columns that change with the status. */
  changes?: MatterChanges;
}

/** Moves a matter that the caller's transaction has locked, and tells both people. */
export function moveMatter(
  work: Work,
  matter: Matter,
  move: StatusChange & { by: MoveCause },
): Promise<Matter> {
  requireMove(matter, move.to, move.by);
  const title = move.by === 'withdrawal' ? 'Withdrawn' : statusName({ ...matter, status: move.to });
  return writeStatus(work, matter, move, { kind: 'move', cause: move.by, title });
}

export async function writeStatus(
  work: Work,
  before: Matter,
  { to, actorId, note, changes }: StatusChange,
  event: { title: string } & ({ kind: 'move'; cause: MoveCause } | { kind: 'take_back'; undoesId: string }),
): Promise<Matter> {
  const matter = await changeMatter(work, before.id, { ...changes, status: to });
  const { id: matterId, userId, expertId } = matter;
  await work.db
    .insertInto('timelineEvents')
    .values({ ...event, matterId, fromStatus: before.status, toStatus: to, note, actorId, at: work.now })
    .execute();
  await publish(work, [userId, expertId], matterEvents.statusChanged, { matterId, from: before.status, to });

  const today = dayInIndia(work.now);
  const symbol = symbolNotice(matter, today);
  const newSymbol = symbol === symbolNotice(before, today) ? undefined : symbol?.title;
  const body = [newSymbol, note].filter(Boolean).join('. ') || nextStep(matter, today);
  const isRoutine = event.kind === 'move' && (to === 'submitted' || to === 'in_review');
  const notices = [{ ...matterNotice(matter, userId, event.title, body), mail: !isRoutine }];
  // Assignment sends the expert a notice of its own.
  if (before.expertId && before.expertId !== actorId) {
    const brief = note ?? EXPERT_NEXT_STEPS[to];
    notices.push({ ...matterNotice(matter, before.expertId, event.title, brief), mail: !isRoutine });
  }
  await notifyAll(work, notices);

  await announce(work, matterMoved, { before, matter, how: event.kind, actorId });
  return matter;
}

/** A notice that names the matter and opens it. */
export function matterNotice(
  matter: Pick<Matter, 'id' | 'title'>,
  userId: string,
  headline: string,
  body: string,
): Notice {
  return {
    userId,
    topic: 'matters',
    title: `${headline}: ${matter.title}`,
    body,
    link: matterLink(matter.id),
  };
}
