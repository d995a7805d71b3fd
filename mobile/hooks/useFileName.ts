import { likelyFeeTier } from '@mohar/domain/intake/needed-package';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from '@/lib/api/queries';
import { openDraft } from '@/lib/drafts/draftActions';
import { type Draft, type DraftContent, draftStore } from '@/lib/drafts/drafts';
import { keepWaitingFiling } from '@/lib/nameCheck/waitingFiling';
import { navigate } from '@/lib/navigation/navigate';
import { paperworkService } from '@/services/paperworkApi';
import { useSession } from './useSession';
import { useStartPurchase } from './useStartPurchase';

/** A brand's grid is left out, since its form fills that in by itself. */
function beganAs(draft: Draft, { intake = {}, isBrand }: DraftContent): boolean {
  return (
    draft.grants === 'filing' &&
    !draft.partOf &&
    draft.isBrand === isBrand &&
    Object.entries(intake).every(([key, value]) => key === 'classes' || draft.intake[key] === value)
  );
}

/** Opens the form for a name that was checked. A visitor is asked for their number first. */
export function useFileName(): (filing: DraftContent) => Promise<void> {
  const session = useSession();
  const queryClient = useQueryClient();
  const startPurchase = useStartPurchase();

  return async (filing) => {
    if (!session) {
      await keepWaitingFiling(filing);
      return navigate('SignIn', { to: 'file' });
    }
    const begun = (await draftStore.list()).find((draft) => beganAs(draft, filing));
    if (begun) return openDraft(begun);
    const { lastOwner } = paperworkService;
    const last = await queryClient
      .ensureQueryData({ queryKey: queryKeyOf(lastOwner.endpoint), queryFn: () => lastOwner() })
      .catch(() => null);
    const feeTier = likelyFeeTier('trademark', last?.recent ?? []);
    await startPurchase({ ...filing, offer: { grants: 'filing', variant: 'mark', feeTier } });
  };
}
