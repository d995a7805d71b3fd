import type { abroadApi } from '@mohar/domain/abroad/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import type { DeadlineRow } from '../docket/find-deadlines';
import { requestQuote } from '../docket/quotes';
import { markMatterStale } from '../matters/change-matter';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { inTransaction, type Work } from '../platform/work';

/** For every mark of the brand that shares the day. Returns false when the matter has no open option. */
async function keepOption(work: Work, matter: Matter, isWanted: boolean): Promise<boolean> {
  const { db, now } = work;
  const today = dayInIndia(now);
  const option = await db
    .selectFrom('deadlines')
    .selectAll()
    .where((where) => where.and({ matterId: matter.id, isOption: true }))
    .where(sql<boolean>`due_on >= ${today} and (closed_at is null or closed_by_hand)`)
    .$castTo<DeadlineRow>()
    .executeTakeFirst();
  if (!option) return false;
  await db
    .updateTable('deadlines')
    .set(
      isWanted
        ? { closedAt: null, outcome: null, closedByHand: false, remindOn: nextReminderDay(option, today) }
        : { closedAt: now, outcome: phrase('abroad.option.setAside'), closedByHand: true, remindOn: null },
    )
    .where((where) => where.and({ isOption: true, dueOn: option.dueOn }))
    .where(isWanted ? sql<boolean>`closed_by_hand` : sql<boolean>`closed_at is null`)
    .where(
      sql<boolean>`matter_id in (select id from matters
        where user_id = ${matter.userId} and not is_closed and (id = ${matter.id} or brand_key = ${matter.brandKey}))`,
    )
    .execute();
  await markMatterStale(work, matter);
  return true;
}

export function setAbroadReminders(
  work: Work,
  actorId: string,
  { params, body }: InputOf<typeof abroadApi.setReminders>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, params.matterId);
    if (!(await keepOption(work, matter, body.isWanted)))
      throw conflict('not_open', phrase('abroad.option.gone'));
  });
}

export function askToFileAbroad(
  work: Work,
  actorId: string,
  { params: { matterId }, body: { countries, particulars = null } }: InputOf<typeof abroadApi.askForQuote>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, matterId);
    if (matter.kind !== 'application') throw notFound('application');
    await requestQuote(work, actorId, matterId, { subject: null, countries, particulars });
    await work.db
      .insertInto('abroadPlans')
      .values({ matterId, countries })
      .onConflict((earlier) => earlier.column('matterId').doUpdateSet({ countries }))
      .execute();
    // Whoever had set the date aside now needs it, and so does their expert.
    await keepOption(work, matter, true);
  });
}
