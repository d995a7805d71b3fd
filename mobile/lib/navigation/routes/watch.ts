import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const watchRoutes: AppRoute[] = [
  { name: 'Watches', path: '/watch', roles: WHO_MAY.instruct },
  { name: 'AddWatch', path: '/watch/add', roles: WHO_MAY.instruct },
  { name: 'Watch', path: '/watches/:watchId', roles: WHO_MAY.followWork },
  { name: 'Alert', path: '/alerts/:alertId', roles: WHO_MAY.followWork },
  { name: 'Oppose', path: '/alerts/:alertId/oppose', roles: WHO_MAY.buy },
  { name: 'OpposeByNumber', path: '/watch/oppose', roles: WHO_MAY.buy },
  { name: 'AssignedWatches', path: '/console/watches', roles: WHO_MAY.prepare },
  { name: 'LogAlert', path: '/console/log-alert', roles: WHO_MAY.prepare },
];
