import { isLost } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { watchKindOf } from '@mohar/domain/watch/matter-part';
import { describeTerm } from '@mohar/domain/watch/wording';
import type { ReactNode } from 'react';
import { AppText, Button, ListRow, SectionCard } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { say } from '@mohar/domain/wording/phrase';

export function MatterWatch({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useIsStaff();
  const { id: matterId, today } = matter;
  const watches = matter.watch.watches.filter(({ isOfMatter }) => isOfMatter);
  const kind = watchKindOf(matter);
  const isUnwatched = watches.length === 0;
  if (isUnwatched && (isExpert || !kind || isLost(matter.status))) return null;
  const thing = { kind: kind ?? 'trademark' };
  return (
    <SectionCard title={say('screens.Watch')} {...SERVICE_LOOKS.watch}>
      {watches.map((watch) => (
        <ListRow
          key={watch.id}
          title={watch.subject}
          hint={[
            describeTerm(watch, today),
            watch.newAlerts > 0 && say('watch.newAlerts', { count: watch.newAlerts }),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigate('Watch', { watchId: watch.id })}
        />
      ))}
      {isUnwatched && (
        <AppText variant="small" color="body">
          {say('watch.invite', thing)}
        </AppText>
      )}
      {isUnwatched && (
        <Button
          label={say('watch.this', thing)}
          variant="outlined"
          onPress={() => navigate('AddWatch', { matterId })}
        />
      )}
    </SectionCard>
  );
}
