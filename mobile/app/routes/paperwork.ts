import type { AppRoute } from '@/lib/navigation/screens';

export const paperworkRoutes: AppRoute[] = [
  {
    name: 'AmendParticulars',
    path: '/matters/:matterId/amend',
    title: 'Amend particulars',
    roles: ['expert'],
  },
  { name: 'FilingSheet', path: '/matters/:matterId/filing-sheet', title: 'Filing sheet', roles: ['expert'] },
];
