import type { ReactNode } from 'react';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Badge, labelWithUnread } from './Badge';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';
import { toast } from '@/lib/toast';
import { Touchable } from './Touchable';

const INKS = {
  plain: 'body',
  outlined: 'link',
  filled: 'onPrimary',
  header: 'onHeader',
  danger: 'onPrimary',
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof INKS;
  badge?: number;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badge,
  size = TOUCH_TARGET,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={labelWithUnread(label, badge)}
      disabled={disabled}
      onPress={() => void Promise.resolve(onPress()).catch(toast.error)}
      style={[styles.plain, styles[variant], { width: size, height: size }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={Math.min(size / 2, 26)} color={colors[INKS[variant]]} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  outlined: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.primary },
  header: { backgroundColor: colors.headerControl },
  danger: { backgroundColor: colors.dangerFill },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -2, right: -4 },
}));
