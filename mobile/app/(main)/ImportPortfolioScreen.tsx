import type { ReactNode } from 'react';
import { LoadingState, Notice, Screen } from '@/components/common';
import { ChoosePortfolio } from '@/components/portfolio/ChoosePortfolio';
import { PortfolioPreview } from '@/components/portfolio/PortfolioPreview';
import { useBackButton } from '@/hooks/useBackButton';
import { usePreviewPortfolio } from '@/hooks/usePortfolio';
import { messageOf } from '@/lib/api/errors';

export default function ImportPortfolioScreen(): ReactNode {
  const { data: report, variables: file, error, isPending, mutate, reset } = usePreviewPortfolio();
  useBackButton(report !== undefined, reset);
  if (report && file) return <PortfolioPreview file={file} report={report} onChangeFile={reset} />;
  return (
    <Screen narrow title="Import a portfolio" subtitle="Add many registrations at once">
      {error && <Notice tone="red" title={`We could not use ${file?.name}`} message={messageOf(error)} />}
      {isPending ? (
        <LoadingState label="Reading your file…" />
      ) : (
        <ChoosePortfolio onChoose={(chosen) => mutate(chosen, { onError: undefined })} />
      )}
    </Screen>
  );
}
