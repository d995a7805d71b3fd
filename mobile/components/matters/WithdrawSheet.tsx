import { mattersApi } from '@mohar/domain/matters/contract';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { isNotice } from '@mohar/domain/matters/status';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { RunningDeadlines } from '@/components/docket/RunningDeadlines';
import { FormSheet, TextField } from '@/components/form';
import { useWithdrawMatter } from '@/hooks/useMatters';

export function WithdrawSheet({ matter, onClose }: { matter: MatterDetail; onClose: () => void }): ReactNode {
  const withdraw = useWithdrawMatter();
  return (
    <FormSheet
      title={say('matters.withdraw.title')}
      message={say('matters.withdraw.message')}
      submitLabel={say('matters.withdraw')}
      destructive
      schema={mattersApi.withdraw.body}
      onSubmit={(body) => withdraw.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          {isNotice(matter.kind) ? (
            <Notice
              tone="amber"
              title={say('notice.withdraw.title')}
              message={say('notice.withdraw.message')}
            />
          ) : (
            <Notice
              tone="amber"
              title={say('matters.withdraw.deadlines')}
              message={say(matter.filedAt ? 'matters.withdraw.afterFiling' : 'matters.withdraw.beforeFiling')}
            />
          )}
          <RunningDeadlines matter={matter} />
          <TextField form={form} name="reason" label={say('common.reason')} optional multiline />
        </>
      )}
    </FormSheet>
  );
}
