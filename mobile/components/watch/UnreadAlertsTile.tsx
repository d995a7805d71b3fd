import type { HomeOverview } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { FigureTile } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { say } from '@mohar/domain/wording/phrase';

export function UnreadAlertsTile({ home }: { home: HomeOverview }): ReactNode {
  const { unreadAlerts, activeWatches } = home.watch;
  const watching = say('watch.activeCount', { count: activeWatches });
  return (
    <FigureTile
      icon="eye-outline"
      tone={unreadAlerts > 0 ? 'red' : 'amber'}
      label={say('watch.unreadTile')}
      value={unreadAlerts}
      hint={activeWatches > 0 ? watching : say('watch.unreadTile.none')}
      onPress={() => navigate('Watches', unreadAlerts > 0 ? { show: 'unread' } : undefined)}
    />
  );
}
