import { isRight } from '@mohar/domain/rights/names';
import { phrase, say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { BrandIntake } from '@/components/brands/BrandIntake';
import { EmptyState, LoadingState, Screen } from '@/components/common';
import { ChosenPackage } from '@/components/intake/ChosenPackage';
import { DraftIntake } from '@/components/intake/DraftIntake';
import { useDraft } from '@/hooks/useDrafts';
import { useIsTransferSent } from '@/hooks/useTransfers';
import { openCheckout } from '@/lib/drafts/draftActions';
import { resetTo } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function IntakeScreen({ route }: ScreenProps<'Intake'>): ReactNode {
  const draft = useDraft(route.params.draftId);
  const isTransferSent = useIsTransferSent(draft);

  if (draft && isTransferSent)
    return (
      <Screen narrow title={say('common.details')}>
        <EmptyState
          icon="lock-closed"
          title={draft.title ?? draft.packageName}
          message={say('transfers.locked')}
          action={{ label: say('transfers.showDetails'), onPress: () => openCheckout(draft) }}
        />
      </Screen>
    );
  if (draft?.isBrand)
    return <BrandIntake key={`${draft.id} ${draft.feeTier} ${draft.paidParts}`} draft={draft} />;
  if (draft?.grants === 'filing' && isRight(draft.service)) {
    return (
      <Screen
        narrow
        title={say('intake.title', { right: phrase(`${draft.service}.name`) })}
        subtitle={say('intake.subtitle')}
        step={{ current: 2, total: 3 }}
        overlap={<ChosenPackage draft={draft} />}
      >
        <DraftIntake key={`${draft.id} ${draft.feeTier}`} draft={draft} type={draft.service} />
      </Screen>
    );
  }
  return (
    <Screen narrow title={say('common.details')}>
      {draft === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="document-outline"
          title={say('intake.gone')}
          message={say('intake.gone.message')}
          action={{ label: say('intake.gone.action'), onPress: () => resetTo('Matters') }}
        />
      )}
    </Screen>
  );
}
