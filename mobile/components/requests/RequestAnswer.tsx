import type { VaultDocument } from '@mohar/domain/documents/contract';
import { isImage } from '@mohar/domain/files/file-kinds';
import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '@/components/common';
import { DocumentRow, UploadCard } from '@/components/files';
import { useConfirmLeavingWhile } from '@/components/form/useConfirmLeaving';
import { useAnswerRequest } from '@/hooks/useRequests';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import { createUploadQueue } from '@/lib/files/uploadQueue';
import { createStore, useStore } from '@/lib/store';

interface Props {
  label: string;
  params: { matterId: string; requestId: string };
}

/** A lone scan goes at once. Pages are gathered and go together, so that no paper arrives with some missing. */
export function RequestAnswer({ label, params }: Props): ReactNode {
  const answer = useAnswerRequest();
  const [queue] = useState(createUploadQueue);
  const [gathered] = useState(() => createStore<VaultDocument[]>([]));
  const isUploading = useStore(queue).length > 0;
  const pages = useStore(gathered);
  const [first, ...further] = pages.map(({ id }) => id);
  useConfirmLeavingWhile(pages.length > 0 && !answer.isSuccess);

  const send = (documentId: string, furtherPageIds?: string[]): Promise<unknown> =>
    answer.mutateAsync({ params, body: { documentId, furtherPageIds } });
  const allBut = (page: VaultDocument): VaultDocument[] => gathered.get().filter(({ id }) => id !== page.id);

  async function take(file: FileChoice | null): Promise<void> {
    if (!file || isKept(file)) return;
    const isAlone = gathered.get().length === 0 && queue.get().length <= 1;
    if (isAlone && !isImage(file.mime)) await send(file.id);
    else gathered.set([...allBut(file), file]);
  }

  return (
    <>
      {pages.map((page, index) => (
        <DocumentRow
          key={page.id}
          document={page}
          hint={`Page ${index + 1} · Not sent yet`}
          trailing={
            <IconButton
              icon="close"
              label={`Remove page ${index + 1}`}
              onPress={() => gathered.set(allBut(page))}
            />
          }
        />
      ))}
      <UploadCard
        compact
        multiple
        hint={first ? 'Add another page' : 'Upload a scan, or a photo of each page'}
        label={label}
        folder="applications"
        queue={queue}
        value={null}
        onChange={take}
      />
      {first ? (
        <Button
          label={further.length > 0 ? `Send ${pages.length} pages` : 'Send this page'}
          icon="send"
          variant="accent"
          disabled={isUploading}
          onPress={() => send(first, further)}
        />
      ) : null}
    </>
  );
}
