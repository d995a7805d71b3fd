import type { NameToCheck } from '@mohar/domain/name-check/contract';
import type { NameReport } from '@mohar/domain/name-check/report';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, QueryState, Sheet } from '@/components/common';
import { useNameCheck, useOrderReport } from '@/hooks/useNameCheck';
import { SHARE_ICON, shareFile, shareLabel } from '@/lib/files/linkedFiles';
import type { LinkedFile } from '@/lib/files/pickedFile';
import { checkFile, orderReportFile } from '@/lib/nameCheck/reportFiles';
import { ForgottenClasses } from './ForgottenClasses';
import { ReportCards } from './ReportCards';
import { say } from '@mohar/domain/wording/phrase';

interface Closable {
  onClose: () => void;
}

function ReportSheet({
  query,
  file,
  onClose,
}: Closable & { query: UseQueryResult<NameReport>; file: LinkedFile }): ReactNode {
  const share = (
    <Button label={shareLabel('PDF')} icon={SHARE_ICON} variant="outlined" onPress={() => shareFile(file)} />
  );
  return (
    <Sheet title={say('names.report.title')} onClose={onClose} footer={query.data && share}>
      <QueryState query={query}>
        {(report) => (
          <>
            <ReportCards report={report} />
            <ForgottenClasses forgotten={report.forgottenClasses} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

export function FreshReportSheet({ name, onClose }: Closable & { name: NameToCheck }): ReactNode {
  return <ReportSheet query={useNameCheck(name)} file={checkFile(name)} onClose={onClose} />;
}

export function OrderReportSheet({
  matterId,
  markText,
  onClose,
}: Closable & { matterId: string; markText: string }): ReactNode {
  return (
    <ReportSheet
      query={useOrderReport(matterId)}
      file={orderReportFile(matterId, markText)}
      onClose={onClose}
    />
  );
}
