import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { ISSUED, ISSUED_PAPERS, type IssuedPaper, takesIssuedPapers } from '@mohar/domain/requests/rules';
import { type ReactNode, useState } from 'react';
import { Button, type IconName, Stack, toast } from '@/components/common';
import { FileSourceSheet, UploadRow } from '@/components/files';
import { useOnline } from '@/hooks/useOnline';
import { useAttachDocument } from '@/hooks/useRequests';
import { useUser } from '@/hooks/useSession';
import { useUploads } from '@/hooks/useUploads';
import { OFFLINE_MESSAGE } from '@/lib/api/errors';
import { RaiseRequestSheet } from './RaiseRequestSheet';

const ICONS: Record<IssuedPaper, IconName> = { receipt: 'receipt-outline', certificate: 'ribbon-outline' };

export function AddToMatter({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useUser().role === 'expert';
  const isOnline = useOnline();
  const [adding, setAdding] = useState<{ issued?: IssuedPaper } | null>(null);
  const [requesting, setRequesting] = useState(false);
  const { uploads, upload } = useUploads();
  const attach = useAttachDocument();
  const issued = adding?.issued;

  const begin = (paper?: IssuedPaper): void =>
    isOnline ? setAdding({ issued: paper }) : toast.error(OFFLINE_MESSAGE);
  const add = ({ id }: VaultDocument): Promise<unknown> =>
    attach.mutateAsync({ params: { matterId: matter.id }, body: { documentId: id, issued } });

  return (
    <Stack gap="sm">
      {uploads.map((one) => (
        <UploadRow key={one.id} upload={one} />
      ))}
      {isExpert && (
        <Button
          label="Request a document"
          icon="document-attach-outline"
          variant="outlined"
          onPress={() => setRequesting(true)}
        />
      )}
      {isExpert &&
        takesIssuedPapers(matter.status) &&
        ISSUED_PAPERS.map((paper) => (
          <Button
            key={paper}
            label={`Upload ${ISSUED[paper].label.toLowerCase()}`}
            icon={ICONS[paper]}
            variant="outlined"
            onPress={() => begin(paper)}
          />
        ))}
      <Button
        label="Add a document"
        icon="add"
        variant={isExpert ? 'text' : 'outlined'}
        onPress={() => begin()}
      />
      {requesting && <RaiseRequestSheet matterId={matter.id} onClose={() => setRequesting(false)} />}
      {adding && (
        <FileSourceSheet
          title={issued ? ISSUED[issued].label : 'Add a document'}
          multiple={!issued}
          onPick={(file) =>
            upload(file, {
              folder: 'applications',
              threadId: matter.threadId,
              onUploaded: ({ document }) => add(document),
            })
          }
          onPickDocument={(document) => add(document).catch(toast.error)}
          onClose={() => setAdding(null)}
        />
      )}
    </Stack>
  );
}
