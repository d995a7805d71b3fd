import { notificationEvents, notificationsApi } from '@mohar/domain/notifications/contract';
import type { FeatureHost } from '../platform/feature-host';
import { mailJob, pushJob, queueOwedSms, sendMail, sendPush, sendSms, smsJob } from './deliver';
import { registerDevice, unregisterDevice } from './device-tokens';
import { countUnread, listNotifications, loadNewNotification, markAllRead, markRead } from './inbox';
import { readPreferences, setPreference } from './preferences';

export function registerNotifications({ routes, jobs, sockets, ports, settings }: FeatureHost): void {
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

  sockets.load(notificationEvents.created, loadNewNotification);

  jobs.handle(pushJob, (work, { id }) => sendPush(work, ports.push, id));
  jobs.handle(mailJob, (work, { id }) => sendMail(work, ports.mail, settings.webUrl, id));
  jobs.handle(smsJob, (work, { id }) => sendSms(work, ports.sms, id));
  jobs.sweep('notifications.unopened', queueOwedSms);
}
