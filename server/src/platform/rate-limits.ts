import { createHash } from 'node:crypto';
import { Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import type { Work } from './work';
import { phrase } from '@mohar/domain/wording/phrase';

export function tooManyTries(waitMs: number): Refusal {
  const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
  const message =
    minutes > 90
      ? phrase('refusals.tooManyTries.hours', { hours: Math.ceil(minutes / 60) })
      : phrase('refusals.tooManyTries.minutes', { minutes });
  return new Refusal(429, { code: 'too_many_tries', message });
}

function keyOf(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

/** Counts a try, and refuses those past `max` in the window. Kept in PostgreSQL so that it holds across servers. */
export async function limitTries(
  { db, now }: Work,
  subject: string,
  max: number,
  windowMs: number,
  refusal: (waitMs: number) => Refusal = tooManyTries,
): Promise<void> {
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  const { tries, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ key: keyOf(subject), tries: 1, resetsAt: addMilliseconds(now, windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        tries: sql`case when ${lapsed} then 1 else rate_limits.tries + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['tries', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (tries > max) throw refusal(resetsAt.getTime() - now.getTime());
}

/** As `limitTries` around an attempt, which uses no try when it throws. */
export async function limitSuccesses<Result>(
  work: Work,
  subject: string,
  max: number,
  windowMs: number,
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    await limitTries(work, subject, max, windowMs);
    return await attempt();
  } catch (error) {
    await work.db
      .updateTable('rateLimits')
      .set({ tries: sql`tries - 1` })
      .where('key', '=', keyOf(subject))
      .execute();
    throw error;
  }
}

export async function forgetTries({ db }: Work, subject: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', keyOf(subject)).execute();
}

export async function dropLapsedLimits({ db, now }: Work): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
}
