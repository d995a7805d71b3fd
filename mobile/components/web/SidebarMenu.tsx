import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '@/constants/colors';
import { breakpoints, radius, space, TOP_BAR_HEIGHT, TOUCH_TARGET } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText, Badge, Divider, Icon, IconButton, type IconName, Row, Touchable } from '../common';
import { Seal } from '../icons/Seal';
import { say } from '@mohar/domain/wording/phrase';

interface Entry<Screen> {
  screen: Screen;
  label: string;
  icon: IconName;
  tone: Tone;
  count: number;
  /** The label with its count, for screen readers. */
  spoken: string;
}

interface Props<Screen> {
  groups: { title: string; entries: Entry<Screen>[] }[];
  active: string | undefined;
  /** The width under which it starts as icons alone. */
  foldsBelow?: number;
  onOpen: (screen: Screen) => void;
}

export function SidebarMenu<Screen extends string>({
  groups,
  active,
  foldsBelow = breakpoints.wide,
  onOpen,
}: Props<Screen>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, fontScale } = useResponsive();
  const [choseCollapsed, setCollapsed] = useState<boolean>();
  const collapsed = choseCollapsed ?? width < foldsBelow * fontScale;

  return (
    <View
      role="navigation"
      aria-label={say('shell.mainMenu')}
      style={[styles.sidebar, collapsed && styles.rail, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Row gap="sm" style={styles.brand}>
        {!collapsed && (
          <>
            <Seal size={38} />
            <AppText variant="title" weight="bold" color="link" grow maxFontSizeMultiplier={1.2}>
              {say('common.mohar')}
            </AppText>
          </>
        )}
        <IconButton
          icon={collapsed ? 'menu' : 'chevron-back'}
          label={collapsed ? say('shell.expandMenu') : say('shell.collapseMenu')}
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
                onPress={() => onOpen(entry.screen)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface RowProps {
  entry: Entry<string>;
  current: boolean;
  collapsed: boolean;
  onPress: () => void;
}

function SidebarRow({
  entry: { label, spoken, count, icon, tone },
  current,
  collapsed,
  onPress,
}: RowProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Touchable
      role="link"
      aria-label={spoken}
      current={current}
      onPress={onPress}
      style={[styles.row, current && styles.currentRow]}
    >
      <Icon name={icon} size={22} color={tones[tone].ink} />
      {!collapsed && (
        <AppText weight={current ? 'semibold' : 'medium'} color={current ? 'text' : 'body'} grow>
          {label}
        </AppText>
      )}
      <Badge count={count} style={collapsed && styles.railBadge} />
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
