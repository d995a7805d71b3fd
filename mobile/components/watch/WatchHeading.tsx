import type { Watch } from '@mohar/domain/watch/contract';
import { standingOf } from '@mohar/domain/watch/term';
import { describeScope, describeTerm } from '@mohar/domain/watch/wording';
import type { ReactNode } from 'react';
import { RecordHeading } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { STANDING_TONES } from './looks';
import { say } from '@mohar/domain/wording/phrase';

export function WatchHeading({ watch }: { watch: Watch }): ReactNode {
  const client = useIsStaff() && watch.clientName;
  const standing = standingOf(watch, watch.today);
  return (
    <RecordHeading
      look={SERVICE_LOOKS[watch.kind]}
      title={watch.subject}
      status={{ label: say(`watch.standing.${standing}`), tone: STANDING_TONES[standing] }}
      caption={[client, describeScope(watch), describeTerm(watch, watch.today)].filter(Boolean).join(' · ')}
    />
  );
}
