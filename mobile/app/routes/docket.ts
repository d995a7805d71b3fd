import type { AppRoute } from '@/lib/navigation/screens';

export const docketRoutes: AppRoute[] = [
  { name: 'Deadlines', path: '/deadlines', title: 'Deadlines', roles: ['applicant', 'expert'] },
];
