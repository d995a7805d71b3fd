import { nameObjection, type Objection, OBJECTION_NAMES, OBJECTIONS } from '@mohar/domain/docket/objections';
import { DETAILS_OF, MAX_CITED_MARKS } from '@mohar/domain/docket/step-details';
import type { Step } from '@mohar/domain/docket/steps';
import type { Track } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { type FieldArrayPath, type FieldValues, useFieldArray } from 'react-hook-form';
import { AppText, Button, Grid, IconButton, Row, Stack } from '@/components/common';
import {
  type AppForm,
  Checkbox,
  DateField,
  FieldFrame,
  type FieldName,
  TextField,
  type TypedValues,
  useField,
} from '@/components/form';

const CITED_FIELDS = ['number', 'mark', 'niceClass', 'status', 'proprietor', 'goods'] as const;

interface Props<Values extends FieldValues> {
  form: AppForm<Values>;
  track: Track;
}

function GroundsField<Values extends FieldValues>({ form, track }: Props<Values>): ReactNode {
  const { value, onChange, error, anchor } = useField(form, 'details.grounds' as FieldName<Values>);
  const chosen = (value ?? []) as Objection[];
  return (
    <FieldFrame label={say('story.field.grounds')} optional error={error} anchor={anchor}>
      {OBJECTION_NAMES.filter((name) => OBJECTIONS[name].track === track).map((name) => (
        <Checkbox
          key={name}
          label={nameObjection(name)}
          checked={chosen.includes(name)}
          onChange={(checked) =>
            onChange(checked ? [...chosen, name] : chosen.filter((other) => other !== name))
          }
        />
      ))}
    </FieldFrame>
  );
}

function CitedMarksField<Values extends FieldValues>({ form }: Pick<Props<Values>, 'form'>): ReactNode {
  const name = 'details.citedMarks' as FieldArrayPath<TypedValues<Values>>;
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Stack key={id} gap="sm" role="group" aria-label={say('story.field.cited', { position: index + 1 })}>
          <Row>
            <AppText variant="strong" grow>
              {say('story.field.cited', { position: index + 1 })}
            </AppText>
            <IconButton
              icon="close"
              label={say('story.field.cited.remove', { position: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <Grid minWidth={200} maxColumns={2}>
            {CITED_FIELDS.map((field) => (
              <TextField
                key={field}
                form={form}
                name={`${name}.${index}.${field}` as FieldName<Values>}
                label={say(`story.field.cited.${field}`)}
                optional={field !== 'number'}
              />
            ))}
            <DateField
              form={form}
              name={`${name}.${index}.filedOn` as FieldName<Values>}
              label={say('story.field.cited.filedOn')}
              optional
            />
          </Grid>
        </Stack>
      ))}
      {fields.length < MAX_CITED_MARKS && (
        <Button
          label={say('story.field.cited.add')}
          icon="add"
          variant="outlined"
          onPress={() => append({} as Parameters<typeof append>[0])}
        />
      )}
    </>
  );
}

/** What this kind of paper says beyond its dates. */
export function DetailFields<Values extends FieldValues>({
  form,
  track,
  step,
}: Props<Values> & { step: Step }): ReactNode {
  return DETAILS_OF[step]?.map((field) => {
    if (field === 'grounds') return <GroundsField key={field} form={form} track={track} />;
    if (field === 'citedMarks') return <CitedMarksField key={field} form={form} />;
    return (
      <TextField
        key={field}
        form={form}
        name={`details.${field}` as FieldName<Values>}
        label={say(`story.field.${field}`)}
        optional
      />
    );
  });
}
