import type { Package } from '@mohar/domain/catalogue/contract';
import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import { MAX_BASKET_ITEMS } from '@mohar/domain/orders/contract';
import { nextToOrder } from '@mohar/domain/renewals/standing';
import { registrationName } from '@mohar/domain/renewals/wording';
import { isRight } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRenewalsIn } from '@/hooks/useRenewalsIn';
import { createDraft, type Draft } from '@/lib/drafts/drafts';

interface Props {
  draft: Draft;
  companions: Draft[];
}

/** What else this payment could cover. The package `dueId`, such as a patent's late charge, is put in unasked. */
export function BasketOffers({ draft, companions, dueId }: Props & { dueId: string | null }): ReactNode {
  const catalogue = useCatalogue().data ?? [];
  const lacks = (offer: Package | undefined): offer is Package =>
    offer !== undefined && !companions.some(({ packageId }) => packageId === offer.id);

  const due = catalogue.find(({ id }) => id === dueId);
  const addDue = useEffectEvent(() => lacks(due) && !draft.orderId && createDraft(due, { partOf: draft.id }));
  useEffect(() => void addDue(), [due?.id]);

  if (draft.grants === 'renewal')
    return <OtherRenewals draft={draft} companions={companions} catalogue={catalogue} />;
  const watch = pickPackage(catalogue, { grants: 'watch', variant: 'year' });
  const canBeWatched = draft.grants === 'filing' && isRight(draft.service) && RIGHTS[draft.service].watchedAs;
  if (!canBeWatched || !lacks(watch)) return null;
  return (
    <Button
      variant="text"
      icon="eye-outline"
      label={say('basket.addWatch', { price: watch.priceInr })}
      onPress={() => createDraft(watch, { partOf: draft.id })}
    />
  );
}

function OtherRenewals({ draft, companions, catalogue }: Props & { catalogue: Package[] }): ReactNode {
  const [overdue, open] = [useRenewalsIn('overdue').data, useRenewalsIn('open').data];
  if (!overdue || !open) return null;
  const chosen = [draft, ...companions].map(({ intake }) => intake.registrationId);
  const others = [...overdue.items, ...open.items]
    .filter(({ id, isMuted }) => !isMuted && !chosen.includes(id))
    .flatMap((registration) => {
      const { variant, runsFrom } = nextToOrder(registration, registration.underWay, open.today) ?? {};
      const offer = variant && pickPackage(catalogue, { grants: 'renewal', variant });
      const intake = { registrationId: registration.id, runsFrom };
      // A fee that depends on the owner needs its own question.
      return offer && !offer.feeTier ? { offer, intake, title: registrationName(registration) } : [];
    })
    .slice(0, MAX_BASKET_ITEMS - chosen.length);
  if (others.length === 0) return null;
  const addAll = (): Promise<Draft[]> =>
    Promise.all(others.map(({ offer, ...content }) => createDraft(offer, { ...content, partOf: draft.id })));
  return (
    <Button
      variant="outlined"
      icon="refresh"
      label={say('basket.addRenewals', { count: others.length })}
      onPress={addAll}
    />
  );
}
