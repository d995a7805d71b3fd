import { isNotice } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { MatterAbroad } from '@/components/abroad/MatterAbroad';
import { MatterWatch } from '@/components/watch/MatterWatch';
import { MatterRows } from './MatterRows';
import { RelatedMatters } from './RelatedMatters';

interface Props {
  matter: MatterDetail;
  /** Those that only this reader has. */
  rows: ReactNode;
  children: ReactNode;
}

/** Where a matter leads, and the cards of its record, which are folded away. */
export function MatterLinks({ matter, rows, children }: Props): ReactNode {
  const bought = isNotice(matter.kind) ? say('copies.folded.title') : say('story.folded.title');
  const title = matter.orders.length > 0 ? bought : say('story.folded.entered');
  return (
    <MatterRows fold={{ icon: 'document-text-outline', tone: 'blue', title }} foldedCards={children}>
      <RelatedMatters matter={matter} />
      <MatterAbroad matter={matter} />
      <MatterWatch matter={matter} />
      {rows}
    </MatterRows>
  );
}
