import { isStaff } from '@mohar/domain/access/permissions';
import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { alertEvents, alertsApi } from '@mohar/domain/watch/alerts-contract';
import { watchesApi } from '@mohar/domain/watch/contract';
import { documentUsesWanted } from '../documents/document-uses';
import { FileStore } from '../files/file-store';
import { matterMoved } from '../matters/move-matter';
import type { Grants } from '../orders/grant';
import type { FeatureHost } from '../platform/feature-host';
import { dismissAlert, escalateAlert, markAlertRead, markAlertsRead } from './answer-alert';
import { assignWaitingWatches, assignWatch } from './assign-watch';
import { askForReview } from './conflict-reviews';
import { correctAlert, withdrawAlert } from './correct-alert';
import { decideReview, listReviews } from './decide-reviews';
import { findAlertSummary, listAlerts, readAlert } from './find-alerts';
import { listWatches, markWatchStale, readWatch } from './find-watches';
import { logAlert } from './log-alert';
import { matchJob, matchNextEntries, queueCatchUp } from './match-entries';
import { followWatchNeeds } from './open-needs';
import { oppositionGrant } from './opposition-grant';
import { addWatch, changeWatch } from './save-watch';
import { sendWatchReminders } from './send-reminders';
import { countUnspentTerms, renewWatch } from './terms';
import { watchGrant } from './watch-grant';
import { addLogoUses, shapeWatchedLogos } from './watched-logo';

export function registerWatch(host: FeatureHost): Grants {
  const { routes, sockets, jobs, hooks, links } = host;
  const files = new FileStore(host);

  routes.handle(watchesApi.list, ({ work, actor, query }) =>
    listWatches(work, { ...query, [isStaff(actor) ? 'expertId' : 'clientId']: actor.id }),
  );
  routes.handle(watchesApi.unspent, ({ work, actor }) => countUnspentTerms(work, actor.accountId));
  routes.handle(watchesApi.get, ({ work, actor, params }) => readWatch(work, actor.id, params.watchId));
  routes.handle(watchesApi.add, async ({ work, actor, body }) =>
    readWatch(work, actor.id, await addWatch(work, actor.accountId, body)),
  );
  routes.handle(watchesApi.change, async ({ work, actor, params, body }) => {
    await changeWatch(work, actor.id, params.watchId, body);
    return readWatch(work, actor.id, params.watchId);
  });
  routes.handle(watchesApi.renew, async ({ work, actor, params }) => {
    await renewWatch(work, actor.id, params.watchId);
    return readWatch(work, actor.id, params.watchId);
  });
  routes.handle(watchesApi.listAll, ({ work, query }) => listWatches(work, query));
  routes.handle(watchesApi.assign, ({ work, params, body }) =>
    assignWatch(work, params.watchId, body.expertId, body.ifUnassigned),
  );

  routes.handle(alertsApi.list, (call) => listAlerts(call.work, call.actor.id, call));
  routes.handle(alertsApi.readAll, ({ work, actor, params }) =>
    markAlertsRead(work, actor.id, params.watchId),
  );
  routes.handle(alertsApi.log, ({ work, actor, body }) => logAlert(work, actor.id, body));
  routes.handle(alertsApi.correct, ({ work, actor, params, body }) =>
    correctAlert(work, actor.id, params.alertId, body),
  );
  routes.handle(alertsApi.withdraw, ({ work, actor, params }) =>
    withdrawAlert(work, actor.id, params.alertId),
  );
  routes.handle(alertsApi.get, ({ work, actor, params }) => readAlert(work, links, actor.id, params.alertId));
  routes.handle(alertsApi.read, ({ work, actor, params }) => markAlertRead(work, actor.id, params.alertId));
  routes.handle(alertsApi.dismiss, ({ work, actor, params, body }) =>
    dismissAlert(work, actor.id, params.alertId, body.isDismissed),
  );
  routes.handle(alertsApi.escalate, ({ work, actor, params }) =>
    escalateAlert(work, actor.id, params.alertId),
  );

  routes.handle(conflictsApi.ask, ({ work, actor, params }) => askForReview(work, actor, params));
  routes.handle(conflictsApi.askByNumber, ({ work, actor, body }) => askForReview(work, actor, body));
  routes.handle(conflictsApi.list, ({ work, query }) => listReviews(work, query));
  routes.handle(conflictsApi.decide, ({ work, params, body }) =>
    decideReview(work, params.reviewId, body.decision, body.ifUndecided),
  );

  sockets.load(alertEvents.raised, findAlertSummary);
  hooks.on(documentUsesWanted, addLogoUses);
  hooks.on(
    matterMoved,
    async (work, { matter }) => matter.kind === 'opposition' && markWatchStale(work, matter),
  );
  jobs.handle(matchJob, async (work, run, stopping) => {
    const behind = run.cursor ? [] : await shapeWatchedLogos(work, files, stopping);
    if (behind.length > 0) await queueCatchUp(work, behind);
    await matchNextEntries(work, run, stopping);
  });
  followWatchNeeds(hooks);
  jobs.sweep('watch.remind', sendWatchReminders);
  jobs.sweep('watch.assign', assignWaitingWatches);

  return { watch: watchGrant, opposition: oppositionGrant };
}
