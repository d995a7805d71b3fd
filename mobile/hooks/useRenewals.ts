import type { RenewalGroup, renewalsApi } from '@mohar/domain/renewals/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ApiMutation, type PagedQuery, useApiMutation, usePagedQuery } from '@/hooks/useApi';
import { renewalsService } from '@/services/renewalsApi';

const invalidates = ['matters', 'overview'] as const;

export const useRegistrations = (query: {
  group?: RenewalGroup;
  search: string;
}): PagedQuery<typeof renewalsApi.list> =>
  usePagedQuery(renewalsService.list, { query }, { persist: !query.search });

export const useAddRegistration = (): ApiMutation<typeof renewalsApi.add> =>
  useApiMutation(renewalsService.add, { invalidates, success: say('matters.added') });

export const useCorrectRegistration = (): ApiMutation<typeof renewalsApi.correct> =>
  useApiMutation(renewalsService.correct, { invalidates, success: say('renewals.saved') });

export const useRemoveRegistration = (): ApiMutation<typeof renewalsApi.remove> =>
  useApiMutation(renewalsService.remove, { invalidates, success: say('tracking.removed') });

export const useMuteReminders = (): ApiMutation<typeof renewalsApi.mute> =>
  useApiMutation(renewalsService.mute, { invalidates });

export const useSetExpiry = (): ApiMutation<typeof renewalsApi.setExpiry> =>
  useApiMutation(renewalsService.setExpiry, { invalidates, success: say('docket.done.datesSaved') });
