import type { VaultDocument } from '@mohar/domain/documents/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Card, IconButton } from '@/components/common';
import { DocumentRow } from '@/components/files';
import { useDocument } from '@/hooks/useDocuments';
import { isWithdrawn } from '@/lib/api/errors';

/** Follows the copy as it is renamed, moved or deleted. */
export function ExistingCopy({
  document: found,
  onDismiss,
}: {
  document: VaultDocument;
  onDismiss: () => void;
}): ReactNode {
  const { data: document = found, error } = useDocument(found.id);
  if (isWithdrawn(error)) return null;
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
