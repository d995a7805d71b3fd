import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from '../common/IconButton';
import type { CalendarButtonProps } from './CalendarButton';
import { say } from '@mohar/domain/wording/phrase';

/** Borrows the browser's calendar. Its own date field is hidden, since it may put months before days. */
export function CalendarButton({ day, min, max, onPick }: CalendarButtonProps): ReactNode {
  const { dark } = useTheme();
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={input}
        type="date"
        value={day ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => onPick(target.value)}
        style={{
          position: 'absolute',
          right: 0,
          bottom: 0,
          visibility: 'hidden',
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
      <IconButton
        icon="calendar-outline"
        label={say('shell.form.openCalendar')}
        onPress={() => input.current?.showPicker()}
      />
    </View>
  );
}
