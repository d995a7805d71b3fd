import type { GroundWarning } from '@mohar/domain/grounds/warning';
import { dayInIndia, formatInstant } from '@mohar/domain/india/dates';
import type { NameReport } from '@mohar/domain/name-check/report';
import { OFFICIAL_SEARCH_URL, REPORT_WORDS } from '@mohar/domain/name-check/wording';
import { describeCoverage } from '@mohar/domain/register/describe-coverage';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, SectionCard, Stack } from '@/components/common';
import { openLink } from '@/lib/openLink';
import { RiskNotice } from './RiskNotice';
import { SimilarMarks } from './SimilarMarks';

function Warning({ warning }: { warning: GroundWarning }): ReactNode {
  return (
    <Stack gap="sm">
      <Stack gap="xxs">
        <AppText variant="strong">{warning.title}</AppText>
        <AppText variant="caption">{warning.provision}</AppText>
      </Stack>
      <AppText color="body">{warning.explanation}</AppText>
      <Notice icon="bulb-outline" title="What to do" message={warning.suggestion} />
    </Stack>
  );
}

export function ReportCards({ report }: { report: NameReport }): ReactNode {
  const { checkedAt, warnings, similarMarks } = report;
  // As of the day of the check, which for a saved report may be long past.
  const { fallsShort, ...searched } = describeCoverage(report.coverage, dayInIndia(checkedAt));
  return (
    <>
      <SectionCard title="Summary" hint={`Checked on ${formatInstant(checkedAt)}`} icon="speedometer-outline">
        <RiskNotice report={report} />
        <AppText variant="caption">{REPORT_WORDS.caveat}</AppText>
      </SectionCard>
      <SectionCard title={REPORT_WORDS.groundsTitle} icon="hand-left-outline" tone="amber">
        {warnings.map((warning) => (
          <Warning key={warning.explanation} warning={warning} />
        ))}
        {warnings.length === 0 && <AppText color="body">{REPORT_WORDS.noGrounds}</AppText>}
      </SectionCard>
      {similarMarks && (
        <SectionCard
          title={REPORT_WORDS.marksTitle}
          hint={REPORT_WORDS.marksProvision}
          icon="git-compare-outline"
          tone="violet"
        >
          <SimilarMarks marks={similarMarks} />
          {similarMarks.length === 0 && <AppText color="body">{REPORT_WORDS.noMarks}</AppText>}
        </SectionCard>
      )}
      <SectionCard title={REPORT_WORDS.coverageTitle} icon="library-outline" tone="blue">
        <Notice tone={fallsShort ? 'amber' : 'blue'} {...searched} />
        <Button
          label="Open IP India’s own search"
          icon="open-outline"
          variant="outlined"
          compact
          onPress={() => openLink(OFFICIAL_SEARCH_URL)}
        />
      </SectionCard>
    </>
  );
}
