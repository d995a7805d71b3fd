import type { consultationsApi, Period } from '@mohar/domain/consultations/contract';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { consultationsService } from '@/services/consultationsApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';

/** Other people's bookings send no event, so the slots are asked for again while they are shown. */
const WHILE_SHOWN = { persist: false, refetchInterval: MINUTE_MS };

const invalidates = ['overview', 'matters'];

export function useConsultations(period: Period): PagedQuery<typeof consultationsApi.list> {
  return usePagedQuery(consultationsService.list, { query: { period } }, { keepPrevious: false });
}

export function useConsultation(consultationId: string): ApiQuery<typeof consultationsApi.get> {
  return useApiQuery(consultationsService.get, { params: { consultationId } });
}

export function useCallAllowance(): ApiQuery<typeof consultationsApi.allowance> {
  return useApiQuery(consultationsService.allowance, undefined, { staleTime: 0 });
}

export function useOpenings(matterId: string | undefined): ApiQuery<typeof consultationsApi.slots> {
  return useApiQuery(consultationsService.slots, { query: { matterId } }, WHILE_SHOWN);
}

export function useBookCall(): ApiMutation<typeof consultationsApi.book> {
  return useApiMutation(consultationsService.book, { invalidates: [...invalidates, 'threads'] });
}

export function useOtherSlots(consultationId: string): ApiQuery<typeof consultationsApi.otherSlots> {
  return useApiQuery(consultationsService.otherSlots, { params: { consultationId } }, WHILE_SHOWN);
}

export function useMoveCall(): ApiMutation<typeof consultationsApi.move> {
  return useApiMutation(consultationsService.move, { invalidates, success: 'Call moved' });
}

export function useCancelCall(): ApiMutation<typeof consultationsApi.cancel> {
  return useApiMutation(consultationsService.cancel, { invalidates, success: 'Call cancelled' });
}
