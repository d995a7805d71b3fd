import { createHash } from 'node:crypto';
import { Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import type { Work } from './work';

export function tooManyTries(waitMs: number): Refusal {
  const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
  const wait =
    minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refusal(429, { code: 'too_many_tries', message: `Too many tries. Try again in ${wait}.` });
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
  if (tries > max) throw tooManyTries(resetsAt.getTime() - now.getTime());
}

export async function forgetTries({ db }: Work, subject: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', keyOf(subject)).execute();
}

export async function dropLapsedLimits({ db, now }: Work): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
}
