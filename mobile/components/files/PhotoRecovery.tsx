import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect } from 'react';
import { toast } from '@/lib/toast';
import { recoveredPhotos, recoverPhotos } from '@/lib/files/cameraVisit';
import { openPath } from '@/lib/navigation/navigate';

async function returnToPhotos(): Promise<void> {
  const path = await recoverPhotos();
  if (!path) return;
  openPath(path);
  toast.info(say('uploads.photoSafe'), say('uploads.photoSafe.message'));
}

/** Takes the user back to where they were when Android ended the app behind the camera. */
export function PhotoRecovery(): ReactNode {
  useEffect(() => {
    returnToPhotos().catch(console.error);
    return () => recoveredPhotos.set([]);
  }, []);
  return null;
}
