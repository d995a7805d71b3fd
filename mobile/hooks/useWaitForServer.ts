import { useEffect } from 'react';
import { privacyService } from '@/services/privacyApi';
import { useOnline } from './useOnline';

const RETRY_MS = 3000;

/** A visitor has no socket to tell that the connection is back. The client records how each request ends. */
export function useWaitForServer(): void {
  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) return;
    const ticker = setInterval(() => void Promise.allSettled([privacyService.operator()]), RETRY_MS);
    return () => clearInterval(ticker);
  }, [isOnline]);
}
