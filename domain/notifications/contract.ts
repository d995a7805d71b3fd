import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { serverEvent } from '../contract/socket';
import { phrase } from '../wording/phrase';
import { NOTIFICATION_TOPICS } from './topics';

const notification = shape({
  id: reply.id,
  topic: reply.oneOf(NOTIFICATION_TOPICS),
  title: reply.text,
  body: reply.text,
  /** The app path that it opens, such as `/matters/…`. */
  link: reply.text,
  /** The account or desk that it concerns, where that is not the reader's own. */
  holderId: reply.id.nullable(),
  createdAt: reply.instant,
  readAt: reply.instant.nullable(),
});
export type Notification = InferType<typeof notification>;

const preferences = shape({
  topics: reply.list(shape({ topic: reply.oneOf(NOTIFICATION_TOPICS), push: reply.flag, mail: reply.flag })),
});

const undelivered = shape({
  notificationId: reply.id,
  channel: reply.oneOf(['mail', 'sms']),
  /** Still being tried; handed over twice with no answer; or no longer worth sending. */
  state: reply.oneOf(['owed', 'unconfirmed', 'expired']),
  failingSince: reply.instant,
  error: reply.text.nullable(),
  userId: reply.id,
  name: reply.text,
  phone: reply.text,
  topic: reply.oneOf(NOTIFICATION_TOPICS),
  title: reply.text,
});

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first',
    roles: WHO_MAY.openApp,
    query: shape({ topic: optional(choice(NOTIFICATION_TOPICS)), ...pageQuery }),
    response: reply.page(notification),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Unread counts',
    roles: WHO_MAY.openApp,
    response: shape({
      total: reply.number,
      topics: reply.list(shape({ topic: reply.oneOf(NOTIFICATION_TOPICS), count: reply.number })),
    }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:notificationId/read',
    summary: 'Mark a notification as opened',
    roles: WHO_MAY.openApp,
    params: shape({ notificationId: id() }),
    response: reply.nothing,
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification as read, or those that lead to one screen',
    roles: WHO_MAY.openApp,
    query: shape({ link: optional(line(phrase('notices.input.link'))) }),
    response: reply.nothing,
  }),
  preferences: endpoint({
    method: 'GET',
    path: '/notification-settings',
    summary: 'Which topics come by push and by e-mail',
    roles: WHO_MAY.openApp,
    response: preferences,
  }),
  setPreference: endpoint({
    method: 'PUT',
    path: '/notification-settings/:topic',
    summary: 'Choose how a topic arrives. A channel left out stays as it is. Reminders always come by e-mail',
    roles: WHO_MAY.openApp,
    params: shape({ topic: choice(NOTIFICATION_TOPICS) }),
    body: shape({ push: yesOrNo(), mail: yesOrNo() }).partial(),
    response: preferences,
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/device-token',
    summary: "Set this session's push token",
    roles: WHO_MAY.openApp,
    body: shape({
      platform: choice(['ios', 'android', 'web']),
      token: line(phrase('notices.input.token'), 1000),
    }),
    response: shape({ pushAvailable: reply.flag }),
  }),
  unregisterDevice: endpoint({
    method: 'DELETE',
    path: '/device-token',
    summary: "Remove this session's push token",
    roles: WHO_MAY.openApp,
    response: reply.nothing,
  }),
  undelivered: endpoint({
    method: 'GET',
    path: '/admin/undelivered',
    summary: 'Notifications whose mail or SMS has not gone, newest first',
    roles: WHO_MAY.operate,
    query: shape(pageQuery),
    response: reply.page(undelivered),
  }),
  retryUndelivered: endpoint({
    method: 'POST',
    path: '/admin/undelivered/retry',
    summary: 'Try every failed message now. withUnconfirmed adds those that may have arrived',
    roles: WHO_MAY.operate,
    body: shape({ withUnconfirmed: optional(yesOrNo()) }),
    response: reply.nothing,
  }),
};

export const notificationEvents = {
  /** `push` is false when the user has muted the topic. */
  created: serverEvent({ name: 'notification.new', data: shape({ notification, push: reply.flag }) }),
};
