import { FEE_TIERS, type FeeTier, type ServiceType } from '@mohar/domain/catalogue/kinds';
import { likelyFeeTier } from '@mohar/domain/intake/needed-package';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { Draft } from '@/lib/drafts/drafts';
import type { ScreenProps } from '@/lib/navigation/screens';
import { useLastOwner } from './usePaperwork';

export interface FeeTierChoice {
  service: ServiceType;
  feeTier: FeeTier;
  onChange: (feeTier: FeeTier) => void;
}

/** Whose prices a screen shows. It starts from the draft's owner or the last filing's, and a choice lives in the link. */
export function useFeeTier(service: ServiceType, draft?: Draft | null): FeeTierChoice {
  const navigation = useNavigation<ScreenProps<'Prices'>['navigation']>();
  const { params } = useRoute() as ScreenProps<'Prices'>['route'];
  const recent = useLastOwner().data?.recent ?? [];
  const known = draft
    ? likelyFeeTier(service, [draft.intake], draft.feeTier)
    : likelyFeeTier(service, recent);
  return {
    service,
    feeTier: FEE_TIERS.find((each) => each === params?.feeTier) ?? known,
    onChange: (feeTier) => navigation.setParams({ feeTier }),
  };
}
