import { may } from '@mohar/domain/access/permissions';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallBar } from '@/components/common/frame/CallBar';
import { HEADER_HEIGHT, space, TOP_BAR_HEIGHT } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { useSession } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { ButtonsAtEnd } from '../Button';
import { AccountBar } from './AccountBar';
import { OfflineBar } from './OfflineBar';
import { PageColumn } from './PageColumn';
import type { BannerProps } from './ScreenBanner';
import { ScreenKeys } from './ScreenKeys';
import { TitleRow, useIsTab } from './TitleRow';

export interface ScreenFrameProps extends BannerProps {
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The parts of a screen that do not scroll. */
export function ScreenFrame({ footer, narrow, children, ...title }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useResponsive();
  const isFocused = useIsFocused();
  const session = useSession();
  const underTopBar = session !== null && isWide;
  const homeBar = useIsTab() && !isWide ? 0 : insets.bottom;
  const distanceFromTop = underTopBar ? insets.top + TOP_BAR_HEIGHT : 0;

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={distanceFromTop - homeBar}
      style={styles.page}
    >
      <ScreenKeys />
      {isFocused && <StatusBar style={isWide ? 'auto' : 'light'} />}
      <View style={[!isWide && styles.header, !underTopBar && { paddingTop: insets.top }]}>
        {isFocused && <CallBar />}
        {isFocused && <OfflineBar />}
        {isFocused && session && may(session.user, 'joinAccounts') && <AccountBar />}
        {!isWide && (
          <PageColumn style={styles.titleRow}>
            <TitleRow {...title} />
          </PageColumn>
        )}
      </View>
      <View style={[styles.body, !footer && { paddingBottom: homeBar }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <PageColumn narrow={narrow} style={styles.footerContent}>
            <ButtonsAtEnd value={isWide}>{footer}</ButtonsAtEnd>
          </PageColumn>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.header },
  titleRow: { minHeight: HEADER_HEIGHT, justifyContent: 'center', paddingVertical: space.sm },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
