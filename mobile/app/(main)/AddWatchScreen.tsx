import type { MatterDetail } from '@mohar/domain/overview/contract';
import { watchKindOf } from '@mohar/domain/watch/matter-part';
import type { ReactNode } from 'react';
import { QueryState, Screen } from '@/components/common';
import { AddWatchForm } from '@/components/watch/AddWatchForm';
import { WatchOffer } from '@/components/watch/WatchOffer';
import { useMatter } from '@/hooks/useMatters';
import { useUnspentTerms } from '@/hooks/useWatches';
import type { ScreenProps } from '@/lib/navigation/screens';

function FormOrOffer({ matter }: { matter?: MatterDetail }): ReactNode {
  return (
    <QueryState query={useUnspentTerms()}>
      {({ terms }) => (terms > 0 ? <AddWatchForm matter={matter} /> : <WatchOffer matter={matter} />)}
    </QueryState>
  );
}

function FromMatter({ matterId }: { matterId: string }): ReactNode {
  return (
    <QueryState query={useMatter(matterId)}>
      {(matter) => <FormOrOffer matter={watchKindOf(matter) && matter} />}
    </QueryState>
  );
}

export default function AddWatchScreen({ route: { params } }: ScreenProps<'AddWatch'>): ReactNode {
  return (
    <Screen title="Add a watch" subtitle="One mark or work" narrow>
      {params?.matterId ? <FromMatter matterId={params.matterId} /> : <FormOrOffer />}
    </Screen>
  );
}
