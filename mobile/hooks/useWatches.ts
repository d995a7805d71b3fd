import { type Watch, WATCH_PACKAGE, type watchesApi } from '@mohar/domain/watch/contract';
import { TERM_MONTHS } from '@mohar/domain/watch/term';
import { confirm } from '@/lib/confirm';
import { watchesService } from '@/services/watchApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';
import { useStartPurchase } from './useStartPurchase';
import { say } from '@mohar/domain/wording/phrase';

const invalidates = ['alerts', 'overview'] as const;

export const useWatches = (search: string, unreadOnly?: true): PagedQuery<typeof watchesApi.list> =>
  usePagedQuery(
    watchesService.list,
    { query: { search, unreadOnly } },
    { persist: !search, keepPrevious: search !== '' },
  );

export const useWatchDetail = (watchId: string | null | undefined): ApiQuery<typeof watchesApi.get> =>
  useApiQuery(watchesService.get, { params: { watchId: watchId ?? '' } }, { enabled: Boolean(watchId) });

export const useUnspentTerms = (): ApiQuery<typeof watchesApi.unspent> =>
  useApiQuery(watchesService.unspent, undefined, { persist: false, staleTime: 0 });

export const useAddWatch = (): ApiMutation<typeof watchesApi.add> =>
  useApiMutation(watchesService.add, { invalidates, success: say('watch.add.done') });

export const useChangeWatch = (): ApiMutation<typeof watchesApi.change> =>
  useApiMutation(watchesService.change, { invalidates, success: say('watch.edit.done') });

/** Uses a term that is already paid for, and otherwise goes to checkout. */
export function useRenewWatch({ id: watchId, subject }: Watch): () => Promise<void> {
  const startPurchase = useStartPurchase();
  const renew = useApiMutation(watchesService.renew, { invalidates, success: say('watch.renew.done') });
  return async () => {
    const { terms } = await watchesService.unspent();
    if (terms === 0) return startPurchase({ offer: WATCH_PACKAGE, intake: { watchId }, title: subject });
    const agreed = await confirm({
      title: say('watch.spend.title'),
      message: say('watch.spend.message', { months: TERM_MONTHS, subject }),
      confirmLabel: say('watch.spend.confirm'),
    });
    if (agreed) await renew.mutateAsync({ params: { watchId } });
  };
}
