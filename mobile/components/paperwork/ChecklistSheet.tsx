import {
  PATENT_CHECK_KEYS,
  PATENT_CHECKS,
  type PatentCheck,
  type PatentFindings,
  patentFindings,
  VERDICTS,
} from '@mohar/domain/paperwork/patent-checklist';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { type AppForm, ChipsField, FormSheet, TextField } from '@/components/form';
import { useSaveChecklist } from '@/hooks/usePaperwork';
import { optionsOf } from '@/lib/intake/options';

function FindingFields({ form, check }: { form: AppForm<PatentFindings>; check: PatentCheck }): ReactNode {
  const verdict = useWatch({ control: form.control, name: `${check}.verdict` });
  const { title, hint, section } = PATENT_CHECKS[check];
  return (
    <>
      <ChipsField
        form={form}
        name={`${check}.verdict`}
        label={title}
        hint={`${hint}. Section ${section}`}
        options={optionsOf(VERDICTS)}
      />
      {verdict === 'concern' && (
        <TextField form={form} name={`${check}.note`} label={`Concern: ${title}`} multiline />
      )}
    </>
  );
}

interface Props {
  matterId: string;
  findings: PatentFindings | undefined;
  onClose: () => void;
}

export function ChecklistSheet({ matterId, findings, onClose }: Props): ReactNode {
  const save = useSaveChecklist();
  return (
    <FormSheet
      title="Legal checklist"
      message="Your client sees these findings."
      submitLabel="Save checklist"
      schema={patentFindings}
      defaultValues={findings ?? patentFindings.cast({})}
      onSubmit={(body) => save.mutateAsync({ params: { matterId }, body })}
      onClose={onClose}
    >
      {(form) => PATENT_CHECK_KEYS.map((check) => <FindingFields key={check} form={form} check={check} />)}
    </FormSheet>
  );
}
