import { formatDay } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import type { SpendingSummary } from '@mohar/domain/spending/contract';
import { listed } from '@mohar/domain/wording/compose';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Row, Stack } from '@/components/common';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';

const TALLEST_BAR = 112;
const SHORTEST_BAR = 4;

export function MonthlyChart({ months }: Pick<SpendingSummary, 'months'>): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  const peak = months.reduce((highest, month) => (month.totalInr >= highest.totalInr ? month : highest));
  if (peak.totalInr === 0) return null;
  const ticks = say(isWide ? 'spending.chart.months' : 'spending.chart.initials').split(',');
  const spoken = months
    .filter(({ totalInr }) => totalInr > 0)
    .map(({ month, totalInr }) => `${formatDay(month, 'MMMM')} ${formatRupees(totalInr)}`);

  return (
    <Stack gap="sm">
      <Row
        gap="xs"
        align="flex-end"
        accessible
        role="img"
        aria-label={say('spending.chart', { months: listed(spoken, 'commas') })}
      >
        {months.map(({ month, totalInr }) => (
          <Stack key={month} gap="xs" align="center" grow>
            <View
              style={[
                styles.bar,
                totalInr > 0 && styles.spent,
                month === peak.month && styles.peak,
                { height: Math.max(SHORTEST_BAR, (TALLEST_BAR * totalInr) / peak.totalInr) },
              ]}
            />
            <AppText variant="caption" numberOfLines={1}>
              {ticks[Number(formatDay(month, 'M')) - 1]}
            </AppText>
          </Stack>
        ))}
      </Row>
      <Row gap="sm">
        <View style={[styles.key, styles.peak]} />
        <AppText variant="caption" grow>
          {say('spending.chart.peak', { amount: peak.totalInr, month: formatDay(peak.month, 'MMMM') })}
        </AppText>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { width: '72%', maxWidth: 30, borderRadius: 5, backgroundColor: colors.divider },
  spent: { backgroundColor: colors.link },
  peak: { backgroundColor: colors.accentBright },
  key: { width: 10, height: 10, borderRadius: 3 },
}));
