import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

const roles = WHO_MAY.openApp;

export const shellRoutes: AppRoute[] = [
  { name: 'More', path: '/more', roles },
  { name: 'Notifications', path: '/notifications', roles },
  { name: 'NotificationSettings', path: '/more/notifications', roles },
  { name: 'NotFound', path: '*', roles },
];
