import { describeNature, statusName, trackOf } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';

export function RelatedMatters({ matter: { related } }: { matter: MatterDetail }): ReactNode {
  if (related.length === 0) return null;
  return (
    <RowGroup title="Related matters">
      {related.map((other) => (
        <ListRow
          key={other.id}
          {...TRACK_LOOKS[trackOf(other)]}
          title={other.title}
          hint={`${describeNature(other)} · ${statusName(other)}`}
          onPress={() => navigate('Matter', { matterId: other.id })}
        />
      ))}
    </RowGroup>
  );
}
