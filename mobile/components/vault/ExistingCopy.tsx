import type { VaultDocument } from '@mohar/domain/documents/contract';
import { FOLDER_LABELS } from '@mohar/domain/documents/folders';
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
        Already in your vault
      </AppText>
      <DocumentRow
        document={document}
        hint={`Open your copy in ${FOLDER_LABELS[document.folder]}`}
        trailing={<IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
      />
    </Card>
  );
}
