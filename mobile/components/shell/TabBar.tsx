import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { useUnreadMessages } from '@/hooks/useUnreadMessages';
import type { MenuEntry } from '@/lib/navigation/menu';
import { navigate } from '@/lib/navigation/navigate';
import { AppText } from '../common/AppText';
import { Badge, labelWithUnread } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { say } from '@mohar/domain/wording/phrase';

function openTab(screen: MenuEntry['screen']): void {
  if (Platform.OS === 'ios') void selectionAsync();
  navigate(screen);
}

export function TabBar({ tabs, active }: { tabs: MenuEntry[]; active: string | undefined }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const unreadMessages = useUnreadMessages();
  return (
    <View
      role="navigation"
      aria-label={say('shell.mainMenu')}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {tabs.map(({ screen, label, icon, tone }) => {
        const current = screen === active;
        const unread = screen === 'Chat' ? unreadMessages : 0;
        return (
          <Touchable
            key={screen}
            role="link"
            aria-label={labelWithUnread(label, unread)}
            current={current}
            onPress={() => openTab(screen)}
            style={styles.tab}
          >
            <View style={[styles.halo, current && { backgroundColor: tones[tone].tint }]}>
              <Icon name={current ? icon : `${icon}-outline`} size={24} color={tones[tone].ink} />
              <Badge count={unread} style={styles.badge} />
            </View>
            <AppText
              variant="caption"
              weight={current ? 'semibold' : 'medium'}
              tone={current ? tone : undefined}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  halo: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: -4, right: 0 },
}));
