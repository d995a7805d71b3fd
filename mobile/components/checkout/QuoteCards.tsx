import { feeRows, PURE_AGENT_AUTHORITY } from '@mohar/domain/invoices/gst';
import type { Quote } from '@mohar/domain/orders/contract';
import type { ReactNode } from 'react';
import { AppText, Facts, Notice, PriceRows, SectionCard } from '@/components/common';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { returnToDraft } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { BillingCard } from './BillingCard';

const LONGEST_HALF_WIDTH_FACT = 32;

/** `locked` while the payment page is open, since a change then would cancel the order being paid. */
export function QuoteCards({
  draft,
  quote,
  locked,
}: {
  draft: Draft;
  quote: Quote;
  locked: boolean;
}): ReactNode {
  const { packageName, summary, warning, fees, lastBilling } = quote;
  const edit = { label: 'Edit', 'aria-label': 'Edit details', onPress: () => returnToDraft(draft) };
  return (
    <>
      {warning ? <Notice tone="amber" title="Before you pay" message={warning} /> : null}
      <SectionCard
        {...SERVICE_LOOKS[draft.service]}
        title="Order summary"
        hint={packageName}
        action={draft.grants === 'filing' && !locked ? edit : undefined}
        stripe
      >
        {summary.length > 0 && (
          <Facts
            facts={summary.map((fact) => ({ wide: fact.value.length > LONGEST_HALF_WIDTH_FACT, ...fact }))}
          />
        )}
      </SectionCard>
      <SectionCard title="Fee breakdown" icon="rupee" tone="green">
        <PriceRows rows={feeRows(fees)} total={{ label: 'Total', paise: fees.amountInr }} />
        {fees.govFeeInr > 0 && <AppText variant="caption">{PURE_AGENT_AUTHORITY}</AppText>}
      </SectionCard>
      <BillingCard draft={draft} lastBilling={lastBilling} locked={locked} />
    </>
  );
}
