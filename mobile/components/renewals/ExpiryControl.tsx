import type { MatterDetail } from '@mohar/domain/overview/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { hasYearlyFees } from '@mohar/domain/renewals/registration';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/common';
import { DateField, FormSheet, TextField } from '@/components/form';
import { useSetExpiry } from '@/hooks/useRenewals';

export function ExpiryControl({
  matter: { id, right, expiresOn, paidUntil },
}: {
  matter: MatterDetail;
}): ReactNode {
  const setExpiry = useSetExpiry();
  const [isOpen, setIsOpen] = useState(false);
  const title = hasYearlyFees(right) ? 'Set expiry or fees paid' : 'Set expiry date';
  return (
    <>
      <Button label={title} icon="calendar-outline" variant="outlined" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FormSheet
          title={title}
          message="Reminders follow the new date, and the client is told."
          submitLabel="Save and tell the client"
          schema={renewalsApi.setExpiry.body}
          defaultValues={{ expiresOn, paidUntil }}
          onSubmit={(body) => setExpiry.mutateAsync({ params: { matterId: id }, body })}
          onClose={() => setIsOpen(false)}
        >
          {(form) => (
            <>
              <DateField form={form} name="expiresOn" label="Expiry date" optional={!RIGHTS[right].term} />
              {hasYearlyFees(right) && (
                <DateField form={form} name="paidUntil" label={say('matters.field.paidUntil')} />
              )}
              <TextField form={form} name="reason" label="Reason" multiline />
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}
