import { staffApi, teamApi } from '@mohar/domain/teams/contract';
import { tasksApi } from '@mohar/domain/teams/tasks-contract';
import { coverDue } from '../platform/access/members';
import type { FeatureHost } from '../platform/feature-host';
import { changeTask, giveTask, remindOfTasks, removeTask, setTaskDone } from './change-tasks';
import { addCover, endCover, followCoverDates, listCovers } from './covers';
import { listTasks } from './find-tasks';
import { listColleagues, readTeam } from './read-team';
import { addStaffMember, changeTeam, listStaff } from './staff';

export function registerTeams({ routes, jobs, hooks }: FeatureHost): void {
  routes.handle(staffApi.list, ({ work, query }) => listStaff(work, query));
  routes.handle(staffApi.add, ({ work, body }) => addStaffMember(work, body));
  routes.handle(staffApi.joinTeam, ({ work, params }) => changeTeam(work, params, 'joined'));
  routes.handle(staffApi.leaveTeam, ({ work, params }) => changeTeam(work, params, 'left'));
  routes.handle(staffApi.covers, ({ work, query }) => listCovers(work, query));
  routes.handle(staffApi.addCover, ({ work, body }) => addCover(work, body));
  routes.handle(staffApi.endCover, ({ work, params }) => endCover(work, { id: params.coverId }));

  routes.handle(teamApi.desks, ({ work, actor }) => readTeam(work, actor));
  routes.handle(teamApi.colleagues, ({ work, actor, query }) => listColleagues(work, actor, query));
  routes.handle(teamApi.addCover, ({ work, actor, body }) => addCover(work, { ...body, expertId: actor.id }));
  routes.handle(teamApi.endCover, ({ work, actor, params }) =>
    endCover(work, { id: params.coverId, expertId: actor.id }),
  );

  routes.handle(tasksApi.list, ({ work, actor, query }) => listTasks(work, actor, query));
  routes.handle(tasksApi.give, ({ work, actor, body }) => giveTask(work, actor, body));
  routes.handle(tasksApi.change, ({ work, actor, params, body }) =>
    changeTask(work, actor, params.taskId, body),
  );
  routes.handle(tasksApi.setDone, ({ work, actor, params, body }) =>
    setTaskDone(work, actor, params.taskId, body.isDone),
  );
  routes.handle(tasksApi.remove, ({ work, actor, params }) => removeTask(work, actor, params.taskId));

  jobs.sweep('teams.tasks', remindOfTasks);
  jobs.sweep('teams.cover', followCoverDates);
  hooks.on(coverDue, followCoverDates);
}
