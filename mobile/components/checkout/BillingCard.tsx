import { type Billing, billingDetails } from '@mohar/domain/orders/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, Facts, SectionCard } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { type Draft, saveDraft } from '@/lib/drafts/drafts';

interface Props {
  draft: Draft;
  lastBilling: Billing | null;
  locked: boolean;
}

export function BillingCard({ draft: { id, billing }, lastBilling, locked }: Props): ReactNode {
  const user = useUser();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  return (
    <SectionCard
      title={say('checkout.billing.invoice')}
      icon="receipt-outline"
      tone="violet"
      hint={say('checkout.billing.madeOutTo', { name: billing?.name ?? user.name })}
      action={
        billing && !locked
          ? { label: say('common.change'), 'aria-label': say('checkout.billing.change'), onPress: edit }
          : undefined
      }
    >
      {billing ? (
        <>
          <Facts
            facts={[
              { label: 'GSTIN', value: billing.gstin, wide: true },
              { label: say('checkout.billing.address'), value: billing.address, wide: true },
            ]}
          />
          <Button
            label={say('checkout.billing.remove')}
            variant="outlined"
            compact
            disabled={locked}
            onPress={() => saveDraft(id, { billing: null })}
          />
        </>
      ) : (
        <Button
          label={say('checkout.billing.add')}
          icon="add"
          variant="outlined"
          compact
          disabled={locked}
          onPress={edit}
        />
      )}
      {editing && (
        <FormSheet
          title={say('checkout.billing.title')}
          message={say('checkout.billing.why')}
          submitLabel={say('common.save')}
          schema={billingDetails}
          defaultValues={billing ?? lastBilling ?? { name: user.businessName ?? user.name }}
          onSubmit={(details) => saveDraft(id, { billing: details })}
          onClose={() => setEditing(false)}
        >
          {(form) => (
            <>
              <TextField
                form={form}
                name="gstin"
                label="GSTIN"
                optional
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <TextField
                form={form}
                name="name"
                label={say('checkout.billing.name')}
                hint={say('checkout.billing.name.hint')}
              />
              <TextField
                form={form}
                name="address"
                label={say('checkout.billing.address')}
                multiline
                autoComplete="street-address"
              />
            </>
          )}
        </FormSheet>
      )}
    </SectionCard>
  );
}
