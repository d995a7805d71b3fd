import { renewalsApi } from '@mohar/domain/renewals/contract';
import { completeRegistration } from '@mohar/domain/renewals/registration';
import { cardOf } from '../matters/find-matter';
import { matterMoved } from '../matters/move-matter';
import { followNeeds } from '../notifications/open-needs';
import type { Grants } from '../orders/grant';
import type { FeatureHost } from '../platform/feature-host';
import { threadAssigned } from '../threads/threads';
import { followMatter, followReassignment } from './follow-matters';
import { listRegistrations } from './list-registrations';
import { maintenanceGrant } from './maintenance-grant';
import { removeRegistration } from './remove-registration';
import { renewalGrant } from './renewal-grant';
import { addRegistration, correctRegistration } from './save-registration';
import { muteReminders, sendDueReminders } from './schedule-renewals';
import { findUnrenewed } from './send-reminders';
import { setExpiry } from './set-expiry';

export function registerRenewals({ routes, hooks, jobs }: FeatureHost): Grants {
  routes.handle(renewalsApi.list, ({ work, actor, query }) => listRegistrations(work, actor.id, query));
  routes.handle(renewalsApi.add, ({ work, actor, body }) =>
    addRegistration(work, actor.accountId, body).then(cardOf),
  );
  routes.handle(renewalsApi.correct, ({ work, actor, params, body }) =>
    correctRegistration(work, actor.id, params.matterId, completeRegistration(body)).then(cardOf),
  );
  routes.handle(renewalsApi.remove, ({ work, actor, params }) =>
    removeRegistration(work, actor.id, params.matterId),
  );
  routes.handle(renewalsApi.mute, ({ work, actor, params, body }) =>
    muteReminders(work, actor.id, params.matterId, body.isMuted),
  );
  routes.handle(renewalsApi.setExpiry, ({ work, actor, params, body }) =>
    setExpiry(work, actor.id, params.matterId, body).then(cardOf),
  );

  hooks.on(matterMoved, followMatter);
  hooks.on(threadAssigned, followReassignment);
  followNeeds(hooks, 'renewal', findUnrenewed);
  jobs.sweep('renewals.remind', sendDueReminders);

  return { renewal: renewalGrant, maintenance: maintenanceGrant };
}
