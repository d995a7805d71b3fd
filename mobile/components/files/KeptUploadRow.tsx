import type { VaultDocument } from '@mohar/domain/documents/contract';
import { requireFit } from '@mohar/domain/documents/limits';
import type { FileKind } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { discardKeptFile, failedUploads, uploadKeptFile } from '@/lib/files/keptFiles';
import type { KeptFile } from '@/lib/files/pickedFile';
import type { Destination } from '@/lib/files/uploadFile';
import { UploadRow } from './UploadRow';

interface Props extends Destination {
  file: KeptFile;
  kinds?: readonly FileKind[];
  /** With the document once it is uploaded, or null if the user gives it up. */
  onSettled: (document: VaultDocument | null) => unknown;
}

/** Uploads a file that is kept on the device, whenever there is a connection. */
export function KeptUploadRow({ file, kinds, folder, threadId, onSettled }: Props): ReactNode {
  const isOnline = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);

  async function settle(document: VaultDocument | null): Promise<void> {
    if (document) requireFit(document, kinds);
    await onSettled(document);
    await discardKeptFile(file);
  }

  const send = useEffectEvent((signal: AbortSignal) =>
    uploadKeptFile(file, { folder, threadId, signal, onProgress: setProgress }),
  );
  const finish = useEffectEvent(settle);
  useEffect(() => {
    if (!isOnline) return;
    const stop = new AbortController();
    send(stop.signal)
      .then((document) => (stop.signal.aborted ? undefined : finish(document)))
      .catch((failure: unknown) => stop.signal.aborted || setError(failure));
    return () => {
      stop.abort();
      setError(null);
      setProgress(0);
    };
  }, [isOnline, attempt]);
  useEffect(() => {
    if (error) failedUploads.set(file.keptId, error);
    return () => void failedUploads.delete(file.keptId);
  }, [error, file.keptId]);

  return (
    <UploadRow
      waiting={say('uploads.keptOffline')}
      upload={{
        file,
        error,
        progress: isOnline ? progress : null,
        cancel: () => void settle(null),
        retry: () => setAttempt(attempt + 1),
      }}
    />
  );
}
