import type { MatterNature, MatterStatus } from './status';
import { statusName, trackOf } from './wording';

/** The expert's button for a move. */
export function moveLabel(matter: MatterNature, to: MatterStatus): string {
  return to === 'hearing'
    ? 'Move to hearing'
    : `Mark as ${statusName({ ...matter, status: to }).toLowerCase()}`;
}

/** What the expert should know before making it. */
export function moveAdvice(matter: MatterNature, to: MatterStatus): string {
  const told = 'The client is told at once.';
  const track = trackOf(matter);
  if (to === 'filed') return `Today becomes the filing date, which you can correct later. ${told}`;
  if (to === 'abandoned') return `This closes the matter. ${told}`;
  if (to === 'registered' && track === 'trademark')
    return `The ten-year term runs from the filing date. ${told}`;
  if (to === 'registered' && track === 'patent')
    return `The twenty-year term runs from the filing date. ${told}`;
  return told;
}

export const WITHDRAWAL = {
  message:
    'Your expert stops work on this matter. You cannot undo this, and it does not refund your payment.',
  deadlinesTitle: 'The Registry’s deadlines keep running',
  afterFiling:
    'What was filed stays with the government office. Nobody at Mohar will answer its notices, and a missed date can end your rights.',
  beforeFiling: 'Nothing will be filed for you, and any date by which you must file stays the same.',
} as const;
