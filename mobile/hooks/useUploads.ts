import { requireFit } from '@mohar/domain/documents/limits';
import type { FileKind } from '@mohar/domain/files/file-kinds';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshResources } from '@/lib/api/queries';
import { discardKeptFile, keepFile } from '@/lib/files/keptFiles';
import type { KeptFile, PickedFile } from '@/lib/files/pickedFile';
import { type Destination, type Uploaded, uploadFile } from '@/lib/files/uploadFile';
import { createUploadQueue, type Upload, type UploadQueue } from '@/lib/files/uploadQueue';
import { useStore } from '@/lib/store';

interface Plan extends Destination {
  kinds?: readonly FileKind[];
  /** Part of the upload: if it fails, Retry runs it again without sending the file twice. */
  onUploaded: (uploaded: Uploaded) => unknown;
}

interface Uploads {
  uploads: Upload[];
  upload: (file: PickedFile, plan: Plan) => void;
  /** Saves it on the device instead, to be uploaded later. */
  keep: (file: PickedFile, onKept: (kept: KeptFile) => unknown) => void;
}

export function useUploads(given?: UploadQueue): Uploads {
  const queryClient = useQueryClient();
  const [queue] = useState(() => given ?? createUploadQueue());
  return {
    uploads: useStore(queue),
    upload: (file, { kinds, onUploaded, ...destination }) =>
      queue.add(file, async (controls) => {
        requireFit(file, kinds);
        const uploaded = await uploadFile(file, { ...destination, ...controls });
        void refreshResources(queryClient, ['documents']);
        // Only now is it known by its content, which may not be what its name said.
        requireFit(uploaded.document, kinds);
        await onUploaded(uploaded);
      }),
    keep: (file, onKept) =>
      queue.add(file, async ({ onProgress, signal }) => {
        onProgress(1);
        const kept = await keepFile(file);
        await (signal.aborted ? discardKeptFile(kept) : onKept(kept));
      }),
  };
}
