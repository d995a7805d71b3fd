import { MAX_MESSAGE_LENGTH, messageText } from '@mohar/domain/chat/contract';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import { useEffect, useState } from 'react';
import { toast } from '@/components/common/toast';
import { queueMessage } from '@/lib/chat/outbox';
import type { PickedFile } from '@/lib/files/pickedFile';
import type { Upload } from '@/lib/files/uploadQueue';
import { recordStore } from '@/lib/offline/records';
import { useUploads } from './useUploads';

export interface ComposerState {
  text: string;
  setText: (text: string) => void;
  /** Of the text as the server will count it. */
  length: number;
  attachment: VaultDocument | null;
  upload: Upload | undefined;
  attachFile: (file: PickedFile) => void;
  /** Null removes the attachment. */
  attachDocument: (document: VaultDocument | null) => void;
  canSend: boolean;
  send: () => Promise<void>;
}

const kept = recordStore<unknown>('composer');

/** State that is also saved on the device, so that it survives leaving the screen and restarting the app. */
function useKeptState<Value>(id: string): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    void kept.get(id).then((saved) => setValue((typed) => typed ?? (saved as Value | null)));
  }, [id]);
  const keep = (next: Value | null): void => {
    setValue(next);
    (next ? kept.put(id, next) : kept.remove(id)).catch(toast.error);
  };
  return [value, keep];
}

export function useComposer(threadId: string): ComposerState {
  const [text, setText] = useKeptState<string>(`${threadId}:text`);
  const [attachment, setAttachment] = useKeptState<VaultDocument>(`${threadId}:attachment`);
  const {
    uploads: [upload],
    upload: startUpload,
  } = useUploads();
  const body = messageText.cast(text) ?? '';
  const canSend = !upload && body.length <= MAX_MESSAGE_LENGTH && (body !== '' || attachment !== null);

  function attachDocument(document: VaultDocument | null): void {
    upload?.cancel();
    setAttachment(document);
  }

  function attachFile(file: PickedFile): void {
    attachDocument(null);
    startUpload(file, { threadId, onUploaded: ({ document }) => setAttachment(document) });
  }

  async function send(): Promise<void> {
    if (!canSend) return;
    // Device writes run in order, so the message is in the outbox before its saved text goes.
    const queued = queueMessage({ threadId, body, attachment });
    setText('');
    setAttachment(null);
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
    attachment,
    upload,
    attachFile,
    attachDocument,
    canSend,
    send,
  };
}
