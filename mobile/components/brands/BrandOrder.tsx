import { formatRupees } from '@mohar/domain/india/money';
import { feeRows } from '@mohar/domain/invoices/gst';
import type { BasketQuote } from '@mohar/domain/orders/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { BillingCard } from '@/components/checkout/BillingCard';
import { PackageTerms } from '@/components/checkout/PackageCard';
import {
  AppText,
  Divider,
  Facts,
  Notice,
  PriceRows,
  SectionCard,
  SplitRow,
  Stack,
} from '@/components/common';
import { LiveRisk } from '@/components/nameCheck/LiveRisk';
import { nameOfPart } from '@/lib/drafts/brandDrafts';
import { returnToDraft } from '@/lib/drafts/draftActions';
import type { Draft } from '@/lib/drafts/drafts';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

interface Props {
  brand: Draft;
  parts: Draft[];
  basket: BasketQuote;
  /** The payment page is open. */
  locked: boolean;
}

/** A brand's applications for a last look, with what they have in common said once. */
export function BrandOrder({ brand, parts, basket, locked }: Props): ReactNode {
  const quotes = parts.map((part) => ({ part, ...basket.items.find(({ draftId }) => draftId === part.id) }));
  const priced = quotes.flatMap(({ part, quote }) => (quote ? { part, ...quote } : []));
  const [first] = priced;
  const edit = {
    label: say('checkout.edit'),
    'aria-label': say('checkout.editDetails'),
    onPress: () => returnToDraft(brand),
  };
  const isCommon = ({ label, value }: { label: string; value: string }): boolean =>
    priced.every(({ summary }) => summary.some((fact) => fact.label === label && fact.value === value));
  return (
    <>
      {quotes.map(
        ({ part, refusal }) =>
          refusal && (
            <Notice
              key={part.id}
              tone="amber"
              title={say('brands.checkout.refused', { mark: nameOfPart(part) })}
              message={refusal.message}
              action={locked ? undefined : edit}
            />
          ),
      )}
      {first && (
        <>
          <LiveRisk typed={first.part.intake} onlyWarns />
          {first.warning ? <Notice tone="amber" message={first.warning} /> : null}
          <SectionCard
            {...SERVICE_LOOKS.trademark}
            title={say('brands.total', { count: priced.length })}
            hint={first.packageName}
            action={locked ? undefined : edit}
            stripe
          >
            {priced.map(({ part, fees }) => (
              <SplitRow
                key={part.id}
                align="flex-start"
                end={<AppText weight="medium">{formatRupees(fees.amountInr)}</AppText>}
              >
                <Stack gap="xxs" grow>
                  <AppText variant="strong">{nameOfPart(part)}</AppText>
                  <AppText variant="caption">{String(part.intake.description)}</AppText>
                </Stack>
              </SplitRow>
            ))}
            <PriceRows rows={[]} total={{ label: say('basket.total'), paise: basket.amountInr }} />
            <Divider />
            <Facts facts={first.summary.filter(isCommon)} />
          </SectionCard>
          <SectionCard title={say('checkout.fees')} icon="rupee" tone="green">
            <PriceRows
              rows={feeRows(first.fees)}
              total={{ label: say('brands.checkout.each'), paise: first.fees.amountInr }}
            />
            <AppText variant="caption">{say('checkout.fees.authority')}</AppText>
            <PackageTerms offer={{ inclusions: [], exclusions: first.exclusions }} />
          </SectionCard>
          <BillingCard draft={brand} lastBilling={first.lastBilling} locked={locked} />
        </>
      )}
    </>
  );
}
