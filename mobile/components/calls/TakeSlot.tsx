import { describeCancelling, formatCallStart, SLOT_TAKEN } from '@mohar/domain/consultations/wording';
import type { ReactNode } from 'react';
import { AppText, Button, Notice } from '@/components/common';
import { FormError, type Submittable } from '@/components/form/Submit';
import { useServerNow } from '@/hooks/useServerNow';

interface Props {
  form: Submittable;
  verb: 'Book' | 'Move to';
  wanted: string | null | undefined;
  /** A chosen slot that somebody else takes drops out of these. */
  free: string[];
}

export function TakeSlot({ form, verb, wanted, free }: Props): ReactNode {
  const now = useServerNow();
  const startsAt = wanted && (form.submitting || free.includes(wanted)) ? wanted : null;
  return (
    <>
      {wanted && !startsAt ? <Notice tone="red" message={SLOT_TAKEN} /> : null}
      {startsAt && form.failure !== SLOT_TAKEN && <FormError form={form} />}
      {startsAt && now && (
        <AppText variant="caption" center>
          {describeCancelling({ startsAt }, now)}
        </AppText>
      )}
      <Button
        label={startsAt ? `${verb} ${formatCallStart(startsAt)}` : 'Choose a time to book'}
        disabled={!startsAt}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}
