import { nameFiling } from '@mohar/domain/abroad/foreign-filing';
import { type PriorityStanding, priorityStanding } from '@mohar/domain/abroad/standing';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { MatterRow } from '@/components/matters/MatterRows';
import { navigate } from '@/lib/navigation/navigate';

function hintFor({ option, filings }: MatterDetail['abroad'], standing: PriorityStanding): string {
  if (standing === 'open' && option) return say('abroad.row.open', { lastDay: option.lastDay });
  if (filings.length > 0) return say('abroad.row.filings', { count: filings.length });
  return say(standing === 'automatic' ? 'abroad.row.automatic' : 'abroad.row.other');
}

export function MatterAbroad({ matter }: { matter: MatterDetail }): ReactNode {
  const standing = priorityStanding(matter);
  if (!standing) return null;
  const atRisk = matter.abroad.filings.find(({ threat }) => threat);
  return (
    <MatterRow
      icon={atRisk ? 'warning' : 'earth-outline'}
      tone={atRisk ? 'amber' : 'violet'}
      title={say('abroad.title')}
      hint={
        atRisk ? say('abroad.threat.title', { filing: nameFiling(atRisk) }) : hintFor(matter.abroad, standing)
      }
      onPress={() => navigate('Abroad', { matterId: matter.id })}
    />
  );
}
