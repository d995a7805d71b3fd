import { requestsApi } from '@mohar/domain/requests/contract';
import { matterMoved } from '../matters/move-matter';
import { keepChasing } from '../notifications/chase';
import type { FeatureHost } from '../platform/feature-host';
import { attachToMatter, detachFromMatter } from './attach-to-matter';
import { requestChase } from './chase-requests';
import { followMove } from './follow-requests';
import { raiseRequest } from './raise-requests';
import { listMatterDocuments } from './read-documents';
import { answerRequest, cancelRequest, rejectAnswer } from './settle-request';

export function registerRequests({ routes, hooks, jobs }: FeatureHost): void {
  routes.handle(requestsApi.raise, ({ work, actor, params, body }) =>
    raiseRequest(work, actor, params.matterId, body),
  );
  routes.handle(requestsApi.answer, ({ work, actor, params, body }) =>
    answerRequest(work, actor, params, body.documentId, body.furtherPageIds),
  );
  routes.handle(requestsApi.reject, ({ work, actor, params, body }) =>
    rejectAnswer(work, actor, params, body.reason),
  );
  routes.handle(requestsApi.cancel, ({ work, actor, params }) => cancelRequest(work, actor, params));
  routes.handle(requestsApi.documents, ({ work, actor, params, query }) =>
    listMatterDocuments(work, actor.id, params.matterId, query),
  );
  routes.handle(requestsApi.attach, ({ work, actor, params, body }) =>
    attachToMatter(work, actor, params.matterId, body),
  );
  routes.handle(requestsApi.detach, ({ work, actor, params }) =>
    detachFromMatter(work, actor, params.matterId, params.documentId),
  );

  hooks.on(matterMoved, followMove);
  keepChasing({ jobs, hooks }, requestChase);
}
