import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

export const mattersRoutes: AppRoute[] = [
  { name: 'Matters', path: '/matters', title: 'Matters', roles: ['applicant'] },
  { name: 'Matter', path: '/matters/:matterId', title: 'Matter', roles: APPLICANT_OR_EXPERT },
];
