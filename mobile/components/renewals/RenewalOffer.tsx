import { pickPackage } from '@mohar/domain/catalogue/pick-package';
import { FEE_REASONS, feeTierOf } from '@mohar/domain/intake/needed-package';
import type { ApplicantType } from '@mohar/domain/intake/owner';
import { ownerOnRecord } from '@mohar/domain/matters/intake-of';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { asksWhoOwns, type RenewalStanding } from '@mohar/domain/renewals/standing';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { phrase, say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { PackageCard } from '@/components/checkout/PackageCard';
import { Button, Pills, QueryState, SectionCard, Stack, toast } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { optionsOf } from '@/lib/intake/options';
import { QuoteBanner } from './QuoteBanner';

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
  const { right, variant, runsFrom } = standing;
  const asksOwner = asksWhoOwns(standing);
  const [applicantType, setApplicantType] = useState(
    asksOwner ? ownerOnRecord(matter)?.applicantType : undefined,
  );
  const feeTier = applicantType && feeTierOf(applicantType);
  const offer = variant && pickPackage(catalogue.data ?? [], { grants: 'renewal', variant, feeTier });
  if (!offer) return <QueryState query={catalogue}>{() => <QuoteBanner matter={matter} />}</QueryState>;

  const buy = (): Promise<void> =>
    startPurchase({
      offer,
      title: matter.title,
      intake: { registrationId: matter.id, runsFrom, applicantType },
    });

  return (
    <>
      {asksOwner && (
        <SectionCard
          title={say('track.whoOwns', { thing: phrase(`${right}.thing`) })}
          icon="person-outline"
          tone="green"
          hint={applicantType ? word(FEE_REASONS[applicantType]) : say('renewals.feeDepends')}
        >
          <Pills
            label={say('renewals.owner')}
            options={optionsOf(RIGHTS[right].application.applicants ?? {})}
            value={applicantType ?? ''}
            onChange={(value) => setApplicantType(value as ApplicantType)}
            wrap
          />
        </SectionCard>
      )}
      {(!asksOwner || applicantType) && (
        <>
          <Stack role="radiogroup" aria-label={say('renewals.package')}>
            <PackageCard offer={offer} selected onPress={() => buy().catch(toast.error)} />
          </Stack>
          <Button label={say('common.reviewAndPay')} onPress={buy} />
        </>
      )}
    </>
  );
}
