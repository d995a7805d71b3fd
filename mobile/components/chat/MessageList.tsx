import type { Conversation } from '@mohar/domain/chat/contract';
import { describeChatDay } from '@mohar/domain/chat/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, Platform, ScrollView, View } from 'react-native';
import { AppText, Button, IconButton, IconSquare, StatusChip } from '@/components/common';
import { space } from '@/constants/layout';
import { useEarlierMessages, useUnsentMessages } from '@/hooks/useConversation';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { onReconnect } from '@/lib/api/connectivity';
import { messageOf } from '@/lib/api/errors';
import { type MessageRow, messageRows } from '@/lib/chat/messageRows';
import { MessageBubble } from './MessageBubble';

/** Within this many points of the newest message, the list follows new ones. */
const NEAR_END = 160;
const LAYOUT_WAIT_MS = 50;
const MAX_SCROLL_ATTEMPTS = 20;

interface Props {
  conversation: Conversation;
  /** The position of the message to open at. */
  firstUnread: number | undefined;
}

export function MessageList({ conversation, firstUnread }: Props): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const today = dayInIndia(useNow());
  const list = useRef<FlatList<MessageRow>>(null);
  const unsent = useUnsentMessages(conversation.thread.id);
  const earlier = useEarlierMessages(conversation.thread.id);
  const [scrollAttempt, setScrollAttempt] = useState(0);
  const [isScrolledBack, setScrolledBack] = useState(false);
  const rows = messageRows(conversation, unsent, user);
  const hasEarlier = (conversation.messages.at(-1)?.position ?? 1) > 1;

  useEffect(() => onReconnect(earlier.reset), [earlier.reset]);

  const unreadIndex = firstUnread ? rows.findIndex(({ position }) => position === firstUnread) : -1;
  const showFirstUnread = useEffectEvent(() => {
    // The list is upside down, so its far end is the top.
    if (unreadIndex >= 0)
      list.current?.scrollToIndex({ index: unreadIndex, viewPosition: 1, animated: false });
  });
  useEffect(() => {
    const timer = setTimeout(showFirstUnread, LAYOUT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [firstUnread, scrollAttempt]);

  const lastWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastWritten]);

  if (rows.length === 0) {
    return (
      // A tap on a scroll view puts the keyboard away, which an iPhone has no key for.
      <ScrollView contentContainerStyle={styles.empty}>
        <IconSquare icon="chatbubble-ellipses-outline" tone="navy" size={56} round />
        <AppText variant="subheading">{say('chat.noMessages')}</AppText>
        <AppText color="muted" center>
          {say('chat.noMessages.message')}
        </AppText>
      </ScrollView>
    );
  }

  return (
    <View role="log" aria-label={say('chat.messages')} style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        data={rows}
        tabIndex={0}
        initialNumToRender={Math.max(15, unreadIndex + 1)}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          setScrollAttempt(Math.min(scrollAttempt + 1, MAX_SCROLL_ATTEMPTS));
        }}
        contentContainerStyle={styles.rows}
        keyboardShouldPersistTaps="handled"
        // A browser would also drop the focus when a new message scrolls the list.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END }}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > NEAR_END)}
        onEndReached={() => hasEarlier && !earlier.isPending && !earlier.isError && earlier.mutate()}
        onEndReachedThreshold={0.5}
        renderItem={({ item }) => (
          <View>
            {item.opensDay && (
              <View style={styles.marker}>
                <StatusChip label={describeChatDay(item.opensDay, today)} tone="navy" />
              </View>
            )}
            {firstUnread !== undefined && item.position === firstUnread && (
              <View style={styles.marker}>
                <View style={styles.rule} />
                <AppText variant="label" color="accent">
                  {say('chat.newMessages')}
                </AppText>
                <View style={styles.rule} />
              </View>
            )}
            <MessageBubble row={item} />
          </View>
        )}
        ListFooterComponent={
          hasEarlier ? (
            <View>
              <Button
                label={say('chat.showEarlier')}
                variant="text"
                loading={earlier.isPending}
                onPress={() => earlier.mutate()}
              />
              {earlier.error && (
                <AppText variant="caption" color="danger" center>
                  {messageOf(earlier.error)}
                </AppText>
              )}
            </View>
          ) : null
        }
      />
      {isScrolledBack && (
        <View style={styles.jump}>
          <IconButton
            icon="arrow-down"
            label={say('chat.goToNewest')}
            variant="outlined"
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  rows: { padding: space.md },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingTop: space.lg,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.accentBright },
  jump: { position: 'absolute', right: space.md, bottom: space.md },
}));
