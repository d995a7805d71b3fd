import type { Deadline } from '@mohar/domain/docket/contract';
import { describeCover, readerOf, standingOf } from '@mohar/domain/docket/wording';
import type { Day } from '@mohar/domain/india/dates';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Row, Stack, StatusChip } from '@/components/common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useUser } from '@/hooks/useSession';
import { DateLeaf, URGENCY_TONES } from './DateLeaf';

interface Props {
  deadline: Deadline;
  today: Day;
  /** Names the matter, in a list that spans several. */
  subject?: string;
  /** The day to meet now, when a missed one has a period of grace. */
  lastDay?: Day | null;
  trailing?: ReactNode;
}

/** What is due, by when, who acts, and whether it is paid for. */
export function DeadlineSummary({ deadline, today, subject, lastDay, trailing }: Props): ReactNode {
  const reader = readerOf(useUser());
  const isCramped = useIsCramped();
  const { title, urgency, when, who } = standingOf(deadline, today, reader, lastDay);
  const tone = URGENCY_TONES[urgency];
  const day = lastDay ?? deadline.dueOn;
  const cover = describeCover(deadline, reader);
  return (
    <Row align="flex-start">
      <DateLeaf day={day} tone={tone} />
      <Stack gap="xs" grow>
        <Stack gap="xxs">
          <AppText variant="strong">{title}</AppText>
          {subject ? (
            <AppText variant="small" color="body" numberOfLines={2}>
              {subject}
            </AppText>
          ) : null}
          <AppText variant="caption">
            <AppText variant="caption" weight="semibold" tone={tone}>
              {when}
            </AppText>
            {who && `${reader === 'owner' ? '\n' : ' · '}${who}`}
          </AppText>
        </Stack>
        {(cover !== null || deadline.isEstimate) && (
          <Row gap="xs" wrap>
            {cover ? (
              <StatusChip
                label={word(cover)}
                tone={deadline.isCovered ? 'green' : 'amber'}
                icon={deadline.isCovered ? 'checkmark-circle' : 'alert-circle'}
              />
            ) : null}
            {deadline.isEstimate && (
              <StatusChip label={say('story.mayBeEarlier')} tone="violet" icon="help-circle" />
            )}
          </Row>
        )}
      </Stack>
      {!isCramped && trailing}
    </Row>
  );
}
