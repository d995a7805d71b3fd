import { stageName } from '@mohar/domain/matters/stage';
import { describeNature, trackOf } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';
import { MatterRow } from './MatterRows';

export function RelatedMatters({ matter: { related, type, parentId } }: { matter: MatterDetail }): ReactNode {
  // A renewal's own card opens its registration.
  const others = related.filter(({ id }) => type !== 'renewal' || id !== parentId);
  return others.map((other) => (
    <MatterRow
      key={other.id}
      {...TRACK_LOOKS[trackOf(other)]}
      title={other.title}
      hint={`${describeNature(other)} · ${stageName(other)}`}
      onPress={() => navigate('Matter', { matterId: other.id })}
    />
  ));
}
