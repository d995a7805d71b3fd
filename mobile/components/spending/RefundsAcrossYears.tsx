import type { SpendingSummary } from '@mohar/domain/spending/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { PriceRows, SectionCard } from '@/components/common';

/** Leads from what was spent to what the year's papers add up to, when a refund sets them apart. */
export function RefundsAcrossYears({ summary }: { summary: SpendingSummary }): ReactNode {
  const refunds = [
    { label: say('spending.refundedLater'), paise: summary.refundedLaterInr },
    { label: say('spending.refundsOfEarlier'), paise: -summary.refundsOfEarlierInr },
  ].filter(({ paise }) => paise);
  if (refunds.length === 0) return null;
  return (
    <SectionCard
      icon="swap-horizontal"
      tone="violet"
      title={say('spending.acrossYears.title')}
      hint={say('spending.acrossYears.hint')}
    >
      <PriceRows
        rows={[{ label: say('spending.spent'), paise: summary.totalInr }, ...refunds]}
        total={{ label: say('spending.papersTotal'), paise: summary.papersTotalInr }}
      />
    </SectionCard>
  );
}
