import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

export const watchRoutes: AppRoute[] = [
  { name: 'Watches', path: '/watch', title: 'Watch', roles: ['applicant'] },
  { name: 'AddWatch', path: '/watch/add', title: 'Add a watch', roles: ['applicant'] },
  { name: 'Watch', path: '/watches/:watchId', title: 'Watch', roles: APPLICANT_OR_EXPERT },
  { name: 'Alert', path: '/alerts/:alertId', title: 'Watch alert', roles: APPLICANT_OR_EXPERT },
  { name: 'Oppose', path: '/alerts/:alertId/oppose', title: 'Oppose a mark', roles: ['applicant'] },
  { name: 'AssignedWatches', path: '/console/watches', title: 'Watches', roles: ['expert'] },
  { name: 'LogAlert', path: '/console/log-alert', title: 'Log an alert', roles: ['expert'] },
];
