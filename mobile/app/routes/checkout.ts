import type { AppRoute } from '@/lib/navigation/screens';

export const checkoutRoutes: AppRoute[] = [
  { name: 'Packages', path: '/packages/:service', title: 'Packages', roles: ['applicant'] },
  { name: 'Checkout', path: '/checkout/:draftId', title: 'Checkout', roles: ['applicant'] },
];
