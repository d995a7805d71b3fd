import type { Package } from '@mohar/domain/catalogue/contract';
import {
  atFeeTier,
  dependsOnOwner,
  ownAudience,
  soldDirectly,
  soldLater,
} from '@mohar/domain/catalogue/price-list';
import { formatRupees } from '@mohar/domain/india/money';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Divider,
  EmptyState,
  Grid,
  Icon,
  Row,
  Sheet,
  SplitRow,
  Stack,
  Touchable,
} from '@/components/common';
import { TOUCH_TARGET } from '@/constants/layout';
import type { FeeTierChoice } from '@/hooks/useFeeTier';
import { FeeTierSwitch } from './FeeTierSwitch';
import { Fold } from './Fold';
import { PackageCard } from './PackageCard';
import { PriceAndTerms, PriceCard } from './PriceCard';

function PriceRow({ offer }: { offer: Package }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const price = (
    <Row gap="xs">
      <AppText variant="strong" color="link">
        {formatRupees(offer.priceInr)}
      </AppText>
      <Icon name="chevron-forward" size={18} />
    </Row>
  );
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.row}>
        <SplitRow minWidth={130} end={price}>
          <AppText variant="small" grow>
            {offer.name}
          </AppText>
        </SplitRow>
      </Touchable>
      {isOpen && (
        <Sheet title={offer.name} onClose={() => setOpen(false)}>
          <AppText color="body">{offer.audience}</AppText>
          <PriceAndTerms offer={offer} />
        </Sheet>
      )}
    </>
  );
}

interface Props {
  catalogue: Package[];
  choice: FeeTierChoice;
  /** Left out where packages are only read about. */
  picking?: { chosenId: string | undefined; onPick: (offer: Package) => unknown };
}

/** A service's packages for one kind of owner: cards for those to start with, and the rest folded away. */
export function PriceList({ catalogue, choice, picking }: Props): ReactNode {
  const { service, feeTier } = choice;
  const direct = soldDirectly(service, catalogue);
  const shown = atFeeTier(direct, feeTier);
  return (
    <>
      {shown.length > 0 && (
        <Stack role={picking ? 'radiogroup' : 'group'} aria-label={say('checkout.packages')}>
          <Grid minWidth={340} maxColumns={2} gap="lg">
            {shown.map((offer) =>
              picking ? (
                <PackageCard
                  key={offer.id}
                  offer={offer}
                  audience={ownAudience(offer, direct)}
                  selected={offer.id === picking.chosenId}
                  onPress={() => picking.onPick(offer)}
                />
              ) : (
                <PriceCard key={offer.id} offer={offer} audience={ownAudience(offer, direct)} />
              ),
            )}
          </Grid>
        </Stack>
      )}
      {shown.length === 0 && service !== 'renewal' && (
        <EmptyState
          icon="pricetags-outline"
          title={say('door.prices.none')}
          message={say('door.prices.none.message')}
        />
      )}
      {soldLater(service, catalogue).map(({ title, offers }, at) => (
        <Fold key={service + title} title={title} startsOpen={service === 'renewal' && at === 0}>
          {!dependsOnOwner(direct) && <FeeTierSwitch offers={offers} {...choice} />}
          {atFeeTier(offers, feeTier).map((offer) => (
            <Fragment key={offer.id}>
              <Divider />
              <PriceRow offer={offer} />
            </Fragment>
          ))}
        </Fold>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
