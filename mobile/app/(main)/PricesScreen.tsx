import { SERVICE_TYPES, type ServiceType } from '@mohar/domain/catalogue/kinds';
import { dependsOnOwner, soldDirectly } from '@mohar/domain/catalogue/price-list';
import { trackName } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { FeeTierSwitch } from '@/components/checkout/FeeTierSwitch';
import { PriceList } from '@/components/checkout/PriceList';
import { Button, Pills, QueryState, Screen } from '@/components/common';
import { useMayShop } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFeeTier } from '@/hooks/useFeeTier';
import { navigate, openPath } from '@/lib/navigation/navigate';

export default function PricesScreen(): ReactNode {
  const catalogue = useCatalogue();
  const canBuy = useMayShop();
  const [service, setService] = useState<ServiceType>('trademark');
  const choice = useFeeTier(service);
  const direct = soldDirectly(service, catalogue.data ?? []);
  const pickerPath = `/packages/${service}${dependsOnOwner(direct) ? `?feeTier=${choice.feeTier}` : ''}`;
  return (
    <Screen
      title={say('door.prices')}
      subtitle={say('door.prices.note')}
      onRefresh={catalogue.refetch}
      overlap={
        <>
          <Pills
            label={say('door.prices.service')}
            options={SERVICE_TYPES.map((value) => ({ value, label: trackName(value) }))}
            value={service}
            onChange={setService}
            wrap
          />
          <FeeTierSwitch offers={direct} {...choice} />
        </>
      }
      footer={
        canBuy &&
        catalogue.data?.some(({ serviceType }) => serviceType === service) && (
          <Button label={say('door.prices.start')} variant="accent" onPress={() => openPath(pickerPath)} />
        )
      }
    >
      <QueryState query={catalogue}>
        {(offers) => <PriceList catalogue={offers} choice={choice} />}
      </QueryState>
      <Button label={say('door.contact')} variant="text" onPress={() => navigate('Contact')} />
    </Screen>
  );
}
