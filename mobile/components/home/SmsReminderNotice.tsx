import { formatMobileNumber } from '@mohar/domain/india/phone';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { usePushReachable } from '@/hooks/usePushReachable';
import { useUser } from '@/hooks/useSession';

export function SmsReminderNotice(): ReactNode {
  const { phone } = useUser();
  if (usePushReachable() !== false) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={say('home.sms')}
      message={say('home.sms.why', { phone: formatMobileNumber(phone) })}
    />
  );
}
