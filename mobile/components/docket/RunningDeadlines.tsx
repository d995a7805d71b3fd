import { describeRisk } from '@mohar/domain/docket/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import type { ReactNode } from 'react';
import { AppText, Row, Stack } from '@/components/common';
import { DateLeaf } from './DateLeaf';

/** For an owner who is about to withdraw, and will have to meet these alone. */
export function RunningDeadlines({ matter }: { matter: MatterDetail }): ReactNode {
  return matter.docket.running.map((deadline) => (
    <Row key={deadline.id}>
      <DateLeaf day={deadline.dueOn} tone="amber" />
      <Stack gap="xxs" grow>
        <AppText variant="strong">
          {deadline.isEstimate ? say('docket.mayBeEarlier', { title: deadline.title }) : deadline.title}
        </AppText>
        {deadline.ifMissed ? <AppText variant="caption">{worded(describeRisk(deadline))}</AppText> : null}
      </Stack>
    </Row>
  ));
}
