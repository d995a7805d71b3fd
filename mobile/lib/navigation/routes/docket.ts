import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const docketRoutes: AppRoute[] = [
  { name: 'Deadlines', path: '/deadlines', roles: WHO_MAY.followWork },
  { name: 'Hearings', path: '/console/hearings', roles: WHO_MAY.prepare },
];
