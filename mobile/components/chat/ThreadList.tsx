import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState, LoadingState, Notice, Pills, QueryState, SearchBar } from '@/components/common';
import { ArrowStop } from '@/components/shell/ScreenKeys';
import { space } from '@/constants/layout';
import { useRecords } from '@/hooks/useRecords';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { useThreads, useUnreadCounts } from '@/hooks/useThreads';
import { outbox } from '@/lib/chat/outbox';
import { navigate } from '@/lib/navigation/navigate';
import { FoundMessages } from './FoundMessages';
import { ThreadRow } from './ThreadRow';

type Filter = 'all' | 'unread';

interface Props {
  selectedId?: string;
  /** `at` is the position of a message that was searched for. */
  onSelect: (threadId: string, at?: string) => void;
}

export function ThreadList({ selectedId, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const { gutter, isDesktop } = useResponsive();
  const sides = { paddingHorizontal: isDesktop ? space.md : gutter };
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const threads = useThreads(search, filter === 'unread');
  const unreadThreads = useUnreadCounts().data?.threads;
  const unsent = useRecords(outbox) ?? [];
  const lastUnsent = new Map(unsent.map((message) => [message.threadId, message]));
  const failed = unsent.find(({ failure, threadId }) => failure && threadId !== selectedId);

  return (
    <>
      <View style={[styles.controls, sides]}>
        <SearchBar label="Search chats" value={search} onSearch={setSearch} />
        <Pills<Filter>
          label="Show"
          options={[
            { value: 'all', label: 'All' },
            { value: 'unread', label: 'Unread', count: unreadThreads || undefined },
          ]}
          value={filter}
          onChange={setFilter}
        />
        {failed && (
          <Notice
            tone="red"
            icon="alert-circle"
            title="A message was not sent"
            action={{ label: 'Review it', onPress: () => onSelect(failed.threadId) }}
          />
        )}
      </View>
      <FlatList
        data={threads.items}
        contentContainerStyle={[styles.rows, sides]}
        keyboardShouldPersistTaps="handled"
        onEndReached={threads.loadMore}
        renderItem={({ item }) => (
          <ArrowStop>
            <ThreadRow
              thread={item}
              unsent={lastUnsent.get(item.id)}
              selected={item.id === selectedId}
              onSelect={onSelect}
            />
          </ArrowStop>
        )}
        ListEmptyComponent={
          search ? null : <QueryState query={threads}>{() => <NoThreads filter={filter} />}</QueryState>
        }
        ListFooterComponent={
          <>
            {threads.isLoadingMore && <LoadingState label="Loading more" />}
            {search !== '' && (
              <FoundMessages
                search={search}
                onOpen={({ threadId, position }) => onSelect(threadId, String(position))}
                whenNone={
                  threads.items.length === 0 && (
                    <EmptyState
                      icon="search-outline"
                      title="No conversation matches"
                      message="Try a person's name, the title of a matter or a word from a message."
                    />
                  )
                }
              />
            )}
          </>
        }
      />
    </>
  );
}

function NoThreads({ filter }: { filter: Filter }): ReactNode {
  const { role } = useUser();
  if (filter === 'unread')
    return (
      <EmptyState
        icon="checkmark-done"
        title="You have read everything"
        message="New messages appear here."
      />
    );
  if (role === 'expert')
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No conversations yet"
        message="One opens for each matter, watch and call assigned to you."
      />
    );
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="No conversations yet"
      message="Each filing comes with a chat with the expert who handles it."
      action={{ label: 'See our services', onPress: () => navigate('Home') }}
    />
  );
}

const useStyles = makeStyles(() => ({
  controls: { paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
  rows: { paddingBottom: space.md, paddingTop: space.xs, gap: space.sm },
}));
