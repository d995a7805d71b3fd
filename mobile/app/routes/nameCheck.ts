import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

export const nameCheckRoutes: AppRoute[] = [
  { name: 'NameCheck', path: '/check-name', title: 'Check a name', roles: APPLICANT_OR_EXPERT },
  { name: 'Classes', path: '/classes', title: 'Find a class', roles: APPLICANT_OR_EXPERT },
];
