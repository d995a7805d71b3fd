import type { RenewalGroup } from '@mohar/domain/renewals/contract';
import { canBeRenewed, nextToOrder } from '@mohar/domain/renewals/standing';
import type { ReactNode } from 'react';
import { SectionHeading, Stack } from '@/components/common';
import { useRegistrations } from '@/hooks/useRenewals';
import { navigate } from '@/lib/navigation/navigate';
import { RegistrationCard } from './RegistrationCard';

interface Props {
  title: string;
  shown: number;
  /** With fewer than this to renew, nothing shows. */
  from?: number;
}

/** What the owner can renew now, starting with the one whose fee rises soonest. */
export function DueRenewals({ title, shown, from = 1 }: Props): ReactNode {
  const { items, data } = useRegistrations({ search: '' });
  if (!data) return null;
  const due = items
    .flatMap((registration) => {
      const standing = nextToOrder(registration, registration.underWay, data.today);
      const isOwed = !registration.isMuted && registration.group !== 'ordered';
      return isOwed && canBeRenewed(standing) ? [{ registration, lastDay: standing.lastDay }] : [];
    })
    .sort((a, b) => a.lastDay.localeCompare(b.lastDay));
  if (due.length < from) return null;
  const countOf = (wanted: RenewalGroup): number =>
    data.counts.find(({ group }) => group === wanted)?.count ?? 0;
  return (
    <Stack>
      <SectionHeading
        title={`${title} (${countOf('overdue') + countOf('open')})`}
        action={{ label: 'All renewals', onPress: () => navigate('Renewals') }}
      />
      {due.slice(0, shown).map(({ registration }) => (
        <RegistrationCard key={registration.id} registration={registration} today={data.today} />
      ))}
    </Stack>
  );
}
