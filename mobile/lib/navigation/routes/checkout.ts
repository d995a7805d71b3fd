import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const checkoutRoutes: AppRoute[] = [
  { name: 'Packages', path: '/packages/:service', roles: WHO_MAY.buy },
  { name: 'Checkout', path: '/checkout/:draftId', roles: WHO_MAY.buy },
];
