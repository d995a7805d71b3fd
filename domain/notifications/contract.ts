import type { InferType } from 'yup';
import { APPLICANT_OR_EXPERT } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, optional, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { serverEvent } from '../contract/socket';
import { NOTIFICATION_TOPICS } from './topics';

const notification = shape({
  id: reply.id,
  topic: reply.oneOf(NOTIFICATION_TOPICS),
  title: reply.text,
  body: reply.text,
  /** The app path that it opens, such as `/matters/…`. */
  link: reply.text,
  createdAt: reply.instant,
  readAt: reply.instant.nullable(),
});
export type Notification = InferType<typeof notification>;

const preferences = shape({
  topics: reply.list(shape({ topic: reply.oneOf(NOTIFICATION_TOPICS), push: reply.flag, mail: reply.flag })),
});

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first',
    roles: APPLICANT_OR_EXPERT,
    query: shape({ topic: optional(choice(NOTIFICATION_TOPICS)), ...pageQuery }),
    response: reply.page(notification),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Unread counts',
    roles: APPLICANT_OR_EXPERT,
    response: shape({
      total: reply.number,
      topics: reply.list(shape({ topic: reply.oneOf(NOTIFICATION_TOPICS), count: reply.number })),
    }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:notificationId/read',
    summary: 'Mark a notification as opened',
    roles: APPLICANT_OR_EXPERT,
    params: shape({ notificationId: id() }),
    response: reply.nothing,
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification as read, or those that lead to one screen',
    roles: APPLICANT_OR_EXPERT,
    query: shape({ link: optional(line('Give the path of the screen')) }),
    response: reply.nothing,
  }),
  preferences: endpoint({
    method: 'GET',
    path: '/notification-settings',
    summary: 'Which topics come by push and by e-mail',
    roles: APPLICANT_OR_EXPERT,
    response: preferences,
  }),
  setPreference: endpoint({
    method: 'PUT',
    path: '/notification-settings/:topic',
    summary: 'Choose how a topic arrives. Reminders always come by e-mail',
    roles: APPLICANT_OR_EXPERT,
    params: shape({ topic: choice(NOTIFICATION_TOPICS) }),
    body: shape({ push: yesOrNo(), mail: yesOrNo() }),
    response: preferences,
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/device-token',
    summary: "Set this session's push token",
    roles: APPLICANT_OR_EXPERT,
    body: shape({ platform: choice(['ios', 'android', 'web']), token: line('Give the push token', 1000) }),
    response: shape({ pushAvailable: reply.flag }),
  }),
  unregisterDevice: endpoint({
    method: 'DELETE',
    path: '/device-token',
    summary: "Remove this session's push token",
    roles: APPLICANT_OR_EXPERT,
    response: reply.nothing,
  }),
};

export const notificationEvents = {
  /** `push` is false when the user has muted the topic. */
  created: serverEvent({ name: 'notification.new', data: shape({ notification, push: reply.flag }) }),
};
