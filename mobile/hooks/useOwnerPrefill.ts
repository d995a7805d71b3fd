import type { Intake } from '@mohar/domain/intake/intake';
import { ownerAnswers, type WantedOwner } from '@mohar/domain/intake/starting-values';
import type { Right } from '@mohar/domain/rights/names';
import { useEffect, useRef } from 'react';
import type { FieldName } from '@/lib/form/appForm';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { useLastOwner } from './usePaperwork';
import { useUser } from './useSession';

/** The form never waits for the last filing's owner, so it is filled in only while nothing has been typed there. */
export function useOwnerPrefill(
  { getValues, setValue }: IntakeForm,
  type: Right,
  starting: Record<string, unknown>,
  { feeTier, name, mayBeJointOrAbroad }: WantedOwner = {},
): void {
  const userName = useUser().name;
  const recent = useLastOwner().data?.recent;
  const prefilled = useRef(starting);

  useEffect(() => {
    if (!recent) return;
    const answers = ownerAnswers(type, recent, userName, { feeTier, name, mayBeJointOrAbroad });
    const entries = Object.entries(answers) as [FieldName<Intake>, string | null][];
    if (entries.some(([field]) => getValues(field) !== prefilled.current[field])) return;
    for (const [field, value] of entries) setValue(field, value);
    prefilled.current = { ...prefilled.current, ...answers };
  }, [recent, feeTier, name, mayBeJointOrAbroad, type, userName, getValues, setValue]);
}
