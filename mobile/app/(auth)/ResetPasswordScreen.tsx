import type { ReactNode } from 'react';
import { EmailSteps } from '@/components/auth/EmailSteps';
import { startSession } from '@/lib/api/session';
import { deviceName } from '@/lib/deviceName';
import { accountsService } from '@/services/accountsApi';
import { say } from '@mohar/domain/wording/phrase';

export function ResetPasswordScreen(): ReactNode {
  return (
    <EmailSteps
      purpose="reset"
      title={say('signIn.reset.title')}
      subtitle={say('signIn.reset.subtitle')}
      describeSent={(email) => say('signIn.reset.sent', { email })}
      submitLabel={say('signIn.reset.submit')}
      sendCode={accountsService.sendResetCode}
      onConfirm={async (body) =>
        startSession(await accountsService.resetPassword({ body: { ...body, device: deviceName() } }))
      }
    />
  );
}
