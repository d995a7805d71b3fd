import type { ForeignFiling } from '@mohar/domain/abroad/contract';
import { nameFiling } from '@mohar/domain/abroad/foreign-filing';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice, StatusChip } from '@/components/common';
import type { Tone } from '@/constants/colors';

const STATUS_TONES: Record<ForeignFiling['status'], Tone> = {
  pending: 'blue',
  registered: 'green',
  ended: 'grey',
};

export function FilingChip({ filing: { status } }: { filing: ForeignFiling }): ReactNode {
  return <StatusChip label={say(`abroad.status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function ThreatNotice({ filing }: { filing: ForeignFiling }): ReactNode {
  const { threat } = filing;
  if (!threat) return null;
  return (
    <Notice
      tone={threat === 'lost' ? 'red' : 'amber'}
      title={say('abroad.threat.title', { filing: nameFiling(filing) })}
      message={say('abroad.threat.body', { threat })}
    />
  );
}
