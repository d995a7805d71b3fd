import type { Intake, IntakeType } from '@mohar/domain/intake/intake';
import { ownerAnswers } from '@mohar/domain/intake/starting-values';
import { useEffect, useRef } from 'react';
import type { FieldName } from '@/components/form';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { useLastOwner } from './usePaperwork';
import { useUser } from './useSession';

/** The form never waits for the last filing's owner, so it is filled in only while nothing has been typed there. */
export function useOwnerPrefill(
  { getValues, setValue }: IntakeForm,
  type: IntakeType,
  starting: Record<string, unknown>,
): void {
  const userName = useUser().name;
  const lastOwner = useLastOwner().data?.owner;
  const prefilled = useRef(starting);

  useEffect(() => {
    if (!lastOwner) return;
    const answers = ownerAnswers(type, lastOwner, userName);
    const entries = Object.entries(answers) as [FieldName<Intake>, string | null][];
    if (entries.some(([name]) => getValues(name) !== prefilled.current[name])) return;
    for (const [name, value] of entries) setValue(name, value);
    prefilled.current = { ...prefilled.current, ...answers };
  }, [lastOwner, type, userName, getValues, setValue]);
}
