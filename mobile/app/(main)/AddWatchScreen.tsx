import { MAX_SEARCH_LENGTH } from '@mohar/domain/matters/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { classesToWatch, watchKindOf } from '@mohar/domain/watch/matter-part';
import type { ReactNode } from 'react';
import { LoadingState, QueryState, Screen } from '@/components/common';
import { AddWatchForm, type WatchStart } from '@/components/watch/AddWatchForm';
import { WatchOffer } from '@/components/watch/WatchOffer';
import { useMatter, useMatters } from '@/hooks/useMatters';
import { useUnspentTerms } from '@/hooks/useWatches';
import type { ScreenProps } from '@/lib/navigation/screens';
import { say } from '@mohar/domain/wording/phrase';

function FormOrOffer({ matter, classes }: WatchStart): ReactNode {
  return (
    <QueryState query={useUnspentTerms()}>
      {({ terms }) =>
        terms > 0 ? <AddWatchForm matter={matter} classes={classes} /> : <WatchOffer matter={matter} />
      }
    </QueryState>
  );
}

function InEveryClass({ matter }: { matter: MatterDetail }): ReactNode {
  const { items, isPending } = useMatters({ search: matter.title.slice(0, MAX_SEARCH_LENGTH) });
  if (isPending) return <LoadingState />;
  return <FormOrOffer matter={matter} classes={classesToWatch(matter, items)} />;
}

function FromMatter({ matterId }: { matterId: string }): ReactNode {
  return (
    <QueryState query={useMatter(matterId)}>
      {(matter) => (watchKindOf(matter) ? <InEveryClass matter={matter} /> : <FormOrOffer />)}
    </QueryState>
  );
}

export default function AddWatchScreen({ route: { params } }: ScreenProps<'AddWatch'>): ReactNode {
  return (
    <Screen title={say('screens.AddWatch')} subtitle={say('watch.add.subtitle')} narrow>
      {params?.matterId ? <FromMatter matterId={params.matterId} /> : <FormOrOffer />}
    </Screen>
  );
}
