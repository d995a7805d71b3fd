import type { MatterDetail } from '@mohar/domain/overview/contract';
import { isRegistration } from '@mohar/domain/renewals/registration';
import type { ReactNode } from 'react';
import { EmptyState, hasUsableData, QueryState, Screen } from '@/components/common';
import { useMatter } from '@/hooks/useMatters';
import { returnToRenewals } from '@/lib/renewals/returnToRenewals';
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
              title="This is not a registration"
              message="Only a registered right can be renewed or changed."
              action={{ label: 'See your registrations', onPress: returnToRenewals }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
