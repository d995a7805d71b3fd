import type { PriorityStanding } from '@mohar/domain/abroad/standing';
import { timeOpen } from '@mohar/domain/docket/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Row, RowGroup, SideIcon, Stack, SwitchRow, toast } from '@/components/common';
import { DateLeaf, URGENCY_TONES } from '@/components/docket/DateLeaf';
import { useSetAbroadReminders } from '@/hooks/useAbroad';
import { useMay } from '@/hooks/useAccess';

interface Props {
  matter: MatterDetail;
  standing: PriorityStanding;
}

export function PrioritySummary({ matter, standing }: Props): ReactNode {
  const option = standing === 'open' ? matter.abroad.option : null;
  const isTakenUp = option?.isClosed && !option.isSetAside && !matter.isClosed;
  const tone = URGENCY_TONES.optional;
  return (
    <>
      <Row>
        {option ? (
          <DateLeaf day={option.lastDay} tone={tone} />
        ) : (
          <SideIcon icon="earth-outline" tone={tone} size={44} />
        )}
        <Stack gap="xxs" grow>
          <AppText variant="subheading" heading>
            {say(`abroad.standing.${standing}`)}
          </AppText>
          {option && (
            <AppText variant="caption" weight="semibold" tone={tone}>
              {timeOpen(option.lastDay, matter.today)}
            </AppText>
          )}
        </Stack>
      </Row>
      <AppText color="body">
        {say(isTakenUp ? 'abroad.standing.takenUp.why' : `abroad.standing.${standing}.why`)}
      </AppText>
      {option && !matter.orderId && <AppText color="body">{say('abroad.standing.ifFirst')}</AppText>}
      <AppText variant="small" color="muted">
        {say('abroad.advice', { right: matter.right })}
      </AppText>
    </>
  );
}

export function PriorityReminders({ matter, standing }: Props): ReactNode {
  const setReminders = useSetAbroadReminders();
  const { option } = matter.abroad;
  const isOwners = useMay('instruct');
  if (!isOwners || standing !== 'open' || !option || matter.isClosed || option.isClosed !== option.isSetAside)
    return null;
  return (
    <RowGroup>
      <SwitchRow
        icon="notifications-outline"
        tone="violet"
        title={say('abroad.reminders')}
        hint={say('abroad.reminders.hint')}
        value={!option.isSetAside}
        onChange={(isWanted) =>
          setReminders.mutateAsync({ params: { matterId: matter.id }, body: { isWanted } }).catch(toast.error)
        }
      />
    </RowGroup>
  );
}
