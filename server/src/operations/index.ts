import { operationsApi } from '@mohar/domain/operations/contract';
import { deskApi } from '@mohar/domain/operations/desk-contract';
import type { FeatureHost } from '../platform/feature-host';
import { listAdminActions } from './admin-log';
import { countAttention } from './count-attention';
import { listFailedJobs, retryJob } from './failed-jobs';
import { addAdmin, correctStaff, findUsers, replaceNumber } from './manage-users';
import { readFigures } from './read-figures';
import { removeStaff } from './remove-staff';
import { readSetUp, sendTest } from './set-up';

export function registerOperations({ routes, ports, settings }: FeatureHost): void {
  routes.handle(deskApi.attention, ({ work, actor }) => countAttention(work, actor));
  routes.handle(deskApi.figures, ({ work, actor, query }) => readFigures(work, actor, query.from));
  routes.handle(deskApi.setUp, ({ work }) => readSetUp(work, ports, settings));
  routes.handle(deskApi.sendTest, ({ work, actor, body }) => sendTest(work, ports, actor.id, body.channel));
  routes.handle(operationsApi.findUsers, ({ work, query }) => findUsers(work, query));
  routes.handle(operationsApi.replaceNumber, ({ work, params, body }) =>
    replaceNumber(work, params.userId, body.phone),
  );
  routes.handle(operationsApi.addAdmin, ({ work, body }) => addAdmin(work, body));
  routes.handle(operationsApi.correctStaff, ({ work, params, body }) =>
    correctStaff(work, params.userId, body),
  );
  routes.handle(operationsApi.removeStaff, ({ work, actor, params }) =>
    removeStaff(work, actor.id, params.userId),
  );
  routes.handle(operationsApi.actions, ({ work, query }) => listAdminActions(work, query));
  routes.handle(operationsApi.failedJobs, ({ work, query }) => listFailedJobs(work, query));
  routes.handle(operationsApi.retryJob, ({ work, params }) => retryJob(work, params.jobId));
}
