import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import {
  type EmptyStateProps,
  HelpBanner,
  IconButton,
  ListScreen,
  Pills,
  SearchBar,
} from '@/components/common';
import { CoverageNotice } from '@/components/register/CoverageNotice';
import { RenewWatchButton } from '@/components/watch/WatchButtons';
import { WatchCard } from '@/components/watch/WatchCard';
import { useCoverage } from '@/hooks/useCoverage';
import { useUnspentTerms, useWatches } from '@/hooks/useWatches';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

const MOST_WITHOUT_SEARCH = 4;

export default function WatchesScreen({ route, navigation }: ScreenProps<'Watches'>): ReactNode {
  const show = route.params?.show === 'unread' ? route.params.show : undefined;
  const [search, setSearch] = useState<string | null>(null);
  const watches = useWatches(search ?? '', show && true);
  const coverage = useCoverage().data;
  const unspent = useUnspentTerms().data?.terms ?? 0;
  const add = { label: say('screens.AddWatch'), onPress: () => navigate('AddWatch') };
  const isSearchable = search !== null || watches.items.length > MOST_WITHOUT_SEARCH;
  const hasMarks = watches.items.some(({ kind }) => kind === 'trademark');
  const isFilterable = show !== undefined || isSearchable || watches.items.length > 1;

  function whenEmpty(): EmptyStateProps {
    if (search)
      return {
        icon: 'search-outline',
        title: say('watch.list.noMatch'),
        message: say('watch.list.noMatchHint'),
      };
    if (show)
      return {
        icon: 'checkmark-done',
        title: say('watch.list.allRead'),
        message: say('watch.list.allReadHint'),
        action: {
          label: say('watch.list.showAll'),
          onPress: () => navigation.setParams({ show: undefined }),
        },
      };
    return {
      icon: 'eye-outline',
      title: say('watch.list.empty'),
      message: say('watch.list.emptyHint'),
      action: { ...add, label: say('watch.list.start') },
    };
  }

  return (
    <ListScreen
      title={say('screens.Watches')}
      subtitle={say('watch.list.subtitle')}
      actions={
        <>
          <IconButton
            label={say('opposing.title')}
            icon="hand-left-outline"
            variant="header"
            onPress={() => navigate('OpposeByNumber')}
          />
          <IconButton {...add} icon="add" variant="header" />
        </>
      }
      query={watches}
      header={
        (unspent > 0 || isFilterable || hasMarks) && (
          <>
            {unspent > 0 && (
              <HelpBanner
                icon="eye-outline"
                title={say('watch.unspent', { count: unspent })}
                message={say('watch.unspent.hint')}
                action={{ ...add, label: say('watch.unspent.action') }}
              />
            )}
            {isSearchable && (
              <SearchBar label={say('watch.list.search')} value={search ?? ''} onSearch={setSearch} />
            )}
            {isFilterable && (
              <Pills
                label={say('watch.list.show')}
                options={[
                  { value: undefined, label: say('common.all') },
                  { value: 'unread' as const, label: say('watch.list.unread') },
                ]}
                value={show}
                onChange={(chosen) => navigation.setParams({ show: chosen })}
              />
            )}
            {hasMarks && !show && <CoverageNotice coverage={coverage} />}
          </>
        )
      }
      empty={whenEmpty()}
      renderItem={(watch) => (
        <WatchCard watch={watch} action={<RenewWatchButton watch={watch} onlyWhenDue />} />
      )}
    />
  );
}
