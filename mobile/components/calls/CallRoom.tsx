import type { Consultation } from '@mohar/domain/consultations/contract';
import { describeTimeLeft, otherPersonIn, subjectOf } from '@mohar/domain/consultations/wording';
import { say } from '@mohar/domain/wording/phrase';
import {
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, confirm, IconButton, Notice, Row, Stack, toast } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useCallSession } from '@/hooks/useCallSession';
import { useResponsive } from '@/hooks/useResponsive';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { describeDeviceTrouble } from '@/lib/call/callWording';
import { ongoingCall } from '@/lib/call/ongoingCall';
import { navigate } from '@/lib/navigation/navigate';
import { CallControls } from './CallControls';
import { CallStage } from './CallStage';

// A browser keeps these permissions beside its address bar, where no page can open them.
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export default function CallRoom({ call, onLeave }: { call: Consultation; onLeave: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useResponsive();
  const navigation = useNavigation();
  const route = useRoute();
  const isShown = useIsFocused();
  const now = useServerNow();
  const other = otherPersonIn(call, useUser());
  const session = useCallSession(call.id);
  const trouble = describeDeviceTrouble(session.own);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const leaveBecause = useEffectEvent((reason: string) => {
    toast.info(say('calls.room.ended'), reason);
    onLeave();
  });
  useEffect(() => {
    if (session.ending) leaveBecause(session.ending);
  }, [session.ending]);

  // Nobody should be on camera without seeing that they are.
  const stepAway = useEffectEvent(() => session.setSending('video', false));
  useEffect(() => {
    if (!isShown) stepAway();
  }, [isShown]);

  useEffect(() => {
    ongoingCall.set({
      otherName: other.name,
      isMicOn: session.own.audio === 'on',
      setMic: (on) => session.setSending('audio', on),
      // By key, since the call's own page may have been opened again above the room.
      returnToIt: () =>
        navigation.dispatch(({ index, routes }) =>
          StackActions.pop(index - routes.findIndex(({ key }) => key === route.key)),
        ),
    });
    return () => ongoingCall.set(null);
  });

  usePreventRemove(true, async ({ data }) => {
    const question = {
      title: say('calls.room.leave'),
      confirmLabel: say('calls.control.hangUp'),
      cancelLabel: say('calls.room.stay'),
    };
    if (await confirm({ ...question, icon: 'call', destructive: true })) navigation.dispatch(data.action);
  });

  return (
    <View
      role="main"
      style={[
        styles.room,
        {
          paddingHorizontal: gutter,
          paddingTop: insets.top + space.md,
          paddingBottom: insets.bottom + space.lg,
        },
      ]}
    >
      {isShown && <StatusBar style="light" />}
      <Row gap="sm">
        <Stack gap="xxs" grow style={styles.titles}>
          <AppText variant="heading" color="onHeader" heading={1} numberOfLines={1}>
            {other.name}
          </AppText>
          <AppText variant="caption" color="onHeaderMuted" numberOfLines={1}>
            {subjectOf(call)}
          </AppText>
        </Stack>
        {now && (
          <View style={styles.timeLeft}>
            <AppText variant="label" color="onHeader" maxFontSizeMultiplier={1.2}>
              {describeTimeLeft(call, now)}
            </AppText>
          </View>
        )}
        <IconButton
          icon="chatbubble-outline"
          label={say('calls.openChat')}
          variant="header"
          onPress={() => navigate('Thread', { threadId: call.threadId })}
        />
      </Row>
      <CallStage session={session} otherName={other.name} />
      {trouble && (
        <Notice
          tone="amber"
          title={trouble.title}
          message={trouble.message}
          action={
            trouble.isDenied && CAN_OPEN_SETTINGS
              ? { label: say('uploads.openSettings'), onPress: () => Linking.openSettings() }
              : undefined
          }
        />
      )}
      <CallControls session={session} onHangUp={onLeave} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: { flex: 1, gap: space.md, backgroundColor: colors.header },
  titles: { paddingLeft: space.xs },
  timeLeft: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.headerControl,
  },
}));
