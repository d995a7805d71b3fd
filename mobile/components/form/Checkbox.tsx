import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        color={checked && !disabled ? colors.link : colors.muted}
      />
      <AppText color="body" grow>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
