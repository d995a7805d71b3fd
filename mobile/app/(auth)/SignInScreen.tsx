import { type ReactNode, useState } from 'react';
import { EntryAlternative, EntryLink } from '@/components/auth/EntryButtons';
import { PasswordStep } from '@/components/auth/PasswordStep';
import { PhoneSteps } from '@/components/auth/PhoneSteps';
import { useBackButton } from '@/hooks/useBackButton';
import { lastEnding } from '@/lib/api/session';
import { navigate } from '@/lib/navigation/navigate';
import { useStore } from '@/lib/store';

const WELCOME = {
  title: 'Welcome to Mohar',
  subtitle: 'Trademarks, copyrights and patents, filed by lawyers. New or returning, start here.',
};
const EXPIRED = {
  title: 'Sign in again',
  subtitle: 'Your session has ended. Any drafts and unsent messages are waiting for you.',
};

export function SignInScreen(): ReactNode {
  const [byPassword, setByPassword] = useState(false);
  useBackButton(byPassword, () => setByPassword(false));
  const words = useStore(lastEnding) === 'expired' ? EXPIRED : WELCOME;
  const Steps = byPassword ? PasswordStep : PhoneSteps;
  return (
    <Steps {...words}>
      <EntryAlternative
        label={byPassword ? 'Use a code by SMS' : 'Use e-mail instead'}
        onPress={() => setByPassword(!byPassword)}
      />
      <EntryLink label="Sign up with e-mail" onPress={() => navigate('SignUp')} />
    </Steps>
  );
}
