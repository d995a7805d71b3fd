import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

const roles = WHO_MAY.openApp;

export const accountRoutes: AppRoute[] = [
  { name: 'Profile', path: '/more/profile', roles },
  { name: 'Password', path: '/more/password', roles },
  { name: 'Devices', path: '/more/devices', roles },
  { name: 'MyData', path: '/more/my-data', roles: WHO_MAY.exportAccount },
  { name: 'DeleteAccount', path: '/more/delete-account', roles: WHO_MAY.deleteAccount },
  { name: 'People', path: '/more/people', roles: WHO_MAY.managePeople },
  { name: 'Accounts', path: '/more/accounts', roles: WHO_MAY.joinAccounts },
  { name: 'Help', path: '/help', roles },
  { name: 'Legal', path: '/legal/:document', roles: 'public' },
];
