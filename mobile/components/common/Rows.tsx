import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import type { Tone } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';
import { SideIcon } from './IconSquare';
import { SplitRow } from './SplitRow';
import { Divider, Stack } from './Stack';
import { Touchable } from './Touchable';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      {title ? (
        <AppText variant="overline" heading style={styles.groupTitle}>
          {title}
        </AppText>
      ) : null}
      <Card flush style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Stack>
  );
}

interface WordsProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  hint?: string | null;
  danger?: boolean;
}

function RowWords({ icon, tone, title, hint, danger }: WordsProps): ReactNode {
  return (
    <>
      {icon && <SideIcon icon={icon} tone={danger ? 'red' : tone} size={TOUCH_TARGET} round />}
      <View style={styles.words}>
        <AppText variant="strong" color={danger ? 'danger' : 'text'}>
          {title}
        </AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </View>
    </>
  );
}

interface ListRowProps extends WordsProps {
  onPress?: () => unknown;
  /** Replaces the chevron. It may hold buttons of its own. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...words }: ListRowProps): ReactNode {
  return (
    <SplitRow minWidth={130} end={trailing ? <View style={styles.trailing}>{trailing}</View> : null}>
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.row, styles.main, styles.target]}>
          <RowWords {...words} />
          {!trailing && <Icon name="chevron-forward" size={18} />}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.main]}>
          <RowWords {...words} />
        </View>
      )}
    </SplitRow>
  );
}

interface SwitchRowProps extends WordsProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  'aria-label'?: string;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  'aria-label': spokenLabel,
  ...words
}: SwitchRowProps): ReactNode {
  const { colors, dark } = useTheme();
  return (
    <View style={styles.row}>
      {/* Widens the target for a thumb. Keyboards and screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={[styles.row, styles.main]}
      >
        <RowWords {...words} />
      </Pressable>
      <Switch
        aria-label={spokenLabel ?? words.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.accent}
        theme={{ dark }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: space.xs },
  group: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: { flex: 1, minHeight: TOUCH_TARGET, paddingVertical: 10 },
  target: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, borderRadius: radius.control },
  trailing: { paddingVertical: space.xs },
  words: { flex: 1 },
});
