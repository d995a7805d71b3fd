import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const brandsRoutes: AppRoute[] = [
  { name: 'Brand', path: '/matters/:matterId/brand', roles: WHO_MAY.instruct },
  { name: 'Abroad', path: '/matters/:matterId/abroad', roles: WHO_MAY.followWork },
  { name: 'BrandCheckout', path: '/brand-checkout/:draftId', roles: WHO_MAY.buy },
];
