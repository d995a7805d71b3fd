import type { Side } from '@mohar/domain/access/permissions';
import type { PastImport } from '@mohar/domain/portfolio/contract';
import { describeImport } from '@mohar/domain/portfolio/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, ProgressBar, SectionCard } from '@/components/common';
import { showImported } from '@/lib/renewals/showImported';
import { UndoImport } from './UndoImport';

export function ImportProgress({ followed, side }: { followed: PastImport; side: Side }): ReactNode {
  const { fileName, total, waiting } = followed;
  if (waiting === 0)
    return (
      <SectionCard title={say('portfolio.finished', { fileName })} icon="checkmark" tone="green">
        <AppText role="status">{describeImport(followed)}</AppText>
        <Button
          label={say('portfolio.finished.see', { side })}
          onPress={() => showImported(side === 'firm')}
        />
      </SectionCard>
    );
  const [title, done] = [say('portfolio.running', { fileName }), total - waiting];
  return (
    <SectionCard title={title} icon="grid-outline" tone="green">
      <ProgressBar label={title} value={done / total} />
      <AppText variant="strong">{say('portfolio.running.count', { done, total })}</AppText>
      <AppText variant="caption">{say('portfolio.running.mayLeave')}</AppText>
      <UndoImport past={followed} />
    </SectionCard>
  );
}
