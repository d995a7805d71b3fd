import { notificationEvents, notificationsApi } from '@mohar/domain/notifications/contract';
import type { FeatureHost } from '../platform/feature-host';
import { byMail } from './by-mail';
import { bySms } from './by-sms';
import { deliver } from './deliver';
import { releaseHeld } from './deliveries';
import { registerDevice, unregisterDevice } from './device-tokens';
import { countUnread, listNotifications, loadNewNotification, markAllRead, markRead } from './inbox';
import { DELIVERY_JOBS, pushJob } from './jobs';
import { fallBackToSms } from './owed-sms';
import { readPreferences, setPreference } from './preferences';
import { sendPush } from './send-push';
import { listUndelivered, retryUndelivered } from './undelivered';

export function registerNotifications({ routes, jobs, sockets, ports, settings, http }: FeatureHost): void {
  routes.handle(notificationsApi.list, ({ work, actor, query }) => listNotifications(work, actor.id, query));
  routes.handle(notificationsApi.unread, ({ work, actor }) => countUnread(work, actor.id));
  routes.handle(notificationsApi.markRead, ({ work, actor, params }) =>
    markRead(work, actor.id, params.notificationId),
  );
  routes.handle(notificationsApi.markAllRead, ({ work, actor, query }) =>
    markAllRead(work, actor.id, query.link ?? undefined),
  );
  routes.handle(notificationsApi.preferences, ({ work, actor }) => readPreferences(work, actor.id));
  routes.handle(notificationsApi.setPreference, ({ work, actor, params, body }) =>
    setPreference(work, actor.id, params.topic, body),
  );
  routes.handle(notificationsApi.registerDevice, async ({ work, actor, body }) => {
    await registerDevice(work, actor, body);
    return { pushAvailable: ports.push !== undefined };
  });
  routes.handle(notificationsApi.unregisterDevice, ({ work, actor }) => unregisterDevice(work, actor));
  routes.handle(notificationsApi.undelivered, ({ work, query }) => listUndelivered(work, query));
  routes.handle(notificationsApi.retryUndelivered, ({ work, body }) =>
    retryUndelivered(work, jobs.messageJobNames(), body.withUnconfirmed ?? false),
  );

  sockets.load(notificationEvents.created, loadNewNotification);

  jobs.handle(pushJob, (work, { id }) => sendPush(work, ports.push, id));
  for (const carrier of [byMail(ports.mail, settings.webUrl), bySms(ports.sms)])
    jobs.handle(DELIVERY_JOBS[carrier.channel], (work, { id }) => deliver(work, carrier, http.log, id));
  jobs.sweep('notifications.unopened', fallBackToSms);
  jobs.sweep('notifications.release-held', releaseHeld);

  for (const fault of ports.sms.setupFaults ?? []) http.log.error(fault);
}
