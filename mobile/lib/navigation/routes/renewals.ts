import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const renewalsRoutes: AppRoute[] = [
  { name: 'Renewals', path: '/renewals', roles: WHO_MAY.instruct },
  { name: 'AddRegistration', path: '/renewals/add', roles: WHO_MAY.instruct },
  { name: 'Renew', path: '/matters/:matterId/renew', roles: WHO_MAY.buy },
  { name: 'Maintain', path: '/matters/:matterId/maintain', roles: WHO_MAY.instruct },
];
