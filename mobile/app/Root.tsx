import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '@/components/common/overlay/Gestures';
import { AfterFirstPaint } from '@/components/shell/AfterFirstPaint';
import { InShownLanguage } from '@/components/shell/InShownLanguage';
import { Splash } from '@/components/shell/Splash';
import { ToastHost } from '@/components/shell/ToastHost';
import { SessionContext } from '@/hooks/useSession';
import { keepRevoking } from '@/lib/api/revocations';
import { accessKey, currentSession, restoreSession } from '@/lib/api/session';
import { keepLanguageInStep, restoreLanguage } from '@/lib/language/choice';
import { loadEntryFonts } from '@/lib/loadFonts';
import { nextStartPath } from '@/lib/navigation/position';
import { keepLatestRelease } from '@/lib/offline/releases';
import { letTabletTurn } from '@/lib/orientation';
import '@/lib/pluralRules';
import type { PushGateway } from '@/lib/pushGateway';
import { useStore } from '@/lib/store';
import { fromDeferred, loadDeferred } from './fromDeferred';
import { ThemeProvider } from './providers/ThemeProvider';
import { UpdateGate } from './providers/UpdateGate';
import { SignedOutApp } from './SignedOutApp';

void SplashScreen.preventAutoHideAsync();

const SignedInApp = fromDeferred(({ signedInApp }) => signedInApp(), <Splash />);

/** Android can close the app and keep its code running, and the next launch brings a link of its own. */
function forgetLaunchLink(): void {
  nextStartPath.set(null);
  clearInitialURL();
}

async function restoreAccount(): Promise<void> {
  // A stored session that cannot be read leaves the user signed out.
  await Promise.allSettled([restoreSession()]);
  if (currentSession.get()) void Promise.allSettled([loadDeferred()]);
  await restoreLanguage();
}

function ToastsAndReleases(): ReactNode {
  useEffect(() => void Promise.allSettled([keepLatestRelease()]), []);
  return (
    <InShownLanguage>
      <ToastHost />
    </InShownLanguage>
  );
}

export function Root({ pushGateway }: { pushGateway?: PushGateway }): ReactNode {
  const session = useStore(currentSession);
  const [started, setStarted] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreAccount(), loadEntryFonts(), letTabletTurn()]).then(() => {
      setStarted(true);
      SplashScreen.hide();
    });
  }, []);
  useEffect(() => keepRevoking(), []);
  useEffect(() => (started ? keepLanguageInStep() : undefined), [started]);
  useEffect(() => forgetLaunchLink, []);

  if (!started) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <UpdateGate>
            <SessionContext value={session}>
              {session ? (
                <SignedInApp key={accessKey(session.user)} session={session} pushGateway={pushGateway} />
              ) : (
                <SignedOutApp />
              )}
            </SessionContext>
          </UpdateGate>
          <AfterFirstPaint>
            <ToastsAndReleases />
          </AfterFirstPaint>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
