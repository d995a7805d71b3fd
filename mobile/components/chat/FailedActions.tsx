import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, confirm, Row } from '@/components/common';
import { useIsDocumentGone } from '@/hooks/useDocuments';
import { outbox, type Outgoing, retryMessage } from '@/lib/chat/outbox';

export async function askToDiscard({ clientId }: Outgoing): Promise<void> {
  const agreed = await confirm({
    title: say('chat.discard.question'),
    message: say('chat.discard.message'),
    confirmLabel: say('chat.discard'),
    icon: 'trash-outline',
    destructive: true,
  });
  if (agreed) await outbox.remove(clientId);
}

export function FailedActions({ message }: { message: Outgoing }): ReactNode {
  const goneFile = useIsDocumentGone(message.attachment?.id) ? message.attachment : null;
  return (
    <>
      <AppText variant="caption" color="danger" role="alert">
        {goneFile ? say('composer.sentFileGone', { name: goneFile.name }) : message.failure}
      </AppText>
      <Row wrap gap="sm" justify="flex-end">
        <Button label={say('common.discard')} variant="text" compact onPress={() => askToDiscard(message)} />
        {goneFile && message.body !== '' && (
          <Button
            label={say('composer.sendWithoutFile')}
            variant="outlined"
            compact
            onPress={() => retryMessage({ ...message, attachment: null })}
          />
        )}
        {!goneFile && (
          <Button
            label={say('common.retry')}
            icon="refresh"
            variant="outlined"
            compact
            onPress={() => retryMessage(message)}
          />
        )}
      </Row>
    </>
  );
}
