import { awaitsApproval } from '@mohar/domain/drafting/matter-part';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, SectionCard } from '@/components/common';
import { DocumentRows } from '@/components/files';
import { useIsStaff } from '@/hooks/useAccess';
import { useMatterDocuments } from '@/hooks/useRequests';
import { AddToMatter } from './AddToMatter';
import { MatterDocumentRow } from './MatterDocumentRow';

const SHOWN_TO_OWNER = 3;

function AllDocuments({ matter }: { matter: MatterDetail }): ReactNode {
  const documents = useMatterDocuments(matter.id);
  return (
    <DocumentRows
      query={documents}
      empty={say('requests.documents.none')}
      renderItem={(document) => <MatterDocumentRow matter={matter} document={document} />}
    />
  );
}

export function MatterDocuments({ matter }: { matter: MatterDetail }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const isStaff = useIsStaff();
  const { documentCount } = matter.requests;
  const documents = isStaff
    ? matter.requests.documents
    : matter.requests.documents.filter(({ id }) => !awaitsApproval(matter, id)).slice(0, SHOWN_TO_OWNER);
  const toggle = {
    label: showsAll
      ? say('requests.documents.fewer')
      : say('requests.documents.all', { count: documentCount }),
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <SectionCard
      title={say('requests.documents')}
      icon="folder-open-outline"
      tone="orange"
      action={showsAll || documentCount > documents.length ? toggle : undefined}
    >
      {showsAll && <AllDocuments matter={matter} />}
      {!showsAll &&
        documents.map((document) => (
          <MatterDocumentRow key={document.id} matter={matter} document={document} />
        ))}
      {!showsAll && documentCount === 0 && (
        <AppText variant="small" color="muted">
          {say('requests.documents.none')}
        </AppText>
      )}
      {!matter.isClosed && <AddToMatter matter={matter} />}
    </SectionCard>
  );
}
