import type { Role } from '@mohar/domain/accounts/roles';
import { sql } from 'kysely';
import type { Database } from './database';
import type { Hooks } from './hooks';

/** What a use case runs with: a database or open transaction, and one reading of the clock. */
export interface Work {
  db: Database;
  now: Date;
  hooks: Hooks;
}

/** The signed-in caller. */
export interface Actor {
  id: string;
  role: Role;
  sessionId: string;
}

export type Authenticate = (work: Work, token: string) => Promise<(Actor & { expiresAt: Date }) | undefined>;

/** Joins the caller's transaction when there is one. */
export function inTransaction<Result>(work: Work, run: (work: Work) => Promise<Result>): Promise<Result> {
  return work.db.isTransaction ? run(work) : work.db.transaction().execute((db) => run({ ...work, db }));
}

/** Runs a step in one transaction after another, for as long as it answers that there may be more to do. */
export async function inBatches(work: Work, step: (work: Work) => Promise<boolean>): Promise<void> {
  let more = true;
  while (more) more = await inTransaction(work, step);
}

/** Makes every server wait its turn for this name, until the transaction ends. */
export async function takeLock({ db }: Work, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
