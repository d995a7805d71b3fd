import { SERVICE_LABELS } from '@mohar/domain/catalogue/wording';
import { isIntakeType } from '@mohar/domain/intake/intake';
import type { ReactNode } from 'react';
import { EmptyState, LoadingState, Screen } from '@/components/common';
import { ChosenPackage } from '@/components/intake/ChosenPackage';
import { DraftIntake } from '@/components/intake/DraftIntake';
import { useDraft } from '@/hooks/useDrafts';
import { resetTo } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function IntakeScreen({ route }: ScreenProps<'Intake'>): ReactNode {
  const draft = useDraft(route.params.draftId);

  if (draft?.grants === 'filing' && isIntakeType(draft.service)) {
    return (
      <Screen
        narrow
        title={`${SERVICE_LABELS[draft.service]} details`}
        subtitle="Saved as you type, even offline"
        step={{ current: 2, total: 3 }}
        overlap={<ChosenPackage draft={draft} />}
      >
        <DraftIntake key={draft.id} draft={draft} type={draft.service} />
      </Screen>
    );
  }
  return (
    <Screen narrow title="Details">
      {draft === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="document-outline"
          title="This draft is not here"
          message="It was paid for or discarded, or it was started on another device."
          action={{ label: 'See your matters', onPress: () => resetTo('Matters') }}
        />
      )}
    </Screen>
  );
}
