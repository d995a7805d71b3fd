import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { matterEvents } from '@mohar/domain/matters/contract';
import { intakeOf } from '@mohar/domain/matters/intake-of';
import { closesFile, type MoveCause, requireMove } from '@mohar/domain/matters/moves';
import { expertsNext, statusMeaning } from '@mohar/domain/matters/status-meaning';
import type { MatterStatus } from '@mohar/domain/matters/status';
import { symbolNotice } from '@mohar/domain/matters/symbols';
import { statusPhrase } from '@mohar/domain/matters/wording';
import type { WaitingNeed } from '@mohar/domain/notifications/needs';
import { describeRenewed } from '@mohar/domain/renewals/wording';
import { lines, linesIfAny } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { type Notice, notifyAll } from '../notifications/notify';
import { announce, type Hook } from '../platform/hooks';
import { publish } from '../platform/realtime';
import type { Work } from '../platform/work';
import { changeMatter, type MatterChanges } from './change-matter';
import type { Matter } from './find-matter';
import { needsOf, matterNotice } from './matter-notice';

export interface MatterMove {
  before: Matter;
  matter: Matter;
  how: 'move' | 'take_back' | 'correction';
  /** Only a move has one. */
  cause?: MoveCause;
  actorId: string | null;
}

/** Runs inside the transaction of every move, take-back and correction. A correction keeps the status. */
export const matterMoved: Hook<MatterMove> = { name: 'matter.moved' };

interface StatusChange {
  to: MatterStatus;
  /** Null when the system acted. */
  actorId: string | null;
  /** Shown on the timeline and in the notification. A string is what a person typed. */
  note?: Phrase | string | null;
  /** Other columns that change with the status. */
  changes?: MatterChanges;
}

type Grounds = { by: MoveCause; undoesId?: never } | { by?: never; undoesId: string };

/** What the owner has to see to, on reaching a status with the file still open. */
const NEEDS: Partial<Record<MatterStatus, WaitingNeed['kind']>> = {
  info_needed: 'request',
  objected: 'objection',
  hearing: 'objection',
  refused: 'objection',
  abandoned: 'objection',
};

/** The one way to change a status, by a move or by taking one back. The caller's transaction has locked the matter. */
export async function moveMatter(
  work: Work,
  before: Matter,
  { to, actorId, note, changes, by: cause, undoesId }: StatusChange & Grounds,
): Promise<Matter> {
  if (cause) requireMove(before, to, cause);
  const isClosed = cause !== undefined && closesFile(before, to, cause);
  await work.db.updateTable('matters').set({ status: to, isClosed }).where('id', '=', before.id).execute();
  const matter = await changeMatter(work, before.id, changes ?? {});
  const move = { before, matter, how: cause ? 'move' : 'take_back', cause, actorId } as const;
  const event = { kind: move.how, cause, undoesId, title: titleOf(move), note: linesIfAny(note) };
  const { id: matterId, userId, expertId } = matter;
  await work.db
    .insertInto('timelineEvents')
    .values({ ...event, matterId, fromStatus: before.status, toStatus: to, actorId, at: work.now })
    .execute();
  await publish(work, [userId, expertId], matterEvents.statusChanged, { matterId, from: before.status, to });
  await notifyAll(work, noticesOf(move, event.note, dayInIndia(work.now)));
  await announce(work, matterMoved, move);
  return matter;
}

function titleOf({ matter, cause }: MatterMove): Phrase {
  if (!cause) return phrase('matters.backTo', { status: statusPhrase(matter) });
  if (cause === 'appeal') return phrase('matters.reopened');
  return cause === 'withdrawal' ? phrase('matters.withdrawn') : statusPhrase(matter);
}

function newsForOwner({ before, matter }: MatterMove, note: Phrase | null, today: Day): Phrase {
  const renewal = matter.status === 'registered' && intakeOf(matter, 'renewal');
  const renewed = renewal && describeRenewed(renewal);
  if (renewed) return lines(renewed, note);
  const gained = symbolNotice(matter, today)?.symbol;
  if (!gained || gained === symbolNotice(before, today)?.symbol) return note ?? statusMeaning(matter, today);
  const symbol = phrase(`matters.symbol.${gained}`);
  return note ? phrase('matters.symbolAndNote', { symbol, note }) : symbol;
}

function noticesOf(move: MatterMove, note: Phrase | null, today: Day): Notice[] {
  const { before, matter, how, actorId } = move;
  const { status, userId, isClosed } = matter;
  const mail = how !== 'move' || (status !== 'submitted' && status !== 'in_review');
  const needs = needsOf(matter, !isClosed && NEEDS[status]);
  const notices: Notice[] = [
    { ...matterNotice(matter, userId, titleOf(move), newsForOwner(move, note, today)), mail, needs },
  ];
  // Assignment sends the expert a notice of its own.
  if (before.expertId) {
    const brief = note ?? expertsNext(matter, status);
    notices.push({ ...matterNotice(matter, before.expertId, titleOf(move), brief), mail, exceptId: actorId });
  }
  return notices;
}
