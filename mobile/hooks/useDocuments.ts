import type { documentsApi } from '@mohar/domain/documents/contract';
import { type DocumentFilters, documentFits } from '@mohar/domain/documents/filters';
import { say } from '@mohar/domain/wording/phrase';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { absoluteUrl } from '@/lib/api/address';
import { isWithdrawn } from '@/lib/api/errors';
import { documentsService } from '@/services/documentsApi';
import { type ApiMutation, type ApiQuery, type PagedQuery, useApiMutation, useApiQuery } from './useApi';
import { useListOrCopy } from './useWholeList';

type Api = typeof documentsApi;

export function useDocuments(filters: DocumentFilters): PagedQuery<Api['list']> {
  return useListOrCopy(documentsService.list, filters, documentFits, Boolean(filters.search));
}

export function useVaultUsage(): ApiQuery<Api['usage']> {
  return useApiQuery(documentsService.usage);
}

export function useDocument(documentId: string): ApiQuery<Api['get']> {
  return useApiQuery(documentsService.get, { params: { documentId } });
}

/** For a document that was chosen earlier, and may have been deleted since. */
export function useIsDocumentGone(documentId: string = ''): boolean {
  const options = { enabled: documentId !== '' };
  return isWithdrawn(useApiQuery(documentsService.get, { params: { documentId } }, options).error);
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
  return useApiMutation(documentsService.rename, {
    invalidates: ['matters'],
    success: say('vault.rename.done'),
  });
}

export function useMoveDocument(): ApiMutation<Api['move']> {
  return useApiMutation(documentsService.move, { success: say('vault.move.done') });
}

export function useRemoveDocument(): ApiMutation<Api['remove']> {
  return useApiMutation(documentsService.remove, {
    invalidates: ['matters'],
    success: say('vault.delete.done'),
  });
}
