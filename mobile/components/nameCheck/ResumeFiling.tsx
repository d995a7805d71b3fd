import { useEffect, useEffectEvent } from 'react';
import { toast } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useFileName } from '@/hooks/useFileName';
import { useOnline } from '@/hooks/useOnline';
import { forgetWaitingFiling, readWaitingFiling } from '@/lib/nameCheck/waitingFiling';

/** Opens the form that was asked for before signing in. After a lost connection it tries again. */
export function ResumeFiling(): null {
  const canFile = useMay('buy');
  const isOnline = useOnline();
  const fileName = useFileName();
  const resume = useEffectEvent(async () => {
    const filing = await readWaitingFiling();
    if (!filing) return;
    if (canFile) await fileName(filing);
    await forgetWaitingFiling();
  });
  useEffect(() => {
    if (isOnline) resume().catch(toast.error);
  }, [isOnline]);
  return null;
}
