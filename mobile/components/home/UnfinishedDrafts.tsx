import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { DraftCard } from '@/components/checkout/DraftCard';
import { SectionHeading, Stack } from '@/components/common';
import { useDrafts } from '@/hooks/useDrafts';

export function UnfinishedDrafts(): ReactNode {
  const drafts = useDrafts()?.filter(({ partOf }) => !partOf);
  if (!drafts?.length) return null;
  return (
    <Stack>
      <SectionHeading title={say('home.drafts')} />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Stack>
  );
}
