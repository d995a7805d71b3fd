import { formatMobileNumber } from '@mohar/domain/india/phone';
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
      title="Reminders will also arrive by SMS"
      message={`Notifications cannot reach this device, so we will text ${formatMobileNumber(phone)}.`}
    />
  );
}
