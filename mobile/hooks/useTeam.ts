import type { teamApi } from '@mohar/domain/teams/contract';
import type { tasksApi, TaskView } from '@mohar/domain/teams/tasks-contract';
import { tasksService, teamService } from '@/services/teamApi';
import {
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';

export const useTeam = (): ApiQuery<typeof teamApi.desks> => useApiQuery(teamService.desks);

export const useColleagues = (): PagedQuery<typeof teamApi.colleagues> =>
  usePagedQuery(teamService.colleagues, { query: { limit: 100 } });

export const useAddCover = (): ApiMutation<typeof teamApi.addCover> => useApiMutation(teamService.addCover);

export const useEndCover = (): ApiMutation<typeof teamApi.endCover> => useApiMutation(teamService.endCover);

export const useTasks = (view: TaskView, matterId?: string): PagedQuery<typeof tasksApi.list> =>
  usePagedQuery(tasksService.list, { query: { view, matterId } }, { keepPrevious: !matterId });

export const useGiveTask = (): ApiMutation<typeof tasksApi.give> =>
  useApiMutation(tasksService.give, { invalidates: ['matters'] });

export const useChangeTask = (): ApiMutation<typeof tasksApi.change> =>
  useApiMutation(tasksService.change, { invalidates: ['matters'] });

export const useSetTaskDone = (): ApiMutation<typeof tasksApi.setDone> =>
  useApiMutation(tasksService.setDone, { invalidates: ['matters'] });

export const useRemoveTask = (): ApiMutation<typeof tasksApi.remove> =>
  useApiMutation(tasksService.remove, { invalidates: ['matters'] });
