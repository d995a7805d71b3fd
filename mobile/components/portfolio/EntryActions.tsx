import { isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { meaningOf } from '@mohar/domain/portfolio/register-status';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { confirm, toast } from '@/components/common';
import { MatterRow } from '@/components/matters/MatterRows';
import { useIsStaff } from '@/hooks/useAccess';
import { useRemoveRegistration } from '@/hooks/useRenewals';
import { goBack } from '@/lib/navigation/navigate';
import { EntrySheet } from './EntrySheet';

/** For whoever keeps the record of a matter that began elsewhere: its owner, or the firm once it handles it. */
export function EntryActions({ matter }: { matter: MatterDetail }): ReactNode {
  const isStaff = useIsStaff();
  const remove = useRemoveRegistration();
  const [isEditing, setIsEditing] = useState(false);
  const { id: matterId, title, related, isTracked, orderId, status, portfolio } = matter;
  const isKeeper = isStaff ? !isTracked && status === meaningOf(portfolio.entered?.status).status : isTracked;
  if (orderId || !isKeeper || related.some((work) => isActive(work.status))) return null;

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: say('tracking.remove.title', { title }),
      message: say('tracking.remove.message'),
      confirmLabel: say('common.remove'),
      icon: 'trash-outline',
      destructive: true,
    });
    if (!agreed) return;
    // Left open, this screen would ask for the matter again and say that it is not found.
    goBack();
    await remove.mutateAsync({ params: { matterId } });
  }

  return (
    <>
      <MatterRow
        icon="create-outline"
        tone="blue"
        title={say('tracking.correct')}
        hint={
          portfolio.reference
            ? say('tracking.reference', { reference: portfolio.reference })
            : say('tracking.update.hint')
        }
        onPress={() => setIsEditing(true)}
      />
      {isTracked && related.length === 0 && (
        <MatterRow
          icon="trash-outline"
          title={say('tracking.remove')}
          danger
          onPress={() => askToRemove().catch(toast.error)}
        />
      )}
      {isEditing && <EntrySheet matter={matter} onClose={() => setIsEditing(false)} />}
    </>
  );
}
