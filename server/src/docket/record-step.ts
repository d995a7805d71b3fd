import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import type { docketApi } from '@mohar/domain/docket/contract';
import { MAX_PER_MATTER } from '@mohar/domain/docket/matter-part';
import { answers } from '@mohar/domain/docket/rules';
import {
  describeDates,
  describeFixedDay,
  requirePossibleDates,
  type StepDates,
} from '@mohar/domain/docket/step-dates';
import { moveWith, STEPS, stepsOpenTo } from '@mohar/domain/docket/steps';
import { statusName } from '@mohar/domain/matters/wording';
import { requireAttachableDocument } from '../documents/find-documents';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { moveMatter } from '../matters/move-matter';
import { inTransaction, type Work } from '../platform/work';
import { lockDeadline } from './change-deadline';
import { readSteps, type StepRow } from './read-facts';
import { recountDocket } from './recount-docket';

type Recording = InputOf<typeof docketApi.recordStep>['body'];
type Entry = StepDates & Pick<Recording, 'note' | 'documentId'>;

function lines(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}

async function enterOnTimeline(
  work: Work,
  matter: Matter,
  actorId: string | null,
  entry: Entry,
  undoesId?: string,
): Promise<Pick<StepRow, 'entryId' | 'happenedOn' | 'fixedFor'>> {
  const { step, happenedOn, fixedFor = null, documentId } = entry;
  requirePossibleDates(entry, matter.filedAt);
  if (documentId && actorId)
    await requireAttachableDocument(work, { id: actorId }, matter.userId, documentId);
  const note = lines(describeFixedDay(entry), entry.note) || null;
  const title = STEPS[step].title;
  const entryId = await addTimelineEntry(work, matter, {
    title,
    note,
    happenedOn,
    documentId,
    actorId,
    undoesId,
  });
  return { entryId, happenedOn, fixedFor };
}

/** Puts a step on a locked matter's timeline and docket, with no check of who asks. */
export async function addStep(
  work: Work,
  matter: Matter,
  actorId: string | null,
  entry: Entry & { meets?: string | null },
): Promise<void> {
  const { step, meets, note } = entry;
  const movedTo = moveWith(matter, step);
  const entered = await enterOnTimeline(work, matter, actorId, entry);
  await work.db
    .insertInto('docketSteps')
    .values({ ...entered, matterId: matter.id, step, meets, movedTo })
    .execute();
  const { title, meaning } = STEPS[step];
  // A move recounts the docket through its hook.
  if (movedTo) await moveMatter(work, matter, { to: movedTo, by: 'expert', actorId });
  else await recountDocket(work, matter, { actorId, news: { headline: title, body: lines(meaning, note) } });
}

export function recordStep(
  work: Work,
  actorId: string,
  matterId: string,
  recording: Recording,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const { step, deadlineId } = recording;
    const matter = await lockMatterFor(work, actorId, matterId);
    const recorded = await readSteps(work, matterId);
    if (!stepsOpenTo(matter, recorded).includes(step)) {
      throw conflict(
        'step_not_allowed',
        `“${STEPS[step].title}” is already recorded, or does not fit this matter while it is “${statusName(matter)}”`,
      );
    }
    const assumed = recorded.find((earlier) => earlier.step === step && earlier.isAssumed);
    // A report dated after the move cannot be the one that the move stood for.
    const isAnother = step === 'examination_report' && assumed && recording.happenedOn > assumed.happenedOn;
    if (assumed && !isAnother) return redate(work, matter, actorId, assumed, recording);

    if (recorded.length >= MAX_PER_MATTER)
      throw conflict('too_many', `A matter takes at most ${MAX_PER_MATTER} steps`);
    const deadline = deadlineId ? await lockDeadline(work, matter, deadlineId) : undefined;
    const meets = deadline?.rule && answers(step, deadline.rule) ? deadline.key : null;
    await refuseRepeat(work, matterId, { ...recording, meets });
    await addStep(work, matter, actorId, { ...recording, meets });
  });
}

/** A resent form records nothing twice. Two opponents on one day are told apart by their notes. */
async function refuseRepeat(
  { db }: Work,
  matterId: string,
  entry: Entry & { meets: string | null },
): Promise<void> {
  const twin = await db
    .selectFrom('docketSteps as recorded')
    .innerJoin('timelineEvents', 'timelineEvents.id', 'entryId')
    .select('recorded.id')
    .where('recorded.matterId', '=', matterId)
    .where('step', '=', entry.step)
    .where('recorded.happenedOn', '=', entry.happenedOn)
    .where('meets', 'is not distinct from', entry.meets)
    .where('note', 'is not distinct from', lines(describeFixedDay(entry), entry.note) || null)
    .executeTakeFirst();
  if (twin)
    throw conflict(
      'already_recorded',
      'This is already recorded for that day. If it is a second one, add a note that tells them apart.',
    );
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
    await redate(work, matter, actorId, before, {
      ...body,
      documentId: body.documentId ?? earlier?.documentId,
      note: lines(`Corrected from ${describeDates(before)}`, `Reason: ${body.reason}`),
    });
  });
}

async function redate(
  work: Work,
  matter: Matter,
  actorId: string,
  before: StepRow,
  entry: Entry,
): Promise<void> {
  const entered = await enterOnTimeline(work, matter, actorId, entry, before.entryId ?? undefined);
  await work.db.updateTable('docketSteps').set(entered).where('id', '=', before.id).execute();
  await recountDocket(work, matter, {
    actorId,
    news: {
      headline: before.isAssumed ? 'Date confirmed' : 'Date corrected',
      body: lines(`${STEPS[entry.step].title}: ${describeDates(entry)}`, entry.note),
    },
  });
}
