import { isLost } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { watchKindOf } from '@mohar/domain/watch/matter-part';
import { describeTerm } from '@mohar/domain/watch/wording';
import type { ReactNode } from 'react';
import { MatterRow } from '@/components/matters/MatterRows';
import { useIsStaff } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { say } from '@mohar/domain/wording/phrase';

export function MatterWatch({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useIsStaff();
  const { id: matterId, today } = matter;
  const watches = matter.watch.watches.filter(({ isOfMatter }) => isOfMatter);
  const kind = watchKindOf(matter);
  if (watches.length === 0 && kind && !isExpert && !isLost(matter.status))
    return (
      <MatterRow
        {...SERVICE_LOOKS.watch}
        title={say('watch.this', { kind })}
        hint={say('watch.invite', { kind })}
        onPress={() => navigate('AddWatch', { matterId })}
      />
    );
  return watches.map((watch) => (
    <MatterRow
      key={watch.id}
      {...SERVICE_LOOKS.watch}
      title={say('watch.on', { subject: watch.subject })}
      hint={[
        describeTerm(watch, today),
        watch.newAlerts > 0 && say('watch.newAlerts', { count: watch.newAlerts }),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigate('Watch', { watchId: watch.id })}
    />
  ));
}
