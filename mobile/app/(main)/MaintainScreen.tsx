import { canBeMaintained, changesOnSale } from '@mohar/domain/renewals/changes';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/common';
import { QuoteBanner } from '@/components/renewals/QuoteBanner';
import { ChangeForm } from '@/components/renewals/ChangeForm';
import { RegistrationScreen } from '@/components/renewals/RegistrationScreen';
import { useCatalogue } from '@/hooks/useCatalogue';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function MaintainScreen({ route }: ScreenProps<'Maintain'>): ReactNode {
  const catalogue = useCatalogue();
  return (
    <RegistrationScreen
      matterId={route.params.matterId}
      title={say('screens.Maintain')}
      subtitle={say('renewals.change.subtitle')}
    >
      {(matter) => (
        <QueryState query={catalogue}>
          {(packages) =>
            changesOnSale(packages, { type: matter.right }).length > 0 &&
            canBeMaintained(matter, matter.today) ? (
              <ChangeForm matter={matter} catalogue={packages} />
            ) : (
              <QuoteBanner matter={matter} />
            )
          }
        </QueryState>
      )}
    </RegistrationScreen>
  );
}
