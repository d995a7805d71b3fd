import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const paperworkRoutes: AppRoute[] = [
  { name: 'AmendParticulars', path: '/matters/:matterId/amend', roles: WHO_MAY.file },
  { name: 'FilingSheet', path: '/matters/:matterId/filing-sheet', roles: WHO_MAY.prepare },
  { name: 'Drafting', path: '/matters/:matterId/drafting', roles: WHO_MAY.prepare },
  { name: 'Version', path: '/matters/:matterId/versions/:versionId', roles: WHO_MAY.followWork },
  { name: 'Disclosure', path: '/matters/:matterId/disclosure', roles: WHO_MAY.instruct },
];
