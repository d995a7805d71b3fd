import { isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import {
  PATENT_CHECK_KEYS,
  PATENT_CHECKS,
  type PatentFindings,
  summariseFindings,
  type Verdict,
  VERDICTS,
} from '@mohar/domain/paperwork/patent-checklist';
import { say, word } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Notice, Row, SectionCard, Stack, StatusChip } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { useMay } from '@/hooks/useAccess';
import { ChecklistSheet } from './ChecklistSheet';

const TONES: Record<Verdict, Tone> = { met: 'green', concern: 'amber', unchecked: 'grey' };

function Findings({ findings }: { findings: PatentFindings }): ReactNode {
  return PATENT_CHECK_KEYS.map((check) => {
    const { title, hint } = worded(PATENT_CHECKS[check]);
    const { verdict, note } = findings[check];
    return (
      <Stack key={check} role="group" aria-label={title} gap="sm">
        <Row align="flex-start">
          <Stack gap="xxs" grow>
            <AppText weight="medium">{title}</AppText>
            <AppText variant="caption">{hint}</AppText>
          </Stack>
          <StatusChip label={word(VERDICTS[verdict])} tone={TONES[verdict]} />
        </Row>
        {note && <Notice tone="amber" message={note} />}
      </Stack>
    );
  });
}

export function ChecklistCard({ matter }: { matter: MatterDetail }): ReactNode {
  const mayRecord = useMay('file') && isActive(matter.status);
  const [isRecording, setRecording] = useState(false);
  const { checklist } = matter.paperwork;
  if (!checklist && !mayRecord) return null;
  return (
    <SectionCard
      icon="shield-checkmark-outline"
      tone="green"
      title={say('paperwork.checks')}
      hint={checklist ? word(summariseFindings(checklist.findings)) : say('paperwork.checks.none')}
    >
      {checklist && (
        <>
          <Findings findings={checklist.findings} />
          <AppText variant="caption">{say('paperwork.checks.opinion', { day: checklist.checkedAt })}</AppText>
        </>
      )}
      {mayRecord && (
        <Button
          label={checklist ? say('paperwork.checks.update') : say('paperwork.checks.record')}
          variant="outlined"
          onPress={() => setRecording(true)}
        />
      )}
      {isRecording && (
        <ChecklistSheet
          matterId={matter.id}
          findings={checklist?.findings}
          onClose={() => setRecording(false)}
        />
      )}
    </SectionCard>
  );
}
