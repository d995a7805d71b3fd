import type { Package } from '@mohar/domain/catalogue/contract';
import { governmentFeeNote } from '@mohar/domain/catalogue/wording';
import { formatRupees } from '@mohar/domain/india/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Divider, Row, SideIcon, Stack } from '@/components/common';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { PackageTerms } from './PackageCard';

/** A package to read about, where PackageCard is one to choose. */
export function PriceCard({ offer }: { offer: Package }): ReactNode {
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <SideIcon {...SERVICE_LOOKS[offer.serviceType]} size={44} />
        <Stack gap="xxs" grow>
          <AppText variant="strong">{offer.name}</AppText>
          <AppText variant="small" color="body">
            {offer.audience}
          </AppText>
        </Stack>
      </Row>
      <Stack gap="xxs">
        <AppText variant="heading" color="link">
          {formatRupees(offer.priceInr)}
        </AppText>
        <AppText variant="caption">{governmentFeeNote(offer.govFeeInr)}</AppText>
      </Stack>
      <Divider />
      <PackageTerms offer={offer} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
