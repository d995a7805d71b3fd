import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const nameCheckRoutes: AppRoute[] = [
  { name: 'NameCheck', path: '/check-name', roles: WHO_MAY.useApp, forVisitors: true },
  { name: 'Classes', path: '/classes', roles: WHO_MAY.useApp, forVisitors: true },
];
