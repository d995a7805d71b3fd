import type { DocumentDetail } from '@mohar/domain/documents/contract';
import { formatSize } from '@mohar/domain/files/sizes';
import { formatInstant } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import {
  Button,
  Columns,
  Facts,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionCard,
} from '@/components/common';
import { DocumentActions } from '@/components/vault/DocumentActions';
import { DocumentPreview } from '@/components/vault/DocumentPreview';
import { useMay } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { SHARE_ICON, shareFile, shareLabel } from '@/lib/files/linkedFiles';
import { goBack, openPath } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';
import { linkedDocument } from '@/services/documentsApi';

function About({ document }: { document: DocumentDetail }): ReactNode {
  const isOwner = useMay('instruct');
  return (
    <>
      <Button
        label={shareLabel()}
        icon={SHARE_ICON}
        variant="outlined"
        onPress={() => shareFile(linkedDocument(document))}
      />
      <SectionCard title={say('common.details')} icon="information-circle-outline">
        <Facts
          facts={[
            { label: say('vault.name'), value: document.name, wide: true },
            { label: say('vault.folder'), value: isOwner && say(`vault.folder.${document.folder}`) },
            { label: say('vault.size'), value: formatSize(document.sizeBytes) },
            { label: say('vault.added'), value: formatInstant(document.uploadedAt) },
            {
              label: say('vault.addedBy'),
              value: document.addedBy ?? (isOwner ? say('vault.addedBy.you') : say('vault.addedBy.client')),
            },
          ]}
        />
      </SectionCard>
      {document.uses.length > 0 && (
        <RowGroup title={say('vault.usedIn')}>
          {document.uses.map(({ title, link }) => (
            <ListRow key={link} icon="link-outline" title={title} onPress={() => openPath(link)} />
          ))}
        </RowGroup>
      )}
      {isOwner && <DocumentActions document={document} onDeleted={goBack} />}
    </>
  );
}

export default function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const query = useDocument(route.params.documentId);
  return (
    <Screen title={query.data?.name ?? say('screens.Document')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(document) => (
          <Columns main={<DocumentPreview document={document} />} side={<About document={document} />} />
        )}
      </QueryState>
    </Screen>
  );
}
