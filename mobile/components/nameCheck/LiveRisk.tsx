import { nameToCheck, type NameToCheck } from '@mohar/domain/name-check/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/common';
import { useNameCheck } from '@/hooks/useNameCheck';
import { CompareNames } from './CompareNames';
import { FreshReportSheet } from './ReportSheets';
import { RiskNotice } from './RiskNotice';

interface Options {
  /** Where the name can still be changed. */
  onChangeMark?: (markText: string) => void;
  /** Stays out of sight unless something was found. */
  onlyWarns?: boolean;
}

function CheckedRisk({ name, onChangeMark, onlyWarns }: Options & { name: NameToCheck }): ReactNode {
  const { data: report, error } = useNameCheck(name, { keepPrevious: true });
  const [reading, setReading] = useState(false);
  const level = report?.risk.level;
  if (onlyWarns && level !== 'high' && level !== 'medium') return null;
  if (!report) {
    return (
      <AppText variant="small" color="muted">
        {say(error ? 'names.notChecked' : 'names.checking')}
      </AppText>
    );
  }
  return (
    <>
      <RiskNotice
        report={report}
        action={{ label: say('names.readReport'), onPress: () => setReading(true) }}
      />
      {level === 'high' && onChangeMark && <CompareNames name={name} onChoose={onChangeMark} />}
      {reading && <FreshReportSheet name={name} onClose={() => setReading(false)} />}
    </>
  );
}

/** The risk of a name in a form or a draft, once enough of it has been typed. */
export function LiveRisk({
  typed: { markText, niceClass, description },
  ...options
}: Options & { typed: Record<string, unknown> }): ReactNode {
  const name = { markText, niceClass, description };
  return nameToCheck.isValidSync(name) && <CheckedRisk name={nameToCheck.cast(name)} {...options} />;
}
