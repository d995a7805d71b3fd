import { formatInstant } from '@mohar/domain/india/dates';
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
import { type ReactNode, useState } from 'react';
import { AppText, Button, Notice, Row, SectionCard, Stack, StatusChip } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { useUser } from '@/hooks/useSession';
import { ChecklistSheet } from './ChecklistSheet';

const TONES: Record<Verdict, Tone> = { met: 'green', concern: 'amber', unchecked: 'grey' };

function Findings({ findings }: { findings: PatentFindings }): ReactNode {
  return PATENT_CHECK_KEYS.map((check) => {
    const { title, hint } = PATENT_CHECKS[check];
    const { verdict, note } = findings[check];
    return (
      <Stack key={check} role="group" aria-label={title} gap="sm">
        <Row align="flex-start">
          <Stack gap="xxs" grow>
            <AppText weight="medium">{title}</AppText>
            <AppText variant="caption">{hint}</AppText>
          </Stack>
          <StatusChip label={VERDICTS[verdict]} tone={TONES[verdict]} />
        </Row>
        {note && <Notice tone="amber" message={note} />}
      </Stack>
    );
  });
}

export function ChecklistCard({ matter }: { matter: MatterDetail }): ReactNode {
  const mayRecord = useUser().role === 'expert' && isActive(matter.status);
  const [isRecording, setRecording] = useState(false);
  const { checklist } = matter.paperwork;
  if (!checklist && !mayRecord) return null;
  return (
    <SectionCard
      icon="shield-checkmark-outline"
      tone="green"
      title="Legal checklist"
      hint={checklist ? summariseFindings(checklist.findings) : 'Not recorded yet'}
    >
      {checklist && (
        <>
          <Findings findings={checklist.findings} />
          <AppText variant="caption">
            {`The expert's opinion on ${formatInstant(checklist.checkedAt, 'D MMM YYYY')}. The Patent Office makes its own examination.`}
          </AppText>
        </>
      )}
      {mayRecord && (
        <Button
          label={checklist ? 'Update checklist' : 'Record checklist'}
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
