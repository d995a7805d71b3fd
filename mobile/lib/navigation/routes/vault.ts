import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const vaultRoutes: AppRoute[] = [
  { name: 'Vault', path: '/vault', roles: WHO_MAY.instruct },
  { name: 'Document', path: '/documents/:documentId', roles: WHO_MAY.followWork },
];
