import type { DueRenewalList } from '@mohar/domain/renewals/contract';
import { canBeRenewed, nextToOrder } from '@mohar/domain/renewals/standing';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { SectionHeading, Stack } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { RegistrationCard } from './RegistrationCard';

interface Props {
  title: string;
  shown: number;
  list: DueRenewalList;
}

/** What the owner can renew now, starting with the one whose fee rises soonest. */
export function DueRenewals({ title, shown, list: { items, count, today } }: Props): ReactNode {
  const due = items
    .flatMap((registration) => {
      const standing = nextToOrder(registration, registration.underWay, today);
      return canBeRenewed(standing) ? [{ registration, lastDay: standing.lastDay }] : [];
    })
    .sort((a, b) => a.lastDay.localeCompare(b.lastDay));
  if (due.length === 0) return null;
  return (
    <Stack>
      <SectionHeading
        title={`${title} (${count})`}
        action={{ label: say('renewals.all'), onPress: () => navigate('Renewals') }}
      />
      {due.slice(0, shown).map(({ registration }) => (
        <RegistrationCard key={registration.id} registration={registration} today={today} />
      ))}
    </Stack>
  );
}
