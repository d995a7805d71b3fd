import { nameCheckApi, type NameToCheck, nameToCheck } from '@mohar/domain/name-check/contract';
import { type NameReport, RISK_LEVELS } from '@mohar/domain/name-check/report';
import { useQueries } from '@tanstack/react-query';
import { queryKeyOf } from '@/lib/api/queries';
import { nameCheckService } from '@/services/nameCheckApi';
import { type ApiQuery, useApiQuery } from './useApi';
import { useSession } from './useSession';
import { useSettled } from './useSettled';

export function useNameCheck(body: NameToCheck): ApiQuery<typeof nameCheckApi.check> {
  const isVisitor = useSession() === null;
  const signedIn = useApiQuery(nameCheckService.check, { body }, { persist: false, enabled: !isVisitor });
  // Never stale, since asking again would spend one of the hour's checks.
  const visiting = useApiQuery(
    nameCheckService.checkAsVisitor,
    { body },
    { persist: false, enabled: isVisitor, staleTime: Infinity },
  );
  return isVisitor ? visiting : signedIn;
}

/** A form's answers as they stand, so perhaps unfinished. */
export type TypedName = { [Answer in keyof NameToCheck]?: unknown };

function onePerClass(typed: TypedName[]): NameToCheck[] {
  const names = typed
    .map(({ markText, niceClass, description }) => ({ markText, niceClass, description }))
    .flatMap((name) => (nameToCheck.isValidSync(name) ? nameToCheck.cast(name) : []));
  return [...new Map(names.map((name) => [name.niceClass, name])).values()];
}

/** Checks a name in each of its classes when typing pauses. The riskiest comes first, and `report` is its. */
export function useRiskiest(typed: TypedName[]): {
  names: NameToCheck[];
  report?: NameReport;
  hasFailed: boolean;
} {
  const names = JSON.parse(useSettled(JSON.stringify(onePerClass(typed)))) as NameToCheck[];
  const checks = useQueries({
    queries: names.map((body) => ({
      queryKey: queryKeyOf(nameCheckApi.check, { body }),
      queryFn: () => nameCheckService.check({ body }),
      meta: { persist: false },
      gcTime: 0,
    })),
  });
  const hasFailed = checks.some(({ error }) => error);
  const ranked = names
    .flatMap((name, at) => (checks[at]?.data ? { name, report: checks[at].data } : []))
    .sort((a, b) => RISK_LEVELS.indexOf(a.report.risk.level) - RISK_LEVELS.indexOf(b.report.risk.level));
  if (ranked.length < names.length) return { names, hasFailed };
  return { names: ranked.map(({ name }) => name), report: ranked[0]?.report, hasFailed };
}

export const useOrderReport = (matterId: string): ApiQuery<typeof nameCheckApi.orderReport> =>
  useApiQuery(nameCheckService.orderReport, { params: { matterId } });
