import { conflict } from '@mohar/domain/contract/refusal';
import type { DocketOnMatter } from '@mohar/domain/docket/matter-part';
import { lastDayOfQuote } from '@mohar/domain/docket/quotes';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, confirm, Row, SectionCard } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDropOffer } from '@/hooks/useDocket';
import { useStartPurchase } from '@/hooks/useStartPurchase';

export function AddOnOffers({
  matter,
  onlyQuotes,
}: {
  matter: MatterDetail;
  onlyQuotes?: boolean;
}): ReactNode {
  return matter.docket.offers
    .filter(({ quote }) => quote || !onlyQuotes)
    .map((offered) => <OfferCard key={offered.id} matter={matter} offered={offered} />);
}

function OfferCard({
  matter,
  offered,
}: {
  matter: MatterDetail;
  offered: DocketOnMatter['offers'][number];
}): ReactNode {
  const isExpert = useIsStaff();
  const catalogue = useCatalogue();
  const startPurchase = useStartPurchase();
  const drop = useDropOffer();
  const price = offered.priceInr;
  const pitch = offered.quote ? say('quotes.yours') : say('docket.offer.pitch');
  const dropping = isExpert ? 'withdraw' : 'decline';
  const dropLabel = say(`docket.offer.${dropping}`);

  async function buy(): Promise<void> {
    const offer =
      offered.quote ??
      (await catalogue.refetch({ throwOnError: true })).data?.find(({ id }) => id === offered.packageId);
    if (!offer) throw conflict('off_sale', say('docket.offer.offSale'));
    await startPurchase({ offer, intake: { matterId: matter.id }, title: matter.title });
  }

  async function askToDrop(): Promise<void> {
    const message = say(`docket.offer.${dropping}.message`);
    if (await confirm({ title: say(`docket.offer.${dropping}.title`), message, confirmLabel: dropLabel }))
      await drop.mutateAsync({ params: { matterId: matter.id, offerId: offered.id } });
  }

  return (
    <SectionCard
      title={offered.name}
      hint={isExpert ? say('docket.offer.unpaid', { price }) : pitch}
      icon="add-circle-outline"
      tone="orange"
      stripe
    >
      {offered.note ? <AppText color="body">{offered.note}</AppText> : null}
      {offered.quote && (
        <AppText variant="caption">
          {say('quotes.holds', { lastDay: lastDayOfQuote(offered.offeredAt) })}
        </AppText>
      )}
      <Row gap="sm" wrap>
        {!isExpert && (
          <Button label={say('docket.addOn.buy', { price })} variant="accent" compact onPress={buy} />
        )}
        <Button label={dropLabel} variant="outlined" compact onPress={askToDrop} />
      </Row>
    </SectionCard>
  );
}
