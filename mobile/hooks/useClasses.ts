import type { ClassAdvice } from '@mohar/domain/classes/contract';
import { filterClasses, namesClassNumber } from '@mohar/domain/classes/filter-classes';
import { classesService } from '@/services/classesApi';
import { useApiQuery } from './useApi';
import { useSettled } from './useSettled';

export interface LiveAdvice {
  /** Lags behind the typing while `isLooking`. */
  data: ClassAdvice | undefined;
  error: Error | null;
  isLooking: boolean;
}

export function useClassAdvice(typed: string): LiveAdvice {
  const wanted = typed.trim();
  const description = useSettled(wanted);
  const { data, error, isPending, isPlaceholderData } = useApiQuery(
    classesService.suggest,
    { body: { description } },
    { enabled: description !== '', keepPrevious: true, persist: false },
  );
  if (!wanted) return { data: undefined, error: null, isLooking: false };
  return { data, error, isLooking: description !== wanted || isPending || isPlaceholderData };
}

/** Searches the 45 classes on the device, and adds what the class finder knows when it can be reached. */
export function useClassSearch(search: string): { classes: number[]; isLooking: boolean } {
  const { data, isLooking } = useClassAdvice(namesClassNumber(search) ? '' : search);
  const suggested = (isLooking ? [] : (data?.suggestions ?? []))
    .filter(({ fit }) => fit !== 'remote')
    .map(({ niceClass }) => niceClass);
  return { classes: [...new Set([...filterClasses(search), ...suggested])], isLooking };
}
