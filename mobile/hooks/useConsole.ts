import type { consoleApi } from '@mohar/domain/console/contract';
import { exportName, type View } from '@mohar/domain/console/views';
import {
  type ApiQuery,
  type Mutation,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '@/hooks/useApi';
import { shareFile } from '@/lib/files/linkedFiles';
import { consoleService } from '@/services/consoleApi';

const QUEUE_PAGE = 40;

export const useQueue = (view: View, search: string | undefined): PagedQuery<typeof consoleApi.queue> =>
  usePagedQuery(consoleService.queue, { query: { view, search, limit: QUEUE_PAGE } }, { persist: !search });

export const useViewCounts = (search: string | undefined): ApiQuery<typeof consoleApi.counts> =>
  useApiQuery(consoleService.counts, { query: { search } }, { keepPrevious: true, persist: !search });

export const useExportView = (): Mutation<void, { view: View; search?: string }> =>
  useApiMutation(({ view, search }) =>
    shareFile({
      name: exportName(view, new Date()),
      mime: 'text/csv',
      getLink: () => consoleService.exportLink({ body: { view, search } }),
    }),
  );
