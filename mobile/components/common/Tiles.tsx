import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows, type Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import type { IconName } from '@/constants/icons';
import { IconSquare, SideIcon } from './IconSquare';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  hint?: string;
  onPress?: () => unknown;
}

export function ActionTile({
  icon,
  tone,
  label,
  hint,
  onPress,
  selected,
  count,
  spoken,
}: TileProps & { selected?: boolean; count?: number; spoken?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      aria-label={spoken}
      current={selected}
      style={[styles.action, selected && styles.selected]}
    >
      <View>
        <IconSquare icon={icon} tone={tone} size={46} solid={selected} />
        <Badge count={count} style={styles.badge} />
      </View>
      <View style={styles.words}>
        <AppText variant="small" weight="semibold" center>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" center>
            {hint}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const LONGEST_LARGE_FIGURE = 8;

export function FigureTile({
  icon,
  tone,
  label,
  value,
  hint,
  onPress,
}: TileProps & { value: string | number }): ReactNode {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.figure}>
      <Row gap="sm">
        <AppText variant="label" color="body" grow>
          {label}
        </AppText>
        <SideIcon icon={icon} tone={tone} size={32} />
      </Row>
      <View style={styles.value}>
        <AppText variant={String(value).length > LONGEST_LARGE_FIGURE ? 'heading' : 'figure'} weight="bold">
          {value}
        </AppText>
      </View>
      {hint ? (
        <AppText variant="caption" numberOfLines={2}>
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.link },
  badge: { position: 'absolute', top: -6, right: -8 },
  words: { alignSelf: 'stretch' },
  figure: { flexGrow: 1, gap: space.xxs, padding: 14, borderRadius: radius.tile },
  value: { minHeight: 34, justifyContent: 'center' },
}));
