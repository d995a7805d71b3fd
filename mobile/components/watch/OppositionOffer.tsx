import { formatDay } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import { classesToOppose, mayBeCancelled } from '@mohar/domain/watch/opposition';
import type { ReactNode } from 'react';
import { Button, HelpBanner, Notice } from '@/components/common';
import { useOppositionPackage } from '@/hooks/useAlerts';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import { CancelledAdvertisement } from './CancelledAdvertisement';

export function OppositionOffer({ alert }: { alert: AlertDetail }): ReactNode {
  const offer = useOppositionPackage();
  const isOwner = useUser().role === 'applicant';
  if (!alert.opposeBy) return null;
  const lastDay = formatDay(alert.opposeBy);
  if (classesToOppose(alert).length === 0) {
    if (alert.isOpposed) return null;
    return (
      <Notice
        tone="grey"
        icon="time-outline"
        title={`The time to oppose ended on ${lastDay}`}
        message={isOwner ? 'Ask your expert what else can be done.' : null}
      />
    );
  }
  const canBuy = isOwner && offer;
  const oppose = (): void => navigate('Oppose', { alertId: alert.id });
  if (mayBeCancelled(alert)) {
    return (
      <>
        <CancelledAdvertisement alert={alert} />
        {canBuy && <Button label="Oppose anyway" variant="text" onPress={oppose} />}
      </>
    );
  }
  const price = canBuy ? ` We draft and file the notice for ${formatRupees(offer.priceInr)} a class.` : '';
  const label = alert.isOpposed ? 'Oppose another class' : 'Oppose this mark';
  return (
    <HelpBanner
      icon="hand-left-outline"
      title={`Last day to oppose: ${lastDay}`}
      message={`The Registry cannot extend it.${price}`}
      action={canBuy ? { label, onPress: oppose } : undefined}
    />
  );
}
