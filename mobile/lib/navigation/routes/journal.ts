import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const journalRoutes: AppRoute[] = [
  { name: 'Inbox', path: '/inbox', roles: WHO_MAY.prepare },
  { name: 'LogoReview', path: '/console/logos', roles: WHO_MAY.prepare },
];
