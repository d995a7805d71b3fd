import type { Role } from '@mohar/domain/accounts/roles';
import {
  getActionFromState,
  getPathFromState,
  type LinkingOptions,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { serverAddress } from '../api/address';
import { currentSession } from '../api/session';
import { configFor, stateForPath } from './linking';
import { navigationRef } from './navigate';

/** A link to another record of the kind being shown opens over it, or it would inherit what was typed there. */
const actionForLink: typeof getActionFromState = (state, config) => {
  const recordOf = ({ name, params }: { name: string; params?: object }): string | undefined =>
    getPathFromState({ routes: [{ name, params }] }, config).split('?')[0];
  const target = state.routes.at(-1);
  const shown = navigationRef.getCurrentRoute();
  return target && target.name === shown?.name && recordOf(target) !== recordOf(shown)
    ? (StackActions.push(target.name, target.params) as never)
    : getActionFromState(state, config);
};

/** The link to the screen being shown. */
export function shownPath(): string {
  const state = navigationRef.getRootState();
  return state ? getPathFromState(state, configFor(currentSession.get()?.user.role)) : '/';
}

/** How links from outside the app are followed. */
export function linkingFor(role: Role | undefined): LinkingOptions<ParamListBase> {
  return {
    prefixes: [createURL('/'), 'mohar://', serverAddress()],
    config: configFor(role),
    // The default gives up after 150 ms, and misses a link that arrives while the app is still starting.
    getInitialURL: getLinkingURL,
    getStateFromPath: (path) => stateForPath(path, role),
    getActionFromState: actionForLink,
  };
}
