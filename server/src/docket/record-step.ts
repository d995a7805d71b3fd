import { oppositionOf, standingOppositions, WITHIN_OPPOSITION } from '@mohar/domain/docket/oppositions';
import { describeDetails, detailsFor, nameOpponent } from '@mohar/domain/docket/step-details';
import { lines, linesIfAny } from '@mohar/domain/wording/compose';
import { phrase, word, type Phrase } from '@mohar/domain/wording/phrase';
import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import type { docketApi } from '@mohar/domain/docket/contract';
import type { DatedStep } from '@mohar/domain/docket/count-deadlines';
import { MAX_PER_MATTER } from '@mohar/domain/docket/matter-part';
import { requirePossibleHistory } from '@mohar/domain/docket/possible-history';
import { answers } from '@mohar/domain/docket/rules';
import { describeDates, describeFixedDay, type StepDates } from '@mohar/domain/docket/step-dates';
import { moveWith, sinceReopening, STEPS, stepsOpenTo, stepTitle } from '@mohar/domain/docket/steps';
import { recordOf } from '@mohar/domain/matters/record';
import { statusName } from '@mohar/domain/matters/wording';
import { requireAttachableDocument } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { moveMatter } from '../matters/move-matter';
import { inTransaction, type Work } from '../platform/work';
import { lockDeadline } from './change-deadline';
import { readSteps, type StepRow } from './read-facts';
import { recountDocket } from './recount-docket';

/** `source` says where a step was read from, when nobody typed it. */
type Recording = InputOf<typeof docketApi.recordStep>['body'] & { source?: Phrase };
type Entry = StepDates & Pick<Recording, 'note' | 'source' | 'documentId' | 'details' | 'oppositionId'>;

/** `changed` is a new step, or one of `steps` with new dates. */
function requirePossibleDates(matter: Matter, steps: DatedStep[], changed: DatedStep): void {
  if (changed.fixedFor && changed.fixedFor < changed.happenedOn)
    throw invalidFields({ fixedFor: 'This cannot be before the notice was sent' });
  const record = recordOf(matter);
  const others = steps.filter(({ id }) => id !== changed.id);
  requirePossibleHistory({ ...record, steps }, { ...record, steps: [changed, ...others] });
}

async function enterOnTimeline(
  work: Work,
  matter: Matter,
  actorId: string | null,
  entry: Entry,
  undoesId?: string,
  why?: Phrase,
): Promise<Pick<StepRow, 'entryId' | 'happenedOn' | 'fixedFor' | 'details'>> {
  const { step, happenedOn, fixedFor = null, documentId } = entry;
  if (documentId && actorId)
    await requireAttachableDocument(work, { id: actorId }, matter.userId, documentId);
  const details = detailsFor(step, entry.details);
  const opposition = entry.oppositionId
    ? (await readSteps(work, matter.id)).find(({ id }) => id === entry.oppositionId)
    : undefined;
  const note = linesIfAny(
    nameOpponent(opposition?.details),
    describeFixedDay(entry),
    describeDetails(details),
    entry.source,
    entry.note,
    why,
  );
  const title = stepTitle(step);
  const entryId = await addTimelineEntry(work, matter, {
    title,
    note,
    happenedOn,
    documentId,
    actorId,
    undoesId,
  });
  return { entryId, happenedOn, fixedFor, details };
}

/** The one that was named, else that of the deadline which it meets, else the only one that stands. */
function findOpposition(
  recorded: StepRow[],
  { step, oppositionId }: Entry,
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

/** Puts a step on a locked matter's timeline and docket, with no check of who asks. */
export async function addStep(
  work: Work,
  matter: Matter,
  actorId: string | null,
  entry: Entry & { meets?: string | null },
): Promise<void> {
  const { step, meets, note, oppositionId } = entry;
  const movedTo = moveWith(matter, step);
  const entered = await enterOnTimeline(work, matter, actorId, entry);
  await work.db
    .insertInto('docketSteps')
    .values({ ...entered, matterId: matter.id, step, meets, movedTo, note, oppositionId })
    .execute();
  const { reopens } = STEPS[step];
  const meaning = phrase(`steps.${step}.meaning`);
  // A move recounts the docket through its hook.
  if (movedTo)
    await moveMatter(work, matter, {
      to: movedTo,
      by: reopens ? 'appeal' : 'expert',
      actorId,
      note: reopens && meaning,
    });
  else
    await recountDocket(work, matter, {
      actorId,
      news: { headline: stepTitle(step), body: lines(meaning, entry.source, note) },
    });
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
    if (assumed && !isAnother) return redate(work, matter, actorId, assumed, recording);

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

export function correctStep(
  work: Work,
  actorId: string,
  { params, body }: InputOf<typeof docketApi.correctStep>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, params.matterId);
    const before = (await readSteps(work, matter.id)).find(
      ({ id, step }) => id === params.stepId && step === body.step,
    );
    if (!before) throw notFound('step');
    // The notice goes with the corrected entry, unless it has since been detached.
    const earlier = await work.db
      .selectFrom('timelineEvents')
      .innerJoin('matterDocuments as attached', 'attached.documentId', 'timelineEvents.documentId')
      .select('attached.documentId')
      .where('timelineEvents.id', '=', before.entryId)
      .where('attached.matterId', '=', matter.id)
      .executeTakeFirst();
    const entry = { ...body, documentId: body.documentId ?? earlier?.documentId };
    const why = lines(
      phrase('docket.correctedFrom', { dates: describeDates(before) }),
      phrase('matters.reason', { reason: body.reason }),
    );
    await redate(work, matter, actorId, before, entry, why);
  });
}

export async function redate(
  work: Work,
  matter: Matter,
  actorId: string | null,
  before: StepRow,
  entry: Entry,
  why?: Phrase,
): Promise<void> {
  const { happenedOn, fixedFor = null, note = before.note } = entry;
  // The Journal's own date stands, whatever an expert has recorded around it.
  if (actorId)
    requirePossibleDates(matter, await readSteps(work, matter.id), {
      ...before,
      happenedOn,
      fixedFor,
      isAssumed: false,
    });
  const entered = await enterOnTimeline(
    work,
    matter,
    actorId,
    {
      ...entry,
      note,
      oppositionId: before.oppositionId,
      details: detailsFor(entry.step, entry.details, before.details),
    },
    before.entryId ?? undefined,
    why,
  );
  await work.db
    .updateTable('docketSteps')
    .set({ ...entered, note })
    .where('id', '=', before.id)
    .execute();
  await recountDocket(work, matter, {
    actorId,
    news: {
      headline: phrase(before.isAssumed ? 'docket.dateConfirmed' : 'docket.dateCorrected'),
      body: lines(
        phrase('docket.stepDates', { step: stepTitle(entry.step), dates: describeDates(entry) }),
        why ?? note,
      ),
    },
  });
}
