import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { shadows, type Tone } from '@/constants/colors';
import { HEADER_HEIGHT, radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from '../common/AppText';
import type { IconName } from '@/constants/icons';
import { IconButton } from '../common/IconButton';
import { IconSquare } from '../common/IconSquare';
import type { ToastDetails, ToastKind } from '@/lib/toast';
import { Touchable } from '../common/Touchable';
import { TopLayer } from './TopLayer';
import { say } from '@mohar/domain/wording/phrase';

const LOOKS: Record<ToastKind, { icon: IconName; tone: Tone }> = {
  success: { icon: 'checkmark', tone: 'green' },
  info: { icon: 'information', tone: 'blue' },
  error: { icon: 'alert', tone: 'red' },
  notification: { icon: 'notifications', tone: 'orange' },
};

// The library only slides a spent toast out of view, where screen readers and the keyboard would still find it.
const config: ToastConfig = Object.fromEntries(
  Object.keys(LOOKS).map((kind) => [
    kind,
    (params: ToastConfigParams<ToastDetails>) =>
      params.isVisible && <ToastCard key={params.props.serial} {...params} />,
  ]),
);

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  // On a phone it stays clear of the Back button.
  const clearance = useResponsive().isWide ? 0 : HEADER_HEIGHT;
  return (
    <TopLayer>
      <Toast config={config} topOffset={top + clearance + space.xs} swipeable={Platform.OS !== 'web'} />
    </TopLayer>
  );
}

function ToastCard({
  type,
  text1: title,
  text2: message,
  onPress,
  hide,
  props: { lastsMs },
}: ToastConfigParams<ToastDetails>): ReactNode {
  const styles = useStyles();
  const { icon, tone } = LOOKS[type as ToastKind];
  const { ink } = useTheme().tones[tone];
  const [timeLeft] = useState(() => new Animated.Value(1));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([title, message].join('. '));
    const drain = Animated.timing(timeLeft, {
      toValue: 0,
      duration: lastsMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
      isInteraction: false,
    });
    drain.start();
    return drain.stop;
  }, [timeLeft, lastsMs, title, message]);

  return (
    <View style={styles.lane}>
      <View role="alert" style={[styles.card, { borderLeftColor: ink }]}>
        <Touchable onPress={onPress} style={styles.body}>
          <IconSquare icon={icon} tone={tone} size={34} round />
          <View style={styles.words}>
            <AppText variant="strong" numberOfLines={message ? 2 : undefined}>
              {title}
            </AppText>
            {message ? (
              <AppText variant="caption" color="body" numberOfLines={3}>
                {message}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        <IconButton icon="close" label={say('shell.hideMessage')} onPress={() => hide()} />
        <Animated.View style={[styles.bar, { backgroundColor: ink, transform: [{ scaleX: timeLeft }] }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  lane: { width: '100%', alignItems: 'flex-end', paddingHorizontal: space.md, pointerEvents: 'box-none' },
  card: {
    width: '100%',
    maxWidth: 380,
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 4,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.dialog,
    overflow: 'hidden',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: space.md,
  },
  words: { flex: 1 },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
}));
