import { toLatinDigits } from '@mohar/domain/india/digits';
import { Kysely, PostgresDialect, type PostgresPoolClient, type RawBuilder, sql } from 'kysely';
import pg from 'pg';
import { CamelCaseRows } from './camel-case';
import { Outage } from './outage';
import type { DB, Json } from './tables';

export type Database = Kysely<DB>;

const statementNames = new Map<string, string>();

/** Has each connection parse and plan this statement once, and keep it for as long as it is open. */
export function keepPlanOf(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `kept_${statementNames.size}`);
}

// pg keeps a statement only if it has a name, and Kysely gives none.
function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  return {
    query(text: string, values: unknown[]): unknown {
      const name = statementNames.get(text);
      // pg copies an object slowly, and plain text not at all.
      return client.query(name ? { text, name } : text, values);
    },
    release: (destroy) => client.release(destroy),
  } as PostgresPoolClient;
}

export function openDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({
    pool: {
      connect: () =>
        pool.connect().then(namingStatements, (cause: Error) => Promise.reject(new Outage(cause))),
      end: () => pool.end(),
    },
  });
  return new Kysely<DB>({ dialect, plugins: [new CamelCaseRows()] });
}

/** A value for a jsonb column. Its keys must be camelCase, because that is how they are read back. */
export function toJson(value: unknown): RawBuilder<Json & object> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** A LIKE pattern that finds the text as typed, wildcards included. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Whether the text holds every part, with its digits as typed or as 0 to 9. */
export function holds(text: RawBuilder<unknown>, ...parts: string[]): RawBuilder<boolean> {
  const conditions = parts.map((part) => {
    const spellings = [...new Set([part, toLatinDigits(part)])];
    return sql`(${sql.join(
      spellings.map((spelling) => sql`(${text}) ilike ${containing(spelling)}`),
      sql` or `,
    )})`;
  });
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** A table of rows that are few, though PostgreSQL would expect many and read whole tables to join them. */
export function fewRows(query: RawBuilder<unknown>, columns: RawBuilder<unknown>): RawBuilder<never> {
  return sql`(select * from unnest(array(select few from (${query}) as few)) as few (${columns}))`;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
