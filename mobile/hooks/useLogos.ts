import type { documentsApi } from '@mohar/domain/documents/contract';
import type { LogoPile, logosApi } from '@mohar/domain/journal/logos-contract';
import type { logoCheckApi } from '@mohar/domain/logos/contract';
import { documentsService } from '@/services/documentsApi';
import { logosService } from '@/services/logosApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';

// Fills whole rows of two, three or four.
const PAGE_SIZE = 24;

export const useLogos = (pile: LogoPile, niceClass: number | null): PagedQuery<typeof logosApi.list> =>
  usePagedQuery(
    logosService.list,
    { query: { pile, niceClass, limit: PAGE_SIZE } },
    { persist: false, keepPrevious: false },
  );

export const useLogoCounts = (pile: LogoPile): ApiQuery<typeof logosApi.counts> =>
  useApiQuery(logosService.counts, { query: { pile } }, { persist: false, keepPrevious: true });

export const useConcernedWatches = (entryId: string): PagedQuery<typeof logosApi.watches> =>
  usePagedQuery(logosService.watches, { params: { entryId }, query: {} }, { persist: false });

export const useReviewLogos = (): ApiMutation<typeof logosApi.review> => useApiMutation(logosService.review);

export const useTypeLogoWords = (): ApiMutation<typeof logosApi.typeWords> =>
  useApiMutation(logosService.typeWords, { success: 'Words saved. Every watch is being checked.' });

export const useAlertToLogo = (): ApiMutation<typeof logosApi.alert> =>
  useApiMutation(logosService.alert, { invalidates: ['watches'], success: 'Alert sent' });

export const useLogoCheck = (documentId: string, classes: number[]): ApiQuery<typeof logoCheckApi.check> =>
  useApiQuery(logosService.check, { body: { documentId, classes } }, { persist: false });

export const useLogoDocument = (documentId: string): ApiQuery<typeof documentsApi.get> =>
  useApiQuery(documentsService.get, { params: { documentId } }, { enabled: documentId !== '' });
