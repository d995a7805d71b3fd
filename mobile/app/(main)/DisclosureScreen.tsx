import { patentAppliedFor } from '@mohar/domain/drafting/disclosure';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { QueryState, Screen } from '@/components/common';
import { DisclosureSteps } from '@/components/drafting/DisclosureSteps';
import { NothingHere } from '@/components/drafting/NothingHere';
import { useDisclosure } from '@/hooks/useDrafting';
import { useMatter } from '@/hooks/useMatters';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function DisclosureScreen({ route }: ScreenProps<'Disclosure'>): ReactNode {
  const { matterId } = route.params;
  const query = useMatter(matterId);
  const sent = useDisclosure(matterId);
  return (
    <Screen narrow title={say('drafting.disclosure.open', { reader: 'owner' })} subtitle={query.data?.title}>
      <QueryState query={query}>
        {(matter) => {
          const intake = patentAppliedFor(matter);
          if (!intake || !awaitsFiling(matter.status))
            return <NothingHere matterId={matterId} because="filed" />;
          // With nothing sent there is nothing to wait for, so it can be begun offline.
          if (!matter.describedAt) return <DisclosureSteps matterId={matterId} intake={intake} sent={{}} />;
          return (
            <QueryState query={sent}>
              {({ answers }) => <DisclosureSteps matterId={matterId} intake={intake} sent={answers} />}
            </QueryState>
          );
        }}
      </QueryState>
    </Screen>
  );
}
