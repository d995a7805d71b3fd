import { canBeCopied } from '@mohar/domain/copies/claims';
import { takesQuotes } from '@mohar/domain/docket/quotes';
import { isEngaged } from '@mohar/domain/matters/status';
import { isRegistration } from '@mohar/domain/renewals/registration';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { MoveToBrand } from '@/components/brands/MatterBrand';
import { toast } from '@/components/common';
import { COPY_LOOK } from '@/components/copies/looks';
import type { DocketPartProps } from '@/components/docket/tasks';
import { EntryActions } from '@/components/portfolio/EntryActions';
import { useStartFiling } from '@/hooks/useStartFiling';
import { navigate } from '@/lib/navigation/navigate';
import { MatterRow, MatterRows } from './MatterRows';
import { WithdrawSheet } from './WithdrawSheet';

/** What an owner seldom does, folded into one row. */
export function OwnerActions({ matter, onStart }: DocketPartProps): ReactNode {
  const { inAnotherClass } = useStartFiling(matter);
  const [withdrawing, setWithdrawing] = useState(false);
  const params = { matterId: matter.id };
  if (!takesQuotes(matter) && !isEngaged(matter) && !matter.brandKey && !matter.isTracked) return null;
  return (
    <>
      <MatterRows
        fold={{ icon: 'ellipsis-horizontal', tone: 'grey', title: say('story.folded.actions') }}
        foldedRows={
          <>
            {canBeCopied(matter) && (
              <MatterRow
                {...COPY_LOOK}
                title={say('copies.report')}
                hint={say('copies.report.hint')}
                onPress={() => navigate('ReportCopy', params)}
              />
            )}
            {inAnotherClass && (
              <MatterRow
                icon="copy-outline"
                tone="blue"
                title={say('matters.anotherClass')}
                hint={say('matters.anotherClass.hint')}
                onPress={() => inAnotherClass().catch(toast.error)}
              />
            )}
            {isRegistration(matter) && (
              <MatterRow
                icon="swap-horizontal-outline"
                tone="teal"
                title={say('renewals.change')}
                hint={say('renewals.change.hint')}
                onPress={() => navigate('Maintain', params)}
              />
            )}
            {takesQuotes(matter) && (
              <MatterRow
                icon="pricetag-outline"
                tone="violet"
                title={say('quotes.ask')}
                hint={say('quotes.ask.hint')}
                onPress={() => onStart({ to: 'ask_for_quote' })}
              />
            )}
            <MoveToBrand matter={matter} />
            <EntryActions matter={matter} />
            {isEngaged(matter) && (
              <MatterRow
                icon="close-circle-outline"
                title={say('matters.withdraw')}
                hint={say('matters.withdraw.hint')}
                danger
                onPress={() => setWithdrawing(true)}
              />
            )}
          </>
        }
      />
      {withdrawing && <WithdrawSheet matter={matter} onClose={() => setWithdrawing(false)} />}
    </>
  );
}
