import type { ReactNode } from 'react';
import { DraftCard } from '@/components/checkout/DraftCard';
import { SectionHeading, Stack } from '@/components/common';
import { useDrafts } from '@/hooks/useDrafts';

export function UnfinishedDrafts(): ReactNode {
  const drafts = useDrafts();
  if (!drafts?.length) return null;
  return (
    <Stack>
      <SectionHeading title="Pick up where you left off" />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Stack>
  );
}
