import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const mattersRoutes: AppRoute[] = [
  { name: 'Matters', path: '/matters', roles: WHO_MAY.instruct },
  { name: 'Matter', path: '/matters/:matterId', roles: WHO_MAY.followWork },
];
