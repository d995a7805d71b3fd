import type { ImportReport } from '@mohar/domain/portfolio/contract';
import { type Mutation, useApiMutation } from '@/hooks/useApi';
import type { PickedFile } from '@/lib/files/pickedFile';
import { sendPortfolio } from '@/services/portfolioApi';

export const usePreviewPortfolio = (): Mutation<ImportReport, PickedFile> =>
  useApiMutation((file: PickedFile) => sendPortfolio('preview', file));

export const useImportPortfolio = (): Mutation<ImportReport, PickedFile> =>
  useApiMutation((file: PickedFile) => sendPortfolio('import', file), {
    invalidates: ['renewals', 'matters', 'overview'],
  });
