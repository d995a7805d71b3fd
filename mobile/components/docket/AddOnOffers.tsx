import { conflict } from '@mohar/domain/contract/refusal';
import type { DocketOnMatter } from '@mohar/domain/docket/matter-part';
import { formatRupees } from '@mohar/domain/india/money';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { AppText, Button, confirm, Row, SectionCard } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDropOffer } from '@/hooks/useDocket';
import { useUser } from '@/hooks/useSession';
import { useStartPurchase } from '@/hooks/useStartPurchase';

export function AddOnOffers({ matter }: { matter: MatterDetail }): ReactNode {
  return matter.docket.offers.map((offered) => (
    <OfferCard key={offered.id} matter={matter} offered={offered} />
  ));
}

function OfferCard({
  matter,
  offered,
}: {
  matter: MatterDetail;
  offered: DocketOnMatter['offers'][number];
}): ReactNode {
  const isExpert = useUser().role === 'expert';
  const catalogue = useCatalogue();
  const startPurchase = useStartPurchase();
  const drop = useDropOffer();
  const price = formatRupees(offered.priceInr);
  const dropLabel = isExpert ? 'Withdraw offer' : 'Decline offer';

  async function buy(): Promise<void> {
    const { data } = await catalogue.refetch({ throwOnError: true });
    const offer = data?.find(({ id }) => id === offered.packageId);
    if (!offer) throw conflict('off_sale', 'This is no longer on sale. Ask your expert.');
    await startPurchase({ offer, intake: { matterId: matter.id }, title: matter.title });
  }

  async function askToDrop(): Promise<void> {
    const message = isExpert
      ? 'The client is told at once.'
      : 'Your expert is told. Any deadline keeps running.';
    if (await confirm({ title: `${dropLabel}?`, message, confirmLabel: dropLabel }))
      await drop.mutateAsync({ params: { matterId: matter.id, offerId: offered.id } });
  }

  return (
    <SectionCard
      title={offered.name}
      hint={isExpert ? `Offered for ${price}, not paid yet` : 'Your expert suggests this add-on'}
      icon="add-circle-outline"
      tone="orange"
      stripe
    >
      {offered.note ? <AppText color="body">{offered.note}</AppText> : null}
      <Row gap="sm" wrap>
        {!isExpert && <Button label={`Add for ${price}`} variant="accent" compact onPress={buy} />}
        <Button label={dropLabel} variant="outlined" compact onPress={askToDrop} />
      </Row>
    </SectionCard>
  );
}
