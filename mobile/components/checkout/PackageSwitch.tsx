import type { Package } from '@mohar/domain/catalogue/contract';
import { governmentFeeNote } from '@mohar/domain/catalogue/wording';
import { formatRupees } from '@mohar/domain/india/money';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Row, SectionCard, StatusChip } from '@/components/common';
import { choiceOf, saveDraft } from '@/lib/drafts/drafts';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { PackageTerms } from './PackageCard';

export function PackageSwitch({ draftId, offer }: { draftId: string; offer: Package }): ReactNode {
  const { icon, tone } = SERVICE_LOOKS[offer.serviceType];
  return (
    <SectionCard icon={icon} tone={tone} title={offer.name} hint={offer.audience} stripe>
      <Row wrap gap="sm" justify="space-between">
        <AppText variant="title" weight="bold" color="link">
          {formatRupees(offer.priceInr)}
        </AppText>
        <StatusChip label={governmentFeeNote(offer.govFeeInr)} tone={tone} />
      </Row>
      <Button label={say('checkout.switchPackage')} onPress={() => saveDraft(draftId, choiceOf(offer))} />
      <PackageTerms offer={offer} />
    </SectionCard>
  );
}
