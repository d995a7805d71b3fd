import type { Brand } from '@mohar/domain/brands/contract';
import { nameAmong } from '@mohar/domain/brands/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';

export function BrandDates({ brand: { dates, marks } }: { brand: Brand }): ReactNode {
  return (
    <RowGroup title={say('brands.dates')}>
      {dates.length === 0 && (
        <ListRow
          icon="calendar-outline"
          tone="grey"
          title={say('brands.dates.none')}
          hint={say('brands.dates.none.hint')}
        />
      )}
      {dates.map(({ matterId, title, dueOn, count }) => {
        const mark = count === 1 && marks.find(({ id }) => id === matterId);
        return (
          <ListRow
            key={`${title} ${dueOn}`}
            icon="calendar-outline"
            tone="violet"
            title={title}
            hint={
              mark
                ? say('brands.dates.one', { dueOn, mark: nameAmong(mark, marks) })
                : say('brands.dates.several', { dueOn, count })
            }
            onPress={() => navigate('Matter', { matterId })}
          />
        );
      })}
    </RowGroup>
  );
}

export function BrandWatches({ brand: { watches, marks } }: { brand: Brand }): ReactNode {
  return (
    <RowGroup title={say('brands.watches')}>
      {watches.length === 0 && (
        <ListRow
          icon="eye-outline"
          tone="grey"
          title={say('brands.watches.add')}
          hint={say('brands.watches.none')}
          onPress={() => navigate('AddWatch', { matterId: marks[0]?.id })}
        />
      )}
      {watches.map(({ id, subject, endsOn, newAlerts }) => (
        <ListRow
          key={id}
          icon="eye-outline"
          tone={newAlerts > 0 ? 'red' : 'green'}
          title={subject}
          hint={say('brands.watches.state', { alerts: newAlerts, endsOn })}
          onPress={() => navigate('Watch', { watchId: id })}
        />
      ))}
    </RowGroup>
  );
}
