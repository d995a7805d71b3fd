import type { MatterSummary } from '@mohar/domain/matters/contract';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useIsStaff } from '@/hooks/useAccess';
import { useConsultations } from '@/hooks/useConsultations';
import { useVaultUsage } from '@/hooks/useDocuments';
import { useQueue } from '@/hooks/useConsole';
import { useHome } from '@/hooks/useMatters';
import { useOnline } from '@/hooks/useOnline';
import { useKeepWholeList, useWholeList } from '@/hooks/useWholeList';
import { forgetMattersBut, storeMatters } from '@/lib/offline/matterCopies';
import { documentsService } from '@/services/documentsApi';
import { mattersService } from '@/services/mattersApi';

/** Each takes a request, so of a large portfolio only the latest are fetched unopened. */
const MATTERS_KEPT_IN_FULL = 100;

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
  useKeepWholeList(mattersService.list);
  useKeepWholeList(documentsService.list);
  useVaultUsage();
  const matters = useWholeList(mattersService.list) ?? [];
  return <MatterCopies matters={matters.slice(0, MATTERS_KEPT_IN_FULL)} />;
}

/** A matter that has left the queue, as a reassigned one does, leaves the device too. */
function ExpertCopies(): ReactNode {
  const queue = useQueue('queue', undefined);
  return queue.data && <MatterCopies matters={queue.items} dropsOthers />;
}

/** Keeps matters, calls and the list of documents on the device, so that they open offline even if never opened before. */
export function OfflineCopies(): ReactNode {
  useConsultations('upcoming');
  useConsultations('past');
  return useIsStaff() ? <ExpertCopies /> : <ApplicantCopies />;
}
