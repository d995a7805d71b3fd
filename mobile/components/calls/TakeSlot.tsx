import { describeCancelling, formatCallStart } from '@mohar/domain/consultations/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Notice } from '@/components/common';
import { FormError, type Submittable } from '@/components/form/Submit';
import { useServerNow } from '@/hooks/useServerNow';

interface Props {
  form: Submittable;
  purpose: 'book' | 'move';
  wanted: string | null | undefined;
  /** A chosen slot that somebody else takes drops out of these. */
  free: string[];
}

export function TakeSlot({ form, purpose, wanted, free }: Props): ReactNode {
  const now = useServerNow();
  const startsAt = wanted && (form.submitting || free.includes(wanted)) ? wanted : null;
  return (
    <>
      {wanted && !startsAt ? <Notice tone="red" message={say('calls.slotTaken')} /> : null}
      {startsAt && form.failure !== say('calls.slotTaken') && <FormError form={form} />}
      {startsAt && now && (
        <AppText variant="caption" center>
          {describeCancelling({ startsAt }, now)}
        </AppText>
      )}
      <Button
        label={
          startsAt
            ? say(`calls.${purpose}.at`, { when: formatCallStart(startsAt) })
            : say('calls.book.chooseFirst')
        }
        disabled={!startsAt}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}
