import type { DocumentDetail } from '@mohar/domain/documents/contract';
import { FOLDER_LABELS } from '@mohar/domain/documents/folders';
import { formatSize } from '@mohar/domain/files/sizes';
import { formatInstant } from '@mohar/domain/india/dates';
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
import { useDocument } from '@/hooks/useDocuments';
import { useUser } from '@/hooks/useSession';
import { SHARE_ICON, SHARE_LABEL, shareFile } from '@/lib/files/linkedFiles';
import { goBack, openPath } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';
import { linkedDocument } from '@/services/documentsApi';

function About({ document }: { document: DocumentDetail }): ReactNode {
  const isOwner = useUser().role === 'applicant';
  return (
    <>
      <Button
        label={SHARE_LABEL}
        icon={SHARE_ICON}
        variant="outlined"
        onPress={() => shareFile(linkedDocument(document))}
      />
      <SectionCard title="Details" icon="information-circle-outline">
        <Facts
          facts={[
            { label: 'Name', value: document.name, wide: true },
            { label: 'Folder', value: isOwner && FOLDER_LABELS[document.folder] },
            { label: 'Size', value: formatSize(document.sizeBytes) },
            { label: 'Added', value: formatInstant(document.uploadedAt) },
            { label: 'Added by', value: document.addedBy ?? (isOwner ? 'You' : 'The client') },
          ]}
        />
      </SectionCard>
      {document.uses.length > 0 && (
        <RowGroup title="Used in">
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
    <Screen title={query.data?.name ?? 'Document'} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(document) => (
          <Columns main={<DocumentPreview document={document} />} side={<About document={document} />} />
        )}
      </QueryState>
    </Screen>
  );
}
