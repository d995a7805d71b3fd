import { formatDay } from '@mohar/domain/india/dates';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { TRACK_NAMES, trackOf } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ChangeIntake } from '@mohar/domain/renewals/changes';
import { changeParticulars, describeOwner, renewalParticulars } from '@mohar/domain/renewals/particulars';
import { ownerOnRecord, type RenewalIntake } from '@mohar/domain/renewals/purchases';
import { isRegistration } from '@mohar/domain/renewals/registration';
import { canBeRenewed, nextToOrder } from '@mohar/domain/renewals/standing';
import { PAID_UNTIL_LABEL, renewLabel } from '@mohar/domain/renewals/wording';
import type { ReactNode } from 'react';
import { Button, Facts, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';
import { DueRenewals } from './DueRenewals';
import { ExpiryControl } from './ExpiryControl';
import { RegistrationActions } from './RegistrationActions';
import { RenewalStatus } from './RenewalStatus';

interface Props {
  matter: MatterDetail;
}

export function MatterRenewal({ matter }: Props): ReactNode {
  const isOwner = useUser().role === 'applicant';
  if (matter.type !== 'renewal') return isRegistration(matter) ? <KeepInForce matter={matter} /> : null;
  // Paying leads here, so an owner with several to renew goes straight on to the next.
  const isNewRenewal = trackOf(matter) === 'renewal' && awaitsFiling(matter.status);
  const { due } = matter.renewals;
  return (
    <>
      {isOwner && isNewRenewal && due && <DueRenewals title="Still to renew" shown={1} list={due} />}
      <OrderedWork matter={matter} />
    </>
  );
}

function OrderedWork({ matter }: Props): ReactNode {
  const track = trackOf(matter);
  const registration = matter.related.find(({ id }) => id === matter.parentId);
  const facts =
    track === 'renewal'
      ? renewalParticulars(matter.intake as RenewalIntake)
      : changeParticulars(matter.intake as ChangeIntake);
  return (
    <SectionCard {...TRACK_LOOKS[track]} title={`This ${TRACK_NAMES[track].toLowerCase()}`}>
      <Facts facts={facts} />
      {registration && (
        <Button
          label="Open the registration"
          icon="ribbon-outline"
          variant="outlined"
          onPress={() => navigate('Matter', { matterId: registration.id })}
        />
      )}
    </SectionCard>
  );
}

function KeepInForce({ matter }: Props): ReactNode {
  const isExpert = useUser().role === 'expert';
  const { paidUntil } = matter;
  const standing = nextToOrder(matter, matter.renewals.underWay, matter.today);
  // The Particulars card shows the owner of what was filed through Mohar.
  const owner = matter.orderId ? null : ownerOnRecord(matter.intake);
  return (
    <>
      <SectionCard {...TRACK_LOOKS.renewal} title="Keeping it in force">
        <RenewalStatus matter={matter} />
        {paidUntil && <Facts facts={[{ label: PAID_UNTIL_LABEL, value: formatDay(paidUntil) }]} />}
        {owner && <Facts facts={[{ label: 'Owner on the register', value: describeOwner(owner) }]} />}
        {isExpert && <ExpiryControl matter={matter} />}
        {!isExpert && canBeRenewed(standing) && (
          <Button
            label={renewLabel(standing)}
            icon="refresh"
            onPress={() => navigate('Renew', { matterId: matter.id })}
          />
        )}
      </SectionCard>
      {!isExpert && <RegistrationActions matter={matter} />}
    </>
  );
}
