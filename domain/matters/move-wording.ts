import { say } from '../wording/phrase';
import type { MatterNature, MatterStatus } from './status';
import { statusName } from './wording';

/** The expert's button for a move. */
export function moveLabel(matter: MatterNature, to: MatterStatus): string {
  return to === 'hearing'
    ? 'Move to hearing'
    : `Mark as ${statusName({ ...matter, status: to }).toLowerCase()}`;
}

/** What the expert should know before making it. */
export function moveAdvice(matter: MatterNature, to: MatterStatus): string {
  const told = 'The client is told at once.';
  if (to === 'filed') return `Today becomes the filing date, which you can correct later. ${told}`;
  if (to === 'abandoned') return `This closes the matter. ${told}`;
  return to === 'registered' && matter.kind === 'application' ? say(`${matter.right}.registering`) : told;
}
