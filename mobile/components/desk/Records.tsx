import type { Endpoint, InputOf } from '@mohar/domain/contract/endpoint';
import type { ReactNode } from 'react';
import type { Paged } from '@/hooks/useApi';
import { useDeskParams } from './DeskPage';
import { Button, EmptyState, navigationRef, QueryState, SearchBar } from './kit';
import { type RowOf, useList } from './requests';
import { Table, type TableProps } from './Table';

type Empty = [title: string, message: string];

export function PagedTable<Item>({
  list,
  empty: [title, message],
  ...table
}: TableProps<Item> & { list: Paged<Item>; empty: Empty }): ReactNode {
  return (
    <QueryState query={list}>
      {() =>
        list.items.length === 0 ? (
          <EmptyState icon="file-tray-outline" title={title} message={message} />
        ) : (
          <>
            <Table items={list.items} {...table} />
            {list.hasMore && (
              <Button label="Show more" variant="text" loading={list.isLoadingMore} onPress={list.loadMore} />
            )}
          </>
        )
      }
    </QueryState>
  );
}

type Props<E extends Endpoint> = TableProps<RowOf<E>> & {
  from: E;
  query?: InputOf<E> extends { query: infer Query } ? Query : never;
  /** The search field's label. Without one there is no field. */
  searchBy?: string;
  empty: Empty;
};

/** An endpoint's pages as a table, with its search field. */
export function Records<E extends Endpoint>({ from, query, searchBy, empty, ...table }: Props<E>): ReactNode {
  const params = useDeskParams();
  const search = searchBy && params.search;
  const list = useList(from, { query: { ...(query as object), search: search || undefined } } as InputOf<E>);
  return (
    <>
      {searchBy && (
        <SearchBar
          label={searchBy}
          value={search}
          onSearch={(text) => navigationRef.setParams({ search: text || undefined })}
        />
      )}
      <PagedTable
        list={list}
        empty={search ? ['Nothing matches', 'Check the spelling, or look under another tab.'] : empty}
        {...table}
      />
    </>
  );
}
