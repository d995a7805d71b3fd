import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState, LoadingState, Notice, Pills, QueryState, SearchBar } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { ArrowStop } from '../common/frame/ScreenKeys';
import { space } from '@/constants/layout';
import { useRecords } from '@/hooks/useRecords';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { useThreads, useUnreadCounts } from '@/hooks/useThreads';
import { outbox } from '@/lib/chat/outbox';
import { navigate } from '@/lib/navigation/navigate';
import { FoundMessages } from './FoundMessages';
import { ThreadRow } from './ThreadRow';
import { useLastingState } from '@/hooks/useLastingState';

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
  const [search, setSearch] = useLastingState('threads.search', '');
  const [filter, setFilter] = useState<Filter>('all');
  const threads = useThreads(search, filter === 'unread');
  const unreadThreads = useUnreadCounts().data?.threads;
  const unsent = useRecords(outbox) ?? [];
  const lastUnsent = new Map(unsent.map((message) => [message.threadId, message]));
  const failed = unsent.find(({ failure, threadId }) => failure && threadId !== selectedId);

  return (
    <>
      <View style={[styles.controls, sides]}>
        <SearchBar label={say('chat.list.search')} value={search} onSearch={setSearch} />
        <Pills<Filter>
          label={say('chat.list.show')}
          options={[
            { value: 'all', label: say('common.all') },
            { value: 'unread', label: say('chat.list.unread'), count: unreadThreads || undefined },
          ]}
          value={filter}
          onChange={setFilter}
        />
        {failed && (
          <Notice
            tone="red"
            icon="alert-circle"
            title={say('chat.unsent')}
            action={{ label: say('chat.unsent.review'), onPress: () => onSelect(failed.threadId) }}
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
            {threads.isLoadingMore && <LoadingState label={say('chat.list.loadingMore')} />}
            {search !== '' && (
              <FoundMessages
                search={search}
                onOpen={({ threadId, position }) => onSelect(threadId, String(position))}
                whenNone={
                  threads.items.length === 0 && (
                    <EmptyState
                      icon="search-outline"
                      title={say('chat.list.noMatch')}
                      message={say('chat.list.noMatch.message')}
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
  const isStaff = useIsStaff();
  if (filter === 'unread')
    return (
      <EmptyState
        icon="checkmark-done"
        title={say('chat.list.allRead')}
        message={say('chat.list.allRead.message')}
      />
    );
  if (isStaff)
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={say('chat.list.none')}
        message={say('chat.list.none.expert')}
      />
    );
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={say('chat.list.none')}
      message={say('chat.list.none.client')}
      action={{ label: say('chat.list.seeServices'), onPress: () => navigate('Home') }}
    />
  );
}

const useStyles = makeStyles(() => ({
  controls: { paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
  rows: { paddingBottom: space.md, paddingTop: space.xs, gap: space.sm },
}));
