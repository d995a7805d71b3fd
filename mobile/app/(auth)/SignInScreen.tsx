import { say } from '@mohar/domain/wording/phrase';
import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { EntryLink } from '@/components/auth/EntryButtons';
import { LookAround } from '@/components/auth/LookAround';
import { PasswordStep } from '@/components/auth/PasswordStep';
import { PhoneSteps } from '@/components/auth/PhoneSteps';
import { useBackButton } from '@/hooks/useBackButton';
import { lastEnding } from '@/lib/api/session';
import { signInAddress } from '@/lib/api/signInAddress';
import { forgetWaitingFiling } from '@/lib/nameCheck/waitingFiling';
import { goBack, navigate } from '@/lib/navigation/navigate';
import type { ScreenParams } from '@/lib/navigation/screens';
import { useStore } from '@/lib/store';

export function SignInScreen(): ReactNode {
  const address = useStore(signInAddress);
  const byPassword = address !== null;
  useBackButton(byPassword, () => signInAddress.set(null));
  const navigation = useNavigation();
  const { key, params } = useRoute();
  const isFirst = navigation.getState()?.routes[0]?.key === key;
  const isToFile = (params as ScreenParams['SignIn'])?.to === 'file';
  // Whoever backs out must not leave their name for the next person to sign in here.
  useEffect(() => {
    if (isToFile) return navigation.addListener('beforeRemove', () => void forgetWaitingFiling());
  }, [isToFile, navigation]);

  const greeting = useStore(lastEnding) === 'expired' ? 'signIn.expired' : 'signIn.welcome';
  const words = isToFile ? 'door.file' : greeting;
  const Steps = byPassword ? PasswordStep : PhoneSteps;
  return (
    <Steps key={address} title={say(`${words}.title`)} subtitle={say(`${words}.subtitle`)}>
      <EntryLink
        label={byPassword ? say('signIn.bySms') : say('signIn.byEmail')}
        onPress={() => signInAddress.set(byPassword ? null : '')}
      />
      {byPassword && <EntryLink label={say('signIn.signUp')} onPress={() => navigate('SignUp')} />}
      {isFirst ? <LookAround /> : <EntryLink label={say('door.back')} onPress={goBack} />}
    </Steps>
  );
}
