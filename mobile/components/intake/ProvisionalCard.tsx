import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { SectionCard } from '@/components/common';
import { SelectField } from '@/components/form';
import { useMatters } from '@/hooks/useMatters';
import type { IntakeForm } from '@/lib/intake/intakeForm';

/** Shown only to someone who has filed a provisional application through Mohar. */
export function ProvisionalCard({ form }: { form: IntakeForm }): ReactNode {
  const provisionals = useMatters({ type: 'patent', status: 'filed' }).items.filter(
    (matter) => matter.isProvisional && !matter.isContinued,
  );
  if (provisionals.length === 0) return null;
  return (
    <SectionCard
      stripe
      icon="link-outline"
      tone="teal"
      title={say('intake.provisional')}
      hint={say('intake.provisional.hint')}
    >
      <SelectField
        form={form}
        name="provisionalMatterId"
        label={say('intake.provisional.ask')}
        placeholder={say('intake.none')}
        options={provisionals.map(({ id, title, applicationNo }) => ({
          value: id,
          label: title,
          hint: applicationNo ?? undefined,
        }))}
        optional
      />
    </SectionCard>
  );
}
