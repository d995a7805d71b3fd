import { isEngaged } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { ListRow, RowGroup, toast } from '@/components/common';
import { useStartFiling } from '@/hooks/useStartFiling';
import { WithdrawSheet } from './WithdrawSheet';

export function OwnerActions({ matter }: { matter: MatterDetail }): ReactNode {
  const { inAnotherClass } = useStartFiling(matter);
  const [withdrawing, setWithdrawing] = useState(false);

  return (
    <>
      {(inAnotherClass || isEngaged(matter)) && (
        <RowGroup>
          {inAnotherClass && (
            <ListRow
              icon="copy-outline"
              tone="blue"
              title={say('matters.anotherClass')}
              hint={say('matters.anotherClass.hint')}
              onPress={() => inAnotherClass().catch(toast.error)}
            />
          )}
          {isEngaged(matter) && (
            <ListRow
              icon="close-circle-outline"
              title={say('matters.withdraw')}
              hint={say('matters.withdraw.hint')}
              danger
              onPress={() => setWithdrawing(true)}
            />
          )}
        </RowGroup>
      )}
      {withdrawing && <WithdrawSheet matter={matter} onClose={() => setWithdrawing(false)} />}
    </>
  );
}
