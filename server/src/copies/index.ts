import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { copiesApi } from '@mohar/domain/copies/contract';
import { documentUsesWanted } from '../documents/document-uses';
import { matterMoved } from '../matters/move-matter';
import type { Grants } from '../orders/grant';
import type { FeatureHost } from '../platform/feature-host';
import { askForReview } from '../watch/conflict-reviews';
import { listReports, readReport } from './find-reports';
import { followNotice } from './follow-notice';
import { addEvidence, findUsesAsEvidence } from './keep-evidence';
import { noticeGrant } from './notice-grant';
import { correctReport, removeReport, reportCopy } from './save-report';

export function registerCopies({ routes, hooks }: FeatureHost): Grants {
  routes.handle(copiesApi.list, ({ work, actor, query }) => listReports(work, actor.id, query));
  routes.handle(copiesApi.report, ({ work, actor, body }) => reportCopy(work, actor, body));
  routes.handle(copiesApi.get, async ({ work, actor, params }) => {
    const { userId, matterId, alertId, ...report } = await readReport(work, actor.id, params.copyId);
    return report;
  });
  routes.handle(copiesApi.correct, ({ work, actor, params, body }) =>
    correctReport(work, actor.id, params.copyId, body),
  );
  routes.handle(copiesApi.addEvidence, ({ work, actor, params, body }) =>
    addEvidence(work, actor.id, params.copyId, body.documentIds),
  );
  routes.handle(copiesApi.remove, ({ work, actor, params }) => removeReport(work, actor.id, params.copyId));
  routes.handle(conflictsApi.askAboutCopy, ({ work, actor, params }) => askForReview(work, actor, params));

  hooks.on(documentUsesWanted, async (work, { documentId, uses }) => {
    uses.unshift(...(await findUsesAsEvidence(work, documentId)));
  });
  hooks.on(matterMoved, followNotice);

  return { notice: noticeGrant };
}
