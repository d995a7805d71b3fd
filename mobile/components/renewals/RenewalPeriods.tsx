import type { Day } from '@mohar/domain/india/dates';
import type { RenewalStanding } from '@mohar/domain/renewals/standing';
import { describePeriods } from '@mohar/domain/renewals/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Grid, Stack } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useIsCramped } from '@/hooks/useIsCramped';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { toneOf } from '@/lib/renewals/looks';

/** The three periods in which a term can be paid for, with today's lit. */
export function RenewalPeriods({ standing, today }: { standing: RenewalStanding; today: Day }): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const tone = toneOf(standing, today);
  const lit = { backgroundColor: useTheme().tones[tone].ink };
  return (
    <Grid gap={isCramped ? 'md' : 'xs'} minWidth={0} maxColumns={isCramped ? 1 : 3}>
      {describePeriods(standing).map(({ period, name, until }) => {
        const isNow = period === standing.period;
        return (
          <Stack key={period} gap="xxs">
            <View style={[styles.bar, isNow && lit]} />
            <AppText variant="label" weight="semibold" tone={isNow ? tone : undefined}>
              {name}
            </AppText>
            <AppText variant="caption">
              {say('renewals.period.until', {
                isNow: String(isNow),
                gap: isCramped ? ' ' : '\n',
                day: until,
              })}
            </AppText>
          </Stack>
        );
      })}
    </Grid>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 5, marginBottom: space.xs, borderRadius: radius.round, backgroundColor: colors.divider },
}));
