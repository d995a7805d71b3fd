import { nameClasses } from '@mohar/domain/classes/nice-classes';
import type { NameReport } from '@mohar/domain/name-check/report';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { type TypedName, useRiskiest } from '@/hooks/useNameCheck';
import { RISK_LOOKS } from '@/lib/nameCheck/looks';
import { CompareButton, CompareNames } from './CompareNames';
import { Finding } from './Finding';
import { FreshReportSheet } from './ReportSheets';
import { RiskNotice } from './RiskNotice';

interface Props {
  /** One name, in each class that it is to be filed in. */
  typed: TypedName[];
}

const warns = ({ risk }: NameReport): boolean => risk.level === 'high' || risk.level === 'medium';

/** The risk of the name in a form. It only advises, and cannot keep the form from being sent. */
export function LiveRisk({
  typed,
  onChangeMark,
}: Props & { onChangeMark: (markText: string) => void }): ReactNode {
  const { names, report, hasFailed } = useRiskiest(typed);
  const [sheet, setSheet] = useState<'report' | 'others' | null>(null);
  const close = (): void => setSheet(null);
  const [riskiest] = names;
  if (!report || !riskiest) {
    const progress = hasFailed ? say('names.notChecked') : say('names.checking');
    return <Finding icon="search-outline" message={riskiest ? progress : say('names.willCheck')} />;
  }
  const { level, title, reasons } = report.risk;
  return (
    <>
      <Finding
        {...RISK_LOOKS[level]}
        title={names.length > 1 && warns(report) ? `${nameClasses([report.niceClass])} · ${title}` : title}
        message={reasons[0] ?? ''}
        onPress={() => setSheet('report')}
      />
      {sheet === 'report' && (
        <FreshReportSheet
          names={names}
          wayOn={<CompareButton onPress={() => setSheet('others')} />}
          onClose={close}
        />
      )}
      <CompareNames name={riskiest} isOpen={sheet === 'others'} onChoose={onChangeMark} onClose={close} />
    </>
  );
}

/** Stays out of sight unless something was found. */
export function RiskWarning({ typed }: Props): ReactNode {
  const { names, report } = useRiskiest(typed);
  const [isReading, setReading] = useState(false);
  if (!report || !warns(report)) return null;
  return (
    <>
      <RiskNotice
        report={report}
        action={{ label: say('names.readReport'), onPress: () => setReading(true) }}
      />
      {isReading && <FreshReportSheet names={names} onClose={() => setReading(false)} />}
    </>
  );
}
