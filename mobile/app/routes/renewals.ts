import type { AppRoute } from '@/lib/navigation/screens';

export const renewalsRoutes: AppRoute[] = [
  { name: 'Renewals', path: '/renewals', title: 'Renewals', roles: ['applicant'] },
  { name: 'AddRegistration', path: '/renewals/add', title: 'Add a registration', roles: ['applicant'] },
  { name: 'Renew', path: '/matters/:matterId/renew', title: 'Renew', roles: ['applicant'] },
  {
    name: 'Maintain',
    path: '/matters/:matterId/maintain',
    title: 'Update the register',
    roles: ['applicant'],
  },
];
