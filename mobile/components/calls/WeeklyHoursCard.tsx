import { type Schedule, spansOn, WEEKDAYS } from '@mohar/domain/consultations/hours';
import { formatSpan, weekdayName } from '@mohar/domain/consultations/hours-wording';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, Icon, SectionCard, SplitRow, Stack, Touchable } from '@/components/common';
import { space } from '@/constants/layout';
import { useIsCramped } from '@/hooks/useIsCramped';
import { DayHoursSheet } from './DayHoursSheet';

export function WeeklyHoursCard({ schedule }: { schedule: Schedule }): ReactNode {
  const [editing, setEditing] = useState<number | null>(null);
  const isCramped = useIsCramped();
  return (
    <SectionCard title="Weekly hours" icon="time" tone="green" hint="Indian time, in 30-minute slots">
      <View>
        {WEEKDAYS.map((weekday) => {
          const spans = spansOn(schedule.hours, weekday);
          return (
            <Fragment key={weekday}>
              <Divider />
              <Touchable onPress={() => setEditing(weekday)} style={styles.day}>
                <SplitRow
                  grow
                  minWidth={95}
                  end={
                    <Stack gap="xxs" align={isCramped ? 'flex-start' : 'flex-end'}>
                      {spans.map((span) => (
                        <AppText key={span.from} variant="small" color="body">
                          {formatSpan(span)}
                        </AppText>
                      ))}
                      {spans.length === 0 && (
                        <AppText variant="small" color="muted">
                          No calls
                        </AppText>
                      )}
                    </Stack>
                  }
                >
                  <AppText variant="strong" grow>
                    {weekdayName(weekday)}
                  </AppText>
                </SplitRow>
                <Icon name="chevron-forward" size={18} />
              </Touchable>
            </Fragment>
          );
        })}
      </View>
      {editing !== null && (
        <DayHoursSheet schedule={schedule} weekday={editing} onClose={() => setEditing(null)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
