import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useState, useSyncExternalStore } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { AboveKeyboard } from './overlay/AboveKeyboard';
import { PullDown } from './overlay/Gestures';
import { Overlay } from './overlay/Overlay';
import { Scrim } from './overlay/Scrim';
import { ScrollArea } from './frame/ScrollArea';
import { AppText } from './AppText';
import { ButtonsAtEnd } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { say } from '@mohar/domain/wording/phrase';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet floats above every screen, so it must step aside when a link opens another. */
function useOwnerIsShown(): boolean {
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    (notify) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}

/** A bottom sheet on phones and a dialog on wide screens. Render it only while it is open. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(isWide ? space.lg : 120));

  useEffect(() => {
    const rise = Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' });
    rise.start();
    return rise.stop;
  }, [drop]);

  if (!useOwnerIsShown()) return null;
  const header = (
    <Row style={styles.header}>
      <AppText variant="heading" heading grow numberOfLines={2}>
        {title}
      </AppText>
      <IconButton icon="close" label={say('common.close')} onPress={onClose} />
    </Row>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <AboveKeyboard
        style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
            { transform: [{ translateY: drop }] },
          ]}
        >
          {isWide ? (
            header
          ) : (
            <PullDown drop={drop} onPulled={onClose}>
              {header}
            </PullDown>
          )}
          <ButtonsAtEnd value={false}>
            <ScrollArea style={styles.scroller} contentStyle={styles.body}>
              {children}
            </ScrollArea>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </ButtonsAtEnd>
        </Animated.View>
      </AboveKeyboard>
    </Overlay>
  );
}

const PADDING = 20;

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.dialog,
  },
  dialog: { width: 520, marginBottom: space.xl, borderRadius: radius.sheet, overflow: 'hidden' },
  header: { paddingLeft: PADDING, paddingRight: space.md, paddingTop: space.md },
  scroller: { flexGrow: 0 },
  body: { gap: space.lg, padding: PADDING, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: PADDING,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
