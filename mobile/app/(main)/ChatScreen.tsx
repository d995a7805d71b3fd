import type { ReactNode } from 'react';
import { ChatPanes } from '@/components/chat/ChatPanes';
import { ThreadList } from '@/components/chat/ThreadList';
import { Screen } from '@/components/common';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  const { isDesktop } = useResponsive();
  const { role } = useUser();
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
      title="Chat"
      subtitle={role === 'expert' ? 'With your clients' : 'With your experts'}
      scroll={false}
    >
      <ThreadList onSelect={(threadId, at) => navigate('Thread', { threadId, at })} />
    </Screen>
  );
}
