import type { nameCheckApi, NameToCheck } from '@mohar/domain/name-check/contract';
import { nameCheckService } from '@/services/nameCheckApi';
import { type ApiQuery, useApiQuery } from './useApi';

export const useNameCheck = (
  body: NameToCheck,
  options?: { keepPrevious: boolean },
): ApiQuery<typeof nameCheckApi.check> =>
  useApiQuery(nameCheckService.check, { body }, { persist: false, ...options });

export const useOrderReport = (matterId: string): ApiQuery<typeof nameCheckApi.orderReport> =>
  useApiQuery(nameCheckService.orderReport, { params: { matterId } });
