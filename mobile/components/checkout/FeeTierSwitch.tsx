import type { Package } from '@mohar/domain/catalogue/contract';
import { FEE_TIERS } from '@mohar/domain/catalogue/kinds';
import { audienceOfTier, dependsOnOwner } from '@mohar/domain/catalogue/price-list';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Stack, Touchable } from '@/components/common';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import type { FeeTierChoice } from '@/hooks/useFeeTier';
import { useIsCramped } from '@/hooks/useIsCramped';
import { makeStyles } from '@/hooks/useTheme';

/** Asks who the owner is, if the price of any of these packages depends on it. */
export function FeeTierSwitch({
  offers,
  service,
  feeTier,
  onChange,
}: FeeTierChoice & { offers: Package[] }): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  if (!dependsOnOwner(offers)) return null;
  const question = say('checkout.packages.owner');
  const audience = audienceOfTier(offers, feeTier);
  return (
    <Stack gap="sm">
      <AppText variant="strong">{question}</AppText>
      <View role="radiogroup" aria-label={question} style={[styles.track, !isCramped && styles.level]}>
        {FEE_TIERS.map((each) => (
          <Touchable
            key={each}
            role="radio"
            aria-checked={each === feeTier}
            onPress={() => onChange(each)}
            style={[styles.side, !isCramped && styles.half, each === feeTier && styles.chosen]}
          >
            <AppText variant="label" color={each === feeTier ? 'onPrimary' : 'body'} center>
              {say('checkout.packages.owner.kind', { feeTier: each, service })}
            </AppText>
          </Touchable>
        ))}
      </View>
      {audience ? <AppText variant="caption">{audience}</AppText> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { padding: space.xs, borderRadius: radius.tile, backgroundColor: colors.sunken },
  level: { flexDirection: 'row' },
  side: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  half: { flex: 1 },
  chosen: { backgroundColor: colors.primary },
}));
