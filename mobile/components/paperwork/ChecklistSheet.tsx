import {
  PATENT_CHECK_KEYS,
  PATENT_CHECKS,
  type PatentCheck,
  type PatentFindings,
  patentFindings,
  VERDICTS,
} from '@mohar/domain/paperwork/patent-checklist';
import { worded } from '@mohar/domain/wording/worded';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { type AppForm, ChipsField, FormSheet, TextField } from '@/components/form';
import { useSaveChecklist } from '@/hooks/usePaperwork';
import { editedOf } from '@/lib/editedOf';
import { optionsOf } from '@/lib/intake/options';

function FindingFields({ form, check }: { form: AppForm<PatentFindings>; check: PatentCheck }): ReactNode {
  const verdict = useWatch({ control: form.control, name: `${check}.verdict` });
  const { title, hint, section } = worded(PATENT_CHECKS[check]);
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
  const [opened] = useState(() => findings ?? patentFindings.cast({}));
  return (
    <FormSheet
      title="Legal checklist"
      message="Your client sees these findings."
      submitLabel="Save checklist"
      schema={patentFindings}
      defaultValues={opened}
      onSubmit={(values) =>
        save.mutateAsync({
          params: { matterId },
          body: { ...(findings ?? values), ...editedOf(values, opened) },
        })
      }
      onClose={onClose}
    >
      {(form) => PATENT_CHECK_KEYS.map((check) => <FindingFields key={check} form={form} check={check} />)}
    </FormSheet>
  );
}
