import type { Package } from '@mohar/domain/catalogue/contract';
import { governmentFeeNote } from '@mohar/domain/catalogue/wording';
import { formatRupees } from '@mohar/domain/india/money';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, ChoiceCard, Icon, type IconName, Row, Stack } from '@/components/common';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { useTheme } from '@/hooks/useTheme';

export function PackageCard({
  offer,
  audience = offer.audience,
  selected,
  onPress,
}: {
  offer: Package;
  audience?: string | null;
  selected: boolean;
  onPress: () => unknown;
}): ReactNode {
  return (
    <ChoiceCard
      {...SERVICE_LOOKS[offer.serviceType]}
      title={offer.name}
      description={audience}
      trailing={formatRupees(offer.priceInr)}
      tag={governmentFeeNote(offer.govFeeInr)}
      selected={selected}
      onPress={onPress}
    >
      <PackageTerms offer={offer} onNavy={selected} />
    </ChoiceCard>
  );
}

export function PackageTerms({
  offer,
  onNavy,
}: {
  offer: Pick<Package, 'inclusions' | 'exclusions'>;
  onNavy?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const plain = onNavy ? 'onHeader' : 'body';
  const faint = onNavy ? 'onHeaderMuted' : 'muted';
  const list = (
    terms: string[],
    icon: IconName,
    iconColor: string,
    color: typeof plain | typeof faint,
  ): ReactNode =>
    terms.map((term) => (
      <Row key={term} gap="sm" align="flex-start">
        <Icon name={icon} size={18} color={iconColor} />
        <AppText variant="small" color={color} grow>
          {term}
        </AppText>
      </Row>
    ));
  return (
    <>
      {offer.inclusions.length > 0 && (
        <Stack gap="xs">
          {list(offer.inclusions, 'checkmark', onNavy ? colors.accentBright : colors.success, plain)}
        </Stack>
      )}
      {offer.exclusions.length > 0 && (
        <Stack gap="xs">
          <AppText variant="overline" color={faint}>
            {say('checkout.notIncluded')}
          </AppText>
          {list(offer.exclusions, 'close', colors[faint], faint)}
        </Stack>
      )}
    </>
  );
}
