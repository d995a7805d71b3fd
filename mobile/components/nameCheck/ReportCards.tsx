import type { GroundWarning } from '@mohar/domain/grounds/warning';
import { dayInIndia } from '@mohar/domain/india/dates';
import type { NameReport } from '@mohar/domain/name-check/report';
import { OFFICIAL_SEARCH_URL } from '@mohar/domain/name-check/wording';
import { describeCoverage } from '@mohar/domain/register/describe-coverage';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, SectionCard, Stack } from '@/components/common';
import { openLink } from '@/lib/openLink';
import { RiskNotice } from './RiskNotice';
import { SimilarMarks } from './SimilarMarks';
import { say } from '@mohar/domain/wording/phrase';

function Warning({ warning }: { warning: GroundWarning }): ReactNode {
  return (
    <Stack gap="sm">
      <Stack gap="xxs">
        <AppText variant="strong">{warning.title}</AppText>
        <AppText variant="caption">{warning.provision}</AppText>
      </Stack>
      <AppText color="body">{warning.explanation}</AppText>
      <Notice icon="bulb-outline" title={say('names.report.remedy')} message={warning.suggestion} />
    </Stack>
  );
}

interface Props {
  report: NameReport;
  /** Offered when the risk is high. */
  wayOn?: ReactNode;
  /** Shown under the summary. */
  children?: ReactNode;
}

export function ReportCards({ report, wayOn, children }: Props): ReactNode {
  const { checkedAt, warnings, similarMarks } = report;
  // As of the day of the check, which for a saved report may be long past.
  const { fallsShort, ...searched } = describeCoverage(report.coverage, dayInIndia(checkedAt));
  return (
    <>
      <SectionCard
        title={say('names.report.summary')}
        hint={say('names.report.checkedAt', { at: checkedAt })}
        icon="speedometer-outline"
      >
        <RiskNotice report={report} />
        {report.risk.level === 'high' && wayOn}
      </SectionCard>
      {children}
      {warnings.length > 0 && (
        <SectionCard title={say('names.report.groundsTitle')} icon="hand-left-outline" tone="amber">
          {warnings.map((warning) => (
            <Warning key={warning.explanation} warning={warning} />
          ))}
        </SectionCard>
      )}
      {similarMarks && similarMarks.length > 0 && (
        <SectionCard
          title={say('names.report.marksTitle')}
          hint={say('names.report.marksProvision')}
          icon="git-compare-outline"
          tone="violet"
        >
          <SimilarMarks marks={similarMarks} />
        </SectionCard>
      )}
      <SectionCard title={say('names.report.coverageTitle')} icon="library-outline" tone="blue">
        <Notice tone={fallsShort ? 'amber' : 'blue'} {...searched} />
        {warnings.length === 0 && (
          <AppText variant="small" color="body">
            {say('names.report.noGrounds')}
          </AppText>
        )}
        <AppText variant="caption">{say('names.report.caveat')}</AppText>
        <Button
          label={say('names.report.official')}
          icon="open-outline"
          variant="outlined"
          compact
          onPress={() => openLink(OFFICIAL_SEARCH_URL)}
        />
      </SectionCard>
    </>
  );
}
