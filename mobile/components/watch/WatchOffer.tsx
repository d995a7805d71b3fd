import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { WATCH_PACKAGE } from '@mohar/domain/watch/contract';
import { subjectToWatch } from '@mohar/domain/watch/matter-part';
import type { ReactNode } from 'react';
import { PackageTerms } from '@/components/checkout/PackageCard';
import { Button, EmptyState, QueryState, SectionCard } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { say } from '@mohar/domain/wording/phrase';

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
            title={say('watch.offer.none')}
            message={say('watch.offer.noneHint')}
          />
        )}
      </QueryState>
    );
  }
  const subject = subjectToWatch(matter);
  const hint = subject ? say('watch.offer.for', { subject }) : say('watch.offer.hint');
  return (
    <SectionCard stripe {...SERVICE_LOOKS.watch} title={offer.name} hint={hint}>
      <PackageTerms offer={offer} />
      <Button
        label={say('watch.offer.buy', { price: offer.priceInr })}
        onPress={() =>
          startPurchase(matter ? { offer, intake: { matterId: matter.id }, title: matter.title } : { offer })
        }
      />
    </SectionCard>
  );
}
