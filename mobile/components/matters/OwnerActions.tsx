import { isUnderWay } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type ReactNode, useState } from 'react';
import { ListRow, RowGroup, toast } from '@/components/common';
import { useStartFiling } from '@/hooks/useStartFiling';
import { WithdrawSheet } from './WithdrawSheet';

export function OwnerActions({ matter }: { matter: MatterDetail }): ReactNode {
  const { inAnotherClass } = useStartFiling(matter);
  const [withdrawing, setWithdrawing] = useState(false);

  return (
    <>
      {(inAnotherClass || isUnderWay(matter)) && (
        <RowGroup>
          {inAnotherClass && (
            <ListRow
              icon="copy-outline"
              tone="blue"
              title="File in another class"
              hint="The same mark, for other goods or services"
              onPress={() => inAnotherClass().catch(toast.error)}
            />
          )}
          {isUnderWay(matter) && (
            <ListRow
              icon="close-circle-outline"
              title="Withdraw"
              hint="End the work on this matter"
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
