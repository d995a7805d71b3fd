import { previewOf } from '@mohar/domain/chat/wording';
import type { ReactNode } from 'react';
import { AppText, Button, Card, EmptyState, Stack } from '@/components/common';
import { useUnsentMessages } from '@/hooks/useConversation';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import { askToDiscard } from './FailedActions';

/** Shown in place of a thread that is not the user's. What they wrote and could not send is still theirs to copy. */
export function LostThread({ threadId }: { threadId: string }): ReactNode {
  const { role } = useUser();
  const unsent = useUnsentMessages(threadId);
  return (
    <Stack>
      <EmptyState
        icon="lock-closed-outline"
        title="This conversation is not available"
        message={
          role === 'expert'
            ? 'It may have been reassigned to another expert.'
            : 'The link may be for another account.'
        }
        action={{ label: 'See your conversations', onPress: () => navigate('Chat', { threadId: undefined }) }}
      />
      {unsent.map((message) => (
        <Card key={message.clientId}>
          <AppText variant="label" color="danger">
            Not sent
          </AppText>
          <AppText selectable>{message.body || previewOf(message)}</AppText>
          <Button label="Discard" variant="dangerOutlined" compact onPress={() => askToDiscard(message)} />
        </Card>
      ))}
    </Stack>
  );
}
