import type { requestsApi } from '@mohar/domain/requests/contract';
import { say } from '@mohar/domain/wording/phrase';
import { requestsService } from '@/services/requestsApi';
import { useIsStaff } from './useAccess';
import { type ApiMutation, type PagedQuery, useApiMutation, usePagedQuery } from './useApi';

type Api = typeof requestsApi;

const invalidates = ['overview', 'console', 'documents'] as const;

export function useRaiseRequest(): ApiMutation<Api['raise']> {
  return useApiMutation(requestsService.raise, { invalidates, success: say('requests.raise.done') });
}

export function useAnswerRequest(): ApiMutation<Api['answer']> {
  const success = say(useIsStaff() ? 'requests.received' : 'requests.answer.done');
  return useApiMutation(requestsService.answer, { invalidates, success });
}

export function useRejectAnswer(): ApiMutation<Api['reject']> {
  return useApiMutation(requestsService.reject, { invalidates, success: say('requests.sendBack.done') });
}

export function useCancelRequest(): ApiMutation<Api['cancel']> {
  return useApiMutation(requestsService.cancel, { invalidates, success: say('requests.cancelled') });
}

export function useMatterDocuments(matterId: string): PagedQuery<Api['documents']> {
  return usePagedQuery(requestsService.documents, { params: { matterId }, query: {} });
}

export function useAttachDocument(): ApiMutation<Api['attach']> {
  return useApiMutation(requestsService.attach, { invalidates, success: say('requests.attach.done') });
}

export function useDetachDocument(): ApiMutation<Api['detach']> {
  return useApiMutation(requestsService.detach, { invalidates, success: say('requests.detach.done') });
}
