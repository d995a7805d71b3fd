import { isStaff } from '@mohar/domain/access/permissions';
import type { Consultation } from '@mohar/domain/consultations/contract';
import { isUpcoming } from '@mohar/domain/consultations/status';
import { canCancel, roomAccess } from '@mohar/domain/consultations/timing';
import {
  describeCancelling,
  describeJoining,
  explainSetback,
  formatCallHours,
  otherPersonIn,
  subjectOf,
} from '@mohar/domain/consultations/wording';
import { formatInstant } from '@mohar/domain/india/dates';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import {
  AppText,
  Avatar,
  Button,
  confirm,
  Divider,
  Facts,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SplitRow,
  Stack,
} from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useCancelCall, useIsOutdatedCall } from '@/hooks/useConsultations';
import { useOnline } from '@/hooks/useOnline';
import { useResponsive } from '@/hooks/useResponsive';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useSession';
import { canMakeCalls } from '@/lib/call/canMakeCalls';
import { navigate, replace } from '@/lib/navigation/navigate';
import { CallStatusChip } from './CallStatusChip';
import { JoinButton } from './JoinButton';
import { MoveCallSheet } from './MoveCallSheet';

interface Props {
  call: Consultation;
  onJoin: () => void;
  onRefresh: () => unknown;
}

/** A call as it is seen from outside its room: before, and after. */
export function CallLobby({ call, onJoin, onRefresh }: Props): ReactNode {
  const user = useUser();
  const isOnline = useOnline();
  const { isWide } = useResponsive();
  const now = useServerNow();
  const cancel = useCancelCall();
  const [moving, setMoving] = useState(false);
  const { matterId, threadId } = call;
  const isExpert = isStaff(user);
  const other = otherPersonIn(call, user);
  const isOutdated = useIsOutdatedCall(call) && isUpcoming(call.status);
  const offersJoin =
    !isOutdated && (isUpcoming(call.status) || (now !== null && roomAccess(call, now) === 'open'));
  const attends = useMay('attendCalls');
  const canChange = attends && now !== null && canCancel(call, isExpert, now);
  const offersAnother = !isExpert && !isUpcoming(call.status);

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: say('calls.cancel.question'),
      message: say('calls.cancel.message', { name: other.name, reader: isExpert ? 'expert' : 'client' }),
      confirmLabel: say('calls.cancel'),
      cancelLabel: say('common.keepIt'),
      destructive: true,
    });
    if (agreed) cancel.mutate({ params: { consultationId: call.id } });
  }

  return (
    <Screen
      title={say('screens.Call')}
      subtitle={subjectOf(call)}
      narrow
      onRefresh={onRefresh}
      overlap={
        <>
          <SplitRow minWidth={160} end={!isOutdated && <CallStatusChip status={call.status} />}>
            <Avatar name={other.name} size={52} />
            <Stack gap="xxs" grow>
              <AppText variant="heading">{other.name}</AppText>
              <AppText variant="caption">{other.standing}</AppText>
            </Stack>
          </SplitRow>
          <Divider />
          <Facts
            facts={[
              { label: say('calls.lobby.date'), value: formatInstant(call.startsAt, 'ddd D MMM YYYY') },
              { label: say('calls.lobby.time'), value: formatCallHours(call) },
              { label: say('people.callChangedBy', { status: call.status }), value: call.changedBy },
              { label: say('calls.lobby.topic'), value: call.topic, wide: true },
            ]}
          />
        </>
      }
      footer={
        (offersJoin || offersAnother) && (
          <>
            {offersJoin && (
              <>
                <AppText
                  variant="caption"
                  color={call.otherIsInRoom ? 'success' : 'muted'}
                  style={{ textAlign: isWide ? 'right' : 'center' }}
                >
                  {isOnline ? describeJoining(call, other.name, now) : say('offline.connect')}
                </AppText>
                <JoinButton call={call} now={now} onJoin={onJoin} />
              </>
            )}
            {offersAnother && (
              <Button
                label={say('calls.lobby.bookAnother')}
                variant={offersJoin ? 'outlined' : 'primary'}
                onPress={() => replace('BookCall', matterId ? { matterId } : undefined)}
              />
            )}
          </>
        )
      }
    >
      {isOutdated && <Notice tone="grey" message={say('calls.overOffline')} />}
      {call.setback && (
        <Notice
          tone="amber"
          icon="information-circle"
          message={word(explainSetback(call.setback, call, isExpert))}
        />
      )}
      {offersJoin && !canMakeCalls() && (
        <Notice
          tone="amber"
          title={say('calls.lobby.needsBuild')}
          message={say('calls.lobby.needsBuild.message')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="chatbubbles"
          tone="green"
          title={isExpert ? say('calls.lobby.chatWithClient') : say('calls.lobby.chatWithExpert')}
          hint={say('calls.lobby.chat.hint')}
          onPress={() => navigate('Thread', { threadId })}
        />
        {matterId && (
          <ListRow
            icon="briefcase"
            tone="blue"
            title={say('calls.lobby.openMatter')}
            hint={call.matterTitle}
            onPress={() => navigate('Matter', { matterId })}
          />
        )}
        {canChange && !isExpert && (
          <ListRow
            icon="calendar"
            tone="orange"
            title={say('calls.move')}
            hint={say('calls.move.hint')}
            onPress={() => setMoving(true)}
          />
        )}
        {canChange && (
          <ListRow
            icon="close-circle"
            danger
            title={say('calls.cancel')}
            hint={isExpert ? say('calls.cancel.expertHint') : describeCancelling(call, now)}
            onPress={askToCancel}
          />
        )}
      </RowGroup>
      {attends && now && call.status === 'booked' && !canChange && (
        <Notice message={say('calls.tooLateToChange')} />
      )}
      {moving && <MoveCallSheet call={call} onClose={() => setMoving(false)} />}
    </Screen>
  );
}
