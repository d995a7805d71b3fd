import type { MatterDetail } from '@mohar/domain/overview/contract';
import { counted } from '@mohar/domain/wording/counted';
import { watchKindOf } from '@mohar/domain/watch/matter-part';
import { describeTerm } from '@mohar/domain/watch/wording';
import type { ReactNode } from 'react';
import { AppText, Button, ListRow, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

export function MatterWatch({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useUser().role === 'expert';
  const { id: matterId, today } = matter;
  const { watches } = matter.watch;
  const kind = watchKindOf(matter);
  const isUnwatched = watches.length === 0;
  if (isUnwatched && (!kind || matter.status === 'abandoned' || matter.status === 'refused')) return null;
  const thing = kind === 'copyright' ? 'work' : 'mark';
  return (
    <SectionCard title="Watch" {...SERVICE_LOOKS.watch}>
      {watches.map((watch) => (
        <ListRow
          key={watch.id}
          title={watch.subject}
          hint={[describeTerm(watch, today), watch.newAlerts > 0 && counted(watch.newAlerts, 'new alert')]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigate('Watch', { watchId: watch.id })}
        />
      ))}
      {isUnwatched && (
        <AppText variant="small" color="body">
          {isExpert
            ? `You can log alerts once the client has a watch on this ${thing}.`
            : `Hear when someone comes close to this ${thing}, while there is time to act.`}
        </AppText>
      )}
      {isUnwatched && !isExpert && (
        <Button
          label={`Watch this ${thing}`}
          variant="outlined"
          onPress={() => navigate('AddWatch', { matterId })}
        />
      )}
      {isExpert && watches.some(({ endsOn }) => endsOn >= today) && (
        <Button
          label="Log an alert"
          icon="flag-outline"
          variant="outlined"
          onPress={() => navigate('LogAlert', { matterId })}
        />
      )}
    </SectionCard>
  );
}
