import type { Day } from '@mohar/domain/india/dates';
import { hasExpired } from '@mohar/domain/matters/term';
import { describeNature } from '@mohar/domain/matters/wording';
import { type ListedRegistration } from '@mohar/domain/renewals/contract';
import { isFullyOrdered, nextToOrder } from '@mohar/domain/renewals/standing';
import { periodLabel } from '@mohar/domain/renewals/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { RecordHeading } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { toneOf } from '@/lib/renewals/looks';

interface Props {
  registration: Omit<ListedRegistration, 'group' | 'isMuted'>;
  today: Day;
}

function chipOf({ registration, today }: Props): { label: string; tone: Tone } {
  const standing = nextToOrder(registration, registration.underWay, today);
  if (isFullyOrdered(standing, registration.underWay))
    return { label: say('renewals.group.ordered'), tone: 'violet' };
  if (standing) return { label: periodLabel(standing, today), tone: toneOf(standing, today) };
  return hasExpired({ ...registration, status: 'registered' }, today)
    ? { label: say('renewals.expired'), tone: 'grey' }
    : { label: say('renewals.inForce'), tone: 'green' };
}

export function RegistrationSummary({ registration, today }: Props): ReactNode {
  return (
    <RecordHeading
      look={TRACK_LOOKS[registration.right]}
      title={registration.title}
      status={chipOf({ registration, today })}
      caption={`${describeNature({ ...registration, kind: 'application' })} · ${say('common.number', { number: registration.registrationNo ?? '' })}`}
    />
  );
}
