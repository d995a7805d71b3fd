import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import type { docketApi } from '@mohar/domain/docket/contract';
import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { describeDue } from '@mohar/domain/docket/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { lines, typed } from '@mohar/domain/wording/compose';
import { phrase, word, type Phrase } from '@mohar/domain/wording/phrase';
import type { Updateable } from 'kysely';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import type { Deadlines } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';
import { lockDocket, recountDocket } from './recount-docket';

type Params = InputOf<typeof docketApi.reopenDeadline>['params'];

interface Change {
  columns: Updateable<Deadlines>;
  headline: Phrase;
  body: Phrase;
}

export async function lockDeadline(work: Work, matter: Matter, id: string): Promise<DeadlineRow> {
  await lockDocket(work, matter);
  return work.db
    .selectFrom('deadlines')
    .selectAll()
    .where((where) => where.and({ id, matterId: matter.id }))
    .$castTo<DeadlineRow>()
    .executeTakeFirstOrThrow(() => notFound('deadline'));
}

/** Whatever an expert does to a deadline goes on the timeline, and to the owner. */
function changeDeadline(
  work: Work,
  actorId: string,
  { matterId, deadlineId }: Params,
  decide: (deadline: DeadlineRow) => Change,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, matterId);
    const { columns, ...news } = decide(await lockDeadline(work, matter, deadlineId));
    await work.db.updateTable('deadlines').set(columns).where('id', '=', deadlineId).execute();
    await addTimelineEntry(work, matter, { title: news.headline, note: news.body, actorId });
    await recountDocket(work, matter, { actorId, news });
  });
}

function requireOpen({ outcome }: DeadlineRow): void {
  if (outcome) throw conflict('deadline_closed', `This deadline is already closed: ${word(outcome)}`);
}

export function overrideDeadline(
  work: Work,
  actorId: string,
  { params, body: { dueOn, reason } }: InputOf<typeof docketApi.overrideDeadline>,
): Promise<void> {
  return changeDeadline(work, actorId, params, (deadline) => {
    requireOpen(deadline);
    if (dueOn === deadline.dueOn) throw invalidFields({ dueOn: 'It is already due on that day' });
    const isRestored = dueOn === deadline.countedOn;
    return {
      columns: {
        overrideOn: isRestored ? null : dueOn,
        overrideReason: isRestored ? null : reason,
        remindOn: nextReminderDay({ ...deadline, dueOn }, dayInIndia(work.now)),
      },
      headline: phrase('docket.deadlineMoved'),
      body: lines(
        phrase('docket.movedFrom', { title: deadline.title, dueOn, was: deadline.dueOn }),
        phrase('matters.reason', { reason }),
      ),
    };
  });
}

export function closeDeadline(work: Work, actorId: string, params: Params, reason: string): Promise<void> {
  return changeDeadline(work, actorId, params, (deadline) => {
    requireOpen(deadline);
    return {
      columns: { closedAt: work.now, outcome: typed(reason), closedByHand: true, remindOn: null },
      headline: phrase('docket.deadlineClosed'),
      body: lines(describeDue(deadline), reason),
    };
  });
}

export function reopenDeadline(work: Work, actorId: string, params: Params): Promise<void> {
  return changeDeadline(work, actorId, params, (deadline) => {
    if (!deadline.closedByHand) {
      throw conflict('not_closed_by_hand', 'To reopen this, take back the step or move that closed it');
    }
    return {
      columns: {
        closedAt: null,
        outcome: null,
        closedByHand: false,
        remindOn: nextReminderDay(deadline, dayInIndia(work.now)),
      },
      headline: phrase('docket.deadlineReopened'),
      body: describeDue(deadline),
    };
  });
}
