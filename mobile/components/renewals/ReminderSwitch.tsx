import type { MatterDetail } from '@mohar/domain/overview/contract';
import { renewalStanding } from '@mohar/domain/renewals/standing';
import { REMINDER_HINT } from '@mohar/domain/renewals/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/common';
import { useMuteReminders } from '@/hooks/useRenewals';

export function ReminderSwitch({ matter }: { matter: MatterDetail }): ReactNode {
  const mute = useMuteReminders();
  const params = { matterId: matter.id };
  const period = renewalStanding(matter, matter.today)?.period;
  if (!period || period === 'lapsed') return null;
  return (
    <SwitchRow
      title={say('renewals.reminders')}
      hint={matter.renewals.isMuted ? say('renewals.reminders.muted') : word(REMINDER_HINT)}
      value={!matter.renewals.isMuted}
      disabled={mute.isPending}
      onChange={(isOn) => mute.mutate({ params, body: { isMuted: !isOn } })}
    />
  );
}
