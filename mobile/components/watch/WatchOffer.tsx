import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import { formatRupees } from '@mohar/domain/india/money';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import type { ReactNode } from 'react';
import { PackageTerms } from '@/components/checkout/PackageCard';
import { Button, EmptyState, QueryState, SectionCard } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

export function WatchOffer({ matter }: { matter?: MatterDetail }): ReactNode {
  const catalogue = useCatalogue();
  const startPurchase = useStartPurchase();
  const offer = pickPackage(catalogue.data ?? [], WATCH_PACKAGE);
  if (!offer) {
    return (
      <QueryState query={catalogue}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            title="Watch is not on sale just now"
            message="Please look again in a few days."
          />
        )}
      </QueryState>
    );
  }
  const hint = matter ? `For “${matter.title}”` : 'Pay first, then name the mark or work';
  return (
    <SectionCard stripe {...SERVICE_LOOKS.watch} title={offer.name} hint={hint}>
      <PackageTerms offer={offer} />
      <Button
        label={`Buy for ${formatRupees(offer.priceInr)}`}
        onPress={() =>
          startPurchase(matter ? { offer, intake: { matterId: matter.id }, title: matter.title } : { offer })
        }
      />
    </SectionCard>
  );
}
