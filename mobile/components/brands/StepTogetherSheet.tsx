import { togetherApi } from '@mohar/domain/brands/contract';
import { nameAmong } from '@mohar/domain/brands/wording';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { stepsOpenTo, stepTitle } from '@mohar/domain/docket/steps';
import type { MatterSummary } from '@mohar/domain/matters/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StepFields } from '@/components/docket/StepFields';
import {
  type AppForm,
  Checkbox,
  FieldFrame,
  FormSheet,
  SelectField,
  TextField,
  useField,
} from '@/components/form';
import { useRecordStepTogether } from '@/hooks/useBrands';

type Recording = InputOf<typeof togetherApi.recordStep>['body'];

function WhichMatters({ form, matters }: { form: AppForm<Recording>; matters: MatterSummary[] }): ReactNode {
  const { value, onChange, error, anchor } = useField(form, 'matterIds');
  const chosen = value as string[];
  return (
    <FieldFrame label={say('brands.together.step.which')} error={error} anchor={anchor}>
      {matters.map((matter) => (
        <Checkbox
          key={matter.id}
          label={nameAmong(matter, matters)}
          checked={chosen.includes(matter.id)}
          onChange={(isTicked) =>
            onChange(isTicked ? [...chosen, matter.id] : chosen.filter((id) => id !== matter.id))
          }
        />
      ))}
    </FieldFrame>
  );
}

interface Props {
  matter: MatterDetail;
  matters: MatterSummary[];
  onClose: () => void;
}

export function StepTogetherSheet({ matter, matters, onClose }: Props): ReactNode {
  const record = useRecordStepTogether();
  const options = stepsOpenTo(matter, matter.docket.steps).map((value) => ({
    value,
    label: word(stepTitle(value)),
  }));
  return (
    <FormSheet
      title={say('brands.together.step')}
      submitLabel={say('brands.together.save')}
      schema={togetherApi.recordStep.body}
      defaultValues={{ matterIds: matters.map(({ id }) => id) }}
      onSubmit={(body) => record.mutateAsync({ body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <SelectField form={form} name="step" label={say('brands.together.step.what')} options={options} />
          <WhichMatters form={form} matters={matters} />
          <StepFields form={form} matter={matter} />
          <TextField form={form} name="note" label={say('brands.together.step.note')} optional multiline />
        </>
      )}
    </FormSheet>
  );
}
