import { SERVICE_TYPES, type ServiceType } from '@mohar/domain/catalogue/kinds';
import { everyPrice } from '@mohar/domain/catalogue/price-list';
import { trackName } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode, useState } from 'react';
import { PriceCard } from '@/components/checkout/PriceCard';
import { AppText, Button, EmptyState, Grid, Pills, QueryState, Screen } from '@/components/common';
import { useMayShop } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { navigate, openPath } from '@/lib/navigation/navigate';

export default function PricesScreen(): ReactNode {
  const catalogue = useCatalogue();
  const canBuy = useMayShop();
  const [service, setService] = useState<ServiceType>('trademark');
  const lists = everyPrice(service, catalogue.data ?? []);
  return (
    <Screen
      title={say('door.prices')}
      subtitle={say('door.prices.note')}
      onRefresh={catalogue.refetch}
      overlap={
        <Pills
          label={say('door.prices.service')}
          options={SERVICE_TYPES.map((value) => ({ value, label: trackName(value) }))}
          value={service}
          onChange={setService}
          wrap
        />
      }
      footer={
        canBuy &&
        lists.length > 0 && (
          <Button
            label={say('door.prices.start')}
            variant="accent"
            onPress={() => openPath(`/packages/${service}`)}
          />
        )
      }
    >
      <QueryState query={catalogue}>
        {() =>
          lists.length === 0 ? (
            <EmptyState
              icon="pricetags-outline"
              title={say('door.prices.none')}
              message={say('door.prices.none.message')}
            />
          ) : (
            lists.map(({ title, offers }) => (
              <Fragment key={title}>
                <AppText variant="overline" heading>
                  {title}
                </AppText>
                <Grid minWidth={320} maxColumns={3} gap="lg">
                  {offers.map((offer) => (
                    <PriceCard key={offer.id} offer={offer} />
                  ))}
                </Grid>
              </Fragment>
            ))
          )
        }
      </QueryState>
      <Button label={say('door.contact')} variant="text" onPress={() => navigate('Contact')} />
    </Screen>
  );
}
