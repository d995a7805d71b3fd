import type { Package } from '@mohar/domain/catalogue/contract';
import { governmentFeeNote } from '@mohar/domain/catalogue/wording';
import { formatRupees } from '@mohar/domain/india/money';
import type { ReactNode } from 'react';
import { type Action, AppText, Button, Row, SectionCard, StatusChip } from '@/components/common';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { PackageTerms } from './PackageCard';

interface Props {
  offer: Package;
  action?: Action;
}

export function PriceAndTerms({ offer, action }: Props): ReactNode {
  return (
    <>
      <Row wrap gap="sm" justify="space-between">
        <AppText variant="title" weight="bold" color="link">
          {formatRupees(offer.priceInr)}
        </AppText>
        <StatusChip label={governmentFeeNote(offer.govFeeInr)} tone={SERVICE_LOOKS[offer.serviceType].tone} />
      </Row>
      {action && <Button {...action} />}
      <PackageTerms offer={offer} />
    </>
  );
}

/** A package to read about, where PackageCard is one to choose. */
export function PriceCard({ audience, ...props }: Props & { audience: string | null }): ReactNode {
  const { serviceType, name } = props.offer;
  return (
    <SectionCard {...SERVICE_LOOKS[serviceType]} title={name} hint={audience ?? undefined} stripe>
      <PriceAndTerms {...props} />
    </SectionCard>
  );
}
