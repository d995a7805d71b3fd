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

export function ReportCards({ report, wayOn }: { report: NameReport; wayOn?: ReactNode }): ReactNode {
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
        <AppText variant="caption">{say('names.report.caveat')}</AppText>
      </SectionCard>
      <SectionCard title={say('names.report.groundsTitle')} icon="hand-left-outline" tone="amber">
        {warnings.map((warning) => (
          <Warning key={warning.explanation} warning={warning} />
        ))}
        {warnings.length === 0 && <AppText color="body">{say('names.report.noGrounds')}</AppText>}
      </SectionCard>
      {similarMarks && (
        <SectionCard
          title={say('names.report.marksTitle')}
          hint={say('names.report.marksProvision')}
          icon="git-compare-outline"
          tone="violet"
        >
          <SimilarMarks marks={similarMarks} />
          {similarMarks.length === 0 && <AppText color="body">{say('names.report.noMarks')}</AppText>}
        </SectionCard>
      )}
      <SectionCard title={say('names.report.coverageTitle')} icon="library-outline" tone="blue">
        <Notice tone={fallsShort ? 'amber' : 'blue'} {...searched} />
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
