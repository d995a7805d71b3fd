import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { type Compilable, type CompiledQuery, type Expression, type RawBuilder, sql } from 'kysely';
import type { Person } from './access/members';
import { type Database, keepPlanOf } from './database';
import type { Work } from './work';

class Placeholder {
  constructor(readonly name: string) {}
}

/** A parameter whose value is given, under this name, each time the statement is run. */
export function given<Value>(name: string): RawBuilder<Value> {
  return sql`${new Placeholder(name)}`;
}

export interface Viewer {
  id: Expression<string>;
  now: Expression<Date>;
  /** The date in India. */
  today: Expression<Day>;
}

export const viewer: Viewer = {
  id: sql`${given('viewerId')}::uuid`,
  now: sql`${given('now')}::timestamptz`,
  today: sql`${given('today')}::date`,
};

/** For a caller who works at exactly one desk, whose lists can then be read in the order of an index. */
export const viewerAtOneDesk: Person = { accountId: viewer.id, deskIds: [given('deskId')] };

export async function runCompiled<Row>(
  { db, now, caller }: Work,
  compiled: CompiledQuery<Row>,
  values: object,
): Promise<Row[]> {
  const known: Record<string, unknown> = { now, deskId: caller?.deskIds[0], ...values };
  const parameters = compiled.parameters.map((value) => {
    if (!(value instanceof Placeholder)) return value;
    return value.name === 'today' ? (known.today ??= dayInIndia(now)) : known[value.name];
  });
  return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
}

/**
 * For a busy statement that costs more to build and plan than to run. One plan must suit every caller.
 * Name its columns: a kept `select *` fails once a migration adds one.
 */
export function prepare<Row>(
  build: (db: Database) => Compilable<Row>,
): (work: Work, values: object) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return (work, values) => {
    if (!compiled) {
      compiled = build(work.db).compile();
      keepPlanOf(compiled.sql);
    }
    return runCompiled(work, compiled, values);
  };
}
