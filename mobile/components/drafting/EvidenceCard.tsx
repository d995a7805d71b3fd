import type { DraftingDesk } from '@mohar/domain/drafting/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, Facts, SectionCard } from '@/components/common';
import { useAskForProof } from '@/hooks/useDrafting';
import { evidenceFile } from '@/lib/drafting/files';
import { SHARE_ICON, shareFile } from '@/lib/files/linkedFiles';

type Props = NonNullable<DraftingDesk['evidence']> & { matterId: string };

export function EvidenceCard({ matterId, yearsToAsk, exhibits }: Props): ReactNode {
  const ask = useAskForProof();
  return (
    <SectionCard
      icon="document-attach-outline"
      title={say('drafting.evidence.title')}
      hint={say('drafting.evidence.hint')}
    >
      {exhibits.length > 0 && (
        <>
          <Facts
            facts={exhibits.map((value, at) => ({
              label: say('drafting.evidence.exhibit', { number: at + 1 }),
              value,
              wide: true,
            }))}
          />
          <Button
            label={say('drafting.evidence.bind')}
            icon={SHARE_ICON}
            variant="outlined"
            onPress={() => shareFile(evidenceFile(matterId, 'use'))}
          />
        </>
      )}
      {yearsToAsk > 0 && (
        <Button
          label={say('drafting.evidence.ask', { count: yearsToAsk })}
          variant="outlined"
          onPress={() => ask.mutateAsync({ params: { matterId } })}
        />
      )}
    </SectionCard>
  );
}
