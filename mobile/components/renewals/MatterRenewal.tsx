import { formatDay } from '@mohar/domain/india/dates';
import { ownerOnRecord, requireIntake } from '@mohar/domain/matters/intake-of';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { trackOf } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { changeParticulars, describeOwner, renewalParticulars } from '@mohar/domain/renewals/particulars';
import { isRegistration } from '@mohar/domain/renewals/registration';
import { canBeRenewed, nextToOrder } from '@mohar/domain/renewals/standing';
import { renewLabel } from '@mohar/domain/renewals/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import type { ReactNode } from 'react';
import { Button, Facts, SectionCard } from '@/components/common';
import { useIsStaff, useMay } from '@/hooks/useAccess';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';
import { DueRenewals } from './DueRenewals';
import { ExpiryControl } from './ExpiryControl';
import { ReminderSwitch } from './ReminderSwitch';
import { RenewalStatus } from './RenewalStatus';

interface Props {
  matter: MatterDetail;
}

export function awaitsRenewal(matter: MatterDetail): boolean {
  return isRegistration(matter) && canBeRenewed(nextToOrder(matter, matter.renewals.underWay, matter.today));
}

export function MatterRenewal({ matter }: Props): ReactNode {
  const isOwner = useMay('instruct');
  if (matter.type !== 'renewal') return isRegistration(matter) ? <KeepInForce matter={matter} /> : null;
  // Paying leads here, so an owner with several to renew goes straight on to the next.
  const isNewRenewal = trackOf(matter) === 'renewal' && awaitsFiling(matter.status);
  const { due } = matter.renewals;
  return (
    <>
      {isOwner && isNewRenewal && due && (
        <DueRenewals title={say('renewals.stillToRenew')} shown={1} list={due} />
      )}
      <OrderedWork matter={matter} />
    </>
  );
}

function OrderedWork({ matter }: Props): ReactNode {
  const track = trackOf(matter);
  const registration = matter.related.find(({ id }) => id === matter.parentId);
  const facts =
    track === 'renewal'
      ? renewalParticulars(matter.right, requireIntake(matter, 'renewal'))
      : changeParticulars(requireIntake(matter, 'maintenance'));
  return (
    <SectionCard {...TRACK_LOOKS[track]} title={say('renewals.thisWork', { kind: track })}>
      <Facts facts={worded(facts)} />
      {registration && (
        <Button
          label={say('renewals.open')}
          icon="ribbon-outline"
          variant="outlined"
          onPress={() => navigate('Matter', { matterId: registration.id })}
        />
      )}
    </SectionCard>
  );
}

function KeepInForce({ matter }: Props): ReactNode {
  const isExpert = useIsStaff();
  const mayFile = useMay('file');
  const { paidUntil } = matter;
  const standing = nextToOrder(matter, matter.renewals.underWay, matter.today);
  // The Particulars card shows the owner of what was filed through Mohar.
  const owner = matter.orderId ? null : ownerOnRecord(matter);
  return (
    <SectionCard {...TRACK_LOOKS.renewal} title={say('renewals.keep')}>
      <RenewalStatus matter={matter} />
      {paidUntil && (
        <Facts facts={[{ label: say('matters.field.paidUntil'), value: formatDay(paidUntil) }]} />
      )}
      {owner && (
        <Facts facts={[{ label: say('renewals.ownerOnRegister'), value: word(describeOwner(owner)) }]} />
      )}
      {mayFile && <ExpiryControl matter={matter} />}
      {!isExpert && canBeRenewed(standing) && (
        <Button
          label={renewLabel(standing)}
          icon="refresh"
          onPress={() => navigate('Renew', { matterId: matter.id })}
        />
      )}
      {!isExpert && <ReminderSwitch matter={matter} />}
    </SectionCard>
  );
}
