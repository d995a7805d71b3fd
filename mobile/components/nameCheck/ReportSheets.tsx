import type { NameToCheck } from '@mohar/domain/name-check/contract';
import type { NameReport } from '@mohar/domain/name-check/report';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Button, Pills, QueryState, Sheet } from '@/components/common';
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

interface Props extends Closable {
  query: UseQueryResult<NameReport>;
  file: LinkedFile;
  above?: ReactNode;
  wayOn?: ReactNode;
}

function ReportSheet({ query, file, above, wayOn, onClose }: Props): ReactNode {
  const share = (
    <Button label={shareLabel('PDF')} icon={SHARE_ICON} variant="outlined" onPress={() => shareFile(file)} />
  );
  return (
    <Sheet title={say('names.report.title')} onClose={onClose} footer={query.data && share}>
      {above}
      <QueryState query={query}>
        {(report) => (
          <>
            <ReportCards report={report} wayOn={wayOn} />
            <ForgottenClasses forgotten={report.forgottenClasses} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

/** `names` are one name in one or more classes. It opens on the first. */
export function FreshReportSheet({
  names,
  wayOn,
  onClose,
}: Closable & { names: NameToCheck[]; wayOn?: ReactNode }): ReactNode {
  const [shown, show] = useState(0);
  const name = (names[shown] ?? names[0]) as NameToCheck;
  const classes = names.map(({ niceClass }, value) => ({ value, label: say('brands.class', { niceClass }) }));
  return (
    <ReportSheet
      query={useNameCheck(name)}
      file={checkFile(name)}
      above={
        classes.length > 1 && (
          <Pills label={say('classes.plural')} options={classes} value={shown} onChange={show} />
        )
      }
      wayOn={wayOn}
      onClose={onClose}
    />
  );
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
