import type { VaultDocument } from '@mohar/domain/documents/contract';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode } from 'react';
import { AppText, Button, QueryState, Stack } from '@/components/common';
import type { Paged } from '@/hooks/useApi';

interface Props<Item> {
  query: Paged<Item>;
  renderItem: (document: Item) => ReactNode;
  empty: string;
}

/** A paged list of documents inside a sheet. */
export function DocumentRows<Item extends VaultDocument>({
  query,
  renderItem,
  empty,
}: Props<Item>): ReactNode {
  return (
    <QueryState query={query}>
      {() => (
        <Stack>
          {query.items.map((document) => (
            <Fragment key={document.id}>{renderItem(document)}</Fragment>
          ))}
          {query.items.length === 0 && (
            <AppText color="muted" center>
              {empty}
            </AppText>
          )}
          {query.hasMore && (
            <Button
              label={say('common.showMore')}
              variant="text"
              loading={query.isLoadingMore}
              onPress={query.loadMore}
            />
          )}
        </Stack>
      )}
    </QueryState>
  );
}
