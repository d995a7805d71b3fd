import { stageName } from '@mohar/domain/matters/stage';
import { describeNature, trackOf } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';

export function RelatedMatters({ matter: { related } }: { matter: MatterDetail }): ReactNode {
  if (related.length === 0) return null;
  return (
    <RowGroup title={say('matters.related')}>
      {related.map((other) => (
        <ListRow
          key={other.id}
          {...TRACK_LOOKS[trackOf(other)]}
          title={other.title}
          hint={`${describeNature(other)} · ${stageName(other)}`}
          onPress={() => navigate('Matter', { matterId: other.id })}
        />
      ))}
    </RowGroup>
  );
}
