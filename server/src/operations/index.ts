import { operationsApi } from '@mohar/domain/operations/contract';
import type { FeatureHost } from '../platform/feature-host';
import { adminActed } from '../platform/routes';
import { listAdminActions, logAdminAction } from './admin-log';
import { listFailedJobs, retryJob } from './failed-jobs';
import { addAdmin, findUsers, replaceNumber } from './manage-users';
import { removeStaff } from './remove-staff';

export function registerOperations({ routes, hooks }: FeatureHost): void {
  routes.handle(operationsApi.findUsers, ({ work, query }) => findUsers(work, query));
  routes.handle(operationsApi.replaceNumber, ({ work, params, body }) =>
    replaceNumber(work, params.userId, body.phone),
  );
  routes.handle(operationsApi.addAdmin, ({ work, body }) => addAdmin(work, body));
  routes.handle(operationsApi.removeStaff, ({ work, actor, params }) =>
    removeStaff(work, actor.id, params.userId),
  );
  routes.handle(operationsApi.actions, ({ work, query }) => listAdminActions(work, query));
  routes.handle(operationsApi.failedJobs, ({ work, query }) => listFailedJobs(work, query));
  routes.handle(operationsApi.retryJob, ({ work, params }) => retryJob(work, params.jobId));

  hooks.on(adminActed, logAdminAction);
}
