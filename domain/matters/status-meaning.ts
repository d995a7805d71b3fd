import type { Day } from '../india/dates';
import { phrase, type Phrase } from '../wording/phrase';
import type { Stage } from './stage';
import { isNotice, type MatterNature, type MatterState, type MatterStatus } from './status';
import { hasExpired } from './term';
import { trackOf } from './wording';

export interface Standing extends MatterState {
  expiresOn: Day | null;
  /** A patent application with a provisional specification. */
  isProvisional: boolean;
  related?: { status: MatterStatus }[];
}

/** A filed provisional whose complete specification has not been ordered. */
export function awaitsCompletion({ isProvisional, isContinued, status, related = [] }: Standing): boolean {
  return (
    isProvisional &&
    !isContinued &&
    status === 'filed' &&
    related.every((other) => other.status === 'abandoned')
  );
}

/** What happens next, in words for the owner. */
export function statusMeaning(matter: Standing, today: Day): Phrase {
  const { status, expiresOn } = matter;
  if (expiresOn && hasExpired(matter, today)) return phrase(`${matter.right}.expired`, { expiresOn });
  if (matter.isProvisional && status === 'filed')
    return phrase(awaitsCompletion(matter) ? 'track.next.provisional' : 'track.next.continued');
  if (status === 'abandoned' && !matter.isClosed) return phrase('steps.abandonment_order.meaning');
  if (status === 'draft' || status === 'submitted' || status === 'info_needed' || status === 'abandoned')
    return phrase(`track.next.${status}`);
  const track = trackOf(matter);
  if (status !== 'hearing' && status !== 'refused') return phrase(`${track}.next.${status}`);
  return isNotice(track) ? phrase(`${track}.next.objected`) : phrase(`${track}.next.${status}`);
}

/** The same for the expert. */
export function expertsNext({ kind }: MatterNature, stage: Stage): Phrase {
  const differs =
    stage === 'in_review' || stage === 'filed' || stage === 'objected' || stage === 'registered';
  return isNotice(kind) && differs
    ? phrase(`notice.expertNext.${stage}`)
    : phrase(`matters.expertNext.${stage}`);
}
