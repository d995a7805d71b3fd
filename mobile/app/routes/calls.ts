import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

export const callsRoutes: AppRoute[] = [
  { name: 'Calls', path: '/calls', title: 'Calls', roles: APPLICANT_OR_EXPERT },
  { name: 'BookCall', path: '/book-call', title: 'Book a call', roles: ['applicant'] },
  {
    name: 'Call',
    path: '/calls/:consultationId',
    title: 'Video call',
    roles: APPLICANT_OR_EXPERT,
    fullScreen: true,
  },
  { name: 'Availability', path: '/console/hours', title: 'Hours', roles: ['expert'] },
];
