import type { Role } from '@mohar/domain/accounts/roles';
import type { Language } from '@mohar/domain/wording/languages';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { shownLanguage } from '@/lib/language/choice';
import { linkingFor } from '@/lib/navigation/deviceLinks';
import { navigationRef } from '@/lib/navigation/navigate';
import { nextStartPath, openScreens } from '@/lib/navigation/position';
import type { ScreenParams } from '@/lib/navigation/screens';
import { say } from '@mohar/domain/wording/phrase';

interface Start {
  language: Language;
  initialState: InitialState | undefined;
}

function recordPosition(): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const signIn = routes.filter(({ name }) => name === 'SignIn').at(-1);
  const wanted = (signIn?.params as ScreenParams['SignIn'])?.next;
  nextStartPath.set(typeof wanted === 'string' ? wanted : '/');
  openScreens.set(routes.map((route) => getFocusedRouteNameFromRoute(route) ?? route.name));
}

export function NavigationRoot({
  role,
  linking = linkingFor(role),
  children,
}: {
  role: Role | undefined;
  linking?: LinkingOptions<ParamListBase>;
  children: ReactNode;
}): ReactNode {
  const { dark, colors } = useTheme();
  const [{ language, initialState }, setStart] = useState<Start>(() => {
    const path = nextStartPath.get();
    return {
      language: shownLanguage.get(),
      initialState: path === null ? undefined : linking.getStateFromPath?.(path),
    };
  });
  // A new language opens the same screens afresh.
  useEffect(() => {
    function reopen(): void {
      if (shownLanguage.get() === language) return;
      const position = navigationRef.isReady() ? navigationRef.getRootState() : initialState;
      setStart({ language: shownLanguage.get(), initialState: position });
    }
    reopen();
    return shownLanguage.subscribe(reopen);
  }, [language, initialState]);
  return (
    <NavigationContainer
      key={language}
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      onReady={recordPosition}
      onStateChange={recordPosition}
      documentTitle={{
        formatter: (options) =>
          options?.title ? say('shell.tabTitle', { title: options.title }) : say('common.mohar'),
      }}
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
