import {
  DAY_MINUTES,
  daySpans,
  MAX_SPANS_A_DAY,
  type Schedule,
  type Span,
  spanAfter,
  spansOn,
  withSpans,
  WORKING_WEEK,
} from '@mohar/domain/consultations/hours';
import { CALL_MINUTES } from '@mohar/domain/consultations/timing';
import { formatTimeOfDay, weekdayName } from '@mohar/domain/consultations/hours-wording';
import { shape, yesOrNo } from '@mohar/domain/contract/fields';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { InferType } from 'yup';
import { AppText, Button, Grid, IconButton, Row, Stack } from '@/components/common';
import { type AppForm, CheckboxField, FormSheet, SelectField } from '@/components/form';
import { useSetHours } from '@/hooks/useAvailability';

const schema = shape({ spans: daySpans, allWeek: yesOrNo() });

const TIMES = Array.from({ length: DAY_MINUTES / CALL_MINUTES + 1 }, (_, index) => ({
  value: index * CALL_MINUTES,
  label: formatTimeOfDay(index * CALL_MINUTES),
}));

interface Props {
  schedule: Schedule;
  weekday: number;
  onClose: () => void;
}

export function DayHoursSheet({ schedule: { hours }, weekday, onClose }: Props): ReactNode {
  const save = useSetHours();
  return (
    <FormSheet
      title={`${weekdayName(weekday)} hours`}
      submitLabel="Save hours"
      schema={schema}
      defaultValues={{ spans: spansOn(hours, weekday), allWeek: false }}
      onSubmit={({ spans, allWeek }) => {
        const weekdays = allWeek ? [weekday, ...WORKING_WEEK] : [weekday];
        return save.mutateAsync({ body: { weekdays, hours: withSpans([], weekdays, spans) } });
      }}
      onClose={onClose}
    >
      {(form) => (
        <>
          <SpanFields form={form} />
          <CheckboxField form={form} name="allWeek" label="Use these hours from Monday to Friday" />
        </>
      )}
    </FormSheet>
  );
}

function SpanFields({ form }: { form: AppForm<InferType<typeof schema>> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'spans' });
  return (
    <>
      {fields.length === 0 && <AppText color="muted">No hours, so clients cannot book this day.</AppText>}
      {fields.map(({ id }, index) => (
        <Row key={id} gap="sm" align="flex-start">
          <Stack grow>
            <Grid gap="sm" minWidth={110}>
              <SelectField
                form={form}
                name={`spans.${index}.from`}
                label="From"
                options={TIMES.slice(0, -1)}
              />
              <SelectField form={form} name={`spans.${index}.to`} label="To" options={TIMES.slice(1)} />
            </Grid>
          </Stack>
          <View style={styles.remove}>
            <IconButton icon="trash-outline" label="Remove these hours" onPress={() => remove(index)} />
          </View>
        </Row>
      ))}
      {fields.length < MAX_SPANS_A_DAY && (
        <Button
          label="Add hours"
          icon="add"
          variant="outlined"
          compact
          onPress={() => append(spanAfter(form.getValues('spans') as Span[]))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ remove: { paddingTop: 28 } });
