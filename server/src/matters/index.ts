import { mattersApi } from '@mohar/domain/matters/contract';
import { documentUsesWanted } from '../documents/document-uses';
import type { Grants } from '../orders/grant';
import type { FeatureHost } from '../platform/feature-host';
import { enqueue } from '../platform/jobs';
import { advanceMatter } from './advance-matter';
import { askForExpert, assignOrder } from './assign-matter';
import { assignWaitingMatters, waitEndedJob } from './assign-waiting-matters';
import { findUsesInMatters } from './attach-document';
import { continueProvisional } from './continue-provisional';
import { correctMatter } from './correct-matter';
import { filingGrant } from './filing-grant';
import { cardOf } from './find-matter';
import { countMatters, listAllMatters, listMatters } from './list-matters';
import { matterMoved } from './move-matter';
import { readTimeline } from './read-timeline';
import { requireOwnNumbers } from './require-own-numbers';
import { takeBackMove } from './take-back-move';
import { withdrawMatter } from './withdraw-matter';

export function registerMatters({ routes, jobs, hooks, settings }: FeatureHost): Grants {
  routes.handle(mattersApi.list, ({ work, actor, query }) => listMatters(work, actor, query));
  routes.handle(mattersApi.counts, ({ work, actor, query }) => countMatters(work, actor, query));
  routes.handle(mattersApi.timeline, ({ work, actor, params, query }) =>
    readTimeline(work, actor.id, params.matterId, query),
  );
  routes.handle(mattersApi.move, ({ work, actor, params, body }) =>
    advanceMatter(work, actor.id, params.matterId, body).then(cardOf),
  );
  routes.handle(mattersApi.takeBack, ({ work, actor, params, body }) =>
    takeBackMove(work, actor.id, params.matterId, body).then(cardOf),
  );
  routes.handle(mattersApi.correct, ({ work, actor, params, body }) =>
    correctMatter(work, actor.id, params.matterId, body).then(cardOf),
  );
  routes.handle(mattersApi.withdraw, ({ work, actor, params, body }) =>
    withdrawMatter(work, actor.id, params.matterId, body.reason).then(cardOf),
  );
  routes.handle(mattersApi.askForExpert, ({ work, actor, params }) =>
    askForExpert(work, actor.id, params.matterId).then(cardOf),
  );
  routes.handle(mattersApi.listAll, ({ work, query }) => listAllMatters(work, query));
  routes.handle(mattersApi.assign, ({ work, actor, params, body }) =>
    assignOrder(work, params.matterId, body.expertId, actor.id, body.ifUnassigned).then(cardOf),
  );

  hooks.on(documentUsesWanted, async (work, { documentId, uses }) => {
    uses.push(...(await findUsesInMatters(work, documentId)));
  });

  hooks.on(matterMoved, requireOwnNumbers);
  hooks.on(matterMoved, continueProvisional);

  const { autoAssignSeconds } = settings;
  hooks.on(matterMoved, async (work, { matter }) => {
    if (matter.status === 'submitted')
      await enqueue(work, waitEndedJob, {}, { delaySeconds: autoAssignSeconds });
  });
  jobs.handle(waitEndedJob, (work) => assignWaitingMatters(work, autoAssignSeconds));
  jobs.sweep('matters.unassigned', (work) => assignWaitingMatters(work, autoAssignSeconds));

  return { filing: filingGrant };
}
