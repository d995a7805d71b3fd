import type { Package } from '@mohar/domain/catalogue/contract';
import { SERVICE_TYPES, SOLD_DIRECTLY } from '@mohar/domain/catalogue/kinds';
import { priceLists } from '@mohar/domain/catalogue/price-list';
import { trackName } from '@mohar/domain/matters/wording';
import { isRight } from '@mohar/domain/rights/names';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { ExplainWords } from '@/components/account/ExplainWords';
import { BrandOffer } from '@/components/brands/BrandOffer';
import { BegunDraftsSheet } from '@/components/checkout/BegunDraftsSheet';
import { PackageCard } from '@/components/checkout/PackageCard';
import { PriceList } from '@/components/checkout/PriceList';
import { AppText, EmptyState, Grid, HelpBanner, QueryState, Screen, Stack, toast } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDraft } from '@/hooks/useDrafts';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { choosePackage, openDraft, returnToDraft } from '@/lib/drafts/draftActions';
import { type Draft, draftStore, readDraft } from '@/lib/drafts/drafts';
import { goBack, navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';
import NotFoundScreen from './NotFoundScreen';

export default function PackagesScreen({ route: { params } }: ScreenProps<'Packages'>): ReactNode {
  const catalogue = useCatalogue();
  const draft = useDraft(params.draftId);
  const startPurchase = useStartPurchase();
  const [asked, setAsked] = useState<{ offer: Package; drafts: Draft[] } | null>(null);
  const service = SERVICE_TYPES.find((each) => each === params.service);
  if (!service) return <NotFoundScreen />;

  const offers = catalogue.data?.filter(({ serviceType }) => serviceType === service) ?? [];
  const direct = offers.filter(({ grants }) => SOLD_DIRECTLY.includes(grants));
  const [first] = direct;
  const isRenewal = service === 'renewal';

  const carryOn = async (offer: Package, begun?: Draft): Promise<void> => {
    setAsked(null);
    if (!begun) return startPurchase({ offer });
    await choosePackage(begun, offer);
    if (begun.id === params.draftId) returnToDraft(begun);
    else openDraft(begun);
  };

  const choose = async (offer: Package): Promise<void> => {
    // Read afresh, since a tap can come before the screen has its copy.
    const begun = params.draftId ? await readDraft(params.draftId) : null;
    if (begun?.service === service && begun.grants === offer.grants) return carryOn(offer, begun);
    const drafts = (await draftStore.list()).filter(
      ({ grants, variant, title, partOf }) =>
        grants === 'filing' && variant === offer.variant && title && !partOf,
    );
    return drafts.length > 0 ? setAsked({ offer, drafts }) : carryOn(offer);
  };

  return (
    <Screen
      title={say('checkout.packages.title', { service: trackName(service) })}
      subtitle={say(`${service}.purpose`)}
      step={isRight(service) ? { current: 1, total: 3 } : undefined}
      narrow={!isRight(service)}
      onRefresh={catalogue.refetch}
    >
      {isRenewal && (
        <HelpBanner
          icon="refresh"
          title={say('checkout.packages.renewal')}
          message={say('checkout.packages.renewal.why')}
          action={{ label: say('checkout.packages.renewal.choose'), onPress: () => navigate('Renewals') }}
        />
      )}
      {isRight(service) && (
        <ExplainWords
          texts={[
            ...offers.map(({ name }) => name),
            ...direct.flatMap(({ audience, inclusions, exclusions }) => [
              audience,
              ...inclusions,
              ...exclusions,
            ]),
          ]}
        />
      )}
      <QueryState query={catalogue}>
        {() => (
          <>
            {service === 'trademark' && !params.draftId && first && (
              <BrandOffer onStart={() => startPurchase({ offer: first, isBrand: true })} />
            )}
            {direct.length > 0 && (
              <Stack role="radiogroup" aria-label={say('checkout.packages')}>
                <Grid minWidth={340} maxColumns={2} gap="lg">
                  {direct.map((offer) => (
                    <PackageCard
                      key={offer.id}
                      offer={offer}
                      selected={offer.id === draft?.packageId}
                      onPress={() => choose(offer).catch(toast.error)}
                    />
                  ))}
                </Grid>
              </Stack>
            )}
            {direct.length === 0 && !isRenewal && (
              <EmptyState
                icon="pricetags-outline"
                title={say('door.prices.none')}
                message={say('door.prices.none.message')}
                action={{ label: say('common.goBack'), onPress: goBack }}
              />
            )}
            {priceLists(service, offers).map((list) => (
              <PriceList key={list.title} {...list} />
            ))}
            {offers.length > 0 && (
              <AppText variant="caption" center>
                {say('checkout.packages.allIn')}
              </AppText>
            )}
          </>
        )}
      </QueryState>
      {asked && (
        <BegunDraftsSheet
          drafts={asked.drafts}
          onChoose={(begun) => carryOn(asked.offer, begun).catch(toast.error)}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
