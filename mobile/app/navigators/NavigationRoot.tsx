import type { Role } from '@mohar/domain/accounts/roles';
import { DefaultTheme, getFocusedRouteNameFromRoute, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { linkingFor } from '@/lib/navigation/deviceLinks';
import { stateForPath } from '@/lib/navigation/linking';
import { navigationRef } from '@/lib/navigation/navigate';
import { nextStartPath, openScreens } from '@/lib/navigation/position';
import type { ScreenParams } from '@/lib/navigation/screens';

function recordPosition(): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const [first] = routes;
  const wanted = first?.name === 'SignIn' && (first.params as ScreenParams['SignIn'])?.next;
  nextStartPath.set(typeof wanted === 'string' ? wanted : '/');
  openScreens.set(routes.map((route) => getFocusedRouteNameFromRoute(route) ?? route.name));
}

export function NavigationRoot({
  role,
  children,
}: {
  role: Role | undefined;
  children: ReactNode;
}): ReactNode {
  const { dark, colors } = useTheme();
  const [initialState] = useState(() => {
    const path = nextStartPath.get();
    return path === null ? undefined : stateForPath(path, role);
  });
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linkingFor(role)}
      initialState={initialState}
      onReady={recordPosition}
      onStateChange={recordPosition}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Mohar` : 'Mohar') }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
      }}
    >
      {children}
    </NavigationContainer>
  );
}
