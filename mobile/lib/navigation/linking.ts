import type { Role } from '@mohar/domain/accounts/roles';
import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { ENTRY_PATHS, routesFor } from './routes';
import { isTab, tabsFor } from './menu';
import type { AppRoute } from './screens';

export const TABS_ROUTE = 'Tabs';

type Linking = LinkingOptions<ParamListBase>;
type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

function pathsOf(routes: AppRoute[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

// `initialRouteName` puts a screen under every deep link, so that Back has somewhere to go.
export function configFor(role: Role | undefined): Linking['config'] {
  const routes = routesFor(role);
  if (!role) return { initialRouteName: 'SignIn', screens: { ...ENTRY_PATHS, ...pathsOf(routes) } };
  const tabs = { screens: pathsOf(routes.filter(({ name }) => isTab(name, role))) };
  return {
    initialRouteName: TABS_ROUTE,
    screens: { [TABS_ROUTE]: tabs, ...pathsOf(routes.filter(({ name }) => !isTab(name, role))) },
  } as Linking['config'];
}

/** Where a link leads for this role, or for someone signed out. */
export function stateForPath(path: string, role: Role | undefined): LinkState {
  const link = path.replace(/^\/*/, '/');
  const [pathname = '/'] = link.split('?');
  const state = getStateFromPath(link, configFor(role));
  if (!role)
    return state ?? { routes: [{ name: 'SignIn', params: pathname === '/' ? undefined : { next: link } }] };
  if (pathname === '/' || Object.values(ENTRY_PATHS).includes(pathname)) {
    return {
      routes: [{ name: TABS_ROUTE, state: { routes: [{ name: tabsFor(role)[0]?.screen ?? 'More' }] } }],
    };
  }
  return state ?? { routes: [{ name: TABS_ROUTE }, { name: 'NotFound' }] };
}
