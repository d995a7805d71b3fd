import type { Endpoint, InputOf } from '@mohar/domain/contract/endpoint';
import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@mohar/domain/contract/paging';
import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { pagedKeyOf, queryKeyOf } from '@/lib/api/queries';
import type { Operation } from '@/lib/api/service';
import { type PagedQuery, usePagedQuery } from './useApi';
import { useOnline } from './useOnline';

type Items<E extends Endpoint> = PagedQuery<E>['items'];
type Row = { id: string };
type ReadPage = (input: { query: PageQuery }, config: { signal: AbortSignal }) => Promise<Page<Row>>;

const UNFILTERED = { query: {} };
const LONGEST_PAGE = 100;
/** The longer a list, the longer it must be left alone before all of it is fetched again. */
const QUIET_MS_PER_ROW = 10;

async function readEveryPage(read: ReadPage, signal: AbortSignal): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Row> = await read({ query: { cursor, limit: LONGEST_PAGE } }, { signal });
    rows.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return rows;
}

function useCopy<E extends Endpoint>(operation: Operation<E>): { data?: Row[]; refetch: () => unknown } {
  return useQuery({
    queryKey: [...queryKeyOf(operation.endpoint), 'whole'],
    queryFn: ({ signal }) => readEveryPage(operation as unknown as ReadPage, signal),
    enabled: false,
    meta: { persist: true },
  });
}

/** All of a list as the device has it, asking the server nothing. Undefined while it has only a part. */
export function useWholeList<E extends Endpoint>(operation: Operation<E>): Items<E> | undefined {
  const shown = usePagedQuery(operation, UNFILTERED as InputOf<E>, { enabled: false });
  const { data: copy } = useCopy(operation);
  if (!shown.data) return undefined;
  if (!shown.hasMore) return shown.items;
  const fresh = new Set((shown.items as Row[]).map(({ id }) => id));
  return copy && ([...shown.items, ...copy.filter(({ id }) => !fresh.has(id))] as Items<E>);
}

/** Keeps a list on the device: its first page live, and the rest soon after each change. */
export function useKeepWholeList<E extends Endpoint>(operation: Operation<E>): void {
  const isOnline = useOnline();
  const { hasMore, items } = usePagedQuery(operation, UNFILTERED as InputOf<E>);
  const isChanging = useIsFetching({ queryKey: pagedKeyOf(operation.endpoint, UNFILTERED), exact: true }) > 0;
  const { data: copy, refetch } = useCopy(operation);
  const isDue = isOnline && !isChanging && (hasMore || items.length > DEFAULT_PAGE_SIZE);
  const schedule = useEffectEvent(() => setTimeout(() => refetch(), (copy?.length ?? 0) * QUIET_MS_PER_ROW));
  useEffect(() => {
    if (!isDue) return;
    const timer = schedule();
    return () => clearTimeout(timer);
  }, [isDue]);
}

/** Offline, the rows of the device's copy that fit the query. Undefined when the server is to be asked. */
export function useOfflineMatches<E extends Endpoint, Filters>(
  operation: Operation<E>,
  query: Filters,
  fits: (item: Items<E>[number], filters: Filters) => boolean,
): Items<E> | undefined {
  const whole = useWholeList(operation);
  if (useOnline()) return undefined;
  const tidied = operation.endpoint.query?.cast(query, { assert: false }) as Filters;
  return whole?.filter((item) => fits(item, tidied));
}

/** A list from the server, or while offline from the device's copy. */
export function useListOrCopy<E extends Endpoint, Filters extends { search?: string | null }>(
  operation: Operation<E>,
  filters: Filters,
  fits: (item: Items<E>[number], filters: Filters) => boolean,
  keepPrevious: boolean = true,
): PagedQuery<E> {
  const query = { ...filters, search: filters.search || undefined };
  const asked = usePagedQuery(operation, { query } as InputOf<E>, { persist: !query.search, keepPrevious });
  const items = useOfflineMatches(operation, query, fits);
  if (!items) return asked;
  const data = { items, next: null } as PagedQuery<E>['data'];
  return { ...asked, items, data, error: null, isPending: false, hasMore: false, loadMore: () => undefined };
}
