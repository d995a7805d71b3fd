import { GRANT_VARIANTS } from '@mohar/domain/catalogue/kinds';
import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import { canBeMaintained } from '@mohar/domain/renewals/purchases';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/common';
import { AskExpertBanner } from '@/components/renewals/AskExpertBanner';
import { ChangeForm } from '@/components/renewals/ChangeForm';
import { RegistrationScreen } from '@/components/renewals/RegistrationScreen';
import { useCatalogue } from '@/hooks/useCatalogue';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function MaintainScreen({ route }: ScreenProps<'Maintain'>): ReactNode {
  const catalogue = useCatalogue();
  const offers = GRANT_VARIANTS.maintenance.flatMap(
    (variant) => pickPackage(catalogue.data ?? [], { grants: 'maintenance', variant }) ?? [],
  );
  return (
    <RegistrationScreen
      matterId={route.params.matterId}
      title="Update the register"
      subtitle="A new name, address or owner"
    >
      {(matter) => (
        <QueryState query={catalogue}>
          {() =>
            offers.length > 0 && canBeMaintained(matter, matter.today) ? (
              <ChangeForm matter={matter} offers={offers} />
            ) : (
              <AskExpertBanner matter={matter} />
            )
          }
        </QueryState>
      )}
    </RegistrationScreen>
  );
}
