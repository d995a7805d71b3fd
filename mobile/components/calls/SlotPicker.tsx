import type { Openings } from '@mohar/domain/consultations/contract';
import { partOfDay, PARTS_OF_DAY } from '@mohar/domain/consultations/wording';
import { type Day, formatDay, formatInstant } from '@mohar/domain/india/dates';
import { listed } from '@mohar/domain/wording/compose';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText, Grid, SectionCard, Stack, Touchable } from '@/components/common';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';

interface Props {
  days: Openings['days'];
  value: string | null;
  onChange: (startsAt: string | null) => void;
}

export function SlotPicker({ days, value, onChange }: Props): ReactNode {
  const [wantedDay, setWantedDay] = useState<Day>();
  const open = days.filter(({ slots }) => slots.length > 0);
  const shown = open.find(({ day }) => day === wantedDay) ?? open[0];
  const months = new Set(days.map(({ day }) => formatDay(day, 'MMMM')));
  if (!shown) return null;

  return (
    <>
      <SectionCard
        title={say('calls.slots.chooseDay')}
        icon="calendar"
        tone="orange"
        hint={word(listed([...months]))}
      >
        <View role="radiogroup" aria-label={say('calls.slots.day')}>
          <Grid minWidth={TOUCH_TARGET} maxColumns={7} gap="xs">
            {days.map(({ day, slots }) => (
              <DayChip
                key={day}
                day={day}
                chosen={day === shown.day}
                disabled={slots.length === 0}
                onPress={() => {
                  setWantedDay(day);
                  onChange(null);
                }}
              />
            ))}
          </Grid>
        </View>
      </SectionCard>
      <SectionCard
        title={say('calls.slots.chooseTime')}
        icon="time"
        tone="violet"
        hint={say('calls.slots.dayShown', { date: formatDay(shown.day, 'dddd D MMMM') })}
      >
        <Stack role="radiogroup" aria-label={say('calls.slots.time')}>
          {PARTS_OF_DAY.map((part) => (
            <Times
              key={part}
              title={say(`calls.slots.${part}`)}
              slots={shown.slots.filter((slot) => partOfDay(slot) === part)}
              value={value}
              onChange={onChange}
            />
          ))}
        </Stack>
      </SectionCard>
    </>
  );
}

function DayChip({
  day,
  chosen,
  disabled,
  onPress,
}: {
  day: Day;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={formatDay(day, 'dddd D MMMM')}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen, disabled && styles.closed]}
    >
      <AppText variant="caption" color={chosen ? 'onPrimary' : 'muted'}>
        {formatDay(day, 'ddd')}
      </AppText>
      <AppText variant="subheading" color={chosen ? 'onPrimary' : 'text'}>
        {formatDay(day, 'D')}
      </AppText>
    </Touchable>
  );
}

function Times({
  title,
  slots,
  value,
  onChange,
}: Omit<Props, 'days'> & { title: string; slots: string[] }): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  const isCramped = useIsCramped();
  if (slots.length === 0) return null;
  return (
    <Stack gap="xs">
      <AppText variant="overline">{title}</AppText>
      <View style={styles.times}>
        {slots.map((slot) => (
          <View key={slot} style={[styles.time, isWide && styles.wideTime, isCramped && styles.largeTime]}>
            <Touchable
              role="radio"
              aria-checked={slot === value}
              onPress={() => onChange(slot)}
              style={[styles.chip, slot === value && styles.chosen]}
            >
              <AppText variant="label" color={slot === value ? 'onPrimary' : 'text'} center>
                {formatInstant(slot, say('calls.slots.timePattern'))}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  closed: { borderColor: colors.sunken, backgroundColor: colors.sunken, opacity: 0.5 },
  times: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  time: { width: '33.3%', padding: space.xs },
  wideTime: { width: '25%' },
  largeTime: { width: '50%' },
}));
