import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { breakpoints, radius, space, TOP_BAR_HEIGHT, TOUCH_TARGET } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { useUnreadMessages } from '@/hooks/useUnreadMessages';
import { type MenuEntry, sectionOf, sidebarMenuFor } from '@/lib/navigation/menu';
import { resetTo } from '@/lib/navigation/navigate';
import { openScreens } from '@/lib/navigation/position';
import { useStore } from '@/lib/store';
import { AppText, Badge, Divider, Icon, IconButton, Row, Touchable } from '../common';
import { labelWithUnread } from '../common/Badge';
import { Seal } from '../icons/Seal';

export function Sidebar(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, fontScale } = useResponsive();
  const [choseCollapsed, setCollapsed] = useState<boolean>();
  const collapsed = choseCollapsed ?? width < breakpoints.wide * fontScale;
  const unreadMessages = useUnreadMessages();
  const { role } = useUser();
  const groups = sidebarMenuFor(role);
  // A screen with no section of its own keeps lit the one that it was opened from.
  const active = useStore(openScreens)
    .map((screen) => sectionOf(screen, role))
    .findLast(Boolean);

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, collapsed && styles.rail, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Row gap="sm" style={styles.brand}>
        {!collapsed && (
          <>
            <Seal size={38} />
            <AppText variant="title" weight="bold" color="link" grow maxFontSizeMultiplier={1.2}>
              Mohar
            </AppText>
          </>
        )}
        <IconButton
          icon={collapsed ? 'menu' : 'chevron-back'}
          label={collapsed ? 'Expand the menu' : 'Collapse the menu'}
          onPress={() => setCollapsed(!collapsed)}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.groups}>
        {groups.map(({ title, entries }) => (
          <View key={title}>
            <View style={collapsed ? styles.rule : styles.groupTitle}>
              {collapsed ? <Divider /> : <AppText variant="overline">{title}</AppText>}
            </View>
            {entries.map((entry) => (
              <SidebarRow
                key={entry.screen}
                entry={entry}
                current={entry.screen === active}
                collapsed={collapsed}
                unread={entry.screen === 'Chat' ? unreadMessages : 0}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface RowProps {
  entry: MenuEntry;
  current: boolean;
  collapsed: boolean;
  unread: number;
}

function SidebarRow({
  entry: { screen, label, icon, tone },
  current,
  collapsed,
  unread,
}: RowProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Touchable
      role="link"
      aria-label={labelWithUnread(label, unread)}
      current={current}
      onPress={() => resetTo(screen)}
      style={[styles.row, current && styles.currentRow]}
    >
      <Icon name={icon} size={22} color={tones[tone].ink} />
      {!collapsed && (
        <AppText weight={current ? 'semibold' : 'medium'} color={current ? 'text' : 'body'} grow>
          {label}
        </AppText>
      )}
      <Badge count={unread} style={collapsed && styles.railBadge} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { width: 260, borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  rail: { width: 71 },
  brand: { height: TOP_BAR_HEIGHT, paddingLeft: 14, paddingRight: space.sm },
  groups: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  groupTitle: { paddingHorizontal: space.md, paddingVertical: space.xs },
  rule: { paddingBottom: space.sm },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  currentRow: { backgroundColor: colors.sunken },
  railBadge: { position: 'absolute', top: 0, right: -4 },
}));
