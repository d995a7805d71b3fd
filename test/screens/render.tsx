import type { Session, User } from '@mohar/domain/accounts/fields';
import type { Role } from '@mohar/domain/accounts/roles';
import { render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { NavigationRoot } from '@/app/navigators/NavigationRoot';
import { RootStack } from '@/app/navigators/stack';
import { AccountDataProvider } from '@/app/providers/AccountDataProvider';
import { Root } from '@/app/Root';
import { Overlays } from '@/components/shell/Overlays';
import { ToastHost } from '@/components/shell/ToastHost';
import { SessionContext } from '@/hooks/useSession';
import { startSession } from '@/lib/api/session';
import { writeStoredSession } from '@/lib/api/sessionStorage';
import { navigationRef } from '@/lib/navigation/navigate';
import { nextStartPath } from '@/lib/navigation/position';
import type { PushGateway } from '@/lib/pushGateway';
import { sessionOf } from './people';

interface Options {
  /** Null is signed out. */
  role?: Role | null;
  user?: Partial<User>;
}

const FIRST_COMPILE = { timeout: 90_000 };

/** A cold start of the whole app, from a deep link. The device's database keeps what it had. */
export async function renderApp({
  path = '/',
  role = 'applicant',
  user,
  session = role && sessionOf(role, user),
  pushGateway,
}: Options & { path?: string; session?: Session | null; pushGateway?: PushGateway } = {}) {
  await writeStoredSession(session && JSON.stringify(session));
  nextStartPath.set(null);
  jest.mocked(getLinkingURL).mockReturnValue(`mohar:/${path}`);
  render(<Root pushGateway={pushGateway} />);
  if (role !== 'admin') await waitFor(() => expect(navigationRef.isReady()).toBe(true), FIRST_COMPILE);
  return screen;
}

/** One part, with the providers that a screen has around it. */
export async function renderScreen(part: ReactNode, { role, user }: Options = {}) {
  const session = sessionOf(role ?? 'applicant', user);
  await startSession(session);
  nextStartPath.set('/');
  render(
    <SessionContext value={session}>
      <AccountDataProvider session={session}>
        <NavigationRoot role={session.user.role}>
          <Overlays>
            <RootStack.Navigator screenOptions={{ headerShown: false }}>
              <RootStack.Screen name="Part">{() => part}</RootStack.Screen>
            </RootStack.Navigator>
          </Overlays>
        </NavigationRoot>
      </AccountDataProvider>
      <ToastHost />
    </SessionContext>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), FIRST_COMPILE);
  return screen;
}
