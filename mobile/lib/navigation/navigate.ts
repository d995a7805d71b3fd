import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { currentSession } from '../api/session';
import { stateForPath, TABS_ROUTE } from './linking';
import { isTab } from './menu';
import type { ScreenName, ScreenParams } from './screens';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type Params<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [params?: ScreenParams[Name]]
  : [params: ScreenParams[Name]];

// Which screens are tabs depends on the role, so callers name the screen and this finds it.
function open(how: 'push' | 'replace' | 'popTo', name: string, params: object | undefined): void {
  if (!navigationRef.isReady()) return;
  if (isTab(name, currentSession.get()?.user.role)) {
    navigationRef.dispatch(CommonActions.navigate(TABS_ROUTE, { screen: name, params }, { pop: true }));
    return;
  }
  const shown = navigationRef.getCurrentRoute();
  const isShown = shown?.name === name && JSON.stringify(shown.params) === JSON.stringify(params);
  if (!isShown) navigationRef.dispatch(StackActions[how](name, params));
}

export function navigate<Name extends ScreenName>(name: Name, ...[params]: Params<Name>): void {
  open('push', name, params);
}

export function replace<Name extends ScreenName>(name: Name, ...[params]: Params<Name>): void {
  open('replace', name, params);
}

/** Goes back to a screen, or opens it in this one's place if a link skipped it. */
export function returnTo<Name extends ScreenName>(name: Name, ...[params]: Params<Name>): void {
  open('popTo', name, params);
}

function dropStack(): void {
  if (navigationRef.isReady() && navigationRef.getRootState()?.index) {
    navigationRef.dispatch(StackActions.popToTop());
  }
}

/** Opens a screen with only the tabs beneath it. */
export function resetTo<Name extends ScreenName>(name: Name, ...[params]: Params<Name>): void {
  dropStack();
  open('push', name, params);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else openPath('/');
}

/** Opens an app path such as a notification's link. */
export function openPath(path: string): void {
  const target = findFocusedRoute(stateForPath(path, currentSession.get()?.user.role));
  if (target) open('push', target.name, target.params);
}

export function resetToPath(path: string): void {
  dropStack();
  openPath(path);
}
