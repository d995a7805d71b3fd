import type { Conversation } from '@mohar/domain/chat/contract';
import { newestPosition } from '@mohar/domain/chat/conversation';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Notice, QueryState } from '@/components/common';
import { space } from '@/constants/layout';
import { useConversation } from '@/hooks/useConversation';
import { useFirstUnread } from '@/hooks/useFirstUnread';
import { useReadReceipts } from '@/hooks/useReadReceipts';
import { makeStyles } from '@/hooks/useTheme';
import { Composer } from './Composer';
import { LostThread } from './LostThread';
import { MessageInContext } from './MessageInContext';
import { MessageList } from './MessageList';
import { SubjectBar } from './SubjectBar';

interface Props {
  threadId: string;
  /** The position of a message to open at, in place of the newest. */
  at: string | undefined;
  onSelect: (threadId: string) => void;
  /** For when the screen's own header does not. */
  namesOtherParty?: boolean;
}

export function ThreadPane({ threadId, at, onSelect, namesOtherParty }: Props): ReactNode {
  const styles = useStyles();
  const conversation = useConversation(threadId);
  if (conversation.data && Number(at) > 0) {
    const { thread } = conversation.data;
    return (
      <View style={styles.pane}>
        <SubjectBar thread={thread} namesOtherParty={namesOtherParty} />
        <MessageInContext
          key={at}
          thread={thread}
          position={Number(at)}
          newest={newestPosition(conversation.data)}
          onLeave={() => onSelect(threadId)}
        />
      </View>
    );
  }
  if (conversation.data)
    return (
      <OpenThread
        conversation={conversation.data}
        isCurrent={conversation.isFetchedAfterMount}
        namesOtherParty={namesOtherParty}
      />
    );
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.inset}>
      <QueryState query={conversation}>{() => <LostThread threadId={threadId} />}</QueryState>
    </ScrollView>
  );
}

function OpenThread({
  conversation,
  isCurrent,
  namesOtherParty,
}: {
  conversation: Conversation;
  isCurrent: boolean;
  namesOtherParty?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { thread } = conversation;
  const firstUnread = useFirstUnread(conversation, isCurrent);
  useReadReceipts(conversation);
  return (
    <View style={styles.pane}>
      <SubjectBar thread={thread} namesOtherParty={namesOtherParty} />
      {!thread.expert && (
        <View style={styles.inset}>
          <Notice tone="amber" icon="hourglass-outline" message={say('chat.awaitingExpert')} />
        </View>
      )}
      <MessageList conversation={conversation} firstUnread={firstUnread} />
      <Composer threadId={thread.id} />
    </View>
  );
}

const useStyles = makeStyles(() => ({ pane: { flex: 1 }, inset: { padding: space.md } }));
