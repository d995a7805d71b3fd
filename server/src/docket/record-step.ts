import { oppositionOf, standingOppositions, WITHIN_OPPOSITION } from '@mohar/domain/docket/oppositions';
import { detailsFor } from '@mohar/domain/docket/step-details';
import { phrase, word } from '@mohar/domain/wording/phrase';
import { isDeepStrictEqual } from 'node:util';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { MAX_PER_MATTER } from '@mohar/domain/docket/matter-part';
import { answers } from '@mohar/domain/docket/rules';
import { moveWith, sinceReopening, stepsOpenTo, stepTitle } from '@mohar/domain/docket/steps';
import { statusName } from '@mohar/domain/matters/wording';
import { lockMatterFor } from '../matters/find-matter';
import { inTransaction, type Work } from '../platform/work';
import { lockDeadline } from './change-deadline';
import { readSteps, type StepRow } from './read-facts';
import { type Recording, type StepEntry, requirePossibleDates, addStep, redateStep } from './write-step';

/** The one that was named, else that of the deadline which it meets, else the only one that stands. */
function findOpposition(
  recorded: StepRow[],
  { step, oppositionId }: StepEntry,
  metStepId?: string | null,
): string | null {
  if (oppositionId && !recorded.some(({ id }) => id === oppositionId)) throw notFound('opposition');
  if (!WITHIN_OPPOSITION.includes(step)) return null;
  const standing = standingOppositions(recorded);
  if (oppositionId && !standing.some(({ id }) => id === oppositionId))
    throw invalidFields({ oppositionId: phrase('details.oppositionGone') });
  const only = standing.length === 1 ? standing[0] : undefined;
  return oppositionId ?? oppositionOf(recorded.find(({ id }) => id === metStepId) ?? only);
}

export function recordStep(
  work: Work,
  actorId: string,
  matterId: string,
  recording: Recording,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const { step, deadlineId, happenedOn, fixedFor = null, note = null } = recording;
    const matter = await lockMatterFor(work, actorId, matterId);
    const recorded = await readSteps(work, matterId);
    if (!stepsOpenTo(matter, recorded).includes(step)) {
      throw conflict(
        'step_not_allowed',
        `“${word(stepTitle(step))}” is already recorded, or does not fit this matter while it is “${statusName(matter)}”`,
      );
    }
    const assumed = sinceReopening(recorded).find((earlier) => earlier.step === step && earlier.isAssumed);
    // A report dated after the move cannot be the one that the move stood for.
    const isAnother = step === 'examination_report' && assumed && happenedOn > assumed.happenedOn;
    if (assumed && !isAnother) return redateStep(work, matter, actorId, assumed, recording);

    if (recorded.length >= MAX_PER_MATTER)
      throw conflict('too_many', `A matter takes at most ${MAX_PER_MATTER} steps`);
    const deadline = deadlineId ? await lockDeadline(work, matter, deadlineId) : undefined;
    const meets = deadline?.rule && answers(step, deadline.rule) ? deadline.key : null;
    const details = detailsFor(step, recording.details);
    const { oppositionNo } = details;
    if (oppositionNo && recorded.some((earlier) => earlier.details.oppositionNo === oppositionNo))
      throw conflict('already_recorded', phrase('details.oppositionTwice', { oppositionNo }));
    const byThen = recorded.filter((earlier) => earlier.happenedOn <= happenedOn);
    const oppositionId = findOpposition(
      recording.oppositionId ? recorded : byThen,
      recording,
      deadline?.stepId,
    );
    const told = { step, happenedOn, fixedFor, meets, note, details, ...(oppositionId && { oppositionId }) };
    // A resent form records nothing twice. Two opponents on one day are told apart by their names or notes.
    if (recorded.some((earlier) => isDeepStrictEqual(earlier, { ...earlier, ...told }))) {
      throw conflict(
        'already_recorded',
        'This is already recorded for that day. If it is a second one, add a note that tells them apart.',
      );
    }
    const draft = {
      ...told,
      id: 'new',
      position: Infinity,
      isAssumed: false,
      movedTo: moveWith(matter, step),
    };
    requirePossibleDates(matter, recorded, draft);
    await addStep(work, matter, actorId, { ...recording, meets, oppositionId });
  });
}
