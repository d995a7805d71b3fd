import type { AppRoute } from '@/lib/navigation/screens';

export const spendingRoutes: AppRoute[] = [
  { name: 'Spending', path: '/spending', title: 'Spending', roles: ['applicant'] },
];
