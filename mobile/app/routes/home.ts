import type { AppRoute } from '@/lib/navigation/screens';

export const homeRoutes: AppRoute[] = [{ name: 'Home', path: '/', title: 'Home', roles: ['applicant'] }];
