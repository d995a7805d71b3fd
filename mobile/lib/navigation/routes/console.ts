import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const consoleRoutes: AppRoute[] = [
  { name: 'Console', path: '/console', roles: WHO_MAY.prepare },
  { name: 'Tasks', path: '/tasks', roles: WHO_MAY.prepare },
  { name: 'Team', path: '/team', roles: WHO_MAY.prepare },
];
