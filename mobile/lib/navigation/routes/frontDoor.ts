import type { AppRoute } from '../screens';

export const frontDoorRoutes: AppRoute[] = [
  { name: 'Prices', path: '/packages', roles: 'public' },
  { name: 'Guide', path: '/what-to-protect', roles: 'public' },
  { name: 'Contact', path: '/contact', roles: 'public' },
];
