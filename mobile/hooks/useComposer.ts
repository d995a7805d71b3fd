import { MAX_MESSAGE_LENGTH, messageText } from '@mohar/domain/chat/contract';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '@/lib/toast';
import { queueMessage } from '@/lib/chat/outbox';
import { stagingFor } from '@/lib/chat/staging';
import type { FileFacts, PickedFile } from '@/lib/files/pickedFile';
import type { Upload } from '@/lib/files/uploadQueue';
import { recordStore } from '@/lib/offline/records';
import { type Store, useStore } from '@/lib/store';
import { useIsDocumentGone } from './useDocuments';
import { useUploads } from './useUploads';

export interface ComposerState {
  text: string;
  setText: (text: string) => void;
  /** Of the text as the server will count it. */
  length: number;
  file: FileFacts | null;
  /** Why the file cannot go. */
  fileProblem: 'fileGone' | 'uploadCutOff' | null;
  upload: Upload | undefined;
  attachFile: (file: PickedFile) => void;
  /** Null removes the attachment. */
  attachDocument: (document: VaultDocument | null) => void;
  canSend: boolean;
  send: () => Promise<void>;
}

const kept = recordStore<unknown>('composer');

/** State that is also saved on the device, so that it survives leaving the screen and restarting the app. */
function useKeptState<Value>(
  id: string,
  store: Store<Value | null>,
): [Value | null, (value: Value | null) => void] {
  const value = useStore(store);
  useEffect(() => {
    void kept.get(id).then((saved) => store.set(store.get() ?? (saved as Value | null)));
  }, [id, store]);
  const keep = (next: Value | null): void => {
    store.set(next);
    (next ? kept.put(id, next) : kept.remove(id)).catch(toast.error);
  };
  return [value, keep];
}

export function useComposer(threadId: string): ComposerState {
  const staging = stagingFor(useQueryClient(), threadId);
  const [text, setText] = useKeptState(`${threadId}:text`, staging.text);
  const [attachment, setAttachment] = useKeptState(`${threadId}:attachment`, staging.attachment);
  const [awaited, setAwaited] = useKeptState(`${threadId}:awaited`, staging.awaited);
  const isAttachmentGone = useIsDocumentGone(attachment?.id);
  const {
    uploads: [upload],
    upload: startUpload,
  } = useUploads(staging.uploads);
  const isCutOff = awaited !== null && !upload && !attachment;
  const fileProblem = isCutOff ? 'uploadCutOff' : isAttachmentGone ? 'fileGone' : null;
  const body = messageText.cast(text) ?? '';
  const canSend =
    !upload && !fileProblem && body.length <= MAX_MESSAGE_LENGTH && (body !== '' || attachment !== null);

  function stage(document: VaultDocument | null): void {
    setAttachment(document);
    setAwaited(null);
  }

  function attachDocument(document: VaultDocument | null): void {
    upload?.cancel();
    stage(document);
  }

  function attachFile(file: PickedFile): void {
    attachDocument(null);
    setAwaited({ name: file.name, mime: file.mime, sizeBytes: file.sizeBytes });
    startUpload(file, { threadId, onUploaded: ({ document }) => stage(document) });
  }

  async function send(): Promise<void> {
    if (!canSend) return;
    // Device writes run in order, so the message is in the outbox before its saved text goes.
    const queued = queueMessage({ threadId, body, attachment });
    setText('');
    stage(null);
    try {
      await queued;
    } catch (error) {
      setText(text);
      setAttachment(attachment);
      toast.error(error);
    }
  }

  return {
    text: text ?? '',
    setText,
    length: body.length,
    file: attachment ?? awaited,
    fileProblem,
    upload: upload && { ...upload, cancel: () => attachDocument(null) },
    attachFile,
    attachDocument,
    canSend,
    send,
  };
}
