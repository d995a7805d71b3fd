import { pickAddOn } from '@mohar/domain/docket/add-ons';
import type { Deadline, DocketEntry } from '@mohar/domain/docket/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, Row } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { navigate } from '@/lib/navigation/navigate';

interface Props {
  deadline: Deadline;
  matter: Pick<DocketEntry['matter'], 'id' | 'threadId' | 'title' | 'type'>;
  /** An add-on that the expert has offered is bought from the offer's own card. */
  offered?: { packageId: string }[];
}

/** The owner's ways forward from a deadline that their package does not cover. */
export function CoverActions({ deadline, matter, offered = [] }: Props): ReactNode {
  const startPurchase = useStartPurchase();
  const offer = pickAddOn(useCatalogue().data ?? [], deadline, matter);
  if (offered.some(({ packageId }) => packageId === offer?.id)) return null;
  return (
    <Row gap="sm" wrap>
      {offer && (
        <Button
          label={say('docket.addOn.buy', { price: offer.priceInr })}
          variant="accent"
          compact
          onPress={() => startPurchase({ offer, intake: { matterId: matter.id }, title: matter.title })}
        />
      )}
      <Button
        label={say('docket.askExpert')}
        variant={offer ? 'text' : 'outlined'}
        compact
        onPress={() => navigate('Thread', { threadId: matter.threadId })}
      />
    </Row>
  );
}
