import type { PastImport } from '@mohar/domain/portfolio/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, confirm } from '@/components/common';
import { useUndoImport } from '@/hooks/usePortfolio';

export function UndoImport({ past: { id, fileName, waiting } }: { past: PastImport }): ReactNode {
  const undo = useUndoImport();
  const label = say(waiting > 0 ? 'portfolio.running.stop' : 'portfolio.undo');

  async function askToUndo(): Promise<void> {
    const agreed = await confirm({
      title: say('portfolio.undo.title', { fileName }),
      message: say('portfolio.undo.message'),
      confirmLabel: label,
      icon: 'arrow-undo-outline',
      destructive: true,
    });
    if (agreed) await undo.mutateAsync(id);
  }

  return <Button label={label} aria-label={`${label} ${fileName}`} variant="text" onPress={askToUndo} />;
}
