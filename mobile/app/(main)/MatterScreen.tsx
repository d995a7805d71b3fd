import { describeNature } from '@mohar/domain/matters/wording';
import type { ReactNode } from 'react';
import { hasUsableData, QueryState, Screen } from '@/components/common';
import { MatterProgress } from '@/components/matters/MatterProgress';
import { MatterSections } from '@/components/matters/MatterSections';
import { useMarkMatterSeen } from '@/hooks/useMarkSeen';
import { useMatter } from '@/hooks/useMatters';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function MatterScreen({ route }: ScreenProps<'Matter'>): ReactNode {
  const query = useMatter(route.params.matterId);
  const matter = hasUsableData(query) ? query.data : undefined;
  useMarkMatterSeen(route.params.matterId, query);
  return (
    <Screen
      title={matter?.title ?? 'Matter'}
      subtitle={matter && describeNature(matter)}
      overlap={matter && <MatterProgress matter={matter} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(loaded) => <MatterSections matter={loaded} />}</QueryState>
    </Screen>
  );
}
