import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { ISSUED, ISSUED_PAPERS, type IssuedPaper, takesIssuedPapers } from '@mohar/domain/requests/rules';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, confirm, type IconName, Stack, toast } from '@/components/common';
import { FileSourceSheet, UploadRow } from '@/components/files';
import { useIsStaff } from '@/hooks/useAccess';
import { useOnline } from '@/hooks/useOnline';
import { useAttachDocument } from '@/hooks/useRequests';
import { useUploads } from '@/hooks/useUploads';
import { RaiseRequestSheet } from './RaiseRequestSheet';

const ICONS: Record<IssuedPaper, IconName> = { receipt: 'receipt-outline', certificate: 'ribbon-outline' };

function isExpected(paper: IssuedPaper, { status }: MatterDetail): boolean {
  return status === 'filed' || (paper === 'certificate') === (status === 'registered');
}

export function AddToMatter({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useIsStaff();
  const isOnline = useOnline();
  const [adding, setAdding] = useState<{ issued?: IssuedPaper } | null>(null);
  const [requesting, setRequesting] = useState(false);
  const { uploads, upload } = useUploads();
  const attach = useAttachDocument();
  const issued = adding?.issued;

  const begin = (paper?: IssuedPaper): void =>
    isOnline ? setAdding({ issued: paper }) : toast.error(say('offline.connect'));

  async function add({ id, name }: VaultDocument): Promise<void> {
    const question = {
      title: say('composer.share.question', { name }),
      message: say('composer.share.warning', { matter: matter.title }),
      confirmLabel: say('composer.share.confirm'),
    };
    if (isExpert && !(await confirm(question))) return;
    await attach.mutateAsync({ params: { matterId: matter.id }, body: { documentId: id, issued } });
  }

  return (
    <Stack gap="sm">
      {uploads.map((one) => (
        <UploadRow key={one.id} upload={one} />
      ))}
      {isExpert && (
        <Button
          label={say('requests.raise')}
          icon="document-attach-outline"
          variant="outlined"
          onPress={() => setRequesting(true)}
        />
      )}
      {isExpert &&
        takesIssuedPapers(matter) &&
        ISSUED_PAPERS.filter((paper) => isExpected(paper, matter)).map((paper) => (
          <Button
            key={paper}
            label={say(`requests.upload.${paper}`)}
            icon={ICONS[paper]}
            variant="text"
            onPress={() => begin(paper)}
          />
        ))}
      <Button label={say('vault.add')} icon="add" variant="text" onPress={() => begin()} />
      {requesting && <RaiseRequestSheet matterId={matter.id} onClose={() => setRequesting(false)} />}
      {adding && (
        <FileSourceSheet
          title={issued ? word(ISSUED[issued].label) : say('vault.add')}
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
