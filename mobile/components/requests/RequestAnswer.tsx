import type { VaultDocument } from '@mohar/domain/documents/contract';
import { IMAGE_KINDS, isImage } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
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
  /** One of a filing's standard papers, which is never a recording or an archive. */
  isPaper: boolean;
  params: { matterId: string; requestId: string };
  /** Only for staff, whose uploads belong to the matter. */
  threadId?: string;
}

/** Nothing goes until it is sent, so that a wrong file can be replaced and no paper arrives with pages missing. */
export function RequestAnswer({ label, isPaper, params, threadId }: Props): ReactNode {
  const answer = useAnswerRequest();
  const [queue] = useState(createUploadQueue);
  const [gathered] = useState(() => createStore<VaultDocument[]>([]));
  const isUploading = useStore(queue).length > 0;
  const pages = useStore(gathered);
  const [first, ...further] = pages.map(({ id }) => id);
  const isWhole = pages.length === 1 && !pages.some(({ mime }) => isImage(mime));
  const sendLabel = isWhole
    ? say('story.upload.send')
    : say('requests.answer.sendPages', { count: pages.length });
  useConfirmLeavingWhile(pages.length > 0 && !answer.isSuccess);

  const send = (documentId: string, furtherPageIds?: string[]): Promise<unknown> =>
    answer.mutateAsync({ params, body: { documentId, furtherPageIds } });
  const allBut = (page: VaultDocument): VaultDocument[] => gathered.get().filter(({ id }) => id !== page.id);

  function take(file: FileChoice | null): void {
    if (file && !isKept(file)) gathered.set([...allBut(file), file]);
  }

  return (
    <>
      {pages.map((page, index) => (
        <DocumentRow
          key={page.id}
          document={page}
          hint={
            threadId
              ? say('requests.addForClient.unsaved', { page: isWhole ? 0 : index + 1 })
              : isWhole
                ? say('story.upload.unsent')
                : say('requests.answer.pageUnsent', { page: index + 1 })
          }
          trailing={
            <IconButton
              icon="close"
              label={say('requests.answer.removePage', { page: index + 1 })}
              onPress={() => gathered.set(allBut(page))}
            />
          }
        />
      ))}
      <UploadCard
        compact
        multiple
        hint={
          first
            ? say('requests.answer.addPage')
            : say(threadId ? 'requests.addForClient.hint' : 'requests.answer.hint')
        }
        threadId={threadId}
        label={label}
        folder="applications"
        kinds={isPaper ? ['pdf', ...IMAGE_KINDS] : undefined}
        queue={queue}
        value={null}
        onChange={take}
      />
      {first ? (
        <Button
          label={threadId ? say('requests.addForClient.save') : sendLabel}
          icon={threadId ? 'checkmark' : 'send'}
          variant="accent"
          disabled={isUploading}
          onPress={() => send(first, further)}
        />
      ) : null}
    </>
  );
}
