import { type ReactNode, useEffect } from 'react';
import { toast } from '@/components/common/toast';
import { recoveredPhotos, recoverPhotos } from '@/lib/files/cameraVisit';
import { openPath } from '@/lib/navigation/navigate';

async function returnToPhotos(): Promise<void> {
  const path = await recoverPhotos();
  if (!path) return;
  openPath(path);
  toast.info('Your photo is safe', 'Mohar restarted while the camera was open. Add a file again to use it.');
}

/** Takes the user back to where they were when Android ended the app behind the camera. */
export function PhotoRecovery(): ReactNode {
  useEffect(() => {
    returnToPhotos().catch(console.error);
    return () => recoveredPhotos.set([]);
  }, []);
  return null;
}
