import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { say } from '@mohar/domain/wording/phrase';

/** Adds a badge's count to the label of the control that wears it. */
export function labelWithUnread(label: string, count: number | undefined): string {
  return count ? say('shell.unread', { label, count }) : label;
}

export function Badge({
  count,
  style,
}: {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
}));
