import { sideOf } from '@mohar/domain/access/permissions';
import { Refusal } from '@mohar/domain/contract/refusal';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { ListRow, LoadingState, Notice, RowGroup, Screen } from '@/components/common';
import { ChoosePortfolio } from '@/components/portfolio/ChoosePortfolio';
import { ImportProgress } from '@/components/portfolio/ImportProgress';
import { PastImports } from '@/components/portfolio/PastImports';
import { PortfolioPreview } from '@/components/portfolio/PortfolioPreview';
import { useBackButton } from '@/hooks/useBackButton';
import { usePastImports, useSheetPreview } from '@/hooks/usePortfolio';
import { useUser } from '@/hooks/useSession';
import { messageOf } from '@/lib/api/errors';

/** The columns of a sheet that was refused because none of them is known to hold the number. */
function headersIn(error: Error | null): string[] {
  const headers = error instanceof Refusal && error.body.details?.headers;
  return Array.isArray(headers) ? [...new Set(headers.map(String))] : [];
}

export default function ImportPortfolioScreen(): ReactNode {
  const side = sideOf(useUser());
  const { sheet, report, error, isReading, read, reset } = useSheetPreview();
  const headers = headersIn(error);
  const latest = usePastImports().data?.items[0];
  // One that was seen running stays, to show how it ended.
  const [followedId, follow] = useState<string>();
  if (latest?.waiting && latest.id !== followedId) follow(latest.id);
  useBackButton(report !== undefined, reset);
  if (report && sheet)
    return (
      <PortfolioPreview
        sheet={sheet}
        report={report}
        isReading={isReading}
        onAnswer={read}
        onChangeFile={reset}
        onRunning={(importId) => {
          follow(importId);
          reset();
        }}
      />
    );
  return (
    <Screen narrow title={say('portfolio.title', { side })} subtitle={say('portfolio.subtitle', { side })}>
      {error && sheet && (
        <Notice
          tone="red"
          title={say('portfolio.unusable', { fileName: sheet.file.name })}
          message={messageOf(error)}
          action={
            error instanceof Refusal && error.status < 429
              ? undefined
              : { label: say('common.tryAgain'), onPress: () => read(sheet) }
          }
        />
      )}
      {sheet && headers.length > 1 && (
        <RowGroup title={say('portfolio.ask.number')}>
          {headers.map((header) => (
            <ListRow
              key={header}
              title={header}
              onPress={() => read({ ...sheet, choices: { columns: [{ header, field: 'registrationNo' }] } })}
            />
          ))}
        </RowGroup>
      )}
      {isReading ? (
        <LoadingState label={say('portfolio.reading')} />
      ) : (
        <>
          {latest && latest.id === followedId && <ImportProgress followed={latest} side={side} />}
          {!latest?.waiting && (
            <>
              <ChoosePortfolio onChoose={(file) => read({ file, choices: {} })} />
              <PastImports />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
