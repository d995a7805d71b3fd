import { feeRows } from '@mohar/domain/invoices/gst';
import type { BasketQuote } from '@mohar/domain/orders/contract';
import { listed } from '@mohar/domain/wording/compose';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { BillingCard } from '@/components/checkout/BillingCard';
import { PackageTerms } from '@/components/checkout/PackageCard';
import { AppText, Divider, Facts, Notice, PriceRows, SectionCard, Stack } from '@/components/common';
import { RiskWarning } from '@/components/nameCheck/LiveRisk';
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

function classesOf(parts: Draft[]): { title: string; goods: string }[] {
  const classes = new Map<number, { title: string; goods: string }>();
  for (const part of parts) {
    const niceClass = Number(part.intake.niceClass);
    const title = classes.has(niceClass) ? say('brands.bothMarks', { niceClass }) : nameOfPart(part);
    classes.set(niceClass, { title, goods: String(part.intake.description) });
  }
  return [...classes.values()];
}

/** A brand's applications for a last look, with what they have in common said once. */
export function BrandOrder({ brand, parts, basket, locked }: Props): ReactNode {
  const quotes = parts.map((part) => ({ part, ...basket.items.find(({ draftId }) => draftId === part.id) }));
  const priced = quotes.flatMap(({ part, quote }) => (quote ? { part, ...quote } : []));
  const [first] = priced;
  const warning = [...new Set(priced.flatMap((each) => each.warning?.split('\n') ?? []))].join('\n');
  const edit = {
    label: say('checkout.edit'),
    'aria-label': say('checkout.editDetails'),
    onPress: () => returnToDraft(brand),
  };
  const isCommon = ({ label, value }: { label: string; value: string }): boolean =>
    priced.every(({ summary }) => summary.some((fact) => fact.label === label && fact.value === value));
  return (
    <>
      {[...new Set(quotes.flatMap(({ refusal }) => refusal?.message ?? []))].map((message) => {
        const marks = quotes.flatMap(({ part, refusal }) =>
          refusal?.message === message ? nameOfPart(part) : [],
        );
        return (
          <Notice
            key={message}
            tone="amber"
            title={say('brands.checkout.refused', { marks: listed(marks), count: marks.length })}
            message={message}
            action={locked ? undefined : edit}
          />
        );
      })}
      {first && (
        <>
          <RiskWarning typed={priced.map(({ part }) => part.intake)} />
          {warning ? <Notice tone="amber" title={say('checkout.warning')} message={warning} /> : null}
          <SectionCard
            {...SERVICE_LOOKS.trademark}
            title={say('brands.total', { count: priced.length })}
            hint={first.packageName}
            action={locked ? undefined : edit}
            stripe
          >
            {classesOf(priced.map(({ part }) => part)).map(({ title, goods }) => (
              <Stack key={title} gap="xxs">
                <AppText variant="strong">{title}</AppText>
                <AppText variant="caption">{goods}</AppText>
              </Stack>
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
