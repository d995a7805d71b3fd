import type { HomeOverview } from '@mohar/domain/overview/contract';
import { counted } from '@mohar/domain/wording/counted';
import type { ReactNode } from 'react';
import { FigureTile } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';

export function UnreadAlertsTile({ home }: { home: HomeOverview }): ReactNode {
  const { unreadAlerts, activeWatches } = home.watch;
  const watching = counted(activeWatches, 'active watch', 'active watches');
  return (
    <FigureTile
      icon="eye-outline"
      tone={unreadAlerts > 0 ? 'red' : 'amber'}
      label="Unread alerts"
      value={unreadAlerts}
      hint={activeWatches > 0 ? watching : 'Nothing is watched'}
      onPress={() => navigate('Watches', unreadAlerts > 0 ? { show: 'unread' } : undefined)}
    />
  );
}
