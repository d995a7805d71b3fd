import { formatInstant } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import type { Payment, SpendingSummary } from '@mohar/domain/spending/contract';
import { financialYearLabel } from '@mohar/domain/spending/financial-year';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect } from 'react';
import { Button, ListScreen, Pills } from '@/components/common';
import { listedAt, PaymentRow } from '@/components/spending/PaymentRow';
import { PaymentSheet } from '@/components/spending/PaymentSheet';
import { RefundsAcrossYears } from '@/components/spending/RefundsAcrossYears';
import { YearSummary } from '@/components/spending/YearSummary';
import { useMay } from '@/hooks/useAccess';
import { useShareYearPack, useSpending } from '@/hooks/useSpending';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

function monthHeading(payment: Payment, summary: SpendingSummary): string {
  const at = listedAt(payment, summary.year);
  const firstDay = formatInstant(at, 'YYYY-MM-01');
  const total = summary.months.find(({ month }) => month === firstDay)?.totalInr;
  return `${formatInstant(at, 'MMMM YYYY')}${total ? ` · ${formatRupees(total)}` : ''}`;
}

export default function SpendingScreen({
  route: { params },
  navigation,
}: ScreenProps<'Spending'>): ReactNode {
  const mayBuy = useMay('buy');
  const chosenYear = Number(params?.year) || undefined;
  const open = (orderId?: string): void => navigation.setParams({ orderId });
  // The pills come from the latest year's reply, so they stay when another year cannot load.
  const latest = useSpending(undefined).data?.summary;
  const spending = useSpending(chosenYear === latest?.year ? undefined : chosenYear);
  const summary = spending.data?.summary;
  const sharePack = useShareYearPack();
  const opened = spending.items.find(({ id }) => id === params?.orderId);

  // A notice may name a payment that is further down the year's list.
  const isOutOfSight = params?.orderId && !opened && !spending.error;
  useEffect(() => {
    if (isOutOfSight) spending.loadMore();
  }, [isOutOfSight, spending]);

  return (
    <>
      <ListScreen
        title={say('screens.Spending')}
        subtitle={say('spending.subtitle')}
        query={spending}
        columns={1}
        header={
          latest && (
            <>
              {(latest.years.length > 1 || chosenYear !== undefined) && (
                <Pills
                  label={say('spending.years')}
                  options={latest.years.map((value) => ({ value, label: financialYearLabel(value) }))}
                  value={chosenYear ?? latest.year}
                  onChange={(year) => navigation.setParams({ year: String(year), orderId: undefined })}
                />
              )}
              {summary && spending.items.length > 0 && (
                <>
                  <YearSummary summary={summary} />
                  <RefundsAcrossYears summary={summary} />
                  <Button
                    label={say('spending.pack')}
                    icon="download-outline"
                    variant="outlined"
                    loading={sharePack.isPending}
                    onPress={() => sharePack.mutate(summary.year)}
                  />
                </>
              )}
            </>
          )
        }
        groupOf={summary && ((payment) => monthHeading(payment, summary))}
        renderItem={(payment) =>
          summary && <PaymentRow payment={payment} year={summary.year} onPress={() => open(payment.id)} />
        }
        empty={{
          icon: 'wallet-outline',
          title: say('spending.none'),
          message: say('spending.none.message'),
          action: mayBuy
            ? { label: say('spending.none.action'), onPress: () => navigate('Home') }
            : undefined,
        }}
      />
      {opened && <PaymentSheet payment={opened} onClose={() => open()} />}
    </>
  );
}
