import { GUEST_ROLES } from '@mohar/domain/accounts/roles';
import { peopleApi } from '@mohar/domain/people/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ChipsField, FormSheet, TextField } from '@/components/form';
import { useInvite } from '@/hooks/usePeople';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const invite = useInvite();
  const roles = GUEST_ROLES.map((value) => ({ value, label: say(`people.role.${value}`) }));
  return (
    <FormSheet
      title={say('people.invite')}
      submitLabel={say('people.invite.submit')}
      schema={peopleApi.invite.body}
      onSubmit={(body) => invite.mutateAsync({ body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="name"
            label={say('people.invite.name')}
            autoCapitalize="words"
            autoFocus
          />
          <TextField
            form={form}
            name="phone"
            label={say('people.invite.phone')}
            prefix="+91"
            inputMode="tel"
          />
          <ChipsField
            form={form}
            name="role"
            label={say('people.invite.role')}
            hint={say('people.roles')}
            options={roles}
          />
        </>
      )}
    </FormSheet>
  );
}
