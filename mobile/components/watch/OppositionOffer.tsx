import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import { classesToOppose, mayBeCancelled } from '@mohar/domain/watch/opposition';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useOppositionPackage } from '@/hooks/useAlerts';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';
import { CancelledAdvertisement } from './CancelledAdvertisement';

export function OppositionOffer({ alert }: { alert: AlertDetail }): ReactNode {
  const offer = useOppositionPackage();
  const isOwner = useMay('instruct');
  if (alert.isWithdrawn) return <Notice tone="grey" message={say('alerts.withdrawn.explained')} />;
  if (!alert.opposeBy) return null;
  const { opposeBy } = alert;
  if (classesToOppose(alert).length === 0) {
    if (alert.isOpposed) return null;
    return (
      <Notice
        tone="grey"
        icon="time-outline"
        title={say('opposing.ended', { opposeBy })}
        message={isOwner ? say('opposing.endedHint') : null}
      />
    );
  }
  const canBuy = isOwner && offer;
  const oppose = (): void => navigate('Oppose', { alertId: alert.id });
  if (mayBeCancelled(alert)) {
    return (
      <>
        <CancelledAdvertisement alert={alert} />
        {canBuy && <Button label={say('opposing.anyway')} variant="text" onPress={oppose} />}
      </>
    );
  }
  const label = alert.isOpposed ? say('opposing.anotherClass') : say('opposing.this');
  return (
    <SectionCard {...TRACK_LOOKS.opposition} title={say('opposing.offer.title', { opposeBy })}>
      <AppText color="body">
        {canBuy ? say('opposing.offer.priced', { price: offer.priceInr }) : say('opposing.offer.fixed')}
      </AppText>
      {canBuy && <Button label={label} variant="outlined" compact onPress={oppose} />}
    </SectionCard>
  );
}
