import type { Deadline } from '@mohar/domain/docket/contract';
import { RULES } from '@mohar/domain/docket/rules';
import { describeBasis, describeRisk, ESTIMATE_WARNING, readerOf } from '@mohar/domain/docket/wording';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, Row, Stack } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { useDocketDay } from '@/hooks/useDocketDay';
import { CoverActions } from './CoverActions';
import { DeadlineSummary } from './DeadlineSummary';
import type { DocketPartProps } from './tasks';

export function DeadlineDetail({
  matter,
  deadline,
  onStart,
}: DocketPartProps & { deadline: Deadline }): ReactNode {
  const reader = readerOf(useUser());
  const today = useDocketDay(matter.today);
  const [risk, basis] = [describeRisk(deadline), describeBasis(deadline)];
  const metBy = deadline.rule && RULES[deadline.rule].metBy;
  const putOffBy = deadline.rule && RULES[deadline.rule].putOffBy;
  const source = matter.docket.steps.find(({ id }) => id === deadline.stepId)?.step;
  const confirm = { label: 'Confirm the date', onPress: () => onStart({ to: 'record', step: source }) };
  return (
    <Stack gap="sm" role="group" aria-label={deadline.title}>
      <DeadlineSummary deadline={deadline} today={today} />
      {risk ? (
        <AppText variant="small" color="body">
          {risk}
        </AppText>
      ) : null}
      {basis ? <AppText variant="caption">{basis}</AppText> : null}
      {deadline.isEstimate && (
        <Notice
          tone="violet"
          message={ESTIMATE_WARNING[reader]}
          action={reader === 'expert' ? confirm : undefined}
        />
      )}
      {reader === 'expert' && (
        <Row gap="xs" wrap>
          {metBy ? (
            <Button
              label="Mark done"
              icon="checkmark"
              variant="outlined"
              compact
              onPress={() => onStart({ to: 'record', step: metBy, deadlineId: deadline.id })}
            />
          ) : null}
          {putOffBy ? (
            <Button
              label="Adjourned"
              variant="text"
              onPress={() => onStart({ to: 'record', step: putOffBy, deadlineId: deadline.id })}
            />
          ) : (
            <Button label="Move date" variant="text" onPress={() => onStart({ to: 'override', deadline })} />
          )}
          <Button
            label="Close"
            aria-label="Close deadline"
            variant="text"
            onPress={() => onStart({ to: 'close', deadline })}
          />
        </Row>
      )}
      {reader === 'owner' && deadline.isCovered === false && (
        <CoverActions deadline={deadline} matter={matter} />
      )}
    </Stack>
  );
}
