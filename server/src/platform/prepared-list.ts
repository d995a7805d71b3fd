import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { type CompiledQuery, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { reach, type Schema, type SchemaDescription, type SchemaObjectDescription } from 'yup';
import { type Database, keepPlanOf } from './database';
import { JsonText } from './json-text';
import { cutToPage, type Ordering, pageOf, type Positioned, selectPage } from './paging';
import { given, runCompiled } from './prepared';
import type { Sendable } from './sendable';
import type { Work } from './work';

/** Cuts one arm of a union down to the page, so that each arm can be read in the order of an index of its own. */
export type PageCutter<Query> = (arm: Query) => Query;

type Written = { item: string };

/** The contract's fields under their own names, with instants written as a Date writes itself. */
function fieldsOf(page: Schema): RawBuilder<unknown> {
  const { fields } = reach(page, 'items[0]').describe() as SchemaObjectDescription;
  return sql.join(
    Object.entries(fields).map(([name, field]) => {
      const isInstant = (field as SchemaDescription).tests.some((test) => test.name === 'datetime');
      const column = sql.ref(`listed.${name}`);
      const value = isInstant
        ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
        : column;
      // Raw, because Kysely would put the name in snake case.
      return sql`${value} as "${sql.raw(name)}"`;
    }),
  );
}

/**
 * `readPage` for a busy list of the `viewer`'s, prepared once for each mix of `choices`.
 * Those must be filters with few values. Any other, such as a search, is built and planned for its request.
 * PostgreSQL writes each item's JSON and Node passes it on unread, so JSON within a column needs camelCase keys.
 */
export function prepareList<
  Reply extends Page<unknown>,
  Filters extends object,
  DB,
  Table extends keyof DB,
  Row extends Sendable<Reply['items'][number]>,
>(
  { response }: { response: Schema<Reply> },
  choices: NoInfer<keyof Filters>[],
  select: (
    db: Database,
    filters: Filters,
    cut: PageCutter<SelectQueryBuilder<DB, Table, Row>>,
  ) => SelectQueryBuilder<DB, Table, Row>,
  orderingOf: NoInfer<(filters: Filters) => Ordering<DB, Table>>,
): (
  work: Work,
  viewerId: string,
  query: Filters & PageQuery,
  extra?: Omit<Reply, keyof Page<unknown>>,
) => Promise<JsonText<Reply>> {
  const kept = new Map<string, CompiledQuery<Positioned<Written>>>();
  const fields = fieldsOf(response);

  function compile(db: Database, filters: Filters, after: string[]): CompiledQuery<Positioned<Written>> {
    const chosen = Object.entries(filters).filter(([, value]) => value !== undefined && value !== null);
    const mix = JSON.stringify([chosen, after.length]);
    let compiled = kept.get(mix);
    if (compiled) return compiled;
    const position = after.map((_, index) => given(String(index)));
    const ordering = orderingOf(filters);
    const query = select(db, filters, (arm) => cutToPage(arm, ordering, given('rows'), position));
    compiled = sql<Positioned<Written>>`
      select to_json(item)::text as item, page_position
      from ${selectPage(query, ordering, given('rows'), position)} as listed, lateral (select ${fields}) as item`.compile(
      db,
    );
    if (chosen.every(([name]) => choices.includes(name as keyof Filters))) {
      kept.set(mix, compiled);
      keepPlanOf(compiled.sql);
    }
    return compiled;
  }

  return async (work, viewerId, { cursor, limit, ...filters }, extra) => {
    const { items, next } = await pageOf<Written>(
      { cursor, limit },
      orderingOf(filters as Filters).by.length,
      (rows, after) =>
        runCompiled(work, compile(work.db, filters as Filters, after), { ...after, rows, viewerId }),
    );
    const rest = JSON.stringify({ next, ...extra }).slice('{'.length);
    return new JsonText(`{"items":[${items.map(({ item }) => item).join()}],${rest}`);
  };
}
