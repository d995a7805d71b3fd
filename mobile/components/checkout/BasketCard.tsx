import { formatRupees } from '@mohar/domain/india/money';
import type { BasketQuote } from '@mohar/domain/orders/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, IconButton, Notice, PriceRows, SectionCard, SplitRow, Stack } from '@/components/common';
import { usePackageNames } from '@/hooks/useCatalogue';
import { discardPart } from '@/lib/drafts/brandDrafts';
import type { Draft } from '@/lib/drafts/drafts';

interface Props {
  drafts: Draft[];
  quote: BasketQuote;
  /** A payment is on its way. */
  locked: boolean;
}

export function BasketCard({ drafts, quote: { items, amountInr }, locked }: Props): ReactNode {
  const packageNameOf = usePackageNames();
  return (
    <SectionCard
      title={say('basket.title')}
      hint={say('basket.hint')}
      icon="receipt-outline"
      tone="blue"
      stripe
    >
      {drafts.map((draft) => {
        const { quote, refusal } = items.find(({ draftId }) => draftId === draft.id) ?? {};
        const name = draft.title ?? packageNameOf(draft);
        const remove = (): Promise<void> => discardPart(draft);
        if (refusal)
          return (
            <Notice
              key={draft.id}
              tone="amber"
              title={say('basket.leftOut', { name })}
              message={refusal.message}
              action={locked ? undefined : { label: say('basket.dismiss'), onPress: remove }}
            />
          );
        return (
          quote && (
            <SplitRow
              key={draft.id}
              end={
                draft.partOf &&
                !locked && <IconButton icon="close" label={say('basket.remove', { name })} onPress={remove} />
              }
            >
              <Stack gap="xxs" grow>
                <AppText variant="strong">{name}</AppText>
                <AppText variant="caption">
                  {[draft.title && quote.packageName, formatRupees(quote.fees.amountInr)]
                    .filter(Boolean)
                    .join(' · ')}
                </AppText>
                {draft.partOf && quote.warning ? <Notice tone="amber" message={quote.warning} /> : null}
              </Stack>
            </SplitRow>
          )
        );
      })}
      <PriceRows rows={[]} total={{ label: say('basket.total'), paise: amountInr }} />
    </SectionCard>
  );
}
