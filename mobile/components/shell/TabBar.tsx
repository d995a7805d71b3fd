import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/layout';
import { useMenuCounts } from '@/hooks/useMenuCounts';
import { useUser } from '@/hooks/useSession';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { type MenuEntry, moreMenuFor } from '@/lib/navigation/menu';
import { navigate } from '@/lib/navigation/navigate';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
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
  const behindMore = moreMenuFor(useUser().role, false);
  const countFor = useMenuCounts();
  return (
    <View
      role="navigation"
      aria-label={say('shell.mainMenu')}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {tabs.map((tab) => {
        const { screen, label, icon, tone } = tab;
        const current = screen === active;
        const { count, spoken } = countFor(tab, screen === 'More' ? behindMore : undefined);
        return (
          <Touchable
            key={screen}
            role="link"
            aria-label={spoken}
            current={current}
            onPress={() => openTab(screen)}
            style={styles.tab}
          >
            <View style={[styles.halo, current && { backgroundColor: tones[tone].tint }]}>
              <Icon name={current ? icon : `${icon}-outline`} size={24} color={tones[tone].ink} />
              <Badge count={count} style={styles.badge} />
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
