import { type ReactNode, useState } from 'react';
import { ListScreen, SearchBar } from '@/components/common';
import { LogAlertButton } from '@/components/watch/WatchButtons';
import { WatchCard } from '@/components/watch/WatchCard';
import { useWatches } from '@/hooks/useWatches';

export default function AssignedWatchesScreen(): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      title="Watches"
      subtitle="Marks and works assigned to you"
      query={useWatches(search)}
      header={<SearchBar label="Search by mark or client" value={search} onSearch={setSearch} />}
      empty={
        search
          ? { icon: 'search-outline', title: 'No watch matches', message: 'Try another mark or name.' }
          : {
              icon: 'eye-outline',
              title: 'No watches yet',
              message: 'You are told when one is assigned to you.',
            }
      }
      renderItem={(watch) => <WatchCard watch={watch} action={<LogAlertButton watch={watch} />} />}
    />
  );
}
