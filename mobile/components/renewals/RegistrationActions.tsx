import type { MatterDetail } from '@mohar/domain/overview/contract';
import { renewalStanding } from '@mohar/domain/renewals/standing';
import { REMINDER_HINT } from '@mohar/domain/renewals/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, SwitchRow } from '@/components/common';
import { useMuteReminders } from '@/hooks/useRenewals';
import { navigate } from '@/lib/navigation/navigate';

export function RegistrationActions({ matter }: { matter: MatterDetail }): ReactNode {
  const mute = useMuteReminders();
  const params = { matterId: matter.id };
  const period = renewalStanding(matter, matter.today)?.period;
  return (
    <RowGroup>
      {period && period !== 'lapsed' && (
        <SwitchRow
          icon="notifications-outline"
          tone="amber"
          title={say('renewals.reminders')}
          hint={matter.renewals.isMuted ? say('renewals.reminders.muted') : word(REMINDER_HINT)}
          value={!matter.renewals.isMuted}
          disabled={mute.isPending}
          onChange={(isOn) => mute.mutate({ params, body: { isMuted: !isOn } })}
        />
      )}
      <ListRow
        icon="swap-horizontal-outline"
        tone="teal"
        title={say('renewals.change')}
        hint={say('renewals.change.hint')}
        onPress={() => navigate('Maintain', params)}
      />
    </RowGroup>
  );
}
