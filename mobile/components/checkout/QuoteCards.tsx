import { feeRows } from '@mohar/domain/invoices/gst';
import type { Quote } from '@mohar/domain/orders/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Facts, Notice, PriceRows, SectionCard } from '@/components/common';
import { RiskWarning } from '@/components/nameCheck/LiveRisk';
import { returnToDraft } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { BillingCard } from './BillingCard';
import { PackageTerms } from './PackageCard';

const LONGEST_HALF_WIDTH_FACT = 32;

/** `locked` while a payment is on its way, since a change then would cancel the order being paid. */
export function QuoteCards({
  draft,
  quote,
  locked,
}: {
  draft: Draft;
  quote: Quote;
  locked: boolean;
}): ReactNode {
  const { packageName, summary, warning, fees, exclusions, lastBilling } = quote;
  const edit = {
    label: say('checkout.edit'),
    'aria-label': say('checkout.editDetails'),
    onPress: () => returnToDraft(draft),
  };
  return (
    <>
      {draft.grants === 'filing' && <RiskWarning typed={[draft.intake]} />}
      {warning ? <Notice tone="amber" title={say('checkout.warning')} message={warning} /> : null}
      <SectionCard
        {...SERVICE_LOOKS[draft.service]}
        title={say('checkout.summary')}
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
      <SectionCard title={say('checkout.fees')} icon="rupee" tone="green">
        <PriceRows
          rows={feeRows(fees)}
          total={{ label: say('checkout.fees.total'), paise: fees.amountInr }}
        />
        {fees.govFeeInr > 0 && <AppText variant="caption">{say('checkout.fees.authority')}</AppText>}
        <PackageTerms offer={{ inclusions: [], exclusions }} />
      </SectionCard>
      <BillingCard draft={draft} lastBilling={lastBilling} locked={locked} />
    </>
  );
}
