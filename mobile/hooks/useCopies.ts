import type { conflictsApi } from '@mohar/domain/conflicts/contract';
import type { copiesApi } from '@mohar/domain/copies/contract';
import { conflictsService } from '@/services/conflictsApi';
import { copiesService } from '@/services/copiesApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';

const invalidates = ['documents', 'matters'] as const;

export const useCopies = (): PagedQuery<typeof copiesApi.list> =>
  usePagedQuery(copiesService.list, { query: {} });

export const useCopy = (copyId: string): ApiQuery<typeof copiesApi.get> =>
  // Its claim and choices follow other records, and the date.
  useApiQuery(copiesService.get, { params: { copyId } }, { staleTime: 0 });

export const useReportCopy = (): ApiMutation<typeof copiesApi.report> =>
  useApiMutation(copiesService.report, { invalidates });

export const useCorrectCopy = (): ApiMutation<typeof copiesApi.correct> =>
  useApiMutation(copiesService.correct);

export const useAddEvidence = (): ApiMutation<typeof copiesApi.addEvidence> =>
  useApiMutation(copiesService.addEvidence, { invalidates });

export const useRemoveCopy = (): ApiMutation<typeof copiesApi.remove> =>
  useApiMutation(copiesService.remove, { invalidates });

export const useAskAboutCopy = (): ApiMutation<typeof conflictsApi.askAboutCopy> =>
  useApiMutation(conflictsService.askAboutCopy, { invalidates: ['quotes'] });
