import type { privacyApi } from '@mohar/domain/privacy/contract';
import { privacyService } from '@/services/privacyApi';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from './useApi';
import { say } from '@mohar/domain/wording/phrase';

export const useOperator = (): ApiQuery<typeof privacyApi.operator> => useApiQuery(privacyService.operator);

export const useHoldings = (): ApiQuery<typeof privacyApi.holdings> =>
  useApiQuery(privacyService.holdings, undefined, { persist: false });

export const useCancelDeletion = (): ApiMutation<typeof privacyApi.cancelDeletion> =>
  useApiMutation(privacyService.cancelDeletion, { success: say('myData.pending.kept') });
