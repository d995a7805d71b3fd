import { formatInstant } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import type { Payment, SpendingSummary } from '@mohar/domain/spending/contract';
import { financialYearLabel } from '@mohar/domain/spending/financial-year';
import { type ReactNode, useState } from 'react';
import { Button, ListScreen, Pills } from '@/components/common';
import { PaymentRow } from '@/components/spending/PaymentRow';
import { PaymentSheet } from '@/components/spending/PaymentSheet';
import { YearSummary } from '@/components/spending/YearSummary';
import { useShareYearPack, useSpending } from '@/hooks/useSpending';
import { navigate } from '@/lib/navigation/navigate';

function monthHeading({ paidAt }: Payment, summary: SpendingSummary | undefined): string {
  const firstDay = formatInstant(paidAt, 'YYYY-MM-01');
  const total = summary?.months.find(({ month }) => month === firstDay)?.totalInr;
  return `${formatInstant(paidAt, 'MMMM YYYY')}${total ? ` · ${formatRupees(total)}` : ''}`;
}

export default function SpendingScreen(): ReactNode {
  const [chosenYear, setChosenYear] = useState<number>();
  const [openId, setOpenId] = useState<string>();
  // The pills come from the latest year's reply, so they stay when another year cannot load.
  const latest = useSpending(undefined).data?.summary;
  const spending = useSpending(chosenYear === latest?.year ? undefined : chosenYear);
  const summary = spending.data?.summary;
  const sharePack = useShareYearPack();
  const opened = spending.items.find(({ id }) => id === openId);

  return (
    <>
      <ListScreen
        title="Spending"
        subtitle="Your payments and invoices"
        query={spending}
        columns={1}
        header={
          latest && (
            <>
              <Pills
                label="Financial year"
                options={latest.years.map((value) => ({ value, label: financialYearLabel(value) }))}
                value={chosenYear ?? latest.year}
                onChange={setChosenYear}
              />
              {summary && spending.items.length > 0 && (
                <>
                  <YearSummary summary={summary} />
                  <Button
                    label="All invoices for your accountant"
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
        groupOf={(payment) => monthHeading(payment, summary)}
        renderItem={(payment) => <PaymentRow payment={payment} onPress={() => setOpenId(payment.id)} />}
        empty={{
          icon: 'wallet-outline',
          title: 'Nothing spent this year',
          message: 'Each payment appears here with its invoice.',
          action: { label: 'See the services', onPress: () => navigate('Home') },
        }}
      />
      {opened && <PaymentSheet payment={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
