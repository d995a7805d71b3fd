import { byClass } from '@mohar/domain/brands/group-by-brand';
import { awaitsFiling, isWithOffice } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useRequestPapersTogether } from '@/hooks/useBrands';
import { FileTogetherSheet } from './FileTogetherSheet';
import { MarkRows } from './MarkRows';
import { StepTogetherSheet } from './StepTogetherSheet';

/** Lets staff act on the matters of one order at once. */
export function MatterTogether({ matter }: { matter: MatterDetail }): ReactNode {
  const requestPapers = useRequestPapersTogether();
  const mayFile = useMay('file');
  const [task, setTask] = useState<'file' | 'step' | null>(null);
  const { others } = matter.together;
  if (others.length === 0) return null;

  const all = byClass([matter, ...others]);
  const unfiled = all.filter(({ status, kind }) => awaitsFiling(status) && kind === 'application');
  const ready = all.filter(({ status }) => status === 'in_review');
  const filed = all.filter(({ status }) => isWithOffice(status));
  const close = (): void => setTask(null);
  return (
    <SectionCard
      icon="grid-outline"
      tone="orange"
      title={say('brands.together')}
      hint={say('brands.together.hint', { count: others.length })}
    >
      <MarkRows marks={others} />
      {unfiled.length > 1 && (
        <Button
          label={say('brands.together.papers', { count: unfiled.length })}
          variant="outlined"
          onPress={() => requestPapers.mutateAsync({ body: { matterIds: unfiled.map(({ id }) => id) } })}
        />
      )}
      {mayFile && ready.length > 1 && (
        <Button
          label={say('brands.together.file', { count: ready.length })}
          variant="outlined"
          onPress={() => setTask('file')}
        />
      )}
      {isWithOffice(matter.status) && filed.length > 1 && (
        <Button label={say('brands.together.step')} variant="outlined" onPress={() => setTask('step')} />
      )}
      {task === 'file' && <FileTogetherSheet matters={ready} onClose={close} />}
      {task === 'step' && <StepTogetherSheet matter={matter} matters={filed} onClose={close} />}
    </SectionCard>
  );
}
