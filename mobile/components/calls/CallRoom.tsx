import type { Consultation } from '@mohar/domain/consultations/contract';
import { describeTimeLeft, otherPersonIn, subjectOf } from '@mohar/domain/consultations/wording';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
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
import { navigate } from '@/lib/navigation/navigate';
import { CallControls } from './CallControls';
import { CallStage } from './CallStage';

// A browser keeps these permissions beside its address bar, where no page can open them.
const OPEN_SETTINGS =
  Platform.OS === 'web' ? undefined : { label: 'Open Settings', onPress: () => Linking.openSettings() };

export default function CallRoom({ call, onLeave }: { call: Consultation; onLeave: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useResponsive();
  const navigation = useNavigation();
  const isShown = useIsFocused();
  const now = useServerNow();
  const other = otherPersonIn(call, useUser().id);
  const session = useCallSession(call.id);
  const trouble = describeDeviceTrouble(session.own);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const leaveBecause = useEffectEvent((reason: string) => {
    toast.info('Call ended', reason);
    onLeave();
  });
  useEffect(() => {
    if (session.ending) leaveBecause(session.ending);
  }, [session.ending]);

  // Nobody should be on camera without seeing that they are.
  const stepAway = useEffectEvent(() => {
    session.setSending('video', false);
    toast.info('You are still on the call', 'Your camera is off. Go back to return to it.');
  });
  useEffect(() => {
    if (!isShown) stepAway();
  }, [isShown]);

  usePreventRemove(true, async ({ data }) => {
    const question = { title: 'Leave the call?', confirmLabel: 'Hang up', cancelLabel: 'Stay' };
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
          label="Open chat"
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
          action={trouble.isDenied ? OPEN_SETTINGS : undefined}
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
