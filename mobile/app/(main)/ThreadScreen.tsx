import { describeOtherParty } from '@mohar/domain/chat/wording';
import type { ReactNode } from 'react';
import { ChatPanes } from '@/components/chat/ChatPanes';
import { ThreadPane } from '@/components/chat/ThreadPane';
import { Screen } from '@/components/common';
import { useConversation } from '@/hooks/useConversation';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactNode {
  const { isDesktop } = useResponsive();
  if (isDesktop)
    return (
      <ChatPanes
        threadId={route.params.threadId}
        onSelect={(threadId) => navigation.setParams({ threadId })}
      />
    );
  return <ThreadAlone threadId={route.params.threadId} />;
}

function ThreadAlone({ threadId }: { threadId: string }): ReactNode {
  const user = useUser();
  const { data } = useConversation(threadId);
  const party = data ? describeOtherParty(data.thread, user.id) : undefined;
  return (
    <Screen title={party?.name ?? 'Chat'} subtitle={party?.standing} scroll={false}>
      <ThreadPane key={threadId} threadId={threadId} />
    </Screen>
  );
}
