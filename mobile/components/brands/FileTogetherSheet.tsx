import { togetherApi } from '@mohar/domain/brands/contract';
import { nameAmong } from '@mohar/domain/brands/wording';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { MatterSummary } from '@mohar/domain/matters/contract';
import { numberWarning, tidyOfficeNumber } from '@mohar/domain/matters/numbers';
import { say } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, IconButton } from '@/components/common';
import { type AppForm, FormSheet, TextField } from '@/components/form';
import { useFileTogether } from '@/hooks/useBrands';

type Filings = InputOf<typeof togetherApi.file>['body'];

function Numbers({ form, matters }: { form: AppForm<Filings>; matters: MatterSummary[] }): ReactNode {
  'use no memo'; // The form changes its rows in place.
  const { fields, remove } = useFieldArray({ control: form.control, name: 'filings' });
  const typed = (useWatch({ control: form.control, name: 'filings' }) ?? []).map(
    ({ applicationNo }) => applicationNo?.trim() ?? '',
  );
  const first = tidyOfficeNumber(typed[0] ?? '');

  // The Registry numbers one sitting's applications one after another.
  function numberOn(): void {
    for (const index of fields.keys())
      form.setValue(`filings.${index}.applicationNo`, String(Number(first) + index), {
        shouldValidate: true,
      });
  }

  return (
    <>
      {fields.map(({ id, matterId }, index) => {
        const matter = matters.find((each) => each.id === matterId) as MatterSummary;
        const name = nameAmong(matter, matters);
        return (
          <TextField
            key={id}
            form={form}
            name={`filings.${index}.applicationNo`}
            label={name}
            hint={worded(numberWarning(matter, 'applicationNo', typed[index] ?? '')) ?? undefined}
            autoCorrect={false}
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon="close"
                  label={say('brands.together.file.leaveOut', { matter: name })}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        );
      })}
      {/^[1-9]\d{4,11}$/.test(first) && typed.length > 1 && typed.slice(1).every((number) => !number) && (
        <Button label={say('brands.together.file.numberOn')} variant="outlined" onPress={numberOn} />
      )}
    </>
  );
}

export function FileTogetherSheet({
  matters: ready,
  onClose,
}: {
  matters: MatterSummary[];
  onClose: () => void;
}): ReactNode {
  const file = useFileTogether();
  // As they were on opening, since each row of the form belongs to one.
  const [matters] = useState(ready);
  return (
    <FormSheet
      title={say('brands.together.file', { count: matters.length })}
      message={say('brands.together.file.message')}
      submitLabel={say('brands.together.save')}
      schema={togetherApi.file.body}
      defaultValues={{ filings: matters.map(({ id }) => ({ matterId: id, applicationNo: '' })) }}
      onSubmit={(body) => file.mutateAsync({ body })}
      onClose={onClose}
    >
      {(form) => <Numbers form={form} matters={matters} />}
    </FormSheet>
  );
}
