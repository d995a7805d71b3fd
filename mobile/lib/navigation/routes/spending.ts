import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const spendingRoutes: AppRoute[] = [
  { name: 'Spending', path: '/spending', roles: WHO_MAY.seeSpending },
];
