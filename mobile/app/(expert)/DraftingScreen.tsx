import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { QueryState, Screen } from '@/components/common';
import { DraftingCards } from '@/components/drafting/DraftingCards';
import { NothingHere } from '@/components/drafting/NothingHere';
import { useDraftingDesk } from '@/hooks/useDrafting';
import { useMatter } from '@/hooks/useMatters';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function DraftingScreen({ route }: ScreenProps<'Drafting'>): ReactNode {
  const { matterId } = route.params;
  const query = useMatter(matterId);
  const desk = useDraftingDesk(matterId);
  return (
    <Screen title={say('drafting.title')} subtitle={query.data?.title} onRefresh={desk.refetch}>
      <QueryState query={query}>
        {(matter) =>
          matter.isClosed ? (
            <NothingHere matterId={matterId} because="closed" />
          ) : (
            <QueryState query={desk}>
              {(loaded) => <DraftingCards matter={matter} desk={loaded} />}
            </QueryState>
          )
        }
      </QueryState>
    </Screen>
  );
}
