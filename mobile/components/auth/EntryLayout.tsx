import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Stack';
import { EntryLookContext } from '../common/Input';
import { Seal } from '../icons/Seal';
import { AboveKeyboard } from '../common/overlay/AboveKeyboard';
import { ScrollArea } from '../common/frame/ScrollArea';
import { LanguageSwitch } from '../shell/LanguageSwitch';

const CIRCLES: ViewStyle[] = [
  { width: 340, height: 340, top: -120, right: -70 },
  { width: 240, height: 240, top: '16%', left: -70 },
  { width: 140, height: 140, bottom: '24%', left: '13%' },
  { width: 190, height: 190, bottom: '12%', right: '9%' },
];

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function EntryLayout({ title, subtitle, children }: Props): ReactNode {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { isWide } = useResponsive();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={isWide ? gradients.entryWide : gradients.entry} style={styles.page}>
      <StatusBar style={isWide ? 'light' : 'auto'} />
      {isWide &&
        CIRCLES.map((circle, index) => (
          <View key={index} style={[styles.circle, circle.left !== undefined && styles.warmCircle, circle]} />
        ))}
      <AboveKeyboard role="main" style={[styles.page, { paddingTop: top }]}>
        <ScrollArea
          contentStyle={[styles.stage, isWide && styles.wideStage, { paddingBottom: bottom + space.xl }]}
        >
          <View style={[styles.panel, isWide && styles.card]}>
            <View style={styles.language}>
              <EntryLookContext value>
                <LanguageSwitch />
              </EntryLookContext>
            </View>
            <View style={styles.ring}>
              <Seal size={80} />
            </View>
            <Stack gap="xs" style={styles.words}>
              <AppText variant="figure" weight="semibold" heading={1} center>
                {title}
              </AppText>
              <AppText color="body" center>
                {subtitle}
              </AppText>
            </Stack>
            <EntryLookContext value>{children}</EntryLookContext>
          </View>
        </ScrollArea>
      </AboveKeyboard>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.onHeader,
    opacity: 0.06,
  },
  warmCircle: { backgroundColor: colors.accentBright, opacity: 0.14 },
  stage: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 20, paddingTop: space.sm },
  wideStage: { justifyContent: 'center', paddingTop: space.xl },
  panel: { width: '100%', maxWidth: 460, gap: space.lg },
  card: {
    paddingHorizontal: 40,
    paddingVertical: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.dialog,
  },
  language: { alignSelf: 'flex-end', marginBottom: -space.md },
  ring: {
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  words: { marginBottom: space.sm },
}));
