import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type OppositionIntake, oppositionParticulars } from '@mohar/domain/watch/opposition';
import type { ReactNode } from 'react';
import { Facts, SectionCard } from '@/components/common';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';

const LONGEST_HALF_LINE = 30;

export function MatterOpposition({ matter }: { matter: MatterDetail }): ReactNode {
  if (matter.kind !== 'opposition') return null;
  const intake = matter.intake as OppositionIntake;
  const viewAlert = { label: 'View alert', onPress: () => navigate('Alert', { alertId: intake.alertId }) };
  return (
    <SectionCard
      title="The opposition"
      {...TRACK_LOOKS.opposition}
      action={matter.status === 'abandoned' ? undefined : viewAlert}
    >
      <Facts
        facts={oppositionParticulars(intake).map((fact) => ({
          ...fact,
          wide: fact.value.length > LONGEST_HALF_LINE,
        }))}
      />
    </SectionCard>
  );
}
