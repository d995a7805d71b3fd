import { MAX_INVENTORS } from '@mohar/domain/intake/patent';
import { NEW_INVENTOR } from '@mohar/domain/intake/starting-values';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Divider, Grid, IconButton, SectionCard } from '@/components/common';
import { TextField } from '@/components/form';
import type { IntakeForm } from '@/lib/intake/intakeForm';

export function InventorsCard({ form }: { form: IntakeForm }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'inventors' });
  return (
    <SectionCard
      stripe
      icon="people-outline"
      tone="blue"
      title={say('intake.inventors')}
      hint={say('intake.inventors.hint')}
    >
      {fields.map(({ id }, index) => {
        const inventor = { number: index + 1 };
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Grid minWidth={240} gap="lg">
              <TextField
                form={form}
                name={`inventors.${index}.name`}
                label={say('intake.inventor.name', inventor)}
                autoCapitalize="words"
                autoCorrect={false}
                trailing={
                  fields.length > 1 && (
                    <IconButton
                      icon="trash-outline"
                      label={say('intake.inventor.remove', inventor)}
                      onPress={() => remove(index)}
                    />
                  )
                }
              />
              <TextField
                form={form}
                name={`inventors.${index}.nationality`}
                label={say('intake.inventor.nationality', inventor)}
              />
            </Grid>
            <TextField
              form={form}
              name={`inventors.${index}.address`}
              label={say('intake.inventor.address', inventor)}
              placeholder={say('intake.inventor.address.placeholder')}
              autoCapitalize="words"
              optional
            />
          </Fragment>
        );
      })}
      {fields.length < MAX_INVENTORS && (
        <Button
          label={say('intake.inventor.add')}
          icon="add"
          variant="outlined"
          compact
          onPress={() => append(NEW_INVENTOR)}
        />
      )}
    </SectionCard>
  );
}
