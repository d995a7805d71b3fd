import type { MatterSummary } from '@mohar/domain/matters/contract';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useDocuments, useVaultUsage } from '@/hooks/useDocuments';
import { useQueue } from '@/hooks/useConsole';
import { useHome, useMatterCounts, useMatters } from '@/hooks/useMatters';
import { useOnline } from '@/hooks/useOnline';
import { useUser } from '@/hooks/useSession';
import { forgetMattersBut, storeMatters } from '@/lib/offline/matterCopies';

function MatterCopies({ matters, dropsOthers }: { matters: MatterSummary[]; dropsOthers?: boolean }): null {
  const client = useQueryClient();
  const isOnline = useOnline();
  const followList = useEffectEvent((signal: AbortSignal) => {
    if (dropsOthers) forgetMattersBut(client, matters);
    void storeMatters(client, matters, signal);
  });
  const listState = matters.map(({ id, updatedAt }) => `${id}:${updatedAt}`).join();
  useEffect(() => {
    if (!isOnline) return;
    const stop = new AbortController();
    followList(stop.signal);
    return () => stop.abort();
  }, [listState, isOnline]);
  return null;
}

function ApplicantCopies(): ReactNode {
  useHome();
  useMatterCounts(undefined);
  useDocuments({ search: '' });
  useVaultUsage();
  return <MatterCopies matters={useMatters({}).items} />;
}

/** A matter that has left the queue, as a reassigned one does, leaves the device too. */
function ExpertCopies(): ReactNode {
  const queue = useQueue('queue', undefined);
  return queue.data && <MatterCopies matters={queue.items} dropsOthers />;
}

/** Keeps matters and the list of documents on the device, so that they open offline even if never opened before. */
export function OfflineCopies(): ReactNode {
  return useUser().role === 'expert' ? <ExpertCopies /> : <ApplicantCopies />;
}
