import type { AppRoute } from '@/lib/navigation/screens';

export const journalRoutes: AppRoute[] = [
  { name: 'LogoReview', path: '/console/logos', title: 'Logo review', roles: ['expert'] },
];
