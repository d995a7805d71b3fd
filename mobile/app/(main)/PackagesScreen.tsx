import type { Package } from '@mohar/domain/catalogue/contract';
import { SERVICE_TYPES, type ServiceType } from '@mohar/domain/catalogue/kinds';
import { atFeeTier, dependsOnOwner, soldDirectly } from '@mohar/domain/catalogue/price-list';
import { trackName } from '@mohar/domain/matters/wording';
import { isRight } from '@mohar/domain/rights/names';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { ExplainWords } from '@/components/account/ExplainWords';
import { BrandOffer } from '@/components/brands/BrandOffer';
import { BegunDraftsSheet } from '@/components/checkout/BegunDraftsSheet';
import { FeeTierSwitch } from '@/components/checkout/FeeTierSwitch';
import { PriceList } from '@/components/checkout/PriceList';
import { AppText, HelpBanner, QueryState, Screen, toast } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDraft } from '@/hooks/useDrafts';
import { useFeeTier } from '@/hooks/useFeeTier';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { choosePackage, openDraft, returnToDraft } from '@/lib/drafts/draftActions';
import { type Draft, draftStore, readDraft } from '@/lib/drafts/drafts';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';
import NotFoundScreen from './NotFoundScreen';

function PackagePicker({ service, draftId }: { service: ServiceType; draftId?: string }): ReactNode {
  const catalogue = useCatalogue();
  const draft = useDraft(draftId);
  const choice = useFeeTier(service, draft);
  const startPurchase = useStartPurchase();
  const [asked, setAsked] = useState<{ offer: Package; drafts: Draft[] } | null>(null);
  const offers = catalogue.data?.filter(({ serviceType }) => serviceType === service) ?? [];
  const direct = soldDirectly(service, offers);
  const [first] = atFeeTier(direct, choice.feeTier);

  const carryOn = async (offer: Package, begun?: Draft): Promise<void> => {
    setAsked(null);
    if (!begun) return startPurchase({ offer });
    await choosePackage(begun, offer);
    if (begun.id === draftId) returnToDraft(begun);
    else openDraft(begun);
  };

  const choose = async (offer: Package): Promise<void> => {
    // Read afresh, since a tap can come before the screen has its copy.
    const begun = draftId ? await readDraft(draftId) : null;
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
      overlap={dependsOnOwner(direct) && <FeeTierSwitch offers={direct} {...choice} />}
    >
      {service === 'renewal' && (
        <HelpBanner
          icon="refresh"
          title={say('checkout.packages.renewal')}
          message={say('checkout.packages.renewal.why')}
          action={{ label: say('checkout.packages.renewal.choose'), onPress: () => navigate('Renewals') }}
        />
      )}
      {service === 'trademark' && !draftId && first && (
        <BrandOffer onStart={() => startPurchase({ offer: first, isBrand: true })} />
      )}
      <QueryState query={catalogue}>
        {() => (
          <PriceList
            catalogue={offers}
            choice={choice}
            picking={{ chosenId: draft?.packageId, onPick: (offer) => choose(offer).catch(toast.error) }}
          />
        )}
      </QueryState>
      {offers.length > 0 && <AppText variant="caption">{say('checkout.packages.allIn')}</AppText>}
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

export default function PackagesScreen({ route: { params } }: ScreenProps<'Packages'>): ReactNode {
  const service = SERVICE_TYPES.find((each) => each === params.service);
  return service ? <PackagePicker service={service} draftId={params.draftId} /> : <NotFoundScreen />;
}
