import { formatDay } from '@mohar/domain/india/dates';
import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import type { ReactNode } from 'react';
import { HelpBanner } from '@/components/common';
import { useAskExpert } from '@/hooks/useAlerts';
import { useUser } from '@/hooks/useSession';

export function CancelledAdvertisement({ alert }: { alert: AlertDetail }): ReactNode {
  const askExpert = useAskExpert(alert);
  const isOwner = useUser().role === 'applicant';
  if (!alert.opposeBy) return null;
  const advice = isOwner ? 'Ask your expert to check before you pay.' : 'Check it against the Journal.';
  return (
    <HelpBanner
      title="There may be nothing to oppose"
      message={`A later Journal seems to cancel this advertisement. ${advice} If it stands, the last day to oppose is still ${formatDay(alert.opposeBy)}.`}
      action={isOwner ? askExpert : undefined}
    />
  );
}
