import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { useSession } from '@/hooks/useSession';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { isTab, menuEntryOf, sectionOf } from '@/lib/navigation/menu';
import { goBack } from '@/lib/navigation/navigate';
import { openScreens } from '@/lib/navigation/position';
import { useStore } from '@/lib/store';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Seal } from '../../icons/Seal';
import { Bell } from './Bell';
import type { IconName } from '@/constants/icons';
import { say } from '@mohar/domain/wording/phrase';

export interface TitleProps {
  title: string;
  subtitle?: string | null;
  /** For a screen that the app's menu does not list: shown in place of the way back. */
  icon?: IconName;
  actions?: ReactNode;
  onBack?: () => unknown;
}

export function useIsTab(): boolean {
  return isTab(useRoute().name, useSession()?.user.role);
}

/** A screen that the sidebar lists needs no way back, unless it was opened from deeper than a tab. */
function useIsSidebarDestination(): boolean {
  const { name } = useRoute();
  const role = useSession()?.user.role;
  const { isWide } = useResponsive();
  const liesOnTab = useStore(openScreens).lastIndexOf(name) <= 1;
  return isWide && liesOnTab && role !== undefined && sectionOf(name, role) === name;
}

/** What a phone's header and a wide screen's banner both hold. */
export function TitleRow({ title, subtitle, icon, actions, onBack }: TitleProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  const onTab = useIsTab();
  const inSidebar = useIsSidebarDestination();
  return (
    <Row gap="sm">
      {(onTab || inSidebar || icon) && !onBack ? (
        <Emblem given={icon} />
      ) : (
        <IconButton icon="arrow-back" label={say('shell.back')} variant="header" onPress={onBack ?? goBack} />
      )}
      <View style={styles.words}>
        <AppText
          variant={isWide ? 'title' : 'heading'}
          color="onHeader"
          heading={1}
          numberOfLines={2}
          maxFontSizeMultiplier={actions && !isWide ? 1.15 : 1.4}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant={isWide ? 'small' : 'caption'}
            color="onHeaderMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
      {onTab && !isWide && <Bell variant="header" />}
    </Row>
  );
}

function Emblem({ given }: { given?: IconName }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useResponsive();
  const icon = menuEntryOf(useRoute().name)?.icon ?? given;
  if (!isWide || !icon) return <Seal size={42} />;
  return (
    <View style={styles.emblem}>
      <Icon name={icon} size={24} color={colors.onHeader} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  words: { flex: 1, paddingLeft: space.xs },
  emblem: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.headerControl,
  },
}));
