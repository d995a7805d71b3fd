import { alertEvents } from '@mohar/domain/watch/alerts-contract';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useSocketEvent } from '@/hooks/useSocket';
import { refreshResources } from '@/lib/api/queries';

const GATHER_MS = 250;

/** Brings new alerts to every open screen. One import can raise hundreds, so a burst causes one refetch. */
export function AlertSync(): ReactNode {
  const queryClient = useQueryClient();
  const [latestId, setLatestId] = useState<string | null>(null);
  useSocketEvent(alertEvents.raised, ({ id }) => setLatestId(id));
  useEffect(() => {
    if (!latestId) return undefined;
    const timer = setTimeout(() => refreshResources(queryClient, ['watches', 'overview']), GATHER_MS);
    return () => clearTimeout(timer);
  }, [latestId, queryClient]);
  return null;
}
