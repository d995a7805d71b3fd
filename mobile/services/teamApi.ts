import { teamApi } from '@mohar/domain/teams/contract';
import { tasksApi } from '@mohar/domain/teams/tasks-contract';
import { serviceFor } from '@/lib/api/service';

export const teamService = serviceFor(teamApi);
export const tasksService = serviceFor(tasksApi);
