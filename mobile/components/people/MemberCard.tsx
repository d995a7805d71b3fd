import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { Member } from '@mohar/domain/people/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { IdentitySheet } from '@/components/account/IdentitySheet';
import { Button, Card, confirm, Row, StatusChip } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useHandOn, useRemovePerson } from '@/hooks/usePeople';
import { useUser } from '@/hooks/useSession';
import { PersonRow } from './PersonRow';

const TONES = { applicant: 'orange', partner: 'blue', accountant: 'teal' } as const;

export function MemberCard({ member: { id, name, phone, role } }: { member: Member }): ReactNode {
  const isRemovable = useUser().id !== id && role !== 'applicant';
  const canSucceed = useMay('handAccountOn') && role === 'partner';
  const [isProving, setIsProving] = useState(false);
  const remove = useRemovePerson();
  const handOn = useHandOn();
  const params = { personId: id };

  const ask = (action: 'remove' | 'handOn'): Promise<boolean> =>
    confirm({
      title: say(`people.${action}.title`, { name }),
      message: say(`people.${action}.message`),
      confirmLabel: say(`people.${action}`),
      destructive: true,
    });

  return (
    <Card aria-label={name}>
      <PersonRow
        name={name}
        detail={formatMobileNumber(phone)}
        end={<StatusChip label={say(`people.role.${role}`)} tone={TONES[role]} />}
      />
      {isRemovable && (
        <Row gap="sm" wrap justify="flex-end">
          {canSucceed && (
            <Button
              label={say('people.handOn')}
              variant="text"
              compact
              loading={handOn.isPending}
              onPress={() => void ask('handOn').then(setIsProving)}
            />
          )}
          <Button
            label={say('people.remove')}
            aria-label={say('people.remove.named', { name })}
            variant="text"
            compact
            loading={remove.isPending}
            onPress={() => void ask('remove').then((agreed) => agreed && remove.mutate({ params }))}
          />
        </Row>
      )}
      {isProving && (
        <IdentitySheet
          reason={say('people.handOn.proof')}
          onClose={() => setIsProving(false)}
          onProved={(body) => {
            setIsProving(false);
            handOn.mutate({ params, body });
          }}
        />
      )}
    </Card>
  );
}
