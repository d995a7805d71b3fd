import type { nameCheckApi, NameToCheck } from '@mohar/domain/name-check/contract';
import { nameCheckService } from '@/services/nameCheckApi';
import { type ApiQuery, useApiQuery } from './useApi';
import { useSession } from './useSession';

export function useNameCheck(
  body: NameToCheck,
  options?: { keepPrevious: boolean },
): ApiQuery<typeof nameCheckApi.check> {
  const isVisitor = useSession() === null;
  const shared = { persist: false, ...options };
  const signedIn = useApiQuery(nameCheckService.check, { body }, { ...shared, enabled: !isVisitor });
  // Never stale, since asking again would spend one of the hour's checks.
  const visiting = useApiQuery(
    nameCheckService.checkAsVisitor,
    { body },
    { ...shared, enabled: isVisitor, staleTime: Infinity },
  );
  return isVisitor ? visiting : signedIn;
}

export const useOrderReport = (matterId: string): ApiQuery<typeof nameCheckApi.orderReport> =>
  useApiQuery(nameCheckService.orderReport, { params: { matterId } });
