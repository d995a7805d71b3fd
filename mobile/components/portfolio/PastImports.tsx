import { describeImport } from '@mohar/domain/portfolio/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { usePastImports } from '@/hooks/usePortfolio';
import { UndoImport } from './UndoImport';

export function PastImports(): ReactNode {
  const imports = usePastImports().data?.items ?? [];
  if (imports.length === 0) return null;
  return (
    <RowGroup title={say('portfolio.imports')}>
      {imports.map((past) => (
        <ListRow
          key={past.id}
          icon="grid-outline"
          tone="green"
          title={past.fileName}
          hint={describeImport(past)}
          trailing={<UndoImport past={past} />}
        />
      ))}
    </RowGroup>
  );
}
