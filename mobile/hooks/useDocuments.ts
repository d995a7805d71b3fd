import type { documentsApi } from '@mohar/domain/documents/contract';
import type { Folder } from '@mohar/domain/documents/folders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { absoluteUrl } from '@/lib/api/address';
import { documentsService } from '@/services/documentsApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';
import { useOnline } from './useOnline';

type Api = typeof documentsApi;

export function useDocuments(query: {
  folder?: Folder;
  search: string;
  kinds?: string;
}): PagedQuery<Api['list']> {
  return usePagedQuery(
    documentsService.list,
    { query },
    { persist: !query.search, keepPrevious: Boolean(query.search) },
  );
}

/** Offline, a folder or a search is picked out of the device's list of the whole vault. */
export function useVaultDocuments(folder: Folder | undefined, search: string): PagedQuery<Api['list']> {
  const isOnline = useOnline();
  const asked = useDocuments({ folder, search });
  const all = useDocuments({ search: '' });
  if (isOnline || !all.data || (!folder && !search)) return asked;
  const words = search.toLowerCase().split(/\s+/);
  const items = all.items.filter(
    (document) =>
      (!folder || document.folder === folder) &&
      words.every((word) => document.name.toLowerCase().includes(word)),
  );
  // Part of a long list cannot tell that there is no match, and the folder's own list may reach further.
  if (all.hasMore && (items.length === 0 || (!search && asked.data))) return asked;
  return { ...all, items, hasMore: false };
}

export function useVaultUsage(): ApiQuery<Api['usage']> {
  return useApiQuery(documentsService.usage);
}

export function useDocument(documentId: string): ApiQuery<Api['get']> {
  return useApiQuery(documentsService.get, { params: { documentId } });
}

export async function fetchDocumentUrl(documentId: string): Promise<string> {
  return absoluteUrl((await documentsService.link({ params: { documentId } })).url);
}

/** A fresh link for each viewer. Only `refetch` changes it, since a new address would restart the viewer. */
export function useDocumentUrl(documentId: string): UseQueryResult<string> {
  return useQuery<string>({
    queryKey: ['document-url', documentId, useId()],
    queryFn: () => fetchDocumentUrl(documentId),
    enabled: ({ state }) => state.data === undefined,
    meta: { persist: false },
    gcTime: 0,
  });
}

export function useRenameDocument(): ApiMutation<Api['rename']> {
  return useApiMutation(documentsService.rename, { invalidates: ['matters'], success: 'Renamed' });
}

export function useMoveDocument(): ApiMutation<Api['move']> {
  return useApiMutation(documentsService.move, { success: 'Moved' });
}

export function useRemoveDocument(): ApiMutation<Api['remove']> {
  return useApiMutation(documentsService.remove, { invalidates: ['matters'], success: 'Deleted' });
}
