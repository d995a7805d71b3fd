import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { navigate } from '@/lib/navigation/navigate';

export function BuyCallButton(): ReactNode {
  const offer = useCatalogue().data?.find(({ grants }) => grants === 'call');
  return (
    <Button
      label={offer ? say('calls.buy.for', { price: offer.priceInr }) : say('calls.buy')}
      variant="accent"
      onPress={() => navigate('Packages', { service: 'consult' })}
    />
  );
}
