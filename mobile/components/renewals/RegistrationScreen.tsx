import type { MatterDetail } from '@mohar/domain/overview/contract';
import { isRegistration } from '@mohar/domain/renewals/registration';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { EmptyState, hasUsableData, QueryState, Screen } from '@/components/common';
import { useMatter } from '@/hooks/useMatters';
import { returnToList } from '@/lib/renewals/returnToList';
import { RegistrationSummary } from './RegistrationSummary';

interface Props {
  matterId: string;
  title: string;
  subtitle: string;
  children: (registration: MatterDetail) => ReactNode;
}

/** The frame of a screen that orders work on one registration. */
export function RegistrationScreen({ matterId, children, ...titles }: Props): ReactNode {
  const query = useMatter(matterId);
  const matter = hasUsableData(query) && isRegistration(query.data) ? query.data : undefined;
  return (
    <Screen
      {...titles}
      narrow
      overlap={
        matter && (
          <RegistrationSummary registration={{ ...matter, ...matter.renewals }} today={matter.today} />
        )
      }
    >
      <QueryState query={query}>
        {() =>
          matter ? (
            children(matter)
          ) : (
            <EmptyState
              icon="ribbon-outline"
              title={say('renewals.notRegistration')}
              message={say('renewals.notRegistration.hint')}
              action={{
                label: say('renewals.notRegistration.list'),
                onPress: () => returnToList('Renewals'),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
