import { describeNature } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { hasUsableData, QueryState, Screen } from '@/components/common';
import { MatterProgress } from '@/components/matters/MatterProgress';
import { MatterSections } from '@/components/matters/MatterSections';
import { hasTrackedAction, TrackedAction } from '@/components/portfolio/MatterTracking';
import { useIsStaff } from '@/hooks/useAccess';
import { useMarkMatterSeen } from '@/hooks/useMarkSeen';
import { useMatter } from '@/hooks/useMatters';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function MatterScreen({ route }: ScreenProps<'Matter'>): ReactNode {
  const query = useMatter(route.params.matterId);
  const matter = hasUsableData(query) ? query.data : undefined;
  const isStaff = useIsStaff();
  useMarkMatterSeen(route.params.matterId, query);
  return (
    <Screen
      title={matter?.title ?? say('screens.Matter')}
      subtitle={matter && describeNature(matter)}
      overlap={matter && <MatterProgress matter={matter} />}
      footer={matter && !isStaff && hasTrackedAction(matter) ? <TrackedAction matter={matter} /> : undefined}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(loaded) => <MatterSections matter={loaded} />}</QueryState>
    </Screen>
  );
}
