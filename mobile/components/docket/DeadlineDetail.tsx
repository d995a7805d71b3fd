import type { Deadline } from '@mohar/domain/docket/contract';
import { RULES } from '@mohar/domain/docket/rules';
import { describeBasis, describeRisk, isPastHearing, readerOf } from '@mohar/domain/docket/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, Row, Stack } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { useDocketDay } from '@/hooks/useDocketDay';
import { CoverActions } from './CoverActions';
import { DeadlineSummary } from './DeadlineSummary';
import { HearingFacts } from './HearingFacts';
import type { DocketPartProps } from './tasks';

export function DeadlineDetail({
  matter,
  deadline,
  onStart,
  mainAction,
}: DocketPartProps & { deadline: Deadline; mainAction?: ReactNode }): ReactNode {
  const reader = readerOf(useUser());
  const today = useDocketDay(matter.today);
  const isOver = isPastHearing(deadline, today);
  const [risk, basis] = [!isOver && describeRisk(deadline), describeBasis(deadline)];
  const metBy = deadline.rule && RULES[deadline.rule].metBy;
  const putOffBy = deadline.rule && RULES[deadline.rule].putOffBy;
  const source = matter.docket.steps.find(({ id }) => id === deadline.stepId);
  const confirm = {
    label: say('docket.confirmDate'),
    onPress: () => onStart({ to: 'record', step: source?.step }),
  };
  return (
    <Stack gap="sm" role="group" aria-label={deadline.title}>
      <DeadlineSummary deadline={deadline} today={today} />
      {source && !isOver && metBy === 'hearing_held' && <HearingFacts details={source.details} />}
      {risk ? (
        <AppText variant="small" color="body">
          {word(risk)}
        </AppText>
      ) : null}
      {basis ? <AppText variant="caption">{basis}</AppText> : null}
      {deadline.isEstimate && (
        <Notice
          tone="violet"
          message={say(`docket.estimate.${reader}`)}
          action={reader === 'expert' ? confirm : undefined}
        />
      )}
      {mainAction}
      {reader === 'expert' && (
        <Row gap="xs" wrap>
          {metBy && !mainAction ? (
            <Button
              label={say('docket.markDone')}
              icon="checkmark"
              variant="outlined"
              compact
              onPress={() => onStart({ to: 'record', step: metBy, deadlineId: deadline.id })}
            />
          ) : null}
          {putOffBy ? (
            <Button
              label={say('docket.adjourned')}
              variant="text"
              onPress={() => onStart({ to: 'record', step: putOffBy, deadlineId: deadline.id })}
            />
          ) : (
            <Button
              label={say('docket.moveDate')}
              variant="text"
              onPress={() => onStart({ to: 'override', deadline })}
            />
          )}
          <Button
            label={say('story.noLongerApplies')}
            variant="text"
            onPress={() => onStart({ to: 'close', deadline })}
          />
        </Row>
      )}
      {reader === 'owner' && deadline.isCovered === false && !isOver && !mainAction && (
        <CoverActions deadline={deadline} matter={matter} offered={matter.docket.offers} />
      )}
    </Stack>
  );
}
