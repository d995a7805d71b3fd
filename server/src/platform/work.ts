import type { Access } from '@mohar/domain/access/permissions';
import type { Role } from '@mohar/domain/accounts/roles';
import type { Language } from '@mohar/domain/wording/languages';
import { sql } from 'kysely';
import type { Database } from './database';

/** What a use case runs with: a database or open transaction, and one reading of the clock. */
export interface Work {
  db: Database;
  now: Date;
  /** Whose request this is. Jobs and sweeps have nobody. */
  caller?: Actor;
  hooks: { listenersOf(name: string): Listener<never>[] };
}

export type Listener<Payload> = (work: Work, payload: Payload) => Promise<unknown>;

/** The signed-in caller, with the account or desks that they act for. */
export interface Actor extends Access {
  /** The person, who acts and is named for it. */
  id: string;
  role: Role;
  sessionId: string;
}

export interface SignedIn extends Actor {
  expiresAt: Date;
  language: Language | null;
}

export type Authenticate = (work: Work, token: string) => Promise<SignedIn | undefined>;

const lastSteps = new WeakMap<Database, ((work: Work) => Promise<void>)[]>();

/** Joins the caller's transaction when there is one. */
export function inTransaction<Result>(work: Work, run: (work: Work) => Promise<Result>): Promise<Result> {
  if (work.db.isTransaction) return run(work);
  return work.db.transaction().execute(async (db) => {
    lastSteps.set(db, []);
    const result = await run({ ...work, db });
    for (const step of lastSteps.get(db) ?? []) await step({ ...work, db });
    return result;
  });
}

/** Runs a step at the end of the caller's `inTransaction`, or at once outside one. */
export async function beforeCommit(work: Work, step: (work: Work) => Promise<void>): Promise<void> {
  const waiting = lastSteps.get(work.db);
  if (waiting) waiting.push(step);
  else await inTransaction(work, step);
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
