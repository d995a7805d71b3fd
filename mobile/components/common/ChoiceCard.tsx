import type { ReactNode } from 'react';
import { shadows, type Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';
import { SideIcon } from './IconSquare';
import { Row, Stack } from './Stack';
import { StatusChip } from './StatusChip';
import { Touchable } from './Touchable';

const TICKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string | null;
  tag?: string | null;
  /** A price, usually. */
  trailing?: string;
  selected?: boolean;
  /** Pressing it leads on, and selects nothing. */
  leadsOn?: boolean;
  /** Others can be chosen with it. */
  oneOfSeveral?: boolean;
  onPress: () => unknown;
  children?: ReactNode;
}

export function ChoiceCard({
  icon,
  tone = 'orange',
  title,
  description,
  tag,
  trailing,
  selected = false,
  leadsOn,
  oneOfSeveral,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const role = oneOfSeveral ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={leadsOn ? 'button' : role}
      aria-checked={leadsOn ? undefined : selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <Row align="flex-start">
        <SideIcon icon={icon} tone={tone} size={44} />
        <Stack gap="xxs" grow style={styles.words}>
          <AppText variant="subheading" color={selected ? 'onHeader' : 'text'}>
            {title}
          </AppText>
          {description ? (
            <AppText variant="small" color={selected ? 'onHeaderMuted' : 'muted'}>
              {description}
            </AppText>
          ) : null}
        </Stack>
        <Icon
          name={selected ? TICKS[role].on : leadsOn ? 'chevron-forward' : TICKS[role].off}
          size={24}
          color={selected ? colors.accentBright : colors.fieldOutline}
        />
      </Row>
      {trailing || tag ? (
        <Row wrap gap="sm" justify="space-between">
          {trailing ? (
            <AppText variant="title" weight="bold" color={selected ? 'onHeader' : 'link'}>
              {trailing}
            </AppText>
          ) : null}
          {tag ? (
            <Stack style={styles.tag}>
              <StatusChip label={tag} tone={tone} />
            </Stack>
          ) : null}
        </Row>
      ) : null}
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.header },
  words: { alignSelf: 'center' },
  tag: { maxWidth: '100%' },
}));
