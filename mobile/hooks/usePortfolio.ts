import type { ImportOutcome, ImportReport, portfolioApi } from '@mohar/domain/portfolio/contract';
import { say } from '@mohar/domain/wording/phrase';
import { useState } from 'react';
import { type ApiQuery, type Mutation, useApiMutation, useApiQuery } from '@/hooks/useApi';
import {
  type ChosenSheet,
  importPortfolio,
  type PortfolioImport,
  portfolioService,
  previewPortfolio,
  undoImport,
} from '@/services/portfolioApi';

export { portfolioReport, portfolioTemplate } from '@/services/portfolioApi';
export type { ChosenSheet };

const invalidates = ['renewals', 'matters', 'overview', 'console', 'clients', 'portfolio'] as const;

interface SheetPreview {
  sheet: ChosenSheet | undefined;
  /** The last one stays while the same file is read again with new answers. */
  report: ImportReport | undefined;
  error: Error | null;
  isReading: boolean;
  read: (sheet: ChosenSheet) => void;
  reset: () => void;
}

export function useSheetPreview(): SheetPreview {
  const { variables: sheet, error, isPending, mutate, reset } = useApiMutation(previewPortfolio);
  const [last, setLast] = useState<ChosenSheet & { report: ImportReport }>();
  return {
    sheet,
    report: last?.file === sheet?.file && !error ? last?.report : undefined,
    error,
    isReading: isPending,
    read: (chosen) =>
      mutate(chosen, { onError: undefined, onSuccess: (report) => setLast({ ...chosen, report }) }),
    reset,
  };
}

export const useImportPortfolio = (): Mutation<ImportOutcome, PortfolioImport> =>
  useApiMutation(importPortfolio, { invalidates });

export const usePastImports = (): ApiQuery<typeof portfolioApi.imports> =>
  useApiQuery(portfolioService.imports);

export const useUndoImport = (): Mutation<unknown, string> =>
  useApiMutation(undoImport, { invalidates, success: say('portfolio.undo.done') });
