import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const copiesRoutes: AppRoute[] = [
  { name: 'Copies', path: '/copies', roles: WHO_MAY.instruct },
  { name: 'ReportCopy', path: '/copies/report', roles: WHO_MAY.instruct },
  { name: 'Copy', path: '/copies/:copyId', roles: WHO_MAY.instruct },
  { name: 'OrderNotice', path: '/copies/:copyId/notice', roles: WHO_MAY.buy },
];
