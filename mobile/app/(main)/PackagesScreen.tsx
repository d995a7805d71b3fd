import type { Package } from '@mohar/domain/catalogue/contract';
import { SERVICE_TYPES, SOLD_DIRECTLY } from '@mohar/domain/catalogue/kinds';
import { priceLists } from '@mohar/domain/catalogue/price-list';
import { SERVICE_LABELS, SERVICE_PURPOSES } from '@mohar/domain/catalogue/wording';
import { isIntakeType } from '@mohar/domain/intake/intake';
import type { ReactNode } from 'react';
import { ExplainWords } from '@/components/account/ExplainWords';
import { PackageCard } from '@/components/checkout/PackageCard';
import { PriceList } from '@/components/checkout/PriceList';
import { AppText, EmptyState, Grid, HelpBanner, QueryState, Screen, Stack, toast } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDraft } from '@/hooks/useDrafts';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { returnToDraft } from '@/lib/drafts/draftActions';
import { choiceOf, readDraft, saveDraft } from '@/lib/drafts/drafts';
import { goBack, navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';
import NotFoundScreen from './NotFoundScreen';

export default function PackagesScreen({ route: { params } }: ScreenProps<'Packages'>): ReactNode {
  const catalogue = useCatalogue();
  const draft = useDraft(params.draftId);
  const startPurchase = useStartPurchase();
  const service = SERVICE_TYPES.find((each) => each === params.service);
  if (!service) return <NotFoundScreen />;

  const offers = catalogue.data?.filter(({ serviceType }) => serviceType === service) ?? [];
  const direct = offers.filter(({ grants }) => SOLD_DIRECTLY.includes(grants));
  const isRenewal = service === 'renewal';

  const choose = async (offer: Package): Promise<void> => {
    // Read afresh, since a tap can come before the screen has its copy.
    const begun = params.draftId ? await readDraft(params.draftId) : null;
    if (begun?.service !== service || begun.grants !== offer.grants) return startPurchase({ offer });
    await saveDraft(begun.id, choiceOf(offer));
    returnToDraft(begun);
  };

  return (
    <Screen
      title={`${SERVICE_LABELS[service]} packages`}
      subtitle={SERVICE_PURPOSES[service]}
      step={isIntakeType(service) ? { current: 1, total: 3 } : undefined}
      narrow={!isIntakeType(service)}
      onRefresh={catalogue.refetch}
    >
      {isRenewal && (
        <HelpBanner
          icon="refresh"
          title="Start from the registration"
          message="Its dates decide the government fee, so we pick the right package for you."
          action={{ label: 'Choose what to renew', onPress: () => navigate('Renewals') }}
        />
      )}
      {isIntakeType(service) && (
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
            {direct.length > 0 && (
              <Stack role="radiogroup" aria-label="Packages">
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
                title="Not on sale just now"
                message="Please look again in a few days."
                action={{ label: 'Go back', onPress: goBack }}
              />
            )}
            {priceLists(service, offers).map((list) => (
              <PriceList key={list.title} {...list} />
            ))}
            {offers.length > 0 && (
              <AppText variant="caption" center>
                Prices include all taxes. Nothing is added at checkout.
              </AppText>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
