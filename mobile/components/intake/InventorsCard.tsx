import { MAX_INVENTORS } from '@mohar/domain/intake/patent';
import { NEW_INVENTOR } from '@mohar/domain/intake/starting-values';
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
      title="Inventors"
      hint="Everyone who contributed to the idea"
    >
      {fields.map(({ id }, index) => {
        const inventor = `Inventor ${index + 1}`;
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Grid minWidth={240} gap="lg">
              <TextField
                form={form}
                name={`inventors.${index}.name`}
                label={`${inventor} name`}
                autoCapitalize="words"
                autoCorrect={false}
                trailing={
                  fields.length > 1 && (
                    <IconButton
                      icon="trash-outline"
                      label={`Remove inventor ${index + 1}`}
                      onPress={() => remove(index)}
                    />
                  )
                }
              />
              <TextField
                form={form}
                name={`inventors.${index}.nationality`}
                label={`${inventor} nationality`}
              />
            </Grid>
            <TextField
              form={form}
              name={`inventors.${index}.address`}
              label={`${inventor} address`}
              placeholder="Same as the owner's"
              autoCapitalize="words"
              optional
            />
          </Fragment>
        );
      })}
      {fields.length < MAX_INVENTORS && (
        <Button
          label="Add an inventor"
          icon="add"
          variant="outlined"
          compact
          onPress={() => append(NEW_INVENTOR)}
        />
      )}
    </SectionCard>
  );
}
