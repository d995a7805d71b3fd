import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { OverlayHost } from '@/components/shell/Overlay';
import { createQueryClient } from '@/lib/api/queries';
import { ResetPasswordScreen } from './(auth)/ResetPasswordScreen';
import { SignInScreen } from './(auth)/SignInScreen';
import { SignUpScreen } from './(auth)/SignUpScreen';
import { NavigationRoot } from './navigators/NavigationRoot';
import { RootStack, screenFor } from './navigators/stack';
import { routesFor } from './routes';

export function SignedOutApp(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot role={undefined}>
        <OverlayHost>
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            <RootStack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
            <RootStack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Sign up' }} />
            <RootStack.Screen
              name="ResetPassword"
              component={ResetPasswordScreen}
              options={{ title: 'Reset password' }}
            />
            {routesFor(undefined).map((route) => (
              <RootStack.Screen key={route.name} {...screenFor(route)} />
            ))}
          </RootStack.Navigator>
        </OverlayHost>
      </NavigationRoot>
    </QueryClientProvider>
  );
}
