import { isStaff } from '@mohar/domain/access/permissions';
import type { Consultation } from '@mohar/domain/consultations/contract';
import { isUpcoming } from '@mohar/domain/consultations/status';
import {
  describeJoining,
  explainSetback,
  formatCallHours,
  otherPersonIn,
  subjectOf,
} from '@mohar/domain/consultations/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Avatar, Card, Divider, Icon, Row, SplitRow, Stack, Touchable } from '@/components/common';
import { space } from '@/constants/layout';
import { useOnline } from '@/hooks/useOnline';
import { useUser } from '@/hooks/useSession';
import { joinCall } from '@/lib/call/joinCall';
import { navigate } from '@/lib/navigation/navigate';
import { CallStatusChip } from './CallStatusChip';
import { JoinButton } from './JoinButton';

export function CallCard({ call, now }: { call: Consultation; now: Date | null }): ReactNode {
  const user = useUser();
  const isOnline = useOnline();
  const other = otherPersonIn(call, user);
  return (
    <Card aria-label={say('calls.with', { name: other.name })} style={styles.card}>
      <Touchable onPress={() => navigate('Call', { consultationId: call.id })} style={styles.summary}>
        <SplitRow gap="sm" minWidth={160} end={<CallStatusChip status={call.status} />}>
          <AppText variant="subheading" grow>
            {formatCallHours(call)}
          </AppText>
        </SplitRow>
        <Row>
          <Avatar name={other.name} size={44} />
          <Stack gap="xxs" grow>
            <AppText variant="strong">{other.name}</AppText>
            <AppText variant="caption" numberOfLines={2}>
              {subjectOf(call)}
            </AppText>
          </Stack>
          <Icon name="chevron-forward" size={16} />
        </Row>
        {call.setback && (
          <AppText variant="caption">{word(explainSetback(call.setback, call, isStaff(user)))}</AppText>
        )}
      </Touchable>
      {isUpcoming(call.status) && (
        <>
          <Divider />
          <SplitRow end={<JoinButton call={call} now={now} onJoin={() => joinCall(call.id)} compact />}>
            <AppText variant="caption" color={call.otherIsInRoom ? 'success' : 'muted'} grow>
              {isOnline ? describeJoining(call, other.name, now) : say('offline.connect')}
            </AppText>
          </SplitRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, summary: { flexGrow: 1, gap: space.md } });
