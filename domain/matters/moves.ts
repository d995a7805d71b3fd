import { conflict } from '../contract/refusal';
import { phrase } from '../wording/phrase';
import {
  isLost,
  isNotice,
  isWithOffice,
  MATTER_STATUSES,
  type MatterState,
  type MatterStatus,
} from './status';
import { statusPhrase } from './wording';

export type MoveCause = 'payment' | 'assignment' | 'requests' | 'expert' | 'appeal' | 'withdrawal' | 'refund';

/** The expert recorded these, and can take them back. */
export const EXPERT_CAUSES: MoveCause[] = ['expert', 'appeal'];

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
  { from: ['abandoned'], to: ['abandoned'], by: ['withdrawal'] },
  { from: MATTER_STATUSES.filter(isLost), to: ['filed'], by: ['appeal'] },
];

export function movesFrom(status: MatterStatus, cause: MoveCause): MatterStatus[] {
  return MOVES.filter(({ from, by }) => from.includes(status) && by.includes(cause)).flatMap(({ to }) => to);
}

type Movable = MatterState & { isProvisional: boolean };

/** A provisional is never examined. Objections and the grant are recorded on its complete specification. */
export function expertMoves({ status, kind, isProvisional, isContinued }: Movable): MatterStatus[] {
  if (isContinued) return [];
  // Nobody hears or refuses a notice. One that fails is closed.
  if (isNotice(kind)) return movesFrom(status, 'expert').filter((to) => to !== 'hearing' && to !== 'refused');
  return isProvisional && status === 'filed' ? ['abandoned'] : movesFrom(status, 'expert');
}

/** An expert who marks a pending case abandoned is reporting the office's order, which can be contested. */
export function closesFile(matter: Movable, to: MatterStatus, cause: MoveCause): boolean {
  const { status, kind, isProvisional } = matter;
  const isPendingCase =
    isWithOffice(status) && !isProvisional && (kind === 'application' || kind === 'opposition');
  return to === 'abandoned' && !(cause === 'expert' && isPendingCase);
}

export function requireOpenFile({ isClosed }: Pick<MatterState, 'isClosed'>): void {
  if (isClosed) throw conflict('matter_closed', phrase('matters.closed'));
}

export function requireMove(matter: Movable, to: MatterStatus, cause: MoveCause): void {
  const allowed = cause === 'expert' ? expertMoves(matter) : movesFrom(matter.status, cause);
  if (allowed.includes(to) && !matter.isClosed) return;
  throw conflict(
    'move_not_allowed',
    matter.status === 'info_needed' && to === 'filed'
      ? phrase('matters.requestStillOpen')
      : phrase('matters.cannotMove', {
          from: statusPhrase(matter),
          to: statusPhrase({ ...matter, status: to }),
        }),
  );
}
