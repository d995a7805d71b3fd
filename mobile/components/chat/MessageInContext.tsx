import { MESSAGES_PER_PAGE, type ThreadSummary } from '@mohar/domain/chat/contract';
import { describeChatDay } from '@mohar/domain/chat/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, QueryState, StatusChip } from '@/components/common';
import { space } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { useMessageRun } from '@/hooks/useThreads';
import { messageRows } from '@/lib/chat/messageRows';
import { MessageBubble } from './MessageBubble';

/** Points of the thread left in view above the message that it opens at. */
const LEAD_IN = 120;

interface Props {
  thread: ThreadSummary;
  position: number;
  newest: number;
  onLeave: () => void;
}

/** A found message among its neighbours, however far back it lies. Nothing is marked as read here. */
export function MessageInContext({ thread, position, newest, onLeave }: Props): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const today = dayInIndia(useNow());
  const scroller = useRef<ScrollView>(null);
  const [centre, setCentre] = useState(position);
  const first = Math.max(1, centre - MESSAGES_PER_PAGE);
  const last = centre + MESSAGES_PER_PAGE;
  const run = useMessageRun(thread.id, first, last);
  return (
    <>
      <ScrollView
        ref={scroller}
        role="log"
        aria-label={say('chat.messages')}
        tabIndex={0}
        contentContainerStyle={styles.rows}
      >
        <QueryState query={run}>
          {({ items }) => (
            <>
              {first > 1 && (
                <Button label={say('chat.showEarlier')} variant="text" onPress={() => setCentre(first)} />
              )}
              {messageRows({ thread, messages: items }, [], user)
                .reverse()
                .map((row) => (
                  <View
                    key={row.key}
                    onLayout={({ nativeEvent: { layout } }) => {
                      if (row.position === centre)
                        scroller.current?.scrollTo({ y: Math.max(0, layout.y - LEAD_IN), animated: false });
                    }}
                  >
                    {row.opensDay && (
                      <View style={styles.day}>
                        <StatusChip label={describeChatDay(row.opensDay, today)} tone="navy" />
                      </View>
                    )}
                    <View style={[styles.row, row.position === position && styles.found]}>
                      <MessageBubble row={row} />
                    </View>
                  </View>
                ))}
              {last < newest && (
                <Button label={say('chat.showLater')} variant="text" onPress={() => setCentre(last)} />
              )}
            </>
          )}
        </QueryState>
      </ScrollView>
      <View style={styles.bar}>
        <Button
          label={say('chat.goToNewest')}
          icon="arrow-down"
          variant="outlined"
          compact
          onPress={onLeave}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  rows: { paddingVertical: space.md },
  day: { flexDirection: 'row', justifyContent: 'center', paddingTop: space.lg, paddingBottom: space.xs },
  row: { paddingHorizontal: space.md },
  found: { marginTop: space.xs, paddingBottom: space.sm, backgroundColor: tones.amber.tint },
  bar: { padding: space.sm, backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
}));
