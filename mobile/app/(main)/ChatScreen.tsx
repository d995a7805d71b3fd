import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ChatPanes } from '@/components/chat/ChatPanes';
import { ThreadList } from '@/components/chat/ThreadList';
import { Screen } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { useResponsive } from '@/hooks/useResponsive';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  const { isDesktop } = useResponsive();
  const isStaff = useIsStaff();
  if (isDesktop)
    return (
      <ChatPanes
        threadId={route.params?.threadId}
        at={route.params?.at}
        onSelect={(threadId, at) => navigation.setParams({ threadId, at })}
      />
    );
  return (
    <Screen
      title={say('screens.Chat')}
      subtitle={isStaff ? say('chat.withClients') : say('chat.withExperts')}
      scroll={false}
    >
      <ThreadList onSelect={(threadId, at) => navigate('Thread', { threadId, at })} />
    </Screen>
  );
}
