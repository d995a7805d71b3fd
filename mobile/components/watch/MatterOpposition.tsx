import { requireIntake } from '@mohar/domain/matters/intake-of';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { oppositionParticulars } from '@mohar/domain/watch/opposition';
import type { ReactNode } from 'react';
import { Facts, SectionCard } from '@/components/common';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';
import { worded } from '@mohar/domain/wording/worded';
import { say } from '@mohar/domain/wording/phrase';

const LONGEST_HALF_LINE = 30;

export function MatterOpposition({ matter }: { matter: MatterDetail }): ReactNode {
  if (matter.kind !== 'opposition') return null;
  const intake = requireIntake(matter, 'opposition');
  const { alertId } = intake;
  const viewAlert = alertId
    ? { label: say('alerts.view'), onPress: () => navigate('Alert', { alertId }) }
    : undefined;
  return (
    <SectionCard
      title={say('opposing.particulars')}
      {...TRACK_LOOKS.opposition}
      action={matter.isClosed ? undefined : viewAlert}
    >
      <Facts
        facts={worded(oppositionParticulars(intake)).map((fact) => ({
          ...fact,
          wide: fact.value.length > LONGEST_HALF_LINE,
        }))}
      />
    </SectionCard>
  );
}
