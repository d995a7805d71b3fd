import { say } from '@mohar/domain/wording/phrase';
import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { EntryAlternative, EntryLink } from '@/components/auth/EntryButtons';
import { LookAround } from '@/components/auth/LookAround';
import { PasswordStep } from '@/components/auth/PasswordStep';
import { PhoneSteps } from '@/components/auth/PhoneSteps';
import { useBackButton } from '@/hooks/useBackButton';
import { lastEnding } from '@/lib/api/session';
import { forgetWaitingFiling } from '@/lib/nameCheck/waitingFiling';
import { goBack, navigate } from '@/lib/navigation/navigate';
import type { ScreenParams } from '@/lib/navigation/screens';
import { useStore } from '@/lib/store';
import { useLastingState } from '@/hooks/useLastingState';

export function SignInScreen(): ReactNode {
  const [byPassword, setByPassword] = useLastingState('signIn.byPassword', false);
  useBackButton(byPassword, () => setByPassword(false));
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
    <Steps title={say(`${words}.title`)} subtitle={say(`${words}.subtitle`)}>
      <EntryAlternative
        label={byPassword ? say('signIn.bySms') : say('signIn.byEmail')}
        onPress={() => setByPassword(!byPassword)}
      />
      <EntryLink label={say('signIn.signUp')} onPress={() => navigate('SignUp')} />
      {isFirst ? <LookAround /> : <EntryLink label={say('door.back')} onPress={goBack} />}
    </Steps>
  );
}
