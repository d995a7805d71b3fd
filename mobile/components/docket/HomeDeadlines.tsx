import type { HomeOverview } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { SectionHeading, Stack } from '@/components/common';
import { useDocketDay } from '@/hooks/useDocketDay';
import { navigate } from '@/lib/navigation/navigate';
import { DocketCard } from './DocketCard';

export function HomeDeadlines({ home: { docket, needs } }: { home: HomeOverview }): ReactNode {
  const today = useDocketDay(docket.today);
  // “Needs you” has the others.
  const next = docket.nearest.find(
    ({ matter, title }) =>
      !needs.items.some(({ matterId, what }) => matterId === matter.id && what === title),
  );
  if (!next) return null;
  return (
    <Stack>
      <SectionHeading
        title={say('home.comingUp')}
        action={{ label: say('home.allDeadlines'), onPress: () => navigate('Deadlines') }}
      />
      <DocketCard entry={next} today={today} asCard />
    </Stack>
  );
}
