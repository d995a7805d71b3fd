import { formatRupees } from '@mohar/domain/india/money';
import type { SpendingSummary } from '@mohar/domain/spending/contract';
import { financialYearLabel } from '@mohar/domain/spending/financial-year';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, FigureTile, Grid, Row, Stack } from '@/components/common';
import { useResponsive } from '@/hooks/useResponsive';
import { MonthlyChart } from './MonthlyChart';

export function YearSummary({ summary }: { summary: SpendingSummary }): ReactNode {
  const { year, totalInr, govFeesInr, serviceFeesInr, orderCount, months } = summary;
  const total = (
    <Card aria-label={say('spending.total')} style={styles.total}>
      <Stack gap="xxs">
        <AppText variant="label" color="body">
          {say('spending.spentIn', { year: financialYearLabel(year) })}
        </AppText>
        <AppText variant="figure" weight="bold" color="link">
          {formatRupees(totalInr)}
        </AppText>
        <AppText variant="caption">
          {say('spending.orders', { count: orderCount, from: year, to: year + 1 })}
        </AppText>
      </Stack>
      {months.filter((month) => month.totalInr > 0).length > 1 && <MonthlyChart months={months} />}
    </Card>
  );
  const tiles = [
    <FigureTile
      key="government"
      icon="business-outline"
      tone="amber"
      label={say('spending.government')}
      value={formatRupees(govFeesInr)}
      hint={say('spending.government.hint')}
    />,
    <FigureTile
      key="service"
      icon="briefcase-outline"
      tone="green"
      label={say('spending.service')}
      value={formatRupees(serviceFeesInr)}
      hint={say('spending.service.hint')}
    />,
  ];
  return useResponsive().isDesktop ? (
    <Row align="stretch">
      <Stack style={styles.wide}>{total}</Stack>
      <Stack grow>{tiles}</Stack>
    </Row>
  ) : (
    <Stack>
      {total}
      <Grid>{tiles}</Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, wide: { flex: 2 } });
