import type { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { availabilityService } from '@/services/consultationsApi';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';

export function useAvailability(): ApiQuery<typeof availabilityApi.get> {
  return useApiQuery(availabilityService.get);
}

export function useSetHours(): ApiMutation<typeof availabilityApi.setHours> {
  return useApiMutation(availabilityService.setHours, { success: 'Hours saved' });
}

export function useAddDaysOff(): ApiMutation<typeof availabilityApi.addDaysOff> {
  return useApiMutation(availabilityService.addDaysOff, { invalidates: ['consultations'] });
}

export function useRemoveDaysOff(): ApiMutation<typeof availabilityApi.removeDaysOff> {
  return useApiMutation(availabilityService.removeDaysOff, { success: 'Open for booking again' });
}
