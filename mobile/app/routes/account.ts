import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

const roles = APPLICANT_OR_EXPERT;

export const accountRoutes: AppRoute[] = [
  { name: 'Profile', path: '/more/profile', title: 'Profile', roles },
  { name: 'Password', path: '/more/password', title: 'Password', roles },
  { name: 'Devices', path: '/more/devices', title: 'Devices', roles },
  { name: 'MyData', path: '/more/my-data', title: 'My data', roles: ['applicant'] },
  { name: 'Help', path: '/help', title: 'Help', roles },
  { name: 'Legal', path: '/legal/:document', title: 'Terms and privacy', roles: 'public' },
];
