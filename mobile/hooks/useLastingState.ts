import { NavigationRouteContext } from '@react-navigation/native';
import { type Dispatch, type SetStateAction, use, useEffect, useState } from 'react';
import { carriedOver, offerToCarry } from '@/lib/language/carryOver';
import { isTab } from '@/lib/navigation/menu';
import { useSession } from './useSession';

/** A screen can be open twice, as Sign in is above a name check, and each keeps its own values. */
export function useCarryKey(name: string): string {
  const route = use(NavigationRouteContext);
  const role = useSession()?.user.role;
  // Tabs get new keys when they are mounted afresh.
  return `${name} ${route && isTab(route.name, role) ? route.name : route?.key}`;
}

/** State that outlasts a change of language, for screens that can be open during one. */
export function useLastingState<Value>(
  name: string,
  initial: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const key = useCarryKey(name);
  const [value, setValue] = useState(() =>
    carriedOver.has(key) ? (carriedOver.get(key) as Value) : initial,
  );
  useEffect(() => offerToCarry(key, () => value), [key, value]);
  return [value, setValue];
}
