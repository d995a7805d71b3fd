import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@mohar/domain/contract/paging';
import { invalidFields, type Refusal } from '@mohar/domain/contract/refusal';
import { type Expression, type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { given, prepare, runCompiled } from './prepared';
import type { Work } from './work';
import { phrase } from '@mohar/domain/wording/phrase';

export interface Ordering<DB, Table extends keyof DB> {
  /** Never null, and unique together: end with the id. */
  by: (StringReference<DB, Table> | Expression<unknown>)[];
  direction: 'asc' | 'desc';
}

/** Carries its sort keys as JSON text, which is parsed for the last row alone. */
export type Positioned<Row> = Row & { pagePosition: string };

const BAD_VALUE_CLASS = '22';
const BULK_PAGE_SIZE = 500;

function badCursor(): Refusal {
  return invalidFields({ cursor: phrase('input.cursor') });
}

function readCursor(cursor: string, length: number): string[] {
  const position = new URLSearchParams(Buffer.from(cursor, 'base64url').toString()).getAll('k');
  if (position.length !== length) throw badCursor();
  return position;
}

function writeCursor(position: string[]): string {
  const keys = new URLSearchParams(position.map((key): [string, string] => ['k', key]));
  return Buffer.from(keys.toString()).toString('base64url');
}

function keysOf<DB, Table extends keyof DB>({ by }: Ordering<DB, Table>): Expression<unknown>[] {
  return by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
}

export function cutToPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  ordering: Ordering<DB, Table>,
  rows: number | Expression<number>,
  after: unknown[],
): SelectQueryBuilder<DB, Table, Row> {
  const keys = keysOf(ordering);
  const ordered = keys
    .reduce<typeof query>((sorted, key) => sorted.orderBy(key, ordering.direction), query)
    .limit(rows);
  if (after.length === 0) return ordered;
  const beyond = sql.raw(ordering.direction === 'asc' ? '>' : '<');
  return ordered.where(sql<boolean>`(${sql.join(keys)}) ${beyond} (${sql.join(after)})`);
}

export function selectPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  ordering: Ordering<DB, Table>,
  rows: number | Expression<number>,
  after: unknown[],
): SelectQueryBuilder<DB, Table, Positioned<Row>> {
  const position = sql.join(keysOf(ordering).map((key) => sql`(${key})::text`));
  return cutToPage(query, ordering, rows, after)
    .select(sql`json_build_array(${position})::text`.as('pagePosition'))
    .$castTo();
}

export async function pageOf<Row>(
  { cursor, limit }: PageQuery,
  keyCount: number,
  read: (rows: number, after: string[]) => Promise<Positioned<Row>[]>,
): Promise<Page<Row>> {
  const size = limit ?? DEFAULT_PAGE_SIZE;
  const rows = await read(size + 1, cursor ? readCursor(cursor, keyCount) : []).catch((error: unknown) => {
    throw cursor && error instanceof pg.DatabaseError && error.code?.startsWith(BAD_VALUE_CLASS)
      ? badCursor()
      : error;
  });
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(({ pagePosition, ...row }) => row as Row),
    next: last ? writeCursor(JSON.parse(last.pagePosition)) : null,
  };
}

/** One page of a query, by keyset, so that a late page costs the same as the first. */
export function readPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  page: PageQuery,
  ordering: NoInfer<Ordering<DB, Table>>,
): Promise<Page<Row>> {
  return pageOf<Row>(
    page,
    ordering.by.length,
    (rows, after) => selectPage(query, ordering, rows, after).execute() as Promise<Positioned<Row>[]>,
  );
}

/** For a list that everyone opens: its unfiltered first page keeps its plan. `select` names the reader by `viewer.id`. */
export function prepareList<Query extends PageQuery, DB, Table extends keyof DB, Row>(
  select: (db: Database, query: Query) => SelectQueryBuilder<DB, Table, Row>,
  ordering: NoInfer<Ordering<DB, Table>>,
): (work: Work, viewerId: string, query: Query) => Promise<Page<Row>> {
  const readOpening = prepare((db) => selectPage(select(db, {} as Query), ordering, given('rows'), []));
  return (work, viewerId, query) => {
    const isOpening = Object.entries(query).every(([name, value]) => name === 'limit' || !value);
    return pageOf<Row>(
      query,
      ordering.by.length,
      (rows, after) =>
        (isOpening
          ? readOpening(work, { viewerId, rows })
          : runCompiled(work, selectPage(select(work.db, query), ordering, rows, after).compile(), {
              viewerId,
            })) as Promise<Positioned<Row>[]>,
    );
  };
}

/** Every row of a query, a page at a time, so that they are never all in memory. */
export async function* readAllPages<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  ordering: NoInfer<Ordering<DB, Table>>,
): AsyncGenerator<Row[]> {
  let cursor: string | null = null;
  do {
    const page: Page<Row> = await readPage(query, { cursor, limit: BULK_PAGE_SIZE }, ordering);
    yield page.items;
    cursor = page.next;
  } while (cursor);
}
