import { formatRupees } from '@mohar/domain/india/money';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { navigate } from '@/lib/navigation/navigate';

export function BuyCallButton(): ReactNode {
  const offer = useCatalogue().data?.find(({ grants }) => grants === 'call');
  return (
    <Button
      label={offer ? `Buy a call for ${formatRupees(offer.priceInr)}` : 'Buy a call'}
      variant="accent"
      onPress={() => navigate('Packages', { service: 'consult' })}
    />
  );
}
