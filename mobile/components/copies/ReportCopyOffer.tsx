import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';
import { COPY_LOOK } from './looks';

/** An application in the Journal is usually opposed instead, so there the offer is only a link. */
export function ReportCopyOffer({ alert }: { alert: AlertDetail }): ReactNode {
  const onPress = (): void => navigate('ReportCopy', { alertId: alert.id });
  if (!useMay('instruct') || alert.isWithdrawn) return null;
  if (alert.opposeBy) return <Button label={say('copies.report.inUse')} variant="text" onPress={onPress} />;
  return (
    <SectionCard {...COPY_LOOK} title={say('copies.report.alert')}>
      <AppText color="body">{say('copies.report.alertHint')}</AppText>
      <Button label={say('copies.report.this')} variant="outlined" compact onPress={onPress} />
    </SectionCard>
  );
}
