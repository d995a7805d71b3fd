import type { requestsApi } from '@mohar/domain/requests/contract';
import { requestsService } from '@/services/requestsApi';
import { type ApiMutation, type PagedQuery, useApiMutation, usePagedQuery } from './useApi';

type Api = typeof requestsApi;

const invalidates = ['overview', 'console', 'documents'];

export function useRaiseRequest(): ApiMutation<Api['raise']> {
  return useApiMutation(requestsService.raise, { invalidates, success: 'Request sent' });
}

export function useAnswerRequest(): ApiMutation<Api['answer']> {
  return useApiMutation(requestsService.answer, { invalidates, success: 'Sent to your expert' });
}

export function useRejectAnswer(): ApiMutation<Api['reject']> {
  return useApiMutation(requestsService.reject, { invalidates, success: 'Sent back to the client' });
}

export function useCancelRequest(): ApiMutation<Api['cancel']> {
  return useApiMutation(requestsService.cancel, { invalidates, success: 'Request cancelled' });
}

export function useMatterDocuments(matterId: string): PagedQuery<Api['documents']> {
  return usePagedQuery(requestsService.documents, { params: { matterId }, query: {} });
}

export function useAttachDocument(): ApiMutation<Api['attach']> {
  return useApiMutation(requestsService.attach, { invalidates, success: 'Added to the matter' });
}

export function useDetachDocument(): ApiMutation<Api['detach']> {
  return useApiMutation(requestsService.detach, { invalidates, success: 'Removed from the matter' });
}
