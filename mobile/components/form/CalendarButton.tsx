import { addMilliseconds, type Day, dayInIndia, HOUR_MS, startOfDayInIndia } from '@mohar/domain/india/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { say } from '@mohar/domain/wording/phrase';

export interface CalendarButtonProps {
  title: string;
  day: Day | null;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
}

// Given a last day and no first, Android's calendar turns every day before 1970 into 1 January 1970.
const EARLIEST = '1900-01-01';

/** The calendars know that India's clocks once ran differently, which would move an old midnight to the day before. */
function noonOf(day: Day): Date {
  return addMilliseconds(startOfDayInIndia(day), 12 * HOUR_MS);
}

/** An iPhone's calendar marks this day without saying so, and Done must give the day that is marked. */
function nearestAllowed(day: Day, min?: Day, max?: Day): Day {
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

export function CalendarButton({ title, day, min, max, onPick }: CalendarButtonProps): ReactNode {
  const { colors } = useTheme();
  const [marked, setMarked] = useState<Date | null>(null);
  const calendar = {
    timeZoneName: 'Asia/Kolkata',
    minimumDate: noonOf(min ?? EARLIEST),
    maximumDate: max ? noonOf(max) : undefined,
  };

  function pick(date: Date): void {
    onPick(dayInIndia(date));
    setMarked(null);
  }

  function open(): void {
    const value = noonOf(nearestAllowed(day ?? dayInIndia(new Date()), min, max));
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...calendar, value, onValueChange: (_event, date) => pick(date) });
    else setMarked(value);
  }

  return (
    <>
      <IconButton icon="calendar-outline" label={say('shell.form.openCalendar')} onPress={open} />
      {marked && (
        <Sheet
          title={title}
          onClose={() => setMarked(null)}
          footer={<Button label={say('shell.form.done')} onPress={() => pick(marked)} />}
        >
          <DateTimePicker
            {...calendar}
            value={marked}
            display="inline"
            accentColor={colors.accent}
            onValueChange={(_event, date) => setMarked(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
