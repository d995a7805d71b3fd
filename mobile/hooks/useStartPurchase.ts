import type { Package } from '@mohar/domain/catalogue/contract';
import { pickPackage, type WantedPackage } from '@mohar/domain/catalogue/pick-package';
import { conflict } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import { hashKey, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { choosePackage, openDraft } from '@/lib/drafts/draftActions';
import { createDraft, type Draft, type DraftContent, draftStore } from '@/lib/drafts/drafts';
import { catalogueQuery } from './useCatalogue';

export interface PurchaseStart extends DraftContent {
  offer: Package | WantedPackage;
}

let starting: Promise<void> | undefined;

async function findOffer(queryClient: QueryClient, wanted: WantedPackage): Promise<Package> {
  const offer =
    pickPackage(queryClient.getQueryData(catalogueQuery.queryKey) ?? [], wanted) ??
    pickPackage(await queryClient.fetchQuery({ ...catalogueQuery, staleTime: 0 }), wanted);
  if (!offer) throw conflict('no_package', phrase('checkout.packages.none'));
  return offer;
}

/** Starting again carries on with the same draft, so that none piles up and nothing is paid for twice. */
function carriesOn(draft: Draft, offer: Package, intake: object | undefined): boolean {
  if (offer.grants === 'filing' && !intake)
    return draft.grants === 'filing' && draft.service === offer.serviceType && !draft.title && !draft.orderId;
  return draft.packageId === offer.id && hashKey([draft.intake]) === hashKey([intake ?? {}]);
}

async function start(queryClient: QueryClient, { offer: wanted, ...content }: PurchaseStart): Promise<void> {
  const offer = 'id' in wanted ? wanted : await findOffer(queryClient, wanted);
  const begun = (await draftStore.list()).find(
    (draft) => !draft.partOf && draft.isBrand === content.isBrand && carriesOn(draft, offer, content.intake),
  );
  if (begun) await choosePackage(begun, offer);
  openDraft(begun ?? (await createDraft(offer, content)));
}

/** A double tap starts one purchase. */
function startOnce(queryClient: QueryClient, purchase: PurchaseStart): Promise<void> {
  starting ??= start(queryClient, purchase).finally(() => (starting = undefined));
  return starting;
}

/** Makes a draft, then opens Intake for a filing and Checkout for anything else. */
export function useStartPurchase(): (purchase: PurchaseStart) => Promise<void> {
  const queryClient = useQueryClient();
  return (purchase) => startOnce(queryClient, purchase);
}
