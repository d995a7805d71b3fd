import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const portfolioRoutes: AppRoute[] = [
  { name: 'ImportPortfolio', path: '/renewals/import', roles: WHO_MAY.instruct },
  { name: 'TrackApplication', path: '/matters/track', roles: WHO_MAY.instruct },
  { name: 'Clients', path: '/clients', roles: WHO_MAY.prepare },
  { name: 'ImportClients', path: '/clients/import', roles: WHO_MAY.prepare },
  { name: 'Client', path: '/clients/:clientId', roles: WHO_MAY.prepare },
];
