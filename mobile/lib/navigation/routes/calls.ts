import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const callsRoutes: AppRoute[] = [
  { name: 'Calls', path: '/calls', roles: WHO_MAY.talk },
  { name: 'BookCall', path: '/book-call', roles: WHO_MAY.instruct },
  { name: 'Call', path: '/calls/:consultationId', roles: WHO_MAY.talk, fullScreen: true },
  { name: 'Availability', path: '/console/hours', roles: WHO_MAY.takeCalls },
];
