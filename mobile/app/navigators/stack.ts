import { say } from '@mohar/domain/wording/phrase';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AppRoute } from '@/lib/navigation/screens';
import { fromDeferred } from '../fromDeferred';

export const RootStack = createNativeStackNavigator();

const components = new Map<AppRoute, ComponentType>();

/** A route as a navigator's `Screen` takes it. */
export function screenFor(route: AppRoute): {
  name: string;
  component: ComponentType;
  options: { title: string };
} {
  const component = components.get(route) ?? fromDeferred(({ screens }) => screens[route.name]());
  components.set(route, component);
  return { name: route.name, component, options: { title: say(`screens.${route.name}`) } };
}
