import { calendarApi, docketApi } from '@mohar/domain/docket/contract';
import { matterMoved } from '../matters/move-matter';
import type { Grants } from '../orders/grant';
import { orderRefunded } from '../orders/hooks';
import type { FeatureHost } from '../platform/feature-host';
import { addOnGrant, withdrawCover } from './add-on-grant';
import { createFeed, findFeed, revokeFeed, writeFeed } from './calendar-feed';
import { addDeadline, closeDeadline, overrideDeadline, reopenDeadline } from './change-deadline';
import { followMatter } from './follow-matter';
import { listDocket, listOverdue } from './list-docket';
import { dropOffer, offerAddOn, offerLateCharge } from './offers';
import { correctStep, recordStep } from './record-step';
import { sendDeadlineReminders } from './send-reminders';
import { takeBackStep } from './take-back-step';

export function registerDocket({ routes, jobs, hooks, settings }: FeatureHost): Grants {
  routes.handle(docketApi.list, ({ work, actor, query }) => listDocket(work, actor, query));
  routes.handle(docketApi.listOverdue, ({ work, query }) => listOverdue(work, query));

  routes.handle(docketApi.recordStep, ({ work, actor, params, body }) =>
    recordStep(work, actor.id, params.matterId, body),
  );
  routes.handle(docketApi.correctStep, (call) => correctStep(call.work, call.actor.id, call));
  routes.handle(docketApi.takeBackStep, ({ work, actor, params, body }) =>
    takeBackStep(work, actor.id, params, body.reason),
  );

  routes.handle(docketApi.addDeadline, (call) => addDeadline(call.work, call.actor.id, call));
  routes.handle(docketApi.overrideDeadline, (call) => overrideDeadline(call.work, call.actor.id, call));
  routes.handle(docketApi.closeDeadline, ({ work, actor, params, body }) =>
    closeDeadline(work, actor.id, params, body.reason),
  );
  routes.handle(docketApi.reopenDeadline, ({ work, actor, params }) =>
    reopenDeadline(work, actor.id, params),
  );

  routes.handle(docketApi.offerAddOn, (call) => offerAddOn(call.work, call.actor.id, call));
  routes.handle(docketApi.dropOffer, ({ work, actor, params }) => dropOffer(work, actor.id, params));

  routes.handle(calendarApi.status, ({ work, actor }) => findFeed(work, actor.id));
  routes.handle(calendarApi.create, ({ work, actor }) => createFeed(work, settings.publicUrl, actor.id));
  routes.handle(calendarApi.revoke, ({ work, actor }) => revokeFeed(work, actor.id));
  routes.handle(calendarApi.feed, ({ work, params }) => writeFeed(work, settings.webUrl, params.token));

  hooks.on(matterMoved, followMatter);
  hooks.on(matterMoved, offerLateCharge);
  hooks.on(orderRefunded, withdrawCover);

  jobs.sweep('docket.remind', sendDeadlineReminders);

  return { add_on: addOnGrant };
}
