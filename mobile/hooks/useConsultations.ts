import type { Consultation, consultationsApi, Period } from '@mohar/domain/consultations/contract';
import { endOf } from '@mohar/domain/consultations/timing';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { consultationsService } from '@/services/consultationsApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';
import { useNow } from './useNow';
import { useOnline } from './useOnline';

/** Other people's bookings send no event, so the slots are asked for again while they are shown. */
const WHILE_SHOWN = { persist: false, refetchInterval: MINUTE_MS };

const invalidates = ['overview', 'matters'] as const;

export function useConsultations(period: Period): PagedQuery<typeof consultationsApi.list> {
  const isOnline = useOnline();
  const now = useNow();
  const calls = usePagedQuery(consultationsService.list, { query: { period } }, { keepPrevious: false });
  if (isOnline || period === 'past') return calls;
  return { ...calls, items: calls.items.filter((call) => now < endOf(call)) };
}

/** True offline, when the device's copy still has a call as coming but it can no longer be. */
export function useIsOutdatedCall(call: Pick<Consultation, 'id' | 'startsAt'> | null): boolean {
  const isOnline = useOnline();
  const now = useNow();
  const past = usePagedQuery(consultationsService.list, { query: { period: 'past' } }, { enabled: false });
  if (isOnline || !call) return false;
  return now >= endOf(call) || past.items.some(({ id }) => id === call.id);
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
  return useApiMutation(consultationsService.move, { invalidates, success: say('calls.move.done') });
}

export function useCancelCall(): ApiMutation<typeof consultationsApi.cancel> {
  return useApiMutation(consultationsService.cancel, { invalidates, success: say('calls.cancel.done') });
}
