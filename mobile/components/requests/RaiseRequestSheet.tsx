import { requestsApi } from '@mohar/domain/requests/contract';
import type { ReactNode } from 'react';
import { FormSheet, TextField } from '@/components/form';
import { useRaiseRequest } from '@/hooks/useRequests';

export function RaiseRequestSheet({
  matterId,
  onClose,
}: {
  matterId: string;
  onClose: () => void;
}): ReactNode {
  const raise = useRaiseRequest();
  return (
    <FormSheet
      title="Request a document"
      submitLabel="Send request"
      schema={requestsApi.raise.body}
      defaultValues={{ label: '', note: '' }}
      onSubmit={(body) => raise.mutateAsync({ params: { matterId }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="label" label="Document" placeholder="Partnership deed" autoFocus />
          <TextField
            form={form}
            name="note"
            label="Note for the client"
            hint="What it must show, or where to get it"
            multiline
            optional
          />
        </>
      )}
    </FormSheet>
  );
}
