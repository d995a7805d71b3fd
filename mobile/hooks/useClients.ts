import type { clientsApi } from '@mohar/domain/clients/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '@/hooks/useApi';
import { clientsService } from '@/services/clientsApi';

export const useClients = (
  query: InputOf<typeof clientsApi.list>['query'],
): PagedQuery<typeof clientsApi.list> =>
  usePagedQuery(clientsService.list, { query }, { persist: !query.search });

export const useClient = (clientId: string): ApiQuery<typeof clientsApi.get> =>
  useApiQuery(clientsService.get, { params: { clientId } });

export const useClientMatters = (clientId: string): PagedQuery<typeof clientsApi.matters> =>
  usePagedQuery(clientsService.matters, { params: { clientId }, query: {} }, { keepPrevious: false });

export const useAddClient = (): ApiMutation<typeof clientsApi.add> => useApiMutation(clientsService.add);

export const useChangeClient = (): ApiMutation<typeof clientsApi.change> =>
  useApiMutation(clientsService.change);

export const useInviteClient = (): ApiMutation<typeof clientsApi.invite> =>
  useApiMutation(clientsService.invite);

export const useInviteAllClients = (): ApiMutation<typeof clientsApi.inviteAll> =>
  useApiMutation(clientsService.inviteAll);

export const useAddClientMatter = (): ApiMutation<typeof clientsApi.addMatter> =>
  useApiMutation(clientsService.addMatter, { invalidates: ['console', 'matters'] });
