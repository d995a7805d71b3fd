import { stepBehind } from '@mohar/domain/docket/steps';
import { moveLabel } from '@mohar/domain/matters/move-wording';
import { expertMoves } from '@mohar/domain/matters/moves';
import type { MatterStatus } from '@mohar/domain/matters/status';
import { statusName } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { AppText, Button, type ButtonProps, Divider, SectionCard, Stack } from '@/components/common';
import { RecordStepSheet } from '@/components/docket/StepSheets';
import { CorrectionSheet } from './CorrectionSheet';
import { MoveSheet } from './MoveSheet';
import { TakeBackSheet } from './TakeBackSheet';

/** A status to move to, or a way to mend a mistake. */
export type ExpertTask = MatterStatus | 'correct' | 'take_back';

const MOVE_BUTTONS: [MatterStatus, ButtonProps['variant']][] = [
  ['filed', 'primary'],
  ['registered', 'primary'],
  ['objected', 'outlined'],
  ['hearing', 'outlined'],
  ['refused', 'outlined'],
  ['abandoned', 'dangerOutlined'],
];

export function ExpertControls({
  matter,
  onStart,
}: {
  matter: MatterDetail;
  onStart: (task: ExpertTask) => void;
}): ReactNode {
  const moves = expertMoves(matter);
  const hasRecord = Boolean(matter.applicationNo ?? matter.registrationNo);
  const canMend = hasRecord || matter.takeBackTo !== null;
  if (moves.length === 0 && !canMend) return null;
  return (
    <SectionCard title="Update status" icon="flag-outline" stripe>
      {matter.status === 'info_needed' && (
        <AppText variant="small" color="body">
          You can file once every request is answered or cancelled.
        </AppText>
      )}
      {moves.length > 0 && (
        <Stack gap="sm">
          {MOVE_BUTTONS.filter(([to]) => moves.includes(to)).map(([to, variant]) => (
            <Button key={to} label={moveLabel(matter, to)} variant={variant} onPress={() => onStart(to)} />
          ))}
        </Stack>
      )}
      {moves.length > 0 && canMend && <Divider />}
      {canMend && (
        <Stack gap="xxs" align="flex-start">
          {hasRecord && (
            <Button
              label="Correct a number or date"
              icon="create-outline"
              variant="text"
              onPress={() => onStart('correct')}
            />
          )}
          {matter.takeBackTo && (
            <Button
              label={`Take back “${statusName(matter)}”`}
              icon="arrow-undo-outline"
              variant="text"
              onPress={() => onStart('take_back')}
            />
          )}
        </Stack>
      )}
    </SectionCard>
  );
}

export function ExpertTaskSheet({
  task,
  ...sheet
}: {
  matter: MatterDetail;
  task: ExpertTask;
  onClose: () => void;
}): ReactNode {
  if (task === 'correct') return <CorrectionSheet {...sheet} />;
  if (task === 'take_back') return <TakeBackSheet {...sheet} />;
  // A move that starts a deadline is made by recording the notice behind it, with its date.
  const step = stepBehind(sheet.matter, task);
  return step ? <RecordStepSheet {...sheet} step={step} /> : <MoveSheet {...sheet} to={task} />;
}
