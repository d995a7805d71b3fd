import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import type { Paged } from '@/hooks/useApi';
import { useResponsive } from '@/hooks/useResponsive';
import { arrangeInLines } from '@/lib/arrangeInLines';
import { PageColumn } from './frame/PageColumn';
import { ScreenBanner } from './frame/ScreenBanner';
import { ScreenFrame, type ScreenFrameProps } from './frame/ScreenFrame';
import { KEYBOARD_SCROLLABLE } from './frame/ScrollArea';
import { useRefreshControl } from './frame/useRefreshControl';
import { AppText } from './AppText';
import { Button, ButtonsAtEnd } from './Button';
import { EmptyState, type EmptyStateProps, hasUsableData, type QueryLike, QueryState } from './States';
import { say } from '@mohar/domain/wording/phrase';

interface Props<Item> extends Omit<ScreenFrameProps, 'children'> {
  query: QueryLike<unknown> & Partial<Pick<Paged<Item>, 'items' | 'hasMore' | 'isLoadingMore' | 'loadMore'>>;
  /** In place of the query's own. */
  items?: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  keyOf?: (item: Item) => string;
  /** Neighbours with the same answer share a heading. */
  groupOf?: (item: Item) => string;
  header?: ReactNode;
  empty: EmptyStateProps;
  columns?: 1 | 2;
  onRefresh?: () => unknown;
}

function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

export function ListScreen<Item>({
  query,
  items,
  renderItem,
  keyOf = idOf,
  groupOf,
  header,
  empty,
  columns = 2,
  onRefresh,
  ...frame
}: Props<Item>): ReactNode {
  const { isDesktop } = useResponsive();
  const across = isDesktop && !frame.narrow ? columns : 1;
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const shown = hasUsableData(query) ? (items ?? query.items ?? []) : [];
  const loadMore = (): void => query.loadMore?.();

  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={arrangeInLines(shown, across, groupOf)}
        keyExtractor={(line) => keyOf(line.items[0])}
        renderItem={({ item: line }) => (
          <PageColumn narrow={frame.narrow} style={styles.line}>
            {line.heading ? (
              <AppText variant="overline" heading style={styles.heading}>
                {line.heading}
              </AppText>
            ) : null}
            <View style={styles.cells}>
              {line.items.map((item) => (
                <View key={keyOf(item)} style={[styles.cell, { width: `${100 / across}%` }]}>
                  {renderItem(item)}
                </View>
              ))}
            </View>
          </PageColumn>
        )}
        ListHeaderComponent={
          <View style={styles.top}>
            <ScreenBanner {...frame} />
            {header ? (
              <PageColumn narrow={frame.narrow} style={styles.header}>
                <ButtonsAtEnd value={isDesktop}>{header}</ButtonsAtEnd>
              </PageColumn>
            ) : null}
          </View>
        }
        ListEmptyComponent={
          <PageColumn narrow={frame.narrow}>
            <QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>
          </PageColumn>
        }
        ListFooterComponent={
          <View style={styles.end}>
            {query.hasMore && (
              <Button
                label={say('common.showMore')}
                variant="text"
                loading={query.isLoadingMore}
                onPress={loadMore}
              />
            )}
          </View>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        windowSize={9}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        // Clipping makes a search field in the header lose focus on Android.
        removeClippedSubviews={false}
        tabIndex={KEYBOARD_SCROLLABLE}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: space.lg },
  header: { gap: space.md, paddingTop: space.lg },
  line: { gap: space.sm, paddingBottom: space.md },
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs },
  cells: { flexDirection: 'row', marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2 },
  end: { alignItems: 'center', paddingBottom: space.lg },
});
