import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { fonts } from '@/constants/fonts';
import { IconButton } from '../common/IconButton';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from '../common/Input';
import { type FieldProps, useField } from './useField';
import { say } from '@mohar/domain/wording/phrase';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'ref' | 'invalid' | 'value'>;

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
  onChangeText,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { value, onChange, error, anchor, focusTarget } = useField(form, name);
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error} anchor={anchor}>
      <Input
        {...input}
        ref={focusTarget}
        label={label}
        invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      icon="mail-outline"
      placeholder={say('shell.form.emailExample')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: TextFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? say('shell.form.hideTyped') : say('shell.form.showTyped')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
      placeholder="••••••"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.semibold, fontSize: 20, letterSpacing: 8 } });
