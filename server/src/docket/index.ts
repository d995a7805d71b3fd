import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { quotesApi } from '@mohar/domain/docket/quotes';
import { memberLeft } from '../accounts/memberships';
import { matterMoved } from '../matters/move-matter';
import { keepChasing } from '../notifications/chase';
import type { Grants } from '../orders/grant';
import { orderRefunded } from '../orders/hooks';
import type { FeatureHost } from '../platform/feature-host';
import { addDeadline } from './add-deadline';
import { addOnGrant, withdrawCover } from './add-on-grant';
import { createFeed, findFeed, revokeFeed, writeFeed } from './calendar-feed';
import { closeDeadline, overrideDeadline, reopenDeadline } from './change-deadline';
import { placeStrandedRequests, quoteChase } from './chase-quotes';
import { correctStep } from './correct-step';
import { followMatter } from './follow-matter';
import { listDocket, listOverdue } from './list-docket';
import { listHearings } from './list-hearings';
import { dropOffer, offerAddOn, offerLateCharge } from './offers';
import { askForQuote, dropQuoteRequest, giveQuote } from './quotes';
import { followDocketNeeds } from './open-needs';
import { recordStep } from './record-step';
import { sendDeadlineReminders } from './send-reminders';
import { startLongClocks } from './start-long-clocks';
import { takeBackStep } from './take-back-step';

export function registerDocket({ routes, jobs, hooks, settings }: FeatureHost): Grants {
  routes.handle(docketApi.list, ({ work, actor, query }) => listDocket(work, actor, query));
  routes.handle(docketApi.hearings, ({ work, actor, query }) => listHearings(work, actor.id, query));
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
  routes.handle(quotesApi.ask, (call) => askForQuote(call.work, call.actor.id, call));
  routes.handle(quotesApi.price, (call) => giveQuote(call.work, call.actor.id, call));
  routes.handle(quotesApi.decline, ({ work, actor, params, body }) =>
    dropQuoteRequest(work, actor.id, params, body.reason),
  );
  routes.handle(quotesApi.drop, ({ work, actor, params }) => dropQuoteRequest(work, actor.id, params));

  routes.handle(calendarApi.status, ({ work, actor }) => findFeed(work, actor));
  routes.handle(calendarApi.create, ({ work, actor }) => createFeed(work, settings.publicUrl, actor));
  routes.handle(calendarApi.revoke, ({ work, actor }) => revokeFeed(work, actor.id, actor.accountId));
  hooks.on(memberLeft, (work, { personId, holderId }) => revokeFeed(work, personId, holderId));
  routes.handle(calendarApi.feed, ({ work, params }) => writeFeed(work, settings.webUrl, params.token));

  hooks.on(matterMoved, followMatter);
  hooks.on(matterMoved, offerLateCharge);
  hooks.on(orderRefunded, withdrawCover);

  followDocketNeeds(hooks);
  jobs.sweep('docket.stranded-requests', placeStrandedRequests);
  keepChasing({ jobs, hooks }, quoteChase);
  jobs.sweep('docket.start-long-clocks', startLongClocks, { each: 'hour' });
  jobs.sweep('docket.remind', sendDeadlineReminders);

  return { add_on: addOnGrant };
}
