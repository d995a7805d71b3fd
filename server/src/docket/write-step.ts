import { describeDetails, detailsFor, nameOpponent } from '@mohar/domain/docket/step-details';
import { lines, linesIfAny } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import type { docketApi } from '@mohar/domain/docket/contract';
import type { DatedStep } from '@mohar/domain/docket/count-deadlines';
import { requirePossibleHistory } from '@mohar/domain/docket/possible-history';
import { describeDates, describeFixedDay, type StepDates } from '@mohar/domain/docket/step-dates';
import { moveWith, STEPS, stepTitle } from '@mohar/domain/docket/steps';
import { recordOf } from '@mohar/domain/matters/record';
import { requireAttachableDocument } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import type { Matter } from '../matters/find-matter';
import { moveMatter } from '../matters/move-matter';
import type { Work } from '../platform/work';
import { readSteps, type StepRow } from './read-facts';
import { recountDocket } from './recount-docket';

/** `source` says where a step was read from, when nobody typed it. */
export type Recording = InputOf<typeof docketApi.recordStep>['body'] & { source?: Phrase };
export type StepEntry = StepDates &
  Pick<Recording, 'note' | 'source' | 'documentId' | 'details' | 'oppositionId'>;

/** `changed` is a new step, or one of `steps` with new dates. */
export function requirePossibleDates(matter: Matter, steps: DatedStep[], changed: DatedStep): void {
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
  entry: StepEntry,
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

/** Puts a step on a locked matter's timeline and docket, with no check of who asks. */
export async function addStep(
  work: Work,
  matter: Matter,
  actorId: string | null,
  entry: StepEntry & { meets?: string | null },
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

export async function redateStep(
  work: Work,
  matter: Matter,
  actorId: string | null,
  before: StepRow,
  entry: StepEntry,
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
