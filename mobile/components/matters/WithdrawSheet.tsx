import { mattersApi } from '@mohar/domain/matters/contract';
import { WITHDRAWAL } from '@mohar/domain/matters/move-wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { RunningDeadlines } from '@/components/docket/RunningDeadlines';
import { FormSheet, TextField } from '@/components/form';
import { useWithdrawMatter } from '@/hooks/useMatters';

export function WithdrawSheet({ matter, onClose }: { matter: MatterDetail; onClose: () => void }): ReactNode {
  const withdraw = useWithdrawMatter();
  return (
    <FormSheet
      title="Withdraw this matter?"
      message={WITHDRAWAL.message}
      submitLabel="Withdraw"
      destructive
      schema={mattersApi.withdraw.body}
      onSubmit={(body) => withdraw.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Notice
            tone="amber"
            title={WITHDRAWAL.deadlinesTitle}
            message={matter.filedAt ? WITHDRAWAL.afterFiling : WITHDRAWAL.beforeFiling}
          />
          <RunningDeadlines matter={matter} />
          <TextField form={form} name="reason" label="Reason" optional multiline />
        </>
      )}
    </FormSheet>
  );
}
