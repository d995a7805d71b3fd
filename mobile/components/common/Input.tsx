import { createContext, type ReactNode, type Ref, use, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { fonts } from '@/constants/fonts';
import { FIELD_HEIGHT, radius, space } from '@/constants/layout';
import { useIsCramped } from '@/hooks/useIsCramped';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { MAX_TEXT_SCALE, scaledForBrowser } from '@/lib/textScale';
import { AppText } from './AppText';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';

// Any taller, and it could not stay above a small phone's keyboard.
const TALLEST_FIELD = 200;

/** True on the sign-in screens, whose fields are white pills. */
export const EntryLookContext = createContext(false);

export interface InputProps extends TextInputProps {
  /** For screen readers. FieldFrame draws the visible one. */
  label: string;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  invalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The outlined box that text fields and selects share. */
export function useFieldBox(invalid: boolean | undefined): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, use(EntryLookContext) && styles.pill, invalid && styles.invalid];
}

export function Input({
  label,
  icon,
  prefix,
  trailing,
  invalid,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const box = useFieldBox(invalid);
  const isCramped = useIsCramped();
  const [focused, setFocused] = useState(false);
  const ring = invalid ? colors.danger : colors.link;
  return (
    <View
      style={[
        box,
        Boolean(trailing) && styles.withTrailing,
        frameStyle,
        focused && { borderColor: ring, boxShadow: `0 0 0 1px ${ring}` },
      ]}
    >
      {icon && <Icon name={icon} />}
      {prefix ? (
        <AppText variant="subheading" color="body" style={styles.prefix}>
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={scaledForBrowser(
          [styles.input, rest.multiline && [styles.multiline, isCramped && styles.tallest], style],
          MAX_TEXT_SCALE,
        )}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.field,
  },
  pill: { paddingHorizontal: 18, borderRadius: FIELD_HEIGHT / 2, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  withTrailing: { paddingRight: space.xs },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    // Safari on iPhones zooms the page for anything smaller.
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: TALLEST_FIELD,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  tallest: { minHeight: TALLEST_FIELD },
}));
