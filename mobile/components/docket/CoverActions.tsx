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
}

/** The owner's ways forward from a deadline that their package does not cover. */
export function CoverActions({ deadline, matter }: Props): ReactNode {
  const startPurchase = useStartPurchase();
  const offer = pickAddOn(useCatalogue().data ?? [], deadline, matter);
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
        variant="outlined"
        compact
        onPress={() => navigate('Thread', { threadId: matter.threadId })}
      />
    </Row>
  );
}
