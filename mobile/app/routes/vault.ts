import type { AppRoute } from '@/lib/navigation/screens';

export const vaultRoutes: AppRoute[] = [
  { name: 'Vault', path: '/vault', title: 'Vault', roles: ['applicant'] },
  { name: 'Document', path: '/documents/:documentId', title: 'Document', roles: ['applicant', 'expert'] },
];
