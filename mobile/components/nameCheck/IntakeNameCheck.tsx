import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import { nameToCheck, type NameToCheck } from '@mohar/domain/name-check/contract';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/common';
import { useClassAdvice } from '@/hooks/useClasses';
import { useNameCheck } from '@/hooks/useNameCheck';
import { useSettled } from '@/hooks/useSettled';
import { ClassSuggestions } from './ClassSuggestions';
import { ForgottenClasses } from './ForgottenClasses';
import { FreshReportSheet } from './ReportSheets';
import { RiskNotice } from './RiskNotice';

export interface IntakeNameCheckProps {
  /** As typed, so perhaps empty. */
  mark: string;
  /** Null until a class from 1 to 45 has been typed. */
  niceClass: number | null;
  description: string;
  onChangeClass: (niceClass: number) => void;
  onChangeDescription: (description: string) => void;
}

function LiveRisk({ name }: { name: NameToCheck }): ReactNode {
  const { data: report, error } = useNameCheck(name, { keepPrevious: true });
  const [reading, setReading] = useState(false);
  if (!report) {
    return (
      <AppText variant="small" color="muted">
        {error ? 'The name could not be checked just now. You can carry on.' : 'Checking the name…'}
      </AppText>
    );
  }
  return (
    <>
      <RiskNotice report={report} action={{ label: 'Read the report', onPress: () => setReading(true) }} />
      {reading && <FreshReportSheet name={name} onClose={() => setReading(false)} />}
    </>
  );
}

/** Only advises: nothing here can keep the form from being sent. */
export function IntakeNameCheck({ mark, ...goods }: IntakeNameCheckProps): ReactNode {
  const { niceClass, description } = goods;
  const advice = useClassAdvice(description);
  const name = { markText: useSettled(mark), description: useSettled(description), niceClass };
  return (
    <>
      <ClassSuggestions advice={advice} {...goods} />
      {niceClass && <ForgottenClasses forgotten={forgottenClasses([niceClass], description)} />}
      {nameToCheck.isValidSync(name) && <LiveRisk name={nameToCheck.cast(name)} />}
    </>
  );
}
