import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import { FEE_REASONS, feeTierOf } from '@mohar/domain/intake/needed-package';
import { type ApplicantType, PATENT_APPLICANTS } from '@mohar/domain/intake/owner';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { ownerOnRecord } from '@mohar/domain/renewals/purchases';
import type { RenewalStanding } from '@mohar/domain/renewals/standing';
import { type ReactNode, useState } from 'react';
import { PackageCard } from '@/components/checkout/PackageCard';
import { Button, Pills, QueryState, SectionCard, Stack, toast } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { optionsOf } from '@/lib/intake/options';
import { AskExpertBanner } from './AskExpertBanner';

const APPLICANTS = optionsOf(PATENT_APPLICANTS);

/** The one package whose government fee is right for today. */
export function RenewalOffer({
  matter,
  standing,
}: {
  matter: MatterDetail;
  standing: RenewalStanding;
}): ReactNode {
  const catalogue = useCatalogue();
  const startPurchase = useStartPurchase();
  const { variant, year, runsFrom } = standing;
  const [applicantType, setApplicantType] = useState(
    year ? ownerOnRecord(matter.intake)?.applicantType : undefined,
  );
  const feeTier = applicantType && feeTierOf(applicantType);
  const offer = variant && pickPackage(catalogue.data ?? [], { grants: 'renewal', variant, feeTier });
  if (!offer) return <QueryState query={catalogue}>{() => <AskExpertBanner matter={matter} />}</QueryState>;

  const buy = (): Promise<void> =>
    startPurchase({
      offer,
      title: matter.title,
      intake: { registrationId: matter.id, runsFrom, applicantType },
    });

  return (
    <>
      {year !== null && (
        <SectionCard
          title="Who owns the patent?"
          icon="person-outline"
          tone="green"
          hint={applicantType ? FEE_REASONS[applicantType] : 'The government fee depends on it.'}
        >
          <Pills
            label="Owner"
            options={APPLICANTS}
            value={applicantType ?? ''}
            onChange={(value) => setApplicantType(value as ApplicantType)}
            wrap
          />
        </SectionCard>
      )}
      {(year === null || applicantType) && (
        <>
          <Stack role="radiogroup" aria-label="Package">
            <PackageCard offer={offer} selected onPress={() => buy().catch(toast.error)} />
          </Stack>
          <Button label="Review and pay" onPress={buy} />
        </>
      )}
    </>
  );
}
