import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

export const newsRoutes: AppRoute[] = [
  { name: 'News', path: '/news', title: 'News', roles: APPLICANT_OR_EXPERT },
];
