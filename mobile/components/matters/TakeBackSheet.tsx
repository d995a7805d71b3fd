import { mattersApi } from '@mohar/domain/matters/contract';
import { statusName } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { statusWithRequests } from '@mohar/domain/requests/rules';
import { type ReactNode, useState } from 'react';
import { FormSheet, TextField } from '@/components/form';
import { useTakeBackMove } from '@/hooks/useMatters';

export function TakeBackSheet({
  matter: live,
  onClose,
}: {
  matter: MatterDetail;
  onClose: () => void;
}): ReactNode {
  const takeBack = useTakeBackMove();
  // The sheet is about the move that the expert saw, even if another follows while it is open.
  const [matter] = useState(live);
  const to = matter.takeBackTo ?? matter.status;
  const former = statusName({
    ...matter,
    status: matter.requests.open.length > 0 ? statusWithRequests(to, true) : to,
  });
  return (
    <FormSheet
      title={`Take back “${statusName(matter)}”`}
      message={`The matter returns to “${former}”. The client sees the move struck through, with your reason.`}
      submitLabel="Take it back"
      schema={mattersApi.takeBack.body}
      defaultValues={{ status: matter.status }}
      onSubmit={(body) => takeBack.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => <TextField form={form} name="reason" label="Reason" multiline />}
    </FormSheet>
  );
}
