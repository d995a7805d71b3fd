import { previewOf } from '@mohar/domain/chat/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Card, EmptyState, Stack } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { useUnsentMessages } from '@/hooks/useConversation';
import { navigate } from '@/lib/navigation/navigate';
import { askToDiscard } from './FailedActions';

/** Shown in place of a thread that is not the user's. What they wrote and could not send is still theirs to copy. */
export function LostThread({ threadId }: { threadId: string }): ReactNode {
  const isStaff = useIsStaff();
  const unsent = useUnsentMessages(threadId);
  return (
    <Stack>
      <EmptyState
        icon="lock-closed-outline"
        title={say('chat.lost')}
        message={isStaff ? say('chat.lost.expert') : say('chat.lost.client')}
        action={{
          label: say('chat.lost.seeYours'),
          onPress: () => navigate('Chat', { threadId: undefined }),
        }}
      />
      {unsent.map((message) => (
        <Card key={message.clientId}>
          <AppText variant="label" color="danger">
            {say('chat.delivery.failed')}
          </AppText>
          <AppText selectable>{message.body || word(previewOf(message))}</AppText>
          <Button
            label={say('common.discard')}
            variant="dangerOutlined"
            compact
            onPress={() => askToDiscard(message)}
          />
        </Card>
      ))}
    </Stack>
  );
}
