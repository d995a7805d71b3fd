import { recordOf } from '@mohar/domain/matters/record';
import { isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { registrationDetails } from '@mohar/domain/renewals/registration';
import { renewalStanding } from '@mohar/domain/renewals/standing';
import { REMINDER_HINT } from '@mohar/domain/renewals/wording';
import { type ReactNode, useState } from 'react';
import { confirm, ListRow, RowGroup, SwitchRow, toast } from '@/components/common';
import { FormSheet } from '@/components/form';
import { useCorrectRegistration, useMuteReminders, useRemoveRegistration } from '@/hooks/useRenewals';
import { goBack, navigate } from '@/lib/navigation/navigate';
import { RegistrationFields } from './RegistrationFields';

export function RegistrationActions({ matter }: { matter: MatterDetail }): ReactNode {
  const correct = useCorrectRegistration();
  const remove = useRemoveRegistration();
  const mute = useMuteReminders();
  const [editing, setEditing] = useState(false);
  const { type, title, niceClass, paidUntil, related } = matter;
  const { filedOn, registrationNo, registeredOn, expiresOn } = recordOf(matter);
  const params = { matterId: matter.id };
  const period = renewalStanding(matter, matter.today)?.period;
  const isOwnEntry = matter.orderId === null;

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${title}?`,
      message: 'Its reminders and chat are deleted from Mohar. The government’s register does not change.',
      confirmLabel: 'Remove',
      icon: 'trash-outline',
      destructive: true,
    });
    if (!agreed) return;
    // Left open, this screen would ask for the registration again and say that it is not found.
    goBack();
    await remove.mutateAsync({ params });
  }

  return (
    <>
      <RowGroup>
        {period && period !== 'lapsed' && (
          <SwitchRow
            icon="notifications-outline"
            tone="amber"
            title="Reminders"
            hint={matter.renewals.isMuted ? 'Off. It can lapse without a word from us.' : REMINDER_HINT}
            value={!matter.renewals.isMuted}
            disabled={mute.isPending}
            onChange={(isOn) => mute.mutate({ params, body: { isMuted: !isOn } })}
          />
        )}
        <ListRow
          icon="swap-horizontal-outline"
          tone="teal"
          title="Change name, address or owner"
          hint="We update the government’s register"
          onPress={() => navigate('Maintain', params)}
        />
        {isOwnEntry && !related.some(({ status }) => isActive(status)) && (
          <ListRow
            icon="create-outline"
            tone="blue"
            title="Correct the details"
            hint="Fix a number or date that you entered"
            onPress={() => setEditing(true)}
          />
        )}
        {isOwnEntry && related.length === 0 && (
          <ListRow
            icon="trash-outline"
            title="Remove from Mohar"
            danger
            onPress={() => askToRemove().catch(toast.error)}
          />
        )}
      </RowGroup>
      {editing && (
        <FormSheet
          title="Correct the details"
          submitLabel="Save"
          schema={registrationDetails}
          defaultValues={{
            type,
            title,
            niceClass,
            registrationNo,
            filedOn,
            registeredOn,
            expiresOn,
            paidUntil,
          }}
          onSubmit={(body) => correct.mutateAsync({ params, body })}
          onClose={() => setEditing(false)}
        >
          {(form) => <RegistrationFields form={form} />}
        </FormSheet>
      )}
    </>
  );
}
