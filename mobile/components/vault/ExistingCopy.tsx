import type { VaultDocument } from '@mohar/domain/documents/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Card, IconButton } from '@/components/common';
import { DocumentRow } from '@/components/files';

export function ExistingCopy({
  document,
  onDismiss,
}: {
  document: VaultDocument;
  onDismiss: () => void;
}): ReactNode {
  return (
    <Card stripe="blue">
      <AppText role="alert" variant="strong" tone="blue">
        {say('uploads.existing')}
      </AppText>
      <DocumentRow
        document={document}
        hint={say('vault.openExisting', { folder: say(`vault.folder.${document.folder}`) })}
        trailing={<IconButton icon="close" label={say('vault.dismiss')} onPress={onDismiss} />}
      />
    </Card>
  );
}
