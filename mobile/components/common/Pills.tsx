import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { useResponsive } from '@/hooks/useResponsive';
import type { Option } from '@/lib/controls';
import { AppText } from './AppText';
import { EntryLookContext } from './Input';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function countedLabel({ label, count }: Option<unknown>): string {
  return count === undefined ? label : `${label} (${count})`;
}

export function Pills<const Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  // A mouse has no easy way to scroll sideways.
  const wraps = wrap ?? isWide;
  // Signing in loads no medium weight.
  const weight = use(EntryLookContext) ? 'semibold' : undefined;
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wraps && styles.wrap]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ hovered }) => (
              <View style={[styles.pill, hovered && styles.hovered, chosen && styles.chosen]}>
                <AppText variant="label" weight={weight} color={chosen ? 'onPrimary' : 'body'}>
                  {countedLabel(option)}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
  return wraps ? (
    pills
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  hovered: { backgroundColor: colors.sunken },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
