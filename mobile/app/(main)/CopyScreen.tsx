import { copyLink } from '@mohar/domain/copies/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Columns, hasUsableData, Notice, QueryState, Screen } from '@/components/common';
import { CopyChoices } from '@/components/copies/CopyChoices';
import { CopyDetails } from '@/components/copies/CopyDetails';
import { CopyHeading } from '@/components/copies/CopyHeading';
import { EvidenceCard } from '@/components/copies/EvidenceCard';
import { MatterCard } from '@/components/matters/MatterCard';
import { useCopy } from '@/hooks/useCopies';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function CopyScreen({ route: { params } }: ScreenProps<'Copy'>): ReactNode {
  const query = useCopy(params.copyId);
  const data = hasUsableData(query) ? query.data : undefined;
  useMarkSeen(copyLink(params.copyId), data !== undefined);
  return (
    <Screen
      title={say('copies.one')}
      subtitle={data?.subject}
      overlap={data && <CopyHeading copy={data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(copy) => (
          <Columns
            main={
              <>
                <Notice
                  tone={copy.claim && copy.claim !== 'passing_off' ? 'green' : 'amber'}
                  title={say(`copies.claim.${copy.claim ?? 'none'}.title`)}
                  message={say(`copies.claim.${copy.claim ?? 'none'}`)}
                />
                {copy.notices.map((matter) => (
                  <MatterCard key={matter.id} matter={matter} />
                ))}
                <CopyChoices copy={copy} />
              </>
            }
            side={
              <>
                <EvidenceCard evidence={copy.evidence} copyId={copy.id} />
                <CopyDetails copy={copy} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
