import { conflict } from '../contract/refusal';
import { MATTER_STATUSES, type MatterState, type MatterStatus } from './status';
import { statusName } from './wording';

export type MoveCause = 'payment' | 'assignment' | 'requests' | 'expert' | 'withdrawal' | 'refund';

interface MoveRule {
  from: readonly MatterStatus[];
  to: readonly MatterStatus[];
  by: readonly MoveCause[];
}

const MOVES: MoveRule[] = [
  { from: ['draft'], to: ['submitted'], by: ['payment'] },
  { from: ['submitted'], to: ['in_review'], by: ['assignment'] },
  { from: ['in_review'], to: ['info_needed'], by: ['requests'] },
  { from: ['info_needed'], to: ['in_review'], by: ['requests'] },
  { from: ['in_review'], to: ['filed'], by: ['expert'] },
  // Many marks register with no objection, and many objections end with no hearing.
  { from: ['filed'], to: ['objected', 'registered', 'refused'], by: ['expert'] },
  { from: ['objected'], to: ['hearing', 'registered', 'refused'], by: ['expert'] },
  { from: ['hearing'], to: ['registered', 'refused'], by: ['expert'] },
  {
    from: MATTER_STATUSES.filter((status) => status !== 'registered' && status !== 'abandoned'),
    to: ['abandoned'],
    by: ['expert', 'withdrawal', 'refund'],
  },
];

export function movesFrom(status: MatterStatus, cause: MoveCause): MatterStatus[] {
  return MOVES.filter(({ from, by }) => from.includes(status) && by.includes(cause)).flatMap(({ to }) => to);
}

type Movable = MatterState & { isProvisional: boolean };

/** A provisional is never examined. Objections and the grant are recorded on its complete specification. */
export function expertMoves({ status, isProvisional, isContinued }: Movable): MatterStatus[] {
  if (isContinued) return [];
  return isProvisional && status === 'filed' ? ['abandoned'] : movesFrom(status, 'expert');
}

export function requireMove(matter: Movable, to: MatterStatus, cause: MoveCause): void {
  if ((cause === 'expert' ? expertMoves(matter) : movesFrom(matter.status, cause)).includes(to)) return;
  throw conflict(
    'move_not_allowed',
    matter.status === 'info_needed' && to === 'filed'
      ? 'A document request is still open. Wait for the answer or cancel it, then file.'
      : `A matter cannot move from “${statusName(matter)}” to “${statusName({ ...matter, status: to })}”`,
  );
}
