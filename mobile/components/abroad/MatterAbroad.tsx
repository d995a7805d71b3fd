import { type PriorityStanding, priorityStanding } from '@mohar/domain/abroad/standing';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { ThreatNotice } from './FilingStanding';

function hintFor({ option, filings }: MatterDetail['abroad'], standing: PriorityStanding): string {
  if (standing === 'open' && option) return say('abroad.row.open', { lastDay: option.lastDay });
  if (filings.length > 0) return say('abroad.row.filings', { count: filings.length });
  return say(standing === 'automatic' ? 'abroad.row.automatic' : 'abroad.row.other');
}

export function MatterAbroad({ matter }: { matter: MatterDetail }): ReactNode {
  const standing = priorityStanding(matter);
  if (!standing) return null;
  return (
    <>
      {matter.abroad.filings.map((filing) => (
        <ThreatNotice key={filing.id} filing={filing} />
      ))}
      <RowGroup>
        <ListRow
          icon="earth-outline"
          tone="violet"
          title={say('abroad.title')}
          hint={hintFor(matter.abroad, standing)}
          onPress={() => navigate('Abroad', { matterId: matter.id })}
        />
      </RowGroup>
    </>
  );
}
