import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { OverlayHost } from '@/components/common/overlay/Overlay';
import { useWaitForServer } from '@/hooks/useWaitForServer';
import { createQueryClient } from '@/lib/api/queries';
import { ResetPasswordScreen } from './(auth)/ResetPasswordScreen';
import { SignInScreen } from './(auth)/SignInScreen';
import { SignUpScreen } from './(auth)/SignUpScreen';
import { NavigationRoot } from './navigators/NavigationRoot';
import { RootStack, screenFor } from './navigators/stack';
import { routesFor } from '@/lib/navigation/routes';
import { say } from '@mohar/domain/wording/phrase';

/** Only around the screens that run queries, so that Sign in shows without starting react-query. */
function PublicData({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function VisitorsNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="SignIn" component={SignInScreen} options={{ title: say('screens.SignIn') }} />
      <RootStack.Screen name="SignUp" component={SignUpScreen} options={{ title: say('screens.SignUp') }} />
      <RootStack.Screen
        name="ResetPassword"
        component={ResetPasswordScreen}
        options={{ title: say('screens.ResetPassword') }}
      />
      {routesFor(undefined).map((route) => (
        <RootStack.Screen
          key={route.name}
          {...screenFor(route)}
          layout={({ children }) => <PublicData>{children}</PublicData>}
        />
      ))}
    </RootStack.Navigator>
  );
}

export function SignedOutApp(): ReactNode {
  useWaitForServer();
  return (
    <NavigationRoot role={undefined}>
      <OverlayHost>
        <VisitorsNavigator />
      </OverlayHost>
    </NavigationRoot>
  );
}
