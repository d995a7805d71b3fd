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
  TOO_LATE_TO_CANCEL,
} from '@mohar/domain/consultations/wording';
import { formatInstant } from '@mohar/domain/india/dates';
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
import { useCancelCall } from '@/hooks/useConsultations';
import { useOnline } from '@/hooks/useOnline';
import { useResponsive } from '@/hooks/useResponsive';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useSession';
import { OFFLINE_MESSAGE } from '@/lib/api/errors';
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
  const isExpert = user.role === 'expert';
  const other = otherPersonIn(call, user.id);
  const offersJoin = isUpcoming(call.status) || (now !== null && roomAccess(call, now) === 'open');
  const canChange = now !== null && canCancel(call, isExpert, now);
  const offersAnother = !isExpert && !isUpcoming(call.status);

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel this call?',
      message: `We will tell ${other.name}. ${isExpert ? 'They' : 'You'} can book another time at no charge.`,
      confirmLabel: 'Cancel call',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) cancel.mutate({ params: { consultationId: call.id } });
  }

  return (
    <Screen
      title="Video call"
      subtitle={subjectOf(call)}
      narrow
      onRefresh={onRefresh}
      overlap={
        <>
          <SplitRow minWidth={160} end={<CallStatusChip status={call.status} />}>
            <Avatar name={other.name} size={52} />
            <Stack gap="xxs" grow>
              <AppText variant="heading">{other.name}</AppText>
              <AppText variant="caption">{other.standing}</AppText>
            </Stack>
          </SplitRow>
          <Divider />
          <Facts
            facts={[
              { label: 'Date', value: formatInstant(call.startsAt, 'ddd D MMM YYYY') },
              { label: 'Time (IST)', value: formatCallHours(call) },
              { label: 'To talk about', value: call.topic, wide: true },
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
                  {isOnline ? describeJoining(call, other.name, now) : OFFLINE_MESSAGE}
                </AppText>
                <JoinButton call={call} now={now} onJoin={onJoin} />
              </>
            )}
            {offersAnother && (
              <Button
                label="Book another call"
                variant={offersJoin ? 'outlined' : 'primary'}
                onPress={() => replace('BookCall', matterId ? { matterId } : undefined)}
              />
            )}
          </>
        )
      }
    >
      {call.setback && (
        <Notice
          tone="amber"
          icon="information-circle"
          message={explainSetback(call.setback, call, isExpert)}
        />
      )}
      {offersJoin && !canMakeCalls() && (
        <Notice
          tone="amber"
          title="Calls need a development build"
          message="Expo Go cannot make video calls. Join from a development build of Mohar, or from a browser. Everything else works here."
        />
      )}
      <RowGroup>
        <ListRow
          icon="chatbubbles"
          tone="green"
          title={isExpert ? 'Chat with client' : 'Chat with expert'}
          hint="Share papers and questions"
          onPress={() => navigate('Thread', { threadId })}
        />
        {matterId && (
          <ListRow
            icon="briefcase"
            tone="blue"
            title="Open matter"
            hint={call.matterTitle}
            onPress={() => navigate('Matter', { matterId })}
          />
        )}
        {canChange && !isExpert && (
          <ListRow
            icon="calendar"
            tone="orange"
            title="Change the time"
            hint="At no charge"
            onPress={() => setMoving(true)}
          />
        )}
        {canChange && (
          <ListRow
            icon="close-circle"
            danger
            title="Cancel call"
            hint={isExpert ? 'If you cannot take it' : describeCancelling(call, now)}
            onPress={askToCancel}
          />
        )}
      </RowGroup>
      {now && call.status === 'booked' && !canChange && <Notice message={TOO_LATE_TO_CANCEL} />}
      {moving && <MoveCallSheet call={call} onClose={() => setMoving(false)} />}
    </Screen>
  );
}
