import { createContext, type ReactNode, use, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { toast } from '@/lib/toast';
import type { Action } from '@/lib/controls';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'accent' | 'outlined' | 'text' | 'danger' | 'dangerOutlined';

const LOOKS: Record<Variant, { ink: keyof Colors; fill?: keyof Colors; outline?: keyof Colors }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  accent: { ink: 'onPrimary', fill: 'accentFill' },
  danger: { ink: 'onPrimary', fill: 'dangerFill' },
  outlined: { ink: 'link', outline: 'link' },
  dangerOutlined: { ink: 'danger', outline: 'danger' },
  text: { ink: 'link' },
};

/** True where a full-width button would be too wide, as in a wide screen's footer or form. */
export const ButtonsAtEnd = createContext(false);

export interface ButtonProps extends Action {
  variant?: Variant;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  loading,
  variant = 'primary',
  disabled,
  compact,
  style,
  'aria-label': spokenLabel,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const [working, setWorking] = useState(false);
  const { ink, fill, outline } = LOOKS[variant];
  const atEnd = use(ButtonsAtEnd) && !compact;
  const busy = loading || working;

  function press(): void {
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setWorking(true);
    void result.catch(toast.error).finally(() => setWorking(false));
  }

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={[
        styles.button,
        compact && styles.compact,
        atEnd && styles.atEnd,
        variant === 'text' && styles.text,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1.5, borderColor: colors[outline] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={colors[ink]} />
      )}
      <AppText variant={compact || variant === 'text' ? 'strong' : 'subheading'} color={ink} center>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  compact: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  atEnd: { alignSelf: 'flex-end', minWidth: 220 },
  text: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.sm },
  disabled: { opacity: 0.45 },
});
