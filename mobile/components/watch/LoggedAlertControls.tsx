import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { confirm, ListRow, RowGroup } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useWithdrawAlert } from '@/hooks/useAlerts';
import { navigate } from '@/lib/navigation/navigate';

export function LoggedAlertControls({ alert }: { alert: AlertDetail }): ReactNode {
  const withdraw = useWithdrawAlert();
  const params = { alertId: alert.id };

  async function askToWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: say('alerts.withdraw.question'),
      message: say('alerts.withdraw.warning'),
      confirmLabel: say('alerts.withdraw.confirm'),
      destructive: true,
    });
    if (agreed) withdraw.mutate({ params });
  }

  if (!useMay('prepare') || !alert.loggedBy || alert.isWithdrawn) return null;
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        tone="blue"
        title={say('alerts.correct')}
        onPress={() => navigate('LogAlert', params)}
      />
      <ListRow icon="close-circle" danger title={say('alerts.withdraw')} onPress={askToWithdraw} />
    </RowGroup>
  );
}
