import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import type { ReactNode } from 'react';
import { HelpBanner } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useAskExpert } from '@/hooks/useAlerts';
import { say } from '@mohar/domain/wording/phrase';

export function CancelledAdvertisement({ alert }: { alert: AlertDetail }): ReactNode {
  const askExpert = useAskExpert(alert);
  const isOwner = useMay('instruct');
  if (!alert.opposeBy) return null;
  return (
    <HelpBanner
      title={say('alerts.cancelled.title')}
      message={say('alerts.cancelled', { reader: isOwner ? 'owner' : 'staff', opposeBy: alert.opposeBy })}
      action={isOwner ? askExpert : undefined}
    />
  );
}
