import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, SectionCard } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';

export function DisclosureCard({
  matter: { id: matterId, describedAt, awaitsDescription },
}: {
  matter: MatterDetail;
}): ReactNode {
  const isStaff = useIsStaff();
  const reader = isStaff ? 'expert' : 'owner';
  const isReadersTurn = awaitsDescription && !isStaff;
  const progress =
    describedAt &&
    (awaitsDescription
      ? say('drafting.disclosure.unfinished', { reader })
      : say('drafting.sentAt', { at: describedAt }));
  return (
    <SectionCard
      stripe={isReadersTurn}
      tone={isReadersTurn ? 'orange' : undefined}
      icon="bulb-outline"
      title={say('drafting.disclosure.card')}
      hint={progress ?? say('drafting.disclosure.wanted', { reader })}
    >
      <Button
        label={
          describedAt && !isStaff
            ? say('drafting.disclosure.change')
            : say('drafting.disclosure.open', { reader })
        }
        variant={isReadersTurn ? 'primary' : 'outlined'}
        onPress={() => navigate(isStaff ? 'Drafting' : 'Disclosure', { matterId })}
      />
    </SectionCard>
  );
}
