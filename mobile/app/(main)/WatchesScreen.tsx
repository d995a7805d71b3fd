import { type ReactNode, useState } from 'react';
import { HelpBanner, IconButton, ListScreen, SearchBar } from '@/components/common';
import { CoverageNotice } from '@/components/register/CoverageNotice';
import { RenewWatchButton } from '@/components/watch/WatchButtons';
import { WatchCard } from '@/components/watch/WatchCard';
import { useCoverage } from '@/hooks/useCoverage';
import { useUnspentTerms, useWatches } from '@/hooks/useWatches';
import { navigate } from '@/lib/navigation/navigate';

const MOST_WITHOUT_SEARCH = 4;

export default function WatchesScreen(): ReactNode {
  const [search, setSearch] = useState<string | null>(null);
  const watches = useWatches(search ?? '');
  const coverage = useCoverage().data;
  const unspent = useUnspentTerms().data?.terms ?? 0;
  const add = { label: 'Add a watch', onPress: () => navigate('AddWatch') };
  const isSearchable = search !== null || watches.items.length > MOST_WITHOUT_SEARCH;
  const hasMarks = watches.items.some(({ kind }) => kind === 'trademark');
  return (
    <ListScreen
      title="Watch"
      subtitle="Alerts about lookalikes"
      actions={<IconButton {...add} icon="add" variant="header" />}
      query={watches}
      header={
        (unspent > 0 || isSearchable || hasMarks) && (
          <>
            {unspent > 0 && (
              <HelpBanner
                icon="eye-outline"
                title={
                  unspent === 1 ? 'You have a paid watch to use' : `You have ${unspent} paid watches to use`
                }
                message="A watch starts once you tell us what to look for."
                action={{ ...add, label: 'Name the mark or work' }}
              />
            )}
            {isSearchable && <SearchBar label="Search watches" value={search ?? ''} onSearch={setSearch} />}
            {hasMarks && <CoverageNotice coverage={coverage} />}
          </>
        )
      }
      empty={
        search
          ? { icon: 'search-outline', title: 'No watch matches', message: 'Try fewer letters.' }
          : {
              icon: 'eye-outline',
              title: 'Nothing is watched yet',
              message:
                'Once a mark like yours is advertised, you have four months to oppose it. A watch tells you in time.',
              action: { ...add, label: 'Watch a mark or work' },
            }
      }
      renderItem={(watch) => (
        <WatchCard watch={watch} action={<RenewWatchButton watch={watch} onlyWhenDue />} />
      )}
    />
  );
}
