import { intakeOf, requireIntake } from '@mohar/domain/matters/intake-of';
import { awaitsFiling } from '@mohar/domain/matters/status';
import type { ReactNode } from 'react';
import { EmptyState, QueryState, Screen } from '@/components/common';
import { AmendForm } from '@/components/paperwork/AmendForm';
import { useMatter } from '@/hooks/useMatters';
import { returnTo } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function AmendParticularsScreen({ route }: ScreenProps<'AmendParticulars'>): ReactNode {
  const query = useMatter(route.params.matterId);
  return (
    <Screen narrow title="Amend particulars" subtitle={query.data?.title}>
      <QueryState query={query}>
        {(matter) =>
          intakeOf(matter, 'application') && awaitsFiling(matter.status) ? (
            <AmendForm matter={matter} intake={requireIntake(matter, 'application')} />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              title="These particulars are final"
              message="Only an application that has not been filed yet can be amended here."
              action={{ label: 'Open the matter', onPress: () => returnTo('Matter', route.params) }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
