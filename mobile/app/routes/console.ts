import type { AppRoute } from '@/lib/navigation/screens';

export const consoleRoutes: AppRoute[] = [
  { name: 'Console', path: '/console', title: 'Console', roles: ['expert'] },
];
