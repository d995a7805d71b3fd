import type { ReactNode } from 'react';
import { AppText, Button, confirm, Row } from '@/components/common';
import { outbox, type Outgoing, retryMessage } from '@/lib/chat/outbox';

export async function askToDiscard({ clientId }: Outgoing): Promise<void> {
  const agreed = await confirm({
    title: 'Discard this message?',
    message: 'It was not sent, and will be removed from this device.',
    confirmLabel: 'Discard message',
    icon: 'trash-outline',
    destructive: true,
  });
  if (agreed) await outbox.remove(clientId);
}

export function FailedActions({ message }: { message: Outgoing }): ReactNode {
  return (
    <>
      <AppText variant="caption" color="danger" role="alert">
        {message.failure}
      </AppText>
      <Row gap="sm">
        <Button label="Discard" variant="text" compact onPress={() => askToDiscard(message)} />
        <Button
          label="Retry"
          icon="refresh"
          variant="outlined"
          compact
          onPress={() => retryMessage(message)}
        />
      </Row>
    </>
  );
}
