import type { ReactNode } from 'react';
import { EmailSteps } from '@/components/auth/EmailSteps';
import { startSession } from '@/lib/api/session';
import { deviceName } from '@/lib/deviceName';
import { accountsService } from '@/services/accountsApi';

export function ResetPasswordScreen(): ReactNode {
  return (
    <EmailSteps
      purpose="reset"
      title="Reset your password"
      subtitle="We will e-mail you a code. A new password signs your other devices out."
      describeSent={(email) => `If ${email} has an account, a code is on its way.`}
      submitLabel="Save and sign in"
      sendCode={accountsService.sendResetCode}
      onConfirm={async (body) =>
        startSession(await accountsService.resetPassword({ body: { ...body, device: deviceName() } }))
      }
    />
  );
}
