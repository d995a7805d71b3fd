import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, toast } from '@/components/common';

export function BrandOffer({ onStart }: { onStart: () => Promise<void> }): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="grid-outline"
        tone="orange"
        title={say('brands.offer.title')}
        hint={say('brands.offer.message')}
        onPress={() => onStart().catch(toast.error)}
      />
    </RowGroup>
  );
}
