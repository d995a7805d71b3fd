import type { Role } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '../screens';
import { accountRoutes } from './account';
import { brandsRoutes } from './brands';
import { callsRoutes } from './calls';
import { chatRoutes } from './chat';
import { checkoutRoutes } from './checkout';
import { consoleRoutes } from './console';
import { copiesRoutes } from './copies';
import { docketRoutes } from './docket';
import { frontDoorRoutes } from './frontDoor';
import { homeRoutes } from './home';
import { intakeRoutes } from './intake';
import { journalRoutes } from './journal';
import { mattersRoutes } from './matters';
import { nameCheckRoutes } from './nameCheck';
import { newsRoutes } from './news';
import { paperworkRoutes } from './paperwork';
import { portfolioRoutes } from './portfolio';
import { renewalsRoutes } from './renewals';
import { shellRoutes } from './shell';
import { spendingRoutes } from './spending';
import { vaultRoutes } from './vault';
import { watchRoutes } from './watch';

const ROUTES = [
  accountRoutes,
  brandsRoutes,
  callsRoutes,
  chatRoutes,
  checkoutRoutes,
  consoleRoutes,
  copiesRoutes,
  docketRoutes,
  frontDoorRoutes,
  homeRoutes,
  intakeRoutes,
  journalRoutes,
  mattersRoutes,
  nameCheckRoutes,
  newsRoutes,
  paperworkRoutes,
  portfolioRoutes,
  renewalsRoutes,
  shellRoutes,
  spendingRoutes,
  vaultRoutes,
  watchRoutes,
].flat();

export const ENTRY_PATHS = { SignIn: '/sign-in', SignUp: '/sign-up', ResetPassword: '/reset-password' };
export const DESK_PATH = '/desk';
export const APP_PATHS = [
  ...Object.values(ENTRY_PATHS),
  DESK_PATH,
  ...ROUTES.map(({ path }) => path).filter((path) => path !== '*'),
];

/** The screens that a role can open. With no role, those that need no sign-in. */
export function routesFor(role: Role | undefined): AppRoute[] {
  return ROUTES.filter(
    ({ roles, forVisitors }) => roles === 'public' || (role ? roles.includes(role) : forVisitors),
  );
}
