import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const newsRoutes: AppRoute[] = [
  { name: 'News', path: '/news', roles: WHO_MAY.useApp, forVisitors: true },
];
