import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { type ChoiceProps, countedLabel } from './Pills';
import { Touchable } from './Touchable';

export function CountedTabs<const Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const { isWide, isDesktop } = useResponsive();
  // An upright tablet has height to spare, and no scroll bar to tell of hidden tabs.
  const wraps = isWide && !isDesktop;
  return (
    <ScrollView
      horizontal={!wraps}
      scrollEnabled={!wraps}
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={[styles.row, wraps && styles.wrap]}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <AppText
                variant="label"
                weight={chosen ? 'semibold' : 'medium'}
                color={chosen ? 'accent' : 'body'}
                numberOfLines={1}
              >
                {countedLabel(option)}
              </AppText>
              {chosen && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  wrap: { flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  underline: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accentBright,
  },
}));
