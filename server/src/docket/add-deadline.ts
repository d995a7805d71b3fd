import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict } from '@mohar/domain/contract/refusal';
import type { docketApi } from '@mohar/domain/docket/contract';
import { MAX_PER_MATTER } from '@mohar/domain/docket/matter-part';
import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { describeDue } from '@mohar/domain/docket/wording';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { requireOpenFile } from '@mohar/domain/matters/moves';
import { linesIfAny, typed } from '@mohar/domain/wording/compose';
import { phrase, word } from '@mohar/domain/wording/phrase';
import type { Insertable } from 'kysely';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import type { Deadlines } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';
import { tellOfChange } from './notices';
import { keepSummaries } from '../matters/keep-summaries';

export function addDeadline(
  work: Work,
  actorId: string,
  { params: { matterId }, body }: InputOf<typeof docketApi.addDeadline>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, matterId);
    requireOpenFile(matter);
    const added = await work.db
      .selectFrom('deadlines')
      .select(['title', 'dueOn', 'closedAt'])
      .where('matterId', '=', matterId)
      .where('key', 'is', null)
      .execute();
    if (
      added.some(
        ({ title, dueOn, closedAt }) => word(title) === body.title && dueOn === body.dueOn && !closedAt,
      )
    )
      return;
    if (added.length >= MAX_PER_MATTER)
      throw conflict('too_many', `A matter takes at most ${MAX_PER_MATTER} added deadlines`);

    const words = { title: typed(body.title), ifMissed: linesIfAny(body.ifMissed) };
    const remindOn = nextReminderDay({ ...body, rule: null }, dayInIndia(work.now));
    const deadline = await work.db
      .insertInto('deadlines')
      .values({
        ...words,
        matterId,
        ownerId: matter.userId,
        party: body.party,
        countedOn: body.dueOn,
        remindOn,
      })
      .returningAll()
      .$castTo<DeadlineRow>()
      .executeTakeFirstOrThrow();
    await addTimelineEntry(work, matter, {
      title: phrase('docket.deadlineAdded'),
      note: describeDue(deadline),
      actorId,
    });
    await keepSummaries(work, [matterId]);
    await tellOfChange(work, matter, { actorId }, { fresh: [deadline], gone: [] });
  });
}

/** A day that the firm sets itself, so that paid work is in the expert's queue. Nobody is told. */
export async function addFirmDeadline(
  { db, now }: Work,
  matter: Matter,
  dueOn: Day,
  about: Pick<Insertable<Deadlines>, 'title' | 'basis' | 'ifMissed' | 'orderId'>,
): Promise<void> {
  await db
    .insertInto('deadlines')
    .values({
      ...about,
      matterId: matter.id,
      ownerId: matter.userId,
      party: 'expert',
      isMinor: true,
      countedOn: dueOn,
      remindOn: nextReminderDay({ dueOn, party: 'expert', rule: null }, dayInIndia(now)),
    })
    .execute();
}
